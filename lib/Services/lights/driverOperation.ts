import type {CallContext, UnreachableCause, UnreachableResult} from '../../../types/lights';
import {UnreachableError, type DriverContext} from '../../Apis/lights/lightDriver';
import {getErrorCode} from '../../Helpers/appError';
import {runWithTimeout} from '../../Helpers/timing';

const LIGHT_TIMEOUT_MS = 2000;

function getUnreachableCause(error: unknown): UnreachableCause | null {
  if (error instanceof UnreachableError) {
    return error.unreachableCause;
  }
  switch (getErrorCode(error)) {
    case 'connectionRefused':
      return 'refused';
    case 'responseTooLarge':
      return 'wrongProtocol';
    case 'keychainFailed':
      return 'wrongLogin';
    default:
      return null;
  }
}

/** Applies the timeout to `operation`, and turns every failure into a result with its cause. */
export async function runDriverOperation<Result>(
  context: CallContext,
  operation: (driverContext: DriverContext) => Promise<Result>,
  parentSignal?: AbortSignal,
): Promise<Result | UnreachableResult> {
  let likelyCause: UnreachableCause = 'noAnswer';
  const setLikelyCause = (cause: UnreachableCause): void => {
    likelyCause = cause;
  };
  try {
    return await runWithTimeout(
      LIGHT_TIMEOUT_MS,
      signal => operation({...context, signal, setLikelyCause}),
      parentSignal,
    );
  } catch (error) {
    return {status: 'unreachable', cause: getUnreachableCause(error) ?? likelyCause};
  }
}
