import {randomBytes, randomUUID} from 'node:crypto';
import type {HttpResponse} from '../../../types/transport';
import {
  createConsentResponse,
  createJsonResponse,
  createPageResponse,
  type RouteHandler,
  type Routes,
} from '../http';
import {createTokenIssuer, type TokenIssuer} from './tokenIssuer';

export const TWITCH_CLIENT_ID = 'stand-in-twitch-client';
export const TWITCH_INGEST_URL = 'rtmp://twitch.example.test/app';

const SCOPE = 'channel:read:stream_key';
const USER = {id: '1000001', login: 'samplestreamer', display_name: 'SampleStreamer'};
const TOKEN_LIFETIME_SECONDS = 14400;
const CODE_LIFETIME_SECONDS = 1800;

interface DeviceAuthorization {
  deviceCode: string;
  userCode: string;
  expiresAt: number;
  decision: string | null;
}

export interface TwitchSimulator {
  conditions: {streamKey: string; isSetupComplete: boolean};
  issuer: TokenIssuer;
  routes: Routes;
  resetStreamKey(): void;
}

function createError(status: number, message: string): HttpResponse {
  return createJsonResponse({status, message}, status);
}

function requireClientId(handleRequest: RouteHandler): RouteHandler {
  return request =>
    request.form.get('client_id') === TWITCH_CLIENT_ID
      ? handleRequest(request)
      : createError(400, 'invalid client');
}

/** The device code flow of a public client, and the Helix calls that the app uses. */
export function createTwitchSimulator(): TwitchSimulator {
  const conditions = {streamKey: `live_${USER.id}_TestKeyTestKeytw01`, isSetupComplete: true};
  const issuer = createTokenIssuer('twitch', TOKEN_LIFETIME_SECONDS);
  const authorizations: DeviceAuthorization[] = [];

  const findAuthorization = (
    field: 'deviceCode' | 'userCode',
    code: string | null,
  ): DeviceAuthorization | undefined =>
    authorizations.find(entry => entry[field] === code && Date.now() < entry.expiresAt);

  const createTokenResponse = (grantId?: string): HttpResponse =>
    createJsonResponse({...issuer.issueTokens(grantId), scope: [SCOPE], token_type: 'bearer'});

  function exchangeDeviceCode(deviceCode: string | null): HttpResponse {
    const authorization = findAuthorization('deviceCode', deviceCode);
    if (!authorization) {
      return createError(400, 'invalid device code');
    }
    if (authorization.decision !== 'allow') {
      return createError(400, authorization.decision ? 'access_denied' : 'authorization_pending');
    }
    authorization.expiresAt = 0;
    return createTokenResponse();
  }

  function rotateRefreshToken(refreshToken: string): HttpResponse {
    const grantId = issuer.findGrantId('refresh', refreshToken);
    issuer.invalidateToken(refreshToken);
    return grantId ? createTokenResponse(grantId) : createError(400, 'Invalid refresh token');
  }

  function requireAccessToken(handleRequest: RouteHandler): RouteHandler {
    return request =>
      request.headers['client-id'] === TWITCH_CLIENT_ID &&
      issuer.findGrantId('access', request.headers.authorization?.split('Bearer ')[1])
        ? handleRequest(request)
        : createError(401, 'Invalid OAuth token');
  }

  const handleActivation: RouteHandler = ({query, form}) => {
    const authorization = findAuthorization('userCode', query.get('device-code'));
    if (!authorization) {
      return createPageResponse('This code has expired');
    }
    authorization.decision ??= form.get('decision');
    return authorization.decision
      ? createPageResponse('You can return to TallyCue')
      : createConsentResponse(
          'Activate your device on Twitch',
          `TallyCue wants to read your stream key. Check that it shows the code ${authorization.userCode}.`,
        );
  };

  const routes: Routes = {
    'POST /oauth2/device': requireClientId(({form, headers}) => {
      if (form.get('scopes') !== SCOPE) {
        return createError(400, 'invalid scope requested');
      }
      const deviceCode = randomUUID();
      const userCode = randomBytes(4).toString('hex').toUpperCase();
      const expiresAt = Date.now() + CODE_LIFETIME_SECONDS * 1000;
      authorizations.push({deviceCode, userCode, expiresAt, decision: null});
      return createJsonResponse({
        device_code: deviceCode,
        user_code: userCode,
        verification_uri: `http://${headers.host}/activate?public=true&device-code=${userCode}`,
        expires_in: CODE_LIFETIME_SECONDS,
        interval: 1,
      });
    }),
    'GET /activate': handleActivation,
    'POST /activate': handleActivation,
    'POST /oauth2/token': requireClientId(({form}) => {
      switch (form.get('grant_type')) {
        case 'urn:ietf:params:oauth:grant-type:device_code':
          return exchangeDeviceCode(form.get('device_code'));
        case 'refresh_token':
          return rotateRefreshToken(form.get('refresh_token') ?? '');
        default:
          return createError(400, 'invalid grant type');
      }
    }),
    'GET /oauth2/validate': ({headers}) =>
      issuer.findGrantId('access', headers.authorization?.split('OAuth ')[1])
        ? createJsonResponse({
            client_id: TWITCH_CLIENT_ID,
            login: USER.login,
            user_id: USER.id,
            scopes: [SCOPE],
            expires_in: TOKEN_LIFETIME_SECONDS,
          })
        : createError(401, 'invalid access token'),
    'GET /helix/users': requireAccessToken(() => createJsonResponse({data: [USER]})),
    'GET /helix/streams/key': requireAccessToken(({query}) => {
      if (query.get('broadcaster_id') !== USER.id) {
        return createError(401, 'broadcaster_id must match the user ID in the access token');
      }
      return conditions.isSetupComplete
        ? createJsonResponse({data: [{stream_key: conditions.streamKey}]})
        : createError(403, 'The user must complete additional steps in order to stream');
    }),
  };

  return {
    conditions,
    issuer,
    routes,
    resetStreamKey() {
      conditions.streamKey = `live_${USER.id}_TestKeyTestKey${randomBytes(2).toString('hex')}`;
    },
  };
}
