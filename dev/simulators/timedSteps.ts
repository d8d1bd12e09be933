import type {StoreApi} from 'zustand/vanilla';
import {combineUnsubscribes, observeValue} from '../../lib/Helpers/subscriptions';
import type {Unsubscribe} from '../../types/store';

type TimedStep<State> = [
  isActive: (state: State) => boolean,
  intervalMs: number,
  getChanges: (state: State) => Partial<State>,
];

/** Applies each step every `intervalMs` for as long as the state satisfies its `isActive`. */
export function startTimedSteps<State>(
  store: StoreApi<State>,
  steps: TimedStep<State>[],
): Unsubscribe {
  return combineUnsubscribes(
    steps.map(([isActive, intervalMs, getChanges]) =>
      observeValue(
        [store],
        () => isActive(store.getState()),
        shouldRun => {
          if (shouldRun) {
            const timer = setInterval(() => store.setState(getChanges), intervalMs);
            return () => clearInterval(timer);
          }
        },
      ),
    ),
  );
}
