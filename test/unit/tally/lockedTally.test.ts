import {advanceTime, installFakeTimers} from '../../support/fakeTimers';
import {createCueEvents} from '../../support/phoneFeedback';
import {startTallyApp} from '../../support/tallyApp';

installFakeTimers();

async function startLockedApp(options) {
  const app = await startTallyApp(options);
  await app.setConditions({isLocked: true});
  return app;
}

/** A terminated process runs no cleanup, and none of its later calls reach the system. */
function terminateProcess({adapters: {feedback}}) {
  for (const adapter of [feedback.notifications, feedback.liveActivity ?? {}]) {
    for (const name of Object.keys(adapter).filter(key => typeof adapter[key] === 'function')) {
      adapter[name] = async () => {};
    }
  }
}

describe.each(['ios', 'android'])('on %s', system => {
  it('alerts once and shows the colour with the name, also after a quiet minute', async () => {
    const {atem, getNotification, getCueEvents} = await startLockedApp({system});
    await advanceTime(60000);
    expect(getNotification('tally')).toMatchObject({tallyState: 'preview'});

    atem.pressCut();
    await advanceTime(1);

    expect(getCueEvents()).toEqual(createCueEvents('program'));
    expect(getNotification('tally')).toMatchObject({
      tallyState: 'program',
      title: 'Program · Close-up',
    });
  });

  it('shows the last of 20 changes in one second, with at most three updates', async () => {
    const {atem, adapters, getNotification} = await startLockedApp({system});
    const showNotification = jest.spyOn(adapters.feedback.notifications, 'showNotification');
    const buses = [
      {programInputId: 2, previewInputId: 1},
      {programInputId: 1, previewInputId: 3},
      {programInputId: 1, previewInputId: 2},
    ];

    for (let changeIndex = 0; changeIndex < 20; changeIndex++) {
      atem.configureDevice(buses[changeIndex % buses.length]);
      await advanceTime(50);
    }
    await advanceTime(500);

    expect(getNotification('tally').tallyState).toBe('off');
    expect(showNotification.mock.calls.length).toBeLessThanOrEqual(3);
  });

  it('alerts when the switcher is powered on after the phone was locked', async () => {
    const prepareApp = ({simulation}) => simulation.switchers.atem.setPower(false);
    const {atem, getNotification, getCueEvents} = await startLockedApp({system, prepareApp});
    expect(getNotification('tally').title).toBe('Unknown · Input 2');

    atem.setPower(true);
    await advanceTime(10000);

    expect(getCueEvents()).toEqual(createCueEvents('preview'));
  });

  it('stops silently from the notification, and stays off after unlocking', async () => {
    const {services, atem, phone, setConditions, getCueEvents} = await startLockedApp({system});
    const expected = {isBackgroundTaskRunning: false, notifications: [], liveActivity: null};

    phone.pressNotificationAction('stopLockedTally');
    await advanceTime(100);
    atem.pressCut();
    await advanceTime(20000);
    expect(phone.store.getState()).toMatchObject(expected);
    await setConditions({isLocked: false});

    expect(phone.store.getState()).toMatchObject(expected);
    expect(getCueEvents()).toEqual([]);
    expect(services.tallyWarnings.getState()).toEqual(['lockedTallyOff']);
  });

  it('removes the notification and its watchdog on unlocking', async () => {
    const {phone, setConditions, getCueEvents} = await startLockedApp({system});

    await setConditions({isLocked: false});
    await advanceTime(20000);

    expect(phone.store.getState()).toMatchObject({
      notifications: [],
      isBackgroundTaskRunning: true,
    });
    expect(getCueEvents()).toEqual([]);
  });

  it('receives and dismisses a call without a tally input', async () => {
    const preferences = {tallyInputId: null, isReceivingCalls: true};
    const app = await startLockedApp({system, preferences});
    expect(app.getNotification('tally').title).toBe('Ready for calls');

    await app.sendCall('first');
    expect(app.getNotification('call').title).toBe('Call from Director');
    app.phone.pressNotificationAction('dismissCall');
    await advanceTime(500);

    expect(app.getNotification('call')).toBeUndefined();
    expect(app.getCueEvents()).toEqual(createCueEvents('call'));
    expect(app.phone.store.getState().liveActivity).toBeNull();
  });

  it('leaves no colour standing 15 s after the process is terminated', async () => {
    const app = await startLockedApp({system});
    app.atem.pressCut();
    await advanceTime(1);

    terminateProcess(app);
    await advanceTime(15000);

    expect(app.phone.store.getState()).toMatchObject(
      system === 'android'
        ? {notifications: []}
        : {
            notifications: [{title: 'Tally stopped', tallyState: 'unknown'}],
            liveActivity: {isStale: true},
          },
    );
  });
});

it('keeps the Live Activity fresh, and restarts a dismissed one on unlocking', async () => {
  const {phone, setConditions} = await startLockedApp();
  const expected = {tallyState: 'preview', inputName: 'Close-up', isStale: false};

  await advanceTime(60000);
  expect(phone.store.getState().liveActivity).toMatchObject(expected);
  phone.store.setState({liveActivity: null});
  await setConditions({isLocked: false});

  expect(phone.store.getState().liveActivity).toMatchObject(expected);
});

it('ends what a terminated process has left at launch', async () => {
  const {phone} = await startTallyApp({
    preferences: {tallyInputId: null},
    prepareApp: app =>
      app.phone.store.setState({
        liveActivity: {tallyState: 'preview'},
        notifications: [{id: 'tally'}, {id: 'call'}],
      }),
  });

  expect(phone.store.getState()).toMatchObject({liveActivity: null, notifications: []});
});

it('defers a start that is requested in the background', async () => {
  const {services, setConditions} = await startLockedApp({preferences: {tallyInputId: null}});

  await services.preferences.updatePreferences({tallyInputId: 2});
  await advanceTime(100);
  expect(services.lockedTally.store.getState().status).toBe('off');
  await setConditions({isLocked: false});

  expect(services.lockedTally.store.getState().status).toBe('running');
});

describe('a failing adapter', () => {
  const rejectCall = () => Promise.reject(new Error('injected failure'));

  it('reports a refused background task until a retry succeeds', async () => {
    const {services, phone} = await startTallyApp({
      prepareApp: ({adapters}) =>
        jest.spyOn(adapters.system.backgroundTask, 'startTask').mockImplementationOnce(rejectCall),
    });
    expect(services.tallyWarnings.getState()).toEqual(['startFailed']);
    expect(phone.store.getState().liveActivity).toBeNull();

    services.lockedTally.retryStart();
    await advanceTime(0);

    expect(services.tallyWarnings.getState()).toEqual([]);
    expect(phone.store.getState().isBackgroundTaskRunning).toBe(true);
  });

  it('keeps the sound and the notification without the Live Activity and vibration', async () => {
    const {atem, services, getCueEvents, getNotification} = await startLockedApp({
      prepareApp({adapters: {feedback}}) {
        feedback.liveActivity.startActivity = rejectCall;
        feedback.liveActivity.updateActivity = rejectCall;
        feedback.vibration.playVibration = () => {
          throw new Error('injected failure');
        };
      },
    });

    atem.pressCut();
    await advanceTime(100);

    expect(getCueEvents()).toEqual([{type: 'sound', cueName: 'program'}]);
    expect(getNotification('tally').tallyState).toBe('program');
    expect(services.tallyWarnings.getState()).toEqual(['activityRefused']);
  });

  it('replaces the first iOS colour when the process ends directly after showing it', async () => {
    const app = await startTallyApp();
    app.phone.store.subscribe(() => app.getNotification('tally') && terminateProcess(app));
    await app.setConditions({isLocked: true});
    expect(app.getNotification('tally').tallyState).toBe('preview');

    await advanceTime(15000);

    expect(app.getNotification('tally').tallyState).toBe('unknown');
  });

  it('repeats a rejected iOS notification, but never lights the screen for a refresh', async () => {
    const {atem, adapters, getNotification} = await startLockedApp();
    const showNotification = jest
      .spyOn(adapters.feedback.notifications, 'showNotification')
      .mockImplementationOnce(rejectCall);

    atem.pressCut();
    await advanceTime(30000);

    expect(getNotification('tally').tallyState).toBe('program');
    expect(showNotification).toHaveBeenCalledTimes(2);
  });
});
