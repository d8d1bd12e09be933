import {DEFAULT_CALL_PORT, type LightProtocolOptions, type TallyLight} from '../../types/lights';
import type {MdnsRegistry} from '../network/mdnsRegistry';
import type {MountedSimulator, MountOptions, SimulatorHost} from '../network/simulatorHost';
import type {LampColor, LightSimulator} from '../simulators/lights/lightSimulator';
import {
  createTallyCueSimulator,
  type TallyCueSimulator,
} from '../simulators/lights/tallyCueSimulator';
import type {PanelCard, PanelControl, SimulationPart} from './panelCard';

const CSS_COLORS: Record<LampColor, string | null> = {
  off: null,
  white: '#FFFFFF',
  amber: '#FFC233',
  red: '#D40F1E',
  green: '#17C653',
};

/** `light` is the record that reaches the simulator, assigned to input 1. */
type MountedLight<Simulator = LightSimulator> = Simulator & MountedSimulator & {light: TallyLight};

export interface LightSimulation extends SimulationPart {
  tallyCue: MountedLight<TallyCueSimulator>;
}

function createLightCard(
  {light, link, getLampColor, getCallCount}: MountedLight,
  sampleValues: Record<string, string> = {},
  controls: PanelControl[] = [],
): PanelCard {
  const {isPlugged} = link.getState();
  const togglePlug = (): void => link.setState({isPlugged: !isPlugged});
  return {
    title: light.name,
    group: 'Lights',
    lampColor: isPlugged ? CSS_COLORS[getLampColor()] : null,
    statusLines: [`Calls shown: ${getCallCount()}`],
    controlRows: [
      [{label: 'Plugged in', type: 'switch', isOn: isPlugged, runAction: togglePlug}, ...controls],
    ],
    sampleValues: Object.entries({Address: `${light.host}:${light.port}`, ...sampleValues}).map(
      ([label, value]) => ({label, value}),
    ),
  };
}

export async function startLightSimulation(
  simulatorHost: SimulatorHost,
  _mdns: MdnsRegistry,
): Promise<LightSimulation> {
  async function mountLight<Simulator extends LightSimulator>(
    name: string,
    simulator: Simulator,
    mountOptions: MountOptions,
    options: LightProtocolOptions,
  ): Promise<MountedLight<Simulator>> {
    const mounted = await simulatorHost.mountSimulator(simulator.handlers, mountOptions);
    const {host, port} = mounted;
    const light = {id: `${options.protocol}-light`, name, host, port, input: 1, ...options};
    return {...simulator, ...mounted, light};
  }

  const tallyCue = await mountLight(
    'TallyCue light',
    createTallyCueSimulator(),
    {host: '192.0.2.31', preferredPort: DEFAULT_CALL_PORT},
    {protocol: 'tallyCue', socketType: 'udp'},
  );

  return {
    tallyCue,
    getPanelCards: () => [
      createLightCard(tallyCue, {}, [
        {label: 'Dismiss', type: 'button', runAction: tallyCue.dismissCall},
      ]),
    ],
    stopSimulation: () => {},
  };
}
