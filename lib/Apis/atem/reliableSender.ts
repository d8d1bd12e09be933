import {AppError} from '../../Helpers/appError';
import {COMMAND_TIMEOUT_MS} from '../switcherSession';
import {getIdDistance, ID_MASK, PacketFlag} from './packet';
import type {RetransmissionTimeout} from './retransmissionTimeout';

/** Separates the copy from its original, since losses come in bursts. */
const EARLY_COPY_DELAY_MS = 10;
const LOSS_MEMORY_MS = 30_000;

interface PendingPacket {
  packetId: number;
  payload: Uint8Array;
  firstSentAtMs: number;
  isRetransmitted: boolean;
  earlyCopyTimer?: ReturnType<typeof setTimeout>;
  resolve(): void;
  reject(error: AppError): void;
}

interface ReliableSenderOptions {
  timeout: RetransmissionTimeout;
  getTimeMs(): number;
  transmitPacket(flags: number, packet: {packetId: number; payload: Uint8Array}): void;
  /** A packet has been unacknowledged for `COMMAND_TIMEOUT_MS`. */
  onExpiry(): void;
}

export interface ReliableSender {
  /** Resolves when the switcher acknowledges the packet. */
  sendPayload(payload: Uint8Array): Promise<void>;
  /** For `LOSS_MEMORY_MS`, each unacknowledged packet is copied once without waiting a round trip. */
  reportLoss(): void;
  handleAck(ackId: number): void;
  handleRetransmitRequest(fromId: number): void;
  rejectPendingPackets(): void;
}

export function createReliableSender(options: ReliableSenderOptions): ReliableSender {
  const {timeout, getTimeMs, transmitPacket, onExpiry} = options;
  const pendingPackets: PendingPacket[] = [];
  let nextPacketId = 1;
  let lastLossAtMs = -Infinity;
  let lastRequestedId: number | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function getRemainingMs(): number {
    return pendingPackets[0].firstSentAtMs + COMMAND_TIMEOUT_MS - getTimeMs();
  }

  /** Returns -1 for a packet that is already acknowledged or was never sent. */
  function findPendingIndex(packetId: number): number {
    const index = getIdDistance(nextPacketId - pendingPackets.length, packetId);
    return index < pendingPackets.length ? index : -1;
  }

  function removePackets(packetCount: number): PendingPacket[] {
    const packets = pendingPackets.splice(0, packetCount);
    packets.forEach(packet => clearTimeout(packet.earlyCopyTimer));
    return packets;
  }

  function restartTimer(): void {
    clearTimeout(timer);
    if (pendingPackets.length > 0) {
      timer = setTimeout(handleTimeout, Math.min(timeout.getTimeoutMs(), getRemainingMs()));
    }
  }

  function handleTimeout(): void {
    timeout.doubleTimeout();
    lastRequestedId = null;
    retransmitPackets(0);
  }

  function retransmitPackets(startIndex: number): void {
    // Reads the clock, because a suspension delays the timer and the switcher's requests alike.
    if (getRemainingMs() <= 0) {
      return onExpiry();
    }
    for (const packet of pendingPackets.slice(startIndex)) {
      packet.isRetransmitted = true;
      transmitPacket(PacketFlag.ackRequest | PacketFlag.retransmit, packet);
    }
    restartTimer();
  }

  /** The packet still gives a round-trip sample, which is at most `EARLY_COPY_DELAY_MS` too long. */
  function transmitEarlyCopy(packet: PendingPacket): void {
    if (getRemainingMs() > 0) {
      transmitPacket(PacketFlag.ackRequest | PacketFlag.retransmit, packet);
    }
  }

  return {
    sendPayload: payload =>
      new Promise((resolve, reject) => {
        const packet: PendingPacket = {
          packetId: nextPacketId,
          payload,
          firstSentAtMs: getTimeMs(),
          isRetransmitted: false,
          resolve,
          reject,
        };
        nextPacketId = (nextPacketId + 1) & ID_MASK;
        pendingPackets.push(packet);
        if (packet.firstSentAtMs - lastLossAtMs < LOSS_MEMORY_MS) {
          packet.earlyCopyTimer = setTimeout(() => transmitEarlyCopy(packet), EARLY_COPY_DELAY_MS);
        }
        transmitPacket(PacketFlag.ackRequest, packet);
        if (pendingPackets.length === 1) {
          restartTimer();
        }
      }),

    reportLoss() {
      lastLossAtMs = getTimeMs();
    },

    handleAck(ackId) {
      const packets = removePackets(findPendingIndex(ackId) + 1);
      if (packets.length === 0) {
        return;
      }
      if (!packets.some(packet => packet.isRetransmitted)) {
        timeout.addSample(getTimeMs() - packets[packets.length - 1].firstSentAtMs);
      } else if (pendingPackets.length > 0) {
        timeout.resetBackoff();
      } else {
        timeout.addAmbiguousAck();
      }
      restartTimer();
      packets.forEach(packet => packet.resolve());
    },

    handleRetransmitRequest(fromId) {
      const startIndex = findPendingIndex(fromId);
      // Each packet after a gap can cause the same request; answering all would multiply traffic.
      if (startIndex !== -1 && fromId !== lastRequestedId) {
        lastRequestedId = fromId;
        retransmitPackets(startIndex);
      }
    },

    rejectPendingPackets() {
      clearTimeout(timer);
      for (const {packetId, reject} of removePackets(pendingPackets.length)) {
        reject(new AppError('notConfirmed', `session ended before the ack of packet ${packetId}`));
      }
    },
  };
}
