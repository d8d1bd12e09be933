import {expect} from '@playwright/test';
import {getPhoneState, test} from '../../dev/previewFixtures';
import {openTab} from '../support/screenActions';
import {expectCues, expectTally} from '../support/tallyPage';

test('follows the chosen input through a lost link, and keeps the choices', async ({
  page,
  openApp,
  simulation,
}) => {
  const {atem} = simulation.switchers;
  await openApp();
  await openTab(page, 'Tally');

  await page.getByRole('button', {name: 'Choose input'}).click();
  await page.getByRole('radio', {name: 'Guest'}).click();
  await expectTally(page, 'Off');
  atem.pressPreview(3);
  await expectTally(page, 'Preview');

  atem.setPlugged(false);
  atem.pressCut();
  await expectTally(page, 'Unknown');
  await expect(page.getByText('Connection lost. You may be on air.')).toBeVisible();
  await expect(page.getByRole('button', {name: 'Input: Guest'})).toBeVisible();
  atem.setPlugged(true);
  await expectTally(page, 'Program');
  await expectCues(page, 'preview', 'lost', 'program');

  await page.getByRole('switch', {name: 'Sound'}).click();
  await expect(page.getByRole('switch', {name: 'Sound'})).not.toBeChecked();
  await page.reload();
  await openTab(page, 'Tally');
  await expectTally(page, 'Program');
  await expect(page.getByRole('switch', {name: 'Sound'})).not.toBeChecked();
  await expect(page.getByRole('switch', {name: 'Vibration'})).toBeChecked();
});

test('leaves full screen only by a complete slide, and keeps the screen awake on Tally only', async ({
  page,
  openApp,
}) => {
  const isKeptAwake = async () => (await getPhoneState(page)).isKeptAwake;
  const slider = page.getByRole('button', {name: 'Leave full screen'});
  async function slideThumb(travelRatio) {
    const {x, y, width} = await slider.boundingBox();
    await page.mouse.move(x + 10, y + 20);
    await page.mouse.down();
    await page.mouse.move(x + width * travelRatio, y + 20, {steps: 20});
    await page.mouse.up();
  }
  await openApp();
  await openTab(page, 'Tally');
  await expect.poll(isKeptAwake).toBe(true);

  await page.getByRole('button', {name: 'Full screen'}).click();
  await slider.click();
  await slideThumb(0.5);
  await expect(page.getByRole('tab')).toHaveCount(0);
  await expect(page.getByRole('switch')).toHaveCount(0);
  expect(await isKeptAwake()).toBe(true);

  await slideThumb(1);
  await expect(page.getByRole('tab')).toHaveCount(4);
  expect(await isKeptAwake()).toBe(true);
  await openTab(page, 'Settings');
  await expect.poll(isKeptAwake).toBe(false);
});
