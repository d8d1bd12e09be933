import type {MdnsServiceType} from '../../../types/adapters/network';
import type {Switcher} from '../../../types/records';
import type {Endpoint} from '../../../types/transport';
import {isSameEndpoint} from '../../Helpers/hostAddress';
import {MAX_NAME_LENGTH} from '../../Helpers/textInput';
import type {Announcement} from '../discovery';

const CURRENT_SERVICE_TYPE: MdnsServiceType = '_switcher_ctrl._udp';
const NAME_NAMESPACE = 'name';

export interface DiscoveredSwitcher extends Endpoint {
  name: string;
  /**
   * `<namespace>/<id>`, most durable first. A switcher has a different id under each service type,
   * so the type is the namespace. One without a TXT id is known only by its name.
   */
  uniqueIds: string[];
}

function getNamespace(uniqueId: string): string {
  return uniqueId.split('/')[0];
}

/** Another switcher of the same model has the same default name. */
export function isNameOnly(uniqueId: string): boolean {
  return getNamespace(uniqueId) === NAME_NAMESPACE;
}

/** Newer firmware drops the older service type. */
function getDurabilityRank(uniqueId: string): number {
  return [CURRENT_SERVICE_TYPE, '_blackmagic._tcp', NAME_NAMESPACE].indexOf(getNamespace(uniqueId));
}

function isSwitcherAnnouncement({serviceType, txt}: Announcement): boolean {
  return (
    serviceType === CURRENT_SERVICE_TYPE ||
    (serviceType === '_blackmagic._tcp' && txt.class === 'AtemSwitcher')
  );
}

/** Merges the announcements of both service types by address. */
export function listDiscoveredSwitchers(announcements: Announcement[]): DiscoveredSwitcher[] {
  const devices: DiscoveredSwitcher[] = [];
  for (const announcement of announcements.filter(isSwitcherAnnouncement)) {
    const {id, uniqueId, serviceType, instanceName, host, port} = announcement;
    let device = devices.find(candidate => isSameEndpoint(candidate, announcement));
    if (!device) {
      const name = Array.from(instanceName).slice(0, MAX_NAME_LENGTH).join('');
      device = {name, host, port, uniqueIds: []};
      devices.push(device);
    }
    if (uniqueId !== id) {
      device.uniqueIds.push(`${serviceType}/${uniqueId}`);
    }
    if (uniqueId === id || serviceType === CURRENT_SERVICE_TYPE) {
      device.uniqueIds.push(`${NAME_NAMESPACE}/${id}`);
    }
    device.uniqueIds.sort((first, second) => getDurabilityRank(first) - getDurabilityRank(second));
  }
  return devices;
}

/** True when `device` announces a different id in the namespace of `uniqueId`. */
function hasConflictingId({uniqueId}: Switcher, device: DiscoveredSwitcher): boolean {
  return (
    uniqueId !== null &&
    !device.uniqueIds.includes(uniqueId) &&
    device.uniqueIds.some(candidate => getNamespace(candidate) === getNamespace(uniqueId))
  );
}

/** Matches by id, then by address, and by name only when there is no other switcher to confuse. */
export function findDiscoveredSwitcher(
  switcher: Switcher,
  devices: DiscoveredSwitcher[],
): DiscoveredSwitcher | undefined {
  const uniqueId = switcher.uniqueId ?? '';
  const deviceById = devices.find(device => device.uniqueIds.includes(uniqueId));
  const deviceByAddress = devices.find(
    device => isSameEndpoint(device, switcher) && !hasConflictingId(switcher, device),
  );
  if (isNameOnly(uniqueId)) {
    return deviceByAddress ?? (devices.length === 1 ? deviceById : undefined);
  }
  return deviceById ?? deviceByAddress;
}

export function isAddressTaken(switcher: Switcher, devices: DiscoveredSwitcher[]): boolean {
  const ownDevice = findDiscoveredSwitcher(switcher, devices);
  return devices.some(device => device !== ownDevice && isSameEndpoint(device, switcher));
}

export function listUnsavedSwitchers(
  announcements: Announcement[],
  switchers: Switcher[],
): DiscoveredSwitcher[] {
  const devices = listDiscoveredSwitchers(announcements);
  const savedDevices = switchers.map(switcher => findDiscoveredSwitcher(switcher, devices));
  return devices.filter(device => !savedDevices.includes(device));
}
