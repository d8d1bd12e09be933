import type {Adapters} from '../../../types/adapters';
import type {CoreServices} from '../coreServices';
import type {DeviceServices} from '../devices/deviceServices';

export interface PlatformServices {}

export function createPlatformServices(
  _adapters: Adapters,
  _services: CoreServices & DeviceServices,
): PlatformServices {
  return {};
}
