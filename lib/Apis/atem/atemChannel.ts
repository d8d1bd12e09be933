import type {Endpoint, UdpSocket} from '../../../types/transport';
import type {SessionEnd, SessionOptions} from '../switcherSession';
import {
  decodePacket,
  decodeSynPayload,
  encodePacket,
  encodeSynPacket,
  ID_MASK,
  PacketFlag,
  SynOpcode,
  type Packet,
} from './packet';
import {createReliableSender} from './reliableSender';
import {createReorderBuffer} from './reorderBuffer';
import {createRetransmissionTimeout} from './retransmissionTimeout';

const HELLO_INTERVAL_MS = 250;
const SEARCH_HELLO_INTERVAL_MS = 1000;
const ATTEMPT_DURATION_MS = 10_000;

interface AtemChannelOptions extends Omit<SessionOptions, 'onStatus' | 'getNextSettingsRevision'> {
  /** Receives each payload once and in order. */
  onPayloads(payloads: Uint8Array[]): void;
}

export interface AtemChannel {
  /** Resolves when the switcher acknowledges the packet. */
  sendPayload(payload: Uint8Array): Promise<void>;
  waitForMissingPackets(): Promise<void>;
  closeChannel(): void;
}

/** The handshake and reliable delivery of one session, on a socket of its own. */
export function openAtemChannel(options: AtemChannelOptions): AtemChannel {
  const {target, getTimeMs} = options;
  const helloIntervalMs = options.isSearching ? SEARCH_HELLO_INTERVAL_MS : HELLO_INTERVAL_MS;
  const clientId = Math.floor(Math.random() * (ID_MASK + 1));
  const timeout = createRetransmissionTimeout();
  const reorderBuffer = createReorderBuffer();
  const sender = createReliableSender({
    timeout,
    getTimeMs,
    transmitPacket: (flags, packet) => sendDatagram(encodePacket(flags, sessionId, packet)),
    onExpiry: handleFailure,
  });
  let phase: 'opening' | 'accepted' | 'established' | 'closed' = 'opening';
  let sessionId = clientId;
  let socket: UdpSocket | null = null;
  let helloTimer: ReturnType<typeof setInterval> | undefined;
  let openCount = 0;
  let lastOpenAtMs = 0;

  function sendDatagram(bytes: Uint8Array): void {
    socket?.sendDatagram(bytes, target);
  }

  function closeChannel(opcode: number = SynOpcode.close): void {
    const holdsSlot = phase === 'accepted' || phase === 'established';
    phase = 'closed';
    if (holdsSlot) {
      sendDatagram(encodeSynPacket(opcode, sessionId));
    }
    clearInterval(helloTimer);
    socket?.closeSocket();
    socket = null;
    sender.rejectPendingPackets();
  }

  function endChannel(end: SessionEnd, opcode?: number): void {
    if (phase !== 'closed') {
      closeChannel(opcode);
      options.onEnd(end);
    }
  }

  function handleFailure(): void {
    endChannel({reason: phase === 'opening' ? 'unanswered' : 'failed'});
  }

  function sendHello(): void {
    if (phase === 'accepted') {
      sendDatagram(encodePacket(PacketFlag.ack, clientId));
    } else if (openCount * helloIntervalMs < ATTEMPT_DURATION_MS) {
      openCount++;
      lastOpenAtMs = getTimeMs();
      sendDatagram(encodeSynPacket(SynOpcode.open, clientId));
    } else {
      endChannel({reason: 'unanswered', idleMs: helloIntervalMs});
    }
  }

  function handleSynPacket(packet: Packet): void {
    const syn = decodeSynPayload(packet.payload);
    const isHandshakeReply = packet.sessionId === clientId && phase !== 'established';
    if (syn?.opcode === SynOpcode.accept && isHandshakeReply) {
      if (phase === 'opening' && openCount === 1 && !(packet.flags & PacketFlag.retransmit)) {
        timeout.addSample(getTimeMs() - lastOpenAtMs);
      }
      phase = 'accepted';
      sessionId = syn.assignedSessionId;
      sendHello();
      options.onActivity();
    } else if (phase === 'opening') {
      if (syn?.opcode === SynOpcode.reject && isHandshakeReply) {
        endChannel({reason: 'noFreeSlot'});
      }
    } else if (syn?.opcode === SynOpcode.close && packet.sessionId === sessionId) {
      endChannel({reason: 'failed'}, SynOpcode.closed);
    }
  }

  function receivePayload({packetId, payload}: Packet): Uint8Array[] {
    if (phase === 'accepted') {
      phase = 'established';
      clearInterval(helloTimer);
    }
    const payloads = reorderBuffer.addPacket(packetId, payload);
    const ackId = reorderBuffer.getLastInOrderId();
    if (ackId !== null) {
      sendDatagram(encodePacket(PacketFlag.ack, sessionId, {ackId}));
    }
    return payloads;
  }

  /** Each step can close the channel, which sets `socket` to `null`. */
  function handleSessionPacket(packet: Packet): void {
    const payloads = packet.flags & PacketFlag.ackRequest ? receivePayload(packet) : [];
    // A retransmission that is new to this side proves a loss. A slow link causes only duplicates.
    if (packet.flags & PacketFlag.retransmit && payloads.length > 0) {
      sender.reportLoss();
    }
    if (packet.flags & PacketFlag.ack) {
      sender.handleAck(packet.ackId);
    }
    if (packet.flags & PacketFlag.retransmitRequest) {
      sender.handleRetransmitRequest(packet.retransmitFromId);
    }
    // Behind a gap the state is out of date, so a gap that persists must count as silence.
    if (socket && (payloads.length > 0 || !reorderBuffer.hasGap())) {
      options.onActivity();
    }
    if (socket && payloads.length > 0) {
      options.onPayloads(payloads);
    }
  }

  function handleDatagram(bytes: Uint8Array, {host, port}: Endpoint): void {
    const packet = socket && host === target.host && port === target.port && decodePacket(bytes);
    if (!packet) {
      return;
    }
    if (packet.flags & PacketFlag.syn) {
      handleSynPacket(packet);
    } else if (phase !== 'opening' && packet.sessionId === sessionId) {
      handleSessionPacket(packet);
    }
  }

  options.transport
    .openUdpSocket({onDatagram: handleDatagram, onError: handleFailure})
    .then(openedSocket => {
      if (phase === 'closed') {
        return openedSocket.closeSocket();
      }
      socket = openedSocket;
      helloTimer = setInterval(sendHello, helloIntervalMs);
      sendHello();
    }, handleFailure);

  return {
    sendPayload: sender.sendPayload,
    waitForMissingPackets: reorderBuffer.waitForMissingPackets,
    closeChannel: () => closeChannel(),
  };
}
