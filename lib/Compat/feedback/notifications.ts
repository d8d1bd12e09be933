import notifee, {
  AuthorizationStatus,
  EventType,
  type Event,
  type NotificationSettings,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import type {NotificationActionId, NotificationAdapter} from '../../../types/adapters/feedback';
import type {PermissionStatus} from '../../../types/adapters/system';
import {createSerialQueue} from '../../Helpers/serialQueue';
import {prepareAndroidNotification} from './androidNotification';
import {createIosNotificationPreparer} from './iosNotification';
import {createNotificationCenter} from './notificationCenter';

const FIRST_API_LEVEL_WITH_TIMEOUT = 26;

function toPermissionStatus({authorizationStatus}: NotificationSettings): PermissionStatus {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'unknown';
  }
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

export async function checkNotificationPermission(): Promise<PermissionStatus> {
  return toPermissionStatus(await notifee.getNotificationSettings());
}

export async function requestNotificationPermission(): Promise<PermissionStatus> {
  const iosPermissions = {alert: true, badge: false, sound: false, carPlay: false};
  return toPermissionStatus(await notifee.requestPermission(iosPermissions));
}

/** Must run while index.js loads, because Android can start the process only to deliver an event. */
export function createNotificationAdapter(): NotificationAdapter {
  const prepareNotification =
    Platform.OS === 'android' ? prepareAndroidNotification : createIosNotificationPreparer();
  // Notifee builds notifications on a thread pool, so an earlier one could be shown last.
  const enqueueTask = createSerialQueue();
  const center = createNotificationCenter();
  const actionListeners = new Set<(actionId: NotificationActionId) => void>();

  async function handleEvent({type, detail: {pressAction}}: Event): Promise<void> {
    if (type === EventType.ACTION_PRESS && pressAction) {
      actionListeners.forEach(listener => listener(pressAction.id as NotificationActionId));
    }
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    supportsTimeout: Platform.OS === 'android' && Platform.Version >= FIRST_API_LEVEL_WITH_TIMEOUT,
    showNotification: notification =>
      enqueueTask(async () =>
        center.showNotification(notification.id, await prepareNotification(notification)),
      ),
    scheduleNotification: (notification, delayMs) =>
      enqueueTask(async () =>
        center.scheduleNotification(
          notification.id,
          await prepareNotification(notification),
          delayMs,
        ),
      ),
    cancelNotification: id => enqueueTask(() => center.cancelNotification(id)),
    subscribeToActions(listener) {
      actionListeners.add(listener);
      return () => actionListeners.delete(listener);
    },
  };
}
