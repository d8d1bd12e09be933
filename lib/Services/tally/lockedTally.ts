import {createStore} from 'zustand/vanilla';
import type {NotificationAdapter} from '../../../types/adapters/feedback';
import type {BackgroundTaskAdapter} from '../../../types/adapters/system';
import type {ReadonlyStore, Unsubscribe} from '../../../types/store';
import {ignoreError} from '../../Helpers/appError';
import {createSerialQueue} from '../../Helpers/serialQueue';
import {combineUnsubscribes, observeValue} from '../../Helpers/subscriptions';
import type {CoreServices} from '../coreServices';
import type {Preferences} from '../preferences';

export interface LockedTallyState {
  status: 'off' | 'running' | 'failed';
}

/** Owns the background task, which keeps sockets and timers running while the screen is locked. */
export interface LockedTallyService {
  store: ReadonlyStore<LockedTallyState>;
  /** Repeats a failed start, as each return to the foreground does. */
  retryStart(): void;
}

export function needsLockedTally({tallyInputId, isReceivingCalls}: Preferences): boolean {
  return tallyInputId !== null || isReceivingCalls;
}

function isLockedTallyRequested(preferences: Preferences): boolean {
  return preferences.isLockedTallyEnabled && needsLockedTally(preferences);
}

export function createLockedTallyService({
  backgroundTask,
  notifications,
  lifecycle,
  localization,
  phoneStatus,
  preferences,
}: Pick<CoreServices, 'lifecycle' | 'localization' | 'phoneStatus' | 'preferences'> & {
  backgroundTask: BackgroundTaskAdapter;
  notifications: NotificationAdapter;
}): LockedTallyService {
  const store = createStore<LockedTallyState>(() => ({status: 'off'}));
  const enqueueTask = createSerialQueue();
  const isForeground = (): boolean => phoneStatus.store.getState().isForeground;

  function startTask(): void {
    enqueueTask(async () => {
      // Both systems refuse a start from the background.
      if (isForeground() && store.getState().status !== 'running') {
        await backgroundTask
          .startTask({
            title: localization.t('lockScreen.taskTitle'),
            body: localization.t('lockScreen.taskBody'),
          })
          .then(
            () => store.setState({status: 'running'}),
            () => store.setState({status: 'failed'}),
          );
      }
    });
  }

  function stopTask(): void {
    enqueueTask(async () => {
      store.setState({status: 'off'});
      await backgroundTask.stopTask().catch(ignoreError);
    });
  }

  const keepTaskRunning = (): Unsubscribe =>
    combineUnsubscribes([observeValue([phoneStatus.store], isForeground, startTask), stopTask]);

  lifecycle.registerTask(() =>
    combineUnsubscribes([
      observeValue(
        [preferences.store],
        () => isLockedTallyRequested(preferences.store.getState()),
        isRequested => (isRequested ? keepTaskRunning() : undefined),
      ),
      notifications.subscribeToActions(actionId => {
        if (actionId === 'stopLockedTally') {
          preferences.updatePreferences({isLockedTallyEnabled: false}).catch(stopTask);
        }
      }),
    ]),
  );

  return {store, retryStart: startTask};
}
