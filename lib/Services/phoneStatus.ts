import {createStore} from 'zustand/vanilla';
import type {NetworkStateAdapter} from '../../types/adapters/network';
import type {AppStateAdapter} from '../../types/adapters/system';
import type {ReadonlyStore, Unsubscribe} from '../../types/store';
import {combineUnsubscribes} from '../Helpers/subscriptions';
import type {LifecycleService} from './lifecycle';

/** The network flags are for messages. They never block a connection attempt. */
export interface PhoneStatus {
  isForeground: boolean;
  hasLocalNetwork: boolean;
  hasInternet: boolean;
  localAddress: string | null;
}

export interface PhoneStatusService {
  store: ReadonlyStore<PhoneStatus>;
  /** Reports a return to the foreground or a new local address. Either can invalidate sockets. */
  subscribeToNetworkResume(listener: () => void): Unsubscribe;
}

export function createPhoneStatusService({
  appState,
  networkState,
  lifecycle,
}: {
  appState: AppStateAdapter;
  networkState: NetworkStateAdapter;
  lifecycle: LifecycleService;
}): PhoneStatusService {
  // Online until the adapter reports otherwise, so that no banner flashes at launch.
  const store = createStore<PhoneStatus>(() => ({
    isForeground: true,
    hasLocalNetwork: true,
    hasInternet: true,
    localAddress: null,
  }));

  lifecycle.registerTask(() =>
    combineUnsubscribes([
      appState.subscribeToAppState(isForeground => store.setState({isForeground})),
      networkState.subscribeToNetworkState(state =>
        store.setState({...state, hasLocalNetwork: state.localAddress !== null}),
      ),
    ]),
  );

  return {
    store,
    subscribeToNetworkResume: listener =>
      store.subscribe((status, previous) => {
        const isFirstReport = previous.hasLocalNetwork && previous.localAddress === null;
        const hasNewAddress = status.localAddress !== previous.localAddress && !isFirstReport;
        if (hasNewAddress || (status.isForeground && !previous.isForeground)) {
          listener();
        }
      }),
  };
}
