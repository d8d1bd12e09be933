import {Buffer} from 'buffer';
import {
  countCharacters,
  hasUnprintableCharacter,
  MAX_NAME_LENGTH,
  normalizeLine,
} from '../../Helpers/textInput';

/** The messages of docs/call-protocol.md. */
export type CallMessage =
  | {type: 'CALL'; callId: string; durationMs: number; callerName: string | null}
  | {type: 'PING' | 'ACK' | 'DISMISSED'; callId: string};

export const RESEND_INTERVAL_MS = 50;
export const DISMISSAL_TIMEOUT_MS = 30000;

/** Fits a `CALL` whose name has 40 four-byte characters. */
const MAX_LINE_BYTES = 576;
const SHORT_LINE = /^TALLYCUE\/1 (PING|ACK|DISMISSED) ([A-Za-z0-9-]{1,36})\r?\n$/;
const CALL_LINE = /^TALLYCUE\/1 CALL ([A-Za-z0-9-]{1,36}) (\d{1,9})(?: ([!-~]*))?\r?\n$/;

function encodeCallerName(callerName: string): string {
  const truncatedName = Array.from(callerName).slice(0, MAX_NAME_LENGTH).join('');
  // The UTF-8 round trip replaces lone surrogates, on which `encodeURIComponent` throws.
  return encodeURIComponent(Buffer.from(truncatedName).toString());
}

/** Returns `null` for invalid percent-encoding or an oversized name. */
function decodeCallerName(encodedName: string): string | null {
  try {
    const name = decodeURIComponent(encodedName);
    return countCharacters(name) > MAX_NAME_LENGTH
      ? null
      : Array.from(normalizeLine(name))
          .filter(character => !hasUnprintableCharacter(character))
          .join('');
  } catch {
    return null;
  }
}

export function encodeCallMessage(message: CallMessage): Uint8Array {
  const fields = ['TALLYCUE/1', message.type, message.callId];
  if (message.type === 'CALL') {
    fields.push(String(message.durationMs), encodeCallerName(message.callerName ?? ''));
  }
  return Buffer.from(`${fields.join(' ').trimEnd()}\n`);
}

/** Returns `null` unless `bytes` is exactly one valid line. */
export function decodeCallMessage(bytes: Uint8Array): CallMessage | null {
  const line = bytes.length <= MAX_LINE_BYTES ? Buffer.from(bytes).toString('latin1') : '';
  const shortMatch = SHORT_LINE.exec(line);
  if (shortMatch) {
    return {type: shortMatch[1] as 'PING' | 'ACK' | 'DISMISSED', callId: shortMatch[2]};
  }
  const [, callId, duration, encodedName = ''] = CALL_LINE.exec(line) ?? [];
  const callerName = decodeCallerName(encodedName);
  return callId && callerName !== null
    ? {type: 'CALL', callId, durationMs: Number(duration), callerName: callerName || null}
    : null;
}

/** Splits a TCP stream into lines. `onMessage` receives `null` for an invalid one. */
export function createCallMessageReader(
  onMessage: (message: CallMessage | null) => void,
): (chunk: Uint8Array) => void {
  let partialLine = '';
  return chunk => {
    const lines = (partialLine + Buffer.from(chunk).toString('latin1')).split('\n');
    // A truncated line is still oversized once its LF is appended.
    partialLine = lines.pop()!.slice(0, MAX_LINE_BYTES);
    lines.forEach(line => onMessage(decodeCallMessage(Buffer.from(`${line}\n`, 'latin1'))));
  };
}
