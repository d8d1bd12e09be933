import NetInfo from '@react-native-community/netinfo';
import {Platform} from 'react-native';
import {shallow} from 'zustand/vanilla/shallow';
import type {NetworkState, NetworkStateAdapter} from '../../../types/adapters/network';
import {tallyCueModule} from '../tallyCueModule';

/** NetInfo reports only changes of the default route, which a Wi-Fi without internet is not. */
const ADDRESS_POLL_INTERVAL_MS = 1000;

export function createNetworkStateAdapter(): NetworkStateAdapter {
  // The default reachability check requests a Google URL every minute.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    subscribeToNetworkState(listener) {
      let isSubscribed = true;
      let hasInternet = true;
      let reportedState: NetworkState | null = null;

      async function reportState(): Promise<void> {
        const localAddress = (await tallyCueModule.getLocalAddress()) ?? null;
        const state = {localAddress, hasInternet};
        if (isSubscribed && !shallow(reportedState, state)) {
          reportedState = state;
          listener(state);
        }
      }

      const unsubscribe = NetInfo.addEventListener(({isConnected, isInternetReachable}) => {
        // Android validates the connection itself. On iOS `isInternetReachable` is always false.
        hasInternet = (Platform.OS === 'android' ? isInternetReachable : isConnected) !== false;
        reportState();
      });
      const pollTimer = setInterval(reportState, ADDRESS_POLL_INTERVAL_MS);
      return () => {
        isSubscribed = false;
        unsubscribe();
        clearInterval(pollTimer);
      };
    },
  };
}
