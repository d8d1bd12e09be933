export interface AtemDeviceState {
  isPowered: boolean;
  productName: string;
  /** `null`: firmware before 9, which does not report it. */
  hardwareId: string | null;
  cameraCount: number;
  keyerCount: number;
  /** False also removes the recorder. */
  hasEncoder: boolean;
  /** Long and short names, from camera 1. Further cameras have default names. */
  cameraNames: [longName: string, shortName: string][];

  programInputId: number;
  previewInputId: number;
  /** 0 mix, 1 dip, 2 wipe, 3 DVE, 4 stinger. */
  styleIndex: number;
  /** Transition rates by style index. */
  frameCounts: number[];
  runningTransition: {styleIndex: number; frameCount: number; remainingFrameCount: number} | null;
  onAirKeyerIndexes: number[];
  /** The source that has program tally while a keyer is on air. */
  keyerFillInputId: number;

  serviceName: string;
  serverUrl: string;
  streamKey: string;
  bitrates: [low: number, high: number];
  streamState: 'idle' | 'connecting' | 'streaming' | 'stopping';
  streamSeconds: number;
  cachePercent: number;

  recordingState: 'idle' | 'recording' | 'stopping';
  recordingSeconds: number;
  /** `null`: no disk. 0: the disk is full. */
  diskSeconds: number | null;

  /** Acknowledges `CRSS` and keeps the previous values. */
  ignoresStreamSettings: boolean;
  /** A longer key is shortened. */
  maxKeyBytes: number;
  /** False: no `SRSU` follows a `CRSS` that changes nothing. */
  echoesUnchangedSettings: boolean;
  /** False: the encoder stays in, or returns to, `connecting`. */
  canReachServer: boolean;
  refusesDveStyle: boolean;
  /** How many of the `CLIENT_SLOT_COUNT` slots other clients hold. */
  occupiedSlotCount: number;
  /** Whether a gap in a client's packet ids causes a retransmit request. */
  requestsRetransmission: boolean;
}

export const CLIENT_SLOT_COUNT = 5;
export const FRAMES_PER_SECOND = 25;
export const DISK_SECONDS = {ready: 8 * 3600, fiveMinutes: 300, full: 0, missing: null};

export type DiskPreset = keyof typeof DISK_SECONDS;

/** The part of the state that a power cycle resets. */
export const BOOT_STATE = {
  programInputId: 1,
  previewInputId: 2,
  runningTransition: null,
  onAirKeyerIndexes: [],
  streamState: 'idle',
  streamSeconds: 0,
  cachePercent: 0,
  recordingState: 'idle',
  recordingSeconds: 0,
} satisfies Partial<AtemDeviceState>;

export const DEFAULT_STATE: AtemDeviceState = {
  ...BOOT_STATE,
  isPowered: true,
  productName: 'ATEM Mini Pro',
  hardwareId: null,
  cameraCount: 4,
  keyerCount: 1,
  hasEncoder: true,
  cameraNames: [
    ['Wide', 'WIDE'],
    ['Close-up', 'CLS'],
    ['Guest', 'GST'],
    ['Slides', 'SLD'],
  ],
  styleIndex: 0,
  frameCounts: [25, 25, 25, 25, 25],
  keyerFillInputId: 4,
  serviceName: 'YouTube',
  serverUrl: 'rtmp://previous.example.test/live',
  streamKey: '',
  bitrates: [6_000_000, 9_000_000],
  diskSeconds: DISK_SECONDS.ready,
  ignoresStreamSettings: false,
  maxKeyBytes: 512,
  echoesUnchangedSettings: true,
  canReachServer: true,
  refusesDveStyle: false,
  occupiedSlotCount: 0,
  requestsRetransmission: true,
};

export type Source = [id: number, longName: string, shortName: string, portType: number];

const FIRST_OUTPUT_PORT_TYPE = 128;
const INTERNAL_SOURCES: Source[] = [
  [0, 'Black', 'BLK', 1],
  [1000, 'Color Bars', 'BARS', 2],
  [2001, 'Color 1', 'COL1', 3],
  [2002, 'Color 2', 'COL2', 3],
  [3010, 'Media Player 1', 'MP1', 4],
  [3011, 'Media Player 1 Key', 'MP1K', 5],
  [10010, 'Program', 'PGM', 128],
  [10011, 'Preview', 'PVW', 128],
  [8001, 'Output', 'OUT', 129],
  [9001, 'Multiview', 'MVW', 131],
];

/** Not sorted by id, as on a real switcher. */
export function listSources({cameraCount, cameraNames}: AtemDeviceState): Source[] {
  const cameras = Array.from({length: cameraCount}, (_, index): Source => {
    const id = index + 1;
    const [longName, shortName] = cameraNames[index] ?? [
      `Camera ${id}`,
      `${id < 10 ? 'CAM' : 'CM'}${id}`,
    ];
    return [id, longName, shortName, 0];
  });
  return [...cameras, ...INTERNAL_SOURCES];
}

export function isSelectableSource([, , , portType]: Source): boolean {
  return portType < FIRST_OUTPUT_PORT_TYPE;
}

/** Bit 0 is program and bit 1 preview. Both sources of a transition are on air from its start. */
export function getTallyFlags(state: AtemDeviceState, sourceId: number): number {
  const isPreview = sourceId === state.previewInputId;
  const isProgram =
    sourceId === state.programInputId ||
    (isPreview && state.runningTransition !== null) ||
    (sourceId === state.keyerFillInputId && state.onAirKeyerIndexes.length > 0);
  return Number(isProgram) | (Number(isPreview) << 1);
}
