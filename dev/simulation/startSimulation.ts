import {createMdnsRegistry, type MdnsRegistry} from '../network/mdnsRegistry';
import type {SimulatorHost} from '../network/simulatorHost';
import {startLightSimulation, type LightSimulation} from './lightSimulation';
import type {SimulationPart} from './panelCard';
import {startPlatformSimulation, type PlatformSimulation} from './platformSimulation';
import {SAMPLE_DESTINATION_CARDS} from './sampleDestinations';
import {startSwitcherSimulation, type SwitcherSimulation} from './switcherSimulation';

/** Every device and platform that the app talks to. */
export interface Simulation extends SimulationPart {
  mdns: MdnsRegistry;
  switchers: SwitcherSimulation;
  lights: LightSimulation;
  platforms: PlatformSimulation;
}

export async function startSimulation(host: SimulatorHost): Promise<Simulation> {
  const mdns = createMdnsRegistry();
  const switchers = await startSwitcherSimulation(host, mdns);
  const lights = await startLightSimulation(host, mdns);
  const platforms = await startPlatformSimulation(host, switchers.getEncoderOutputs);
  const parts = [switchers, lights, platforms];
  return {
    mdns,
    switchers,
    lights,
    platforms,
    getPanelCards: () => [
      ...parts.flatMap(part => part.getPanelCards()),
      ...SAMPLE_DESTINATION_CARDS,
    ],
    stopSimulation: () => parts.forEach(part => part.stopSimulation()),
  };
}
