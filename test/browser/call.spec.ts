import {expect} from '@playwright/test';
import {getPhoneState, test} from '../../dev/previewFixtures';
import {selectHapticNames} from '../support/phoneFeedback';
import {getButton, getShownText, openTab, pressButton} from '../support/screenActions';
import {callAnnouncedPhone, expectCues, expectTally, holdUntilVisible} from '../support/tallyPage';

const getCallArea = (page, name) => getButton(page, `Call ${name}`);

test('acceptance 11: a long press calls the assigned light and shows "Called"', async ({
  page,
  openApp,
  simulation,
}) => {
  const {tallyCue} = simulation.lights;
  await openApp({preferences: {tallyInputId: 1}, records: () => ({lights: [tallyCue.light]})});
  await openTab(page, 'Tally');
  await expect(page.getByRole('status')).toHaveText(
    /Hold anywhere to call.*TallyCue light.*Reachable/,
  );

  await holdUntilVisible(getCallArea(page, 'TallyCue light'), getShownText(page, 'Called'));

  await expect
    .poll(async () => selectHapticNames(await getPhoneState(page)))
    .toEqual(['tick', 'success']);
  expect(tallyCue.getCallCount()).toBe(1);
});

test('keeps the tally live while an unplugged light is called, and retries', async ({
  page,
  openApp,
  simulation,
}) => {
  const {tallyCue} = simulation.lights;
  tallyCue.link.setState({isPlugged: false});
  await openApp({preferences: {tallyInputId: 1}, records: () => ({lights: [tallyCue.light]})});
  await openTab(page, 'Tally');

  await holdUntilVisible(getCallArea(page, 'TallyCue light'), getShownText(page, 'Calling…'));
  simulation.switchers.atem.pressCut();
  await expectTally(page, 'Preview');
  await expect(page.getByRole('status')).toHaveText(/Light unreachable.*No answer/);
  tallyCue.link.setState({isPlugged: true});
  await pressButton(page, 'Retry');

  await expect(getShownText(page, 'Called')).toBeVisible();
  expect(tallyCue.getCallCount()).toBe(1);
});

test('offers to add a light, and remembers the one that a tap chooses, without a switcher', async ({
  page,
  openApp,
  simulation,
}) => {
  const {tallyCue, tsl} = simulation.lights;
  simulation.switchers.atem.setPower(false);
  await openApp({
    preferences: {tallyInputId: 2},
    records: () => ({lights: [tallyCue.light, tsl.light]}),
  });
  await openTab(page, 'Tally');
  await holdUntilVisible(
    getCallArea(page, 'a light'),
    page.getByRole('button', {name: 'Add a light'}),
  );
  await pressButton(page, 'Close');

  await page.getByRole('radio', {name: 'TSL display'}).click();
  await expect(page.getByRole('radio', {name: 'TSL display'})).toBeChecked();
  await page.reload();
  await openTab(page, 'Tally');
  await holdUntilVisible(getCallArea(page, 'TSL display'), getShownText(page, 'Call sent'));

  await expect(page.getByText('This kind of light cannot confirm')).toBeVisible();
  await expect.poll(tsl.getCallCount).toBe(1);
  expect(tallyCue.getCallCount()).toBe(0);
});

test('one phone calls a second, whose user answers "Seen"', async ({page, context, openApp}) => {
  const receiver = await context.newPage();
  await openApp({page: receiver, phoneNumber: 2, system: 'android'});
  await openTab(receiver, 'Tally');
  await pressButton(receiver, 'Tally options');
  await receiver.getByRole('switch', {name: 'Receive calls'}).click();
  await receiver.getByRole('textbox', {name: 'Name'}).fill('  Stage  left ');
  await pressButton(receiver, 'Save');
  await pressButton(receiver, 'Back');
  await openTab(receiver, 'Switcher');
  const cutButton = receiver.getByRole('button', {name: 'Cut', exact: true});
  const expectedCutBox = await cutButton.boundingBox();

  // Chromium throttles the frames of a background tab, which slows every click.
  await page.bringToFront();
  await openApp({preferences: {phoneName: 'Director'}});
  await openTab(page, 'Tally');
  const addButton = page.getByRole('button', {name: 'Add a light'});
  await holdUntilVisible(getCallArea(page, 'a light'), addButton);
  await addButton.click();
  await page.getByRole('button', {name: 'Stage left'}).click();
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
  await holdUntilVisible(getCallArea(page, 'Stage left'), getShownText(page, 'Called'));

  await receiver.bringToFront();
  await expectCues(receiver, 'call');
  expect(await cutButton.boundingBox()).toEqual(expectedCutBox);
  await receiver.getByRole('button', {name: 'Call from Director'}).click();
  await expect(getShownText(page, 'Seen')).toBeVisible();
  await expect(receiver.getByText('Call from Director')).toHaveCount(0);
});

test('flashes a call at most three times a second, and not with reduced motion', async ({
  page,
  openApp,
  simulation,
}) => {
  // The clock is paused, because a loaded machine can skip every frame of a flash.
  async function countFlashesInOneSecond() {
    let samples = '';
    for (let elapsedMs = 0; elapsedMs < 1000; elapsedMs += 50) {
      samples += await page
        .getByTestId('flash-overlay')
        .evaluate(overlay => Math.round(Number(getComputedStyle(overlay).opacity)));
      await page.clock.runFor(50);
    }
    return samples.match(/1+/g)?.length ?? 0;
  }
  await page.clock.install();
  await openApp({preferences: {isReceivingCalls: true}});
  await openTab(page, 'Settings');
  await page.clock.pauseAt(Date.now() + 60000);

  await callAnnouncedPhone(simulation);
  expect([2, 3]).toContain(await countFlashesInOneSecond());
  await page.getByRole('button', {name: 'Call from Director'}).click();

  await page.emulateMedia({reducedMotion: 'reduce'});
  await callAnnouncedPhone(simulation);
  expect(await countFlashesInOneSecond()).toBe(0);
});
