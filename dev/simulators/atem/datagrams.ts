export const Flag = {reliable: 0x08, syn: 0x10, resent: 0x20, resendRequest: 0x40, ack: 0x80};
export const Opcode = {open: 1, accept: 2, reject: 3, close: 4, closed: 5};
export const HEADER_SIZE = 12;

export interface DatagramFields {
  ackId?: number;
  resendId?: number;
  packetId?: number;
  payload?: Uint8Array;
}

export function buildDatagram(flags: number, sessionId: number, fields: DatagramFields): Buffer {
  const {ackId = 0, resendId = 0, packetId = 0, payload = []} = fields;
  const datagram = Buffer.alloc(HEADER_SIZE + payload.length);
  [flags * 256 + datagram.length, sessionId, ackId, resendId, 0, packetId].forEach((word, index) =>
    datagram.writeUInt16BE(word, 2 * index),
  );
  datagram.set(payload, HEADER_SIZE);
  return datagram;
}

export function buildSyn(opcode: number, sessionId: number, assignedId = 0, flags = 0): Buffer {
  const payload = Buffer.from([opcode, 0, (assignedId >> 8) & 0x7f, assignedId & 0xff, 0, 0, 0, 0]);
  return buildDatagram(Flag.syn | flags, sessionId, {payload});
}
