import {advanceTime, installFakeTimers, runForDuration} from '../../support/fakeTimers';
import {createSwitcherRow, STREAM_KEY} from '../../support/sampleRecords';
import {startShowApp} from '../../support/showApp';
import {createTestEnvironment, startTestApp} from '../../support/testApp';

const OTHER_ID = 'f'.repeat(32);
const FIRMWARE_8 = {hardwareId: null};

installFakeTimers();

/** `null` blocks mDNS. */
function delayAnnouncements({mdns}, delayMs) {
  const {browseServices} = mdns;
  mdns.browseServices = (serviceType, handlers) =>
    browseServices(serviceType, {
      ...handlers,
      onResolved: service => delayMs !== null && setTimeout(handlers.onResolved, delayMs, service),
    });
}

/** Launches the app again. With `otherState`, another ATEM has taken the saved one's address. */
async function relaunchApp({savedState = {}, otherState = null, mdnsDelayMs = null}) {
  const environment = await createTestEnvironment();
  environment.simulation.switchers.atem.configureDevice(savedState);
  const app = await startShowApp({environment});
  let {atem} = app;
  app.lifecycle.stopApp();
  if (otherState) {
    atem.unmountSimulator();
    atem = await app.mountAtem({host: atem.host, uniqueId: OTHER_ID, state: otherState});
  }
  delayAnnouncements(app.simulation, mdnsDelayMs);
  const {services} = await startTestApp({environment, files: app.files});
  await advanceTime(0);
  const sendKey = () =>
    services.streamControl.sendDestination(
      services.destinations.getActiveDestination(),
      new AbortController().signal,
    );
  return {...services, atem, mountAtem: app.mountAtem, sendKey};
}

describe('another device at the saved address, without mDNS', () => {
  it.each([
    ['of the same model', {}, {}],
    ['that reports no id', {}, FIRMWARE_8],
    ['of another model, both without an id', FIRMWARE_8, {...FIRMWARE_8, productName: 'ATEM SDI'}],
  ])('an ATEM %s gets no key or cut and shows no tally', async (_name, savedState, otherState) => {
    const app = await relaunchApp({savedState, otherState});
    const snapshots = [app.activeSwitcher.getState().snapshot];
    app.activeSwitcher.subscribe(({snapshot}) => snapshots.push(snapshot));

    app.switcherControl.runCommand({type: 'cut'});
    expect(await runForDuration(app.sendKey(), 20000)).toBe('deviceNotConnected');

    expect(['DCut', 'CRSS'].map(name => app.atem.getCommandCount(name))).toEqual([0, 0]);
    expect(app.atem.getClientCount()).toBe(0);
    expect(snapshots.map(snapshot => [snapshot.connectionFault, snapshot.tallyByInput])).toEqual([
      ['otherDevice', {}],
    ]);
  });

  it('a Web Presenter with another id gets no key', async () => {
    const app = await startShowApp();
    const row = createSwitcherRow(app.webPresenter, {id: 'presenter', protocol: 'webPresenter'});
    await app.records.updateRecords(({switchers}) => ({switchers: [...switchers, row]}));
    await app.switchers.selectEncoder(row.id);
    await advanceTime(100);

    app.webPresenter.setPower(false);
    app.webPresenter.configureDevice({hardwareId: OTHER_ID});
    app.webPresenter.setPower(true);
    await advanceTime(5000);
    await runForDuration(app.streamControl.startStream());

    expect(app.activeEncoder.getState().snapshot.connectionFault).toBe('otherDevice');
    expect(app.webPresenter.getState().streamKey).not.toBe(STREAM_KEY);
  });

  it('is refused after the connected device has been added a second time', async () => {
    const app = await relaunchApp({});
    const values = {address: {host: app.atem.host, port: null}, name: '', protocol: null};
    await runForDuration(app.switchers.saveSwitcher(values, new AbortController().signal));

    app.atem.unmountSimulator();
    await app.mountAtem({host: app.atem.host, uniqueId: OTHER_ID});
    await advanceTime(5000);

    expect(app.activeSwitcher.getState().snapshot.connectionFault).toBe('otherDevice');
  });

  it('becomes the saved device at once when the user accepts it', async () => {
    const app = await relaunchApp({otherState: {}});

    await app.switchers.acceptOtherDevice('switcher');
    await advanceTime(0);

    expect(await runForDuration(app.sendKey(), 0)).toBe('resolved');
    expect(app.activeSwitcher.getState().switcher.hardwareId).toBe(OTHER_ID);
  });

  it('does not prevent the connection to the saved device when that returns', async () => {
    const app = await relaunchApp({otherState: {}});

    app.atem.unmountSimulator();
    await app.mountAtem({host: app.atem.host, state: {productName: 'ATEM Renamed'}});
    await advanceTime(5000);

    expect(app.activeSwitcher.getState().snapshot.connectionState).toBe('connected');
  });
});

describe('an ATEM that reports no id', () => {
  it.each([
    ['Send', app => app.sendKey()],
    ['Go Live', app => app.streamControl.startStream()],
  ])('gets no key from %s before mDNS shows that it is another one', async (_name, runAction) => {
    const app = await relaunchApp({
      savedState: FIRMWARE_8,
      otherState: FIRMWARE_8,
      mdnsDelayMs: 1500,
    });
    expect(app.activeEncoder.getState().snapshot.connectionState).toBe('connected');

    await runForDuration(runAction(app));

    expect(app.atem.getCommandCount('CRSS')).toBe(0);
  });

  it.each([
    [300, 300],
    [null, 2000],
  ])('with mdnsDelayMs %s gets the key after %i ms', async (mdnsDelayMs, expectedDelayMs) => {
    const app = await relaunchApp({savedState: FIRMWARE_8, mdnsDelayMs});

    expect(await runForDuration(app.sendKey(), expectedDelayMs)).toBe('resolved');
    expect(await runForDuration(app.sendKey(), 0)).toBe('resolved');

    expect(app.atem.getState().streamKey).toBe(STREAM_KEY);
  });
});

it('does not store the mDNS id of a refused device', async () => {
  const app = await startShowApp();
  const row = createSwitcherRow(app.atem, {id: 'absent', hardwareId: OTHER_ID});

  await app.records.updateRecords(() => ({switchers: [row]}));
  await app.switchers.selectSwitcher(row.id);
  await advanceTime(1000);

  expect(app.activeSwitcher.getState()).toMatchObject({
    switcher: {uniqueId: null},
    snapshot: {connectionFault: 'otherDevice'},
  });
});
