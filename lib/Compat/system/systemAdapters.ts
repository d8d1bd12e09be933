import Clipboard from '@react-native-clipboard/clipboard';
import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import {AppState, Linking, Share} from 'react-native';
import {getLocales} from 'react-native-localize';
import type {SystemAdapters} from '../../../types/adapters/system';
import {
  checkNotificationPermission,
  requestNotificationPermission,
} from '../feedback/notifications';
import {checkLocalNetworkPermission} from '../network/mdns';
import {createAuthBrowserAdapter} from './authBrowser';
import {createBackgroundTaskAdapter} from './backgroundTask';

export function createSystemAdapters(): SystemAdapters {
  return {
    appState: {
      subscribeToAppState(listener) {
        const subscription = AppState.addEventListener('change', state =>
          listener(state === 'active'),
        );
        listener(AppState.currentState === 'active');
        return () => subscription.remove();
      },
    },
    backgroundTask: createBackgroundTaskAdapter(),
    keepAwake: {
      setKeepAwake: isEnabled => (isEnabled ? activateKeepAwake() : deactivateKeepAwake()),
    },
    permissions: {
      checkLocalNetworkPermission,
      checkNotificationPermission,
      requestNotificationPermission,
    },
    locale: {getLanguageTags: () => getLocales().map(locale => locale.languageTag)},
    authBrowser: createAuthBrowserAdapter(),
    links: {openUrl: url => Linking.openURL(url), openAppSettings: () => Linking.openSettings()},
    clipboard: {copyText: async text => Clipboard.setString(text)},
    shareSheet: {
      async shareText(message) {
        await Share.share({message});
      },
    },
  };
}
