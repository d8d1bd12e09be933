import {createStore} from 'zustand/vanilla';
import {combineUnsubscribes, observeValue} from '../../../lib/Helpers/subscriptions';
import type {Unsubscribe} from '../../../types/store';
import type {MdnsRegistry} from '../../network/mdnsRegistry';
import type {MountedSimulator, MountOptions, SimulatorHost} from '../../network/simulatorHost';
import {createAtemServer, type AtemServer} from './atemServer';
import {
  createButtons,
  getDiskChanges,
  startTimedBehaviour,
  type AtemButtons,
} from './deviceBehaviour';
import {
  BOOT_STATE,
  DEFAULT_STATE,
  DISK_SECONDS,
  type AtemDeviceState,
  type DiskPreset,
} from './deviceState';

const DEFAULT_UNIQUE_ID = '7c2e0d15a3f04b6c9d81e5f2a0b4c6d8';
/** Clients read these only from the initial state. */
const MODEL_FIELDS = ['productName', 'hardwareId', 'cameraCount', 'keyerCount', 'hasEncoder'];

export interface AtemSimulatorOptions extends Partial<MountOptions> {
  /** The mDNS id. The default is the same for every mount, which simulates a moved switcher. */
  uniqueId?: string;
  /** The mDNS instance name, which must differ between switchers. Default: the product name. */
  instanceName?: string;
  state?: Partial<AtemDeviceState>;
}

export interface AtemSimulator
  extends MountedSimulator,
    AtemButtons,
    Omit<AtemServer, 'handleDatagram'> {
  uniqueId: string;
  getState(): AtemDeviceState;
  /** Clients are told of the changes. A change of the model closes their sessions. */
  configureDevice(changes: Partial<AtemDeviceState>): void;
  setPower(isPowered: boolean): void;
  setPlugged(isPlugged: boolean): void;
  setDisk(preset: DiskPreset): void;
  /** A power cycle, after which the switcher has `changes`, such as a previous `streamKey`. */
  restartDevice(changes?: Partial<AtemDeviceState>): void;
}

/** Mounts an ATEM, which `mdns` announces while it is powered and plugged in. */
export async function mountAtemSimulator(
  simulatorHost: SimulatorHost,
  mdns: MdnsRegistry,
  options: AtemSimulatorOptions = {},
): Promise<AtemSimulator> {
  const {uniqueId = DEFAULT_UNIQUE_ID, preferredPort = 9910} = options;
  const store = createStore<AtemDeviceState>(() => ({
    ...DEFAULT_STATE,
    hardwareId: uniqueId,
    ...options.state,
  }));
  const buttons = createButtons(store);
  const {handleDatagram, ...server} = createAtemServer(store, buttons);
  const mount = await simulatorHost.mountSimulator({handleDatagram}, {...options, preferredPort});
  const {host, port, link} = mount;

  function announceDevice(productName: string): Unsubscribe {
    const service = {host, port, instanceName: options.instanceName ?? productName};
    const txt = {'unique id': uniqueId};
    return combineUnsubscribes([
      mdns.announceService({...service, serviceType: '_switcher_ctrl._udp', txt}),
      mdns.announceService({
        ...service,
        serviceType: '_blackmagic._tcp',
        txt: {...txt, txtvers: '1', class: 'AtemSwitcher', name: productName},
      }),
    ]);
  }

  function setPower(isPowered: boolean): void {
    store.setState(isPowered ? {isPowered} : {isPowered, ...BOOT_STATE});
  }

  // Both are inactive while the power is off, so unmounting needs no further cleanup.
  startTimedBehaviour(store);
  observeValue(
    [store, link],
    () => store.getState().isPowered && link.getState().isPlugged && store.getState().productName,
    productName => (productName === false ? undefined : announceDevice(productName)),
  );

  return {
    ...mount,
    ...buttons,
    ...server,
    uniqueId,
    getState: store.getState,
    configureDevice(changes) {
      if (MODEL_FIELDS.some(field => field in changes)) {
        server.closeSessions();
      }
      store.setState(changes);
    },
    setPower,
    setPlugged: isPlugged => link.setState({isPlugged}),
    setDisk: preset => store.setState(getDiskChanges(DISK_SECONDS[preset])),
    restartDevice(changes) {
      setPower(false);
      store.setState({...changes, isPowered: true});
    },
    unmountSimulator() {
      setPower(false);
      mount.unmountSimulator();
    },
  };
}
