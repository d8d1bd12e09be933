import type {ErrorCode} from '../../../types/errors';
import {AppError, getErrorCode} from '../../Helpers/appError';
import {getBackoffDelayMs, waitForDelay} from '../../Helpers/timing';
import type {PhoneStatusService} from '../phoneStatus';

const MAX_RETRY_COUNT = 4;

/** Repeats `operation` while it rejects with `platformUnavailable` and the phone is online. */
export async function runWithRetries<Result>(
  phoneStatus: PhoneStatusService,
  operation: () => Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  for (let retryIndex = 0; ; retryIndex++) {
    try {
      return await operation();
    } catch (error) {
      if (getErrorCode(error) !== 'platformUnavailable' || retryIndex === MAX_RETRY_COUNT) {
        throw error;
      }
      if (!phoneStatus.store.getState().hasInternet) {
        throw new AppError('noInternet', 'request failed while hasInternet is false');
      }
    }
    await waitForDelay(getBackoffDelayMs(retryIndex), signal);
  }
}

/** Returns a rejection handler that runs `recover` for `code` and rethrows any other error. */
export function recoverFrom<Result>(
  code: ErrorCode,
  recover: () => Result,
): (error: unknown) => Result {
  return error => {
    if (getErrorCode(error) !== code) {
      throw error;
    }
    return recover();
  };
}
