import {createStore} from 'zustand/vanilla';
import type {Platform, PlatformAccount, PlatformApi} from '../../../types/platforms';
import type {Destination} from '../../../types/records';
import type {ReadonlyStore} from '../../../types/store';
import {REQUEST_TIMEOUT_MS} from '../../Apis/platformHttp';
import {AppError} from '../../Helpers/appError';
import {findOpenBroadcast} from '../../Helpers/broadcasts';
import {findRow} from '../../Helpers/rows';
import {runWithTimeout} from '../../Helpers/timing';
import type {PhoneStatusService} from '../phoneStatus';
import type {RecordService} from '../records';
import type {BroadcastSetup} from './broadcastSetup';
import {applyIngest, isIngestStored} from './platformDestination';
import type {TokenService} from './tokens';

/**
 * For requests whose failure Send and Go Live tolerate. On iOS `hasInternet` is also true on a Wi-Fi
 * without an uplink, where requests only time out.
 */
export const OPTIONAL_REQUEST_TIMEOUT_MS = 4000;

interface PlatformKeyState {
  /** Set when the last `refreshKey` fell back to that destination's stored key. */
  fallbackDestinationId: string | null;
}

export interface PlatformKeyService {
  store: ReadonlyStore<PlatformKeyState>;
  /**
   * Resolves with `destination` holding the platform's current key, or with its stored key if the
   * fetch fails. A custom destination is returned unchanged.
   */
  refreshKey(destination: Destination, signal: AbortSignal): Promise<Destination>;
}

export function createPlatformKeyService({
  apis,
  tokens,
  setup,
  records,
  phoneStatus,
}: {
  apis: Record<Platform, PlatformApi>;
  tokens: TokenService;
  setup: BroadcastSetup;
  records: RecordService;
  phoneStatus: PhoneStatusService;
}): PlatformKeyService {
  const store = createStore<PlatformKeyState>(() => ({fallbackDestinationId: null}));

  async function fetchKey(
    {id, platform, channelId}: PlatformAccount,
    signal: AbortSignal,
  ): Promise<void> {
    // On a network without an uplink, the request would only fail at its timeout.
    if (!phoneStatus.store.getState().hasInternet) {
      throw new AppError('noInternet', 'hasInternet is false');
    }
    const broadcast = findOpenBroadcast(records.store.getState().broadcasts, id);
    if (broadcast && (await setup.refreshBroadcastKey(broadcast, signal))) {
      return;
    }
    const ingest = await tokens.runAuthorized(
      id,
      context => apis[platform].getChannelIngest(context, channelId),
      signal,
    );
    if (!(await isIngestStored(records, id, ingest))) {
      await records.updateRecords(({broadcasts, destinations}, addSecret) =>
        findOpenBroadcast(broadcasts, id)
          ? {}
          : {destinations: applyIngest(destinations, id, ingest, addSecret)},
      );
    }
  }

  return {
    store,
    async refreshKey(destination, signal) {
      const account = findRow(records.store.getState().accounts, destination.accountId);
      const getStoredRow = (): Destination =>
        findRow(records.store.getState().destinations, destination.id) ?? destination;
      store.setState({fallbackDestinationId: null});
      if (!account) {
        return destination;
      }
      const {keyRef} = getStoredRow();
      const hasStoredKey = Boolean(keyRef && (await records.getSecret(keyRef)));
      try {
        await runWithTimeout(
          hasStoredKey ? OPTIONAL_REQUEST_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
          fetchSignal => fetchKey(account, fetchSignal),
          signal,
        );
      } catch (error) {
        if (signal.aborted || !hasStoredKey) {
          throw error;
        }
        store.setState({fallbackDestinationId: destination.id});
      }
      return getStoredRow();
    },
  };
}
