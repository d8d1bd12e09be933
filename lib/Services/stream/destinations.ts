import {v4 as createUuid} from 'uuid';
import type {Destination} from '../../../types/records';
import type {StreamSettings} from '../../../types/switcher';
import {AppError, ignoreError} from '../../Helpers/appError';
import {findRow, patchRow, removeRow, upsertRow} from '../../Helpers/rows';
import {maskStreamKey, splitServerUrl} from '../../Helpers/streamSettings';
import type {CoreServices} from '../coreServices';
import type {PlatformServices} from '../platforms/platformServices';
import type {DestinationValues} from './destinationSchema';

export interface DestinationService {
  getActiveDestination(): Destination | null;
  /** Rejects with `streamKeyMissing` when the keychain has no key for `destination`. */
  readStreamSettings(destination: Destination): Promise<StreamSettings>;
  /** The first destination becomes the active one. */
  saveDestination(values: DestinationValues, destinationId?: string): Promise<void>;
  selectDestination(destinationId: string): Promise<void>;
  moveDestination(destinationId: string, targetIndex: number): Promise<void>;
  markKeyUsed(destination: Destination): Promise<void>;
  /** An account has one destination, so deleting that signs the account out. */
  deleteDestination(destinationId: string): Promise<void>;
}

const NO_KEY = {keyRef: null, maskedKey: null, isKeyUsed: false};

export function sortDestinations(destinations: Destination[]): Destination[] {
  return [...destinations].sort((first, second) => first.order - second.order);
}

/** Removes a key that was entered both in its field and at the end of the URL. */
function removeKeyFromUrl(serverUrl: string, streamKey: string | null): string {
  const parts = splitServerUrl(serverUrl);
  return parts && parts.streamKey === streamKey ? parts.serverUrl : serverUrl;
}

export function createDestinationService({
  records,
  preferences,
  accounts,
}: Pick<
  CoreServices & PlatformServices,
  'records' | 'preferences' | 'accounts'
>): DestinationService {
  const findDestination = (destinationId: string | null): Destination | null =>
    findRow(records.store.getState().destinations, destinationId);

  const getActiveDestination = (): Destination | null =>
    findDestination(preferences.store.getState().activeDestinationId);

  const readKey = async (destination: Destination): Promise<string | null> =>
    destination.keyRef && records.getSecret(destination.keyRef);

  async function selectDestination(activeDestinationId: string): Promise<void> {
    if (preferences.store.getState().activeDestinationId !== activeDestinationId) {
      await preferences.updatePreferences({activeDestinationId});
    }
  }

  return {
    getActiveDestination,
    selectDestination,
    async readStreamSettings(destination) {
      const streamKey = await readKey(destination);
      if (!streamKey) {
        throw new AppError('streamKeyMissing', `destination ${destination.id} has no stored key`);
      }
      return {serviceName: destination.label, serverUrl: destination.serverUrl, streamKey};
    },
    async saveDestination({streamKey, ...values}, id = createUuid()) {
      const previous = findDestination(id);
      const isKeyUsed = previous?.isKeyUsed === true && (await readKey(previous)) === streamKey;
      await records.updateRecords(({destinations}, addSecret) => ({
        destinations: upsertRow(destinations, {
          id,
          accountId: null,
          order: Math.max(-1, ...destinations.map(({order}) => order)) + 1,
          ...NO_KEY,
          ...findRow(destinations, id),
          ...values,
          serverUrl: removeKeyFromUrl(values.serverUrl, streamKey),
          ...(values.serverUrl === '' && NO_KEY),
          ...(streamKey !== null && {
            keyRef: addSecret(streamKey),
            maskedKey: maskStreamKey(streamKey),
            isKeyUsed,
          }),
        }),
      }));
      if (!getActiveDestination()) {
        // The row is saved. Reporting this failure would invite a second Save and a duplicate.
        await selectDestination(id).catch(ignoreError);
      }
    },
    moveDestination: (destinationId, targetIndex) =>
      records.updateRecords(({destinations}) => {
        const ids = removeRow(sortDestinations(destinations), destinationId).map(({id}) => id);
        ids.splice(Math.max(targetIndex, 0), 0, destinationId);
        const orderById = new Map(ids.map((id, index) => [id, index]));
        return {
          destinations: destinations.map(row => {
            const order = orderById.get(row.id) ?? row.order;
            return order === row.order ? row : {...row, order};
          }),
        };
      }),
    async markKeyUsed({id, kind, isKeyUsed}) {
      if (kind === 'perSession' && !isKeyUsed) {
        await records.updateRecords(({destinations}) => ({
          destinations: patchRow(destinations, id, {isKeyUsed: true}),
        }));
      }
    },
    deleteDestination(destinationId) {
      const accountId = findDestination(destinationId)?.accountId;
      return accountId
        ? accounts.signOutAccount(accountId)
        : records.updateRecords(({destinations}) => ({
            destinations: removeRow(destinations, destinationId),
          }));
    },
  };
}
