import type {MdnsRegistry} from '../network/mdnsRegistry';
import type {SimulatorHost} from '../network/simulatorHost';
import type {SimulationPart} from './panelCard';

export type LightSimulation = SimulationPart;

export async function startLightSimulation(
  _host: SimulatorHost,
  _mdns: MdnsRegistry,
): Promise<LightSimulation> {
  return {getPanelCards: () => [], stopSimulation: () => {}};
}
