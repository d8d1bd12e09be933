import {createJsonResponse} from '../http';
import {type LampColor, type LightSimulator} from './lightSimulator';

const DRGB = 2;
const DNRGB = 4;
const MAX_DATAGRAM_BYTES = 1472;
const NO_TIMEOUT = 0xff;

interface WledSettings {
  mac: string;
  udpPort: number;
  ledCount: number;
  /** The stored state, which shows outside realtime mode. */
  ownColor: LampColor;
  /** `lor`. */
  realtimeOverride: 0 | 1 | 2;
  receivesRealtime: boolean;
  /** The number of following HTTP requests that get status 503. */
  busyRequestCount: number;
}

export interface WledSimulator extends LightSimulator {
  settings: WledSettings;
}

export function createWledSimulator(initialSettings: Partial<WledSettings> = {}): WledSimulator {
  const settings: WledSettings = {
    mac: '02c0ffee0001',
    udpPort: 21324,
    ledCount: 12,
    ownColor: 'off',
    realtimeOverride: 0,
    receivesRealtime: true,
    busyRequestCount: 0,
    ...initialSettings,
  };
  const channels = Buffer.alloc(0xffff * 3);
  let realtime = {senderHost: '', endTime: 0};
  let callCount = 0;
  const isLive = (): boolean => Date.now() < realtime.endTime;

  function getStatus(): object {
    return {
      state: {on: settings.ownColor !== 'off', lor: settings.realtimeOverride},
      info: {
        brand: 'WLED',
        ver: '0.15.1',
        mac: settings.mac,
        udpport: settings.udpPort,
        leds: {count: settings.ledCount},
        live: isLive(),
        lm: isLive() ? 'UDP' : '',
        lip: isLive() ? realtime.senderHost : '',
      },
    };
  }

  return {
    settings,
    handlers: {
      handleDatagram(bytes, peer) {
        const [format, timeoutSeconds] = bytes;
        const isKnownFormat = format === DRGB || format === DNRGB;
        if (!settings.receivesRealtime || !isKnownFormat || bytes.length > MAX_DATAGRAM_BYTES) {
          return;
        }
        callCount += Number(!isLive() && timeoutSeconds > 0 && settings.realtimeOverride === 0);
        const timeoutMs = timeoutSeconds === NO_TIMEOUT ? Infinity : timeoutSeconds * 1000;
        realtime = {senderHost: peer.host, endTime: Date.now() + timeoutMs};
        const startIndex = format === DNRGB ? (bytes[2] << 8) | bytes[3] : 0;
        Buffer.from(bytes.subarray(format === DNRGB ? 4 : 2)).copy(channels, startIndex * 3);
      },
      handleHttpRequest({path}) {
        if (settings.busyRequestCount > 0) {
          settings.busyRequestCount--;
          return createJsonResponse({error: 3}, 503);
        }
        return path === '/json/si' ? createJsonResponse(getStatus()) : createJsonResponse({}, 404);
      },
    },
    getLampColor() {
      if (!isLive() || settings.realtimeOverride !== 0) {
        return settings.ownColor;
      }
      return channels.subarray(0, settings.ledCount * 3).every(level => level === 0xff)
        ? 'white'
        : 'off';
    },
    getCallCount: () => callCount,
  };
}
