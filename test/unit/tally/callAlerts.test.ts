import {advanceTime, installFakeTimers} from '../../support/fakeTimers';
import {createCueEvents, selectHapticNames} from '../../support/phoneFeedback';
import {startTallyApp} from '../../support/tallyApp';

installFakeTimers();

describe('an incoming call', () => {
  const startReceiver = () => startTallyApp({preferences: {isReceivingCalls: true}});

  it('alerts once, however often its packet is repeated', async () => {
    const {sendCall, getCueEvents} = await startReceiver();

    await sendCall('first');
    await advanceTime(3000);
    await sendCall('first');

    expect(getCueEvents()).toEqual(createCueEvents('call'));
  });

  it('alerts once in 2 s during a flood', async () => {
    const {adapters, sendCall} = await startReceiver();
    const startTimeMs = Date.now();
    const cueTimesMs = [];
    adapters.feedback.sound.playSound = () => cueTimesMs.push(Date.now() - startTimeMs);

    for (let callIndex = 0; callIndex < 100; callIndex++) {
      await sendCall(`flood-${callIndex}`);
      await advanceTime(50);
    }
    await advanceTime(5000);

    expect(cueTimesMs).toEqual([0, 2000, 4000]);
  });

  it('names every caller that a dismissal will answer', async () => {
    const {sendCall, setConditions, getNotification} = await startReceiver();

    await sendCall('first', 'Director');
    await sendCall('second', 'Sound');
    await sendCall('third', 'Sound');
    await setConditions({isLocked: true});

    expect(getNotification('call').title).toBe('Call from Sound, Director');
  });

  it('shows its notification again for the same caller, at most once in 2 s', async () => {
    const {sendCall, setConditions, getNotification} = await startTallyApp({
      preferences: {isReceivingCalls: true, isSoundEnabled: false, isVibrationEnabled: false},
    });
    await setConditions({isLocked: true});
    await sendCall('first');
    // The user swipes the notification away.
    await setConditions({notifications: []});

    await sendCall('second');
    await advanceTime(2000);
    expect(getNotification('call')).toBeUndefined();
    await sendCall('third');

    expect(getNotification('call').title).toBe('Call from Director');
  });

  it('waits for a running tally cue, and never delays one', async () => {
    const {atem, sendCall, getCueEvents} = await startReceiver();
    atem.pressCut();
    await advanceTime(100);

    await sendCall('first');
    expect(getCueEvents()).toEqual(createCueEvents('program'));
    await advanceTime(1000);
    atem.pressCut();
    await advanceTime(10);

    expect(getCueEvents()).toEqual(createCueEvents('program', 'call', 'preview'));
  });

  it('does not alert after it has been dismissed, but the next call does', async () => {
    const {atem, services, sendCall, getCueEvents} = await startReceiver();
    atem.pressCut();
    await advanceTime(100);
    await sendCall('first');

    services.callReceiver.dismissCall();
    await advanceTime(1000);
    expect(getCueEvents()).toEqual(createCueEvents('program'));
    await sendCall('second');

    expect(getCueEvents()).toEqual(createCueEvents('program', 'call'));
  });
});

it.each([
  ['tallyCue', true, 'success'],
  ['tsl', true, 'warning'],
  ['tallyCue', false, 'error'],
])(
  'follows the tick of a %s call (plugged in: %s) with %s',
  async (protocol, isPlugged, expected) => {
    const {services, simulation, phone} = await startTallyApp();
    const {light, link} = simulation.lights[protocol];
    await services.records.updateRecords(() => ({lights: [light]}));
    link.setState({isPlugged});

    services.alerts.playCallHaptics(services.lightCalls.callLight(light.id));
    await advanceTime(50);
    expect(selectHapticNames(phone.store.getState())).toEqual(['tick']);
    await advanceTime(2000);

    expect(selectHapticNames(phone.store.getState())).toEqual(['tick', expected]);
  },
);
