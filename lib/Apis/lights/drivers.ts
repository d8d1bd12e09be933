import type {LightOf, LightProtocol, TallyLight} from '../../../types/lights';
import type {LightDriver} from './lightDriver';
import {tallyCueDriver} from './tallyCue';

const DRIVERS: {[Protocol in LightProtocol]?: LightDriver<LightOf<Protocol>>} = {
  tallyCue: tallyCueDriver,
};

export function getLightDriver(light: TallyLight): LightDriver<TallyLight> {
  return DRIVERS[light.protocol]!;
}
