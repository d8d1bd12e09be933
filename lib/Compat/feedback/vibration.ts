import {Platform, Vibration} from 'react-native';
import {trigger as triggerHaptic} from 'react-native-haptic-feedback';
import type {VibrationAdapter, VibrationPulse} from '../../../types/adapters/feedback';
import {tallyCueModule} from '../tallyCueModule';

const IOS_PULSE_DURATION_MS = 400;

const HAPTIC_TYPES = {
  tick: 'impactMedium',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
} as const;

/** React Native's `Vibration` sets no usage, so Android can drop it while the screen is locked. */
function playAndroidVibration(pulses: readonly VibrationPulse[]): void {
  tallyCueModule.playVibration(pulses.flatMap(({delayMs, durationMs}) => [delayMs, durationMs]));
}

/** React Native's own iOS patterns leave a timer running after `cancel`. */
function createIosVibration(): VibrationAdapter['playVibration'] {
  let timers: ReturnType<typeof setTimeout>[] = [];
  return pulses => {
    timers.forEach(timer => clearTimeout(timer));
    let startMs = -IOS_PULSE_DURATION_MS;
    timers = pulses.map(({delayMs}) => {
      startMs += IOS_PULSE_DURATION_MS + delayMs;
      return setTimeout(() => Vibration.vibrate(), startMs);
    });
  };
}

export function createVibrationAdapter(): VibrationAdapter {
  return {
    playVibration: Platform.OS === 'android' ? playAndroidVibration : createIosVibration(),
    playHaptic: hapticName => triggerHaptic(HAPTIC_TYPES[hapticName]),
  };
}
