import {getTallyFlags, isSelectableSource, listSources, type AtemDeviceState} from './deviceState';

/** Real switchers leave stale buffer contents in unused bytes. */
const PAD = 0xa5;
const MODEL_ID_MINI_PRO = 14;
const VIDEO_MODE_1080P25 = 10;
const STREAM_FLAGS = {idle: 0x01, connecting: 0x02, streaming: 0x04, stopping: 0x24};
const RECORD_FLAGS = {idle: 0, recording: 0x01, stopping: 0x81};
/** Commands that no client knows bring the initial state to the 11 kB of a real Mini Pro. */
const FILLER_COMMAND_COUNT = 300;

type State = AtemDeviceState;
type Field = number | number[];

const toUint16 = (value: number): number[] => [(value >>> 8) & 0xff, value & 0xff];
const toUint32 = (value: number): number[] => [...toUint16(value >>> 16), ...toUint16(value)];

function toText(text: string, size: number): number[] {
  const field = Buffer.alloc(size, PAD);
  field[field.write(text)] = 0;
  return [...field];
}

/** `fields` are consecutive bytes from the start of the body. */
export function buildCommand(name: string, bodySize: number, ...fields: Field[]): Buffer {
  const command = Buffer.alloc(8 + bodySize, PAD);
  command.writeUInt16BE(command.length);
  command.write(name, 4, 'latin1');
  command.set(fields.flat(), 8);
  return command;
}

export function buildDuration(name: 'SRST' | 'RTMR', seconds: number): Buffer {
  const minutes = Math.floor(seconds / 60);
  return buildCommand(name, 8, Math.floor(minutes / 60), minutes % 60, seconds % 60, 0, 0);
}

export function buildStreamSettings(state: State): Buffer[] {
  const texts = [
    toText(state.serviceName, 64),
    toText(state.serverUrl, 512),
    toText(state.streamKey, 512),
  ];
  return [buildCommand('SRSU', 1096, ...texts, ...state.bitrates.map(toUint32))];
}

function buildInputs(state: State): Buffer[] {
  return listSources(state).map(source => {
    const [id, longName, shortName, portType] = source;
    const names = [toText(longName, 20), toText(shortName, 4), 0, PAD];
    const connector = toUint16(portType === 0 ? 0x02 : 0x100);
    const availability = [0x1f, Number(isSelectableSource(source))];
    const port = [connector, connector, portType, PAD];
    return buildCommand('InPr', 36, toUint16(id), ...names, ...port, availability);
  });
}

function buildTally(state: State): Buffer[] {
  const sourceIds = listSources(state).map(([id]) => id);
  const buildList = (name: string, entries: Field[]): Buffer => {
    const bytes = [...toUint16(entries.length), ...entries.flat()];
    return buildCommand(name, Math.ceil(bytes.length / 4) * 4, bytes);
  };
  const cameraEntries = sourceIds.slice(0, state.cameraCount).map(id => getTallyFlags(state, id));
  const sourceEntries = sourceIds.map(id => [...toUint16(id), getTallyFlags(state, id)]);
  return [buildList('TlIn', cameraEntries), buildList('TlSr', sourceEntries)];
}

function buildBuses({programInputId, previewInputId, runningTransition}: State): Buffer[] {
  return [
    buildCommand('PrgI', 4, 0, PAD, toUint16(programInputId)),
    buildCommand('PrvI', 8, 0, PAD, toUint16(previewInputId), Number(runningTransition !== null)),
  ];
}

function buildTransition({styleIndex, frameCounts, runningTransition: running}: State): Buffer[] {
  const remainingCount = running?.remainingFrameCount ?? frameCounts[styleIndex];
  const position = running ? Math.round(10000 * (1 - remainingCount / running.frameCount)) : 0;
  return [
    buildCommand('TrSS', 8, 0, running?.styleIndex ?? styleIndex, 1, styleIndex, 1),
    buildCommand('TrPs', 8, 0, Number(running !== null), remainingCount, PAD, toUint16(position)),
  ];
}

function buildRates({frameCounts: [mix, dip, wipe, dve]}: State): Buffer[] {
  const unusedParameters = new Array<number>(16).fill(0);
  return [
    buildCommand('TMxP', 4, 0, mix),
    buildCommand('TDpP', 4, 0, dip, toUint16(2001)),
    buildCommand('TWpP', 20, 0, wipe, unusedParameters),
    buildCommand('TDvP', 20, 0, dve, unusedParameters),
  ];
}

function buildKeyers({keyerCount, keyerFillInputId, onAirKeyerIndexes}: State): Buffer[] {
  return Array.from({length: keyerCount}, (_, index) => [
    buildCommand('KeBP', 20, 0, index, 0, PAD, 1, 0, toUint16(keyerFillInputId), toUint16(3011)),
    buildCommand('KeOn', 4, 0, index, Number(onAirKeyerIndexes.includes(index))),
  ]).flat();
}

function buildStreamStatus({streamState, streamSeconds, bitrates, cachePercent}: State): Buffer[] {
  const bitrate = streamState === 'streaming' ? bitrates[0] : 0;
  return [
    buildCommand('StRS', 4, toUint16(STREAM_FLAGS[streamState])),
    buildCommand('SRSS', 8, toUint32(bitrate), toUint16(cachePercent)),
    buildDuration('SRST', streamSeconds),
  ];
}

function buildRecorderStatus({recordingState, diskSeconds}: State, previous?: State): Buffer[] {
  const hasDisk = diskSeconds !== null;
  const flags =
    RECORD_FLAGS[recordingState] | (hasDisk ? 0x02 : 0) | (diskSeconds === 0 ? 0x04 : 0);
  const status = buildCommand('RTMS', 8, toUint16(flags), PAD, PAD, toUint32(diskSeconds ?? -1));
  const presentDiskFlags = recordingState === 'idle' ? 0x04 : 0x08;
  const diskFields = [toUint32(diskSeconds ?? 0), toUint16(hasDisk ? presentDiskFlags : 0x20)];
  const disk = buildCommand('RTMD', 76, toUint32(1), ...diskFields, toText('Recordings', 64));
  return hasDisk || previous ? [status, disk] : [status];
}

/** A builder's commands are sent when one of its fields changes. Durations are only polled. */
type Section = [build: (state: State, previous?: State) => Buffer[], ...fields: (keyof State)[]];

const BUS_FIELDS = ['programInputId', 'previewInputId', 'runningTransition'] as const;
const KEYER_FIELDS = ['onAirKeyerIndexes', 'keyerFillInputId'] as const;
const SWITCHING_SECTIONS: Section[] = [
  [buildInputs, 'cameraNames'],
  [buildBuses, ...BUS_FIELDS],
  [buildTransition, 'styleIndex', 'runningTransition'],
  [buildRates, 'frameCounts'],
  [buildKeyers, ...KEYER_FIELDS],
  [buildTally, ...BUS_FIELDS, ...KEYER_FIELDS],
];
const ALL_SECTIONS: Section[] = [
  ...SWITCHING_SECTIONS,
  [buildStreamSettings, 'serviceName', 'serverUrl', 'streamKey', 'bitrates'],
  [buildStreamStatus, 'streamState', 'cachePercent'],
  [() => [buildCommand('RMSu', 140, toText('Untitled', 128), toUint32(1), toUint32(-1), 0)]],
  [buildRecorderStatus, 'recordingState', 'diskSeconds'],
  [state => [buildDuration('RTMR', state.recordingSeconds)], 'recordingState'],
];

/** Without `previous`, builds every section. */
export function buildStateChanges(state: State, previous?: State): Buffer[] {
  return (state.hasEncoder ? ALL_SECTIONS : SWITCHING_SECTIONS).flatMap(([build, ...fields]) =>
    !previous || fields.some(field => state[field] !== previous[field])
      ? build(state, previous)
      : [],
  );
}

export function buildInitialState(state: State): Buffer[] {
  const topology = [1, listSources(state).length, 1, 1, 0, 1, 1, 0, 4, 1];
  return [
    buildCommand('_ver', 4, toUint16(2), toUint16(30)),
    buildCommand('_pin', 44, toText(state.productName, 40), MODEL_ID_MINI_PRO),
    buildCommand('_top', 28, topology, new Array<number>(18).fill(0)),
    buildCommand('_MeC', 4, 0, state.keyerCount),
    ...(state.hardwareId ? [buildCommand('WhoI', 176, toText(state.hardwareId, 32))] : []),
    buildCommand('VidM', 4, VIDEO_MODE_1080P25),
    ...buildStateChanges(state),
    ...new Array<Buffer>(FILLER_COMMAND_COUNT).fill(buildCommand('Fill', 24)),
    buildCommand('InCm', 4, 1),
  ];
}
