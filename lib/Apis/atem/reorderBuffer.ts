import {getIdDistance, ID_MASK} from './packet';

const WINDOW_SIZE = 256;

export interface ReorderBuffer {
  /** Returns the payloads that are now in order: none for a duplicate or a packet after a gap. */
  addPacket(packetId: number, payload: Uint8Array): Uint8Array[];
  /** `null` until packet 1 has arrived. */
  getLastInOrderId(): number | null;
  hasGap(): boolean;
}

export function createReorderBuffer(): ReorderBuffer {
  const payloadById = new Map<number, Uint8Array>();
  let lastInOrderId: number | null = null;
  let expectedId = 1;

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
      return payloads;
    },
    getLastInOrderId: () => lastInOrderId,
    hasGap: () => payloadById.size > 0,
  };
}
