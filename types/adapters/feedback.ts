import type {Unsubscribe} from '../store';
import type {TallyState} from '../switcher';

/** Each cue has the sound file `assets/sounds/cue_<name>.wav`. */
export const CUE_NAMES = ['program', 'preview', 'off', 'lost', 'call'] as const;

export type CueName = (typeof CUE_NAMES)[number];

export interface SoundAdapter {
  /** Stops the cue that is playing, if any. */
  playSound(cueName: CueName): void;
}

/** iOS ignores `durationMs`: its pulses last about 400 ms. */
export interface VibrationPulse {
  /** Pause between the end of the previous pulse and the start of this one. */
  delayMs: number;
  durationMs: number;
}

export type HapticName = 'tick' | 'success' | 'warning' | 'error';

export interface VibrationAdapter {
  /** Full-strength vibration that also runs while the screen is locked. Replaces a running one. */
  playVibration(pulses: readonly VibrationPulse[]): void;
  /** Touch feedback; foreground only. */
  playHaptic(hapticName: HapticName): void;
}

export type NotificationId = 'tally' | 'call';
export type NotificationActionId = 'stopLockedTally' | 'dismissCall';

/** A notification never sounds or vibrates. One with the same `id` replaces the previous one. */
export interface LocalNotification {
  id: NotificationId;
  channelName: string;
  title: string;
  body: string;
  /** Selects the coloured icon. */
  tallyState?: TallyState;
  action?: {id: NotificationActionId; label: string};
  /** Removes the notification after this time, where `supportsTimeout` is true. */
  timeoutMs?: number;
}

export interface NotificationAdapter {
  /**
   * True where the system honours `timeoutMs` and replaces a notification silently (Android).
   * Elsewhere each `showNotification` lights the screen again.
   */
  supportsTimeout: boolean;
  /** A scheduled notification with the same `id` stays scheduled throughout. */
  showNotification(notification: LocalNotification): Promise<void>;
  /** Delivered even if the process has ended. Replaces a scheduled one with the same `id`. */
  scheduleNotification(notification: LocalNotification, delayMs: number): Promise<void>;
  /** Removes the shown and the scheduled notification. */
  cancelNotification(id: NotificationId): Promise<void>;
  subscribeToActions(listener: (actionId: NotificationActionId) => void): Unsubscribe;
}

export interface LiveActivityContent {
  tallyState: TallyState;
  inputName: string;
  stateLabel: string;
  /** Drawn with the unknown state once `staleAfterMs` has passed without an update. */
  staleLabel: string;
  staleAfterMs: number;
}

export interface LiveActivityAdapter {
  /** Foreground only. Ends any existing activity first. */
  startActivity(content: LiveActivityContent): Promise<void>;
  updateActivity(content: LiveActivityContent): Promise<void>;
  /** Also ends an activity left by a terminated process. */
  endActivity(): Promise<void>;
}

export interface FeedbackAdapters {
  sound: SoundAdapter;
  vibration: VibrationAdapter;
  notifications: NotificationAdapter;
  /** `null` on Android. */
  liveActivity: LiveActivityAdapter | null;
}
