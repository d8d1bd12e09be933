import {expect} from '@playwright/test';
import {setPhoneConditions, test} from '../../dev/previewFixtures';
import {createShowSetup, createSwitcherRow, SERVER_URL, STREAM_KEY} from '../support/sampleRecords';
import {getButton, getShownText, openTab, pressButton} from '../support/screenActions';

const EXPECTED_SETTINGS = {serverUrl: SERVER_URL, streamKey: STREAM_KEY};

test('acceptance 5: Send is confirmed while the ATEM reports the values', async ({
  page,
  openApp,
  simulation,
}) => {
  const {atem} = simulation.switchers;
  await openApp(createShowSetup(simulation));
  await pressButton(page, 'Send to device');
  await expect(page.getByRole('radio', {name: /Hall.*Connected/})).toBeChecked();

  await pressButton(page, 'Send');

  await expect(getShownText(page, 'Sent and confirmed')).toBeVisible();
  expect(atem.getState()).toMatchObject(EXPECTED_SETTINGS);

  atem.configureDevice({streamKey: 'changed-by-another-client-1a2b'});
  await expect(getShownText(page, 'Sent and confirmed')).toBeHidden();
});

for (const firmware of ['current', 'legacy'] as const) {
  test(`acceptance 5: Send is confirmed by a Web Presenter with ${firmware} firmware`, async ({
    page,
    openApp,
    simulation,
  }) => {
    const {webPresenter, atem} = simulation.switchers;
    webPresenter.setFirmware(firmware);
    const {qualityLevel} = webPresenter.getState();
    await openApp(createShowSetup(simulation));
    await pressButton(page, 'Send to device');
    await pressButton(page, 'Add a device');
    await pressButton(page, 'Add by address');
    await page.getByLabel('IP address').fill(`127,000,000,001:${webPresenter.port}`);
    await pressButton(page, 'Save');
    await pressButton(page, 'Back');
    await page.getByRole('radio', {name: /Web Presenter/}).click();
    await expect(page.getByRole('radio', {name: /Web Presenter.*Connected/})).toBeChecked();

    await pressButton(page, 'Send');

    await expect(getShownText(page, 'Sent and confirmed')).toBeVisible();
    expect(webPresenter.getState()).toMatchObject({...EXPECTED_SETTINGS, qualityLevel});
    expect(atem.getState().streamKey).toBe('');
  });
}

test('acceptance 8: a switcher that is powered on later connects by itself', async ({
  page,
  openApp,
  simulation,
}) => {
  simulation.switchers.atem.setPower(false);
  await openApp();
  await expect(getButton(page, /Choose a switcher.*Searching/)).toBeVisible();

  simulation.switchers.atem.setPower(true);

  await expect(getButton(page, /ATEM Mini Pro.*Connected/)).toBeVisible({timeout: 10000});
});

test('acceptance 9: a cable pulled for 5 s gives lost, then connected', async ({
  page,
  openApp,
  simulation,
}) => {
  const {atem} = simulation.switchers;
  await openApp(createShowSetup(simulation));
  await openTab(page, 'Switcher');
  await expect(getButton(page, 'Cut')).toBeEnabled();

  atem.setPlugged(false);
  const outage = page.waitForTimeout(5000);
  atem.pressProgram(3);
  await expect(getShownText(page, 'Connection lost')).toBeVisible();
  await expect(getButton(page, 'Cut')).toBeDisabled();
  await expect(page.getByRole('radio', {checked: true})).toHaveCount(0);
  await outage;
  atem.setPlugged(true);

  await expect(getShownText(page, 'Connected')).toBeVisible();
  await expect(page.getByRole('radio', {name: 'Guest'}).first()).toBeChecked();
});

test('says when the phone is not on a local network', async ({page, openApp, simulation}) => {
  simulation.switchers.atem.setPower(false);
  await openApp(createShowSetup(simulation));

  await setPhoneConditions(page, {hasWifi: false});
  for (const tab of ['Switcher', 'Tally', 'Stream']) {
    await openTab(page, tab);
    await expect(getShownText(page, 'Not on a local network')).toBeVisible();
  }

  await setPhoneConditions(page, {hasWifi: true, hasInternet: false});
  await expect(getShownText(page, 'Not on a local network')).toBeHidden();
});

test('refuses a bad address, then renames and removes a switcher', async ({
  page,
  openApp,
  simulation,
}) => {
  const {atem} = simulation.switchers;
  await openApp(createShowSetup(simulation));
  await pressButton(page, /^Hall.*Connected/);
  await pressButton(page, 'Edit Hall');
  await page.getByLabel('Name').fill('Chapel');
  await page.getByLabel('IP address').fill('127.0.0.300');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText(/between 0 and 255/);

  await page.getByLabel('IP address').fill(`${atem.host}:${atem.port}`);
  await pressButton(page, 'Save');
  await pressButton(page, 'Edit Chapel');
  await pressButton(page, 'Delete');
  await pressButton(page.getByRole('dialog'), 'Delete');

  await expect(page.getByRole('heading', {name: 'Found on this network'})).toBeVisible();
  await expect.poll(() => atem.getClientCount()).toBe(0);
  await pressButton(page, /ATEM Mini Pro/);
  await expect(page.getByRole('radio', {name: /ATEM Mini Pro.*Connected/})).toBeChecked();
});

test('asks before another target replaces a streaming encoder', async ({
  page,
  openApp,
  simulation,
}) => {
  const {atem, webPresenter} = simulation.switchers;
  const {preferences, records} = createShowSetup(simulation);
  const presenter = createSwitcherRow(webPresenter, {
    id: 'other',
    name: 'Presenter',
    protocol: 'webPresenter',
  });
  await openApp({
    preferences,
    records: (...args) => ({...records(...args), switchers: [createSwitcherRow(atem), presenter]}),
  });
  await pressButton(page, 'Send to device');
  await expect(page.getByRole('radio', {name: /Hall.*Connected/})).toBeChecked();
  atem.pressOnAir();
  await pressButton(page, 'Send');
  await expect(page.getByRole('alert')).toHaveText(/already streaming/);

  await page.getByRole('radio', {name: /Presenter/}).click();
  await pressButton(page.getByRole('dialog', {name: 'Hall is streaming'}), 'Change device');

  await expect(page.getByRole('radio', {name: /Presenter.*Connected/})).toBeChecked();
});

test('uses a replacement device at the saved address only after the user agrees', async ({
  page,
  openApp,
  simulation,
}) => {
  const {webPresenter} = simulation.switchers;
  const {preferences, records} = createShowSetup(simulation);
  const switchers = [
    createSwitcherRow(webPresenter, {protocol: 'webPresenter', hardwareId: 'F'.repeat(32)}),
  ];
  await openApp({preferences, records: (...args) => ({...records(...args), switchers})});
  await expect(getShownText(page, 'Another device answers at 127.0.0.1')).toBeVisible();

  await pressButton(page, 'Use this device');
  await expect(getShownText(page, 'Connected')).toBeVisible();
  await pressButton(page, 'Send to device');
  await pressButton(page, 'Send');

  await expect(getShownText(page, 'Sent and confirmed')).toBeVisible();
  expect(webPresenter.getState()).toMatchObject(EXPECTED_SETTINGS);
});
