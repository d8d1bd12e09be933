import fc from 'fast-check';
import {
  createCallMessageReader,
  decodeCallMessage,
  encodeCallMessage,
} from '../../../lib/Apis/lights/callMessages';
import {createLightFixture, createUnreachableResult} from '../../support/lightFixtures';

const PROPERTY_OPTIONS = {seed: 3, numRuns: 200};
const decodeLine = line => decodeCallMessage(Buffer.from(line));

beforeEach(() => jest.useFakeTimers());

describe('messages', () => {
  it.each([
    ['Regie Süd', 'TALLYCUE/1 CALL a-1 3000 Regie%20S%C3%BCd\n'],
    [null, 'TALLYCUE/1 CALL a-1 3000\n'],
  ])('encodes and decodes a call from %j', (callerName, line) => {
    const message = {type: 'CALL', callId: 'a-1', durationMs: 3000, callerName};

    expect(encodeCallMessage(message).toString()).toBe(line);
    expect(decodeLine(line)).toEqual(message);
  });

  it('accepts CR LF', () => {
    expect(decodeLine('TALLYCUE/1 ACK a\r\n')).toEqual({type: 'ACK', callId: 'a'});
  });

  it('removes line breaks and direction marks from a name', () => {
    expect(decodeLine('TALLYCUE/1 CALL a 1 A%0AB%E2%80%AEC\n').callerName).toBe('A BC');
  });

  it.each([
    'TALLYCUE/1 ACK a',
    'TALLYCUE/2 ACK a\n',
    'tallycue/1 ack a\n',
    'TALLYCUE/1 ACK \n',
    'TALLYCUE/1 ACK a b\n',
    'TALLYCUE/1 ACK a_b\n',
    `TALLYCUE/1 ACK ${'a'.repeat(37)}\n`,
    'TALLYCUE/1 ACK a\nTALLYCUE/1 ACK b\n',
    'TALLYCUE/1 CALL a\n',
    'TALLYCUE/1 CALL a -1\n',
    'TALLYCUE/1 CALL a 1 %E0%A4\n',
    'TALLYCUE/1 CALL a 1 Süd\n',
    `TALLYCUE/1 CALL a 1 ${'n'.repeat(41)}\n`,
  ])('rejects %j', line => {
    expect(decodeLine(line)).toBeNull();
  });

  it('encodes any name as one valid line', () => {
    const names = fc.oneof(
      fc.string({unit: 'binary', maxLength: 60, size: 'max'}),
      fc.constantFrom('\ud83c', '🎥'.repeat(50)),
    );
    fc.assert(
      fc.property(names, callerName => {
        const header = {type: 'CALL', callId: 'a'.repeat(36), durationMs: 3000};
        expect(decodeCallMessage(encodeCallMessage({...header, callerName}))).toMatchObject(header);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('finds a line after arbitrary bytes, for any chunk size', () => {
    fc.assert(
      fc.property(
        fc.uint8Array({maxLength: 900, size: 'max'}),
        fc.integer({min: 1, max: 700}),
        (noise, chunkSize) => {
          const stream = Buffer.concat([noise, Buffer.from('\nTALLYCUE/1 ACK a\n')]);
          const messages = [];
          const readChunk = createCallMessageReader(message => message && messages.push(message));
          for (let offset = 0; offset < stream.length; offset += chunkSize) {
            readChunk(stream.subarray(offset, offset + chunkSize));
          }
          expect(messages).toEqual([{type: 'ACK', callId: 'a'}]);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe.each(['udp', 'tcp'])('call over %s', socketType => {
  async function callScriptedLight(createReply) {
    const {mountLight, callLight, network} = await createLightFixture();
    const getReply = bytes => Buffer.from(createReply(decodeCallMessage(bytes).callId));
    const light = await mountLight(
      {protocol: 'tallyCue', socketType},
      {
        handleDatagram: (bytes, peer) => peer.sendDatagram(getReply(bytes)),
        acceptTcpSocket: socket => ({
          onData: bytes => socket.sendData(getReply(bytes)),
          onClose() {},
        }),
      },
    );
    const result = await callLight(light);
    expect([network.getOpenSocketCount(), jest.getTimerCount()]).toEqual([0, 0]);
    return result;
  }

  it.each([
    ['for another callId', () => 'TALLYCUE/1 ACK other\n', 'noAnswer'],
    ['that echoes the call', callId => `TALLYCUE/1 CALL ${callId} 3000\n`, 'noAnswer'],
    ['that is malformed', callId => `OK ${callId}\n`, 'wrongProtocol'],
    [
      'over 256 KB',
      callId => `${'x'.repeat(256 * 1024)}\nTALLYCUE/1 ACK ${callId}\n`,
      'wrongProtocol',
    ],
  ])('is not confirmed by a reply %s', async (_description, createReply, cause) => {
    expect(await callScriptedLight(createReply)).toEqual(createUnreachableResult(cause));
  });

  it('is not confirmed by a late ACK', async () => {
    const {tallyCue, callLight} = await createLightFixture();
    tallyCue.link.setState({delayMs: 1050});

    expect(await callLight({...tallyCue.light, socketType})).toEqual(
      createUnreachableResult('noAnswer'),
    );
  });

  it('delivers the name, reports one dismissal and then closes the socket', async () => {
    const {tallyCue, callLight, network} = await createLightFixture();
    const dismissal = {signal: new AbortController().signal, onDismissed: jest.fn()};
    await callLight({...tallyCue.light, socketType}, {callerName: 'Regie 100%', dismissal});

    tallyCue.dismissCall();
    await jest.advanceTimersByTimeAsync(0);

    expect(tallyCue.getLastCallerName()).toBe('Regie 100%');
    expect(dismissal.onDismissed).toHaveBeenCalledTimes(1);
    expect(network.getOpenSocketCount()).toBe(0);
  });
});

it('signals each call once on a link that loses, duplicates and reorders datagrams', async () => {
  const {tallyCue, callLight} = await createLightFixture();
  tallyCue.link.setState({lossRate: 0.3, duplicateRate: 0.3, jitterMs: 80});

  for (let callIndex = 0; callIndex < 50; callIndex++) {
    expect(await callLight(tallyCue.light)).toEqual({status: 'confirmed'});
  }

  expect(tallyCue.getCallCount()).toBe(50);
});
