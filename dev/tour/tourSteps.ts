import type {Locator, Page} from '@playwright/test';
import type {Translations} from '../../locales';
import {LONG_NAME} from './tourSetup';

/** A tap on `target` makes `result` visible. */
export type TourStep = [name: string, target: Locator, result: Locator];

export const TOUR_NAMES = ['stream', 'switcher', 'tally', 'platforms', 'settings'] as const;

/**
 * Visits every screen and main action, for the screen tests and the benchmark. Each tour starts on
 * Home with the data of `createTourSetup`.
 */
export function createTours(
  page: Page,
  texts: Translations,
): Record<(typeof TOUR_NAMES)[number], TourStep[]> {
  const {common, screens, tabs, stream, switcher, tally, broadcast, platforms} = texts;
  const getByRole =
    (role: Parameters<Page['getByRole']>[0]) =>
    (name: string | RegExp, checked?: boolean): Locator =>
      page.getByRole(role, {name, checked, exact: true}).last();
  const [getButton, getRadio, getSwitch, getTab, getHeading] = (
    ['button', 'radio', 'switch', 'tab', 'heading'] as const
  ).map(getByRole);
  const getText = (text: string): Locator => page.getByText(text, {exact: true}).last();
  const matchStart = (text: string): RegExp => new RegExp(`^${text}`);
  const fillText = (text: string, value: string): string => text.replace(/{{\w+}}/, value);

  const back = getButton(common.back);
  const close = getButton(common.close);
  const save = getButton(common.save);
  const goLive = getButton(matchStart(stream.goLive));
  const addDestination = getButton(texts.destinations.add);
  const connectYouTube = getButton(fillText(platforms.connect, 'YouTube'));
  const openDestinations: TourStep = [
    'open Destinations',
    getButton(/^Server 1\b/),
    getRadio(/^Server 1\b/),
  ];

  return {
    stream: [
      ['open Send to device', getButton(screens.SendToDevice), getButton(texts.send.send)],
      ['Send', getButton(texts.send.send), getText(texts.send.confirmed)],
      ['open Home', getButton(common.done), goLive],
      ['Go Live', goLive, getButton(matchStart(stream.stop))],
      ['ask to stop', getButton(stream.stop), getButton(stream.stopConfirm)],
      ['Stop', getButton(stream.stopConfirm), goLive],
      openDestinations,
      [
        'select a destination',
        getRadio(matchStart(LONG_NAME)),
        getRadio(matchStart(LONG_NAME), true),
      ],
      [
        'show row actions',
        getButton(fillText(texts.destinations.actions, LONG_NAME)),
        getButton(common.edit),
      ],
      ['open the destination form', getButton(common.edit), save],
      ['save a destination', save, addDestination],
      [
        'open Send for a per-session key',
        getButton(screens.SendToDevice),
        getButton(texts.send.send),
      ],
      ['open key capture', getButton(texts.capture.startAgain), getText(texts.capture.searching)],
    ],
    switcher: [
      ['open Switcher', getTab(tabs.switcher), getButton(switcher.keys.cut)],
      ['select preview', getRadio('Guest'), getRadio('Guest', true)],
      ['Cut', getButton(switcher.keys.cut), getRadio('Wide').and(getRadio('Wide', true))],
      ['select a style', getRadio(switcher.styles.dip), getRadio(switcher.styles.dip, true)],
      ['Auto', getButton(switcher.keys.auto), getText(switcher.transitionRunning)],
      ['put a keyer on air', getSwitch('Key 1'), getSwitch('Key 1', true)],
      ['Record', getButton(texts.record.start), getButton(texts.record.stop)],
      ['open Devices', getButton(/^Hall/), getRadio(/^Hall/)],
      ['open the device form', getButton(texts.devices.addByAddress), save],
      ['show a field error', save, getText(texts.errors.addressRequired)],
    ],
    tally: [
      ['open Tally', getTab(tabs.tally), getHeading(tally.state.unknown)],
      ['list the inputs', getButton(tally.chooseInput), getRadio(/^Close-up/)],
      ['choose an input', getRadio(/^Close-up/), getHeading(tally.state.preview)],
      ['choose a light', getRadio('Light 1'), getRadio('Light 1', true)],
      ['turn sound off', getSwitch(tally.sound), getSwitch(tally.sound, false)],
      ['open Tally options', getButton(screens.TallyOptions), getButton(screens.Lights)],
      ['turn on Receive calls', getSwitch(texts.tallyOptions.receiveCalls), save],
      ['close a form', close, getButton(screens.Lights)],
      ['go back', back, getButton(tally.fullScreen)],
      ['open full-screen tally', getButton(tally.fullScreen), getText(tally.slideToLeave)],
    ],
    platforms: [
      openDestinations,
      ['list the destination kinds', addDestination, connectYouTube],
      ['Connect YouTube', connectYouTube, getButton('Close browser')],
      ['refuse access', getButton('Close browser'), getText(texts.errors.accessNotGranted)],
      ['retry the sign-in', getButton(common.retry), getButton('Close browser')],
      [
        'grant access',
        page.frameLocator('iframe').getByRole('button', {name: 'Allow'}),
        getButton(screens.NewBroadcast),
      ],
      ['open New broadcast', getButton(screens.NewBroadcast), getButton(broadcast.create)],
      [
        'list the broadcasts',
        getButton(matchStart(broadcast.chooseExisting)),
        getHeading(broadcast.emptyTitle),
      ],
      ['return to New broadcast', getButton(screens.NewBroadcast), getButton(broadcast.create)],
      ['list the templates', getButton(texts.templates.use), getButton(matchStart(LONG_NAME))],
      ['choose a template', getButton(matchStart(LONG_NAME)), getButton(broadcast.create)],
      ['create a broadcast', getButton(broadcast.create), getHeading(screens.BroadcastReady)],
      ['Go Live on YouTube', goLive, getButton(matchStart(stream.stop))],
    ],
    settings: [
      ['open Settings', getTab(tabs.settings), getButton(screens.Lights)],
      ['open Tally lights', getButton(screens.Lights), getButton(texts.devices.addByAddress)],
      ['open the light form', getButton(texts.devices.addByAddress), save],
      ['choose a light kind', getRadio('TSL UMD'), getRadio('TSL UMD', true)],
      ['ask to discard', close, getButton(texts.form.discard)],
      ['discard a form', getButton(texts.form.discard), getButton(texts.devices.addByAddress)],
      ['leave Tally lights', back, getButton(screens.Templates)],
      ['open Title templates', getButton(screens.Templates), getButton(texts.templates.add)],
      ['open the template form', getButton(matchStart(LONG_NAME)), save],
      ['save a template', save, getButton(texts.templates.add)],
      ['leave Title templates', back, getButton(screens.Privacy)],
      ['open Privacy', getButton(screens.Privacy), getText(texts.privacy.storage.text)],
      ['leave Privacy', back, getButton(screens.Attributions)],
      [
        'open Attributions',
        getButton(screens.Attributions),
        getText(texts.attributions.trademarks),
      ],
      ['leave Attributions', back, getButton(texts.settings.deleteAll)],
      ['ask to delete all data', getButton(texts.settings.deleteAll), getButton(common.cancel)],
    ],
  };
}
