import fc from 'fast-check';
import {DEFAULT_STATE} from '../../../dev/simulators/atem/deviceState';
import {buildCommand, buildStateChanges} from '../../../dev/simulators/atem/stateCommands';
import {buildDeviceStatus, createAtemState} from '../../../lib/Apis/atem/atemState';
import {OUTPUT_DECODERS} from '../../../lib/Apis/atem/outputDecoders';
import {decodePacket, encodePacket} from '../../../lib/Apis/atem/packet';
import {applyPayload} from '../../../lib/Apis/atem/stateDecoder';
import {SWITCHING_DECODERS} from '../../../lib/Apis/atem/switchingDecoders';
import {
  createBlockDecoder,
  MAX_BLOCK_BYTES,
  parseFields,
  parseList,
} from '../../../lib/Apis/webPresenter/blockCodec';
import {applyBlock, buildStreamStatus} from '../../../lib/Apis/webPresenter/presenterState';
import {createStreamXmlLines, readXmlServerUrl} from '../../../lib/Apis/webPresenter/streamXml';
import {EMPTY_SNAPSHOT} from '../../../lib/Helpers/switcherSnapshot';

const checkProperty = (...parameters) =>
  fc.assert(fc.property(...parameters), {seed: 1, numRuns: 150});
const printableText = fc
  .string({unit: fc.constantFrom(...'aZ9 :,\\&<>;"ü€🎥'), minLength: 1})
  .map(text => text.trim())
  .filter(Boolean);

describe('ATEM', () => {
  it('accepts a datagram only if it has a header and matches its length field', () => {
    checkProperty(
      fc.uint8Array({maxLength: 40, size: 'max'}),
      fc.integer({min: -1, max: 1}),
      (bytes, lengthError) => {
        bytes[0] &= 0xf8;
        bytes[1] = bytes.length + lengthError;

        expect(decodePacket(bytes) !== null).toBe(bytes.length >= 12 && lengthError === 0);
      },
    );
  });

  it('decodes an encoded packet at any offset of a larger buffer', () => {
    const fields = fc.record({
      ackId: fc.nat(0x7fff),
      packetId: fc.nat(0x7fff),
      payload: fc.uint8Array(),
    });
    checkProperty(
      fc.nat(31),
      fc.nat(0xffff),
      fields,
      fc.nat(9),
      (flagBits, sessionId, values, offset) => {
        const flags = flagBits << 3;
        const buffer = Uint8Array.of(
          ...Array(offset).fill(0xff),
          ...encodePacket(flags, sessionId, values),
        );

        expect(decodePacket(buffer.subarray(offset))).toEqual({
          flags,
          sessionId,
          retransmitFromId: 0,
          ...values,
        });
      },
    );
  });

  it.each(Object.entries({...SWITCHING_DECODERS, ...OUTPUT_DECODERS}))(
    'continues after any body of %s',
    (name, {minSize}) => {
      const bodySize = fc.integer({min: Math.max(0, minSize - 3), max: minSize + 8});
      checkProperty(
        bodySize,
        fc.uint8Array({minLength: 1}),
        fc.boolean(),
        (size, pattern, isFirstMe) => {
          const command = buildCommand(name, size).fill(pattern, 8);
          command[8] = isFirstMe ? 0 : command[8];
          const state = {...createAtemState(), protocolVersion: 0x0002001e};

          applyPayload(
            state,
            Buffer.concat([command, buildCommand('PrgI', 4, 0, 0, 0, 7), pattern]),
          );

          expect(buildDeviceStatus(state, EMPTY_SNAPSHOT).programInputId).toBe(7);
        },
      );
    },
  );

  it('reads texts without the stale bytes that follow them', () => {
    checkProperty(printableText, printableText, (serverUrl, streamKey) => {
      const state = createAtemState();
      const commands = buildStateChanges({...DEFAULT_STATE, serverUrl, streamKey}, DEFAULT_STATE);

      applyPayload(state, Buffer.concat(commands));

      expect(state.streamTarget).toEqual({serverUrl, streamKey});
    });
  });

  it('takes the remaining time from the disks when RTMS has 4 bytes', () => {
    const state = createAtemState();
    const buildDisk = (id, seconds, flags) =>
      buildCommand('RTMD', 76, [0, 0, 0, id], [0, 0, 0, seconds], [0, flags]);
    const disks = [buildDisk(1, 200, 0x04), buildDisk(2, 50, 0x01), buildDisk(2, 50, 0x21)];

    applyPayload(state, Buffer.concat([buildCommand('RTMS', 4, 0, 0x03), ...disks]));

    expect(buildDeviceStatus(state, EMPTY_SNAPSHOT).recording).toMatchObject({
      state: 'recording',
      diskState: 'ready',
      remainingSeconds: 200,
    });
  });
});

describe('Web Presenter', () => {
  function decodeInChunks(bytes, splitIndexes) {
    const decodeChunk = createBlockDecoder();
    const offsets = [0, ...splitIndexes.map(index => index % (bytes.length + 1))].sort(
      (first, second) => first - second,
    );
    return offsets.flatMap((offset, index) =>
      decodeChunk(bytes.subarray(offset, offsets[index + 1])),
    );
  }

  it('decodes blocks wherever the chunks are split', () => {
    const block = fc.record({
      header: fc.constantFrom('IDENTITY', 'STREAM STATE'),
      lines: fc.array(printableText, {maxLength: 3}),
    });
    checkProperty(
      fc.array(block, {maxLength: 3}),
      fc.constantFrom('\n', '\r\n'),
      fc.array(fc.nat()),
      (blocks, lineEnd, splitIndexes) => {
        const text = blocks
          .map(({header, lines}) => [`${header}:`, ...lines, '', ''].join(lineEnd))
          .join('');

        expect(decodeInChunks(Buffer.from(text), splitIndexes)).toEqual(blocks);
      },
    );
  });

  it('finds the next block after arbitrary bytes', () => {
    checkProperty(fc.uint8Array({size: 'medium'}), fc.array(fc.nat()), (bytes, splitIndexes) => {
      const blocks = decodeInChunks(
        Buffer.concat([bytes, Buffer.from('\n\nACK\n\n')]),
        splitIndexes,
      );

      expect(blocks.at(-1)).toEqual({header: 'ACK', lines: []});
    });
  });

  it('limits each block, not the connection, to 1 MB', () => {
    const decodeChunk = createBlockDecoder();
    const block = Buffer.from(`${'x'.repeat(MAX_BLOCK_BYTES - 2)}\n\n`);

    expect(decodeChunk(Buffer.concat([block, block]))).toHaveLength(2);
    expect(decodeChunk(Buffer.concat([Buffer.from('x'), block]))).toBeNull();
  });

  it('reads back values, escaped lists and XML text', () => {
    checkProperty(printableText, fc.array(printableText), (text, items) => {
      const list = items.map(item => item.replace(/[\\,]/g, '\\$&')).join(', ');

      expect(parseFields([`Stream Key: ${text}`]).get('Stream Key')).toBe(text);
      expect(parseList(list)).toEqual(items);
      expect(readXmlServerUrl(createStreamXmlLines(text, text))).toBe(text);
    });
  });

  it('reports whole, non-negative numbers for any value', () => {
    checkProperty(fc.string({unit: fc.constantFrom(...'0189:-.e x'), size: 'medium'}), value => {
      const state = {isComplete: true, fields: {}, xmlServerUrl: null};
      const lines = ['Status', 'Duration', 'Bitrate', 'Cache Used'].map(key => `${key}: ${value}`);

      applyBlock(state, {header: 'STREAM STATE', lines});

      const {durationSeconds, bitsPerSecond, cachePercent} = buildStreamStatus(state, 0);
      expect(`${durationSeconds} ${bitsPerSecond} ${cachePercent}`).toMatch(/^\d+ \d+ \d+$/);
    });
  });
});
