import {StringDecoder} from 'node:string_decoder';
import {createStore} from 'zustand/vanilla';
import {observeValue} from '../../../lib/Helpers/subscriptions';
import type {StreamHandlers, StreamSocket} from '../../../types/transport';
import type {MountedSimulator, SimulatorHost} from '../../network/simulatorHost';
import type {EncoderOutput} from '../devicePanel';
import {getActionChanges, interpretBlock} from './clientBlocks';
import {
  createFactoryState,
  getStreamTarget,
  startTimedBehaviour,
  type Firmware,
  type PresenterDeviceState,
} from './deviceState';
import {formatChanges, formatPrelude} from './stateBlocks';

/** In memory the Web Presenter has an address of its own. */
const MOUNT_OPTIONS = {host: '192.0.2.11', preferredPort: 9977};

type ClientSocket = StreamSocket<Uint8Array>;

export interface WebPresenterSimulator extends MountedSimulator {
  /** `serverUrl` is the URL of the selected platform and server. */
  getState(): PresenterDeviceState & EncoderOutput;
  /** Counts writes: `Start`, `Stop`, `Remove`, `STREAM SETTINGS` or `STREAM XML`. */
  getCommandCount(name: string): number;
  getClientCount(): number;
  configureDevice(changes: Partial<PresenterDeviceState>): void;
  /** Restarts the device with that firmware's factory settings. */
  setFirmware(firmware: Firmware): void;
  setPower(isPowered: boolean): void;
  setPlugged(isPlugged: boolean): void;
  pressOnAir(): void;
  pressOff(): void;
  /** Sends `text`, valid or not, to every client. */
  broadcastText(text: string): void;
}

export async function mountWebPresenterSimulator(
  simulatorHost: SimulatorHost,
): Promise<WebPresenterSimulator> {
  const store = createStore(() => createFactoryState('current'));
  const {getState, setState} = store;
  const clients = new Set<ClientSocket>();
  const commandNames: string[] = [];

  function sendText(socket: ClientSocket, text: string): void {
    const bytes = Buffer.from(text);
    const {maxChunkBytes} = getState();
    for (let offset = 0; offset < bytes.length; offset += maxChunkBytes) {
      socket.sendData(bytes.subarray(offset, offset + maxChunkBytes));
    }
  }

  function broadcastText(text: string): void {
    clients.forEach(socket => sendText(socket, text));
  }

  function handleBlock(socket: ClientSocket, blockText: string): void {
    const result = interpretBlock(getState(), blockText);
    sendText(socket, result ? `ACK\n\n${result.reply ?? ''}` : 'NACK\n\n');
    if (result?.commandName) {
      commandNames.push(result.commandName);
      setState(result.changes ?? {});
    }
  }

  function acceptTcpSocket(socket: ClientSocket): StreamHandlers<Uint8Array> {
    const decoder = new StringDecoder();
    let pendingText = '';
    clients.add(socket);
    sendText(socket, formatPrelude(getState()));
    return {
      onData(chunk) {
        const text = pendingText + decoder.write(Buffer.from(chunk));
        const blockTexts = text.replaceAll('\r\n', '\n').split('\n\n');
        pendingText = blockTexts.pop() ?? '';
        if (clients.has(socket)) {
          blockTexts.forEach(blockText => handleBlock(socket, blockText));
        }
      },
      onClose: () => clients.delete(socket),
    };
  }

  function closeClients(): void {
    clients.forEach(socket => socket.closeSocket());
    clients.clear();
  }

  function setPower(isPowered: boolean): void {
    if (!isPowered) {
      // The link holds back the close until the power returns, like the reset of a rebooted host.
      mount.link.setState({isPlugged: false});
      closeClients();
      setState(state => getActionChanges(state, 'Stop'));
    }
    setState({isPowered});
  }

  const mount = await simulatorHost.mountSimulator({acceptTcpSocket}, MOUNT_OPTIONS);
  store.subscribe((state, previous) => broadcastText(formatChanges(state, previous)));
  const stopTimedSteps = startTimedBehaviour(store);
  observeValue(
    [store],
    () => getState().isPowered && getState().isPlugged,
    isPlugged => mount.link.setState({isPlugged}),
  );

  return {
    ...mount,
    getState: () => ({...getState(), ...getStreamTarget(getState())}),
    getCommandCount: name => commandNames.filter(entry => entry === name).length,
    getClientCount: () => clients.size,
    configureDevice: changes => setState(changes),
    setFirmware(firmware) {
      closeClients();
      setState(({isPowered, isPlugged}) => ({
        ...createFactoryState(firmware),
        isPowered,
        isPlugged,
      }));
    },
    setPower,
    setPlugged: isPlugged => setState({isPlugged}),
    pressOnAir: () => setState(state => getActionChanges(state, 'Start')),
    pressOff: () => setState(state => getActionChanges(state, 'Stop')),
    broadcastText,
    unmountSimulator() {
      stopTimedSteps();
      mount.unmountSimulator();
    },
  };
}
