import type {MdnsServiceType} from '../../../types/adapters/network';
import type {LightProtocol, TallyLight} from '../../../types/lights';
import {MAX_NAME_LENGTH} from '../../Helpers/textInput';
import type {Announcement} from '../discovery';

export type LightAddress = Pick<TallyLight, 'protocol' | 'host' | 'port' | 'uniqueId'>;

interface AnnouncedLight extends LightAddress {
  /** The id of the announcement. */
  id: string;
  name: string;
}

const PROTOCOL_BY_SERVICE_TYPE: Partial<Record<MdnsServiceType, LightProtocol>> = {
  '_tallycue._udp': 'tallyCue',
  '_wled._tcp': 'wled',
  '_tally-arbiter._tcp': 'tallyArbiter',
};

function filterByProtocol(announcements: Announcement[], protocol: LightProtocol): Announcement[] {
  return announcements.filter(entry => PROTOCOL_BY_SERVICE_TYPE[entry.serviceType] === protocol);
}

export function findAnnouncementAt(
  {protocol, host, port}: LightAddress,
  announcements: Announcement[],
): Announcement | undefined {
  return filterByProtocol(announcements, protocol).find(
    entry => entry.host === host && entry.port === port,
  );
}

/**
 * Returns `light` at its announced address, or at its saved one while it is not announced.
 * Returns `null` when another light announces that saved address.
 */
export function resolveLight(light: TallyLight, announcements: Announcement[]): TallyLight | null {
  if (!light.uniqueId) {
    return light;
  }
  const announcement = filterByProtocol(announcements, light.protocol).find(
    entry => entry.uniqueId === light.uniqueId,
  );
  if (announcement) {
    return {...light, host: announcement.host, port: announcement.port};
  }
  return findAnnouncementAt(light, announcements) ? null : light;
}

export function listAnnouncedLights(announcements: Announcement[]): AnnouncedLight[] {
  return announcements.flatMap(({id, serviceType, instanceName, host, port, uniqueId}) => {
    const protocol = PROTOCOL_BY_SERVICE_TYPE[serviceType];
    const name = Array.from(instanceName).slice(0, MAX_NAME_LENGTH).join('');
    return protocol ? {id, name, protocol, host, port, uniqueId} : [];
  });
}

/** Omits this phone and saved lights. A Tally Arbiter server stays, since it has many lights. */
export function listAddableLights(
  announcements: Announcement[],
  savedLights: TallyLight[],
  phoneId: string | null,
): AnnouncedLight[] {
  const savedIds = savedLights
    .filter(light => light.protocol !== 'tallyArbiter')
    .map(light => light.uniqueId ?? findAnnouncementAt(light, announcements)?.uniqueId);
  const omittedIds = new Set([phoneId, ...savedIds]);
  return listAnnouncedLights(announcements).filter(light => !omittedIds.has(light.uniqueId));
}
