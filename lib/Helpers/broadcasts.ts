import type {Broadcast} from '../../types/platforms';
import type {Destination} from '../../types/records';

/** Keeps a broadcast that was created just before midnight from counting as another day's. */
const SAME_DAY_TOLERANCE_MS = 60 * 60000;
const MAX_SHOW_DURATION_MS = 12 * 60 * 60000;

/** An account has exactly one destination. */
export function findAccountDestination(
  destinations: Destination[],
  accountId?: string,
): Destination | null {
  return destinations.find(destination => destination.accountId === accountId) ?? null;
}

export function isBroadcastOpen({state}: Pick<Broadcast, 'state'>): boolean {
  return state !== 'complete' && state !== 'failed';
}

/**
 * The broadcast that the account created, chose or found last. While it is bound and open, the
 * account's destination holds its key. Earlier rows exist only while their end is pending.
 */
export function findCurrentBroadcast(
  broadcasts: Broadcast[],
  accountId?: string | null,
): Broadcast | null {
  return broadcasts.filter(broadcast => broadcast.accountId === accountId).pop() ?? null;
}

export function findOpenBroadcast(
  broadcasts: Broadcast[],
  accountId?: string | null,
): Broadcast | null {
  const broadcast = findCurrentBroadcast(broadcasts, accountId);
  return broadcast && isBroadcastOpen(broadcast) ? broadcast : null;
}

/** A live broadcast counts only as a leftover, so that Resume asks nothing during a show. */
export function isPlannedForAnotherDay(
  {state, scheduledAt, createdAt}: Broadcast,
  now: Date,
): boolean {
  const plannedDate = new Date(scheduledAt ?? createdAt);
  const elapsedMs = now.getTime() - plannedDate.getTime();
  return (
    plannedDate.toDateString() !== now.toDateString() &&
    (state === 'live'
      ? elapsedMs > MAX_SHOW_DURATION_MS
      : Math.abs(elapsedMs) > SAME_DAY_TOLERANCE_MS)
  );
}
