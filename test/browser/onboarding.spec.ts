import {expect} from '@playwright/test';
import {getPhoneState, setPhoneConditions, test} from '../../dev/previewFixtures';
import {openTab} from '../support/screenActions';

test('shows a denied local network permission on each device tab until it is granted', async ({
  page,
  openApp,
  simulation,
}) => {
  const banner = page.getByRole('alert').filter({hasText: 'Local network access is off'});
  await openApp({preferences: {isOnboardingComplete: false}});
  await expect(page.getByText('finds and controls your switcher')).toBeVisible();
  await setPhoneConditions(page, {allowsLocalNetwork: false});

  await page.getByRole('button', {name: 'Continue'}).click();
  await expect(page.getByRole('tab', {name: 'Stream', selected: true})).toBeVisible();
  for (const tabName of ['Stream', 'Switcher', 'Tally']) {
    await openTab(page, tabName);
    await banner.getByRole('button', {name: 'Settings'}).click();
  }
  expect((await getPhoneState(page)).feedbackEvents).toEqual(Array(3).fill({type: 'appSettings'}));

  await setPhoneConditions(page, {allowsLocalNetwork: true, hasWifi: false});
  await expect(page.getByRole('alert')).toContainText('Not on a local network');
  await setPhoneConditions(page, {hasWifi: true});
  await expect(page.getByRole('alert')).toHaveCount(0);
  await expect.poll(simulation.switchers.atem.getClientCount).toBe(1);
});
