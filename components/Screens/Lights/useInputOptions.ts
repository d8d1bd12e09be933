import {useTranslation} from 'react-i18next';
import {getInputName, isCameraInput} from '../../../lib/Helpers/switcherSnapshot';
import {useActiveSwitcher} from '../../App/servicesContext';

const FALLBACK_INPUT_IDS = [1, 2, 3, 4, 5, 6, 7, 8];

/** The inputs that a light can be assigned to. `assignedInputId` is always among them. */
export function useInputOptions(assignedInputId: number | null): {value: number; label: string}[] {
  const {t} = useTranslation();
  const inputs = useActiveSwitcher(device => device.knownInputs);
  const cameraIds = inputs.filter(isCameraInput).map(input => input.id);
  const inputIds = new Set(cameraIds.length > 0 ? cameraIds : FALLBACK_INPUT_IDS);
  if (assignedInputId !== null) {
    inputIds.add(assignedInputId);
  }
  return [...inputIds].map(inputId => {
    const input = inputs.find(({id}) => id === inputId);
    return {
      value: inputId,
      label: input ? getInputName(input) : t('tally.inputNumber', {inputId}),
    };
  });
}
