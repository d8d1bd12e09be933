import type {Broadcast} from '../../../types/platforms';
import type {Destination, StoredRecords} from '../../../types/records';
import {AppError, ignoreError} from '../../Helpers/appError';
import {findOpenBroadcast, isPlannedForAnotherDay} from '../../Helpers/broadcasts';
import {findRow} from '../../Helpers/rows';
import {runWithTimeout, waitForState} from '../../Helpers/timing';
import type {CoreServices} from '../coreServices';
import type {DeviceServices} from '../devices/deviceServices';
import {OPTIONAL_REQUEST_TIMEOUT_MS} from '../platforms/platformKeys';
import type {PlatformServices} from '../platforms/platformServices';

export type BroadcastQuestion =
  | {type: 'signIn'}
  | {type: 'createBroadcast'; accountId: string}
  | {type: 'confirmBroadcast'; broadcast: Broadcast};

/** The YouTube steps of Go Live, in order. They do nothing for another destination. */
export interface BroadcastSteps {
  getQuestion(destination: Destination): BroadcastQuestion | null;
  /** Runs after the key has been refreshed and before the encoder starts. */
  prepareBroadcast(destination: Destination, signal: AbortSignal): Promise<Broadcast | null>;
  /** Resolves when YouTube reports `broadcast` as live. The caller aborts `signal` afterwards. */
  startBroadcast(broadcast: Broadcast, signal: AbortSignal): Promise<void>;
}

/** False for a live broadcast, which resumes with the encoder alone. */
export function needsYouTubeToStart(
  {accounts, broadcasts}: StoredRecords,
  destination: Destination | null,
): boolean {
  const account = findRow(accounts, destination?.accountId);
  return (
    account?.platform === 'youtube' && findOpenBroadcast(broadcasts, account.id)?.state !== 'live'
  );
}

export function createBroadcastSteps({
  records,
  phoneStatus,
  activeEncoder,
  broadcasts,
}: Pick<
  CoreServices & DeviceServices & PlatformServices,
  'records' | 'phoneStatus' | 'activeEncoder' | 'broadcasts'
>): BroadcastSteps {
  async function rejectWhenEncoderStops(signal: AbortSignal): Promise<never> {
    await waitForState(activeEncoder, ({snapshot}) => snapshot.stream?.state === 'idle', signal);
    throw new AppError('encoderStoppedEarly', 'the encoder stopped before the broadcast was live');
  }

  /** A failed check does not keep the encoder from starting. */
  async function requireUnusedStream(
    broadcast: Broadcast,
    parentSignal: AbortSignal,
  ): Promise<void> {
    const isInUse = await runWithTimeout(
      OPTIONAL_REQUEST_TIMEOUT_MS,
      signal => broadcasts.isStreamInUse(broadcast, signal),
      parentSignal,
    ).catch(ignoreError);
    if (isInUse) {
      throw new AppError(
        'otherBroadcastLive',
        `stream ${broadcast.remoteStreamId} has another live broadcast`,
      );
    }
  }

  return {
    getQuestion(destination) {
      const state = records.store.getState();
      const account = findRow(state.accounts, destination.accountId);
      const broadcast = findOpenBroadcast(state.broadcasts, destination.accountId);
      if (account && needsYouTubeToStart(state, destination)) {
        if (!phoneStatus.store.getState().hasInternet) {
          throw new AppError('noInternet', 'hasInternet is false');
        }
        if (account.status === 'needsReauth') {
          return {type: 'signIn'};
        }
        if (!broadcast) {
          return {type: 'createBroadcast', accountId: account.id};
        }
      }
      return broadcast && isPlannedForAnotherDay(broadcast, new Date())
        ? {type: 'confirmBroadcast', broadcast}
        : null;
    },

    async prepareBroadcast({accountId}, signal) {
      const state = records.store.getState();
      const account = findRow(state.accounts, accountId);
      if (account?.platform !== 'youtube') {
        return null;
      }
      const broadcast = findOpenBroadcast(state.broadcasts, accountId);
      if (account.status === 'needsReauth' && broadcast?.state !== 'live') {
        throw new AppError('needsReauth', `account ${accountId} has status needsReauth`);
      }
      if (!broadcast?.remoteStreamId) {
        throw new AppError(
          broadcast ? 'platformUnavailable' : 'broadcastClosed',
          `account ${accountId} has no open, bound broadcast`,
        );
      }
      // An earlier broadcast that is still live on the same stream would show the new video too.
      for (const row of state.broadcasts) {
        if (
          row !== broadcast &&
          row.isEndPending &&
          row.remoteStreamId === broadcast.remoteStreamId
        ) {
          await broadcasts.completeBroadcast(row, signal);
        }
      }
      if (broadcast.state !== 'live') {
        await requireUnusedStream(broadcast, signal);
      }
      return broadcast;
    },

    startBroadcast: (broadcast, signal) =>
      Promise.race([
        broadcasts.transitionToLive(broadcast, signal),
        rejectWhenEncoderStops(signal),
      ]),
  };
}
