import {expect} from '@playwright/test';
import {SECRETS_FILE_NAME} from '../../dev/phone/nodeStorage';
import {CAPTURE_PAGES} from '../../dev/preview/capturePages';
import {test} from '../../dev/previewFixtures';
import {getButton, getShownText, pressButton, readFileText} from '../support/screenActions';

test('captures, uses and sends a key, keeps the page, and asks before reusing the key', async ({
  page,
  openApp,
  simulation,
  getPhoneFiles,
}) => {
  const host = 'named-inputs.example.test';
  const {serverUrl, streamKey} = CAPTURE_PAGES[host];
  const webPage = page.frameLocator('[title="Capture page"]');
  await openApp();
  await expect(getShownText(page, 'Connected')).toBeVisible();
  await pressButton(page, /Choose a destination/);
  await pressButton(page, 'Custom');
  await page.getByLabel('Label').fill('Social');
  await page.getByRole('radio', {name: 'Per session'}).click();
  await page.getByLabel('Capture page URL').fill(host);
  await pressButton(page, 'Save');
  await pressButton(page, 'Send to device');

  await pressButton(page, 'Capture the key');
  await pressButton(webPage, 'Create live video');
  await expect(page.getByRole('status')).toHaveText(/Key: ••••4e5f/);
  expect(readFileText(getPhoneFiles(), SECRETS_FILE_NAME)).toBe('');
  await pressButton(page, 'Use');
  await pressButton(page, 'Send');
  await expect(getShownText(page, 'Sent and confirmed')).toBeVisible();
  await pressButton(page, 'Done');
  await pressButton(page, 'Go Live to Social');
  await expect.poll(simulation.switchers.getEncoderOutputs).toEqual([{serverUrl, streamKey}]);

  await pressButton(page, 'Show the page');
  await pressButton(webPage, 'Go live');
  await pressButton(page, 'Close');
  simulation.switchers.atem.pressOff();
  await pressButton(page, 'Go Live to Social');

  await expect(getButton(page, 'Use the same key')).toBeVisible();
  await pressButton(page.getByRole('dialog'), 'Capture a fresh key');
  await expect(getButton(webPage, 'Create live video')).toBeVisible();
});
