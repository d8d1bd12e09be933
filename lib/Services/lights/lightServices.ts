import type {Adapters} from '../../../types/adapters';
import type {CallContext} from '../../../types/lights';
import {selectTallyState} from '../../Helpers/switcherSnapshot';
import type {CoreServices} from '../coreServices';
import type {DeviceServices} from '../devices/deviceServices';
import {createCallReceiverService, type CallReceiverService} from './callReceiver';
import {trackLightAddresses} from './lightAddressTracking';
import {createLightCallService, type LightCallService} from './lightCalls';
import {createLightReachabilityService, type LightReachabilityService} from './lightReachability';
import {createLightService, type LightService} from './lights';

export interface LightServices {
  lights: LightService;
  lightCalls: LightCallService;
  lightReachability: LightReachabilityService;
  callReceiver: CallReceiverService;
}

export function createLightServices(
  {network}: Adapters,
  services: CoreServices & DeviceServices,
): LightServices {
  const {activeSwitcher, phoneStatus, preferences, records} = services;
  const getCallContext = (): CallContext => ({
    transport: network.transport,
    callerName: preferences.store.getState().phoneName,
    localAddress: phoneStatus.store.getState().localAddress,
    getTallyState: inputId => selectTallyState(activeSwitcher.getState().snapshot, inputId),
    getSecret: records.getSecret,
  });
  const dependencies = {...services, getCallContext};
  const lightCalls = createLightCallService(dependencies);
  services.lifecycle.registerTask(() => trackLightAddresses(services));
  return {
    lights: createLightService(dependencies),
    lightCalls,
    lightReachability: createLightReachabilityService({...dependencies, lightCalls}),
    callReceiver: createCallReceiverService({...network, ...services}),
  };
}
