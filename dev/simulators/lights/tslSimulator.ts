import type {LampColor, LightSimulator} from './lightSimulator';

const COLORS: LampColor[] = ['off', 'red', 'green', 'amber'];
const V3_PACKET_SIZE = 18;
const V5_HEADER_SIZE = 12;
const DLE = 0xfe;
const STX = 0x02;

export interface TslSimulator extends LightSimulator {
  getLabel(): string;
}

/** Returns the first packet of a TCP stream without framing, or `null` while it is incomplete. */
function takePacket(stream: Buffer): {packet: Buffer; byteCount: number} | null {
  if (stream[0] !== DLE || stream[1] !== STX) {
    const packet = stream.subarray(0, V3_PACKET_SIZE);
    return packet.length === V3_PACKET_SIZE ? {packet, byteCount: V3_PACKET_SIZE} : null;
  }
  const bytes: number[] = [];
  for (let offset = 2; offset < stream.length; ) {
    bytes.push(stream[offset]);
    offset += stream[offset] === DLE ? 2 : 1;
    if (offset <= stream.length && bytes.length === 2 + bytes[0] + bytes[1] * 256) {
      return {packet: Buffer.from(bytes), byteCount: offset};
    }
  }
  return null;
}

/** A display that takes 3.1, with tally 1 red and tally 2 green, and 5.0, over UDP and TCP. */
export function createTslSimulator(displayAddress: number): TslSimulator {
  let display = {color: COLORS[0], label: ''};
  let callCount = 0;

  function updateDisplay(address: number, control: number, labelBytes: Buffer): void {
    if (address === displayAddress) {
      const label = labelBytes.toString('ascii').trimEnd();
      callCount += Number(label === 'CALL' && display.label !== label);
      display = {color: COLORS[control & 3], label};
    }
  }

  function handlePacket(packet: Buffer): void {
    if (packet.length === V3_PACKET_SIZE && packet[0] >= 0x80) {
      updateDisplay(packet[0] - 0x80, packet[1], packet.subarray(2));
    } else if (packet.length >= V5_HEADER_SIZE && packet.readUInt16LE(0) === packet.length - 2) {
      updateDisplay(packet.readUInt16LE(6), packet[8], packet.subarray(V5_HEADER_SIZE));
    }
  }

  return {
    handlers: {
      handleDatagram: bytes => handlePacket(Buffer.from(bytes)),
      acceptTcpSocket() {
        let stream = Buffer.alloc(0);
        return {
          onData(chunk) {
            stream = Buffer.concat([stream, chunk]);
            for (let next = takePacket(stream); next; next = takePacket(stream)) {
              handlePacket(next.packet);
              stream = stream.subarray(next.byteCount);
            }
          },
          onClose() {},
        };
      },
    },
    getLampColor: () => display.color,
    getLabel: () => display.label,
    getCallCount: () => callCount,
  };
}
