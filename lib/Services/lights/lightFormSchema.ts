import {URL} from 'whatwg-url-minimum';
import {z} from 'zod';
import type {ErrorCode} from '../../../types/errors';
import {PASSWORD_PLACEHOLDER} from '../../Apis/lights/http';
import {AppError} from '../../Helpers/appError';
import {parseHostAddress, parsePort} from '../../Helpers/hostAddress';
import {
  createFieldSchema,
  hasUnprintableCharacter,
  parseName,
  trimInput,
} from '../../Helpers/textInput';
import type {LightFormValues} from './lightFormValues';
import {distributePastedValues, isSecureUrl, isUrl, listPathSecrets} from './pastedLightValues';

const MAX_TEXT_LENGTH = 500;
const MAX_TSL3_ADDRESS = 126;
/** 65535 addresses all displays. */
const MAX_TSL5_ADDRESS = 65534;

function parseSingleLine(text: string): string {
  const line = trimInput(text);
  if (line.length > MAX_TEXT_LENGTH) {
    throw new AppError(
      'lightTextTooLong',
      `text is ${line.length} characters; maximum is ${MAX_TEXT_LENGTH}`,
    );
  }
  if (hasUnprintableCharacter(line)) {
    throw new AppError('lightTextCharacters', 'text has an unprintable character');
  }
  return line;
}

function rejectSecureUrl(text: string): string {
  if (isSecureUrl(text)) {
    throw new AppError('lightHttpsUnsupported', 'URL has a TLS scheme');
  }
  return text;
}

/** Returns the percent-encoded path and query, or `undefined` for empty text. */
function parseOptionalPath(text: string): string | undefined {
  const path = rejectSecureUrl(parseSingleLine(text));
  if (isUrl(path)) {
    throw new AppError('lightPathOtherHost', 'path is a URL whose host differs from host');
  }
  if (listPathSecrets(path).length > 0) {
    throw new AppError('lightPathSecret', 'path holds a secret that differs from password');
  }
  // A fragment is never sent, so `#` can only be meant literally, as in `color=#ffffff`.
  const {pathname, search} = new URL(
    `http://light/${path.replace(/^\//, '').replace(/#/g, '%23')}`,
  );
  const unescapedPathname = pathname
    .split(encodeURI(PASSWORD_PLACEHOLDER))
    .join(PASSWORD_PLACEHOLDER);
  return path === '' ? undefined : parseSingleLine(unescapedPathname + search);
}

function createDisplayAddressSchema(
  maxAddress: number,
  errorCode: ErrorCode,
): z.ZodType<number, string> {
  return createFieldSchema(text => {
    const digits = trimInput(text).normalize('NFKC');
    if (!/^\d+$/.test(digits) || Number(digits) > maxAddress) {
      throw new AppError(errorCode, `displayAddress is not an integer from 0 to ${maxAddress}`);
    }
    return Number(digits);
  });
}

const socketType = z.enum(['udp', 'tcp']);
const socketLight = z.object({
  name: createFieldSchema(parseName),
  host: createFieldSchema(text => parseHostAddress(text).host),
  port: createFieldSchema(parsePort),
  input: z.number().nullable(),
});
/** Reached through a URL only, so its host can be a name. */
const webLight = socketLight.extend({
  host: createFieldSchema(text => parseHostAddress(rejectSecureUrl(text), true).host),
  username: createFieldSchema(text => parseSingleLine(text) || undefined),
  password: createFieldSchema(parseSingleLine),
});
const tslLight = socketLight.extend({protocol: z.literal('tsl'), socketType});
const distributedValues = z
  .custom<LightFormValues>()
  .transform((values): unknown => distributePastedValues(values));

const lightSettingsSchema = z.discriminatedUnion('protocol', [
  socketLight.extend({protocol: z.literal('tallyCue'), socketType}),
  socketLight.extend({
    protocol: z.literal('wled'),
    host: createFieldSchema(text => parseHostAddress(rejectSecureUrl(text)).host),
  }),
  webLight.extend({
    protocol: z.literal('tallyArbiter'),
    deviceId: z.string().min(1, 'lightDeviceRequired' satisfies ErrorCode),
  }),
  webLight
    .extend({
      protocol: z.literal('http'),
      callPath: createFieldSchema(parseOptionalPath).pipe(
        z.string('lightPathRequired' satisfies ErrorCode),
      ),
      endPath: createFieldSchema(parseOptionalPath),
    })
    .refine(
      ({password, callPath, endPath = ''}) =>
        password || !(callPath + endPath).includes(PASSWORD_PLACEHOLDER),
      {path: ['password'], message: 'lightPasswordRequired' satisfies ErrorCode},
    ),
  z.discriminatedUnion('version', [
    tslLight.extend({
      version: z.literal('3.1'),
      displayAddress: createDisplayAddressSchema(MAX_TSL3_ADDRESS, 'tsl3AddressInvalid'),
      programTally: z.literal([1, 2]),
    }),
    tslLight.extend({
      version: z.literal('5.0'),
      displayAddress: createDisplayAddressSchema(MAX_TSL5_ADDRESS, 'tsl5AddressInvalid'),
    }),
  ]),
]);

/** A light without its ids, and with its password in place of `passwordRef`. */
export type LightSettings = z.output<typeof lightSettingsSchema> & {password?: string};

export const lightFormSchema = distributedValues.pipe(lightSettingsSchema);

/** The address alone, for listing a Tally Arbiter server's devices while the form is incomplete. */
export const serverAddressSchema = distributedValues.pipe(webLight.pick({host: true, port: true}));
