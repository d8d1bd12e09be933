import {installFakeTimers, runForDuration} from '../../support/fakeTimers';
import {startShowApp} from '../../support/showApp';
import {createTestEnvironment, startTestApp} from '../../support/testApp';

const OTHER_ATEM = {uniqueId: 'f'.repeat(32), instanceName: 'Other hall'};
const SECOND_HOST = '192.0.2.50';

installFakeTimers();

/** Mounts an ATEM that announces only `serviceType`, with `changes` applied to the record. */
async function mountWithOneRecord({mdns, switchers}, options, serviceType, changes = {}) {
  const {announceService} = mdns;
  mdns.announceService = service =>
    service.serviceType === serviceType ? announceService({...service, ...changes}) : () => {};
  const atem = await switchers.mountAtem(options);
  mdns.announceService = announceService;
  return atem;
}

async function returnToForeground(app) {
  app.phone.store.setState({isLocked: true});
  app.phone.store.setState({isLocked: false});
  return app.services;
}

async function restartApp({lifecycle, environment, files}) {
  lifecycle.stopApp();
  return (await startTestApp({environment, files})).services;
}

it.each([
  ['a return to the foreground', returnToForeground],
  ['a restart', restartApp],
])('avoids a reassigned address after %s, before mDNS answers', async (_name, resumeApp) => {
  const app = await startShowApp();
  app.atem.unmountSimulator();
  const other = await app.mountAtem({host: app.atem.host, ...OTHER_ATEM});
  await jest.advanceTimersByTimeAsync(1000);
  app.simulation.mdns.browseServices = () => () => {};

  const {switcherControl} = await resumeApp(app);
  await jest.advanceTimersByTimeAsync(500);
  await runForDuration(switcherControl.runCommand({type: 'cut'}));

  expect(other.getCommandCount('DCut')).toBe(0);
  expect(other.getClientCount()).toBe(0);
});

it.each(['_switcher_ctrl._udp', '_blackmagic._tcp'])(
  'follows a switcher that swapped addresses with one that announces only %s',
  async serviceType => {
    const app = await startShowApp();
    app.lifecycle.stopApp();
    app.atem.unmountSimulator();
    const options = {host: app.atem.host, ...OTHER_ATEM};
    const other = await mountWithOneRecord(app.simulation, options, serviceType);
    const {switcherControl, activeSwitcher} = await restartApp(app);
    await jest.advanceTimersByTimeAsync(500);

    const chosen = await app.mountAtem({host: SECOND_HOST});
    await jest.advanceTimersByTimeAsync(500);
    await runForDuration(switcherControl.runCommand({type: 'cut'}));

    expect([chosen, other].map(atem => atem.getCommandCount('DCut'))).toEqual([1, 0]);
    expect(activeSwitcher.getState().switcher.isConfirmed).toBe(true);
  },
);

it('does not adopt a switcher of another name at the address of one known only by name', async () => {
  const environment = await createTestEnvironment();
  const {simulation} = environment;
  const mountWithoutId = options =>
    mountWithOneRecord(simulation, options, '_switcher_ctrl._udp', {txt: {}});
  simulation.switchers.atem.unmountSimulator();
  const chosen = await mountWithoutId({});
  const {services} = await startTestApp({environment});
  await jest.advanceTimersByTimeAsync(1500);
  expect(chosen.getClientCount()).toBe(1);

  chosen.unmountSimulator();
  const other = await mountWithoutId({host: chosen.host, ...OTHER_ATEM});
  await mountWithoutId({host: SECOND_HOST});
  await jest.advanceTimersByTimeAsync(5000);
  await runForDuration(services.switcherControl.runCommand({type: 'cut'}));

  expect(other.getCommandCount('DCut')).toBe(0);
});
