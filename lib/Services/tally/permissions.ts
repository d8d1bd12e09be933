import {createStore} from 'zustand/vanilla';
import type {PermissionAdapter, PermissionStatus} from '../../../types/adapters/system';
import type {ReadonlyStore, Unsubscribe} from '../../../types/store';
import {ignoreError} from '../../Helpers/appError';
import {observeValue} from '../../Helpers/subscriptions';
import {waitForPromise} from '../../Helpers/timing';
import type {CoreServices} from '../coreServices';

export interface PermissionState {
  localNetwork: PermissionStatus;
  notifications: PermissionStatus;
}

export interface PermissionService {
  store: ReadonlyStore<PermissionState>;
  /** Raises the system's prompts, one after the other. Never rejects. */
  requestPermissions(): Promise<void>;
}

export function createPermissionService(
  adapter: PermissionAdapter,
  {lifecycle, phoneStatus}: Pick<CoreServices, 'lifecycle' | 'phoneStatus'>,
): PermissionService {
  const store = createStore<PermissionState>(() => ({
    localNetwork: 'unknown',
    notifications: 'unknown',
  }));

  /** The returned function discards pending results: iOS reports `denied` under an open prompt. */
  function checkPermissions(): Unsubscribe {
    const controller = new AbortController();
    waitForPromise(adapter.checkLocalNetworkPermission(), controller.signal).then(
      localNetwork => store.setState({localNetwork}),
      ignoreError,
    );
    waitForPromise(adapter.checkNotificationPermission(), controller.signal).then(
      notifications => store.setState({notifications}),
      ignoreError,
    );
    return () => controller.abort();
  }

  lifecycle.registerTask(() =>
    observeValue(
      [phoneStatus.store],
      () => phoneStatus.store.getState().isForeground,
      isForeground => (isForeground ? checkPermissions() : undefined),
    ),
  );

  return {
    store,
    async requestPermissions() {
      await adapter.checkLocalNetworkPermission().catch(ignoreError);
      await adapter.requestNotificationPermission().catch(ignoreError);
    },
  };
}
