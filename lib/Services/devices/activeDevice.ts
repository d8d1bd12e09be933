import {createStore} from 'zustand/vanilla';
import type {Switcher} from '../../../types/records';
import type {ReadonlyStore} from '../../../types/store';
import type {SwitcherConnection, SwitcherInput, SwitcherSnapshot} from '../../../types/switcher';
import {observeValue} from '../../Helpers/subscriptions';
import {EMPTY_SNAPSHOT} from '../../Helpers/switcherSnapshot';

/** With no device chosen, `switcher` and `connection` are `null` and the snapshot is empty. */
export interface ActiveDevice {
  switcher: Switcher | null;
  connection: SwitcherConnection | null;
  snapshot: SwitcherSnapshot;
  /** The inputs that this device reported last. Unlike the snapshot's, they outlast a lost link. */
  knownInputs: SwitcherInput[];
}

/** Follows the device that `selectDevice` returns whenever one of `stores` changes. */
export function createActiveDeviceStore(
  stores: ReadonlyStore<unknown>[],
  selectDevice: () => Pick<ActiveDevice, 'switcher' | 'connection'>,
): ReadonlyStore<ActiveDevice> {
  const store = createStore<ActiveDevice>(() => ({
    switcher: null,
    connection: null,
    snapshot: EMPTY_SNAPSHOT,
    knownInputs: EMPTY_SNAPSHOT.inputs,
  }));

  observeValue(stores, selectDevice, ({switcher, connection}) => {
    function publishSnapshot(snapshot: SwitcherSnapshot): void {
      const previous = store.getState();
      const keepsInputs =
        snapshot.connectionState !== 'connected' && previous.switcher?.id === switcher?.id;
      const knownInputs = keepsInputs ? previous.knownInputs : snapshot.inputs;
      store.setState({switcher, connection, snapshot, knownInputs});
    }
    publishSnapshot(connection?.store.getState() ?? EMPTY_SNAPSHOT);
    return connection?.store.subscribe(publishSnapshot);
  });

  return store;
}
