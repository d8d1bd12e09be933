import {switcherFormSchema} from '../../../lib/Services/devices/savedSwitchers';
import {installFakeTimers, runForDuration} from '../../support/fakeTimers';
import {startShowApp} from '../../support/showApp';

installFakeTimers();

function saveSwitcher(app, fields, switcherId = undefined) {
  const values = switcherFormSchema.parse({name: '', protocol: null, ...fields});
  return runForDuration(
    app.switchers.saveSwitcher(values, new AbortController().signal, switcherId),
  );
}

function getSwitchers(app) {
  return app.records.store.getState().switchers;
}

it('identifies a Web Presenter by its address and keeps the ATEM as the switcher', async () => {
  const app = await startShowApp();

  await saveSwitcher(app, {address: ' 192,000,002,011 '});

  expect(getSwitchers(app)[1]).toMatchObject({
    protocol: 'webPresenter',
    port: 9977,
    name: 'Blackmagic Web Presenter HD',
  });
  expect(app.activeSwitcher.getState().switcher.id).toBe('switcher');
});

it('saves a silent address only with a chosen kind of device', async () => {
  const app = await startShowApp();

  expect(await saveSwitcher(app, {address: '192.0.2.99'})).toBe('deviceNotFound');
  expect(getSwitchers(app)).toHaveLength(1);

  await saveSwitcher(app, {address: '192.0.2.99', protocol: 'atem'});
  expect(app.activeSwitcher.getState().switcher).toMatchObject({host: '192.0.2.99', port: 9910});
});

it('does not save the same address twice', async () => {
  const app = await startShowApp();

  expect(await saveSwitcher(app, {address: 'http://192.0.2.10/'})).toBe('resolved');

  expect(getSwitchers(app)).toEqual([expect.objectContaining({id: 'switcher', name: 'Hall'})]);
});

it('renames a switcher without interrupting its connection', async () => {
  const app = await startShowApp();
  const {connection} = app.activeSwitcher.getState();

  await saveSwitcher(app, {address: '192.0.2.10', name: 'Chapel'}, 'switcher');

  expect(app.activeSwitcher.getState().switcher.name).toBe('Chapel');
  expect(app.activeSwitcher.getState().connection).toBe(connection);
});

it.each([
  [false, '192.0.2.99'],
  [true, '192.0.2.10'],
])(
  'after choosing another switcher while streaming is %s, the encoder is %s',
  async (isStreaming, host) => {
    const app = await startShowApp();
    if (isStreaming) {
      await runForDuration(app.streamControl.startStream());
    }

    await saveSwitcher(app, {address: '192.0.2.99', protocol: 'atem'});

    expect(app.activeEncoder.getState().switcher.host).toBe(host);
  },
);

it.each([
  [{refusesDveStyle: true}, {type: 'setTransitionStyle', style: 'dve'}, 'styleUnavailable'],
  [{diskSeconds: null}, {type: 'startRecording'}, 'recordingNotStarted'],
  [{}, {type: 'setTransitionStyle', style: 'dve'}, null],
])('on a device with %j, command %j reports %s', async (deviceState, command, errorCode) => {
  const app = await startShowApp();
  app.atem.configureDevice(deviceState);

  await runForDuration(app.switcherControl.runCommand(command));

  expect(app.switcherControl.store.getState()).toEqual({errorCode});
});

it('reports cuts that were tapped into a lost link as not confirmed, and never runs them', async () => {
  const app = await startShowApp();
  app.atem.setPlugged(false);
  await runForDuration(
    Promise.all([1, 2, 3].map(() => app.switcherControl.runCommand({type: 'cut'}))),
  );

  app.atem.setPlugged(true);
  await jest.advanceTimersByTimeAsync(5000);

  expect(app.activeSwitcher.getState().snapshot.connectionState).toBe('connected');
  expect(app.switcherControl.store.getState().errorCode).toBe('notConfirmed');
  expect(app.atem.getCommandCount('DCut')).toBe(0);
});

it('keeps the transition rate within the range of the device', async () => {
  const app = await startShowApp();

  await runForDuration(app.switcherControl.adjustTransitionRate(-100));
  expect(app.atem.getState().frameCounts[0]).toBe(1);

  await runForDuration(app.switcherControl.adjustTransitionRate(300));
  expect(app.atem.getState().frameCounts[0]).toBe(250);
});

it('leaves no socket, stored value or command error after Delete all data during commands', async () => {
  const app = await startShowApp();
  app.atem.setPlugged(false);
  app.switcherControl.runCommand({type: 'cut'});
  app.streamControl.startStream();
  await jest.advanceTimersByTimeAsync(100);

  await runForDuration(app.lifecycle.deleteAllData());

  expect(app.network.getOpenSocketCount()).toBe(0);
  expect(await app.adapters.storage.keychain.listSecretRefs()).toEqual([]);
  expect(await app.adapters.storage.preferences.getItem('preferences')).toBeNull();
  expect(app.switcherControl.store.getState().errorCode).toBeNull();
});

it('adds up rate taps that fall within one round trip', async () => {
  const app = await startShowApp();
  app.atem.link.setState({delayMs: 80});

  await runForDuration(Promise.all([5, 5, -1].map(app.switcherControl.adjustTransitionRate)));

  expect(app.atem.getState().frameCounts[0]).toBe(34);
});
