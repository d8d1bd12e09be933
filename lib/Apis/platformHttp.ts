import {z} from 'zod';
import type {Ingest, TokenSet} from '../../types/platforms';
import type {HttpClient, HttpRequest, HttpResponse} from '../../types/transport';
import {AppError, getErrorCode} from '../Helpers/appError';
import {parseJson} from '../Helpers/json';
import {parseServerUrl, parseStreamKey} from '../Helpers/streamSettings';
import {createFieldSchema} from '../Helpers/textInput';
import {runWithTimeout} from '../Helpers/timing';

export const REQUEST_TIMEOUT_MS = 15000;

const MAX_RESPONSE_BYTES = 2 * 1024 * 1024;

export type PlatformRequest = Omit<HttpRequest, 'maxResponseBytes' | 'signal'> & {
  signal?: AbortSignal;
  timeoutMs?: number;
};

/** A platform's values are checked like typed ones, because they end up in device commands. */
export const INGEST_SCHEMAS = {
  serverUrl: createFieldSchema(parseServerUrl),
  streamKey: createFieldSchema(parseStreamKey),
} satisfies Record<keyof Ingest, unknown>;

const tokenResponseSchema = z.object({
  access_token: z.string().min(1),
  refresh_token: z.string().nullish(),
  expires_in: z.number().positive(),
});

export function encodeParameters(parameters: Record<string, string>): string {
  return new URLSearchParams(parameters).toString();
}

export function createFormRequest(url: string, fields: Record<string, string>): PlatformRequest {
  const headers = {'Content-Type': 'application/x-www-form-urlencoded'};
  return {method: 'POST', url, headers, body: encodeParameters(fields)};
}

/** Rejects with `platformUnavailable` for a network error, a timeout, 429 and 5xx. */
export async function sendPlatformRequest(
  httpClient: HttpClient,
  {timeoutMs = REQUEST_TIMEOUT_MS, ...request}: PlatformRequest,
): Promise<HttpResponse> {
  const response = await runWithTimeout(
    timeoutMs,
    signal =>
      httpClient.sendHttpRequest({...request, maxResponseBytes: MAX_RESPONSE_BYTES, signal}),
    request.signal,
  ).catch(error => {
    const code = getErrorCode(error);
    throw code === 'cancelled'
      ? error
      : new AppError('platformUnavailable', `request failed with code ${code}`);
  });
  if (response.status === 429 || response.status >= 500) {
    throw new AppError('platformUnavailable', `response has status ${response.status}`);
  }
  return response;
}

/** An unreadable body comes from a proxy or a captive portal, so it is never a refusal. */
export function parseResponseBody<Value>(response: HttpResponse, schema: z.ZodType<Value>): Value {
  const value = parseJson(response.body, schema);
  if (value === null) {
    throw new AppError(
      'platformUnavailable',
      `body of the response with status ${response.status} does not match its schema`,
    );
  }
  return value;
}

/** `currentRefreshToken` stays valid when the response has no new one. */
export function parseTokenResponse(response: HttpResponse, currentRefreshToken = ''): TokenSet {
  const body = parseResponseBody(
    response,
    tokenResponseSchema.refine(tokens => tokens.refresh_token || currentRefreshToken),
  );
  return {
    accessToken: body.access_token,
    refreshToken: body.refresh_token || currentRefreshToken,
    expiresAt: Date.now() + body.expires_in * 1000,
  };
}

export function requireClientId({clientId}: {clientId: string | null}): string {
  if (!clientId) {
    throw new AppError('clientIdMissing', 'config has no clientId');
  }
  return clientId;
}
