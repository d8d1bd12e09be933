import {
  createConnectedSwitcher,
  dropDatagrams,
  setUpSwitcherTests,
  stepWallClock,
  waitForOutcome,
} from '../../support/switcherFixture';

setUpSwitcherTests();

const hasCut = bytes => bytes.includes('DCut');

/** A link with a measured round trip of 100 ms, on which `lossCount` switcher packets were lost. */
async function createSlowLink(lossCount) {
  const fixture = await createConnectedSwitcher('atem', atem => atem.link.setState({delayMs: 50}));
  await jest.advanceTimersByTimeAsync(300);
  fixture.atem.link.setState({isPlugged: lossCount === 0});
  fixture.atem.pressPreview(3);
  await jest.advanceTimersByTimeAsync(1);
  fixture.atem.link.setState({isPlugged: true});
  await jest.advanceTimersByTimeAsync(1000);
  return {
    ...fixture,
    countCuts: () => fixture.sentDatagrams.filter(({bytes}) => hasCut(bytes)).length,
  };
}

it('replaces a lost cut within less than a round trip after an earlier loss', async () => {
  const {connection, atem} = await createSlowLink(1);
  dropDatagrams(atem.link, 'toDevice', 1, hasCut);

  const delivery = connection.sendCommand({type: 'cut'});
  await jest.advanceTimersByTimeAsync(61);

  expect(atem.getCommandCount('DCut')).toBe(1);
  expect(await waitForOutcome(delivery)).toBe('resolved');
});

it.each([
  [0, 0, 1],
  [1, 0, 2],
  [1, 30_000, 1],
])(
  'after %d losses and %d ms, sends %d packets for one cut',
  async (lossCount, delayMs, packetCount) => {
    const {connection, atem, countCuts} = await createSlowLink(lossCount);
    await jest.advanceTimersByTimeAsync(delayMs);

    await waitForOutcome(connection.sendCommand({type: 'cut'}));
    await jest.advanceTimersByTimeAsync(500);

    expect(countCuts()).toBe(packetCount);
    expect(atem.getCommandCount('DCut')).toBe(1);
  },
);

it('sends no copy after a suspension', async () => {
  const {connection, atem, countCuts} = await createSlowLink(1);
  dropDatagrams(atem.link, 'toDevice', 1, hasCut);

  const delivery = connection.sendCommand({type: 'cut'});
  stepWallClock(5000);

  expect(await waitForOutcome(delivery)).toBe('notConfirmed');
  expect(countCuts()).toBe(1);
});
