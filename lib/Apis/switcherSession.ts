import type {
  ConnectionFault,
  StreamSettings,
  SwitcherCommand,
  SwitcherSnapshot,
} from '../../types/switcher';
import type {Endpoint, SwitcherTransport} from '../../types/transport';

/** A command that is unacknowledged for this long ends its session and is not transmitted again. */
export const COMMAND_TIMEOUT_MS = 2000;

export type DeviceStatus = Omit<SwitcherSnapshot, 'connectionState' | 'connectionFault'>;

export interface SessionEnd {
  reason: 'unanswered' | 'failed' | ConnectionFault;
  /** Time since the last hello, which counts towards the backoff. */
  idleMs?: number;
}

/** No handler runs before `OpenSession` returns, after `onEnd` or after `closeSession`. */
export interface SessionOptions {
  target: Endpoint;
  transport: SwitcherTransport;
  /** Lowers the hello rate for a host that has never answered. */
  isSearching: boolean;
  /** Never decreases, and includes the time for which the app was suspended. */
  getTimeMs(): number;
  getNextSettingsRevision(): number;
  /** The device sent something that shows it is reachable. */
  onActivity(): void;
  /** Runs when the initial state is complete, and then at most once per packet or TCP chunk. */
  onStatus(status: DeviceStatus): void;
  /** The session has closed itself. */
  onEnd(end: SessionEnd): void;
}

/**
 * One connection attempt and, if it succeeds, the connection until it ends. The first four methods
 * require that `onStatus` has run. Pending promises reject when the session ends.
 */
export interface SwitcherSession {
  /** Resolves on delivery. */
  sendCommand(command: SwitcherCommand): Promise<void>;
  /** Resolves on delivery, which does not show that the device has accepted `settings`. */
  writeStreamSettings(settings: StreamSettings): Promise<void>;
  hasStreamSettings(settings: StreamSettings): boolean;
  /** Resolves after a round trip that changes nothing on the device. */
  probeDevice(): Promise<void>;
  closeSession(): void;
}

export type OpenSession = (options: SessionOptions) => SwitcherSession;
