import {URL} from 'whatwg-url-minimum';
import {z} from 'zod';
import type {Destination} from '../../../types/records';
import {AppError} from '../../Helpers/appError';
import {parseServerUrl, parseStreamKey, splitServerUrl} from '../../Helpers/streamSettings';
import {createFieldSchema, parseName, trimInput} from '../../Helpers/textInput';

const MAX_CAPTURE_URL_LENGTH = 2048;

export const CUSTOM_KINDS = ['fixed', 'perSession'] as const;

export interface DestinationFields {
  label: string;
  kind: (typeof CUSTOM_KINDS)[number];
  captureUrl: string;
  serverUrl: string;
  streamKey: string;
}

export interface DestinationValues extends Pick<DestinationFields, 'label' | 'kind' | 'serverUrl'> {
  captureUrl: string | null;
  /** `null` keeps the stored key. */
  streamKey: string | null;
}

/** An address without a scheme, as browsers display it, means https. */
function parseCaptureUrl(text: string): string {
  const address = trimInput(text);
  if (address.length > MAX_CAPTURE_URL_LENGTH) {
    throw new AppError(
      'captureUrlTooLong',
      `captureUrl is ${address.length} characters; maximum is ${MAX_CAPTURE_URL_LENGTH}`,
    );
  }
  const hasScheme = /^[a-z][a-z0-9+-]*:/i.test(address);
  const url = URL.parse(hasScheme ? address : `https://${address}`);
  if (url?.protocol !== 'https:' || !url.hostname.includes('.') || /\s/.test(address)) {
    throw new AppError('captureUrlInvalid', 'captureUrl is not an https URL');
  }
  if (url.username || url.password) {
    throw new AppError('captureUrlCredentials', 'captureUrl holds a username or password');
  }
  return url.href;
}

/**
 * Which fields may stay empty depends on the others: a per-session destination gets server and key
 * by capture, and an edited one keeps the key of `stored`.
 */
export function createDestinationSchema(
  fields: DestinationFields,
  stored: Pick<Destination, 'serverUrl' | 'keyRef'> | null,
): z.ZodType<DestinationValues, DestinationFields> {
  const isPerSession = fields.kind === 'perSession';
  const serverText = trimInput(fields.serverUrl);
  const isKeyEmpty = trimInput(fields.streamKey) === '';
  const awaitsCapture = isPerSession && serverText === '' && isKeyEmpty;
  // A new URL that may end in a key must not reach the database unsplit.
  const mayHoldKey = serverText !== stored?.serverUrl && splitServerUrl(serverText) !== null;
  const keepsKey = isKeyEmpty && Boolean(stored?.keyRef) && !mayHoldKey;

  return z.object({
    label: createFieldSchema(parseName),
    kind: z.enum(CUSTOM_KINDS),
    captureUrl: createFieldSchema(text => (isPerSession ? parseCaptureUrl(text) : null)),
    serverUrl: createFieldSchema(text => (awaitsCapture ? '' : parseServerUrl(text))),
    streamKey: createFieldSchema(text => (awaitsCapture || keepsKey ? null : parseStreamKey(text))),
  });
}
