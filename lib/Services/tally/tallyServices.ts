import type {Adapters} from '../../../types/adapters';
import type {CoreServices} from '../coreServices';
import type {DeviceServices} from '../devices/deviceServices';
import type {LightServices} from '../lights/lightServices';

export interface TallyServices {}

export function createTallyServices(
  _adapters: Adapters,
  _services: CoreServices & DeviceServices & LightServices,
): TallyServices {
  return {};
}
