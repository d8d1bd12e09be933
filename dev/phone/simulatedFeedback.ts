import {removeRow, upsertRow} from '../../lib/Helpers/rows';
import type {
  FeedbackAdapters,
  LiveActivityAdapter,
  LiveActivityContent,
  LocalNotification,
  NotificationActionId,
  NotificationAdapter,
  NotificationId,
} from '../../types/adapters/feedback';
import {recordFeedback, type PhoneStore} from './phoneState';

export type PhoneSystem = 'ios' | 'android';
export type ActionListeners = Set<(actionId: NotificationActionId) => void>;

type Timer = ReturnType<typeof setTimeout>;

function createNotifications(
  store: PhoneStore,
  supportsTimeout: boolean,
  actionListeners: ActionListeners,
): NotificationAdapter {
  const scheduleTimers = new Map<NotificationId, Timer>();
  const expiryTimers = new Map<NotificationId, Timer>();

  function removeNotification(id: NotificationId): void {
    clearTimeout(expiryTimers.get(id));
    store.setState(({notifications}) => ({notifications: removeRow(notifications, id)}));
  }

  function deliverNotification(notification: LocalNotification): void {
    const {id, timeoutMs} = notification;
    clearTimeout(expiryTimers.get(id));
    if (store.getState().allowsNotifications) {
      store.setState(state => ({notifications: upsertRow(state.notifications, notification)}));
    }
    if (supportsTimeout && timeoutMs !== undefined) {
      expiryTimers.set(id, setTimeout(removeNotification, timeoutMs, id));
    }
  }

  return {
    supportsTimeout,
    showNotification: async notification => deliverNotification(notification),
    async scheduleNotification(notification, delayMs) {
      clearTimeout(scheduleTimers.get(notification.id));
      scheduleTimers.set(notification.id, setTimeout(deliverNotification, delayMs, notification));
    },
    async cancelNotification(id) {
      clearTimeout(scheduleTimers.get(id));
      removeNotification(id);
    },
    subscribeToActions(listener) {
      actionListeners.add(listener);
      return () => actionListeners.delete(listener);
    },
  };
}

function createLiveActivity(store: PhoneStore): LiveActivityAdapter {
  let staleTimer: Timer | undefined;

  function showContent(content: LiveActivityContent): void {
    clearTimeout(staleTimer);
    store.setState({liveActivity: {...content, isStale: false}});
    staleTimer = setTimeout(
      () => store.setState({liveActivity: {...content, isStale: true}}),
      content.staleAfterMs,
    );
  }

  return {
    async startActivity(content) {
      if (store.getState().isLocked) {
        throw new Error('startActivity was called in the background');
      }
      showContent(content);
    },
    async updateActivity(content) {
      if (store.getState().liveActivity) {
        showContent(content);
      }
    },
    async endActivity() {
      clearTimeout(staleTimer);
      store.setState({liveActivity: null});
    },
  };
}

export function createSimulatedFeedback(
  store: PhoneStore,
  system: PhoneSystem,
  actionListeners: ActionListeners,
): FeedbackAdapters {
  return {
    sound: {playSound: cueName => recordFeedback(store, {type: 'sound', cueName})},
    vibration: {
      playVibration: pulses => recordFeedback(store, {type: 'vibration', pulses}),
      playHaptic: hapticName => recordFeedback(store, {type: 'haptic', hapticName}),
    },
    notifications: createNotifications(store, system === 'android', actionListeners),
    liveActivity: system === 'ios' ? createLiveActivity(store) : null,
  };
}
