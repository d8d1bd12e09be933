import {Buffer} from 'buffer';
import {URL} from 'whatwg-url-minimum';
import type {HttpRequest, HttpResponse} from '../../../types/transport';
import {AppError} from '../../Helpers/appError';
import {waitForEvent} from '../../Helpers/timing';

const HEADER_LINE = /^([^:\r\n]+): (.*)$/gm;
/** Left by `URL` but invalid in RFC 3986. With one of them, iOS encodes each `%` a second time. */
const INVALID_URL_CHARACTER = /[[\\\]^`{|}]|%(?![\da-f]{2})/gi;
/** Stands for a redirect that iOS has followed, whose own status and headers it does not report. */
const REDIRECT_RESPONSE: HttpResponse = {status: 302, headers: {}, body: ''};

function parseHeaders(text: string | null): HttpResponse['headers'] {
  const matches = Array.from((text ?? '').matchAll(HEADER_LINE));
  return Object.fromEntries(matches.map(([, name, value]) => [name, value]));
}

/** Compares the parsed forms, because the system can drop a default port. */
function isSameUrl(firstUrl: string, secondUrl: string): boolean {
  return firstUrl === secondUrl || URL.parse(firstUrl)?.href === URL.parse(secondUrl)?.href;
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
    const encodedUrl = url.replace(INVALID_URL_CHARACTER, encodeURIComponent);
    const request = new XMLHttpRequest();
    const checkBodySize = (byteCount: number): void => {
      if (byteCount > maxResponseBytes) {
        reject(
          new AppError('responseTooLarge', `body exceeds maxResponseBytes ${maxResponseBytes}`),
        );
      }
    };

    request.open(method, encodedUrl);
    request.withCredentials = false;
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    // Runs before `onprogress` and `onload`. React Native's iOS client follows every redirect.
    request.onreadystatechange = () => {
      if (request.responseURL && !isSameUrl(request.responseURL, encodedUrl)) {
        resolve(REDIRECT_RESPONSE);
      }
    };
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
