import {expect} from '@playwright/test';
import {createSwitcherRow} from './sampleRecords';
import {getShownText, pressButton} from './screenActions';

/** Options for `openApp`: the simulated ATEM, and no destination. */
export function createEncoderSetup(simulation) {
  return {
    preferences: {activeSwitcherId: 'switcher'},
    records: () => ({switchers: [createSwitcherRow(simulation.switchers.atem)]}),
  };
}

/** From Home with no destination, up to the user's answer on the consent page. */
export async function answerConsent(page, platformName, decision = 'Allow') {
  await pressButton(page, /Choose a destination/);
  await pressButton(page, `Connect ${platformName}`);
  await pressConsentButton(page, decision);
  if (platformName === 'Twitch') {
    await expect(page.frameLocator('iframe').getByText('You can return to TallyCue')).toBeVisible();
    await pressButton(page, 'Close browser');
  }
}

export const pressConsentButton = (page, decision) =>
  pressButton(page.frameLocator('iframe'), decision);

/** Connects an account, starting and ending on Home. */
export async function connectAccount(page, platformName) {
  await answerConsent(page, platformName);
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');
}

/** From Home to a new live broadcast. */
export async function startShow(page, title = 'Sunday {date}') {
  await pressButton(page, /^Go Live/);
  await page.getByRole('textbox', {name: 'Title'}).fill(title);
  await pressButton(page, 'Create broadcast');
  await pressButton(page, /^Go Live/);
  await expect(getShownText(page, 'Live')).toBeVisible();
}

export async function stopShow(page) {
  await pressButton(page, 'Stop');
  await pressButton(page, 'Stop stream');
}
