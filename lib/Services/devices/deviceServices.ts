import {createStore} from 'zustand/vanilla';
import type {Adapters} from '../../../types/adapters';
import type {ReadonlyStore} from '../../../types/store';
import {EMPTY_SNAPSHOT} from '../../Helpers/switcherSnapshot';
import type {CoreServices} from '../coreServices';
import type {ActiveDevice} from './activeDevice';

export interface DeviceServices {
  /** The device that switches and reports tally. */
  activeSwitcher: ReadonlyStore<ActiveDevice>;
  /** The device that streams. */
  activeEncoder: ReadonlyStore<ActiveDevice>;
}

export function createDeviceServices(_adapters: Adapters, _core: CoreServices): DeviceServices {
  const store = createStore<ActiveDevice>(() => ({
    switcher: null,
    connection: null,
    snapshot: EMPTY_SNAPSHOT,
    knownInputs: [],
  }));
  return {activeSwitcher: store, activeEncoder: store};
}
