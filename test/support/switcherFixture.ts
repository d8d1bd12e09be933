import {createMdnsRegistry} from '../../dev/network/mdnsRegistry';
import {createMemoryNetwork} from '../../dev/network/memoryNetwork';
import {startSwitcherSimulation} from '../../dev/simulation/switcherSimulation';
import {createSwitcherConnection} from '../../lib/Services/switcherConnection';
import {getOutcome} from './fakeTimers';

export const STREAM_SETTINGS = {
  serviceName: 'Own server',
  serverUrl: 'rtmp://example.test/live',
  streamKey: 'abcd-efgh-1a2b',
};

const cleanups = [];

/** Installs fake timers, and fails a test whose closed connections leave a socket or a timer. */
export function setUpSwitcherTests() {
  beforeEach(() => jest.useFakeTimers());
  afterEach(async () => {
    const networks = cleanups.splice(0).map(cleanUp => cleanUp());
    // Delivers datagrams in transit. The connection's shortest idle timer is 250 ms.
    await jest.advanceTimersByTimeAsync(200);
    const timerCount = jest.getTimerCount();
    jest.useRealTimers();
    expect(timerCount).toBe(0);
    networks.forEach(network => expect(network.getOpenSocketCount()).toBe(0));
  });
}

/** Both simulators, and a transport that records what the app sends. */
export async function createSwitcherFixture() {
  const network = createMemoryNetwork();
  const mdns = createMdnsRegistry();
  const switchers = await startSwitcherSimulation(network, mdns);
  const connections = [];
  const sentDatagrams = [];
  const udpHandlers = [];
  const transport = {
    ...network.transport,
    async openUdpSocket(handlers) {
      const socket = await network.transport.openUdpSocket(handlers);
      const socketIndex = udpHandlers.push(handlers) - 1;
      const sendDatagram = (bytes, target) => {
        sentDatagrams.push({bytes: Buffer.from(bytes), timeMs: Date.now(), socketIndex});
        socket.sendDatagram(bytes, target);
      };
      return {...socket, sendDatagram};
    },
  };

  function openConnection(protocol = 'atem') {
    const {host, port} = switchers[protocol];
    const connection = createSwitcherConnection({protocol, host, port, transport});
    const getSnapshot = connection.store.getState;
    const states = [getSnapshot().connectionState];
    connection.store.subscribe(({connectionState}) => {
      if (connectionState !== states.at(-1)) {
        states.push(connectionState);
      }
    });
    connections.push(connection);
    return {connection, getSnapshot, states};
  }

  /** Hands `bytes` to the app's latest UDP socket. */
  function injectDatagram(bytes, sender = switchers.atem) {
    udpHandlers.at(-1).onDatagram(bytes, {host: sender.host, port: sender.port});
  }

  cleanups.push(() => {
    connections.forEach(connection => connection.closeConnection());
    switchers.stopSimulation();
    return network;
  });
  return {...switchers, network, mdns, transport, sentDatagrams, openConnection, injectDatagram};
}

export async function createConnectedSwitcher(protocol = 'atem', prepareDevice = _device => {}) {
  const fixture = await createSwitcherFixture();
  const device = fixture[protocol];
  prepareDevice(device);
  const opened = fixture.openConnection(protocol);
  await advanceUntil(() => opened.getSnapshot().connectionState === 'connected');
  return {...fixture, ...opened, device};
}

/** Returns the elapsed simulated time, in steps of 10 ms. */
export async function advanceUntil(predicate, timeoutMs = 20_000) {
  await jest.advanceTimersByTimeAsync(0);
  let elapsedMs = 0;
  for (; !predicate(); elapsedMs += 10) {
    if (elapsedMs >= timeoutMs) {
      throw new Error(`predicate is still false after timeoutMs ${timeoutMs}`);
    }
    await jest.advanceTimersByTimeAsync(10);
  }
  return elapsedMs;
}

/** Advances time until `promise` settles, which must happen within 3 s. */
export async function waitForOutcome(promise) {
  let outcome;
  getOutcome(promise).then(value => (outcome = value));
  await advanceUntil(() => outcome !== undefined, 3000);
  return outcome;
}

/** Drops the next `dropCount` datagrams in `direction` that satisfy `predicate`. */
export function dropDatagrams(link, direction, dropCount, predicate = _bytes => true) {
  link.setState({
    shouldDropDatagram: (bytes, datagramDirection) =>
      datagramDirection === direction && predicate(Buffer.from(bytes)) && dropCount-- > 0,
  });
}

/** Moves the wall clock while no timer runs, as a sleeping phone or a clock correction does. */
export function stepWallClock(offsetMs) {
  jest.setSystemTime(Date.now() + offsetMs);
}
