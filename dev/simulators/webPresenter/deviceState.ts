import type {StoreApi} from 'zustand/vanilla';
import type {Unsubscribe} from '../../../types/store';
import type {EncoderOutput} from '../devicePanel';
import {startTimedSteps} from '../timedSteps';

export interface Platform {
  name: string;
  /** A `null` URL is customizable. */
  urlByServer: Record<string, string | null>;
  qualityLevels: string[];
}

/** `legacy` is firmware before 3.3, which has no custom URL. */
export type Firmware = 'current' | 'legacy';

export interface PresenterDeviceState {
  isPowered: boolean;
  isPlugged: boolean;
  hardwareId: string;
  firmware: Firmware;
  platformName: string;
  serverName: string;
  qualityLevel: string;
  customUrl: string;
  streamKey: string;
  platformByFileName: Record<string, Platform>;
  status: 'Idle' | 'Connecting' | 'Streaming' | 'Interrupted';
  streamSeconds: number;
  cachePercent: number;
  /** Acknowledges stream settings and XML files, and keeps the previous values. */
  ignoresStreamSettings: boolean;
  /** A longer key is shortened. */
  maxKeyLength: number;
  /** False: the encoder stays in `Connecting`, or goes from `Streaming` to `Interrupted`. */
  canReachServer: boolean;
  /** Output is split into TCP chunks of at most this size. */
  maxChunkBytes: number;
}

const CONNECT_DELAY_MS = 600;
const QUALITY_LEVELS = ['HyperDeck', 'Streaming'].flatMap(family =>
  ['High', 'Medium', 'Low'].map(level => `${family} ${level}`),
);

export function listDefaultPlatforms(firmware: Firmware): Platform[] {
  const platforms: Omit<Platform, 'qualityLevels'>[] = [
    {
      name: firmware === 'current' ? 'YouTube RTMP' : 'YouTube',
      urlByServer: {
        Primary: 'rtmp://previous.example.test/live',
        Secondary: 'rtmp://backup.example.test/live',
      },
    },
    {name: 'Twitch', urlByServer: {'US West: Los Angeles, CA': 'rtmp://west.example.test/app'}},
    ...(firmware === 'current' ? ['H.264', 'H.265'] : []).map(codec => ({
      name: `Custom URL ${codec}`,
      urlByServer: {Custom: null},
    })),
  ];
  return platforms.map(platform => ({...platform, qualityLevels: QUALITY_LEVELS}));
}

export function createFactoryState(firmware: Firmware): PresenterDeviceState {
  return {
    isPowered: true,
    isPlugged: true,
    hardwareId: '3F9A61C0D27B4E58A1C4B7E09D2F6A35',
    firmware,
    platformName: listDefaultPlatforms(firmware)[0].name,
    serverName: 'Primary',
    qualityLevel: 'Streaming High',
    customUrl: '',
    streamKey: '',
    platformByFileName: {},
    status: 'Idle',
    streamSeconds: 0,
    cachePercent: 0,
    ignoresStreamSettings: false,
    maxKeyLength: 512,
    canReachServer: true,
    maxChunkBytes: 1460,
  };
}

export function findPlatform(
  state: PresenterDeviceState,
  name = state.platformName,
): Platform | undefined {
  return [...listDefaultPlatforms(state.firmware), ...Object.values(state.platformByFileName)].find(
    platform => platform.name === name,
  );
}

export function getStreamTarget(state: PresenterDeviceState): EncoderOutput {
  const url = findPlatform(state)?.urlByServer[state.serverName];
  return {serverUrl: url === null ? state.customUrl : url ?? '', streamKey: state.streamKey};
}

export function startTimedBehaviour(store: StoreApi<PresenterDeviceState>): Unsubscribe {
  return startTimedSteps<PresenterDeviceState>(store, [
    [
      ({status, canReachServer}) =>
        canReachServer && ['Connecting', 'Interrupted'].includes(status),
      CONNECT_DELAY_MS,
      () => ({status: 'Streaming'}),
    ],
    [
      ({status}) => status === 'Streaming',
      1000,
      ({canReachServer, streamSeconds}) =>
        canReachServer ? {streamSeconds: streamSeconds + 1} : {status: 'Interrupted'},
    ],
  ]);
}
