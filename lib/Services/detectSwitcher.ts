import type {DeviceIdentity, SwitcherProtocol} from '../../types/switcher';
import type {SwitcherTransport} from '../../types/transport';
import {createMonotonicClock} from '../Helpers/monotonicClock';
import {combineUnsubscribes} from '../Helpers/subscriptions';
import {waitForEvent} from '../Helpers/timing';
import {OPEN_SESSION_BY_PROTOCOL} from './switcherConnection';

export const DEFAULT_PORT_BY_PROTOCOL: Record<SwitcherProtocol, number> = {
  atem: 9910,
  webPresenter: 9977,
};

const PROTOCOLS = Object.keys(DEFAULT_PORT_BY_PROTOCOL) as SwitcherProtocol[];
const DETECTION_TIMEOUT_MS = 2000;

/** The identity is `null` for an ATEM that has no free client slot or did not send its state in time. */
export interface DetectedSwitcher extends DeviceIdentity {
  protocol: SwitcherProtocol;
  port: number;
}

/**
 * Probes both protocols at once, on their default ports when `port` is `null`, and closes both
 * sessions. Resolves `null` after 2 s without an answer; rejects with `cancelled` on `signal`.
 */
export function detectSwitcher(options: {
  host: string;
  port: number | null;
  transport: SwitcherTransport;
  signal?: AbortSignal;
}): Promise<DetectedSwitcher | null> {
  const {host, transport, signal} = options;
  return waitForEvent<DetectedSwitcher | null>(resolve => {
    let partialResult: DetectedSwitcher | null = null;
    const timer = setTimeout(() => resolve(partialResult), DETECTION_TIMEOUT_MS);
    const sessions = PROTOCOLS.map(protocol => {
      const port = options.port ?? DEFAULT_PORT_BY_PROTOCOL[protocol];
      const unnamedResult = {protocol, port, productName: null, hardwareId: null};
      // An ATEM handshake identifies the device, whereas any TCP service can send bytes.
      const isAtem = protocol === 'atem';
      return OPEN_SESSION_BY_PROTOCOL[protocol]({
        target: {host, port},
        transport,
        isSearching: false,
        getTimeMs: createMonotonicClock(),
        getNextSettingsRevision: () => 0,
        onActivity() {
          partialResult = isAtem ? unnamedResult : partialResult;
        },
        onStatus: ({productName, hardwareId, stream}) =>
          (isAtem || stream) && resolve({protocol, port, productName, hardwareId}),
        onEnd: ({reason}) => reason === 'noFreeSlot' && resolve(unnamedResult),
      });
    });
    return combineUnsubscribes([
      () => clearTimeout(timer),
      ...sessions.map(session => session.closeSession),
    ]);
  }, signal);
}
