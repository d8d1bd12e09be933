import type {Endpoint} from '../../types/transport';
import {AppError} from './appError';
import {trimInput} from './textInput';

export interface HostAddress {
  /** A canonical IPv4 literal or a lower-case host name. */
  host: string;
  /** `null` when the text names no port. */
  port: number | null;
}

const MAX_PORT = 65535;
const MAX_ADDRESS_LENGTH = 300;
const FIRST_MULTICAST_OCTET = 224;
const ADDRESS_PARTS = /^(?:[a-z]+:\/\/)?([^/:?#]*)(?::([^/?#]*))?(?:[/?#].*)?$/;
const NUMERIC_HOST = /^[\d.,\s]+$/;
/** The last label starts with a letter; URL parsers read any other as part of an IPv4 address. */
const HOST_NAME = /^(?:[a-z0-9][a-z0-9-]{0,62}\.)*[a-z][a-z0-9-]{0,62}\.?$/;

export function isSameEndpoint(first: Endpoint, second: Endpoint): boolean {
  return first.host === second.host && first.port === second.port;
}

export function parsePort(text: string): number {
  const digits = trimInput(text).normalize('NFKC');
  const port = Number(digits);
  if (!/^\d+$/.test(digits) || port < 1 || port > MAX_PORT) {
    throw new AppError('portInvalid', `port is not an integer from 1 to ${MAX_PORT}`);
  }
  return port;
}

/** Commas come from German number pads. Leading zeros come from device menus and are decimal. */
function parseIpv4Address(text: string): string {
  const parts = text.split(/[.,]/).map(trimInput);
  if (parts.length !== 4 || !parts.every(part => /^\d+$/.test(part))) {
    throw new AppError('addressInvalid', 'address does not consist of 4 decimal octets');
  }
  const octets = parts.map(Number);
  if (octets.some(octet => octet > 255)) {
    throw new AppError('addressOutOfRange', 'address has an octet above 255');
  }
  if (octets[0] === 0 || octets[0] >= FIRST_MULTICAST_OCTET) {
    throw new AppError('addressNotUnicast', `address with first octet ${octets[0]} is not unicast`);
  }
  return octets.join('.');
}

/**
 * Parses an address as typed or pasted, with an optional scheme, port and path. Host names need
 * `allowsHostName`, because UDP sockets take only IPv4 literals.
 */
export function parseHostAddress(text: string, allowsHostName = false): HostAddress {
  const address = trimInput(text).normalize('NFKC').toLowerCase();
  if (address === '') {
    throw new AppError('addressRequired', 'address is empty');
  }
  const match = address.length <= MAX_ADDRESS_LENGTH ? ADDRESS_PARTS.exec(address) : null;
  const hostText = trimInput(match?.[1] ?? '');
  const isNumeric = NUMERIC_HOST.test(hostText);
  if (!match || !(isNumeric || (allowsHostName && HOST_NAME.test(hostText)))) {
    throw new AppError('addressInvalid', 'address is neither IPv4 nor an allowed host name');
  }
  return {
    host: isNumeric ? parseIpv4Address(hostText) : hostText.replace(/\.$/, ''),
    port: match[2] === undefined ? null : parsePort(match[2]),
  };
}
