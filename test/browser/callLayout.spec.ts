import {expect} from '@playwright/test';
import {setPhoneConditions, test} from '../../dev/previewFixtures';
import {getButton, getShownText, openTab, pressButton} from '../support/screenActions';
import {callAnnouncedPhone, holdUntilVisible} from '../support/tallyPage';

test('moves no key of the Switcher screen for an incoming call or a result', async ({
  page,
  openApp,
  simulation,
}) => {
  const {tallyCue} = simulation.lights;
  tallyCue.link.setState({isPlugged: false});
  await openApp({
    preferences: {isReceivingCalls: true},
    records: () => ({lights: [tallyCue.light]}),
  });
  await openTab(page, 'Switcher');
  await expect(getButton(page, 'Cut')).toBeEnabled();
  const chip = getButton(page, 'Call TallyCue light');
  await chip.hover();
  const getKeyOffsets = () =>
    page.getByRole('radio').evaluateAll(keys => keys.map(key => key.getBoundingClientRect().top));
  const expectedOffsets = await getKeyOffsets();

  await callAnnouncedPhone(simulation);
  const banner = page.getByRole('button', {name: 'Call from Director'});
  await expect(banner).toBeVisible();
  expect(await getKeyOffsets()).toEqual(expectedOffsets);
  await banner.click();

  await holdUntilVisible(chip, page.getByText('No answer'));
  expect(await getKeyOffsets()).toEqual(expectedOffsets);

  tallyCue.link.setState({isPlugged: true});
  await pressButton(page, 'Retry');
  await expect(getShownText(page, 'TallyCue light: Called')).toBeVisible();
});

test('replaces the Tally warning with an incoming call until it is dismissed', async ({
  page,
  openApp,
  simulation,
}) => {
  await openApp({preferences: {isReceivingCalls: true, tallyInputId: 1}});
  await setPhoneConditions(page, {allowsNotifications: false});
  await openTab(page, 'Tally');
  const warning = page.getByRole('button', {name: /^Notifications are off/});
  await expect(warning).toBeVisible();

  await callAnnouncedPhone(simulation);
  await expect(warning).toHaveCount(0);

  await page.getByRole('button', {name: 'Call from Director'}).click();
  await expect(warning).toBeVisible();
});
