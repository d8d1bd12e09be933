import {expect} from '@playwright/test';
import {CAPTURE_PAGES, renderCapturePage} from '../../dev/preview/capturePages';
import {test} from '../../dev/previewFixtures';
import {CAPTURE_SCRIPT} from '../../lib/Services/capture/captureScript';
import {SERVER_URL, STREAM_KEY} from '../support/sampleRecords';
import {pressButton} from '../support/screenActions';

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
  'an id after a hidden key': `${SERVER_FIELD}<p>Stream key</p><button>Reveal</button><p>Event ID</p><p>event12345678</p>`,
  'an id after a copy button': `${SERVER_FIELD}<button>Copy stream key</button><p>event12345678</p>`,
  'a title after a hidden key': `${SERVER_FIELD}<p>Stream key</p><button>Reveal</button><input placeholder="Title" value="Sunday">`,
  'the name of a key': `${SERVER_FIELD}<label>Stream key name <input value="Main-hall"></label>`,
  'a key that is loading': `${SERVER_FIELD}<input name="stream-key" value="Loading">`,
  'a key with a masked end': `${SERVER_FIELD}<p><span>stream-1000000000000000042</span><span>••••</span></p>`,
  'a key in two spans': `${SERVER_FIELD}<p><span>FB-100000000000042-0-SampleKey</span><span>Sam5f6a</span></p>`,
  'a server in two spans': `<p><b>rtmp://example.test</b><span>/live</span></p>${KEY_FIELD}`,
  'a backup key after its copy button': `${SERVER_FIELD}<p>Backup stream key</p><button>Copy stream key</button><p>FB-100000000000042-1-SampleKey</p>`,
  'two equally likely keys': `${SERVER_FIELD}${KEY_FIELD}<input name="stream-key" value="other-key-9z9z">`,
};

const PAGES_WITH_VALUES = {
  'one line of text each': `<p>Server: ${SERVER_URL}</p><p>Stream key: ${STREAM_KEY}</p>`,
  'help text and buttons after the label': `${SERVER_FIELD}<h3><span>Stream key</span></h3>
    <p>Never share your stream key.</p><a href="#">Learn more</a><button>Hide</button><div>Copy</div>
    <div role="button"><span>Reset</span></div><div><span><span>${STREAM_KEY}</span></span></div>`,
  'label, value and action in one row': `<p><span>Server</span><span>${SERVER_URL}</span><span>Copy</span></p>
    <p><span>Streamschlüssel</span><span>${STREAM_KEY}</span><span>Kopieren</span></p>`,
  'several text nodes for one value': `${SERVER_FIELD}<p>Stream<!-- --> key</p><p>abcd-efgh-1<wbr>a<!-- -->2b</p>`,
  'a hidden previous view': `<div hidden><input value="rtmp://old.example.test/live"><input name="stream-key" value="old-key-9z9z"></div>
    <div>${SERVER_FIELD}${KEY_FIELD}</div>`,
  'a list of sources with one key revealed': `<li><p>rtmp://other.example.test/x</p><p>Stream key</p><p>••••</p></li>
    <li><p>${SERVER_URL}</p><p>Stream key</p><p>${STREAM_KEY}</p></li>`,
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

test('the script finds the server and key that belong together', async ({page}) => {
  for (const [name, html] of Object.entries(PAGES_WITH_VALUES)) {
    const getLastMessage = await injectScript(page, html);
    expect
      .soft(await getLastMessage(), name)
      .toEqual({serverUrl: SERVER_URL, streamKey: STREAM_KEY});
  }
});

test('the script withdraws values that leave the page without a page load', async ({page}) => {
  const getLastMessage = await injectScript(page, SERVER_FIELD + KEY_FIELD);
  expect(await getLastMessage()).not.toBeNull();

  await page.evaluate('document.body.textContent = "Next event"');

  await expect.poll(getLastMessage, {intervals: [100]}).toBeNull();
});

test('the script reports nothing for near misses', async ({page}) => {
  for (const [name, html] of Object.entries(PAGES_WITHOUT_VALUES)) {
    const getLastMessage = await injectScript(page, html);
    expect.soft(await getLastMessage(), name).toBeNull();
  }
});
