import {Buffer} from 'buffer';
import type {SwitcherCommand} from '../../../types/switcher';
import {AppError, ignoreError} from '../../Helpers/appError';
import {EMPTY_SNAPSHOT} from '../../Helpers/switcherSnapshot';
import type {DeviceStatus, SessionOptions, SwitcherSession} from '../switcherSession';
import {openAtemChannel} from './atemChannel';
import {buildDeviceStatus, createAtemState} from './atemState';
import {
  encodeCommand,
  encodeStreamSettings,
  RECORDING_DURATION_REQUEST,
  STREAM_DURATION_REQUEST,
} from './commandEncoder';
import {EMPTY_PAYLOAD} from './packet';
import {applyPayload} from './stateDecoder';

const DURATION_POLL_INTERVAL_MS = 500;
const MAX_INPUT_ID = 0xffff;
const MAX_FRAME_COUNT = 250;

function isIntegerInRange(value: number, minimum: number, maximum: number): boolean {
  return Number.isInteger(value) && value >= minimum && value <= maximum;
}

function isCommandSupported(command: SwitcherCommand, status: DeviceStatus): boolean {
  if ('style' in command && status.transition?.frameCountByStyle[command.style] === undefined) {
    return false;
  }
  switch (command.type) {
    case 'cut':
    case 'auto':
    case 'setTransitionStyle':
      return true;
    case 'setProgramInput':
    case 'setPreviewInput':
      return isIntegerInRange(command.inputId, 0, MAX_INPUT_ID);
    case 'setTransitionRate':
      return isIntegerInRange(command.frameCount, 1, MAX_FRAME_COUNT);
    case 'setKeyerOnAir':
      return command.keyerIndex in status.keyers;
    case 'startStreaming':
    case 'stopStreaming':
      return status.stream !== null;
    case 'startRecording':
    case 'stopRecording':
      return status.recording !== null;
  }
}

export function openAtemSession(options: SessionOptions): SwitcherSession {
  const state = createAtemState();
  let status: DeviceStatus = EMPTY_SNAPSHOT;
  const pollTimer = setInterval(requestDurations, DURATION_POLL_INTERVAL_MS);
  const channel = openAtemChannel({
    ...options,
    onPayloads: handlePayloads,
    onEnd(end) {
      clearInterval(pollTimer);
      options.onEnd(end);
    },
  });

  function handlePayloads(payloads: Uint8Array[]): void {
    const previousTarget = state.streamTarget;
    payloads.forEach(payload => applyPayload(state, payload));
    if (state.streamTarget !== previousTarget) {
      state.settingsRevision = options.getNextSettingsRevision();
    }
    const nextStatus = state.isComplete ? buildDeviceStatus(state, status) : status;
    if (nextStatus !== status) {
      status = nextStatus;
      options.onStatus(status);
    }
  }

  function requestDurations(): void {
    const {stream, recording} = status;
    const payload = Buffer.concat([
      stream && stream.state !== 'idle' ? STREAM_DURATION_REQUEST : EMPTY_PAYLOAD,
      recording && recording.state !== 'idle' ? RECORDING_DURATION_REQUEST : EMPTY_PAYLOAD,
    ]);
    if (payload.length > 0) {
      channel.sendPayload(payload).catch(ignoreError);
    }
  }

  return {
    sendCommand: command =>
      isCommandSupported(command, status)
        ? channel.sendPayload(encodeCommand(command))
        : Promise.reject(
            new AppError('commandUnsupported', `switcher cannot run ${JSON.stringify(command)}`),
          ),
    async writeStreamSettings(settings) {
      await channel.sendPayload(encodeStreamSettings(settings));
      // A missing packet can hold a newer `SRSU` than the cached one.
      await channel.waitForMissingPackets();
    },
    hasStreamSettings: ({serverUrl, streamKey}) =>
      state.streamTarget?.serverUrl === serverUrl && state.streamTarget.streamKey === streamKey,
    probeDevice: () => channel.sendPayload(EMPTY_PAYLOAD),
    closeSession() {
      clearInterval(pollTimer);
      channel.closeChannel();
    },
  };
}
