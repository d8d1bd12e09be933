import {expect} from '@playwright/test';
import {BRIDGE_CODEC} from '../../dev/bridge/bridgeProtocol';
import {
  createNodeStorage,
  DATABASE_FILE_NAME,
  PREFERENCES_FILE_NAME,
  SECRETS_FILE_NAME,
} from '../../dev/phone/nodeStorage';
import {getPhoneState, test} from '../../dev/previewFixtures';
import {ARBITER_LOGIN} from '../../dev/simulators/lights/tallyArbiterSimulator';
import {openRecordRepository} from '../../lib/Storage/recordRepository';
import {connectAccount, createEncoderSetup, startShow, stopShow} from '../support/platformPages';
import {STREAM_KEY} from '../support/sampleRecords';
import {
  fillDestinationForm,
  getButton,
  getShownText,
  openTab,
  pressButton,
  readFileText,
} from '../support/screenActions';

/** Collects the `host:port` of each request of the page and of each socket that it uses. */
function recordTargets(page) {
  const targets = new Set();
  page.on('request', request => targets.add(new URL(request.url()).host));
  page.on('websocket', socket =>
    socket.on('framesent', ({payload}) => {
      const {m: method, a: [, first, second] = []} = BRIDGE_CODEC.deserialize(payload);
      if (method === 'sendDatagram' || method === 'openTcpSocket') {
        const {host, port} = second ?? first;
        targets.add(`${host}:${port}`);
      } else if (method === 'sendHttpRequest' || method === 'openWebSocket') {
        targets.add(new URL(first.url ?? first).host);
      }
    }),
  );
  return targets;
}

/** Runs in the page. Keeps every text that was ever shown. */
function recordShownTexts() {
  window.shownTexts = new Set();
  new MutationObserver(() => window.shownTexts.add(document.body?.textContent)).observe(document, {
    subtree: true,
    childList: true,
    characterData: true,
  });
}

async function addArbiterLight(page) {
  await openTab(page, 'Settings');
  await pressButton(page, 'Tally lights');
  await pressButton(page, /^Tally Arbiter/);
  await page.getByLabel('Password').fill(ARBITER_LOGIN.password);
  await page.getByRole('radiogroup', {name: 'Device'}).getByRole('radio').first().click();
  await pressButton(page, 'Test light');
  await expect(getShownText(page, 'Call sent')).toBeVisible();
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
}

async function runCustomShow(page, atem) {
  await pressButton(page, /^Sample Channel/);
  await pressButton(page, 'Add a destination');
  await pressButton(page, 'Custom');
  await fillDestinationForm(page);
  await pressButton(page, 'Save');
  await page.getByRole('radio', {name: /Own server/}).click();
  await pressButton(page, 'Back');
  await openTab(page, 'Switcher');
  await pressButton(page, 'Go Live to Own server');
  await pressButton(page, 'Cut');
  await pressButton(page, 'Record');
  await expect.poll(atem.getState).toMatchObject({
    streamKey: STREAM_KEY,
    streamState: 'streaming',
    recordingState: 'recording',
    programInputId: 2,
  });
  await pressButton(page, 'Stop recording');
  await pressButton(page.getByRole('dialog'), 'Stop recording');
  await stopShow(page);
  await expect.poll(atem.getState).toMatchObject({streamState: 'idle', recordingState: 'idle'});
}

test('a whole show leaks no secret, and Delete all data empties every store', async ({
  page,
  openApp,
  simulation,
  getPhoneFiles,
  consoleLines,
}) => {
  const {atem} = simulation.switchers;
  const files = getPhoneFiles();
  const targets = recordTargets(page);
  await page.addInitScript(recordShownTexts);
  const {preferences, records} = createEncoderSetup(simulation);
  await openApp({preferences: {...preferences, tallyInputId: 2}, records});

  await addArbiterLight(page);
  await openTab(page, 'Stream');
  await connectAccount(page, 'YouTube');
  await startShow(page);
  const youtubeKey = atem.getState().streamKey;
  await stopShow(page);
  await runCustomShow(page, atem);

  const exposedText = [
    readFileText(files, DATABASE_FILE_NAME),
    readFileText(files, PREFERENCES_FILE_NAME),
    JSON.stringify(await getPhoneState(page)),
    ...consoleLines,
    ...(await page.evaluate(() => [...window.shownTexts])),
  ].join('\n');
  expect(exposedText).toContain('Stop the recording?');
  for (const secret of [
    youtubeKey.slice(-8),
    STREAM_KEY.slice(-8),
    'youtube-access.',
    'youtube-refresh.',
    ARBITER_LOGIN.password,
  ]) {
    expect(readFileText(files, SECRETS_FILE_NAME)).toContain(secret);
    expect(exposedText.includes(secret), secret).toBe(false);
  }
  expect(targets).toEqual(
    new Set([
      ...[page.url(), simulation.platforms.config.youtube.apiBaseUrl].map(url => new URL(url).host),
      ...[atem, simulation.lights.tallyArbiter].map(({host, port}) => `${host}:${port}`),
    ]),
  );
  expect((await getPhoneState(page)).isBackgroundTaskRunning).toBe(true);

  await openTab(page, 'Settings');
  await pressButton(page, 'Delete all data');
  await pressButton(page.getByRole('dialog'), 'Delete all data');

  await expect(getButton(page, 'Continue')).toBeVisible();
  const {initialRecords} = await openRecordRepository(createNodeStorage(files).sqlite);
  expect(Object.values(initialRecords).flat()).toEqual([]);
  expect(readFileText(files, DATABASE_FILE_NAME)).not.toMatch(/Sample Channel|Own server|127\.0/);
  expect(readFileText(files, SECRETS_FILE_NAME)).toBe('{}');
  expect(readFileText(files, PREFERENCES_FILE_NAME)).toBe('{}');
  await expect.poll(atem.getClientCount).toBe(0);
  await expect
    .poll(() => getPhoneState(page))
    .toMatchObject({
      isBackgroundTaskRunning: false,
      liveActivity: null,
      notifications: [],
      feedbackEvents: expect.arrayContaining([{type: 'websiteDataCleared'}]),
    });
});
