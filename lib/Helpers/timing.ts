import type {ReadonlyStore, Unsubscribe} from '../../types/store';
import {AppError, ignoreError} from './appError';

const BACKOFF_DELAYS_MS = [500, 1000, 2000, 4000];

export function getBackoffDelayMs(retryIndex: number): number {
  return BACKOFF_DELAYS_MS[Math.min(retryIndex, BACKOFF_DELAYS_MS.length - 1)];
}

/**
 * Waits until `subscribe` calls `resolve` or `reject`, or rejects with `cancelled` when `signal`
 * aborts. The function that `subscribe` returns runs after every outcome.
 */
export async function waitForEvent<Result>(
  subscribe: (resolve: (result: Result) => void, reject: (error: unknown) => void) => Unsubscribe,
  signal?: AbortSignal,
): Promise<Result> {
  const cleanups: Unsubscribe[] = [];
  try {
    return await new Promise<Result>((resolve, reject) => {
      const handleAbort = (): void => reject(new AppError('cancelled', 'signal was aborted'));
      if (signal?.aborted) {
        return handleAbort();
      }
      signal?.addEventListener('abort', handleAbort);
      cleanups.push(() => signal?.removeEventListener('abort', handleAbort));
      cleanups.push(subscribe(resolve, reject));
    });
  } finally {
    cleanups.forEach(cleanUp => cleanUp());
  }
}

/** Stops waiting when `signal` aborts. The work behind `promise` continues. */
export function waitForPromise<Result>(
  promise: Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  promise.catch(ignoreError);
  return waitForEvent<Result>((resolve, reject) => {
    promise.then(resolve, reject);
    return () => {};
  }, signal);
}

export function waitForDelay(delayMs: number, signal?: AbortSignal): Promise<void> {
  return waitForEvent<void>(resolve => {
    const timer = setTimeout(resolve, delayMs);
    return () => clearTimeout(timer);
  }, signal);
}

/** Resolves with the first state, the current one included, that satisfies `predicate`. */
export function waitForState<State>(
  store: ReadonlyStore<State>,
  predicate: (state: State) => boolean,
  signal?: AbortSignal,
): Promise<State> {
  return waitForEvent<State>(resolve => {
    const checkState = (state: State): void => {
      if (predicate(state)) {
        resolve(state);
      }
    };
    checkState(store.getState());
    return store.subscribe(checkState);
  }, signal);
}

/**
 * Rejects with `timeout` after `timeoutMs`, or with `cancelled` when `parentSignal` aborts, even if
 * `operation` ignores its signal. That signal aborts after every outcome, success included.
 */
export function runWithTimeout<Result>(
  timeoutMs: number,
  operation: (signal: AbortSignal) => Promise<Result>,
  parentSignal?: AbortSignal,
): Promise<Result> {
  return waitForEvent<Result>((resolve, reject) => {
    const controller = new AbortController();
    operation(controller.signal).then(resolve, reject);
    const timer = setTimeout(
      () => reject(new AppError('timeout', `operation exceeded timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, parentSignal);
}

/** React Native's `AbortSignal` has no such method. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new AppError('cancelled', 'signal was aborted');
  }
}
