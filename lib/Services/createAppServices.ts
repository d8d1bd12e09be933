import type {Adapters} from '../../types/adapters';
import type {SystemAdapters} from '../../types/adapters/system';
import type {ViewAdapters} from '../../types/adapters/views';
import type {AppConfig} from '../../types/config';
import {createKeyCaptureService, type KeyCaptureService} from './capture/keyCapture';
import {createCoreServices, type CoreServices} from './coreServices';
import {createDeviceServices, type DeviceServices} from './devices/deviceServices';
import {createLightServices, type LightServices} from './lights/lightServices';
import {createPlatformServices, type PlatformServices} from './platforms/platformServices';
import {createStreamServices, type StreamServices} from './stream/streamServices';
import {createTallyServices, type TallyServices} from './tally/tallyServices';

/** Adapters that screens use directly, because no rule applies to them. */
interface ScreenAdapters extends Pick<SystemAdapters, 'links' | 'clipboard' | 'shareSheet'> {
  views: ViewAdapters;
}

export type AppServices = CoreServices &
  DeviceServices &
  LightServices &
  TallyServices &
  PlatformServices &
  StreamServices &
  ScreenAdapters & {keyCapture: KeyCaptureService};

/** Wires the services. Nothing is read or sent before `lifecycle.startApp`. */
export function createAppServices(adapters: Adapters, config: AppConfig): AppServices {
  const {links, clipboard, shareSheet} = adapters.system;
  const core = createCoreServices(adapters, config);
  const base = {...core, ...createDeviceServices(adapters, core)};
  const lights = createLightServices(adapters, base);
  const tally = createTallyServices(adapters, {...base, ...lights});
  const platforms = createPlatformServices(adapters, base);
  const stream = createStreamServices({...base, ...platforms});
  return {
    ...base,
    ...lights,
    ...tally,
    ...platforms,
    ...stream,
    keyCapture: createKeyCaptureService(core, stream.destinations),
    links,
    clipboard,
    shareSheet,
    views: adapters.views,
  };
}
