import {expect} from '@playwright/test';
import {getPhoneState, test} from '../../dev/previewFixtures';
import {selectHapticNames} from '../support/phoneFeedback';
import {openTab} from '../support/screenActions';
import {createTouchScreen, getCenter} from '../support/tallyPage';

test.use({hasTouch: true});

test('calls once for one resting finger, and for no other touch', async ({
  page,
  openApp,
  simulation,
}) => {
  const {tallyCue} = simulation.lights;
  simulation.switchers.atem.setPower(false);
  await page.clock.install();
  await openApp({preferences: {tallyInputId: 1}, records: () => ({lights: [tallyCue.light]})});
  await openTab(page, 'Tally');
  const {x, y} = await getCenter(page.getByRole('button', {name: 'Call TallyCue light'}));
  const [first, second, third] = [0, 1, 2].map(id => ({id, x: x + 50 * id, y}));
  const {pressFingers, moveFingers, liftFingers} = await createTouchScreen(page);
  const ring = page.getByTestId('long-press-ring');
  // With the clock paused, a press lasts exactly as long as `fastForward` says.
  await page.clock.pauseAt(Date.now() + 60000);
  async function expectCallCountAfter(durationMs, expectedCount) {
    await page.clock.fastForward(durationMs);
    const hapticNames = selectHapticNames(await getPhoneState(page));
    expect(hapticNames.filter(name => name === 'tick')).toHaveLength(expectedCount);
  }

  await test.step('an early release', async () => {
    await pressFingers(first);
    await expect(ring).toBeVisible();
    expect(await getCenter(ring)).toEqual({x, y});
    await expectCallCountAfter(590, 0);
    await liftFingers();
    await expect(ring).toHaveCount(0);
    await expectCallCountAfter(1000, 0);
  });

  await test.step('a drag', async () => {
    await pressFingers(first);
    await moveFingers({...first, y: y + 40});
    await expect(ring).toHaveCount(0);
    await expectCallCountAfter(1000, 0);
    await liftFingers();
  });

  await test.step('a second and a third finger', async () => {
    await pressFingers(first);
    await pressFingers(first, second);
    await expectCallCountAfter(1000, 0);
    await pressFingers(first, second, third);
    await expect(ring).toHaveCount(0);
    await expectCallCountAfter(1000, 0);
    await liftFingers();
  });

  await test.step('a slight movement, held for 3 s', async () => {
    await pressFingers(first);
    await moveFingers({...first, x: x + 12, y: y + 12});
    await expectCallCountAfter(600, 1);
    await expect.poll(tallyCue.getCallCount).toBe(1);
    await expectCallCountAfter(2400, 1);
    await liftFingers();
    await expectCallCountAfter(1000, 1);
  });
});

test('cuts with one finger while another holds a chip on the Switcher screen', async ({
  page,
  openApp,
  simulation,
}) => {
  const {tallyCue, wled} = simulation.lights;
  const getCutCount = () => simulation.switchers.atem.getCommandCount('DCut');
  await openApp({records: () => ({lights: [wled.light, tallyCue.light]})});
  await openTab(page, 'Switcher');
  const cutButton = page.getByRole('button', {name: 'Cut', exact: true});
  await expect(cutButton).toBeEnabled();
  const chip = page.getByRole('button', {name: 'Call TallyCue light'});
  await chip.scrollIntoViewIfNeeded();
  const chipFinger = {id: 0, ...(await getCenter(chip))};
  const cutFinger = {id: 1, ...(await getCenter(cutButton))};
  const {pressFingers, liftFingers} = await createTouchScreen(page);

  await pressFingers(chipFinger);
  await pressFingers(chipFinger, cutFinger);
  await liftFingers(cutFinger);
  await expect.poll(getCutCount).toBe(1);
  await pressFingers(chipFinger, cutFinger);
  await expect(page.getByText('Called', {exact: true})).toBeVisible();
  await liftFingers(cutFinger);

  await expect.poll(getCutCount).toBe(2);
  expect([tallyCue.getCallCount(), wled.getCallCount()]).toEqual([1, 0]);
});
