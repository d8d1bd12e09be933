import {expect} from '@playwright/test';
import {test} from '../../dev/previewFixtures';
import {ARBITER_LOGIN} from '../../dev/simulators/lights/tallyArbiterSimulator';
import {getButton, openTab, pressButton} from '../support/screenActions';

const getField = (page, name) => page.getByLabel(name, {exact: true});
const getOption = (page, name) => page.getByRole('radio', {name, exact: true});

async function openLightsList(page) {
  await openTab(page, 'Settings');
  await pressButton(page, 'Tally lights');
}

test('adds a discovered light without typing, follows its reachability and deletes it', async ({
  page,
  openApp,
  simulation,
}) => {
  const {wled} = simulation.lights;
  await openApp();
  await openLightsList(page);
  await expect(page.getByText('No lights yet')).toBeVisible();

  await pressButton(page, /^WLED light/);
  await getOption(page, 'Close-up').click();
  await pressButton(page, 'Test light');
  await expect(page.getByText('Called', {exact: true})).toBeVisible();
  await pressButton(page, 'Save');

  const row = getButton(page, /^WLED light/);
  await expect(row).toContainText('ReachableClose-up');
  wled.link.setState({isPlugged: false});
  await expect(row).toContainText('Not reachable');
  expect(wled.getCallCount()).toBe(1);

  await row.click();
  await pressButton(page, 'Delete');
  await pressButton(page.getByRole('dialog'), 'Delete');
  await expect(page.getByText('No lights yet')).toBeVisible();
});

test('shows the fields of the chosen kind, and saves only valid values', async ({
  page,
  openApp,
  simulation,
}) => {
  const {http} = simulation.lights;
  await openApp();
  await openLightsList(page);
  await pressButton(page, 'Add by address');

  await getOption(page, 'TSL UMD').click();
  await expect(getField(page, 'Port')).toHaveValue('40001');
  await expect(getField(page, 'Display address')).toBeVisible();
  await getOption(page, 'HTTP').click();
  await expect(getField(page, 'Port')).toHaveValue('80');
  await expect(getField(page, 'Display address')).toBeHidden();

  await getField(page, 'Name').fill('Balcony');
  await getField(page, 'IP address').fill('127.0.0.300');
  await getField(page, 'Port').fill('0');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText([/0 and 255/, /1 to 65535/, /Choose a preset/]);

  http.settings.password = 'plug-password';
  await getField(page, 'IP address').fill(` 127,000,000,001:${http.port} `);
  await getOption(page, 'Tasmota').click();
  await pressButton(page, 'Test light');
  await expect(page.getByRole('alert')).toHaveText(/Light unreachable.*Wrong login/);
  await getField(page, 'Password').fill('plug-password');
  await expect(page.getByRole('alert')).toBeHidden();
  await pressButton(page, 'Save');

  await pressButton(page, /^Balcony.*Reachable/);
  await expect(getField(page, 'IP address')).toHaveValue('127.0.0.1');
  await expect(getField(page, 'Port')).toHaveValue(String(http.port));
  await expect(getOption(page, 'Tasmota')).toBeChecked();
});

test('lists the devices of a Tally Arbiter server, and does not claim a confirmation', async ({
  page,
  openApp,
  simulation,
}) => {
  await openApp();
  await openLightsList(page);
  await pressButton(page, /^Tally Arbiter/);
  await getField(page, 'Password').fill(ARBITER_LOGIN.password);
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('Choose one of the server’s devices');

  await getOption(page, 'Stage right').click();
  await pressButton(page, 'Test light');
  await expect(page.getByRole('alert')).toContainText('not connected to Tally Arbiter');

  await getOption(page, 'Stage left').click();
  await expect(getField(page, 'Name')).toHaveValue('Stage left');
  await pressButton(page, 'Test light');
  await expect(page.getByRole('status').filter({hasText: 'Call sent'})).toContainText(
    'This kind of light cannot confirm',
  );
  expect(simulation.lights.tallyArbiter.getCallCount()).toBe(1);
});

test('does not save a Tally Arbiter light whose device the server does not have', async ({
  page,
  openApp,
  simulation,
}) => {
  const {light} = simulation.lights.tallyArbiter;
  await openApp({records: () => ({lights: [{...light, name: 'Balcony', deviceId: '00000000'}]})});
  await openLightsList(page);
  await pressButton(page, /^Balcony/);
  await expect(getOption(page, 'Stage left')).toBeVisible();

  await pressButton(page, 'Save');

  await expect(page.getByRole('alert')).toContainText('Choose one of the server’s devices');
});
