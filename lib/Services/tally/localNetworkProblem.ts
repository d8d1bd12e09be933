import {createStore} from 'zustand/vanilla';
import type {ReadonlyStore} from '../../../types/store';
import {observeValue} from '../../Helpers/subscriptions';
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

  const store = createStore(getProblem);
  observeValue([permissions.store, phoneStatus.store, ...devices], getProblem, store.setState);
  return store;
}
