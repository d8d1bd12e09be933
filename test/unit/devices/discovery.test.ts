import {listUnsavedSwitchers} from '../../../lib/Services/devices/discoveredSwitchers';
import {installFakeTimers} from '../../support/fakeTimers';
import {startShowApp} from '../../support/showApp';
import {createTestEnvironment, startTestApp} from '../../support/testApp';

const OTHER_ATEM = {uniqueId: 'f'.repeat(32), instanceName: 'Other hall'};

installFakeTimers();

function getActiveStatus({activeSwitcher}) {
  const {switcher, snapshot} = activeSwitcher.getState();
  return {...switcher, state: snapshot.connectionState};
}

function listUnsavedHosts({discovery, records}) {
  return listUnsavedSwitchers(
    discovery.store.getState().announcements,
    records.store.getState().switchers,
  ).map(({host}) => host);
}

it('connects the only switcher found, without confirming it', async () => {
  const {services} = await startTestApp();

  await jest.advanceTimersByTimeAsync(1500);

  expect(getActiveStatus(services)).toMatchObject({
    state: 'connected',
    isConfirmed: false,
    model: 'ATEM Mini Pro',
    lastSeen: expect.any(String),
  });
  expect(listUnsavedHosts(services)).toEqual([]);
});

it('lists two switchers once each, connects neither, and ignores other Blackmagic devices', async () => {
  const {services, simulation} = await startTestApp();
  simulation.mdns.announceService({
    serviceType: '_blackmagic._tcp',
    instanceName: 'Deck',
    host: '192.0.2.60',
    port: 9993,
    txt: {class: 'HyperDeck'},
  });
  await jest.advanceTimersByTimeAsync(400);
  await simulation.switchers.mountAtem({host: '192.0.2.50', ...OTHER_ATEM});

  await jest.advanceTimersByTimeAsync(5000);

  expect(listUnsavedHosts(services)).toEqual(['192.0.2.10', '192.0.2.50']);
  expect(simulation.switchers.atem.getClientCount()).toBe(0);
});

it('reconnects a saved switcher at launch, also when it is powered on later', async () => {
  const {environment, files, lifecycle, atem} = await startShowApp();
  lifecycle.stopApp();
  atem.setPower(false);
  const {services} = await startTestApp({environment, files});
  await jest.advanceTimersByTimeAsync(60000);
  expect(getActiveStatus(services).state).toBe('searching');

  atem.setPower(true);
  await jest.advanceTimersByTimeAsync(1100);

  expect(getActiveStatus(services)).toMatchObject({id: 'switcher', state: 'connected'});
});

it('follows the saved switcher to a new address', async () => {
  const app = await startShowApp();

  app.atem.unmountSimulator();
  await app.mountAtem({host: '192.0.2.77'});
  await jest.advanceTimersByTimeAsync(3000);

  expect(getActiveStatus(app)).toMatchObject({
    id: 'switcher',
    host: '192.0.2.77',
    isConfirmed: true,
    state: 'connected',
  });
});

it('does not move to another switcher, even one that takes its address', async () => {
  const app = await startShowApp();

  app.atem.unmountSimulator();
  const other = await app.mountAtem({host: app.atem.host, ...OTHER_ATEM});
  await jest.advanceTimersByTimeAsync(20000);

  expect(getActiveStatus(app)).toMatchObject({id: 'switcher', state: 'searching'});
  expect(other.getClientCount()).toBe(0);
  expect(listUnsavedHosts(app)).toEqual([other.host]);
});

it('asks again before a key goes to a moved switcher that is known only by name', async () => {
  const environment = await createTestEnvironment();
  const {mdns, switchers} = environment.simulation;
  switchers.atem.unmountSimulator();
  const {announceService} = mdns;
  mdns.announceService = service =>
    service.serviceType === '_switcher_ctrl._udp'
      ? announceService({...service, txt: {}})
      : () => {};
  const atem = await switchers.mountAtem({});
  const {services} = await startTestApp({environment});
  await jest.advanceTimersByTimeAsync(1500);
  await services.switchers.selectSwitcher(getActiveStatus(services).id);

  atem.unmountSimulator();
  await switchers.mountAtem({host: '192.0.2.77'});
  await jest.advanceTimersByTimeAsync(3000);

  expect(getActiveStatus(services)).toMatchObject({
    host: '192.0.2.77',
    state: 'connected',
    isConfirmed: false,
  });
});

it('frees the client slot of a removed switcher and does not add it again', async () => {
  const app = await startShowApp();

  await app.switchers.removeSwitcher('switcher');
  await jest.advanceTimersByTimeAsync(1500);

  expect(app.atem.getClientCount()).toBe(0);
  expect(app.network.getOpenSocketCount()).toBe(0);
  expect(listUnsavedHosts(app)).toEqual([app.atem.host]);
});

it.each([
  ['a return to the foreground', {isLocked: true}, {isLocked: false}],
  ['a network change', {hasWifi: false}, {hasWifi: true}],
])('reconnects at once after %s', async (_name, outage, recovery) => {
  const app = await startShowApp();
  app.phone.store.setState(outage);
  await jest.advanceTimersByTimeAsync(2100);
  expect(getActiveStatus(app).state).toBe('lost');

  app.phone.store.setState(recovery);
  await jest.advanceTimersByTimeAsync(20);

  expect(getActiveStatus(app).state).toBe('connected');
});
