import {createNetworkLink, createSeededRandom} from '../../../dev/network/networkLink';
import {getOutcome} from '../../support/fakeTimers';
import {createSwitcherFixture, setUpSwitcherTests} from '../../support/switcherFixture';

const SEED = Number(process.env.FAULT_SEED ?? 1);
const COMMAND_COUNT = 10_000;
/** The switcher has no such inputs, so an id from here on only numbers its command. */
const FIRST_MARKER_ID = 20_000;
const BODY_OFFSET = 20;

setUpSwitcherTests();

it('runs 10,000 commands at most once and in order under loss, reordering and outages', async () => {
  const {atem: firstAtem, mountAtem, openConnection, sentDatagrams} = await createSwitcherFixture();
  firstAtem.unmountSimulator();
  const link = createNetworkLink({lossRate: 0.2, duplicateRate: 0.05, jitterMs: 50}, SEED);
  const atem = await mountAtem({link});
  const getRandom = createSeededRandom(SEED + 1);
  const {connection, getSnapshot, states} = openConnection();
  const executedIds = [];
  atem.subscribeToCommands(({body}) => executedIds.push(body.readUInt16BE(2)));
  const results = [];
  let outageEndMs = 0;

  for (let commandIndex = 0; commandIndex < COMMAND_COUNT; ) {
    if (getRandom() < 0.002) {
      outageEndMs = Date.now() + getRandom() * 5000;
    }
    if (getRandom() < 0.05) {
      atem.pressPreview(1 + Math.floor(getRandom() * 4));
      atem.pressCut();
    }
    atem.setPlugged(Date.now() >= outageEndMs);
    if (getSnapshot().connectionState === 'connected') {
      const inputId = FIRST_MARKER_ID + commandIndex++;
      getOutcome(connection.sendCommand({type: 'setPreviewInput', inputId})).then(outcome =>
        results.push({inputId, outcome, sentCount: sentDatagrams.length}),
      );
    }
    await jest.advanceTimersByTimeAsync(Math.floor(getRandom() * 200));
  }
  atem.setPlugged(true);
  await jest.advanceTimersByTimeAsync(10_000);

  const executedIdSet = new Set(executedIds);
  const lastSendIndexById = new Map();
  sentDatagrams.forEach(({bytes}, index) => {
    if (bytes.length > BODY_OFFSET) {
      lastSendIndexById.set(bytes.readUInt16BE(BODY_OFFSET + 2), index);
    }
  });
  const resolved = results.filter(({outcome}) => outcome === 'resolved');
  const rejected = results.filter(({outcome}) => outcome === 'notConfirmed');
  expect(resolved.length + rejected.length).toBe(COMMAND_COUNT);
  expect(resolved.length).toBeGreaterThan(0.9 * COMMAND_COUNT);
  expect(rejected.length).toBeGreaterThan(0);
  expect(executedIds.filter((id, index) => id <= executedIds[index - 1])).toEqual([]);
  expect(resolved.filter(({inputId}) => !executedIdSet.has(inputId))).toEqual([]);
  expect(rejected.filter(entry => lastSendIndexById.get(entry.inputId) >= entry.sentCount)).toEqual(
    [],
  );
  expect(states).toContain('lost');
  const {programInputId, previewInputId} = atem.getState();
  expect(getSnapshot()).toMatchObject({
    programInputId,
    previewInputId,
    tallyByInput: {[programInputId]: 'program'},
  });
});
