import {detectSwitcher} from '../../../lib/Services/detectSwitcher';
import {getOutcome} from '../../support/fakeTimers';
import {
  createSwitcherFixture,
  dropDatagrams,
  setUpSwitcherTests,
} from '../../support/switcherFixture';

const UNNAMED_ATEM = {protocol: 'atem', port: 9910, productName: null, hardwareId: null};

setUpSwitcherTests();

it.each([
  ['atem', 9910, 'ATEM Mini Pro'],
  ['webPresenter', 9977, 'Blackmagic Web Presenter HD'],
])('finds %s on its default port and disconnects', async (protocol, port, productName) => {
  const {transport, [protocol]: device} = await createSwitcherFixture();

  const result = await detectSwitcher({host: device.host, port: null, transport});
  await jest.advanceTimersByTimeAsync(0);

  expect(result).toEqual({protocol, port, productName, hardwareId: device.getState().hardwareId});
  expect([device.getClientCount(), jest.getTimerCount()]).toEqual([0, 0]);
});

it('probes a given port only', async () => {
  const {transport, mountAtem} = await createSwitcherFixture();
  const {host, port} = await mountAtem({preferredPort: 9999, state: {productName: 'ATEM SDI'}});

  expect(await detectSwitcher({host, port, transport})).toMatchObject({
    protocol: 'atem',
    port,
    productName: 'ATEM SDI',
  });
});

it('takes Reject as an ATEM', async () => {
  const {transport, atem} = await createSwitcherFixture();
  atem.configureDevice({occupiedSlotCount: 5});

  expect(await detectSwitcher({host: atem.host, port: null, transport})).toEqual(UNNAMED_ATEM);
});

it('takes Accept as an ATEM when its state does not arrive', async () => {
  const {transport, atem} = await createSwitcherFixture();
  dropDatagrams(atem.link, 'toPhone', Infinity, bytes => bytes.includes('InCm'));

  const detection = detectSwitcher({host: atem.host, port: null, transport});
  await jest.advanceTimersByTimeAsync(2000);

  expect([await detection, atem.getClientCount()]).toEqual([UNNAMED_ATEM, 0]);
});

it.each([
  ['an absent host', null],
  ['another TCP service', 'SSH-2.0-Server\r\n'],
  ['another Blackmagic product', 'IDENTITY:\nModel: Blackmagic Videohub\n\nEND PRELUDE:\n\n'],
])('resolves null after 2 s for %s', async (_, greeting) => {
  const {transport, network} = await createSwitcherFixture();
  const host = '192.0.2.50';
  if (greeting) {
    const acceptTcpSocket = socket => {
      socket.sendData(Buffer.from(greeting));
      return {onData() {}, onClose() {}};
    };
    await network.mountSimulator({acceptTcpSocket}, {host, preferredPort: 9977});
  }

  const detection = detectSwitcher({host, port: null, transport});
  await jest.advanceTimersByTimeAsync(2000);

  expect(await detection).toBeNull();
});

it('stops when its signal aborts', async () => {
  const {transport} = await createSwitcherFixture();
  const controller = new AbortController();
  const detection = detectSwitcher({
    host: '192.0.2.50',
    port: null,
    transport,
    signal: controller.signal,
  });

  controller.abort();

  expect(await getOutcome(detection)).toBe('cancelled');
});
