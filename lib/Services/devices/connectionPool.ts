import {createStore} from 'zustand/vanilla';
import type {Switcher} from '../../../types/records';
import type {ReadonlyStore, Unsubscribe} from '../../../types/store';
import type {ConnectionState, SwitcherConnection} from '../../../types/switcher';
import type {SwitcherTransport} from '../../../types/transport';
import {isSameEndpoint} from '../../Helpers/hostAddress';
import {findRow, removeRow, upsertRow} from '../../Helpers/rows';
import {combineUnsubscribes, observeValue} from '../../Helpers/subscriptions';
import type {CoreServices} from '../coreServices';
import {createSwitcherConnection} from '../switcherConnection';
import {isSavedDevice} from './deviceIdentity';
import {getDevicesByRole} from './deviceRoles';
import {isAddressTaken, listDiscoveredSwitchers} from './discoveredSwitchers';

export interface PoolEntry extends Pick<Switcher, 'id' | 'protocol' | 'host' | 'port'> {
  connection: SwitcherConnection;
  connectionState: ConnectionState;
  stateChangedAtMs: number;
}

export type ConnectionPool = ReadonlyStore<{entries: PoolEntry[]}>;

/** Holds one connection for each device that has a role, and none for the other saved devices. */
export function createConnectionPool(
  transport: SwitcherTransport,
  core: Pick<CoreServices, 'records' | 'preferences' | 'lifecycle' | 'phoneStatus' | 'discovery'>,
): ConnectionPool {
  const {records, preferences, lifecycle, phoneStatus, discovery} = core;
  const store = createStore<{entries: PoolEntry[]}>(() => ({entries: []}));
  const unsubscribeById = new Map<string, Unsubscribe>();

  function listRequiredSwitchers(): Switcher[] {
    const devices = listDiscoveredSwitchers(discovery.store.getState().announcements);
    return Object.values(getDevicesByRole(core))
      .filter(switcher => switcher !== null)
      .filter(switcher => switcher.host !== '' && !isAddressTaken(switcher, devices));
  }

  function openEntry({id, protocol, host, port}: Switcher): void {
    const connection = createSwitcherConnection({
      protocol,
      host,
      port,
      transport,
      isExpectedDevice(identity) {
        const switcher = findRow(records.store.getState().switchers, id);
        return !!switcher && isSavedDevice(switcher, identity);
      },
    });
    const entry = {id, protocol, host, port, connection};
    const unsubscribe = observeValue(
      [connection.store],
      () => connection.store.getState().connectionState,
      connectionState =>
        store.setState(({entries}) => ({
          entries: upsertRow(entries, {...entry, connectionState, stateChangedAtMs: Date.now()}),
        })),
    );
    unsubscribeById.set(id, unsubscribe);
  }

  function closeEntry({id, connection}: PoolEntry): void {
    unsubscribeById.get(id)?.();
    unsubscribeById.delete(id);
    store.setState(({entries}) => ({entries: removeRow(entries, id)}));
    connection.closeConnection();
  }

  function reconcileEntries(switchers: Switcher[]): void {
    for (const entry of store.getState().entries) {
      const switcher = findRow(switchers, entry.id);
      if (switcher?.protocol !== entry.protocol || !isSameEndpoint(switcher, entry)) {
        closeEntry(entry);
      }
    }
    for (const switcher of switchers) {
      if (!unsubscribeById.has(switcher.id)) {
        openEntry(switcher);
      }
    }
  }

  function reconnectEntries(predicate: (entry: PoolEntry) => boolean): void {
    for (const {connection} of store.getState().entries.filter(predicate)) {
      connection.reconnectStaleSession();
    }
  }

  lifecycle.registerTask(() =>
    combineUnsubscribes([
      observeValue(
        [records.store, preferences.store, discovery.store],
        listRequiredSwitchers,
        reconcileEntries,
      ),
      phoneStatus.subscribeToNetworkResume(() => reconnectEntries(() => true)),
      discovery.store.subscribe(({announcements}, previous) => {
        const newAnnouncements = announcements.filter(
          item => !previous.announcements.includes(item),
        );
        reconnectEntries(entry => newAnnouncements.some(item => isSameEndpoint(item, entry)));
      }),
      () => reconcileEntries([]),
    ]),
  );

  return store;
}
