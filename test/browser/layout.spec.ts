import {expect} from '@playwright/test';
import {test} from '../../dev/previewFixtures';
import {createShowSetup} from '../support/sampleRecords';
import {
  fillDestinationForm,
  getButton,
  getShownText,
  openTab,
  pressButton,
} from '../support/screenActions';

const expectInView = locator => expect(locator).toBeInViewport({ratio: 1});

test('a phone in landscape shows both buses and Cut together', async ({
  page,
  openApp,
  simulation,
}) => {
  await page.setViewportSize({width: 844, height: 390});
  await openApp(createShowSetup(simulation));
  await openTab(page, 'Switcher');
  const guestKeys = page.getByRole('radio', {name: 'Guest'});

  await guestKeys.first().evaluate(key => key.scrollIntoView());

  await expectInView(guestKeys.first());
  await expectInView(guestKeys.last());
  await expectInView(getButton(page, 'Cut'));
});

test('a form above the keyboard scrolls to the error of its first invalid field', async ({
  page,
  openApp,
}) => {
  await page.setViewportSize({width: 320, height: 280});
  await openApp();
  await pressButton(page, /Choose a destination/);
  await pressButton(page, 'Custom');
  await fillDestinationForm(page, {streamKey: ''});
  await page.getByLabel('Stream key', {exact: true}).evaluate(input => input.scrollIntoView(false));

  await pressButton(page, 'Save');

  await expectInView(getShownText(page, 'Enter the stream key.'));
  await expectInView(getButton(page, 'Save'));
});

test('the simulator panel needs no scrolling for the things to try', async ({page, openApp}) => {
  await page.setViewportSize({width: 1280, height: 800});
  await openApp({hasPanel: true});
  const getCard = name => page.getByRole('region', {name});

  await expectInView(getButton(page, 'Copy Stream key'));
  await expectInView(getButton(getCard('ATEM Mini Pro'), 'Cut'));
  await expectInView(page.getByRole('switch', {name: 'Screen lock'}));
  await expectInView(getCard('WLED light').getByRole('switch'));
});
