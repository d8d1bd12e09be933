import {expect} from '@playwright/test';

export const getButton = (scope, name) =>
  scope.getByRole('button', {name, exact: typeof name === 'string'});

/** Screens below the top one stay in the document. */
export const getVisibleText = (page, text) =>
  page.getByText(text, {exact: typeof text === 'string'}).filter({visible: true});

/** From Home with no destination, up to the user's answer on the consent page. */
export async function answerConsent(page, platformName, decision = 'Allow') {
  await getButton(page, /Choose a destination/).click();
  await getButton(page, `Connect ${platformName}`).click();
  await pressConsentButton(page, decision);
  if (platformName === 'Twitch') {
    await expect(page.frameLocator('iframe').getByText('You can return to TallyCue')).toBeVisible();
    await getButton(page, 'Close browser').click();
  }
}

export const pressConsentButton = (page, decision) =>
  getButton(page.frameLocator('iframe'), decision).click();

/** Connects an account, starting and ending on Home. */
export async function connectAccount(page, platformName) {
  await answerConsent(page, platformName);
  await getButton(page, 'Done').click();
  await getButton(page, 'Back').click();
}

/** From Home to a new live broadcast. */
export async function startShow(page, title = 'Sunday {date}') {
  await getButton(page, /^Go Live/).click();
  await page.getByRole('textbox', {name: 'Title'}).fill(title);
  await getButton(page, 'Create broadcast').click();
  await getButton(page, /^Go Live/).click();
  await expect(getVisibleText(page, 'Live')).toBeVisible();
}

export async function stopShow(page) {
  await getButton(page, 'Stop').click();
  await getButton(page, 'Stop stream').click();
}
