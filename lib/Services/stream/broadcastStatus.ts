import type {Broadcast, Ingest, PlatformAccount} from '../../../types/platforms';
import type {Destination, StoredRecords} from '../../../types/records';
import type {EncoderState} from '../../../types/switcher';
import {findAccountDestination, findOpenBroadcast} from '../../Helpers/broadcasts';
import {findRow} from '../../Helpers/rows';
import type {ActiveDevice} from '../devices/activeDevice';
import type {BroadcastReportState} from '../platforms/broadcastReports';
import type {EncoderMonitorState} from './encoderMonitor';

/** How a YouTube account's open broadcast relates to the active encoder. */
export interface BroadcastStatus {
  account: PlatformAccount;
  destination: Destination;
  broadcast: Broadcast | null;
  isLive: boolean;
  /** The encoder holds the destination's key, or did when it was last connected. */
  isKeyHeld: boolean;
  /** False when the encoder's key is known to belong to another account or server. */
  mayOwnKey: boolean;
}

/**
 * `notLive`: video is sent, but no broadcast is live. `unconfirmed`: video is sent, and YouTube has
 * not reported recently. The other values describe a live broadcast: its encoder is idle, runs
 * without delivering video to it, or is not connected.
 */
export type BroadcastMismatch =
  | 'notLive'
  | 'unconfirmed'
  | 'encoderStopped'
  | 'noVideo'
  | 'encoderUnknown';

export function listBroadcastStatuses(
  {accounts, destinations, broadcasts}: StoredRecords,
  {lastHeldDestinationIds}: EncoderMonitorState,
): BroadcastStatus[] {
  return accounts.flatMap(account => {
    const destination = findAccountDestination(destinations, account.id);
    if (account.platform !== 'youtube' || !destination) {
      return [];
    }
    const broadcast = findOpenBroadcast(broadcasts, account.id);
    const isKeyHeld = lastHeldDestinationIds.includes(destination.id);
    const mayOwnKey =
      isKeyHeld ||
      lastHeldDestinationIds
        .map(id => findRow(destinations, id))
        .every(row => row?.accountId === null && row.serverUrl === destination.serverUrl);
    return {
      account,
      destination,
      broadcast,
      isLive: broadcast?.state === 'live',
      isKeyHeld,
      mayOwnKey,
    };
  });
}

/** `encoderState` is `null` while the encoder's state or key is unknown. */
export function getBroadcastMismatch(
  {account, broadcast, isLive, isKeyHeld}: BroadcastStatus,
  encoderState: EncoderState | null,
  {confirmedAccountIds}: BroadcastReportState,
): BroadcastMismatch | null {
  if (isKeyHeld && encoderState === 'streaming') {
    if (!confirmedAccountIds.includes(account.id)) {
      return 'unconfirmed';
    }
    return isLive ? null : 'notLive';
  }
  if (!isLive || broadcast?.isEndPending) {
    return null;
  }
  if (!encoderState) {
    return 'encoderUnknown';
  }
  return encoderState === 'idle' || encoderState === 'stopping' ? 'encoderStopped' : 'noVideo';
}

/** True when the encoder could be feeding a live broadcast that this phone does not know. */
export function needsBroadcastLookup({
  account,
  isLive,
  isKeyHeld,
  mayOwnKey,
}: BroadcastStatus): boolean {
  return account.status === 'connected' && mayOwnKey && !(isLive && isKeyHeld);
}

/**
 * Returns a test for the key that `device` holds now, or `null` if it holds none. The test fails
 * for every key once the device's settings change.
 */
export function createKeyMatcher({
  connection,
  snapshot: {stream},
}: ActiveDevice): ((ingest: Ingest) => boolean) | null {
  if (!connection || !stream?.maskedKey) {
    return null;
  }
  return ingest =>
    connection.store.getState().stream?.settingsRevision === stream.settingsRevision &&
    connection.hasStreamSettings({...ingest, serviceName: ''});
}

/** A broadcast that is live with the encoder's key must be ended before another is prepared. */
export function canReplaceBroadcast({broadcast, isLive, isKeyHeld}: BroadcastStatus): boolean {
  return !(isLive && isKeyHeld && !broadcast?.isEndPending);
}
