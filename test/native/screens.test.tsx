import {nativeModules} from './support/nativeModules';
import './support/phoneGlobals';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AppRegistry, AppState, Linking} from 'react-native';
import App from '../../App';
import {PHONE_ADDRESS} from '../../dev/network/memoryNetwork';
import {version} from '../../package.json';
import {createTestEnvironment} from '../support/testApp';
import {connectNetworkModules} from './support/nativeNetwork';
import {installKeychain, installSqliteDatabase} from './support/nativeStorage';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const MAX_STEP_COUNT = 200;
const TIMER_STEP_MS = 10;

/** A browser displays such strings. On a phone they are an error. */
function listStringsOutsideText(node) {
  if (typeof node === 'string') {
    return [node];
  }
  return node.type === 'Text' ? [] : node.children.flatMap(listStringsOutsideText);
}

/** Runs the fake timers and the native callbacks until a visible view shows `text`. */
async function waitForText(text) {
  for (let step = 0; step < MAX_STEP_COUNT && screen.queryAllByText(text).length === 0; step++) {
    await act(() => jest.advanceTimersByTimeAsync(TIMER_STEP_MS));
  }
  expect(listStringsOutsideText(screen.UNSAFE_root)).toEqual([]);
  return screen.getAllByText(text)[0];
}

async function startEntryPoint() {
  const environment = await createTestEnvironment();
  connectNetworkModules(environment);
  installKeychain();
  await installSqliteDatabase();
  const {NotifeeApiModule, TallyCueModule} = nativeModules;
  NotifeeApiModule.requestPermission.mockResolvedValue({authorizationStatus: 1});
  NotifeeApiModule.getNotificationSettings.mockResolvedValue({authorizationStatus: 1});
  TallyCueModule.getLocalAddress.mockResolvedValue(PHONE_ADDRESS);
  AppState.currentState = 'active';
  Linking.openURL.mockResolvedValue(undefined);

  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [componentName, getRoot] = registerComponent.mock.lastCall;
  const Root = getRoot();
  render(<Root />);
  expect(componentName).toBe('TallyCue');

  // Babel has inlined the client ids of the developer's .env, if there is one.
  const {services} = screen.UNSAFE_getByType(App).props;
  const {youtube, twitch} = environment.simulation.platforms.config;
  services.config.youtube.clientId = youtube.clientId;
  services.config.twitch.clientId = twitch.clientId;
  return {services, simulation: environment.simulation};
}

async function createRecords({
  accounts,
  broadcasts,
  destinations,
  preferences,
  records,
  templates,
}) {
  const {accountId} = await accounts.connectAccount('youtube', {});
  const broadcastValues = {title: 'Evening show', visibility: 'unlisted', scheduledAt: null};
  const broadcastId = await broadcasts.createBroadcast(accountId, broadcastValues);
  await templates.saveTemplate('Rehearsal {date}');
  await destinations.saveDestination({
    label: 'Own server',
    kind: 'perSession',
    captureUrl: 'https://example.test/live',
    serverUrl: 'rtmp://example.test/live',
    streamKey: 'test-key-1a2b',
  });
  const light = {id: 'light-1', name: 'Stage left', protocol: 'tallyCue', socketType: 'udp'};
  await records.updateRecords(() => ({
    lights: [{...light, host: '192.0.2.99', port: 9921, input: 2}],
  }));
  await preferences.updatePreferences({tallyInputId: 2});
  const destination = records.store.getState().destinations.at(-1);
  return {accountId, broadcastId, destination, destinationId: destination.id, lightId: light.id};
}

/** Each route, a text of its loaded content, and its parameters. */
const listVisits = ({accountId, broadcastId, destinationId, lightId}, t) => [
  ['Stream', 'Evening show'],
  ['Switcher', t('switcher.legends.preview')],
  ['Tally', 'Stage left'],
  ['Settings', t('settings.version', {version})],
  ['FullScreenTally', t('tally.slideToLeave')],
  ['Destinations', /••••1a2b/],
  ['DestinationForm', t('destinations.keepKeyHint'), {destinationId}],
  ['SendToDevice', 'Own server', {destinationId}],
  ['Devices', t('connection.connected')],
  ['DeviceForm', t('devices.addressHint'), {}],
  ['ConnectPlatform', t('platforms.userCode'), {platform: 'twitch'}],
  ['NewBroadcast', t('broadcast.create'), {accountId}],
  ['ChooseBroadcast', 'Evening show', {accountId}],
  ['BroadcastReady', /^https:\/\/www\.youtube\.com\/watch\?v=/, {broadcastId}],
  ['Templates', 'Rehearsal {date}'],
  ['TemplateForm', t('templates.addDate'), {}],
  ['TallyOptions', t('tallyOptions.lockedTally')],
  ['PhoneNameForm', t('tallyOptions.phoneNameHint')],
  ['Lights', 'Stage left', {}],
  ['LightForm', t('lightForm.test'), {lightId}],
  ['Privacy', t('privacy.storage.text')],
  ['Attributions', t('attributions.font.text')],
];

it('starts index.js, opens every screen and cuts, without an error or a warning', async () => {
  const logSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
  const {services, simulation} = await startEntryPoint();
  const {t} = services.localization;
  fireEvent.press(await waitForText(t('onboarding.continue')));
  await waitForText(t('connection.connected'));
  const records = await act(() => createRecords(services));

  const isFirstTab = ({props}) => props.navigation && props.route?.name === 'Stream';
  const tabs = screen.UNSAFE_root.findAll(isFirstTab)[0].props.navigation;
  const stack = tabs.getParent();
  const visits = listVisits(records, t);
  expect(['Tabs', ...visits.map(([routeName]) => routeName)].sort()).toEqual(
    [tabs, stack].flatMap(navigation => navigation.getState().routeNames).sort(),
  );

  for (const [routeName, expectedText, params] of visits) {
    await act(async () => tabs.navigate(routeName, params));
    await waitForText(expectedText);
    if (routeName === 'FullScreenTally') {
      fireEvent(screen.getByLabelText(t('tally.leaveFullScreen')), 'accessibilityTap');
    } else if (stack.getState().index > 0) {
      await act(async () => stack.goBack());
    }
    expect(stack.getState().index).toBe(0);
  }

  await act(async () => tabs.navigate('Switcher'));
  await act(async () => fireEvent.press(screen.getByText(t('switcher.keys.cut'))));
  await act(async () => tabs.navigate('Tally'));
  await waitForText(t('tally.state.program'));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(simulation.switchers.atem.getCommandCount('DCut')).toBe(1);
  expect(nativeModules.TallyCueModule.updateActivity).toHaveBeenLastCalledWith(
    expect.objectContaining({tallyState: 'program'}),
  );

  await act(async () => services.keyCapture.startCapture(records.destination));
  await waitForText(t('capture.searching'));
  expect(screen.UNSAFE_getByType('RNCWebView').props.newSource.uri).toBe(
    'https://example.test/live',
  );

  expect(logSpies.flatMap(spy => spy.mock.calls)).toEqual([]);
}, 180000);
