import {createStore} from 'zustand/vanilla';
import type {ReadonlyStore, Unsubscribe} from '../../../types/store';
import {ignoreError} from '../../Helpers/appError';
import {combineUnsubscribes, observeValue} from '../../Helpers/subscriptions';

/** The system withdraws a colour that the process has not refreshed for this long. */
export const EXPIRY_MS = 15000;

const REFRESH_INTERVAL_MS = 5000;
/** Android drops notification updates above about five per second, the last one included. */
const MIN_UPDATE_INTERVAL_MS = 500;

/** `observeValue`, throttled: a change passes at once, and a burst ends with its latest value. */
export function observeThrottledValue<Value>(
  stores: ReadonlyStore<unknown>[],
  getValue: () => Value,
  effect: (value: Value) => Unsubscribe | void,
): Unsubscribe {
  const throttle = createStore<{value: Value} | null>(() => null);
  let timer: ReturnType<typeof setTimeout>;
  const unsubscribe = observeValue(
    [...stores, throttle],
    () => (throttle.getState() ?? {value: getValue()}).value,
    value => {
      throttle.setState({value});
      timer = setTimeout(() => throttle.setState(null), MIN_UPDATE_INTERVAL_MS);
      return effect(value);
    },
  );
  return combineUnsubscribes([unsubscribe, () => clearTimeout(timer)]);
}

/** Runs `sendUpdate` now and then periodically, which also repeats a rejected update. */
export function startRefreshing(sendUpdate: () => Promise<void>): Unsubscribe {
  const refreshContent = (): Promise<void> => sendUpdate().catch(ignoreError);
  const timer = setInterval(refreshContent, REFRESH_INTERVAL_MS);
  refreshContent();
  return () => clearInterval(timer);
}
