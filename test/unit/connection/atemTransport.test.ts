import {buildDatagram, buildSyn, Flag, Opcode} from '../../../dev/simulators/atem/datagrams';
import {buildCommand} from '../../../dev/simulators/atem/stateCommands';
import {getOutcome} from '../../support/fakeTimers';
import {
  advanceUntil,
  createConnectedSwitcher,
  createSwitcherFixture,
  dropDatagrams,
  setUpSwitcherTests,
  waitForOutcome,
} from '../../support/switcherFixture';

const FIRST_SESSION_ID = 0x8001;
const CUT = {type: 'cut'};
const PROGRAM_4 = buildCommand('PrgI', 4, 0, 0, 0, 4);

const hasCut = bytes => bytes.includes('DCut');
const listCuts = sentDatagrams => sentDatagrams.filter(({bytes}) => hasCut(bytes));

setUpSwitcherTests();

describe('handshake', () => {
  it('keeps its packet ids when Accept is repeated during the session', async () => {
    const {connection, atem, sentDatagrams, injectDatagram, states} =
      await createConnectedSwitcher();
    await connection.sendCommand(CUT);

    injectDatagram(buildSyn(Opcode.accept, sentDatagrams[0].bytes.readUInt16BE(2), 7));
    await connection.sendCommand(CUT);

    expect(atem.getCommandCount('DCut')).toBe(2);
    expect(states).toEqual(['connecting', 'connected']);
  });

  it('uses the session id of the latest Accept and repeats its ack until state arrives', async () => {
    const {atem, openConnection, sentDatagrams, injectDatagram} = await createSwitcherFixture();
    atem.setPower(false);
    const {getSnapshot} = openConnection();
    await jest.advanceTimersByTimeAsync(0);
    const clientId = sentDatagrams[0].bytes.readUInt16BE(2);
    const fields = {packetId: 1, payload: buildCommand('InCm', 4)};

    injectDatagram(buildSyn(Opcode.accept, clientId, 5));
    injectDatagram(buildSyn(Opcode.accept, clientId, 6));
    injectDatagram(buildSyn(Opcode.reject, clientId));
    injectDatagram(buildDatagram(Flag.reliable, 0x8005, fields));
    await jest.advanceTimersByTimeAsync(500);

    const ack = buildDatagram(Flag.ack, clientId, {});
    expect(sentDatagrams.slice(1).map(({bytes}) => bytes)).toEqual([ack, ack, ack, ack]);
    expect(getSnapshot()).toMatchObject({connectionState: 'connecting', connectionFault: null});
    injectDatagram(buildDatagram(Flag.reliable, 0x8006, fields));
    expect(getSnapshot().connectionState).toBe('connected');
  });

  it('shows nothing but the complete initial state under loss, duplication and reordering', async () => {
    const {getSnapshot, atem, openConnection} = await createConnectedSwitcher();
    const expectedSnapshot = getSnapshot();
    atem.link.setState({lossRate: 0.3, duplicateRate: 0.3, jitterMs: 50});

    for (let trialIndex = 0; trialIndex < 10; trialIndex++) {
      const {connection} = openConnection();
      const snapshots = [];
      connection.store.subscribe(snapshot => snapshot.productName && snapshots.push(snapshot));
      await advanceUntil(() => snapshots.length > 0);
      connection.closeConnection();

      expect(snapshots).toEqual([expectedSnapshot]);
    }
  });
});

describe('commands', () => {
  it.each(['toDevice', 'toPhone'])(
    'applies a cut once when a datagram %s is lost',
    async direction => {
      const {connection, atem} = await createConnectedSwitcher();
      dropDatagrams(atem.link, direction, 1);

      expect(await waitForOutcome(connection.sendCommand(CUT))).toBe('resolved');
      expect(atem.getCommandCount('DCut')).toBe(1);
    },
  );

  it('doubles the timeout up to 250 ms, and is lost after 2 s although keepalives arrive', async () => {
    const {connection, atem, sentDatagrams, states} = await createConnectedSwitcher();
    dropDatagrams(atem.link, 'toDevice', Infinity, hasCut);
    const startMs = Date.now();

    expect(await waitForOutcome(connection.sendCommand(CUT))).toBe('notConfirmed');

    expect([Date.now() - startMs, states.at(-1)]).toEqual([2000, 'lost']);
    expect(listCuts(sentDatagrams).map(({timeMs}) => timeMs - startMs)).toEqual([
      0, 20, 60, 140, 300, 550, 800, 1050, 1300, 1550, 1800,
    ]);
  });

  it('takes no round-trip sample from a repeated Open', async () => {
    const {connection, atem} = await createConnectedSwitcher('atem', ({link}) =>
      dropDatagrams(link, 'toDevice', 1),
    );
    dropDatagrams(atem.link, 'toDevice', 1, hasCut);

    connection.sendCommand(CUT);

    expect(await advanceUntil(() => atem.getCommandCount('DCut') > 0)).toBe(60);
  });

  it('does not carry the doubled timeout of one lost cut over to the next', async () => {
    const {connection, atem} = await createConnectedSwitcher();
    const startMs = Date.now();

    for (let cutIndex = 0; cutIndex < 2; cutIndex++) {
      dropDatagrams(atem.link, 'toDevice', 1, hasCut);
      await waitForOutcome(connection.sendCommand(CUT));
    }

    expect(Date.now() - startMs).toBe(40);
  });

  it('does not retransmit on a lossless link with a 100 ms round trip', async () => {
    const {connection, sentDatagrams} = await createConnectedSwitcher('atem', atem =>
      atem.link.setState({delayMs: 50}),
    );

    for (let cutIndex = 0; cutIndex < 20; cutIndex++) {
      await waitForOutcome(connection.sendCommand(CUT));
    }

    expect(listCuts(sentDatagrams)).toHaveLength(20);
  });

  it('stops retransmitting soon after the round trip rises from 0 to 100 ms', async () => {
    const {connection, atem, sentDatagrams} = await createConnectedSwitcher();
    atem.link.setState({delayMs: 50});

    for (let cutIndex = 0; cutIndex < 20; cutIndex++) {
      await waitForOutcome(connection.sendCommand(CUT));
    }

    expect(listCuts(sentDatagrams).length).toBeLessThanOrEqual(25);
  });

  it('runs none of three lost cuts after the reconnection', async () => {
    const {connection, atem, states} = await createConnectedSwitcher();
    atem.setPlugged(false);

    const outcomes = [CUT, CUT, CUT].map(command => getOutcome(connection.sendCommand(command)));
    await jest.advanceTimersByTimeAsync(2000);
    outcomes.push(getOutcome(connection.sendCommand(CUT)));
    atem.setPlugged(true);
    await jest.advanceTimersByTimeAsync(5000);

    expect(await Promise.all(outcomes)).toEqual([
      ...Array(3).fill('notConfirmed'),
      'deviceNotConnected',
    ]);
    expect(states).toEqual(['connecting', 'connected', 'lost', 'connected']);
    expect(atem.getCommandCount('DCut')).toBe(0);
  });

  it('answers repeated retransmit requests once, before its own timeout', async () => {
    const {connection, atem, sentDatagrams} = await createConnectedSwitcher();
    dropDatagrams(atem.link, 'toDevice', 1);

    await Promise.all([CUT, CUT, CUT].map(connection.sendCommand));

    expect(listCuts(sentDatagrams).map(({bytes}) => bytes.readUInt16BE(10))).toEqual([
      1, 2, 3, 1, 2, 3,
    ]);
    expect(atem.getCommandCount('DCut')).toBe(3);
  });

  it('resends every pending packet in order to a switcher that requests nothing', async () => {
    const {connection, atem} = await createConnectedSwitcher();
    atem.configureDevice({requestsRetransmission: false});
    dropDatagrams(atem.link, 'toDevice', 1);

    [{type: 'setPreviewInput', inputId: 3}, CUT].forEach(connection.sendCommand);

    expect(await advanceUntil(() => atem.getCommandCount('DCut') > 0)).toBe(20);
    expect(atem.getState().programInputId).toBe(3);
  });

  it('does not take an ack for a packet that it never sent as delivery', async () => {
    const {connection, atem, injectDatagram} = await createConnectedSwitcher();
    atem.setPlugged(false);

    const delivery = connection.sendCommand(CUT);
    injectDatagram(buildDatagram(Flag.ack, FIRST_SESSION_ID, {ackId: 2}));

    expect(await waitForOutcome(delivery)).toBe('notConfirmed');
  });
});

describe('bad input', () => {
  it('is lost when one state packet never arrives, although later ones do', async () => {
    const {atem, states} = await createConnectedSwitcher();
    dropDatagrams(atem.link, 'toPhone', Infinity, bytes => bytes.includes('TlSr'));

    atem.pressCut();
    await jest.advanceTimersByTimeAsync(2000);

    expect(states.at(-1)).toBe('lost');
  });

  it('ignores packets from another session, host or port, and truncated ones', async () => {
    const {atem, getSnapshot, injectDatagram, sentDatagrams} = await createConnectedSwitcher();
    const snapshot = getSnapshot();
    const fields = {packetId: sentDatagrams.at(-1).bytes.readUInt16BE(4) + 1, payload: PROGRAM_4};
    const datagram = buildDatagram(Flag.reliable, FIRST_SESSION_ID, fields);

    injectDatagram(buildDatagram(Flag.reliable, FIRST_SESSION_ID + 1, fields));
    injectDatagram(buildSyn(Opcode.close, FIRST_SESSION_ID + 1));
    injectDatagram(datagram, {host: '192.0.2.99', port: atem.port});
    injectDatagram(datagram, {host: atem.host, port: 9911});
    datagram.forEach((_, length) => injectDatagram(datagram.subarray(0, length)));
    expect(getSnapshot()).toBe(snapshot);

    injectDatagram(datagram);
    expect(getSnapshot().programInputId).toBe(4);
  });

  it('skips unknown and truncated commands and applies the rest of their packet', async () => {
    const {atem, getSnapshot} = await createConnectedSwitcher();
    const snapshot = getSnapshot();

    atem.broadcastCommands([
      buildCommand('Newr', 7),
      buildCommand('PrvI', 3, 0),
      buildCommand('TlSr', 8, 0, 200),
      buildCommand('SRSU', 600),
      PROGRAM_4,
      Buffer.alloc(12),
    ]);
    await jest.advanceTimersByTimeAsync(3000);

    expect(getSnapshot()).toEqual({...snapshot, programInputId: 4});
  });

  it('answers Close with Closed, is lost at once and reconnects', async () => {
    const {atem, states, sentDatagrams} = await createConnectedSwitcher();

    atem.closeSessions();
    await jest.advanceTimersByTimeAsync(0);

    expect(sentDatagrams.at(-1).bytes).toEqual(buildSyn(Opcode.closed, FIRST_SESSION_ID));
    expect(states.at(-1)).toBe('lost');
    expect(await advanceUntil(() => states.at(-1) === 'connected')).toBe(500);
  });

  it('replaces its socket after a socket error, holding one slot', async () => {
    const {atem, network, states} = await createConnectedSwitcher();

    network.failUdpSockets();
    await jest.advanceTimersByTimeAsync(500);

    expect(states).toEqual(['connecting', 'connected', 'lost', 'connected']);
    expect([network.getOpenSocketCount(), atem.getClientCount()]).toEqual([1, 1]);
  });

  it('connects after a socket could not be opened', async () => {
    const {transport, openConnection} = await createSwitcherFixture();
    jest.spyOn(transport, 'openUdpSocket').mockRejectedValueOnce(new Error('bind failed'));

    const {states} = openConnection();
    await jest.advanceTimersByTimeAsync(1000);

    expect(states).toEqual(['connecting', 'searching', 'connecting', 'connected']);
  });
});
