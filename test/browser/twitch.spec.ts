import {expect} from '@playwright/test';
import {setPhoneConditions, test} from '../../dev/previewFixtures';
import {answerConsent, createEncoderSetup} from '../support/platformPages';
import {getButton, getShownText, pressButton} from '../support/screenActions';

test('connects Twitch, sends the stored key offline and goes live with the current one', async ({
  page,
  openApp,
  simulation,
}) => {
  const {twitch, config} = simulation.platforms;
  const storedKey = twitch.conditions.streamKey;
  await openApp(createEncoderSetup(simulation));
  await answerConsent(page, 'Twitch');
  await expect(page.getByRole('heading', {name: 'Twitch connected'})).toBeVisible();

  twitch.resetStreamKey();
  await setPhoneConditions(page, {hasInternet: false});
  await pressButton(page, 'Send to device');
  await pressButton(page, 'Send');
  await expect(getShownText(page, 'Sent and confirmed')).toBeVisible();
  await expect(getShownText(page, 'The stored key was used')).toBeVisible();
  expect(simulation.switchers.atem.getState().streamKey).toBe(storedKey);

  await setPhoneConditions(page, {hasInternet: true});
  await pressButton(page, 'Done');
  await pressButton(page, 'Go Live to SampleStreamer');
  await expect(getShownText(page, 'On air')).toBeVisible();
  expect(simulation.switchers.getEncoderOutputs()).toEqual([
    {serverUrl: config.twitch.ingestUrl, streamKey: twitch.conditions.streamKey},
  ]);
  expect(await page.content()).not.toContain('TestKey');

  // A tap that was aimed at Stop arrives just after Go Live has replaced it.
  await page.evaluate(() => {
    new MutationObserver((_records, observer) => {
      const button = document.querySelector<HTMLElement>('[aria-label^="Go Live"]');
      if (button) {
        observer.disconnect();
        button.click();
      }
    }).observe(document.body, {childList: true, subtree: true});
  });
  simulation.switchers.atem.pressOff();
  await getButton(page, /^Go Live/).click({trial: true});
  expect(simulation.switchers.atem.getCommandCount('StrR')).toBe(1);
});
