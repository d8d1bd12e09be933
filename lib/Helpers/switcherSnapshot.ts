import type {SwitcherSnapshot, TallyState} from '../../types/switcher';

/** The snapshot of a device that has not answered. */
export const EMPTY_SNAPSHOT: SwitcherSnapshot = {
  connectionState: 'searching',
  connectionFault: null,
  productName: null,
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
