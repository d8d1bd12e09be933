import {z} from 'zod';
import type {LightOf} from '../../../types/lights';
import {waitForDelay} from '../../Helpers/timing';
import {startFlashing} from './flashing';
import {parseReply, UnreachableError, type DriverContext, type LightDriver} from './lightDriver';
import {getSuccessBody, sendGetRequest} from './lightHttp';
import {openLightSocket} from './lightSocket';

const DRGB = 0x02;
const DNRGB = 0x04;
const MAX_DRGB_LED_COUNT = 490;
const MAX_DNRGB_LED_COUNT = 489;
/** Version 0.15.1 ignores a DNRGB datagram with one LED. Surplus LEDs are discarded. */
const MIN_DNRGB_LED_COUNT = 2;
/** The light resumes its own output this long after the last frame, also if the app is gone. */
const FRAME_TIMEOUT_SECONDS = 1;
const END_REALTIME_DATAGRAM = Uint8Array.of(DRGB, 0);
const POLL_INTERVAL_MS = 50;
const HTTP_BUSY = 503;
const MAC_ADDRESS = /^[0-9a-f]{12}$/;

const uint16 = z.int().min(1).max(0xffff);
const statusSchema = z.object({
  /** `lor`: while it is non-zero, the light discards frames although `live` is true. */
  state: z.object({lor: z.number()}),
  info: z.object({
    mac: z.string().optional(),
    udpport: uint16,
    leds: z.object({count: uint16}),
    live: z.boolean(),
    /** The mode and the sender's address of the realtime stream. */
    lm: z.string().optional(),
    lip: z.string().optional(),
  }),
});

type WledLight = LightOf<'wled'>;
type WledStatus = z.infer<typeof statusSchema>;

function encodeDatagram(header: number[], ledCount: number, level: number): Uint8Array {
  const datagram = new Uint8Array(header.length + ledCount * 3).fill(level);
  datagram.set(header);
  return datagram;
}

/** Sets every channel of every LED to `level`. */
function encodeFrame(ledCount: number, level: number): Uint8Array[] {
  if (ledCount <= MAX_DRGB_LED_COUNT) {
    return [encodeDatagram([DRGB, FRAME_TIMEOUT_SECONDS], ledCount, level)];
  }
  const datagrams = [];
  for (let startIndex = 0; startIndex < ledCount; startIndex += MAX_DNRGB_LED_COUNT) {
    const header = [DNRGB, FRAME_TIMEOUT_SECONDS, startIndex >> 8, startIndex & 0xff];
    const remainingCount = Math.max(ledCount - startIndex, MIN_DNRGB_LED_COUNT);
    datagrams.push(encodeDatagram(header, Math.min(remainingCount, MAX_DNRGB_LED_COUNT), level));
  }
  return datagrams;
}

async function readStatus(light: WledLight, context: DriverContext): Promise<WledStatus> {
  const response = await sendGetRequest(light, '/json/si', context);
  if (response.status === HTTP_BUSY) {
    await waitForDelay(POLL_INTERVAL_MS, context.signal);
    return readStatus(light, context);
  }
  const status = parseReply(getSuccessBody(response), statusSchema);
  // Detects an address change that mDNS has not reported.
  if (MAC_ADDRESS.test(light.uniqueId ?? '') && status.info.mac !== light.uniqueId) {
    throw new UnreachableError('addressReassigned', 'info.mac differs from uniqueId');
  }
  return status;
}

/** Polls until the light displays a stream that is this phone's, or was absent from `initial`. */
async function waitUntilShown(
  light: WledLight,
  initial: WledStatus,
  context: DriverContext,
): Promise<void> {
  for (;;) {
    const {state, info} = await readStatus(light, context);
    const isNewStream = !initial.info.live || info.lip !== initial.info.lip;
    const isOwnStream = isNewStream || info.lip === context.localAddress;
    if (info.live && info.lm === 'UDP' && state.lor === 0 && isOwnStream) {
      return;
    }
    context.setLikelyCause('notShown');
    await waitForDelay(POLL_INTERVAL_MS, context.signal);
  }
}

/** Realtime frames leave the stored state untouched, so the light restores itself. */
export const wledDriver: LightDriver<WledLight> = {
  async probeLight(light, context) {
    await readStatus(light, context);
    return 'reachable';
  },

  async callLight(light, context) {
    const initial = await readStatus(light, context);
    const {udpport, leds} = initial.info;
    const socket = await openLightSocket(
      {host: light.host, port: udpport, socketType: 'udp'},
      context,
    );
    const flashing = startFlashing({
      showPhase: isLit =>
        encodeFrame(leds.count, isLit ? 0xff : 0).forEach(datagram => socket.sendData(datagram)),
      restoreLight() {
        socket.sendData(END_REALTIME_DATAGRAM);
        socket.closeSocket();
      },
    });
    const verifyCall = (callContext: DriverContext) => waitUntilShown(light, initial, callContext);
    try {
      await verifyCall(context);
    } catch (error) {
      flashing.stopFlashing();
      throw error;
    }
    return {status: 'confirmed', runningCall: {flashing, verifyCall}};
  },
};
