import {nativeModules} from './support/nativeModules';
import {createNotificationAdapter} from '../../lib/Compat/feedback/notifications';

const DELIVERY_LATENCY_MS = 50;
const REFRESH_INTERVAL_MS = 5000;
const WATCHDOG_DELAY_MS = 15000;

/**
 * Applies the documented rules of UNUserNotificationCenter. `replacementTime` selects what they
 * leave open: when a request replaces a delivered notification with the same identifier.
 */
function installNotificationCenter(replacementTime) {
  const pendingTimers = new Map();
  const deliveredById = new Map();
  const removePending = id => clearTimeout(pendingTimers.get(id));

  function removeNotification(id) {
    removePending(id);
    deliveredById.delete(id);
  }

  function addRequest(notification, delayMs) {
    const {id} = notification;
    (replacementTime === 'scheduling' ? removeNotification : removePending)(id);
    const deliverNotification = () => {
      deliveredById.delete(id);
      deliveredById.set(id, notification);
    };
    pendingTimers.set(id, setTimeout(deliverNotification, delayMs));
  }

  const methods = {
    displayNotification: async notification => addRequest(notification, DELIVERY_LATENCY_MS),
    createTriggerNotification: async (notification, {timestamp}) =>
      addRequest(notification, timestamp - Date.now()),
    getDisplayedNotifications: async () =>
      Array.from(deliveredById, ([id, notification]) => ({id, notification})),
    cancelTriggerNotification: async id => removePending(id),
    cancelDisplayedNotification: async id => deliveredById.delete(id),
    cancelAllNotificationsWithIds: async ids => ids.forEach(removeNotification),
  };
  Object.assign(nativeModules.NotifeeApiModule, methods);

  function terminateProcess() {
    for (const name of Object.keys(methods)) {
      nativeModules.NotifeeApiModule[name] = () => new Promise(() => {});
    }
  }

  return {
    terminateProcess,
    listTitles: () => Array.from(deliveredById.values(), ({title}) => title).reverse(),
  };
}

const createNotification = title => ({id: 'tally', channelName: 'Tally', title, body: 'Camera 1'});

/** Repeats the calls of `registerLockScreenNotifications`. */
async function showTally(adapter, title, durationMs = 20000) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += REFRESH_INTERVAL_MS) {
    adapter.scheduleNotification(createNotification('Tally stopped'), WATCHDOG_DELAY_MS);
    if (elapsedMs === 0) {
      adapter.showNotification(createNotification(title));
    }
    await jest.advanceTimersByTimeAsync(Math.min(durationMs, REFRESH_INTERVAL_MS));
  }
}

describe.each([
  ['delivery', ['Tally stopped']],
  ['scheduling', ['Tally stopped', 'On air']],
])('if iOS replaces a delivered notification at %s', (replacementTime, expectedStoppedTitles) => {
  it('shows the tally while it is refreshed, and the watchdog 15 s after the last refresh', async () => {
    const {listTitles} = installNotificationCenter(replacementTime);
    const adapter = createNotificationAdapter();
    for (const title of ['Preview', 'On air']) {
      await showTally(adapter, title);
      expect(listTitles()).toEqual([title]);
    }

    await jest.advanceTimersByTimeAsync(10000);
    expect(listTitles()).toEqual(expectedStoppedTitles);

    await showTally(adapter, 'Preview');
    expect(listTitles()).toEqual(['Preview']);
  });

  it.each([
    [100, []],
    [300, []],
    [100, ['On air']],
  ])(
    'reports a termination %i ms after a colour that follows %j',
    async (delayMs, earlierTitles) => {
      const {listTitles, terminateProcess} = installNotificationCenter(replacementTime);
      const adapter = createNotificationAdapter();
      for (const title of earlierTitles) {
        await showTally(adapter, title);
      }
      await showTally(adapter, 'Preview', delayMs);

      terminateProcess();
      await jest.advanceTimersByTimeAsync(WATCHDOG_DELAY_MS);

      expect(listTitles()[0]).toBe('Tally stopped');
    },
  );

  it('cancels the notifications of a terminated process', async () => {
    const {listTitles} = installNotificationCenter(replacementTime);
    await showTally(createNotificationAdapter(), 'On air');
    await createNotificationAdapter().cancelNotification('tally');
    await jest.advanceTimersByTimeAsync(WATCHDOG_DELAY_MS);

    expect(listTitles()).toEqual([]);
  });
});
