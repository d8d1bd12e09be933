import {createInstance, type i18n} from 'i18next';
import {TRANSLATIONS} from '../../locales';
import type {LocaleAdapter} from '../../types/adapters/system';
import {observeValue} from '../Helpers/subscriptions';
import type {PhoneStatusService} from './phoneStatus';
import type {Preferences, PreferenceService} from './preferences';

/** Prefers the system's regional tag for the language, since it also selects the date format. */
function selectLanguageTag(language: Preferences['language'], systemTags: string[]): string {
  const languages = language === 'system' ? Object.keys(TRANSLATIONS) : [language];
  return systemTags.find(tag => languages.includes(tag.split('-')[0])) ?? languages[0];
}

/** The instance's `language` is a BCP 47 tag for `Intl`. */
export function createLocalization({
  locale,
  preferences,
  phoneStatus,
}: {
  locale: LocaleAdapter;
  preferences: PreferenceService;
  phoneStatus: PhoneStatusService;
}): i18n {
  const instance = createInstance();
  instance.init({
    resources: {en: {translation: TRANSLATIONS.en}, de: {translation: TRANSLATIONS.de}},
    fallbackLng: 'en',
    initAsync: false,
    interpolation: {escapeValue: false},
  });
  // The system language can change while the app is in the background.
  observeValue(
    [preferences.store, phoneStatus.store],
    () => selectLanguageTag(preferences.store.getState().language, locale.getLanguageTags()),
    languageTag => {
      instance.changeLanguage(languageTag);
    },
  );
  return instance;
}
