import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {createFieldSchema, parseName} from '../../lib/Helpers/textInput';
import {usePreference, useServices} from '../App/servicesContext';
import FormScreen from '../Controls/FormScreen';
import TextField from '../Controls/TextField';

const formSchema = z.object({phoneName: createFieldSchema(parseName)});

const PhoneNameForm = () => {
  const {t} = useTranslation();
  const {updatePreferences} = useServices().preferences;
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {phoneName: usePreference('phoneName')},
  });
  return (
    <FormScreen form={form} onSubmit={updatePreferences}>
      <TextField
        autoFocus
        control={form.control}
        name="phoneName"
        label={t('common.name')}
        hint={t('tallyOptions.phoneNameHint')}
        autoCapitalize="sentences"
      />
    </FormScreen>
  );
};

export default PhoneNameForm;
