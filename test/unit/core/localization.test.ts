import {createTestApp} from '../../support/testApp';

jest.useFakeTimers();

it.each([
  ['system', ['fr-FR', 'de-AT', 'en-US'], 'de-AT', 'Mischer'],
  ['system', ['fr-FR'], 'en', 'Switcher'],
  ['en', ['de-DE', 'en-IE'], 'en-IE', 'Switcher'],
  ['de', ['en-US'], 'de', 'Mischer'],
])('language %s on a phone with %j selects %s', async (language, languageTags, tag, text) => {
  const {services} = await createTestApp({languageTags});

  await services.preferences.updatePreferences({language});

  expect(services.localization.language).toBe(tag);
  expect(services.localization.t('tabs.switcher')).toBe(text);
});
