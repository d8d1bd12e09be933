import {buildDatagram, Flag} from '../../../dev/simulators/atem/datagrams';
import {getOutcome} from '../../support/fakeTimers';
import {
  advanceUntil,
  createConnectedSwitcher,
  createSwitcherFixture,
  dropDatagrams,
  setUpSwitcherTests,
  stepWallClock,
  waitForOutcome,
} from '../../support/switcherFixture';

const CUT = {type: 'cut'};
const HOUR_MS = 3_600_000;

/** The switcher cuts and then drops the session. The cut's packet waits in the phone's socket. */
function resumeWithQueuedPacket({atem, injectDatagram}) {
  const queuedDatagrams = [];
  dropDatagrams(atem.link, 'toPhone', Infinity, bytes => queuedDatagrams.push(bytes));
  atem.pressCut();
  atem.restartDevice({programInputId: 3});
  atem.link.setState({shouldDropDatagram: null});
  stepWallClock(30_000);
  queuedDatagrams.forEach(bytes => injectDatagram(bytes));
}

setUpSwitcherTests();

describe('after a suspension that ended the session', () => {
  it('reconnects at once on reconnectStaleSession, although a packet has just arrived', async () => {
    const fixture = await createConnectedSwitcher();
    resumeWithQueuedPacket(fixture);

    fixture.connection.reconnectStaleSession();
    await jest.advanceTimersByTimeAsync(0);

    expect(fixture.getSnapshot()).toMatchObject({connectionState: 'connected', programInputId: 3});
  });

  it('reconnects by itself within 1 s and never shows the queued tally', async () => {
    const fixture = await createConnectedSwitcher();
    const programIds = [];
    fixture.connection.store.subscribe(snapshot => programIds.push(snapshot.programInputId));

    resumeWithQueuedPacket(fixture);
    await jest.advanceTimersByTimeAsync(1000);

    expect(programIds).toEqual([null, 3]);
  });

  it('does not let a queued packet postpone the silence timeout', async () => {
    const fixture = await createConnectedSwitcher();
    dropDatagrams(fixture.atem.link, 'toPhone', Infinity);
    await jest.advanceTimersByTimeAsync(1900);

    stepWallClock(30_000);
    fixture.injectDatagram(buildDatagram(Flag.ack, 0x8001, {}));
    await jest.advanceTimersByTimeAsync(100);

    expect(fixture.states.at(-1)).toBe('lost');
  });

  it('does not carry a cut over to the next session', async () => {
    const fixture = await createConnectedSwitcher();
    resumeWithQueuedPacket(fixture);

    expect(await waitForOutcome(fixture.connection.sendCommand(CUT))).toBe('notConfirmed');
    await jest.advanceTimersByTimeAsync(3000);

    expect(fixture.states.at(-1)).toBe('connected');
    expect(fixture.atem.getCommandCount('DCut')).toBe(0);
  });

  it('does not connect from an initial state that was queued meanwhile', async () => {
    const {atem, openConnection} = await createSwitcherFixture();
    atem.link.setState({delayMs: 10});
    const {getSnapshot, states} = openConnection();
    await jest.advanceTimersByTimeAsync(35);

    atem.restartDevice({programInputId: 3});
    stepWallClock(30_000);
    await advanceUntil(() => states.at(-1) === 'connected', 250);

    expect(getSnapshot().programInputId).toBe(3);
  });
});

describe('after a suspension that the session survived', () => {
  it.each([
    ['its timer', []],
    ['a retransmit request', [{type: 'auto'}]],
  ])('does not send an old cut on %s', async (_, laterCommands) => {
    const {connection, atem, sentDatagrams} = await createConnectedSwitcher();
    dropDatagrams(atem.link, 'toDevice', 1);
    const outcome = getOutcome(connection.sendCommand(CUT));
    await jest.advanceTimersByTimeAsync(0);

    stepWallClock(2000);
    laterCommands.forEach(command => getOutcome(connection.sendCommand(command)));
    await jest.advanceTimersByTimeAsync(3000);

    expect(await outcome).toBe('notConfirmed');
    expect(sentDatagrams.filter(({bytes}) => bytes.includes('DCut'))).toHaveLength(1);
    expect(atem.getCommandCount('DCut')).toBe(0);
  });

  it('does not send an old Start to a Web Presenter', async () => {
    const {connection, device} = await createConnectedSwitcher('webPresenter');

    const delivery = connection.sendCommand({type: 'startStreaming'});
    stepWallClock(60_000);

    expect(await waitForOutcome(delivery)).toBe('notConfirmed');
    expect(device.getCommandCount('Start')).toBe(0);
  });

  it('reads the state afresh on reconnectStaleSession, holding one slot', async () => {
    const {connection, atem, states} = await createConnectedSwitcher();
    stepWallClock(1500);
    atem.pressCut();
    await jest.advanceTimersByTimeAsync(0);

    connection.reconnectStaleSession();
    await jest.advanceTimersByTimeAsync(0);

    expect([states.at(-1), atem.getAcceptCount(), atem.getClientCount()]).toEqual([
      'connected',
      2,
      1,
    ]);
  });
});

it('gives up on a cut after 2 s when the clock steps back and keepalives arrive', async () => {
  const {connection, atem} = await createConnectedSwitcher();
  dropDatagrams(atem.link, 'toDevice', Infinity, bytes => bytes.includes('DCut'));

  const delivery = connection.sendCommand(CUT);
  stepWallClock(-HOUR_MS);

  expect(await waitForOutcome(delivery)).toBe('notConfirmed');
});

describe.each([
  ['atem', HOUR_MS],
  ['atem', -HOUR_MS],
  ['webPresenter', HOUR_MS],
  ['webPresenter', -HOUR_MS],
])('%s after a clock step of %d ms', (protocol, offsetMs) => {
  it('keeps the session and delivers a command', async () => {
    const {connection, getSnapshot, states} = await createConnectedSwitcher(protocol);

    stepWallClock(offsetMs);
    await connection.sendCommand({type: 'startStreaming'});
    await jest.advanceTimersByTimeAsync(5000);

    expect(states).toEqual(['connecting', 'connected']);
    expect(getSnapshot().stream.state).toBe('streaming');
  });

  it('still detects silence and rejects a pending command within 2 s', async () => {
    const {connection, device, states} = await createConnectedSwitcher(protocol);
    device.setPlugged(false);
    const outcome = getOutcome(connection.sendCommand({type: 'startStreaming'}));

    stepWallClock(offsetMs);
    await jest.advanceTimersByTimeAsync(2000);

    expect(states.at(-1)).toBe('lost');
    expect(await outcome).not.toBe('resolved');
  });
});
