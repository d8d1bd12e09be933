import notifee, {TriggerType, type Notification} from '@notifee/react-native';
import type {NotificationId} from '../../../types/adapters/feedback';
import {ignoreError} from '../../Helpers/appError';
import {waitForDelay} from '../../Helpers/timing';

/** iOS applies a request asynchronously. Until then it is pending, and the next one replaces it. */
const SETTLE_DELAY_MS = 200;

/** Calls must not overlap. */
interface NotificationCenter {
  showNotification(id: NotificationId, notification: Notification): Promise<void>;
  scheduleNotification(
    id: NotificationId,
    notification: Notification,
    delayMs: number,
  ): Promise<void>;
  cancelNotification(id: NotificationId): Promise<void>;
}

interface ScheduledNotification {
  notification: Notification;
  timestamp: number;
}

const getSeparateId = (id: NotificationId): string => `${id}.scheduled`;

async function createTrigger(
  id: string,
  {notification, timestamp}: ScheduledNotification,
): Promise<void> {
  await notifee.createTriggerNotification(
    {...notification, id},
    {type: TriggerType.TIMESTAMP, timestamp},
  );
}

async function checkDelivery(id: NotificationId): Promise<boolean> {
  await waitForDelay(SETTLE_DELAY_MS);
  return (await notifee.getDisplayedNotifications()).some(displayed => displayed.id === id);
}

/**
 * A scheduled notification replaces a delivered one only if they share an identifier, and Apple's
 * reference does not say whether that happens at scheduling or at delivery. The first use observes
 * which. If it is at scheduling, later ones get a separate identifier and appear above the other.
 */
export function createNotificationCenter(): NotificationCenter {
  const scheduledById = new Map<NotificationId, ScheduledNotification>();
  let replacementTime: 'unknown' | 'delivery' | 'scheduling' = 'unknown';

  /** Moves `scheduled` from the separate identifier back to that of `shownNotification`. */
  async function restoreSharedId(
    id: NotificationId,
    scheduled: ScheduledNotification,
    shownNotification: Notification,
  ): Promise<void> {
    const wasDelivered = await checkDelivery(id);
    await createTrigger(id, scheduled);
    if (wasDelivered && replacementTime === 'unknown') {
      replacementTime = (await checkDelivery(id)) ? 'delivery' : 'scheduling';
    }
    if (replacementTime === 'scheduling') {
      await notifee.cancelTriggerNotification(id);
      await notifee.displayNotification(shownNotification);
    } else {
      await notifee.cancelTriggerNotification(getSeparateId(id));
    }
  }

  return {
    async showNotification(id, notification) {
      const scheduled = scheduledById.get(id);
      if (scheduled) {
        // A failure must not leave the previous notification standing.
        await createTrigger(getSeparateId(id), scheduled).catch(ignoreError);
        await notifee.cancelTriggerNotification(id);
        await notifee.cancelDisplayedNotification(getSeparateId(id));
      }
      await notifee.displayNotification(notification);
      if (scheduled && replacementTime !== 'scheduling') {
        await restoreSharedId(id, scheduled, notification);
      }
    },
    scheduleNotification(id, notification, delayMs) {
      const scheduled = {notification, timestamp: Date.now() + delayMs};
      scheduledById.set(id, scheduled);
      return createTrigger(replacementTime === 'scheduling' ? getSeparateId(id) : id, scheduled);
    },
    cancelNotification(id) {
      scheduledById.delete(id);
      return notifee.cancelAllNotifications([id, getSeparateId(id)]);
    },
  };
}
