import {maskStreamKey} from '../../lib/Helpers/streamSettings';

export const SERVER_URL = 'rtmp://example.test/live';
export const STREAM_KEY = 'abcd-efgh-1a2b';

export function createSwitcherRow({host, port}, changes = {}) {
  return {
    id: 'switcher',
    name: 'Hall',
    protocol: 'atem' as const,
    model: null,
    hardwareId: null,
    host,
    port,
    uniqueId: null,
    isConfirmed: true,
    lastSeen: null,
    ...changes,
  };
}

export function createDestinationRow(addSecret, {streamKey = STREAM_KEY, ...changes} = {}) {
  return {
    id: 'destination',
    label: 'Own server',
    kind: 'fixed' as const,
    accountId: null,
    serverUrl: SERVER_URL,
    keyRef: addSecret(streamKey),
    maskedKey: maskStreamKey(streamKey),
    isKeyUsed: false,
    captureUrl: null,
    order: 0,
    ...changes,
  };
}

/** Options for `openApp`: the simulated ATEM and one destination, both active. */
export function createShowSetup(simulation, preferences = {}) {
  return {
    preferences: {activeSwitcherId: 'switcher', activeDestinationId: 'destination', ...preferences},
    records: (_records, addSecret) => ({
      switchers: [createSwitcherRow(simulation.switchers.atem)],
      destinations: [createDestinationRow(addSecret)],
    }),
  };
}
