import type {StoreApi} from 'zustand/vanilla';
import type {
  CueName,
  HapticName,
  LiveActivityContent,
  LocalNotification,
  VibrationPulse,
} from '../../types/adapters/feedback';

export type FeedbackEvent =
  | {type: 'sound'; cueName: CueName}
  | {type: 'vibration'; pulses: readonly VibrationPulse[]}
  | {type: 'haptic'; hapticName: HapticName}
  | {type: 'clipboard' | 'share' | 'link'; text: string}
  | {type: 'appSettings' | 'websiteDataCleared'};

/** What a test or the panel sets. */
export interface PhoneConditions {
  hasWifi: boolean;
  hasInternet: boolean;
  allowsLocalNetwork: boolean;
  allowsNotifications: boolean;
  isLocked: boolean;
}

/** The conditions, and the effects of the app's adapter calls. */
export interface PhoneState extends PhoneConditions {
  feedbackEvents: FeedbackEvent[];
  notifications: LocalNotification[];
  liveActivity: (LiveActivityContent & {isStale: boolean}) | null;
  isBackgroundTaskRunning: boolean;
  isKeptAwake: boolean;
}

export type PhoneStore = StoreApi<PhoneState>;

export const INITIAL_PHONE_STATE: PhoneState = {
  hasWifi: true,
  hasInternet: true,
  allowsLocalNetwork: true,
  allowsNotifications: true,
  isLocked: false,
  feedbackEvents: [],
  notifications: [],
  liveActivity: null,
  isBackgroundTaskRunning: false,
  isKeptAwake: false,
};

export function recordFeedback(store: PhoneStore, event: FeedbackEvent): void {
  store.setState(({feedbackEvents}) => ({feedbackEvents: [...feedbackEvents, event]}));
}
