import {Buffer} from 'buffer';

export const MAX_BLOCK_BYTES = 1024 * 1024;

const LINE_FEED = 0x0a;

export interface Block {
  /** The first line without its colon, such as `STREAM STATE` or `ACK`. */
  header: string;
  lines: string[];
}

/** Returns the blocks that `chunk` completes, or `null` once a block exceeds `MAX_BLOCK_BYTES`. */
export type DecodeChunk = (chunk: Uint8Array) => Block[] | null;

export function createBlockDecoder(): DecodeChunk {
  // Bytes are kept until their line is complete, since a chunk can end inside a UTF-8 sequence.
  let lineParts: Uint8Array[] = [];
  let lines: string[] = [];
  let blockByteCount = 0;

  return chunk => {
    const blocks: Block[] = [];
    for (let startIndex = 0; startIndex < chunk.length; ) {
      const lineFeedIndex = chunk.indexOf(LINE_FEED, startIndex);
      const endIndex = lineFeedIndex === -1 ? chunk.length : lineFeedIndex + 1;
      blockByteCount += endIndex - startIndex;
      if (blockByteCount > MAX_BLOCK_BYTES) {
        return null;
      }
      lineParts.push(chunk.subarray(startIndex, endIndex));
      startIndex = endIndex;
      if (lineFeedIndex === -1) {
        break;
      }
      const line = Buffer.concat(lineParts)
        .toString('utf8')
        .replace(/\r?\n$/, '');
      lineParts = [];
      if (line !== '') {
        lines.push(line);
        continue;
      }
      if (lines.length > 0) {
        blocks.push({header: lines[0].trim().replace(/:$/, ''), lines: lines.slice(1)});
      }
      lines = [];
      blockByteCount = 0;
    }
    return blocks;
  };
}

/** Splits each line at its first colon. A line without one is skipped. */
export function parseFields(lines: string[]): Map<string, string> {
  const fields = new Map<string, string>();
  for (const line of lines) {
    const colonIndex = line.indexOf(':');
    if (colonIndex !== -1) {
      fields.set(line.slice(0, colonIndex), line.slice(colonIndex + 1).trim());
    }
  }
  return fields;
}

/** Inside an item, a backslash escapes a comma or a backslash. */
export function parseList(value = ''): string[] {
  const items = [''];
  for (let index = 0; index < value.length; index++) {
    if (value[index] === ',') {
      items.push('');
    } else {
      items[items.length - 1] += value.charAt(value[index] === '\\' ? ++index : index);
    }
  }
  return items.map(item => item.trim()).filter(item => item !== '');
}

export function createBlock(header: string, fields: Record<string, string> = {}): Block {
  return {header, lines: Object.entries(fields).map(([key, value]) => `${key}: ${value}`)};
}

/** The protocol cannot escape CR or LF; `validateStreamSettings` rejects both. */
export function encodeBlock({header, lines}: Block): Uint8Array {
  return Buffer.from([`${header}:`, ...lines, '', ''].join('\n'));
}
