import {expect} from '@playwright/test';
import {test} from '../../dev/previewFixtures';
import {createShowSetup} from '../support/sampleRecords';
import {getButton, getShownText, openTab, pressButton} from '../support/screenActions';

async function openSwitcher(page, openApp, simulation, deviceState = {}) {
  simulation.switchers.atem.configureDevice(deviceState);
  await openApp(createShowSetup(simulation));
  await openTab(page, 'Switcher');
  await expect(getButton(page, 'Cut')).toBeEnabled();
  return simulation.switchers.atem;
}

function getKey(page, group, name) {
  return page.getByRole('radiogroup', {name: group}).getByRole('radio', {name, exact: true});
}

test('switches, and follows changes made at the device', async ({page, openApp, simulation}) => {
  const atem = await openSwitcher(page, openApp, simulation, {keyerCount: 4});

  await getKey(page, 'Preview', 'Guest').click();
  await pressButton(page, 'Cut');
  await expect(getKey(page, 'Program', 'Guest')).toBeChecked();

  await getKey(page, 'Transition', 'Wipe').click();
  await expect(getKey(page, 'Transition', 'Wipe')).toBeChecked();
  await pressButton(page, '5 frames shorter');
  await expect(getShownText(page, '20 frames')).toBeVisible();
  await page.getByRole('switch', {name: 'Key 3'}).click();
  await pressButton(page, 'Auto');
  await expect(getKey(page, 'Program', 'Wide')).toBeChecked();

  expect(atem.getState()).toMatchObject({
    programInputId: 1,
    styleIndex: 2,
    frameCounts: [25, 25, 20, 25, 25],
    onAirKeyerIndexes: [2],
  });
  expect([atem.getCommandCount('DCut'), atem.getCommandCount('DAut')]).toEqual([1, 1]);

  atem.pressProgram(1000);
  await expect(getKey(page, 'Program', 'Color Bars')).toBeChecked();
});

test('keeps Cut in position with 40 inputs at 320 dp, also beside a message', async ({
  page,
  openApp,
  simulation,
}) => {
  await page.setViewportSize({width: 320, height: 568});
  const atem = await openSwitcher(page, openApp, simulation, {cameraCount: 40});
  await expect(getButton(page, 'Cut')).toBeInViewport({ratio: 1});
  await expect(getButton(page, 'Auto')).toBeInViewport({ratio: 1});
  const cutBox = await getButton(page, 'Cut').boundingBox();
  await getKey(page, 'Preview', 'Camera 40').click();
  await expect(getKey(page, 'Preview', 'Camera 40')).toBeChecked();
  await expect(page.getByRole('heading', {name: 'Preview'}).locator('..')).toContainText(
    'Camera 40',
  );

  atem.link.setState({shouldDropDatagram: bytes => Buffer.from(bytes).includes('DCut')});
  await pressButton(page, 'Cut');

  await expect(page.getByRole('alert')).toHaveText(/Not confirmed/);
  expect(await getButton(page, 'Cut').boundingBox()).toEqual(cutBox);
});

test('records according to the state of the disk', async ({page, openApp, simulation}) => {
  const atem = await openSwitcher(page, openApp, simulation, {diskSeconds: null});

  await pressButton(page, 'Record');
  await expect(getShownText(page, /^No disk/)).toBeVisible();
  await expect(getShownText(page, /did not start recording/)).toBeVisible();
  await expect(page.getByRole('timer')).toBeHidden();

  atem.setDisk('fiveMinutes');
  await expect(getShownText(page, '0:05:00 left on the disk')).toBeVisible();
  await pressButton(page, 'Record');
  await expect(page.getByRole('timer')).not.toHaveText('0:00:00');

  atem.setDisk('full');
  await expect(getShownText(page, /^The disk is full/)).toBeVisible();
  await expect(page.getByRole('timer')).toBeHidden();
});

test('says why a model without an encoder cannot stream or record', async ({
  page,
  openApp,
  simulation,
}) => {
  await openSwitcher(page, openApp, simulation, {hasEncoder: false});

  await expect(getButton(page, 'Record')).toBeDisabled();
  await expect(getShownText(page, 'This model has no recorder.')).toBeVisible();
  await expect(getButton(page, /^Go Live/)).toBeDisabled();
  await expect(getShownText(page, /^This model has no encoder/)).toBeVisible();
});

test('shows a stream started at the device, and warns when its cache fills', async ({
  page,
  openApp,
  simulation,
}) => {
  const {atem} = simulation.switchers;
  atem.configureDevice({streamKey: 'another-key-1a2b'});
  await openApp(createShowSetup(simulation));

  atem.pressOnAir();
  await expect(getShownText(page, 'On air')).toBeVisible();
  await expect(getShownText(page, 'to an unknown destination')).toBeVisible();
  await expect(getShownText(page, '6.0 Mbit/s')).toBeVisible();

  atem.configureDevice({cachePercent: 60});
  await expect(getShownText(page, 'The cache is filling')).toBeVisible();
});
