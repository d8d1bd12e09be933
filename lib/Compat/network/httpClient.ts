import {Buffer} from 'buffer';
import type {HttpRequest, HttpResponse} from '../../../types/transport';
import {AppError} from '../../Helpers/appError';
import {waitForEvent} from '../../Helpers/timing';

const HEADER_LINE = /^([^:\r\n]+): (.*)$/gm;

function parseHeaders(text: string | null): HttpResponse['headers'] {
  const matches = Array.from((text ?? '').matchAll(HEADER_LINE));
  return Object.fromEntries(matches.map(([, name, value]) => [name, value]));
}

/**
 * Uses `XMLHttpRequest`, because React Native's `fetch` buffers a body of any size. The HTTP cache
 * is disabled natively, in AppDelegate.swift and LocalNetworkRouting.kt.
 */
export function sendHttpRequest({
  method,
  url,
  headers = {},
  body,
  maxResponseBytes,
  signal,
}: HttpRequest): Promise<HttpResponse> {
  return waitForEvent<HttpResponse>((resolve, reject) => {
    const request = new XMLHttpRequest();
    const checkBodySize = (byteCount: number): void => {
      if (byteCount > maxResponseBytes) {
        reject(
          new AppError('responseTooLarge', `body exceeds maxResponseBytes ${maxResponseBytes}`),
        );
      }
    };

    request.open(method, url);
    request.withCredentials = false;
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    // Android does not update the event's `loaded`. The text's length is a lower bound of its bytes.
    request.onprogress = () => checkBodySize(request.responseText.length);
    request.onload = () => {
      checkBodySize(Buffer.byteLength(request.responseText));
      resolve({
        status: request.status,
        headers: parseHeaders(request.getAllResponseHeaders()),
        body: request.responseText,
      });
    };
    request.onerror = () => reject(new AppError('networkFailure', `${method} request failed`));
    request.ontimeout = request.onerror;
    request.send(body);
    return () => request.abort();
  }, signal);
}
