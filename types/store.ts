import type {StoreApi} from 'zustand/vanilla';

export type Unsubscribe = () => void;

/** A store that only its owning service writes. */
export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;
