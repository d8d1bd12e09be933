export const PacketFlag = {
  ackRequest: 0x08,
  syn: 0x10,
  retransmit: 0x20,
  retransmitRequest: 0x40,
  ack: 0x80,
} as const;

export const SynOpcode = {open: 1, accept: 2, reject: 3, close: 4, closed: 5} as const;

/** Packet ids and client-chosen session ids have 15 bits. */
export const ID_MASK = 0x7fff;

const HEADER_SIZE = 12;
const SYN_PAYLOAD_SIZE = 8;
const LENGTH_MASK = 0x07ff;
const FLAGS_MASK = 0xf8;
const ESTABLISHED_SESSION_BIT = 0x8000;

export const EMPTY_PAYLOAD = new Uint8Array(0);

export interface Packet {
  flags: number;
  sessionId: number;
  /** Valid only with `PacketFlag.ack`. */
  ackId: number;
  /** Valid only with `PacketFlag.retransmitRequest`. */
  retransmitFromId: number;
  /** Valid only with `PacketFlag.ackRequest`. */
  packetId: number;
  payload: Uint8Array;
}

export function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Counts the increments from `fromId` to `toId`, across the wrap. */
export function getIdDistance(fromId: number, toId: number): number {
  return (toId - fromId) & ID_MASK;
}

/** Returns `null` for a datagram that is shorter than a header or differs from its length field. */
export function decodePacket(bytes: Uint8Array): Packet | null {
  const view = createView(bytes);
  if (bytes.length < HEADER_SIZE || (view.getUint16(0) & LENGTH_MASK) !== bytes.length) {
    return null;
  }
  return {
    flags: bytes[0] & FLAGS_MASK,
    sessionId: view.getUint16(2),
    ackId: view.getUint16(4) & ID_MASK,
    retransmitFromId: view.getUint16(6) & ID_MASK,
    packetId: view.getUint16(10) & ID_MASK,
    payload: bytes.subarray(HEADER_SIZE),
  };
}

export function encodePacket(
  flags: number,
  sessionId: number,
  fields: Partial<Pick<Packet, 'ackId' | 'packetId' | 'payload'>> = {},
): Uint8Array {
  const {ackId = 0, packetId = 0, payload = EMPTY_PAYLOAD} = fields;
  const bytes = new Uint8Array(HEADER_SIZE + payload.length);
  const view = createView(bytes);
  view.setUint16(0, (flags << 8) | bytes.length);
  view.setUint16(2, sessionId);
  view.setUint16(4, ackId);
  view.setUint16(10, packetId);
  bytes.set(payload, HEADER_SIZE);
  return bytes;
}

export function encodeSynPacket(opcode: number, sessionId: number): Uint8Array {
  const payload = new Uint8Array(SYN_PAYLOAD_SIZE);
  payload[0] = opcode;
  return encodePacket(PacketFlag.syn, sessionId, {payload});
}

/** `assignedSessionId` is valid only with `SynOpcode.accept`. Returns `null` for a short payload. */
export function decodeSynPayload(
  payload: Uint8Array,
): {opcode: number; assignedSessionId: number} | null {
  if (payload.length < SYN_PAYLOAD_SIZE) {
    return null;
  }
  const assignedSessionId = createView(payload).getUint16(2) | ESTABLISHED_SESSION_BIT;
  return {opcode: payload[0], assignedSessionId};
}
