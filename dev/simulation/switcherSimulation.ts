import type {MdnsRegistry} from '../network/mdnsRegistry';
import type {SimulatorHost} from '../network/simulatorHost';
import type {SimulationPart} from './panelCard';

export interface EncoderOutput {
  serverUrl: string;
  streamKey: string;
}

export interface SwitcherSimulation extends SimulationPart {
  /** Where the encoders are sending video now. */
  getEncoderOutputs(): EncoderOutput[];
}

export async function startSwitcherSimulation(
  _host: SimulatorHost,
  _mdns: MdnsRegistry,
): Promise<SwitcherSimulation> {
  return {getEncoderOutputs: () => [], getPanelCards: () => [], stopSimulation: () => {}};
}
