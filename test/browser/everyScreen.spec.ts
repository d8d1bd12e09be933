import {expect} from '@playwright/test';
import axe from 'axe-core';
import {setPhoneConditions, test} from '../../dev/previewFixtures';
import {createTourSetup} from '../../dev/tour/tourSetup';
import {createTours, TOUR_NAMES} from '../../dev/tour/tourSteps';
import {TRANSLATIONS} from '../../locales';
import {DARK_COLORS} from '../../styles/colors';
import {getShownText, openTab} from '../support/screenActions';

function listTexts(node) {
  return typeof node === 'string' ? [node] : Object.values(node).flatMap(listTexts);
}

const germanTexts = listTexts(TRANSLATIONS.de);
const englishOnlyTexts = listTexts(TRANSLATIONS.en).filter(text => !germanTexts.includes(text));

/** Runs in the page. Lists English text, colours outside the palette, clipped text and small targets. */
function listScreenDefects({forbiddenTexts, palette}) {
  const paletteColors = ['#00000000', ...palette].map(
    color => Object.assign(document.createElement('i').style, {color}).color,
  );
  const elements = [...document.querySelectorAll(':is(.phone, [role=dialog]) *')].filter(
    element => element.checkVisibility() && !element.closest('[aria-hidden=true], .system-browser'),
  );
  return elements.flatMap(element => {
    const {color, backgroundColor} = getComputedStyle(element);
    const text = element.children.length === 0 ? element.textContent : '';
    const {width, height} = element.getBoundingClientRect();
    const isControl = element.matches('button, input, [role=radio], [role=switch], [role=tab]');
    const defects = {
      english: forbiddenTexts.includes(text),
      textColor: text && !paletteColors.includes(color),
      backgroundColor:
        !paletteColors.includes(backgroundColor) && !element.querySelector('.system-browser'),
      clipped: text && element.scrollWidth > element.clientWidth + 1,
      smallTarget: isControl && Math.min(width, height) < 47.5,
    };
    return Object.keys(defects)
      .filter(name => defects[name])
      .map(name => `${name}: ${element.ariaLabel ?? element.textContent}`);
  });
}

async function checkScreen(page, name) {
  const {violations} = await page.evaluate(() =>
    window.axe.run({resultTypes: ['violations'], iframes: false}),
  );
  const seriousViolations = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(({id, nodes}) => `${id}: ${nodes[0].html}`);
  const defects = await page.evaluate(listScreenDefects, {
    forbiddenTexts: englishOnlyTexts,
    palette: Object.values(DARK_COLORS),
  });
  expect.soft([...seriousViolations, ...defects], name).toEqual([]);
}

test.use({viewport: {width: 320, height: 568}});
test.beforeEach(({page}) => page.addInitScript(axe.source));

for (const tourName of TOUR_NAMES) {
  test(`acceptance 12: the ${tourName} screens are German, dark and accessible`, async ({
    page,
    openApp,
    simulation,
  }) => {
    // The longest rate, so that a loaded machine still finds the transition running.
    simulation.switchers.atem.configureDevice({frameCounts: new Array(5).fill(250)});
    await openApp(createTourSetup(simulation, 2));
    await openTab(page, 'Settings');
    await page.getByRole('radio', {name: 'Dark'}).click();
    await expect(page.getByRole('radio', {name: 'Dark'})).toBeChecked();
    await page.getByRole('radio', {name: 'Deutsch'}).click();
    await openTab(page, 'Stream');
    await expect(getShownText(page, 'Verbunden')).toBeVisible();

    for (const [name, target, result] of createTours(page, TRANSLATIONS.de)[tourName]) {
      await target.click();
      await expect(result, name).toBeVisible();
      await checkScreen(page, name);
    }
  });
}

test('acceptance 12: onboarding is German, dark and accessible', async ({page, openApp}) => {
  await openApp({preferences: {isOnboardingComplete: false, language: 'de', theme: 'dark'}});

  await expect(getShownText(page, TRANSLATIONS.de.onboarding.title)).toBeVisible();
  await checkScreen(page, 'onboarding');
});

test('acceptance 12: the tabs are German, dark and accessible while offline', async ({
  page,
  openApp,
  simulation,
}) => {
  const {connection, tabs} = TRANSLATIONS.de;
  await openApp(createTourSetup(simulation, 2, {language: 'de', theme: 'dark', tallyInputId: 2}));
  await expect(getShownText(page, connection.connected)).toBeVisible();
  await setPhoneConditions(page, {hasWifi: false, hasInternet: false, allowsNotifications: false});
  await expect(getShownText(page, connection.lost)).toBeVisible();

  for (const tabName of [tabs.stream, tabs.switcher, tabs.tally]) {
    await openTab(page, tabName);
    await checkScreen(page, tabName);
  }
});

test('keeps the labels of a running Auto readable while the key is pressed', async ({
  page,
  openApp,
  simulation,
}) => {
  const {switcher, tabs} = TRANSLATIONS.de;
  await openApp(createTourSetup(simulation, 2, {language: 'de', theme: 'dark'}));
  await openTab(page, tabs.switcher);
  const autoKey = page.getByRole('button', {name: switcher.keys.auto});
  await expect(autoKey).toBeEnabled();
  // Longer than the test timeout, because the end of the transition also changes the screenshot.
  simulation.switchers.atem.configureDevice({
    runningTransition: {styleIndex: 0, frameCount: 5000, remainingFrameCount: 5000},
  });
  await expect(getShownText(page, switcher.transitionRunning)).toBeVisible();
  const takeScreenshot = () => autoKey.screenshot({animations: 'disabled'});
  const releasedImage = await takeScreenshot();

  await autoKey.hover();
  await page.mouse.down();

  await expect.poll(async () => releasedImage.equals(await takeScreenshot())).toBe(false);
  await checkScreen(page, 'pressed Auto');
});
