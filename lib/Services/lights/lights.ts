import {removeRow} from '../../Helpers/rows';
import type {CoreServices} from '../coreServices';
import {getInputKey} from './lightSelection';

export interface LightService {
  deleteLight(lightId: string): Promise<void>;
  /** Remembers which light a press calls while `inputId` is shown. */
  chooseLight(inputId: number | null, lightId: string): Promise<void>;
}

export function createLightService({
  records,
  preferences,
}: Pick<CoreServices, 'records' | 'preferences'>): LightService {
  return {
    deleteLight: lightId =>
      records.updateRecords(({lights}) => ({lights: removeRow(lights, lightId)})),
    chooseLight: (inputId, lightId) =>
      preferences.updatePreferences(({lightIdByInput}) => ({
        lightIdByInput: {...lightIdByInput, [getInputKey(inputId)]: lightId},
      })),
  };
}
