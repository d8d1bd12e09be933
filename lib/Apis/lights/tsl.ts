import {Buffer} from 'buffer';
import type {LightOf} from '../../../types/lights';
import type {TallyState} from '../../../types/switcher';
import {runWithTimeout, waitForDelay} from '../../Helpers/timing';
import {startFlashing} from './flashing';
import {UnreachableError, type DriverContext, type LightDriver} from './lightDriver';
import {openLightSocket} from './lightSocket';

type TslLight = LightOf<'tsl'>;

/** The colour codes of 5.0. In 3.1 they are the bits of tally 1 and 2. */
const COLORS: Record<TallyState | 'call', number> = {
  unknown: 0,
  off: 0,
  program: 1,
  preview: 2,
  call: 3,
};
const FULL_BRIGHTNESS = 3;
const CALL_LABEL = 'CALL';
const V3_LABEL_LENGTH = 16;
const V5_HEADER_SIZE = 12;
const DLE = 0xfe;
const STX = 0x02;
/** A failed send or an immediate close is reported asynchronously, within this time. */
const FAILURE_WINDOW_MS = 50;
/** Nothing acknowledges the restore, and its loss would leave the wrong colour. */
const RESTORE_COPY_COUNT = 3;
const RESTORE_INTERVAL_MS = 50;
const RECONNECT_TIMEOUT_MS = 2000;

function encodeLabel(label: string): Buffer {
  const unaccented = label.normalize('NFKD').replace(/[\u0300-\u036f]/g, '');
  return Buffer.from(unaccented.replace(/ß/g, 'ss').replace(/[^ -~]/gu, '?'), 'ascii');
}

function encodeVersion3(light: TslLight, color: number, label: Buffer): Uint8Array {
  const tallyBits = light.programTally === 2 ? ((color & 1) << 1) | (color >> 1) : color;
  const packet = Buffer.alloc(2 + V3_LABEL_LENGTH, ' ');
  packet[0] = 0x80 + light.displayAddress;
  packet[1] = (FULL_BRIGHTNESS << 4) | tallyBits;
  label.copy(packet, 2);
  return packet;
}

/** The minor version, the flags and the screen, at offsets 2 to 5, are 0. */
function encodeVersion5(light: TslLight, color: number, label: Buffer): Uint8Array {
  const packet = Buffer.alloc(V5_HEADER_SIZE + label.length);
  packet.writeUInt16LE(packet.length - 2, 0);
  packet.writeUInt16LE(light.displayAddress, 6);
  packet.writeUInt16LE((FULL_BRIGHTNESS << 6) | (color << 4) | (color << 2) | color, 8);
  packet.writeUInt16LE(label.length, 10);
  label.copy(packet, V5_HEADER_SIZE);
  return light.socketType === 'udp'
    ? packet
    : Uint8Array.of(DLE, STX, ...[...packet].flatMap(byte => (byte === DLE ? [DLE, DLE] : byte)));
}

/** One-way: the phone times the flashes and then sends the current tally. */
export const tslDriver: LightDriver<TslLight> = {
  async probeLight(light, context) {
    if (light.socketType === 'udp') {
      return 'unverifiable';
    }
    (await openLightSocket(light, context)).closeSocket();
    return 'reachable';
  },

  async callLight(light, context) {
    let hasFailed = false;
    let socket = await openLightSocket(light, context, {onFailure: () => (hasFailed = true)});
    const encodePacket = light.version === '3.1' ? encodeVersion3 : encodeVersion5;
    const sendPacket = (color: number, label: string): void =>
      socket.sendData(encodePacket(light, color, encodeLabel(label)));

    function checkSocket(): void {
      if (hasFailed) {
        const cause = light.socketType === 'tcp' ? 'refused' : 'noAnswer';
        throw new UnreachableError(cause, `${light.socketType} socket failed or was closed`);
      }
    }

    async function verifyCall({signal}: DriverContext): Promise<void> {
      await waitForDelay(FAILURE_WINDOW_MS, signal);
      checkSocket();
    }

    const flashing = startFlashing({
      showPhase(isLit) {
        checkSocket();
        sendPacket(isLit ? COLORS.call : COLORS.off, CALL_LABEL);
      },
      async restoreLight() {
        if (hasFailed) {
          socket.closeSocket();
          socket = await runWithTimeout(RECONNECT_TIMEOUT_MS, signal =>
            openLightSocket(light, {...context, signal}),
          );
        }
        for (let copyIndex = 0; copyIndex < RESTORE_COPY_COUNT; copyIndex++) {
          const tallyState = light.input === null ? 'off' : context.getTallyState(light.input);
          sendPacket(COLORS[tallyState], light.name);
          await waitForDelay(RESTORE_INTERVAL_MS);
        }
        socket.closeSocket();
      },
    });
    await verifyCall(context);
    return {status: 'unconfirmed', runningCall: {flashing, verifyCall}};
  },
};
