import type {Switcher} from '../../../types/records';
import type {DeviceIdentity} from '../../../types/switcher';
import {ignoreError} from '../../Helpers/appError';
import {isSameEndpoint} from '../../Helpers/hostAddress';
import {runWithTimeout, waitForState} from '../../Helpers/timing';
import type {Announcement, DiscoveryService} from '../discovery';
import {isAddressTaken, listDiscoveredSwitchers} from './discoveredSwitchers';

/** Time from the start of a session after which mDNS counts as blocked. */
const ANNOUNCEMENT_TIMEOUT_MS = 2000;

/** The model decides only without an id, because a firmware update can rename the product. */
export function isSavedDevice({hardwareId, model}: Switcher, identity: DeviceIdentity): boolean {
  return hardwareId === null
    ? model === null || model === identity.productName
    : hardwareId === identity.hardwareId;
}

/** A record of the other service type has an unrelated id, and so decides nothing. */
function isAddressIdentified(switcher: Switcher, announcements: Announcement[]): boolean {
  const devices = listDiscoveredSwitchers(announcements);
  const uniqueIds = devices.find(device => isSameEndpoint(device, switcher))?.uniqueIds ?? [];
  return uniqueIds.some(id => id === switcher.uniqueId) || isAddressTaken(switcher, devices);
}

/**
 * An ATEM before firmware 9 differs from another of its model only in its mDNS record, which can
 * arrive after the handshake. The connection pool closes the connection if that record is another's.
 */
export async function waitForAnnouncement(
  switcher: Switcher,
  sessionAgeMs: number,
  discovery: DiscoveryService,
): Promise<void> {
  const timeoutMs = ANNOUNCEMENT_TIMEOUT_MS - Math.max(0, sessionAgeMs);
  if (switcher.hardwareId === null && switcher.uniqueId !== null && timeoutMs > 0) {
    await runWithTimeout(timeoutMs, signal =>
      waitForState(
        discovery.store,
        ({announcements}) => isAddressIdentified(switcher, announcements),
        signal,
      ),
    ).catch(ignoreError);
  }
}
