import {Buffer} from 'buffer';
import {URL} from 'whatwg-url-minimum';
import {z} from 'zod';
import {parseJson} from '../../Helpers/json';
import {parseServerUrl, parseStreamKey} from '../../Helpers/streamSettings';
import {createFieldSchema} from '../../Helpers/textInput';

const MAX_MESSAGE_BYTES = 8192;

const messageSchema = z.object({
  serverUrl: createFieldSchema(parseServerUrl),
  streamKey: createFieldSchema(parseStreamKey),
});

export type CapturedValues = z.output<typeof messageSchema>;

/** Returns `null` unless `url` is https. */
export function getHttpsHost(url: string): string | null {
  const parsedUrl = URL.parse(url);
  return parsedUrl?.protocol === 'https:' ? parsedUrl.host : null;
}

/** Any frame can post a message, so only one from the origin of the page itself is accepted. */
export function parsePageMessage(
  data: string,
  senderUrl: string,
  pageHost: string | null,
): CapturedValues | null {
  const isFromPage = pageHost !== null && getHttpsHost(senderUrl) === pageHost;
  const isWithinLimit =
    data.length <= MAX_MESSAGE_BYTES && Buffer.byteLength(data) <= MAX_MESSAGE_BYTES;
  return isFromPage && isWithinLimit ? parseJson(data, messageSchema) : null;
}
