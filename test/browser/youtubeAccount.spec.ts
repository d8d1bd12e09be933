import {expect} from '@playwright/test';
import {SECRETS_FILE_NAME} from '../../dev/phone/nodeStorage';
import {setPhoneConditions, test} from '../../dev/previewFixtures';
import {createFakePlatformApi, FAULTS, ROUTES} from '../support/fakePlatformApi';
import {
  answerConsent,
  connectAccount,
  createEncoderSetup,
  pressConsentButton,
} from '../support/platformPages';
import {getButton, getShownText, pressButton} from '../support/screenActions';

test('creates nothing after a refusal, a closed browser or a channel that cannot stream', async ({
  page,
  openApp,
  simulation,
  getPhoneFiles,
}) => {
  await openApp();

  await answerConsent(page, 'YouTube', 'Deny');
  await expect(getShownText(page, 'Access not granted')).toBeVisible();

  await pressButton(page, 'Retry');
  await pressButton(page, 'Close browser');
  await expect(getShownText(page, 'Access not granted')).toBeVisible();

  simulation.platforms.youtube.conditions.isLiveStreamingEnabled = false;
  await pressButton(page, 'Retry');
  await pressConsentButton(page, 'Allow');
  await expect(getShownText(page, /Live streaming is not enabled/)).toBeVisible();

  await pressButton(page, 'Close');
  await expect(page.getByRole('heading', {name: 'Add a destination'})).toBeVisible();
  expect(getPhoneFiles().get(SECRETS_FILE_NAME)).toBeUndefined();
});

test('says that a build has no client id', async ({page, openApp, simulation}) => {
  simulation.platforms.config.youtube.clientId = null;
  await openApp();

  await pressButton(page, /Choose a destination/);
  await pressButton(page, 'Connect YouTube');

  await expect(getShownText(page, /has no client id/)).toBeVisible();
  await expect(getButton(page, 'Connect YouTube')).toBeDisabled();
});

test('acceptance 10: the account stays connected when a token refresh fails', async ({
  page,
  openApp,
  simulation,
}) => {
  const api = createFakePlatformApi(simulation.platforms);
  await openApp();
  await connectAccount(page, 'YouTube');
  simulation.platforms.youtube.issuer.expireAccessTokens();
  api.injectFault(ROUTES.googleToken, FAULTS.unavailable);
  const requestCount = api.countRequests(ROUTES.googleToken);

  await pressButton(page, 'New broadcast');
  await page.getByRole('textbox', {name: 'Title'}).fill('Evening show');
  await pressButton(page, 'Create broadcast');
  await expect.poll(() => api.countRequests(ROUTES.googleToken)).toBeGreaterThan(requestCount + 1);
  await pressButton(page, 'Cancel');

  await expect(getButton(page, 'Sign in again')).toBeHidden();
  api.clearFaults();
  await pressButton(page, 'Create broadcast');
  await expect(getShownText(page, 'Ready')).toBeVisible();
  expect(simulation.platforms.youtube.getBroadcasts()).toMatchObject([{title: 'Evening show'}]);
});

test('disables platform actions without internet, and asks to sign in again at launch', async ({
  page,
  openApp,
  simulation,
}) => {
  await openApp(createEncoderSetup(simulation));
  await connectAccount(page, 'YouTube');

  await setPhoneConditions(page, {hasInternet: false});
  await expect(getShownText(page, 'No internet')).toBeVisible();
  await expect(getButton(page, 'New broadcast')).toBeDisabled();
  await expect(getButton(page, 'Go Live to Sample Channel')).toBeDisabled();

  simulation.platforms.youtube.issuer.revokeGrants();
  await page.reload();
  await pressButton(page, 'Sign in again');
  await pressConsentButton(page, 'Allow');
  await pressButton(page, 'Done');
  await expect(getButton(page, 'Go Live to Sample Channel')).toBeEnabled();
  await expect(getButton(page, 'Sign in again')).toBeHidden();
});

test('Sign out removes the account, its destination and its secrets', async ({
  page,
  openApp,
  getPhoneFiles,
}) => {
  await openApp();
  await connectAccount(page, 'YouTube');

  await page.getByRole('tab', {name: 'Settings'}).click();
  await pressButton(page, 'Sign out of Sample Channel');
  await pressButton(page, 'Sign out');

  await expect(getShownText(page, 'No account yet')).toBeVisible();
  await expect.poll(() => String(getPhoneFiles().get(SECRETS_FILE_NAME))).toBe('{}');
  await page.getByRole('tab', {name: 'Stream'}).click();
  await expect(getButton(page, /Choose a destination/)).toBeVisible();
});
