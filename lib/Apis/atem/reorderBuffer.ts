import {getIdDistance, ID_MASK} from './packet';

const WINDOW_SIZE = 256;

export interface ReorderBuffer {
  /** Returns the payloads that are now in order: none for a duplicate or a packet after a gap. */
  addPacket(packetId: number, payload: Uint8Array): Uint8Array[];
  /** `null` until packet 1 has arrived. */
  getLastInOrderId(): number | null;
  hasGap(): boolean;
  /** Resolves when no packet is known to be missing, which may be never. */
  waitForMissingPackets(): Promise<void>;
}

export function createReorderBuffer(): ReorderBuffer {
  const payloadById = new Map<number, Uint8Array>();
  const gapListeners: (() => void)[] = [];
  let lastInOrderId: number | null = null;
  let expectedId = 1;

  function notifyGapListeners(): void {
    if (payloadById.size === 0) {
      gapListeners.splice(0).forEach(listener => listener());
    }
  }

  return {
    addPacket(packetId, payload) {
      if (getIdDistance(expectedId, packetId) < WINDOW_SIZE) {
        payloadById.set(packetId, payload);
      }
      const payloads: Uint8Array[] = [];
      for (let next = payloadById.get(expectedId); next; next = payloadById.get(expectedId)) {
        payloads.push(next);
        payloadById.delete(expectedId);
        lastInOrderId = expectedId;
        expectedId = (expectedId + 1) & ID_MASK;
      }
      notifyGapListeners();
      return payloads;
    },
    getLastInOrderId: () => lastInOrderId,
    hasGap: () => payloadById.size > 0,
    waitForMissingPackets: () =>
      new Promise(resolve => {
        gapListeners.push(resolve);
        notifyGapListeners();
      }),
  };
}
