import type {StoreApi} from 'zustand/vanilla';
import type {Unsubscribe} from '../../../types/store';
import {startTimedSteps} from '../timedSteps';
import {
  FRAMES_PER_SECOND,
  isSelectableSource,
  listSources,
  type AtemDeviceState,
} from './deviceState';

const CONNECT_DELAY_MS = 600;
const STOP_DELAY_MS = 300;

export type AtemStore = StoreApi<AtemDeviceState>;
type Changes = Partial<AtemDeviceState>;

/** The hardware buttons. The clients' commands have the same effects. */
export interface AtemButtons {
  pressProgram(inputId: number): void;
  pressPreview(inputId: number): void;
  pressCut(): void;
  pressAuto(): void;
  setKeyerOnAir(keyerIndex: number, isOnAir: boolean): void;
  pressOnAir(): void;
  pressOff(): void;
  pressRecord(): void;
  pressStopRecording(): void;
}

function swapBuses(state: AtemDeviceState): Changes {
  return {
    programInputId: state.previewInputId,
    previewInputId: state.programInputId,
    runningTransition: null,
  };
}

function hasInput(state: AtemDeviceState, inputId: number): boolean {
  return listSources(state).some(source => source[0] === inputId && isSelectableSource(source));
}

export function createButtons(store: AtemStore): AtemButtons {
  /** `getChanges` returns false when the button has no effect. */
  function updateState(getChanges: (state: AtemDeviceState) => Changes | false): void {
    store.setState(state => (state.isPowered && getChanges(state)) || state);
  }

  return {
    pressProgram: inputId =>
      updateState(state => hasInput(state, inputId) && {programInputId: inputId}),
    pressPreview: inputId =>
      updateState(state => hasInput(state, inputId) && {previewInputId: inputId}),
    pressCut: () => updateState(swapBuses),
    pressAuto: () =>
      updateState(({runningTransition, styleIndex, frameCounts}) => {
        const frameCount = frameCounts[styleIndex];
        const transition = {styleIndex, frameCount, remainingFrameCount: frameCount};
        return !runningTransition && {runningTransition: transition};
      }),
    setKeyerOnAir: (keyerIndex, isOnAir) =>
      updateState(({keyerCount, onAirKeyerIndexes}) => {
        const otherIndexes = onAirKeyerIndexes.filter(index => index !== keyerIndex);
        const nextIndexes = isOnAir ? [...otherIndexes, keyerIndex] : otherIndexes;
        return keyerIndex < keyerCount && {onAirKeyerIndexes: nextIndexes};
      }),
    pressOnAir: () =>
      updateState(
        ({hasEncoder, streamState}) =>
          hasEncoder && streamState === 'idle' && {streamState: 'connecting'},
      ),
    pressOff: () => updateState(state => state.streamState !== 'idle' && {streamState: 'stopping'}),
    pressRecord: () =>
      updateState(
        ({hasEncoder, recordingState, diskSeconds}) =>
          hasEncoder &&
          recordingState === 'idle' &&
          Boolean(diskSeconds) && {recordingState: 'recording', recordingSeconds: 0},
      ),
    pressStopRecording: () =>
      updateState(state => state.recordingState !== 'idle' && {recordingState: 'stopping'}),
  };
}

function advanceTransition(state: AtemDeviceState): Changes {
  const transition = state.runningTransition;
  return transition && transition.remainingFrameCount > 1
    ? {runningTransition: {...transition, remainingFrameCount: transition.remainingFrameCount - 1}}
    : swapBuses(state);
}

/** A recording ends when its disk is full or removed. */
export function getDiskChanges(diskSeconds: number | null): Changes {
  return diskSeconds ? {diskSeconds} : {diskSeconds, recordingState: 'idle'};
}

function advanceRecording({recordingSeconds, diskSeconds}: AtemDeviceState): Changes {
  return {
    recordingSeconds: recordingSeconds + 1,
    ...getDiskChanges(diskSeconds && diskSeconds - 1),
  };
}

export function startTimedBehaviour(store: AtemStore): Unsubscribe {
  return startTimedSteps<AtemDeviceState>(store, [
    [state => state.runningTransition !== null, 1000 / FRAMES_PER_SECOND, advanceTransition],
    [
      state => state.streamState === 'connecting' && state.canReachServer,
      CONNECT_DELAY_MS,
      () => ({streamState: 'streaming'}),
    ],
    [
      state => state.streamState === 'streaming',
      1000,
      ({canReachServer, streamSeconds}) =>
        canReachServer ? {streamSeconds: streamSeconds + 1} : {streamState: 'connecting'},
    ],
    [
      state => state.streamState === 'stopping',
      STOP_DELAY_MS,
      () => ({streamState: 'idle', streamSeconds: 0}),
    ],
    [state => state.recordingState === 'recording', 1000, advanceRecording],
    [state => state.recordingState === 'stopping', STOP_DELAY_MS, () => ({recordingState: 'idle'})],
  ]);
}
