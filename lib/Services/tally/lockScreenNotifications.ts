import type {
  LocalNotification,
  NotificationAdapter,
  NotificationId,
} from '../../../types/adapters/feedback';
import type {ReadonlyStore, Unsubscribe} from '../../../types/store';
import {ignoreError} from '../../Helpers/appError';
import {combineUnsubscribes} from '../../Helpers/subscriptions';
import type {CoreServices} from '../coreServices';
import type {LightServices} from '../lights/lightServices';
import type {AlertService} from './alerts';
import {EXPIRY_MS, observeThrottledValue, startRefreshing} from './lockScreenUpdates';
import type {TallyStatus} from './tallyStatus';
import {getCallTitle, getTallyInputName} from './tallyTexts';

interface NotificationContent extends Pick<LocalNotification, 'title' | 'body' | 'tallyState'> {
  /** A change shows equal texts again, since the user may have removed their notification. */
  revision?: number;
}

const ACTION_ID_BY_NOTIFICATION = {tally: 'stopLockedTally', call: 'dismissCall'} as const;

/** Shows the tally and an incoming call as notifications while the app is not in the foreground. */
export function registerLockScreenNotifications({
  notifications,
  alerts,
  callReceiver,
  lifecycle,
  localization: {t},
  phoneStatus,
  tallyStatus,
}: Pick<
  CoreServices & LightServices,
  'callReceiver' | 'lifecycle' | 'localization' | 'phoneStatus'
> & {
  notifications: NotificationAdapter;
  alerts: AlertService;
  tallyStatus: ReadonlyStore<TallyStatus>;
}): void {
  function getTallyContent(): NotificationContent | null {
    const status = tallyStatus.getState();
    const {tallyState, unknownCause, isPaused} = status;
    const inputName = getTallyInputName(status, t);
    if (isPaused) {
      return null;
    }
    if (inputName === null) {
      const hasFailed = callReceiver.store.getState().status === 'failed';
      return {
        title: t(hasFailed ? 'tallyWarnings.receiverFailed.title' : 'lockScreen.receivingTitle'),
        body: t(hasFailed ? 'tallyWarnings.receiverFailed.message' : 'lockScreen.receivingBody'),
      };
    }
    return {
      tallyState,
      title: t('lockScreen.tallyTitle', {inputName, state: t(`tally.state.${tallyState}`)}),
      body: unknownCause ? t(`tally.unknownCause.${unknownCause}`) : t('lockScreen.tallyBody'),
    };
  }

  function getCallContent(): NotificationContent | null {
    const {incomingCall} = callReceiver.store.getState();
    return (
      incomingCall && {
        title: getCallTitle(incomingCall, t),
        body: t('lockScreen.callBody'),
        revision: alerts.callAlertCount.getState(),
      }
    );
  }

  /** If the process ends, the notification expires or is replaced by the scheduled watchdog. */
  function showExpiringNotification(notification: LocalNotification): Unsubscribe {
    if (notifications.supportsTimeout) {
      return startRefreshing(() =>
        notifications.showNotification({...notification, timeoutMs: EXPIRY_MS}),
      );
    }
    const watchdog: LocalNotification = {
      id: notification.id,
      channelName: notification.channelName,
      tallyState: 'unknown',
      title: t('lockScreen.stoppedTitle'),
      body: t('lockScreen.stoppedBody'),
    };
    // Showing it again would light the screen, so only a rejected call is repeated.
    let isShown = false;
    return startRefreshing(() => {
      // Scheduled first, since the process can end at any time after the colour is shown.
      const scheduling = notifications.scheduleNotification(watchdog, EXPIRY_MS);
      if (!isShown) {
        isShown = true;
        notifications.showNotification(notification).catch(() => (isShown = false));
      }
      return scheduling;
    });
  }

  function observeNotification(
    id: NotificationId,
    getContent: () => NotificationContent | null,
    showNotification: (notification: LocalNotification) => Unsubscribe | void,
  ): Unsubscribe {
    const actionId = ACTION_ID_BY_NOTIFICATION[id];
    const cancelNotification = (): void => {
      notifications.cancelNotification(id).catch(ignoreError);
    };
    const unsubscribe = observeThrottledValue(
      [tallyStatus, phoneStatus.store, callReceiver.store, alerts.callAlertCount],
      () => (phoneStatus.store.getState().isForeground ? null : getContent()),
      // The first call, at launch, cancels what a terminated process has left.
      content =>
        content
          ? showNotification({
              id,
              title: content.title,
              body: content.body,
              tallyState: content.tallyState,
              channelName: t(`lockScreen.channels.${id}`),
              action: {id: actionId, label: t(`lockScreen.actions.${actionId}`)},
            })
          : cancelNotification(),
    );
    return combineUnsubscribes([unsubscribe, cancelNotification]);
  }

  lifecycle.registerTask(() =>
    combineUnsubscribes([
      observeNotification('tally', getTallyContent, showExpiringNotification),
      observeNotification('call', getCallContent, notification => {
        notifications.showNotification(notification).catch(ignoreError);
      }),
      notifications.subscribeToActions(actionId => {
        if (actionId === 'dismissCall') {
          callReceiver.dismissCall();
        }
      }),
    ]),
  );
}
