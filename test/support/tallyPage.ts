import {expect, type Locator, type Page} from '@playwright/test';
import {createNodeTransport} from '../../dev/nodeTransport';
import {getPhoneState} from '../../dev/previewFixtures';
import {waitForEvent} from '../../lib/Helpers/timing';
import {callTallyLight} from '../../lib/Services/lightCall';
import {createCueEvents, selectCueEvents} from './phoneFeedback';

export const CSS_COLOR_BY_WORD = {
  Program: 'rgb(212, 15, 30)',
  Preview: 'rgb(23, 198, 83)',
  Off: 'rgb(67, 74, 87)',
  Unknown: 'rgb(27, 18, 48)',
};

export async function expectTally(page: Page, word: keyof typeof CSS_COLOR_BY_WORD) {
  await expect(page.getByRole('heading', {name: word, exact: true})).toBeVisible();
  const background = page.getByTestId('tally-color').last();
  await expect(background).toHaveCSS('background-color', CSS_COLOR_BY_WORD[word]);
}

export function expectCues(page: Page, ...cueNames) {
  return expect
    .poll(async () => selectCueEvents(await getPhoneState(page)))
    .toEqual(createCueEvents(...cueNames));
}

export async function getCenter(locator: Locator) {
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}

/** Holds until `expected` is visible, since a fixed duration fails on a loaded machine. */
export async function holdUntilVisible(target: Locator, expected: Locator) {
  await target.hover();
  await target.page().mouse.down();
  await expect(expected).toBeVisible();
  await target.page().mouse.up();
}

/** Real touch input. A point's `id` identifies its finger. */
export async function createTouchScreen(page: Page) {
  const session = await page.context().newCDPSession(page);
  const sendTouches =
    type =>
    (...touchPoints) =>
      session.send('Input.dispatchTouchEvent', {type, touchPoints});
  return {
    /** Takes every finger that is down, the new one included. */
    pressFingers: sendTouches('touchStart'),
    moveFingers: sendTouches('touchMove'),
    /** Lifts the given fingers, or all. */
    liftFingers: sendTouches('touchEnd'),
  };
}

export async function callAnnouncedPhone({mdns}) {
  const {host, port} = await waitForEvent(resolve =>
    mdns.browseServices('_tallycue._udp', {onResolved: resolve, onRemoved() {}}),
  );
  return callTallyLight(
    {protocol: 'tallyCue', socketType: 'udp', host, port},
    {transport: createNodeTransport(), callerName: 'Director'},
  );
}
