import type {ReadonlyStore} from '../../../types/store';
import {createDerivedStore} from '../../Helpers/derivedStore';
import type {DeviceServices} from '../devices/deviceServices';
import type {PhoneStatusService} from '../phoneStatus';
import type {PermissionService} from './permissions';

export type LocalNetworkProblem = 'permissionDenied' | 'noLocalNetwork' | null;

/** A device that answers disproves what the system reports about the permission and the network. */
export function createLocalNetworkProblemStore({
  permissions,
  phoneStatus,
  activeSwitcher,
  activeEncoder,
}: Pick<DeviceServices, 'activeSwitcher' | 'activeEncoder'> & {
  permissions: PermissionService;
  phoneStatus: PhoneStatusService;
}): ReadonlyStore<LocalNetworkProblem> {
  const devices = [activeSwitcher, activeEncoder];

  function getProblem(): LocalNetworkProblem {
    if (devices.some(device => device.getState().snapshot.connectionState === 'connected')) {
      return null;
    }
    if (permissions.store.getState().localNetwork === 'denied') {
      return 'permissionDenied';
    }
    return phoneStatus.store.getState().hasLocalNetwork ? null : 'noLocalNetwork';
  }

  return createDerivedStore([permissions.store, phoneStatus.store, ...devices], getProblem);
}
