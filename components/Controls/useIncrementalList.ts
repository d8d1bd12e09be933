import {useDeferredValue} from 'react';

const FIRST_FRAME_ITEM_COUNT = 8;

/** Returns the first items for a screen's first frame, and all of them in a background render. */
export function useIncrementalList<Item>(items: Item[]): Item[] {
  return items.slice(0, useDeferredValue(Infinity, FIRST_FRAME_ITEM_COUNT));
}
