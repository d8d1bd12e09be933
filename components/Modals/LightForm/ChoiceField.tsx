import {useController, type FieldPath, type FieldPathValue} from 'react-hook-form';
import type {LightFormValues} from '../../../lib/Services/lights/lightFormValues';
import ChoiceGroup from '../../Controls/ChoiceGroup';

interface ChoiceFieldProps<Name extends FieldPath<LightFormValues>> {
  name: Name;
  label: string;
  hint?: string;
  options: {value: FieldPathValue<LightFormValues, Name>; label: string}[];
}

const ChoiceField = <Name extends FieldPath<LightFormValues>>({
  name,
  ...props
}: ChoiceFieldProps<Name>) => {
  const {field} = useController<LightFormValues, Name>({name});
  return <ChoiceGroup {...props} value={field.value} onChange={field.onChange} />;
};

export default ChoiceField;
