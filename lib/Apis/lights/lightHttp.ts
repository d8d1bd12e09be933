import type {Endpoint, HttpResponse} from '../../../types/transport';
import {MAX_REPLY_BYTES, UnreachableError, type DriverContext} from './lightDriver';

export function sendGetRequest(
  {host, port}: Endpoint,
  path: string,
  {transport, signal}: Pick<DriverContext, 'transport' | 'signal'>,
  headers: Record<string, string> = {},
): Promise<HttpResponse> {
  return transport.sendHttpRequest({
    method: 'GET',
    url: `http://${host}:${port}${path}`,
    // A response from the phone's HTTP cache would confirm a call that never left.
    headers: {'cache-control': 'no-cache, no-store', ...headers},
    maxResponseBytes: MAX_REPLY_BYTES,
    signal,
  });
}

/** Throws unless the status is 2xx. */
export function getSuccessBody({status, body}: HttpResponse): string {
  if (status === 401 || status === 403) {
    throw new UnreachableError('wrongLogin', `HTTP status ${status}`);
  }
  if (status < 200 || status >= 300) {
    throw new UnreachableError(
      status >= 500 ? 'refused' : 'wrongProtocol',
      `HTTP status ${status}`,
    );
  }
  return body;
}
