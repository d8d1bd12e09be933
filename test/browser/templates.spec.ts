import {expect} from '@playwright/test';
import {test} from '../../dev/previewFixtures';
import {connectAccount} from '../support/platformPages';
import {getShownText, pressButton} from '../support/screenActions';

test('adds, edits and deletes a template', async ({page, openApp}) => {
  const titleField = page.getByRole('textbox', {name: 'Title'});
  await openApp();
  await page.getByRole('tab', {name: 'Settings'}).click();
  await pressButton(page, 'Title templates');

  await pressButton(page, 'Add a template');
  await titleField.fill('Sunday <b>');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('YouTube does not allow < or > in a title.');
  await titleField.fill('Sunday');
  await pressButton(page, 'Save');

  await pressButton(page, 'Sunday');
  await pressButton(page, 'Add the date');
  await pressButton(page, 'Save');

  await pressButton(page, 'Sunday {date}');
  await pressButton(page, 'Delete');
  await pressButton(page.getByRole('dialog'), 'Delete');
  await expect(getShownText(page, 'No templates yet')).toBeVisible();
});

test('schedules a broadcast from the last of 50 templates', async ({page, openApp, simulation}) => {
  const templates = Array.from({length: 50}, (_, index) => ({
    id: String(index),
    text: `Show ${index + 1} {date}`,
  }));
  await openApp({records: () => ({templates})});
  await connectAccount(page, 'YouTube');
  await pressButton(page, 'New broadcast');

  await pressButton(page, 'Use a template');
  await pressButton(page, 'Show 50 {date}');
  await page.getByRole('switch', {name: 'Schedule for later'}).click();
  await page.getByLabel('Date and time').fill('2020-05-17T19:30');
  await pressButton(page, 'Create broadcast');
  await expect(page.getByRole('alert')).toHaveText('Choose a time in the future.');
  await page.getByLabel('Date and time').fill('2099-05-17T19:30');
  await expect(getShownText(page, 'Viewers see: Show 50 17 May 2099')).toBeVisible();
  await pressButton(page, 'Create broadcast');

  await expect(getShownText(page, 'Ready')).toBeVisible();
  expect(simulation.platforms.youtube.getBroadcasts()).toMatchObject([
    {title: 'Show 50 17 May 2099', scheduledStartTime: new Date(2099, 4, 17, 19, 30).toISOString()},
  ]);
});
