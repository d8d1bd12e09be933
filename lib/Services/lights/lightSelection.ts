import type {TallyLight} from '../../../types/lights';
import {findRow} from '../../Helpers/rows';

/** Returns the key of `inputId` in the `lightIdByInput` preference. */
export function getInputKey(inputId: number | null): string {
  return String(inputId ?? 'none');
}

/** The remembered choice, else the first light whose `input` is `inputId`. For `null`, any light. */
export function selectLightForInput(
  lights: TallyLight[],
  lightIdByInput: Record<string, string>,
  inputId: number | null,
): TallyLight | null {
  return (
    findRow(lights, lightIdByInput[getInputKey(inputId)]) ??
    lights.find(light => light.input === inputId) ??
    (inputId === null ? lights[0] : null) ??
    null
  );
}
