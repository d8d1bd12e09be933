import {useTranslation} from 'react-i18next';
import {usePreference, useServices} from '../../App/servicesContext';
import ChoiceGroup from '../../Controls/ChoiceGroup';
import ErrorNotice from '../../Controls/ErrorNotice';
import {useAsyncAction} from '../../Controls/useAsyncAction';

const THEMES = ['system', 'light', 'dark'] as const;
const LANGUAGES = ['system', 'de', 'en'] as const;

const AppearanceSettings = () => {
  const {t} = useTranslation();
  const {updatePreferences} = useServices().preferences;
  const {runAction, errorCode} = useAsyncAction();
  return (
    <>
      <ChoiceGroup
        label={t('settings.theme')}
        options={THEMES.map(value => ({value, label: t(`settings.themes.${value}`)}))}
        value={usePreference('theme')}
        onChange={theme => runAction(() => updatePreferences({theme}))}
      />
      <ChoiceGroup
        label={t('settings.language')}
        options={LANGUAGES.map(value => ({value, label: t(`settings.languages.${value}`)}))}
        value={usePreference('language')}
        onChange={language => runAction(() => updatePreferences({language}))}
      />
      <ErrorNotice errorCode={errorCode} />
    </>
  );
};

export default AppearanceSettings;
