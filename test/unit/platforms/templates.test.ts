import fc from 'fast-check';
import {AppError} from '../../../lib/Helpers/appError';
import {parseTitle} from '../../../lib/Helpers/broadcastTitle';
import {installFakeTimers, SUNDAY_MORNING} from '../../support/fakeTimers';
import {startPlatformApp} from '../../support/platformApp';

installFakeTimers();

it.each([
  ['Sunday {date}', 'en-GB', 'Sunday 3 Mar 2030'],
  ['Sonntag {date}', 'de-DE', 'Sonntag 3. März 2030'],
  ['{Date} / { date }', 'en-US', 'Mar 3, 2030 / Mar 3, 2030'],
  ['\u200b $& {time}\n{{x}} ', 'en-GB', '$& {time} {{x}}'],
  ['🎥'.repeat(100), 'en-GB', '🎥'.repeat(100)],
])('expands %j in %s', (text, languageTag, expected) => {
  expect(parseTitle(text, SUNDAY_MORNING, languageTag)).toBe(expected);
});

it.each([
  ['titleRequired', ' \u00a0'],
  ['titleTooLong', 'x'.repeat(101)],
  ['titleTooLong', '{date}'.repeat(11)],
  ['titleTooLong', '{date}'.repeat(100000)],
  ['titleCharacters', 'We <3 you'],
])('rejects a title with %s (%#)', (code, text) => {
  expect(() => parseTitle(text, SUNDAY_MORNING, 'en-GB')).toThrow(expect.objectContaining({code}));
});

it('returns a title that YouTube accepts, or an AppError, for any text', () => {
  const textPart = fc.oneof(fc.constantFrom('{date}', '\n', '<'), fc.string({unit: 'binary'}));
  fc.assert(
    fc.property(fc.array(textPart), parts => {
      try {
        const title = parseTitle(parts.join(''), SUNDAY_MORNING, 'en-GB');
        return /^[^<>\n]{1,100}$/u.test(title) && !title.includes('{date}');
      } catch (error) {
        return error instanceof AppError;
      }
    }),
    {seed: 1},
  );
});

it('adds, edits and deletes templates, and keeps them after a restart', async () => {
  const app = await startPlatformApp();
  const {saveTemplate, deleteTemplate} = app.services.templates;
  await saveTemplate('First');
  await saveTemplate('Second');
  const [first, second] = app.getRecords().templates;

  await saveTemplate(" It's {date} ", first.id);
  await deleteTemplate(second.id);
  await expect(saveTemplate(`${'x'.repeat(94)}{date}`)).rejects.toMatchObject({
    code: 'titleTooLong',
  });

  expect((await app.restartApp()).getRecords().templates).toEqual([
    {id: first.id, text: "It's {date}"},
  ]);
});
