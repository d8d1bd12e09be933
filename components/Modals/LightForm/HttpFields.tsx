import {useRef} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {detectHttpPreset, PRESET_PATHS} from '../../../lib/Services/lights/lightFormValues';
import {HTTP_PRESETS, type HttpPreset} from '../../../types/lights';
import ChoiceGroup from '../../Controls/ChoiceGroup';
import TextField from '../../Controls/TextField';
import {useLightForm} from './lightFormContext';
import LoginFields from './LoginFields';

const HttpFields = () => {
  const {t} = useTranslation();
  const {control, setValue, clearErrors} = useLightForm();
  const [callPath, endPath] = useWatch({control, name: ['callPath', 'endPath']});
  const preset = detectHttpPreset({callPath, endPath});
  // Returning to a preset restores the paths that were typed under it.
  const pathsByPresetRef = useRef(PRESET_PATHS);

  const changePreset = (nextPreset: HttpPreset) => {
    pathsByPresetRef.current = {...pathsByPresetRef.current, [preset]: {callPath, endPath}};
    for (const name of ['callPath', 'endPath'] as const) {
      setValue(name, pathsByPresetRef.current[nextPreset][name], {shouldDirty: true});
      clearErrors(name);
    }
  };

  return (
    <>
      <ChoiceGroup
        label={t('lightForm.preset')}
        hint={t(`lightForm.presetHints.${preset}`)}
        options={HTTP_PRESETS.map(value => ({value, label: t(`lightForm.presets.${value}`)}))}
        value={preset}
        onChange={changePreset}
      />
      <TextField
        control={control}
        name="callPath"
        label={t('lightForm.callPath')}
        inputMode="url"
      />
      <TextField
        control={control}
        name="endPath"
        label={t('lightForm.endPath')}
        hint={t('lightForm.endPathHint')}
        inputMode="url"
      />
      <LoginFields protocol="http" />
    </>
  );
};

export default HttpFields;
