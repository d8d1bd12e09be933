import {useTranslation} from 'react-i18next';
import {DEFAULT_USERNAMES} from '../../../lib/Services/lights/lightFormValues';
import TextField from '../../Controls/TextField';
import {useLightForm} from './lightFormContext';

interface LoginFieldsProps {
  protocol: keyof typeof DEFAULT_USERNAMES;
}

const LoginFields = ({protocol}: LoginFieldsProps) => {
  const {t} = useTranslation();
  const {control} = useLightForm();
  return (
    <>
      <TextField
        control={control}
        name="username"
        label={t('lightForm.username')}
        placeholder={DEFAULT_USERNAMES[protocol]}
      />
      <TextField
        control={control}
        name="password"
        label={t('lightForm.password')}
        hint={t(`lightForm.passwordHints.${protocol}`)}
        isSecret
      />
    </>
  );
};

export default LoginFields;
