import {once} from 'node:events';
import Tsl3Listener from 'tsl-umd';
import Tsl5Codec from 'tsl-umd-v5';
import {createLightFixture, createUnreachableResult} from '../../support/lightFixtures';

beforeEach(() => jest.useFakeTimers());

/** Returns the packets of one call to display 2. */
async function capturePackets(options, tallyState = 'program') {
  const {mountLight, callLight} = await createLightFixture();
  const packets = [];
  const onData = bytes => packets.push(Buffer.from(bytes));
  const light = await mountLight(
    {protocol: 'tsl', socketType: 'udp', displayAddress: 2, ...options},
    {handleDatagram: onData, acceptTcpSocket: () => ({onData, onClose() {}})},
  );
  await callLight(light, {getTallyState: () => tallyState});
  await jest.advanceTimersByTimeAsync(4000);
  return {lit: packets[0], dark: packets[1], restore: packets.at(-1)};
}

it('sends 3.1 packets that tsl-umd decodes', async () => {
  const packets = await capturePackets({version: '3.1', name: 'Bühne 🎥 außen links'});
  jest.useRealTimers();
  const logSpy = jest.spyOn(console, 'log').mockImplementation();
  const listener = new Tsl3Listener({port: 0, address: '127.0.0.1'});
  await once(listener.server, 'listening');
  logSpy.mockRestore();

  const messages = [];
  for (const packet of Object.values(packets)) {
    listener.server.send(packet, listener.server.address().port, '127.0.0.1');
    messages.push(...(await once(listener, 'message')));
  }
  listener.server.close();

  expect(messages).toMatchObject([
    {address: 2, brightness: 3, tally1: 1, tally2: 1, label: 'CALL'.padEnd(16)},
    {address: 2, tally1: 0, tally2: 0},
    {address: 2, tally1: 1, tally2: 0, label: 'Buhne ? aussen l'},
  ]);
});

it.each(['udp', 'tcp'])('sends 5.0 packets over %s that tsl-umd-v5 decodes', async socketType => {
  const packets = await capturePackets(
    {version: '5.0', socketType, displayAddress: 300},
    'preview',
  );
  const messages = [];
  const codec = new Tsl5Codec().on('message', message => messages.push(message));

  Object.values(packets).forEach(packet => codec.processTally(packet));

  expect(messages).toMatchObject(
    [
      [3, 'CALL'],
      [0, 'CALL'],
      [2, 'Camera 2'],
    ].map(([color, text]) => ({
      screen: 0,
      index: 300,
      display: {rh_tally: color, text_tally: color, lh_tally: color, brightness: 3, text},
    })),
  );
});

it.each([
  [{socketType: 'udp'}, '0e00000000000200ff00040043414c4c'],
  [{socketType: 'tcp', displayAddress: 254}, 'fe020e0000000000fefe00ff00040043414c4c'],
])('frames 5.0 for %j', async (options, expectedHex) => {
  const {lit} = await capturePackets({version: '5.0', ...options});

  expect(lit.toString('hex')).toBe(expectedHex);
});

it.each([
  ['program', {}, 0x31],
  ['preview', {}, 0x32],
  ['program', {programTally: 2}, 0x32],
  ['preview', {programTally: 2}, 0x31],
  ['off', {}, 0x30],
  ['unknown', {}, 0x30],
  ['program', {input: null}, 0x30],
])('restores %s on a 3.1 light with %j', async (tallyState, options, expectedControl) => {
  const {restore} = await capturePackets({version: '3.1', ...options}, tallyState);

  expect(restore[1]).toBe(expectedControl);
});

it('restores the tally although two restore datagrams are lost', async () => {
  const {tsl, callLight} = await createLightFixture();
  let restoreCount = 0;
  tsl.link.setState({shouldDropDatagram: bytes => bytes[1] === 0x31 && ++restoreCount <= 2});

  await callLight(tsl.light, {getTallyState: () => 'program'});
  await jest.advanceTimersByTimeAsync(4000);

  expect([tsl.getLampColor(), tsl.getLabel()]).toEqual(['red', 'TSL display']);
});

it('reconnects to restore the tally when the connection drops during the call', async () => {
  const {mountLight, callLight, tsl, network} = await createLightFixture();
  const acceptTcpSocket = jest.fn(tsl.handlers.acceptTcpSocket);
  const endpoint = await mountLight({socketType: 'tcp'}, {acceptTcpSocket});
  await callLight({...tsl.light, ...endpoint}, {getTallyState: () => 'program'});

  const [[serverSocket]] = acceptTcpSocket.mock.calls;
  serverSocket.closeSocket();
  await jest.advanceTimersByTimeAsync(1000);

  expect(tsl.getLampColor()).toBe('red');
  expect([network.getOpenSocketCount(), jest.getTimerCount()]).toEqual([0, 0]);
});

it('reports a receiver that closes the connection at once', async () => {
  const {mountLight, callLight, tsl} = await createLightFixture();
  function acceptTcpSocket(socket) {
    socket.closeSocket();
    return {onData() {}, onClose() {}};
  }
  const endpoint = await mountLight({socketType: 'tcp'}, {acceptTcpSocket});

  expect(await callLight({...tsl.light, ...endpoint})).toEqual(createUnreachableResult('refused'));
});

it('does not report a datagram as sent when the phone could not send it', async () => {
  const {tsl, network, callLight} = await createLightFixture();
  setTimeout(network.failUdpSockets, 5);

  expect(await callLight(tsl.light)).toEqual(createUnreachableResult('noAnswer'));

  await jest.advanceTimersByTimeAsync(500);
  expect([network.getOpenSocketCount(), jest.getTimerCount()]).toEqual([0, 0]);
});
