import {flushPromises, nativeModules} from './support/nativeModules';
import {hasFile} from '../support/projectFiles';

const {NotifeeApiModule} = nativeModules;

const TALLY_NOTIFICATION = {
  id: 'tally',
  channelName: 'Tally',
  title: 'On air',
  body: '<Stage> & hall',
  tallyState: 'program',
  action: {id: 'stopLockedTally', label: 'Stop'},
  timeoutMs: 15000,
};
const PLAIN_NOTIFICATION = {id: 'tally', channelName: 'Tally', title: 'Stopped', body: 'Open'};

const getLastNotification = () => NotifeeApiModule.displayNotification.mock.lastCall[0];

/** Notifee reads the platform when it loads. */
function loadNotifications(system) {
  jest.resetModules();
  const {NativeModules, Platform, DeviceEventEmitter} = require('react-native');
  Object.assign(NativeModules, {NotifeeApiModule});
  Object.defineProperties(Platform, {OS: {value: system}, Version: {value: 36}});
  const notifications = require('../../lib/Compat/feedback/notifications');
  return {...notifications, adapter: notifications.createNotificationAdapter(), DeviceEventEmitter};
}

describe('Android', () => {
  it('shows a silent, public, expiring notification with literal text', async () => {
    const {adapter} = loadNotifications('android');
    await adapter.showNotification(TALLY_NOTIFICATION);

    const [channel] = NotifeeApiModule.createChannel.mock.lastCall;
    expect(channel).toMatchObject({id: 'tally', name: 'Tally', vibration: false, visibility: 1});
    expect(channel.sound).toBeUndefined();
    expect(adapter.supportsTimeout).toBe(true);
    expect(getLastNotification()).toMatchObject({
      body: '&#60;Stage&#62; &#38; hall',
      android: {
        channelId: 'tally',
        color: '#D40F1E',
        visibility: 1,
        timeoutAfter: 15000,
        actions: [{title: 'Stop', pressAction: {id: 'stopLockedTally'}}],
      },
    });
  });

  it('names only icons that the Android project has', async () => {
    const {adapter} = loadNotifications('android');
    for (const tallyState of ['program', 'preview', 'off', 'unknown']) {
      await adapter.showNotification({...PLAIN_NOTIFICATION, tallyState});
      const {smallIcon, largeIcon} = getLastNotification().android;
      expect(hasFile(`android/app/src/main/res/drawable-xxxhdpi/${smallIcon}.png`)).toBe(true);
      expect(hasFile(`android/app/src/main/res/drawable-nodpi/${largeIcon}.png`)).toBe(true);
    }
  });

  it('does not cancel a notification before it has been shown', async () => {
    const {adapter} = loadNotifications('android');
    NotifeeApiModule.displayNotification.mockImplementationOnce(
      () => new Promise(resolve => setTimeout(resolve, 100)),
    );
    adapter.showNotification(PLAIN_NOTIFICATION);
    adapter.cancelNotification('tally');
    await flushPromises();
    expect(NotifeeApiModule.cancelAllNotificationsWithIds).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(100);
    expect(NotifeeApiModule.cancelAllNotificationsWithIds.mock.lastCall[0]).toContain('tally');
  });
});

describe('iOS', () => {
  it('shows a silent, time-sensitive notification, and keeps both actions registered', async () => {
    const {adapter} = loadNotifications('ios');
    const action = {id: 'dismissCall', label: 'Dismiss'};
    await adapter.showNotification({...PLAIN_NOTIFICATION, id: 'call', action});
    await adapter.showNotification(TALLY_NOTIFICATION);

    expect(adapter.supportsTimeout).toBe(false);
    expect(getLastNotification()).toMatchObject({
      title: '🔴 On air',
      body: '<Stage> & hall',
      ios: {interruptionLevel: 'timeSensitive', categoryId: 'stopLockedTally'},
    });
    expect(getLastNotification().ios.sound).toBeUndefined();
    expect(NotifeeApiModule.setNotificationCategories.mock.lastCall[0]).toMatchObject([
      {id: 'dismissCall', actions: [{id: 'dismissCall', title: 'Dismiss'}]},
      {id: 'stopLockedTally', actions: [{id: 'stopLockedTally', title: 'Stop'}]},
    ]);
  });

  it('schedules a notification', async () => {
    const {adapter} = loadNotifications('ios');
    await adapter.scheduleNotification(PLAIN_NOTIFICATION, 15000);
    expect(NotifeeApiModule.createTriggerNotification.mock.lastCall).toMatchObject([
      {id: 'tally', title: 'Stopped'},
      {timestamp: Date.now() + 15000},
    ]);
  });

  it.each(['app.notifee.notification-event', 'app.notifee.notification-event-background'])(
    'reports an action from %s, but not a press on the notification',
    eventName => {
      const {adapter, DeviceEventEmitter} = loadNotifications('ios');
      const listener = jest.fn();
      adapter.subscribeToActions(listener);
      DeviceEventEmitter.emit(eventName, {type: 1, detail: {pressAction: {id: 'default'}}});
      DeviceEventEmitter.emit(eventName, {type: 2, detail: {pressAction: {id: 'dismissCall'}}});

      expect(listener.mock.calls).toEqual([['dismissCall']]);
    },
  );

  it('maps each authorization status', async () => {
    const {checkNotificationPermission} = loadNotifications('ios');
    const statuses = [];
    for (const authorizationStatus of [-1, 0, 1, 2]) {
      NotifeeApiModule.getNotificationSettings.mockResolvedValue({authorizationStatus});
      statuses.push(await checkNotificationPermission());
    }

    expect(statuses).toEqual(['unknown', 'denied', 'granted', 'granted']);
  });
});
