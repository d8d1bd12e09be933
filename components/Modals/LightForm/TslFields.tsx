import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import TextField from '../../Controls/TextField';
import ChoiceField from './ChoiceField';
import {useLightForm} from './lightFormContext';
import SocketTypeField from './SocketTypeField';

const VERSIONS = ['3.1', '5.0'] as const;
const TALLY_NUMBERS = [1, 2] as const;

const TslFields = () => {
  const {t} = useTranslation();
  const {control} = useLightForm();
  const version = useWatch({control, name: 'version'});
  return (
    <>
      <SocketTypeField />
      <ChoiceField
        name="version"
        label={t('lightForm.version')}
        options={VERSIONS.map(value => ({value, label: value}))}
      />
      <TextField
        control={control}
        name="displayAddress"
        label={t('lightForm.displayAddress')}
        hint={t('lightForm.displayAddressHint')}
        inputMode="numeric"
      />
      {version === '3.1' && (
        <ChoiceField
          name="programTally"
          label={t('lightForm.programTally')}
          hint={t('lightForm.programTallyHint')}
          options={TALLY_NUMBERS.map(value => ({
            value,
            label: t('lightForm.tallyNumber', {value}),
          }))}
        />
      )}
    </>
  );
};

export default TslFields;
