import {expect} from '@playwright/test';
import {getPhoneState, test} from '../../dev/previewFixtures';
import {createFakePlatformApi, ROUTES} from '../support/fakePlatformApi';
import {connectAccount, createEncoderSetup, startShow, stopShow} from '../support/platformPages';
import {getButton, getShownText, pressButton} from '../support/screenActions';

const getRemoteStatuses = simulation =>
  simulation.platforms.youtube.getBroadcasts().map(({lifeCycleStatus}) => lifeCycleStatus);

test.beforeEach(async ({page, openApp, simulation}) => {
  Object.assign(simulation.platforms.youtube.conditions, {activationDelayMs: 0});
  await openApp(createEncoderSetup(simulation));
  await connectAccount(page, 'YouTube');
});

test('acceptance 4: a new broadcast is ready and shows its viewer link', async ({
  page,
  simulation,
}) => {
  await pressButton(page, 'New broadcast');
  await page.getByRole('textbox', {name: 'Title'}).fill('Sunday {date}');
  await page.getByRole('radio', {name: 'Unlisted'}).click();
  // The insert is held back, so that both taps reach the form.
  const doubleTap = getButton(page, 'Create broadcast').dblclick();
  createFakePlatformApi(simulation.platforms).injectFault(ROUTES.insertBroadcast, handleRequest =>
    doubleTap.then(handleRequest),
  );
  await doubleTap;

  await expect(getShownText(page, 'Ready')).toBeVisible();
  const broadcasts = simulation.platforms.youtube.getBroadcasts();
  expect(broadcasts).toMatchObject([
    {
      title: expect.stringMatching(/^Sunday \d+ \w+ \d{4}$/),
      privacyStatus: 'unlisted',
      lifeCycleStatus: 'ready',
    },
  ]);
  const text = `${simulation.platforms.config.youtube.watchUrl}?v=${broadcasts[0].id}`;
  await expect(page.getByRole('link')).toHaveText(text);
  await pressButton(page, 'Copy');
  await pressButton(page, 'Share');
  expect((await getPhoneState(page)).feedbackEvents).toEqual([
    {type: 'clipboard', text},
    {type: 'share', text},
  ]);

  await pressButton(page, 'Send to device');
  await pressButton(page, 'Send');
  await expect(getShownText(page, 'Sent and confirmed')).toBeVisible();
});

test('acceptance 6: Stop completes the broadcast; the next show takes three taps', async ({
  page,
  simulation,
}) => {
  await startShow(page);

  await stopShow(page);
  await expect(getShownText(page, 'Complete')).toBeVisible();
  await expect.poll(() => simulation.switchers.atem.getState().streamState).toBe('idle');
  expect(getRemoteStatuses(simulation)).toEqual(['complete']);

  await pressButton(page, /^Go Live/);
  await pressButton(page, 'Create broadcast');
  await pressButton(page, /^Go Live/);
  await expect(getShownText(page, 'On air')).toBeVisible();
  expect(getRemoteStatuses(simulation)).toEqual(['complete', 'live']);
});

test('offers Retry for a broadcast that is still open, also after a restart', async ({
  page,
  simulation,
}) => {
  const {conditions} = simulation.platforms.youtube;
  await startShow(page);
  conditions.isQuotaExceeded = true;

  await stopShow(page);
  await expect(page.getByRole('alert')).toContainText(
    /Stream stopped; broadcast still open.*quota/,
  );

  await page.reload();
  conditions.isQuotaExceeded = false;
  await expect(getShownText(page, 'Stream stopped; broadcast still open')).toBeVisible();
  await pressButton(page, 'Retry');
  await expect(getShownText(page, 'Complete')).toBeVisible();
  expect(getRemoteStatuses(simulation)).toEqual(['complete']);
});

test('follows the hardware buttons through a broadcast from YouTube Studio', async ({
  page,
  simulation,
}) => {
  const {atem} = simulation.switchers;
  simulation.platforms.youtube.scheduleStudioBroadcast('Concert', new Date(2099, 4, 17, 12));
  await pressButton(page, 'Choose an existing broadcast');
  await pressButton(page, /Concert/);
  await pressButton(page, 'Send to device');
  await pressButton(page, 'Send');
  await pressButton(page, 'Done');

  atem.pressOnAir();
  await expect(page.getByRole('alert')).toHaveText(/Video is being sent, but .* is not live/);
  await expect(getShownText(page, 'On air')).toBeHidden();
  await pressButton(page, /^Go Live/);
  await expect(page.getByRole('dialog')).toContainText(/Concert17 May 2099.*Public/);
  await pressButton(page, 'Go live now');
  await expect(getShownText(page, 'On air')).toBeVisible();

  atem.pressOff();
  for (const name of ['Switcher', 'Tally', 'Settings', 'Stream']) {
    await page.getByRole('tab', {name}).click();
    await expect(
      page.getByRole('alert').filter({hasText: 'the encoder has stopped'}),
    ).toBeVisible();
  }
  await pressButton(page, /^Resume/);
  await expect(getShownText(page, 'On air')).toBeVisible();
  expect(getRemoteStatuses(simulation)).toEqual(['live']);

  atem.pressOff();
  await pressButton(page, 'End broadcast');
  await pressButton(page.getByRole('dialog'), 'End broadcast');
  await expect(getShownText(page, 'Complete')).toBeVisible();
  expect(getRemoteStatuses(simulation)).toEqual(['complete']);
});
