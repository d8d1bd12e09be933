import {useFormContext, type UseFormReturn} from 'react-hook-form';
import type {LightSettings} from '../../../lib/Services/lights/lightFormSchema';
import type {LightFormValues} from '../../../lib/Services/lights/lightFormValues';

export function useLightForm(): UseFormReturn<LightFormValues, unknown, LightSettings> {
  return useFormContext();
}
