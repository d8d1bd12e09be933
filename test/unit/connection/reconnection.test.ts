import {EMPTY_SNAPSHOT} from '../../../lib/Helpers/switcherSnapshot';
import {getOutcome} from '../../support/fakeTimers';
import {
  advanceUntil,
  createConnectedSwitcher,
  createSwitcherFixture,
  dropDatagrams,
  setUpSwitcherTests,
} from '../../support/switcherFixture';

const listOpens = sentDatagrams =>
  sentDatagrams.filter(({bytes}) => bytes[0] === 0x10 && bytes[12] === 1);
const listIntervals = datagrams =>
  datagrams.slice(1).map(({timeMs}, index) => timeMs - datagrams[index].timeMs);

setUpSwitcherTests();

describe.each(['atem', 'webPresenter'])('%s', protocol => {
  it('connects within about a second of being powered on late', async () => {
    const fixture = await createSwitcherFixture();
    fixture[protocol].setPower(false);
    const {states} = fixture.openConnection(protocol);
    await jest.advanceTimersByTimeAsync(62_100);
    expect(states).toEqual(['connecting', 'searching']);

    fixture[protocol].setPower(true);
    await jest.advanceTimersByTimeAsync(1000);

    expect(states).toEqual(['connecting', 'searching', 'connecting', 'connected']);
  });

  it('is lost and empty after 2 s of silence, and then reads the state afresh', async () => {
    const {device, getSnapshot, states} = await createConnectedSwitcher(protocol);

    device.setPlugged(false);
    expect(await advanceUntil(() => states.at(-1) === 'lost')).toBe(2000);
    expect(getSnapshot()).toEqual({...EMPTY_SNAPSHOT, connectionState: 'lost'});
    device.pressOnAir();
    await jest.advanceTimersByTimeAsync(3000);
    device.setPlugged(true);
    await jest.advanceTimersByTimeAsync(500);

    expect(states).toEqual(['connecting', 'connected', 'lost', 'connected']);
    expect(getSnapshot().stream.state).toBe('streaming');
    expect(device.getClientCount()).toBe(1);
  });

  it('reconnects after a reboot and no longer shows the stream', async () => {
    const {device, getSnapshot, states} = await createConnectedSwitcher(protocol);
    device.pressOnAir();
    await jest.advanceTimersByTimeAsync(1000);

    device.setPower(false);
    device.setPower(true);
    await jest.advanceTimersByTimeAsync(2500);

    expect(states).toEqual(['connecting', 'connected', 'lost', 'connected']);
    expect(getSnapshot().stream.state).toBe('idle');
  });

  it('keeps a fresh session on reconnectStaleSession', async () => {
    const {connection, states} = await createConnectedSwitcher(protocol);

    for (let callIndex = 0; callIndex < 20; callIndex++) {
      await jest.advanceTimersByTimeAsync(170);
      connection.reconnectStaleSession();
    }

    expect(states).toEqual(['connecting', 'connected']);
  });

  it.each([
    ['the silence timeout', 800],
    ['the backoff', 37_000],
  ])('skips %s on reconnectStaleSession', async (_, outageMs) => {
    const {connection, device, states} = await createConnectedSwitcher(protocol);
    device.setPlugged(false);
    await jest.advanceTimersByTimeAsync(outageMs);
    device.setPlugged(true);

    connection.reconnectStaleSession();
    connection.reconnectStaleSession();
    await jest.advanceTimersByTimeAsync(0);

    expect(states).toEqual(['connecting', 'connected', 'lost', 'connected']);
    expect(device.getClientCount()).toBe(1);
  });

  it('stays closed when it is closed before its socket has opened', async () => {
    const fixture = await createSwitcherFixture();
    const {connection, states} = fixture.openConnection(protocol);

    connection.closeConnection();
    await jest.advanceTimersByTimeAsync(0);
    expect(jest.getTimerCount()).toBe(0);
    await jest.advanceTimersByTimeAsync(5000);
    connection.reconnectStaleSession();
    await jest.advanceTimersByTimeAsync(5000);

    expect(states).not.toContain('connected');
    expect(fixture.network.getOpenSocketCount()).toBe(0);
  });

  it.each(['connected', 'lost'])('can be closed by a subscriber that sees %s', async state => {
    const fixture = await createSwitcherFixture();
    const {connection, getSnapshot} = fixture.openConnection(protocol);
    connection.store.subscribe(
      ({connectionState}) => connectionState === state && connection.closeConnection(),
    );

    for (const isPlugged of [true, false, true]) {
      fixture[protocol].setPlugged(isPlugged);
      await jest.advanceTimersByTimeAsync(5000);
    }

    expect(getSnapshot()).toBe(EMPTY_SNAPSHOT);
    expect([jest.getTimerCount(), fixture.network.getOpenSocketCount()]).toEqual([0, 0]);
    expect(await getOutcome(connection.sendCommand({type: 'stopStreaming'}))).toBe(
      'deviceNotConnected',
    );
  });
});

describe('ATEM attempts', () => {
  it('repeats Open on one socket for 10 s, then sends one hello a second', async () => {
    const {atem, openConnection, sentDatagrams} = await createSwitcherFixture();
    atem.setPower(false);

    openConnection();
    await jest.advanceTimersByTimeAsync(40_000);

    // Fake timers add 1 ms to a zero delay that is set inside a timer.
    const intervals = listIntervals(sentDatagrams).map(
      intervalMs => intervalMs - (intervalMs % 10),
    );
    expect(intervals).toEqual([...Array(39).fill(250), ...Array(30).fill(1000)]);
    expect(sentDatagrams[39]).toMatchObject({bytes: sentDatagrams[0].bytes, socketIndex: 0});
  });

  it('waits 0.5, 1, 2, 4 and 4 s between attempts, and starts over after a success', async () => {
    const {atem, sentDatagrams, states} = await createConnectedSwitcher();

    for (let outageIndex = 0; outageIndex < 2; outageIndex++) {
      atem.setPlugged(false);
      await advanceUntil(() => states.at(-1) === 'lost');
      const close = sentDatagrams.splice(0).at(-1);
      await jest.advanceTimersByTimeAsync(60_000);
      const intervals = listIntervals([close, ...listOpens(sentDatagrams)]);

      expect(intervals.filter(intervalMs => intervalMs !== 250)).toEqual([
        500, 1000, 2000, 4000, 4000,
      ]);
      atem.setPlugged(true);
      await advanceUntil(() => states.at(-1) === 'connected');
    }
  });

  it('ends an attempt after 2 s of silence that follow Accept', async () => {
    const {atem, openConnection, sentDatagrams} = await createSwitcherFixture();
    dropDatagrams(atem.link, 'toPhone', Infinity, bytes => bytes[0] !== 0x10);

    const {states} = openConnection();
    await jest.advanceTimersByTimeAsync(3000);

    expect(listIntervals(listOpens(sentDatagrams))).toEqual([2500]);
    expect([states, atem.getClientCount()]).toEqual([['connecting'], 1]);
  });

  it('gives up on a session that stays alive but never completes its state', async () => {
    const {atem, openConnection} = await createSwitcherFixture();
    const corruptInitialState = bytes => {
      const offset = bytes.indexOf('InCm');
      if (offset !== -1 && atem.getAcceptCount() === 1) {
        bytes.write('Lost', offset);
      }
      return false;
    };
    atem.link.setState({shouldDropDatagram: corruptInitialState});

    const {states} = openConnection();

    expect(await advanceUntil(() => states.at(-1) === 'connected')).toBe(10_500);
  });

  it('names a lack of client slots and connects when one is freed', async () => {
    const {atem, openConnection, sentDatagrams} = await createSwitcherFixture();
    atem.configureDevice({occupiedSlotCount: 5});
    const {connection, getSnapshot} = openConnection();
    const faults = [];
    connection.store.subscribe(snapshot => faults.push(snapshot.connectionFault));

    await jest.advanceTimersByTimeAsync(10_000);
    expect(faults).toEqual(['noFreeSlot']);
    expect(listIntervals(sentDatagrams)).toEqual([500, 1000, 2000, 4000]);
    atem.configureDevice({occupiedSlotCount: 4});
    await jest.advanceTimersByTimeAsync(4000);

    expect(getSnapshot()).toMatchObject({connectionState: 'connected', connectionFault: null});
  });
});
