import notifee, {TriggerType, type Notification} from '@notifee/react-native';
import type {NotificationId} from '../../../types/adapters/feedback';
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

const getSeparateId = (id: NotificationId): string => `${id}.scheduled`;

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
  /** Holds a notification from its display until the next `scheduleNotification`. */
  const newlyShownById = new Map<NotificationId, Notification>();
  const scheduledIds = new Set<NotificationId>();
  let replacementTime: 'unknown' | 'delivery' | 'scheduling' = 'unknown';

  return {
    async showNotification(id, notification) {
      if (scheduledIds.delete(id)) {
        await notifee.cancelTriggerNotification(id);
        await notifee.cancelNotification(getSeparateId(id));
      }
      await notifee.displayNotification(notification);
      newlyShownById.set(id, notification);
    },
    async scheduleNotification(id, notification, delayMs) {
      const timestamp = Date.now() + delayMs;
      const createTrigger = (): Promise<string> =>
        notifee.createTriggerNotification(
          {...notification, id: replacementTime === 'scheduling' ? getSeparateId(id) : id},
          {type: TriggerType.TIMESTAMP, timestamp},
        );
      const shownNotification = newlyShownById.get(id);
      newlyShownById.delete(id);
      scheduledIds.add(id);

      const wasDelivered = shownNotification && (await checkDelivery(id));
      await createTrigger();
      if (wasDelivered && replacementTime === 'unknown') {
        replacementTime = (await checkDelivery(id)) ? 'delivery' : 'scheduling';
        if (replacementTime === 'scheduling') {
          await notifee.cancelTriggerNotification(id);
          await createTrigger();
          await notifee.displayNotification(shownNotification);
        }
      }
    },
    cancelNotification: id => notifee.cancelAllNotifications([id, getSeparateId(id)]),
  };
}
