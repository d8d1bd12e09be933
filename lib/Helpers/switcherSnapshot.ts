import type {SwitcherInput, SwitcherSnapshot, TallyState} from '../../types/switcher';

const MAX_CAMERA_ID = 999;

/** The snapshot of a device that has not answered. */
export const EMPTY_SNAPSHOT: SwitcherSnapshot = {
  connectionState: 'searching',
  connectionFault: null,
  productName: null,
  hardwareId: null,
  inputs: [],
  programInputId: null,
  previewInputId: null,
  tallyByInput: {},
  transition: null,
  keyers: [],
  stream: null,
  recording: null,
};

/** An input that the switcher does not report is `unknown`, as is every input while it is lost. */
export function selectTallyState(snapshot: SwitcherSnapshot, inputId: number | null): TallyState {
  return (inputId !== null && snapshot.tallyByInput[inputId]) || 'unknown';
}

export function isCameraInput({id}: SwitcherInput): boolean {
  return id >= 1 && id <= MAX_CAMERA_ID;
}

/** Either name can be empty on the device. */
export function getInputName({id, longName, shortName}: SwitcherInput): string {
  return longName.trim() || shortName.trim() || String(id);
}

/** True from the start command until the device reports that it has stopped. */
export function isEncoderRunning({stream}: SwitcherSnapshot): boolean {
  return stream !== null && stream.state !== 'idle';
}
