import type {Ingest} from '../../../types/platforms';
import type {Destination} from '../../../types/records';
import {maskStreamKey} from '../../Helpers/streamSettings';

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
