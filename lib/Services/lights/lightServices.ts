import type {Adapters} from '../../../types/adapters';
import type {CoreServices} from '../coreServices';
import type {DeviceServices} from '../devices/deviceServices';

export interface LightServices {}

export function createLightServices(
  _adapters: Adapters,
  _services: CoreServices & DeviceServices,
): LightServices {
  return {};
}
