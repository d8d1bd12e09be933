import type {Unsubscribe} from '../../../types/store';
import type {DatagramPeer} from '../../network/simulatorHost';
import {createCommandRunner, splitCommands, type ClientCommand} from './clientCommands';
import {acceptClient, type ClientSession} from './clientSession';
import {buildSyn, Flag, HEADER_SIZE, Opcode} from './datagrams';
import type {AtemButtons, AtemStore} from './deviceBehaviour';
import {CLIENT_SLOT_COUNT} from './deviceState';
import {buildInitialState, buildStateChanges} from './stateCommands';

const MAX_DATAGRAM_SIZE = 1422;

export interface AtemServer {
  handleDatagram(bytes: Uint8Array, peer: DatagramPeer): void;
  /** Counts the executions of a command, by its wire name such as `DCut`, over all sessions. */
  getCommandCount(name: string): number;
  /** `listener` runs before the command does. */
  subscribeToCommands(listener: (command: ClientCommand) => void): Unsubscribe;
  /** Counts the sessions that hold a client slot now. */
  getClientCount(): number;
  /** Counts every handshake that the switcher has accepted. */
  getAcceptCount(): number;
  /** Sends framed commands, valid or not, to every client. */
  broadcastCommands(commands: Buffer[]): void;
  /** Ends every session with Close. */
  closeSessions(): void;
}

export function createAtemServer(store: AtemStore, buttons: AtemButtons): AtemServer {
  const sessionByPeer = new Map<string, ClientSession>();
  const countByCommandName = new Map<string, number>();
  const commandListeners = new Set<(command: ClientCommand) => void>();
  const runCommand = createCommandRunner(store, buttons);
  let acceptCount = 0;

  function broadcastCommands(commands: Buffer[]): void {
    sessionByPeer.forEach(session => session.sendCommands(commands));
  }

  function runPayload(payload: Buffer): Buffer[] {
    return splitCommands(payload).flatMap(command => {
      countByCommandName.set(command.name, (countByCommandName.get(command.name) ?? 0) + 1);
      commandListeners.forEach(listener => listener(command));
      return runCommand(command);
    });
  }

  function handleOpen(peerKey: string, peer: DatagramPeer, clientId: number): void {
    sessionByPeer.get(peerKey)?.endSession();
    if (sessionByPeer.size + store.getState().occupiedSlotCount >= CLIENT_SLOT_COUNT) {
      return peer.sendDatagram(buildSyn(Opcode.reject, clientId));
    }
    const session = acceptClient({
      peer,
      clientId,
      sessionId: 0x8000 + (++acceptCount % 0x8000),
      getInitialState: () => buildInitialState(store.getState()),
      requestsRetransmission: () => store.getState().requestsRetransmission,
      runPayload,
      onEnd: () => sessionByPeer.delete(peerKey),
    });
    sessionByPeer.set(peerKey, session);
  }

  store.subscribe((state, previous) => {
    if (state.isPowered) {
      broadcastCommands(buildStateChanges(state, previous));
    } else {
      sessionByPeer.forEach(session => session.endSession());
    }
  });

  return {
    handleDatagram(bytes, peer) {
      const datagram = Buffer.from(bytes);
      const size = datagram.length;
      const isValid =
        size >= HEADER_SIZE && size <= MAX_DATAGRAM_SIZE && datagram.readUInt16BE() % 2048 === size;
      if (!isValid || !store.getState().isPowered) {
        return;
      }
      const peerKey = `${peer.host}:${peer.port}`;
      const session = sessionByPeer.get(peerKey);
      const isOpen = datagram[0] & Flag.syn && datagram[HEADER_SIZE] === Opcode.open;
      if (isOpen && session?.clientId !== datagram.readUInt16BE(2)) {
        handleOpen(peerKey, peer, datagram.readUInt16BE(2));
      } else {
        session?.handleDatagram(datagram);
      }
    },
    getCommandCount: name => countByCommandName.get(name) ?? 0,
    subscribeToCommands(listener) {
      commandListeners.add(listener);
      return () => commandListeners.delete(listener);
    },
    getClientCount: () => sessionByPeer.size,
    getAcceptCount: () => acceptCount,
    broadcastCommands,
    closeSessions: () => sessionByPeer.forEach(session => session.endSession(Opcode.close)),
  };
}
