import type {DatagramPeer} from '../../network/simulatorHost';
import {buildDatagram, buildSyn, Flag, HEADER_SIZE, Opcode, type DatagramFields} from './datagrams';

const ID_COUNT = 0x8000;
const MAX_PAYLOAD_SIZE = 1410;
const ACCEPT_INTERVAL_MS = 200;
const KEEPALIVE_INTERVAL_MS = 500;
const RETRANSMIT_INTERVAL_MS = 60;
/** With the keepalive interval, a silent client loses its session after 2.3 to 2.8 s. */
const ACK_TIMEOUT_MS = 2300;

interface ClientSessionOptions {
  peer: DatagramPeer;
  clientId: number;
  sessionId: number;
  getInitialState(): Buffer[];
  requestsRetransmission(): boolean;
  /** Returns the commands that answer `payload`. */
  runPayload(payload: Buffer): Buffer[];
  onEnd(): void;
}

export interface ClientSession {
  clientId: number;
  handleDatagram(datagram: Buffer): void;
  /** Has no effect until the handshake is complete. */
  sendCommands(commands: Buffer[]): void;
  /** Without `opcode` the client is not told, as after a power cut. */
  endSession(opcode?: number): void;
}

/** The switcher's end of one session, from its Accept. */
export function acceptClient(options: ClientSessionOptions): ClientSession {
  const {peer, clientId, sessionId} = options;
  let unacknowledged: {packetId: number; payload: Buffer}[] = [];
  let isEstablished = false;
  let isAckDue = false;
  let lastSentId = 0;
  let lastReceivedId = 0;
  let periodicTimer = setInterval(() => sendAccept(Flag.resent), ACCEPT_INTERVAL_MS);
  let expiryTimer = setTimeout(() => endSession(Opcode.close), ACK_TIMEOUT_MS);
  let retransmitTimer: typeof periodicTimer | undefined;

  function sendAccept(flags: number): void {
    peer.sendDatagram(buildSyn(Opcode.accept, clientId, sessionId, flags));
  }

  function sendPacket(flags: number, fields: DatagramFields): void {
    peer.sendDatagram(buildDatagram(flags, sessionId, fields));
  }

  function endSession(opcode?: number): void {
    unacknowledged = [];
    isEstablished = false;
    restartAckTimers();
    clearInterval(periodicTimer);
    if (opcode) {
      peer.sendDatagram(buildSyn(opcode, sessionId));
    }
    options.onEnd();
  }

  function restartAckTimers(): void {
    clearInterval(retransmitTimer);
    clearTimeout(expiryTimer);
    if (unacknowledged.length > 0) {
      expiryTimer = setTimeout(() => endSession(Opcode.close), ACK_TIMEOUT_MS);
      retransmitTimer = setInterval(
        () => unacknowledged.forEach(packet => sendPacket(Flag.reliable | Flag.resent, packet)),
        RETRANSMIT_INTERVAL_MS,
      );
    }
  }

  function sendReliablePacket(commands: Buffer[]): void {
    lastSentId = (lastSentId + 1) % ID_COUNT;
    const packet = {packetId: lastSentId, payload: Buffer.concat(commands)};
    if (unacknowledged.push(packet) === 1) {
      restartAckTimers();
    }
    const ackId = isAckDue ? lastReceivedId : 0;
    sendPacket(Flag.reliable | (isAckDue ? Flag.ack : 0), {...packet, ackId});
    isAckDue = false;
  }

  function sendCommands(commands: Buffer[]): void {
    for (const remaining = [...commands]; isEstablished && remaining.length > 0; ) {
      let size = 0;
      const overflowIndex = remaining.findIndex(({length}) => (size += length) > MAX_PAYLOAD_SIZE);
      sendReliablePacket(remaining.splice(0, overflowIndex > 0 ? overflowIndex : remaining.length));
    }
  }

  function establishSession(): void {
    isEstablished = true;
    clearInterval(periodicTimer);
    periodicTimer = setInterval(() => sendReliablePacket([]), KEEPALIVE_INTERVAL_MS);
    sendReliablePacket([]);
    sendCommands(options.getInitialState());
  }

  function receiveAck(ackId: number): void {
    const index = unacknowledged.findIndex(packet => packet.packetId === ackId);
    if (index !== -1) {
      unacknowledged = unacknowledged.slice(index + 1);
      restartAckTimers();
    }
  }

  function receiveReliablePacket(packetId: number, payload: Buffer): void {
    const distance = (packetId - lastReceivedId + ID_COUNT) % ID_COUNT;
    if (distance > 1 && distance < ID_COUNT / 2) {
      if (options.requestsRetransmission()) {
        // Not wrapped: a real switcher asks for 0x8000 when it means 0.
        sendPacket(Flag.resendRequest, {resendId: lastReceivedId + 1});
      }
      return;
    }
    isAckDue = true;
    if (distance === 1) {
      lastReceivedId = packetId;
      sendCommands(options.runPayload(payload));
    }
    if (isAckDue && isEstablished) {
      isAckDue = false;
      sendPacket(Flag.ack, {ackId: lastReceivedId});
    }
  }

  function handleDatagram(datagram: Buffer): void {
    const flags = datagram[0];
    const headerId = datagram.readUInt16BE(2);
    if (flags & Flag.syn) {
      if (datagram[HEADER_SIZE] === Opcode.close && headerId === sessionId) {
        endSession(Opcode.closed);
      } else if (datagram[HEADER_SIZE] === Opcode.open && !isEstablished) {
        sendAccept(Flag.resent);
      }
    } else if (!isEstablished) {
      if (flags & Flag.ack && headerId === clientId) {
        establishSession();
      }
    } else if (headerId === sessionId) {
      if (flags & Flag.ack) {
        receiveAck(datagram.readUInt16BE(4));
      }
      if (flags & Flag.reliable) {
        receiveReliablePacket(datagram.readUInt16BE(10), datagram.subarray(HEADER_SIZE));
      }
    }
  }

  sendAccept(0);
  return {clientId, handleDatagram, sendCommands, endSession};
}
