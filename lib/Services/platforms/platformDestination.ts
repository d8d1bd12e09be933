import type {Ingest} from '../../../types/platforms';
import type {Destination} from '../../../types/records';
import {findAccountDestination} from '../../Helpers/broadcasts';
import {maskStreamKey} from '../../Helpers/streamSettings';
import type {RecordService} from '../records';

/** Returns `destinations` with `ingest` stored in the account's destination. */
export function applyIngest(
  destinations: Destination[],
  accountId: string,
  {serverUrl, streamKey}: Ingest,
  addSecret: (secret: string) => string,
): Destination[] {
  return destinations.map(destination =>
    destination.accountId === accountId
      ? {
          ...destination,
          serverUrl,
          keyRef: addSecret(streamKey),
          maskedKey: maskStreamKey(streamKey),
        }
      : destination,
  );
}

export async function isIngestStored(
  records: RecordService,
  accountId: string,
  ingest: Ingest,
): Promise<boolean> {
  const destination = findAccountDestination(records.store.getState().destinations, accountId);
  const streamKey = destination?.keyRef && (await records.getSecret(destination.keyRef));
  return destination?.serverUrl === ingest.serverUrl && streamKey === ingest.streamKey;
}
