import type {ReadonlyStore} from '../../../types/store';
import type {CoreServices} from '../coreServices';
import type {DeviceServices} from '../devices/deviceServices';
import type {PlatformServices} from '../platforms/platformServices';
import {createBroadcastEndingService, type BroadcastEndingService} from './broadcastEnding';
import {startBroadcastMonitor} from './broadcastMonitor';
import {createBroadcastSteps} from './broadcastSteps';
import {createDestinationService, type DestinationService} from './destinations';
import {createEncoderMonitor, type EncoderMonitorState} from './encoderMonitor';
import {createStreamControlService, type StreamControlService} from './streamControl';

export interface StreamServices {
  destinations: DestinationService;
  encoderMonitor: ReadonlyStore<EncoderMonitorState>;
  streamControl: StreamControlService;
  broadcastEnding: BroadcastEndingService;
}

export function createStreamServices(
  services: CoreServices & DeviceServices & PlatformServices,
): StreamServices {
  const destinations = createDestinationService(services);
  const encoderMonitor = createEncoderMonitor(services, destinations);
  const broadcastEnding = createBroadcastEndingService(services, encoderMonitor);
  const streamControl = createStreamControlService(
    services,
    destinations,
    createBroadcastSteps(services),
    broadcastEnding,
  );
  const streamServices = {destinations, encoderMonitor, streamControl, broadcastEnding};
  services.lifecycle.registerTask(() => startBroadcastMonitor({...services, ...streamServices}));
  return streamServices;
}
