import {NativeModules} from 'react-native';
import type {LiveActivityContent} from '../../types/adapters/feedback';

interface CommonMethods {
  /** The IPv4 address on Wi-Fi or Ethernet, even while mobile data is the default route. */
  getLocalAddress(): Promise<string | null | undefined>;
  clearWebsiteData(): Promise<void>;
}

interface IosMethods {
  startActivity(content: LiveActivityContent): Promise<void>;
  updateActivity(content: LiveActivityContent): Promise<void>;
  endActivity(): Promise<void>;
  startBackgroundAudio(): Promise<void>;
  stopBackgroundAudio(): Promise<void>;
}

interface AndroidMethods {
  /** `timingsMs` alternates pauses and pulses, starting with a pause. */
  playVibration(timingsMs: number[]): void;
  setWifiLock(isHeld: boolean): void;
}

/** The app's own native module: TallyCueModule.swift and TallyCueModule.kt. */
export const tallyCueModule: CommonMethods & IosMethods & AndroidMethods =
  NativeModules.TallyCueModule;
