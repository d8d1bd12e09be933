import {shallow} from 'zustand/vanilla/shallow';
import type {ReadonlyStore, Unsubscribe} from '../../types/store';

export function combineUnsubscribes(unsubscribes: Unsubscribe[]): Unsubscribe {
  return () => unsubscribes.forEach(unsubscribe => unsubscribe());
}

/**
 * Runs `effect` with `getValue()` now, and again whenever one of `stores` changes that value by
 * shallow comparison. A function that `effect` returns runs before the next call and on unsubscribe.
 * A change that `effect` itself causes is handled after it returns.
 */
export function observeValue<Value>(
  stores: ReadonlyStore<unknown>[],
  getValue: () => Value,
  effect: (value: Value) => Unsubscribe | void,
): Unsubscribe {
  let current: {value: Value} | null = null;
  let cleanUp: Unsubscribe | void;
  let isUpdating = false;

  const updateValue = (): void => {
    if (isUpdating) {
      return;
    }
    isUpdating = true;
    try {
      for (let value = getValue(); !current || !shallow(current.value, value); value = getValue()) {
        current = {value};
        cleanUp?.();
        cleanUp = effect(value);
      }
    } finally {
      isUpdating = false;
    }
  };

  const unsubscribes = stores.map(store => store.subscribe(updateValue));
  updateValue();
  return combineUnsubscribes([...unsubscribes, () => cleanUp?.()]);
}
