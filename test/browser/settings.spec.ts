import {expect} from '@playwright/test';
import {test} from '../../dev/previewFixtures';

test('keeps the theme and language after a restart', async ({page, openApp}) => {
  await openApp();
  await page.getByRole('tab', {name: 'Settings'}).click();

  await page.getByRole('radio', {name: 'Dark'}).click();
  await expect(page.getByRole('radio', {name: 'Dark'})).toBeChecked();
  await page.getByRole('radio', {name: 'Deutsch'}).click();
  await expect(page.getByRole('radio', {name: 'Deutsch'})).toBeChecked();
  await page.reload();

  await page.getByRole('tab', {name: 'Einstellungen'}).click();
  await expect(page.getByRole('radio', {name: 'Dunkel'})).toBeChecked();
});
