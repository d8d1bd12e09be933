import type {ReadonlyStore} from '../../../types/store';
import type {CoreServices} from '../coreServices';
import type {DeviceServices} from '../devices/deviceServices';
import type {PlatformServices} from '../platforms/platformServices';
import {createDestinationService, type DestinationService} from './destinations';
import {createEncoderMonitor, type EncoderMonitorState} from './encoderMonitor';
import {createStreamControlService, type StreamControlService} from './streamControl';

export interface StreamServices {
  destinations: DestinationService;
  encoderMonitor: ReadonlyStore<EncoderMonitorState>;
  streamControl: StreamControlService;
}

export function createStreamServices(
  services: CoreServices & DeviceServices & PlatformServices,
): StreamServices {
  const destinations = createDestinationService(services);
  return {
    destinations,
    encoderMonitor: createEncoderMonitor(services, destinations),
    streamControl: createStreamControlService(services, destinations),
  };
}
