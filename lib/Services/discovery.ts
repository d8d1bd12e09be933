import {createStore} from 'zustand/vanilla';
import {
  MDNS_SERVICE_TYPES,
  type MdnsAdapter,
  type MdnsService,
  type MdnsServiceType,
} from '../../types/adapters/network';
import type {ReadonlyStore, Unsubscribe} from '../../types/store';
import {isSameEndpoint} from '../Helpers/hostAddress';
import {removeRow, upsertRow} from '../Helpers/rows';
import {combineUnsubscribes} from '../Helpers/subscriptions';
import type {LifecycleService} from './lifecycle';
import type {PhoneStatusService} from './phoneStatus';

const ID_KEY_BY_SERVICE_TYPE: Record<MdnsServiceType, string> = {
  '_blackmagic._tcp': 'unique id',
  '_switcher_ctrl._udp': 'unique id',
  '_wled._tcp': 'mac',
  '_tally-arbiter._tcp': 'uuid',
  '_tallycue._udp': 'id',
};

export interface Announcement extends MdnsService {
  /** The full instance name. */
  id: string;
  /** Identifies the device across address changes. Without a TXT id, it is the instance name. */
  uniqueId: string;
}

export interface DiscoveryService {
  /** A repeated announcement replaces its entry with a new object. */
  store: ReadonlyStore<{announcements: Announcement[]}>;
  findAnnouncement(uniqueId?: string | null): Announcement | null;
}

export function createDiscoveryService({
  mdns,
  lifecycle,
  phoneStatus,
}: {
  mdns: MdnsAdapter;
  lifecycle: LifecycleService;
  phoneStatus: PhoneStatusService;
}): DiscoveryService {
  const store = createStore<{announcements: Announcement[]}>(() => ({announcements: []}));

  function browseServiceType(serviceType: MdnsServiceType): Unsubscribe {
    return mdns.browseServices(serviceType, {
      onResolved(service) {
        const id = `${service.instanceName}.${serviceType}`;
        const uniqueId = service.txt[ID_KEY_BY_SERVICE_TYPE[serviceType]] || id;
        // A device that loses power sends no goodbye, and its address can be reassigned.
        const isOutdated = (entry: Announcement): boolean =>
          entry.id !== id &&
          entry.serviceType === serviceType &&
          (entry.uniqueId === uniqueId || isSameEndpoint(entry, service));
        store.setState(({announcements}) => ({
          announcements: upsertRow(
            announcements.filter(entry => !isOutdated(entry)),
            {...service, id, uniqueId},
          ),
        }));
      },
      onRemoved: instanceName =>
        store.setState(({announcements}) => ({
          announcements: removeRow(announcements, `${instanceName}.${serviceType}`),
        })),
    });
  }

  function startBrowsing(): Unsubscribe {
    return combineUnsubscribes([
      ...MDNS_SERVICE_TYPES.map(browseServiceType),
      () => store.setState({announcements: []}),
    ]);
  }

  lifecycle.registerTask(() => {
    let stopBrowsing = startBrowsing();
    // A suspended browser misses removals and is not restarted by the system.
    const unsubscribe = phoneStatus.subscribeToNetworkResume(() => {
      stopBrowsing();
      stopBrowsing = startBrowsing();
    });
    return combineUnsubscribes([unsubscribe, () => stopBrowsing()]);
  });

  return {
    store,
    findAnnouncement: uniqueId =>
      store.getState().announcements.find(entry => entry.uniqueId === uniqueId) ?? null,
  };
}
