import type {Adapters} from '../../../types/adapters';
import type {ReadonlyStore} from '../../../types/store';
import type {CoreServices} from '../coreServices';
import type {DeviceServices} from '../devices/deviceServices';
import type {LightServices} from '../lights/lightServices';
import {createLocalNetworkProblemStore, type LocalNetworkProblem} from './localNetworkProblem';
import {createPermissionService, type PermissionService} from './permissions';

export interface TallyServices {
  permissions: PermissionService;
  localNetworkProblem: ReadonlyStore<LocalNetworkProblem>;
}

export function createTallyServices(
  {system}: Adapters,
  services: CoreServices & DeviceServices & LightServices,
): TallyServices {
  const permissions = createPermissionService(system.permissions, services);
  const localNetworkProblem = createLocalNetworkProblemStore({...services, permissions});
  return {permissions, localNetworkProblem};
}
