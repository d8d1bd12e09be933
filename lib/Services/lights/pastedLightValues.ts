import {URLSearchParams} from 'whatwg-url-minimum';
import {PASSWORD_PLACEHOLDER} from '../../Apis/lights/http';
import {parseHostAddress, type HostAddress} from '../../Helpers/hostAddress';
import {trimInput} from '../../Helpers/textInput';
import type {LightFormValues} from './lightFormValues';

const URL_PARTS = /^(?:[a-z]+:\/\/)?(?:([^:/?#]*)(?::([^/?#]*))?@)?([^/?#]*)(.*)$/is;
/** A scheme, a login or an IPv4 address precedes the first slash. */
const URL_START = /^(?:[^/?]*[:@]|\d+(?:\.\d+){3}(?:[/?]|$))/;
const SECRET_PARAMETER =
  /([?&](?:(?:pass(?:word|wd)?|pwd?|(?:access_?)?token|api_?key|auth|secret)=|key=(?=[^&]{8})))([^&]+)/gi;

export function isUrl(text: string): boolean {
  return URL_START.test(text);
}

/** Returns the encoded values of the query parameters that hold a secret. */
export function listPathSecrets(path: string): string[] {
  const values = Array.from(path.matchAll(SECRET_PARAMETER), match => match[2]);
  return values.filter(value => value !== PASSWORD_PLACEHOLDER);
}

function decodeQueryValue(value: string): string {
  return new URLSearchParams(`value=${value}`).get('value') ?? '';
}

/** Unlike a query value, a login has a literal `+` and `&`. */
function decodeLoginPart(value = ''): string {
  return decodeQueryValue(value.replace(/[+&]/g, encodeURIComponent));
}

interface PastedUrl extends HostAddress {
  username: string;
  password: string;
  path: string;
}

/** Returns `null` without a valid address. HTTPS counts as invalid, so that it is never downgraded. */
function splitUrl(text: string): PastedUrl | null {
  const [url, username, password, address, path] = URL_PARTS.exec(trimInput(text))!;
  const login = {username: decodeLoginPart(username), password: decodeLoginPart(password)};
  try {
    return isSecureUrl(url) ? null : {...parseHostAddress(address, true), ...login, path};
  } catch {
    return null;
  }
}

export function isSecureUrl(text: string): boolean {
  return /^(?:https|wss):/i.test(trimInput(text));
}

function applyUrl(values: LightFormValues, url: PastedUrl): LightFormValues {
  return {
    ...values,
    host: url.host,
    port: String(url.port ?? values.port),
    username: url.username || values.username,
    password: url.password || values.password,
  };
}

function splitPathField(values: LightFormValues, name: 'callPath' | 'endPath'): LightFormValues {
  const text = trimInput(values[name]);
  const url = isUrl(text) ? splitUrl(text) : null;
  return url && [url.host, ''].includes(trimInput(values.host))
    ? {...applyUrl(values, url), [name]: url.path || '/'}
    : {...values, [name]: text};
}

function extractPathSecret(values: LightFormValues): LightFormValues {
  const paths = [values.callPath, values.endPath];
  const [secret] = paths.flatMap(listPathSecrets);
  const isPasswordInUse =
    values.password && paths.some(path => path.includes(PASSWORD_PLACEHOLDER));
  const password = secret && !isPasswordInUse ? decodeQueryValue(secret) : values.password;
  const [callPath, endPath] = paths.map(path =>
    path.replace(SECRET_PARAMETER, (parameter, prefix, value) =>
      decodeQueryValue(value) === password ? prefix + PASSWORD_PLACEHOLDER : parameter,
    ),
  );
  return {...values, callPath, endPath, password};
}

/**
 * Moves the port, login, path and query secret of a pasted URL into their own fields. A part that
 * conflicts with another field stays where it is, so that its field's parser reports it.
 */
export function distributePastedValues(values: LightFormValues): LightFormValues {
  const url = splitUrl(values.host);
  const withAddress = url ? applyUrl(values, url) : values;
  if (values.protocol !== 'http') {
    return withAddress;
  }
  const callPath = trimInput(values.callPath) || (url && url.path !== '/' ? url.path : '');
  const withCallPath = splitPathField({...withAddress, callPath}, 'callPath');
  return extractPathSecret(splitPathField(withCallPath, 'endPath'));
}
