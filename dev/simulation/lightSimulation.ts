import {combineUnsubscribes, observeValue} from '../../lib/Helpers/subscriptions';
import type {MdnsServiceType} from '../../types/adapters/network';
import {DEFAULT_CALL_PORT, type LightProtocolOptions, type TallyLight} from '../../types/lights';
import type {Unsubscribe} from '../../types/store';
import type {MdnsRegistry} from '../network/mdnsRegistry';
import type {MountedSimulator, MountOptions, SimulatorHost} from '../network/simulatorHost';
import {createButton, createSwitch} from '../simulators/devicePanel';
import {createTasmotaSimulator, type TasmotaSimulator} from '../simulators/lights/httpSimulators';
import type {LampColor, LightSimulator} from '../simulators/lights/lightSimulator';
import {
  ARBITER_DEVICES,
  ARBITER_LOGIN,
  createTallyArbiterSimulator,
  type TallyArbiterSimulator,
} from '../simulators/lights/tallyArbiterSimulator';
import {
  createTallyCueSimulator,
  type TallyCueSimulator,
} from '../simulators/lights/tallyCueSimulator';
import {createTslSimulator, type TslSimulator} from '../simulators/lights/tslSimulator';
import {createWledSimulator, type WledSimulator} from '../simulators/lights/wledSimulator';
import type {PanelCard, PanelControl, SimulationPart} from './panelCard';

const TSL_DISPLAY_ADDRESS = 1;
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
  wled: MountedLight<WledSimulator>;
  http: MountedLight<TasmotaSimulator>;
  /** Its `light` needs a `passwordRef` for `ARBITER_LOGIN.password`. */
  tallyArbiter: MountedLight<TallyArbiterSimulator>;
  tsl: MountedLight<TslSimulator>;
}

function createLightCard(
  {light, link, getLampColor, getCallCount}: MountedLight,
  sampleValues: Record<string, string> = {},
  controls: PanelControl[] = [],
): PanelCard {
  const {isPlugged} = link.getState();
  const plugSwitch = createSwitch('Plugged in', isPlugged, isOn =>
    link.setState({isPlugged: isOn}),
  );
  return {
    title: light.name,
    group: 'Lights',
    lampColor: isPlugged ? CSS_COLORS[getLampColor()] : null,
    statusLines: [`Calls shown: ${getCallCount()}`],
    controlRows: [[plugSwitch, ...controls]],
    sampleValues: Object.entries({Address: `${light.host}:${light.port}`, ...sampleValues}).map(
      ([label, value]) => ({label, value}),
    ),
  };
}

async function mountLight<Simulator extends LightSimulator>(
  simulatorHost: SimulatorHost,
  simulator: Simulator,
  mountOptions: MountOptions,
  options: LightProtocolOptions & Pick<TallyLight, 'name' | 'uniqueId'>,
): Promise<MountedLight<Simulator>> {
  const mounted = await simulatorHost.mountSimulator(simulator.handlers, mountOptions);
  const {host, port} = mounted;
  return {
    ...simulator,
    ...mounted,
    light: {id: `${options.protocol}-light`, host, port, input: 1, ...options},
  };
}

/** Serves HTTP and the realtime datagrams on separate ports of one link. */
export async function mountWledLight(
  simulatorHost: SimulatorHost,
  simulator: WledSimulator,
  host: string,
): Promise<MountedLight<WledSimulator>> {
  const {handleDatagram, handleHttpRequest} = simulator.handlers;
  const realtime = await simulatorHost.mountSimulator(
    {handleDatagram},
    {host, preferredPort: 21324},
  );
  simulator.settings.udpPort = realtime.port;
  return mountLight(
    simulatorHost,
    {...simulator, handlers: {handleHttpRequest}},
    {host, preferredPort: 8032, link: realtime.link},
    {name: 'WLED light', protocol: 'wled', uniqueId: simulator.settings.mac},
  );
}

function announceLight(
  mdns: MdnsRegistry,
  {light, link}: MountedLight,
  serviceType: MdnsServiceType,
  idKey: string,
): Unsubscribe {
  const {name: instanceName, host, port} = light;
  const service = {serviceType, instanceName, host, port, txt: {[idKey]: light.uniqueId!}};
  return observeValue(
    [link],
    () => link.getState().isPlugged,
    isPlugged => (isPlugged ? mdns.announceService(service) : undefined),
  );
}

export async function startLightSimulation(
  host: SimulatorHost,
  mdns: MdnsRegistry,
): Promise<LightSimulation> {
  const tallyCue = await mountLight(
    host,
    createTallyCueSimulator(),
    {host: '192.0.2.31', preferredPort: DEFAULT_CALL_PORT},
    {name: 'TallyCue light', protocol: 'tallyCue', socketType: 'udp'},
  );
  const wled = await mountWledLight(host, createWledSimulator(), '192.0.2.32');
  const http = await mountLight(
    host,
    createTasmotaSimulator(),
    {host: '192.0.2.33', preferredPort: 8033},
    {
      name: 'HTTP light (Tasmota)',
      protocol: 'http',
      callPath: '/cm?cmnd=TimedPower1%204000%2Cblink',
    },
  );
  const tallyArbiter = await mountLight(
    host,
    createTallyArbiterSimulator(),
    {host: '192.0.2.34', preferredPort: 4455},
    {
      name: 'Tally Arbiter',
      protocol: 'tallyArbiter',
      deviceId: ARBITER_DEVICES[0].id,
      uniqueId: '5d1f7a90',
    },
  );
  const tsl = await mountLight(
    host,
    createTslSimulator(TSL_DISPLAY_ADDRESS),
    {host: '192.0.2.35', preferredPort: 40001},
    {
      name: 'TSL display',
      protocol: 'tsl',
      version: '3.1',
      socketType: 'udp',
      displayAddress: TSL_DISPLAY_ADDRESS,
    },
  );

  return {
    tallyCue,
    wled,
    http,
    tallyArbiter,
    tsl,
    getPanelCards: () => [
      createLightCard(wled),
      createLightCard(tallyCue, {}, [createButton('Dismiss', tallyCue.dismissCall)]),
      createLightCard(http),
      createLightCard(tallyArbiter, {
        Device: ARBITER_DEVICES[0].name,
        Password: ARBITER_LOGIN.password,
      }),
      createLightCard(tsl, {'Display address': String(TSL_DISPLAY_ADDRESS)}),
    ],
    stopSimulation: combineUnsubscribes([
      announceLight(mdns, wled, '_wled._tcp', 'mac'),
      announceLight(mdns, tallyArbiter, '_tally-arbiter._tcp', 'uuid'),
    ]),
  };
}
