import {expect} from '@playwright/test';
import {DATABASE_FILE_NAME, SECRETS_FILE_NAME} from '../../dev/phone/nodeStorage';
import {test} from '../../dev/previewFixtures';
import {createDestinationRow, SERVER_URL, STREAM_KEY} from '../support/sampleRecords';
import {fillDestinationForm, getButton, pressButton, readFileText} from '../support/screenActions';

async function openCustomForm(page, openApp) {
  await openApp();
  await pressButton(page, /Choose a destination/);
  await pressButton(page, 'Custom');
}

async function openList(page, openApp) {
  await openApp({
    records: (_, addSecret) => ({
      destinations: ['First', 'Second', 'Third'].map((label, order) =>
        createDestinationRow(addSecret, {id: label, label, order, streamKey: `key-of-${label}`}),
      ),
    }),
  });
  await pressButton(page, /Choose a destination/);
}

async function dragElement(page, locator, offsetX, offsetY) {
  const {x, y, width, height} = await locator.boundingBox();
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 20 + offsetX, y + height / 2 + offsetY, {steps: 12});
  await page.mouse.up();
}

test('acceptance 1: a fresh install shows the empty state with three buttons', async ({
  page,
  openApp,
}) => {
  await openApp();

  await pressButton(page, /Choose a destination/);

  await expect(page.getByRole('heading', {name: 'Add a destination'})).toBeVisible();
  for (const name of ['Connect YouTube', 'Connect Twitch', 'Custom']) {
    await expect(getButton(page, name)).toBeEnabled();
  }
});

test('acceptance 2: an http server is refused, and nothing is saved or lost', async ({
  page,
  openApp,
  getPhoneFiles,
}) => {
  await openCustomForm(page, openApp);
  await fillDestinationForm(page, {serverUrl: 'http://x', streamKey: 'ab\ncd'});

  await pressButton(page, 'Save');

  await expect(page.getByRole('alert')).toHaveText(['Use rtmp:// or rtmps://', /line break/]);
  expect(readFileText(getPhoneFiles(), DATABASE_FILE_NAME)).not.toContain('Own server');
  expect(readFileText(getPhoneFiles(), SECRETS_FILE_NAME)).toBe('');

  await pressButton(page, 'Close');
  await pressButton(page, 'Keep editing');
  await expect(page.getByLabel('Server URL')).toHaveValue('http://x');
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');
  await expect(page.getByRole('heading', {name: 'Add a destination'})).toBeVisible();
});

test('acceptance 3: a saved destination is listed masked, with no key in the database', async ({
  page,
  openApp,
  getPhoneFiles,
}) => {
  await openCustomForm(page, openApp);
  await fillDestinationForm(page);
  await pressButton(page, 'Save');
  await expect(page.getByRole('radio', {name: /Own server/})).toBeChecked();

  await page.reload();
  await pressButton(page, /^Own server/);

  await expect(page.getByRole('radio')).toHaveText(/Own server.*••••1a2b/);
  const databaseText = readFileText(getPhoneFiles(), DATABASE_FILE_NAME);
  expect(databaseText).toContain(SERVER_URL);
  expect(databaseText).not.toContain(STREAM_KEY.slice(0, -4));
  expect(readFileText(getPhoneFiles(), SECRETS_FILE_NAME)).toContain(STREAM_KEY);
});

test('offers to split a URL that ends in the key', async ({page, openApp, getPhoneFiles}) => {
  await openCustomForm(page, openApp);
  await fillDestinationForm(page, {
    serverUrl: 'rtmp://example.test/app/secret-1a2b',
    streamKey: '',
  });

  await pressButton(page, 'Split into server and key');
  await expect(page.getByLabel('Server URL')).toHaveValue('rtmp://example.test/app');
  await pressButton(page, 'Save');

  await expect(page.getByRole('radio', {name: /••••1a2b/})).toBeVisible();
  expect(readFileText(getPhoneFiles(), DATABASE_FILE_NAME)).not.toContain('secret-');
  expect(readFileText(getPhoneFiles(), SECRETS_FILE_NAME)).toContain('secret-1a2b');
});

test('deletes by swipe or button after a confirmation', async ({page, openApp, getPhoneFiles}) => {
  await openList(page, openApp);
  const dialog = page.getByRole('dialog');

  await dragElement(page, page.getByRole('radio', {name: /First/}), -160, 0);
  await pressButton(dialog, 'Cancel');
  await expect(page.getByRole('radio', {checked: false})).toHaveCount(3);

  await dragElement(page, page.getByRole('radio', {name: /Second/}), -160, 0);
  await pressButton(dialog, 'Delete');
  await pressButton(page, 'Actions for First');
  await pressButton(page, 'Delete');
  await pressButton(dialog, 'Delete');

  await expect(dialog).toBeHidden();
  await expect(page.getByRole('radio')).toHaveText([/Third/]);
  expect(readFileText(getPhoneFiles(), SECRETS_FILE_NAME).match(/key-of-\w+/g)).toEqual([
    'key-of-Third',
  ]);
});

test('reorders by drag or button and keeps the order', async ({page, openApp}) => {
  await openList(page, openApp);

  await dragElement(page, page.getByTestId('drag-handle').first(), 0, 180);
  await expect(page.getByRole('radio')).toHaveText([/Second/, /Third/, /First/]);
  await pressButton(page, 'Actions for Third');
  await pressButton(page, 'Move up');
  await expect(page.getByRole('radio').first()).toHaveText(/Third/);

  await page.reload();
  await pressButton(page, /Choose a destination/);
  await expect(page.getByRole('radio')).toHaveText([/Third/, /Second/, /First/]);
});

test('asks for a key that the keychain has lost', async ({page, openApp}) => {
  await openApp({
    preferences: {activeDestinationId: 'destination'},
    records: () => ({destinations: [createDestinationRow(() => 'missing-reference')]}),
  });

  await pressButton(page, 'Enter the key');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('Enter the stream key.');
  await page.getByLabel('Stream key').fill('restored-9f9f');
  await pressButton(page, 'Save');

  await expect(getButton(page, /^Own server.*••••9f9f/)).toBeVisible();
});
