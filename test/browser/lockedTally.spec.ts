import {expect} from '@playwright/test';
import {setPhoneConditions, test} from '../../dev/previewFixtures';
import {openTab} from '../support/screenActions';
import {callAnnouncedPhone, CSS_COLOR_BY_WORD, expectCues, expectTally} from '../support/tallyPage';

test('acceptance 7: input 2 goes to program while locked, with sound, vibration and red', async ({
  page,
  openApp,
  simulation,
}) => {
  await openApp({preferences: {tallyInputId: 2}});
  await openTab(page, 'Tally');
  await expectTally(page, 'Preview');
  await setPhoneConditions(page, {isLocked: true});

  simulation.switchers.atem.pressProgram(2);

  const liveActivity = page.getByRole('article', {name: 'Live Activity'});
  await expect(liveActivity).toHaveCSS('background-color', CSS_COLOR_BY_WORD.Program);
  await expect(liveActivity).toHaveText(/Close-up.*Program/);
  await expect(page.getByText('Program · Close-up')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await page.getByRole('button', {name: 'Unlock'}).click();
  await expectTally(page, 'Program');
  await expectCues(page, 'program');
});

test('shows a call and a lost link on the Android lock screen, until Stop', async ({
  page,
  openApp,
  simulation,
}) => {
  await openApp({system: 'android', preferences: {tallyInputId: 2, isReceivingCalls: true}});
  await openTab(page, 'Tally');
  await expectTally(page, 'Preview');
  await setPhoneConditions(page, {isLocked: true});

  expect(await callAnnouncedPhone(simulation)).toEqual({status: 'confirmed'});
  simulation.switchers.atem.setPlugged(false);
  await expect(page.getByRole('article', {name: 'Calls'})).toContainText('Call from Director');
  await page.getByRole('button', {name: 'Seen'}).click();

  await expect(page.getByRole('article')).toHaveText([/Unknown · Close-up.*Connection lost/]);
  await page.getByRole('button', {name: 'Stop'}).click();
  await expect(page.getByRole('article')).toHaveCount(0);
  await expectCues(page, 'call', 'lost');
});

test('says that notifications are denied, and still alerts while locked', async ({
  page,
  openApp,
  simulation,
}) => {
  await openApp({system: 'android', preferences: {tallyInputId: 2}});
  await setPhoneConditions(page, {allowsNotifications: false});
  await openTab(page, 'Tally');
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await expectTally(page, 'Preview');
  await setPhoneConditions(page, {isLocked: true});

  simulation.switchers.atem.pressCut();

  await expectCues(page, 'program');
  await expect(page.getByRole('article')).toHaveCount(0);
  await setPhoneConditions(page, {isLocked: false, allowsNotifications: true});
  await expect(page.getByText('Notifications are off')).toHaveCount(0);
});
