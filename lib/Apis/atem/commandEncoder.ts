import {Buffer} from 'buffer';
import {
  TRANSITION_STYLES,
  type StreamSettings,
  type SwitcherCommand,
  type TransitionStyle,
} from '../../../types/switcher';
import {truncateUtf8} from '../../Helpers/utf8';
import {frameCommand} from './commandFraming';

/** The app controls M/E 1 only. */
export const ME_INDEX = 0;

const STYLE_MASK = 0x01;
const RATE_MASK = 0x01;
/** Service name, URL and key. The bitrates' bit stays clear, so the switcher keeps them. */
const STREAM_SETTINGS_MASK = 0x07;
const STREAM_SETTINGS_SIZE = 1100;
const MAX_SERVICE_NAME_BYTES = 63;

export const STREAM_DURATION_REQUEST = frameCommand('SRDR', 0);
export const RECORDING_DURATION_REQUEST = frameCommand('RMDR', 0);

function encodeInputSelection(name: string, inputId: number): Uint8Array {
  return frameCommand(name, 4, [ME_INDEX, 0, inputId >> 8, inputId & 0xff]);
}

function encodeTransitionRate(style: TransitionStyle, frameCount: number): Uint8Array {
  switch (style) {
    case 'mix':
      return frameCommand('CTMx', 4, [ME_INDEX, frameCount]);
    case 'dip':
      return frameCommand('CTDp', 8, [RATE_MASK, ME_INDEX, frameCount]);
    case 'wipe':
      return frameCommand('CTWp', 20, [0, RATE_MASK, ME_INDEX, frameCount]);
    case 'dve':
      return frameCommand('CTDv', 20, [0, RATE_MASK, ME_INDEX, frameCount]);
  }
}

export function encodeCommand(command: SwitcherCommand): Uint8Array {
  switch (command.type) {
    case 'cut':
      return frameCommand('DCut', 4, [ME_INDEX]);
    case 'auto':
      return frameCommand('DAut', 4, [ME_INDEX]);
    case 'setProgramInput':
      return encodeInputSelection('CPgI', command.inputId);
    case 'setPreviewInput':
      return encodeInputSelection('CPvI', command.inputId);
    case 'setTransitionStyle':
      return frameCommand('CTTp', 4, [
        STYLE_MASK,
        ME_INDEX,
        TRANSITION_STYLES.indexOf(command.style),
      ]);
    case 'setTransitionRate':
      return encodeTransitionRate(command.style, command.frameCount);
    case 'setKeyerOnAir':
      return frameCommand('CKOn', 4, [ME_INDEX, command.keyerIndex, Number(command.isOnAir)]);
    case 'startStreaming':
    case 'stopStreaming':
      return frameCommand('StrR', 4, [Number(command.type === 'startStreaming')]);
    case 'startRecording':
    case 'stopRecording':
      return frameCommand('RcTM', 4, [Number(command.type === 'startRecording')]);
  }
}

/** `settings` must have passed `validateStreamSettings`, which limits the URL and key. */
export function encodeStreamSettings(settings: StreamSettings): Uint8Array {
  const body = Buffer.alloc(STREAM_SETTINGS_SIZE);
  body[0] = STREAM_SETTINGS_MASK;
  body.write(truncateUtf8(settings.serviceName, MAX_SERVICE_NAME_BYTES), 1);
  body.write(settings.serverUrl, 65);
  body.write(settings.streamKey, 577);
  return frameCommand('CRSS', body.length, body);
}
