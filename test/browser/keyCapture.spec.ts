import {expect} from '@playwright/test';
import {SECRETS_FILE_NAME} from '../../dev/phone/nodeStorage';
import {CAPTURE_PAGES, renderCapturePage} from '../../dev/preview/capturePages';
import {test} from '../../dev/previewFixtures';
import {CAPTURE_SCRIPT} from '../../lib/Services/capture/captureScript';
import {getButton, getShownText, pressButton, readFileText} from '../support/screenActions';

const SERVER_FIELD = '<input value="rtmp://example.test/live">';
const KEY_FIELD = '<input name="stream-key" value="abcd-efgh-1a2b">';

const PAGES_WITHOUT_VALUES = {
  'no values': '<h1>Welcome</h1>',
  'a server alone': SERVER_FIELD,
  'a key alone': KEY_FIELD,
  'an http server': `<input value="https://example.test/live">${KEY_FIELD}`,
  'a server in a sentence': `<p>Use rtmp://example.test/live or similar</p>${KEY_FIELD}`,
  'only a backup server': `<p>Backup server URL</p>${SERVER_FIELD}${KEY_FIELD}`,
  'a masked key': `${SERVER_FIELD}<input name="stream-key" value="live_1_****************">`,
  'a shortened key': `${SERVER_FIELD}<p>Stream key</p><p>FB-100000000000042-0-Sample...</p>`,
  'an id after a masked key': `${SERVER_FIELD}<p>Stream key</p><p>••••••</p><p>event12345678</p>`,
  'a word or date after the label': `${SERVER_FIELD}<p>Stream key</p><p>Unavailable</p><p>2030-03-03</p>`,
  'a login form': `${SERVER_FIELD}<p>Sign in to see your stream key</p><input name="user" value="someone12345"><input type="password" value="hunter2hunter2">`,
  'values in a script': `<script type="text/plain">rtmp://example.test/live</script>${KEY_FIELD}`,
};

/** Loads `html`, runs the shipped script and returns a function that reads its last message. */
async function injectScript(page, html) {
  await page.setContent(html);
  await page.evaluate(
    'window.lastMessage = null; window.ReactNativeWebView = {postMessage: data => (lastMessage = data)}; 0',
  );
  await page.evaluate(CAPTURE_SCRIPT);
  return () => page.evaluate('JSON.parse(lastMessage)');
}

test('the script finds each known page shape when the values appear later', async ({page}) => {
  for (const samplePage of Object.values(CAPTURE_PAGES)) {
    const {title, serverUrl, streamKey, setupHtml} = samplePage;
    const getLastMessage = await injectScript(page, renderCapturePage(samplePage));
    expect(await getLastMessage(), title).toBeNull();

    await pressButton(page, 'Create live video');
    if (setupHtml.includes('Reveal')) {
      await pressButton(page, 'Reveal');
    }

    await expect
      .poll(getLastMessage, {message: title, intervals: [100]})
      .toEqual({serverUrl, streamKey});
  }
});

test('the script reads labelled values in one line of text', async ({page}) => {
  const getLastMessage = await injectScript(
    page,
    '<p>Server: rtmp://example.test/live</p><p>Stream key: abcd-efgh-1a2b</p>',
  );

  expect(await getLastMessage()).toEqual({
    serverUrl: 'rtmp://example.test/live',
    streamKey: 'abcd-efgh-1a2b',
  });
});

test('the script reports nothing for near misses', async ({page}) => {
  expect(await (await injectScript(page, SERVER_FIELD + KEY_FIELD))()).not.toBeNull();

  for (const [name, html] of Object.entries(PAGES_WITHOUT_VALUES)) {
    const getLastMessage = await injectScript(page, html);
    expect.soft(await getLastMessage(), name).toBeNull();
  }
});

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
