import {Buffer} from 'buffer';

/** Cuts `text` at a code point boundary, so that its UTF-8 encoding has at most `maxBytes`. */
export function truncateUtf8(text: string, maxBytes: number): string {
  const bytes = Buffer.from(text);
  let endIndex = Math.min(bytes.length, maxBytes);
  while ((bytes[endIndex] & 0xc0) === 0x80) {
    endIndex--;
  }
  return bytes.toString('utf8', 0, endIndex);
}
