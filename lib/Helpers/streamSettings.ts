import {Buffer} from 'buffer';
import {URL} from 'whatwg-url-minimum';
import type {StreamSettings} from '../../types/switcher';
import {AppError} from './appError';
import {hasUnprintableCharacter, trimInput} from './textInput';

/** Size of the ATEM's URL field and of its key field. */
export const MAX_FIELD_BYTES = 512;

const VISIBLE_KEY_LENGTH = 4;
const MASK_CHARACTERS = /[•●]|\*{4}/;
const RTMP_SCHEME = /^rtmps?:\/\//i;

function checkFieldSize(fieldName: 'serverUrl' | 'streamKey', value: string): void {
  const byteLength = Buffer.byteLength(value);
  if (byteLength > MAX_FIELD_BYTES) {
    throw new AppError(
      `${fieldName}TooLong`,
      `${fieldName} is ${byteLength} bytes; maximum is ${MAX_FIELD_BYTES}`,
    );
  }
}

/** Includes the space, because a single-line field turns a pasted line break into one. */
function hasSeparator(text: string): boolean {
  return text.includes(' ') || hasUnprintableCharacter(text);
}

/** Trims `text` and lowers its scheme. The rest stays as typed, since paths are case-sensitive. */
export function parseServerUrl(text: string): string {
  const serverUrl = trimInput(text).replace(RTMP_SCHEME, scheme => scheme.toLowerCase());
  if (!RTMP_SCHEME.test(serverUrl)) {
    throw new AppError('serverUrlScheme', 'serverUrl does not start with rtmp:// or rtmps://');
  }
  checkFieldSize('serverUrl', serverUrl);
  if (hasSeparator(serverUrl)) {
    throw new AppError('serverUrlCharacters', 'serverUrl has a space or unprintable character');
  }
  const url = URL.parse(serverUrl);
  if (!url?.hostname) {
    throw new AppError('serverUrlHost', 'serverUrl has no valid host and port');
  }
  // The URL is stored in the database, where no password may go.
  if (url.password) {
    throw new AppError('serverUrlCredentials', 'serverUrl holds a password');
  }
  return serverUrl;
}

/** Trims `text`. A key is never decoded, re-encoded or truncated. */
export function parseStreamKey(text: string): string {
  const streamKey = trimInput(text);
  if (streamKey === '') {
    throw new AppError('streamKeyRequired', 'streamKey is empty');
  }
  checkFieldSize('streamKey', streamKey);
  if (hasSeparator(streamKey)) {
    throw new AppError('streamKeyCharacters', 'streamKey has a space or unprintable character');
  }
  if (RTMP_SCHEME.test(streamKey)) {
    throw new AppError('streamKeyIsUrl', 'streamKey starts with rtmp:// or rtmps://');
  }
  if (MASK_CHARACTERS.test(streamKey)) {
    throw new AppError('streamKeyMasked', 'streamKey contains mask characters');
  }
  return streamKey;
}

/** Returns the normalized settings or throws the `AppError` of the first invalid field. */
export function validateStreamSettings(settings: StreamSettings): StreamSettings {
  return {
    serviceName: settings.serviceName,
    serverUrl: parseServerUrl(settings.serverUrl),
    streamKey: parseStreamKey(settings.streamKey),
  };
}

/** Shows the last 4 characters, and none of a key that has 4 or fewer. */
export function maskStreamKey(streamKey: string): string {
  const characters = Array.from(streamKey);
  const suffix =
    characters.length > VISIBLE_KEY_LENGTH ? characters.slice(-VISIBLE_KEY_LENGTH) : [];
  return `••••${suffix.join('')}`;
}

/** Keeps the scheme and host. The rest of a captured URL can hold a token. */
export function maskServerUrl(serverUrl: string): string {
  const {protocol, host} = new URL(serverUrl);
  return `${protocol}//${host}/••••`;
}

/**
 * Splits `rtmp://host/application/key`, the form that FFmpeg takes. Returns `null` unless the path
 * has a segment after the application. A query string stays with the key.
 */
export function splitServerUrl(text: string): Omit<StreamSettings, 'serviceName'> | null {
  const url = trimInput(text);
  const [path] = url.split('?');
  const segments = path.replace(RTMP_SCHEME, '').split('/');
  if (!RTMP_SCHEME.test(url) || segments.length < 3 || segments.includes('')) {
    return null;
  }
  const separatorIndex = path.lastIndexOf('/');
  return {serverUrl: url.slice(0, separatorIndex), streamKey: url.slice(separatorIndex + 1)};
}
