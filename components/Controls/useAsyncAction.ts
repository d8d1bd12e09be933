import {useCallback, useEffect, useRef, useState} from 'react';
import {getErrorCode} from '../../lib/Helpers/appError';
import type {ErrorCode} from '../../types/errors';

interface ActionState {
  isPending: boolean;
  /** The failure of the last run. A cancellation is not a failure. */
  errorCode: ErrorCode | null;
}

export interface AsyncAction extends ActionState {
  /** Ignored while a run is pending. `signal` aborts on `cancelAction` and on unmount. */
  runAction(action: (signal: AbortSignal) => Promise<unknown>): Promise<void>;
  cancelAction(): void;
}

export function useAsyncAction(): AsyncAction {
  const [state, setState] = useState<ActionState>({isPending: false, errorCode: null});
  const controllerRef = useRef<AbortController | null>(null);

  const runAction = useCallback<AsyncAction['runAction']>(async action => {
    if (controllerRef.current) {
      return;
    }
    controllerRef.current = new AbortController();
    setState({isPending: true, errorCode: null});
    let errorCode: ErrorCode | null = null;
    try {
      await action(controllerRef.current.signal);
    } catch (error) {
      errorCode = getErrorCode(error);
    }
    controllerRef.current = null;
    setState({isPending: false, errorCode: errorCode === 'cancelled' ? null : errorCode});
  }, []);

  const cancelAction = useCallback(() => controllerRef.current?.abort(), []);
  useEffect(() => cancelAction, [cancelAction]);

  return {...state, runAction, cancelAction};
}
