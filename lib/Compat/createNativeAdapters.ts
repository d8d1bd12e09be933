import {Platform} from 'react-native';
import type {Adapters} from '../../types/adapters';
import {createLiveActivityAdapter} from './feedback/liveActivity';
import {createNotificationAdapter} from './feedback/notifications';
import {createSoundAdapter} from './feedback/sound';
import {createVibrationAdapter} from './feedback/vibration';
import {sendHttpRequest} from './network/httpClient';
import {createMdnsAdapter} from './network/mdns';
import {createNetworkStateAdapter} from './network/networkState';
import {openTcpSocket} from './network/tcpSocket';
import {openUdpSocket} from './network/udpSocket';
import {openWebSocket} from './network/webSocket';
import {createKeychainAdapter} from './persistence/keychain';
import {preferencesAdapter} from './persistence/preferences';
import {createSqliteAdapter} from './persistence/sqlite';
import {createSystemAdapters} from './system/systemAdapters';
import {tallyCueModule} from './tallyCueModule';
import AndroidDateTimePicker from './views/AndroidDateTimePicker';
import IosDateTimePicker from './views/IosDateTimePicker';
import WebPageView from './views/WebPageView';

export function createNativeAdapters(): Adapters {
  const isIos = Platform.OS === 'ios';
  return {
    network: {
      transport: {openUdpSocket, openTcpSocket, openWebSocket, sendHttpRequest},
      mdns: createMdnsAdapter(),
      networkState: createNetworkStateAdapter(),
    },
    storage: {
      sqlite: createSqliteAdapter(),
      keychain: createKeychainAdapter(),
      preferences: preferencesAdapter,
      websiteData: {clearWebsiteData: () => tallyCueModule.clearWebsiteData()},
    },
    feedback: {
      sound: createSoundAdapter(),
      vibration: createVibrationAdapter(),
      notifications: createNotificationAdapter(),
      liveActivity: isIos ? createLiveActivityAdapter() : null,
    },
    system: createSystemAdapters(),
    views: {WebPageView, DateTimePicker: isIos ? IosDateTimePicker : AndroidDateTimePicker},
  };
}
