import {Buffer} from 'buffer';
import {createView} from './packet';

const HEADER_SIZE = 8;
const NAME_OFFSET = 4;

/** Calls `visitCommand` for each command, up to the first one with an impossible length. */
export function forEachCommand(
  payload: Uint8Array,
  visitCommand: (name: string, body: DataView) => void,
): void {
  const view = createView(payload);
  for (let offset = 0; offset + HEADER_SIZE <= payload.length; ) {
    const length = view.getUint16(offset);
    if (length < HEADER_SIZE || offset + length > payload.length) {
      return;
    }
    const nameOffset = offset + NAME_OFFSET;
    visitCommand(
      String.fromCharCode(
        payload[nameOffset],
        payload[nameOffset + 1],
        payload[nameOffset + 2],
        payload[nameOffset + 3],
      ),
      new DataView(view.buffer, view.byteOffset + offset + HEADER_SIZE, length - HEADER_SIZE),
    );
    offset += length;
  }
}

/** `bodyStart` is zero-filled to `bodySize`. */
export function frameCommand(
  name: string,
  bodySize: number,
  bodyStart: ArrayLike<number> = [],
): Uint8Array {
  const bytes = Buffer.alloc(HEADER_SIZE + bodySize);
  bytes.writeUInt16BE(bytes.length, 0);
  bytes.write(name, NAME_OFFSET);
  bytes.set(bodyStart, HEADER_SIZE);
  return bytes;
}

/** Reads a fixed-size UTF-8 field. Bytes after its first NUL are stale buffer contents. */
export function readString(body: DataView, offset: number, size: number): string {
  const field = new Uint8Array(body.buffer, body.byteOffset + offset, size);
  const nulIndex = field.indexOf(0);
  return Buffer.from(field).toString('utf8', 0, nulIndex === -1 ? size : nulIndex);
}
