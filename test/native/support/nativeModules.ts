/**
 * Registers a mock for the native side of each library, so that the library's own JavaScript runs.
 * Import this file before any module that loads a library.
 */
import {DeviceEventEmitter, NativeModules} from 'react-native';

const createMethods = (...names: string[]) =>
  Object.fromEntries(names.map(name => [name, jest.fn(async () => {})]));

const createEmitterMethods = (...names: string[]) =>
  createMethods('addListener', 'removeListeners', ...names);

export const nativeModules = Object.assign(NativeModules, {
  TallyCueModule: createMethods(
    'getLocalAddress',
    'clearWebsiteData',
    'startActivity',
    'updateActivity',
    'endActivity',
    'startBackgroundAudio',
    'stopBackgroundAudio',
    'playVibration',
    'setWifiLock',
  ),
  UdpSockets: createMethods('createSocket', 'bind', 'send', 'close'),
  TcpSockets: createEmitterMethods('connect', 'setNoDelay', 'write', 'end', 'destroy'),
  RNZeroconf: createMethods(
    'scan',
    'stop',
    'registerService',
    'unregisterService',
    'checkLocalNetworkAccess',
  ),
  RNCNetInfo: {
    ...createEmitterMethods('configure'),
    getCurrentState: async () => ({type: 'wifi', isConnected: true, details: {}}),
  },
  SQLite: createMethods('open', 'backgroundExecuteSqlBatch'),
  RNKeychainManager: createMethods(
    'setGenericPasswordForOptions',
    'getGenericPasswordForOptions',
    'resetGenericPasswordForOptions',
    'getAllGenericPasswordServices',
  ),
  RNAsyncStorage: createMethods('legacy_multiGet', 'legacy_multiSet', 'legacy_clear'),
  RNSound: {
    ...createEmitterMethods('setCategory', 'play', 'stop'),
    getDirectories: () => ({MainBundlePath: '/TallyCue.app'}),
    prepare: jest.fn((_path, _key, _options, callback) => callback(null, {duration: 1})),
  },
  RNHapticFeedback: createMethods('trigger'),
  NotifeeApiModule: {
    ...createEmitterMethods(
      'createChannel',
      'setNotificationCategories',
      'displayNotification',
      'createTriggerNotification',
      'cancelNotification',
      'cancelTriggerNotification',
      'cancelAllNotificationsWithIds',
      'getNotificationSettings',
      'requestPermission',
    ),
    ANDROID_API_LEVEL: 36,
  },
  RNBackgroundActions: createEmitterMethods('start', 'stop'),
  RNAppAuth: createMethods('authorize'),
  RNCClipboard: createEmitterMethods('setString'),
  ReactNativeKCKeepAwake: createMethods('activate', 'deactivate'),
  RNLocalize: {getLocales: () => [{languageTag: 'en-GB'}]},
  RNCWebViewModule: createMethods('shouldStartLoadWithLockIdentifier'),
  RNGetRandomValues: {
    getRandomBase64: byteCount => require('node:crypto').randomBytes(byteCount).toString('base64'),
  },
});

export function emitNativeEvent(eventName: string, payload: unknown) {
  DeviceEventEmitter.emit(eventName, payload);
}

export function encodeBase64(data) {
  return Buffer.from(data).toString('base64');
}

export async function flushPromises() {
  await jest.advanceTimersByTimeAsync(0);
}

// In a development build, react-native-udp logs every bind and close.
jest.spyOn(console, 'log').mockImplementation();

beforeEach(() => {
  jest.clearAllMocks();
  // `setImmediate` carries the native callbacks and the SQLite library's queue.
  jest.useFakeTimers({doNotFake: ['setImmediate', 'nextTick']});
});
