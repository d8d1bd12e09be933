import {getTallyInputName} from '../../../lib/Services/tally/tallyTexts';
import {PULSES_BY_CUE} from '../../../lib/Services/tally/vibrationPatterns';
import {CUE_NAMES} from '../../../types/adapters/feedback';
import {advanceTime, installFakeTimers} from '../../support/fakeTimers';
import {createCueEvents} from '../../support/phoneFeedback';
import {startTallyApp} from '../../support/tallyApp';

installFakeTimers();

describe('transitions', () => {
  it('gives one sound and one vibration for each', async () => {
    const {atem, getCueEvents} = await startTallyApp();

    for (const pressButton of [atem.pressCut, atem.pressCut, () => atem.pressPreview(3)]) {
      pressButton();
      await advanceTime(1000);
    }

    expect(getCueEvents()).toEqual(createCueEvents('program', 'preview', 'off'));
  });

  it('turns the incoming input red as a mix starts, and keeps the outgoing one red until it ends', async () => {
    const incoming = await startTallyApp();
    const {atem, environment} = incoming;
    const outgoing = await startTallyApp({
      environment,
      localAddress: '192.0.2.202',
      preferences: {tallyInputId: 1},
    });
    const getStates = () => [incoming.getTallyState(), outgoing.getTallyState()];
    atem.configureDevice({frameCounts: [50, 50, 50, 50, 50]});

    atem.pressAuto();
    await advanceTime(10);
    expect(getStates()).toEqual(['program', 'program']);
    await advanceTime(1900);
    expect(getStates()).toEqual(['program', 'program']);
    await advanceTime(200);

    expect(getStates()).toEqual(['program', 'preview']);
    expect(incoming.getCueEvents()).toEqual(createCueEvents('program'));
    expect(outgoing.getCueEvents()).toEqual(createCueEvents('preview'));
  });

  it('stays red and silent while a program input is selected and deselected on preview', async () => {
    const app = await startTallyApp({preferences: {tallyInputId: 1}});

    for (const inputId of [1, 3]) {
      app.atem.pressPreview(inputId);
      await advanceTime(100);
      expect(app.getTallyState()).toBe('program');
    }

    expect(app.getCueEvents()).toEqual([]);
  });

  it('turns the fill source of an on-air keyer red', async () => {
    const app = await startTallyApp({preferences: {tallyInputId: 4}});

    app.atem.setKeyerOnAir(0, true);
    await advanceTime(100);

    expect(app.getCueEvents()).toEqual(createCueEvents('program'));
  });

  it('alerts once for a lost link and once for the state after it, keeping the name', async () => {
    const {atem, services, getTallyState, getCueEvents} = await startTallyApp();

    atem.setPlugged(false);
    atem.pressCut();
    await advanceTime(2000);
    const status = services.tallyStatus.getState();
    expect(status).toMatchObject({tallyState: 'unknown', unknownCause: 'lost'});
    expect(getTallyInputName(status, services.localization.t)).toBe('Close-up');
    await advanceTime(3000);
    atem.setPlugged(true);
    await advanceTime(5000);

    expect(getTallyState()).toBe('program');
    expect(getCueEvents()).toEqual(createCueEvents('lost', 'program'));
  });

  it.each([
    [{isSoundEnabled: false}, ['vibration']],
    [{isVibrationEnabled: false}, ['sound']],
    [{isSoundEnabled: false, isVibrationEnabled: false}, []],
  ])('respects %j', async (preferences, expectedTypes) => {
    const {atem, getCueEvents} = await startTallyApp({preferences});

    atem.pressCut();
    await advanceTime(100);

    expect(getCueEvents().map(event => event.type)).toEqual(expectedTypes);
  });

  it('gives each cue its own pulse count', () => {
    const pulseCounts = CUE_NAMES.map(cueName => PULSES_BY_CUE[cueName].length);

    expect(new Set(pulseCounts).size).toBe(CUE_NAMES.length);
  });
});

describe('changes that are no transition', () => {
  it('is silent at launch and when another input is chosen', async () => {
    const {services, getTallyState, getCueEvents} = await startTallyApp();
    const states = [getTallyState()];

    for (const tallyInputId of [1, 3, 99, null, 2]) {
      await services.preferences.updatePreferences({tallyInputId});
      await advanceTime(100);
      states.push(getTallyState());
    }

    expect(states).toEqual(['preview', 'program', 'off', 'unknown', 'unknown', 'preview']);
    expect(getCueEvents()).toEqual([]);
  });

  it('alerts when the link returns after an input was chosen without it', async () => {
    const {atem, services, getCueEvents} = await startTallyApp();
    atem.setPlugged(false);
    await advanceTime(3000);
    await services.preferences.updatePreferences({tallyInputId: 1});
    await advanceTime(5000);

    atem.setPlugged(true);
    await advanceTime(5000);

    expect(getCueEvents()).toEqual(createCueEvents('lost', 'program'));
  });

  it('never alerts on a phone without a chosen input', async () => {
    const {atem, phone, getCueEvents} = await startTallyApp({preferences: {tallyInputId: null}});

    atem.pressCut();
    await advanceTime(100);
    atem.setPlugged(false);
    await advanceTime(3000);

    expect(getCueEvents()).toEqual([]);
    expect(phone.store.getState().isBackgroundTaskRunning).toBe(false);
  });

  it('is silent when all data is deleted, and leaves nothing running', async () => {
    const {services, phone, getCueEvents} = await startTallyApp();

    await services.lifecycle.deleteAllData();
    await advanceTime(20000);

    expect(getCueEvents()).toEqual([]);
    expect(phone.store.getState()).toMatchObject({
      isBackgroundTaskRunning: false,
      liveActivity: null,
      notifications: [],
    });
  });

  it('is silent when the switcher is removed', async () => {
    const {services, getTallyState, getCueEvents} = await startTallyApp();

    await services.switchers.removeSwitcher(services.tallyStatus.getState().switcherId);
    await advanceTime(100);

    expect(getTallyState()).toBe('unknown');
    expect(getCueEvents()).toEqual([]);
  });

  it('never publishes the colour from before a suspension', async () => {
    const app = await startTallyApp({preferences: {isLockedTallyEnabled: false}});
    const states = new Set();
    app.services.tallyStatus.subscribe(status => states.add(status.tallyState));

    app.phone.store.setState({isLocked: true});
    app.atem.pressCut();
    await advanceTime(10);
    jest.setSystemTime(Date.now() + 60000);
    await app.setConditions({isLocked: false});

    expect([...states]).toEqual(['unknown', 'program']);
    expect(app.getCueEvents()).toEqual([]);
  });
});

it.each([
  ['noSwitcher', {isPowered: false}, 2],
  ['noFreeSlot', {occupiedSlotCount: 5}, 2],
  ['noInput', {}, null],
  ['notReported', {}, 9],
])('names %s as the cause of an unknown tally', async (unknownCause, deviceState, tallyInputId) => {
  const {services} = await startTallyApp({
    preferences: {tallyInputId},
    prepareApp: ({simulation}) => simulation.switchers.atem.configureDevice(deviceState),
  });

  expect(services.tallyStatus.getState()).toMatchObject({tallyState: 'unknown', unknownCause});
});

it('says that a Web Presenter has no tally, without an alert', async () => {
  const {services, simulation, getCueEvents} = await startTallyApp();
  const {host, port} = simulation.switchers.webPresenter;

  await services.switchers.saveSwitcher({address: {host, port}}, new AbortController().signal);
  await services.switchers.selectSwitcher(services.records.store.getState().switchers[1].id);
  await advanceTime(1000);

  expect(services.tallyStatus.getState().unknownCause).toBe('encoderOnly');
  expect(getCueEvents()).toEqual([]);
});
