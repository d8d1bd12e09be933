import {PHONE_ADDRESS} from '../../../dev/network/memoryNetwork';
import {
  createLightFixture,
  createUnreachableResult,
  recordLampColors,
} from '../../support/lightFixtures';

let fixture, wled;

beforeEach(async () => {
  jest.useFakeTimers();
  fixture = await createLightFixture();
  wled = fixture.wled;
  wled.settings.ownColor = 'green';
});

afterEach(async () => {
  await jest.advanceTimersByTimeAsync(3000);
  expect([fixture.network.getOpenSocketCount(), jest.getTimerCount()]).toEqual([0, 0]);
});

it('alternates white and black DRGB frames with a 1 s timeout, then ends realtime mode', async () => {
  const datagrams = [];
  wled.settings.ledCount = 2;
  wled.link.setState({
    shouldDropDatagram: bytes => !datagrams.push(Buffer.from(bytes).toString('hex')),
  });

  await fixture.callLight(wled.light);
  await jest.advanceTimersByTimeAsync(3000);

  expect(datagrams).toEqual([
    ...Array(6).fill(['0201ffffffffffff', '0201000000000000']).flat(),
    '0200',
  ]);
  expect(wled.getLampColor()).toBe('green');
});

it.each([1, 490, 491, 979, 1500])('lights all of %d LEDs', async ledCount => {
  wled.settings.ledCount = ledCount;

  await fixture.callLight(wled.light);

  expect(wled.getLampColor()).toBe('white');
});

it('repeats a request that a busy light answers with 503', async () => {
  wled.settings.busyRequestCount = 3;

  expect(await fixture.callLight(wled.light)).toEqual({status: 'confirmed'});
});

it('confirms after the first frames were lost', async () => {
  let datagramCount = 0;
  wled.link.setState({shouldDropDatagram: () => ++datagramCount <= 3});

  expect(await fixture.callLight(wled.light)).toEqual({status: 'confirmed'});
  expect(await recordLampColors(wled, 500)).toContain('white');
});

it.each([{realtimeOverride: 1}, {realtimeOverride: 2}, {receivesRealtime: false}])(
  'does not confirm a light with %j',
  async settings => {
    Object.assign(wled.settings, settings);

    expect(await fixture.callLight(wled.light)).toEqual(createUnreachableResult('notShown'));
  },
);

it.each([
  ['arrive', false, {status: 'confirmed'}],
  ['are lost', true, createUnreachableResult('notShown')],
])(
  'tells its own frames from those of another sender when they %s',
  async (_description, isDropped, expectedResult) => {
    const otherSender = await fixture.network.createTransport('192.0.2.99').openUdpSocket({});
    otherSender.sendDatagram(Uint8Array.of(2, 60, 0, 0, 255), {
      host: wled.host,
      port: wled.settings.udpPort,
    });
    otherSender.closeSocket();
    await jest.advanceTimersByTimeAsync(0);
    wled.link.setState({shouldDropDatagram: () => isDropped});

    expect(await fixture.callLight(wled.light, {localAddress: PHONE_ADDRESS})).toEqual(
      expectedResult,
    );
  },
);

it('sends no frame to a light with another MAC address', async () => {
  const result = await fixture.callLight({...wled.light, uniqueId: '02c0ffee9999'});

  expect(result).toEqual(createUnreachableResult('addressReassigned'));
  expect(wled.getCallCount()).toBe(0);
});

it.each([
  ['an HTML page', '<html>Router</html>'],
  ['other JSON', '{"state":{},"info":{"live":true}}'],
  ['null', 'null'],
])('reports %s as another kind of device', async (_description, body) => {
  const handleHttpRequest = () => ({status: 200, headers: {}, body});
  const light = await fixture.mountLight({protocol: 'wled'}, {handleHttpRequest});

  expect(await fixture.callLight(light)).toEqual(createUnreachableResult('wrongProtocol'));
});
