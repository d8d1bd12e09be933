import type {Switcher} from '../../../types/records';
import type {Unsubscribe} from '../../../types/store';
import {ignoreError} from '../../Helpers/appError';
import {isSameEndpoint} from '../../Helpers/hostAddress';
import {findRow, patchRow} from '../../Helpers/rows';
import {observeValue} from '../../Helpers/subscriptions';
import type {CoreServices} from '../coreServices';
import type {ConnectionPool} from './connectionPool';
import {
  findDiscoveredSwitcher,
  isAddressTaken,
  isNameOnly,
  listDiscoveredSwitchers,
  type DiscoveredSwitcher,
} from './discoveredSwitchers';

/** Time for a second switcher's announcement to arrive before the first counts as the only one. */
const AUTO_CONNECT_DELAY_MS = 1000;

type Dependencies = Pick<CoreServices, 'records' | 'discovery'>;

function isConnected(pool: ConnectionPool, switcherId: string): boolean {
  return findRow(pool.getState().entries, switcherId)?.connectionState === 'connected';
}

/**
 * Stores the id that a saved switcher announces, and its new address when it moves. Clears an
 * address that another switcher has taken, because a connection opens before mDNS answers again.
 */
export function trackAddresses(
  {records, discovery}: Dependencies,
  pool: ConnectionPool,
): Unsubscribe {
  function applyAnnouncements(switcher: Switcher): Switcher {
    const devices = listDiscoveredSwitchers(discovery.store.getState().announcements);
    const device = findDiscoveredSwitcher(switcher, devices);
    if (!device) {
      return isAddressTaken(switcher, devices) ? {...switcher, host: ''} : switcher;
    }
    const [uniqueId] = device.uniqueIds;
    if (isSameEndpoint(device, switcher)) {
      const isSameDevice =
        switcher.uniqueId === null
          ? switcher.hardwareId === null || isConnected(pool, switcher.id)
          : device.uniqueIds.includes(switcher.uniqueId);
      return isSameDevice && uniqueId !== switcher.uniqueId ? {...switcher, uniqueId} : switcher;
    }
    // A cached record can be outdated, so it never ends a working connection.
    if (isConnected(pool, switcher.id)) {
      return switcher;
    }
    const isConfirmed = switcher.isConfirmed && !isNameOnly(switcher.uniqueId ?? '');
    return {...switcher, host: device.host, port: device.port, isConfirmed};
  }

  return observeValue(
    [records.store, discovery.store, pool],
    () => [records.store.getState().switchers, discovery.store.getState(), pool.getState()],
    () => {
      if (records.store.getState().switchers.some(row => applyAnnouncements(row) !== row)) {
        // A failed write is repeated at the next announcement.
        records
          .updateRecords(({switchers}) => ({switchers: switchers.map(applyAnnouncements)}))
          .catch(ignoreError);
      }
    },
  );
}

/** Stores the device's identity when a connection starts, and `lastSeen` also when it is lost. */
export function trackLastSeen({records}: Dependencies, pool: ConnectionPool): Unsubscribe {
  return pool.subscribe(({entries}, previous) => {
    for (const {id, connection, connectionState} of entries) {
      const wasConnected = findRow(previous.entries, id)?.connectionState === 'connected';
      if (wasConnected !== (connectionState === 'connected')) {
        const {productName: model, hardwareId} = connection.store.getState();
        const changes = {
          lastSeen: new Date().toISOString(),
          ...(!wasConnected && {model, hardwareId}),
        };
        records
          .updateRecords(({switchers}) => ({switchers: patchRow(switchers, id, changes)}))
          .catch(ignoreError);
      }
    }
  });
}

/**
 * Reports the only discovered switcher while none is saved. Once one has been saved it reports
 * nothing more, so a switcher that the user removes does not come straight back.
 */
export function watchForOnlySwitcher(
  {records, discovery}: Dependencies,
  onFound: (device: DiscoveredSwitcher) => void,
): Unsubscribe {
  let hasSavedSwitcher = false;
  const listCandidates = (): DiscoveredSwitcher[] => {
    hasSavedSwitcher ||= records.store.getState().switchers.length > 0;
    return hasSavedSwitcher
      ? []
      : listDiscoveredSwitchers(discovery.store.getState().announcements);
  };
  return observeValue(
    [records.store, discovery.store],
    () => listCandidates().length === 1,
    hasOneCandidate => {
      if (hasOneCandidate) {
        const timer = setTimeout(() => onFound(listCandidates()[0]), AUTO_CONNECT_DELAY_MS);
        return () => clearTimeout(timer);
      }
    },
  );
}
