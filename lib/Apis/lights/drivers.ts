import type {LightOf, LightProtocol, TallyLight} from '../../../types/lights';
import {httpDriver} from './http';
import type {LightDriver} from './lightDriver';
import {tallyArbiterDriver} from './tallyArbiter';
import {tallyCueDriver} from './tallyCue';
import {tslDriver} from './tsl';
import {wledDriver} from './wled';

const DRIVERS: {[Protocol in LightProtocol]: LightDriver<LightOf<Protocol>>} = {
  tallyCue: tallyCueDriver,
  wled: wledDriver,
  http: httpDriver,
  tallyArbiter: tallyArbiterDriver,
  tsl: tslDriver,
};

export function getLightDriver(light: TallyLight): LightDriver<TallyLight> {
  return DRIVERS[light.protocol];
}
