import {advanceTime, installFakeTimers} from '../../support/fakeTimers';
import {startTallyApp} from '../../support/tallyApp';
import {createTestApp} from '../../support/testApp';

installFakeTimers();

it('raises no prompt before onboarding, then asks for both even if the first fails', async () => {
  const {services, adapters} = await createTestApp();
  const prompts = [];
  Object.assign(adapters.system.permissions, {
    async checkLocalNetworkPermission() {
      prompts.push('localNetwork');
      throw new Error('injected failure');
    },
    requestNotificationPermission: async () => prompts.push('notifications'),
  });

  await services.lifecycle.startApp();
  expect(prompts).toEqual([]);
  await services.permissions.requestPermissions();

  expect(prompts).toEqual(['localNetwork', 'notifications']);
});

it.each([
  ['allowsLocalNetwork', 'permissionDenied'],
  ['hasWifi', 'noLocalNetwork'],
])('reports %s false as %s, until it is restored', async (condition, expectedProblem) => {
  const {services, atem, setConditions} = await startTallyApp();
  atem.setPower(false);

  await setConditions({[condition]: false});
  await advanceTime(2000);
  expect(services.localNetworkProblem.getState()).toBe(expectedProblem);
  await setConditions({[condition]: true});

  expect(services.localNetworkProblem.getState()).toBeNull();
});

it('reports no problem while a device answers', async () => {
  const {services} = await startTallyApp({
    prepareApp({adapters}) {
      adapters.system.permissions.checkLocalNetworkPermission = async () => 'denied';
    },
  });

  expect(services.permissions.store.getState().localNetwork).toBe('denied');
  expect(services.localNetworkProblem.getState()).toBeNull();
});

it('discards a denial that arrives while the prompt keeps the app inactive', async () => {
  let resolveCheck;
  const {services, setConditions} = await startTallyApp({
    prepareApp({adapters}) {
      adapters.system.permissions.checkLocalNetworkPermission = () =>
        new Promise(resolve => (resolveCheck = resolve));
    },
  });

  await setConditions({isLocked: true});
  resolveCheck('denied');
  await advanceTime(0);

  expect(services.permissions.store.getState().localNetwork).toBe('unknown');
});

it('warns of denied notifications only while locked tally is enabled', async () => {
  const {services, setConditions} = await startTallyApp();

  await setConditions({allowsNotifications: false});
  expect(services.tallyWarnings.getState()).toEqual(['notificationsDenied']);
  await services.preferences.updatePreferences({isLockedTallyEnabled: false});

  expect(services.tallyWarnings.getState()).toEqual(['lockedTallyOff']);
});
