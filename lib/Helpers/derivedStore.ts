import {createStore} from 'zustand/vanilla';
import type {ReadonlyStore} from '../../types/store';
import {observeValue} from './subscriptions';

/** Holds `getState()`, which is computed again whenever one of `stores` changes. */
export function createDerivedStore<State>(
  stores: ReadonlyStore<unknown>[],
  getState: () => State,
): ReadonlyStore<State> {
  const store = createStore(getState);
  observeValue(stores, getState, state => store.setState(state, true));
  return store;
}
