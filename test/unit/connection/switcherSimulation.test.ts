import {
  createSwitcherFixture,
  setUpSwitcherTests,
  STREAM_SETTINGS,
} from '../../support/switcherFixture';

setUpSwitcherTests();

it.each(['_blackmagic._tcp', '_switcher_ctrl._udp'])(
  'announces the ATEM as %s while it is powered and plugged in',
  async serviceType => {
    const {atem, mdns} = await createSwitcherFixture();
    const events = [];
    mdns.browseServices(serviceType, {
      onResolved: ({txt}) => events.push(txt['unique id']),
      onRemoved: () => events.push(null),
    });

    [false, true].forEach(atem.setPower);
    [false, true].forEach(atem.setPlugged);
    await jest.advanceTimersByTimeAsync(0);

    expect(events).toEqual([atem.uniqueId, null, atem.uniqueId, null, atem.uniqueId]);
  },
);

it('shows in the panel where each encoder sends video, with the key masked', async () => {
  const {atem, webPresenter, getPanelCards} = await createSwitcherFixture();
  [atem, webPresenter].forEach(device =>
    device.configureDevice({streamKey: STREAM_SETTINGS.streamKey}),
  );

  for (const {controlRows} of getPanelCards()) {
    controlRows
      .flat()
      .find(({label}) => label === 'On Air')
      .runAction();
  }
  await jest.advanceTimersByTimeAsync(1000);

  expect(getPanelCards().flatMap(card => card.statusLines)).toEqual(
    Array(2).fill('Sending video to rtmp://previous.example.test/live, key ••••1a2b'),
  );
});
