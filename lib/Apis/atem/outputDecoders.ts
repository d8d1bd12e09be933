import type {DiskState, EncoderState, RecordingStatus} from '../../../types/switcher';
import {maskStreamKey, MAX_FIELD_BYTES} from '../../Helpers/streamSettings';
import {reuseIfEqual} from '../../Helpers/structuralSharing';
import type {AtemState, CommandDecoder} from './atemState';
import {readString} from './commandFraming';

/** The first entry with a set bit applies: a stopping stream also has its streaming bit set. */
type FlagTable<Value> = [mask: number, value: Value][];

const ENCODER_STATES: FlagTable<EncoderState> = [
  [0x20, 'stopping'],
  [0x04, 'streaming'],
  [0x02, 'connecting'],
];
const RECORDER_STATES: FlagTable<RecordingStatus['state']> = [
  [0x80, 'stopping'],
  [0x01, 'recording'],
];
const DISK_STATES: FlagTable<DiskState> = [
  [0x04, 'full'],
  [0x10, 'unformatted'],
  [0x8008, 'error'],
  [0x20, 'droppingFrames'],
  [0x02, 'ready'],
];
const DISK_REMOVED_FLAG = 0x20;
const UNKNOWN_SECONDS = 0xffffffff;

function findFlagValue<Value>(table: FlagTable<Value>, flags: number): Value | undefined {
  return table.find(([mask]) => flags & mask)?.[1];
}

function decodeSeconds(body: DataView): number {
  return body.getUint8(0) * 3600 + body.getUint8(1) * 60 + body.getUint8(2);
}

function decodeStreamSettings(body: DataView, state: AtemState): Partial<AtemState> {
  const serverUrl = readString(body, 64, MAX_FIELD_BYTES);
  const streamKey = readString(body, 576, MAX_FIELD_BYTES);
  return {
    streamTarget: reuseIfEqual(state.streamTarget, {serverUrl, streamKey}),
    maskedKey: streamKey === '' ? null : maskStreamKey(streamKey),
  };
}

/** Durations are polled, so the previous run's value would remain until the first reply. */
function isStarting(previousState: string | null, nextState: string): boolean {
  return previousState === 'idle' && nextState !== 'idle';
}

function decodeStreamFlags(body: DataView, state: AtemState): Partial<AtemState> {
  const encoderState = findFlagValue(ENCODER_STATES, body.getUint16(0)) ?? 'idle';
  return {
    encoderState,
    streamSeconds: isStarting(state.encoderState, encoderState) ? 0 : state.streamSeconds,
  };
}

function decodeRecordFlags(body: DataView, state: AtemState): Partial<AtemState> {
  const flags = body.getUint16(0);
  const recorderState = findFlagValue(RECORDER_STATES, flags) ?? 'idle';
  const seconds = body.byteLength >= 8 ? body.getUint32(4) : UNKNOWN_SECONDS;
  return {
    recorderState,
    recordingSeconds: isStarting(state.recorderState, recorderState) ? 0 : state.recordingSeconds,
    diskState: findFlagValue(DISK_STATES, flags) ?? 'missing',
    totalRemainingSeconds: seconds === UNKNOWN_SECONDS ? null : seconds,
  };
}

function decodeDisk(body: DataView, state: AtemState): Partial<AtemState> {
  const diskId = body.getUint32(0);
  const seconds = body.getUint32(4);
  const remainingSecondsByDisk = new Map(state.remainingSecondsByDisk).set(diskId, seconds);
  if (body.getUint16(8) & DISK_REMOVED_FLAG || seconds === UNKNOWN_SECONDS) {
    remainingSecondsByDisk.delete(diskId);
  }
  return {remainingSecondsByDisk};
}

/** Streaming and recording. Models without an encoder send none of these commands. */
export const OUTPUT_DECODERS: Record<string, CommandDecoder> = {
  SRSU: {minSize: 1088, decodeBody: decodeStreamSettings},
  StRS: {minSize: 2, decodeBody: decodeStreamFlags},
  SRST: {minSize: 3, decodeBody: body => ({streamSeconds: decodeSeconds(body)})},
  SRSS: {
    minSize: 6,
    decodeBody: body => ({bitsPerSecond: body.getUint32(0), cachePercent: body.getUint16(4)}),
  },
  RTMS: {minSize: 2, decodeBody: decodeRecordFlags},
  RTMR: {minSize: 3, decodeBody: body => ({recordingSeconds: decodeSeconds(body)})},
  RTMD: {minSize: 10, decodeBody: decodeDisk},
};
