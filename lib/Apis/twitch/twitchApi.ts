import {z} from 'zod';
import type {TwitchConfig} from '../../../types/config';
import type {ErrorCode} from '../../../types/errors';
import type {PlatformApi, RequestContext, TokenSet, UserCodePrompt} from '../../../types/platforms';
import type {HttpClient, HttpResponse} from '../../../types/transport';
import {AppError} from '../../Helpers/appError';
import {
  createFormRequest,
  encodeParameters,
  INGEST_SCHEMAS,
  parseResponseBody,
  parseTokenResponse,
  requireClientId,
  sendPlatformRequest,
  type PlatformRequest,
} from '../platformHttp';

const SCOPE = 'channel:read:stream_key';

/** A refresh consumes its token, so a late response is the only way to keep the account. */
const REFRESH_TIMEOUT_MS = 60000;

const ERROR_CODE_BY_MESSAGE = new Map<string, ErrorCode>([
  ['invalid refresh token', 'needsReauth'],
  ['invalid device code', 'userCodeExpired'],
  ['authorization_declined', 'accessNotGranted'],
  ['access_denied', 'accessNotGranted'],
]);

const errorSchema = z.object({status: z.number(), message: z.string().toLowerCase()});
const validationSchema = z.object({user_id: z.string()});
const userSchema = z.object({id: z.string().min(1), display_name: z.string()});
const keySchema = z.object({stream_key: INGEST_SCHEMAS.streamKey});
const deviceAuthorizationSchema = z.object({
  device_code: z.string().min(1),
  user_code: z.string().min(1),
  verification_uri: z.string().regex(/^https?:\/\//),
  expires_in: z.number().positive(),
  interval: z.number().positive(),
});

export interface DeviceAuthorization extends UserCodePrompt {
  deviceCode: string;
  /** Epoch milliseconds. */
  expiresAt: number;
  pollIntervalMs: number;
}

export interface TwitchApi extends PlatformApi {
  startDeviceAuthorization(signal?: AbortSignal): Promise<DeviceAuthorization>;
  pollDeviceTokens(
    deviceCode: string,
    signal?: AbortSignal,
  ): Promise<TokenSet | 'authorization_pending' | 'slow_down'>;
  validateToken(context: RequestContext): Promise<void>;
}

function checkStatus(response: HttpResponse, codeByStatus: Record<number, ErrorCode> = {}): void {
  if (response.status !== 200) {
    const {message} = parseResponseBody(response, errorSchema);
    throw new AppError(
      codeByStatus[response.status] ?? ERROR_CODE_BY_MESSAGE.get(message) ?? 'platformRefused',
      `Twitch returned status ${response.status}`,
    );
  }
}

export function createTwitchApi(httpClient: HttpClient, config: TwitchConfig): TwitchApi {
  async function postForm(
    path: string,
    fields: Record<string, string>,
    options: Pick<PlatformRequest, 'signal' | 'timeoutMs'>,
  ): Promise<HttpResponse> {
    const url = `${config.authBaseUrl}/${path}`;
    const request = createFormRequest(url, {client_id: requireClientId(config), ...fields});
    return sendPlatformRequest(httpClient, {...request, ...options});
  }

  async function getHelixItem<Item>(
    {accessToken, signal}: RequestContext,
    path: string,
    itemSchema: z.ZodType<Item>,
  ): Promise<Item> {
    const response = await sendPlatformRequest(httpClient, {
      method: 'GET',
      url: `${config.apiBaseUrl}/${path}`,
      headers: {Authorization: `Bearer ${accessToken}`, 'Client-Id': requireClientId(config)},
      signal,
    });
    checkStatus(response, {401: 'accessTokenRejected', 403: 'twitchSetupIncomplete'});
    return parseResponseBody(response, z.object({data: z.array(itemSchema).min(1)})).data[0];
  }

  return {
    async startDeviceAuthorization(signal) {
      const response = await postForm('device', {scopes: SCOPE}, {signal});
      checkStatus(response);
      const body = parseResponseBody(response, deviceAuthorizationSchema);
      return {
        deviceCode: body.device_code,
        userCode: body.user_code,
        verificationUrl: body.verification_uri,
        expiresAt: Date.now() + body.expires_in * 1000,
        pollIntervalMs: body.interval * 1000,
      };
    },
    async pollDeviceTokens(deviceCode, signal) {
      const fields = {
        grant_type: 'urn:ietf:params:oauth:grant-type:device_code',
        device_code: deviceCode,
        scopes: SCOPE,
      };
      const response = await postForm('token', fields, {signal});
      if (response.status === 400) {
        const {message} = parseResponseBody(response, errorSchema);
        if (message === 'authorization_pending' || message === 'slow_down') {
          return message;
        }
      }
      checkStatus(response);
      return parseTokenResponse(response);
    },
    async refreshTokens(refreshToken) {
      const fields = {grant_type: 'refresh_token', refresh_token: refreshToken};
      const response = await postForm('token', fields, {timeoutMs: REFRESH_TIMEOUT_MS});
      checkStatus(response, {401: 'needsReauth'});
      return parseTokenResponse(response, refreshToken);
    },
    async validateToken({accessToken, signal}) {
      const response = await sendPlatformRequest(httpClient, {
        method: 'GET',
        url: `${config.authBaseUrl}/validate`,
        headers: {Authorization: `OAuth ${accessToken}`},
        signal,
      });
      checkStatus(response, {401: 'accessTokenRejected'});
      parseResponseBody(response, validationSchema);
    },
    async getChannel(context) {
      const user = await getHelixItem(context, 'users', userSchema);
      return {channelId: user.id, channelName: user.display_name};
    },
    async getChannelIngest(context, channelId) {
      const path = `streams/key?${encodeParameters({broadcaster_id: channelId})}`;
      const key = await getHelixItem(context, path, keySchema);
      return {serverUrl: config.ingestUrl, streamKey: key.stream_key};
    },
  };
}
