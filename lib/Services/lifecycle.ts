import {createStore} from 'zustand/vanilla';
import type {WebsiteDataAdapter} from '../../types/adapters/storage';
import type {ErrorCode} from '../../types/errors';
import type {ReadonlyStore, Unsubscribe} from '../../types/store';
import {getErrorCode, rethrowAs} from '../Helpers/appError';
import {observeValue} from '../Helpers/subscriptions';
import type {PreferenceService} from './preferences';
import type {RecordService} from './records';

export interface LifecycleState {
  phase: 'stopped' | 'loading' | 'failed' | 'onboarding' | 'running' | 'deleting';
  /** The cause of the `failed` phase. */
  errorCode: ErrorCode | null;
}

export interface LifecycleService {
  store: ReadonlyStore<LifecycleState>;
  /** Loads the stored data, unless the app has started. A failure is reported through `store`. */
  startApp(): Promise<void>;
  stopApp(): void;
  /**
   * Runs `startTask` whenever the phase becomes `running`, and its result when that phase ends.
   * Services open sockets and start timers only in a task, so nothing reaches the network before
   * onboarding or outlives Delete all data.
   */
  registerTask(startTask: () => Unsubscribe): void;
  completeOnboarding(): Promise<void>;
  deleteAllData(): Promise<void>;
}

export function createLifecycleService({
  records,
  preferences,
  websiteData,
}: {
  records: RecordService;
  preferences: PreferenceService;
  websiteData: WebsiteDataAdapter;
}): LifecycleService {
  const store = createStore<LifecycleState>(() => ({phase: 'stopped', errorCode: null}));

  function enterLoadedPhase(): void {
    const {isOnboardingComplete} = preferences.store.getState();
    store.setState({phase: isOnboardingComplete ? 'running' : 'onboarding'});
  }

  return {
    store,
    async startApp() {
      if (!['stopped', 'failed'].includes(store.getState().phase)) {
        return;
      }
      store.setState({phase: 'loading', errorCode: null});
      try {
        await preferences.loadPreferences();
        await records.loadRecords();
        enterLoadedPhase();
      } catch (error) {
        store.setState({phase: 'failed', errorCode: getErrorCode(error)});
      }
    },
    stopApp: () => store.setState({phase: 'stopped'}),
    registerTask(startTask) {
      observeValue(
        [store],
        () => store.getState().phase === 'running',
        isRunning => (isRunning ? startTask() : undefined),
      );
    },
    async completeOnboarding() {
      await preferences.updatePreferences({isOnboardingComplete: true});
      enterLoadedPhase();
    },
    async deleteAllData() {
      store.setState({phase: 'deleting'});
      try {
        await records.deleteAllRecords();
        await websiteData.clearWebsiteData().catch(rethrowAs('saveFailed'));
        // Last, so that a failure above leaves the user in Settings, where they can retry.
        await preferences.deletePreferences();
      } finally {
        enterLoadedPhase();
      }
    },
  };
}
