import {flushPromises, nativeModules} from './support/nativeModules';
import {AppRegistry, Platform, Vibration} from 'react-native';
import {createLiveActivityAdapter} from '../../lib/Compat/feedback/liveActivity';
import {createSoundAdapter} from '../../lib/Compat/feedback/sound';
import {createVibrationAdapter} from '../../lib/Compat/feedback/vibration';
import {createBackgroundTaskAdapter} from '../../lib/Compat/system/backgroundTask';

const {RNSound, RNBackgroundActions, TallyCueModule} = nativeModules;

const TWO_PULSES = [
  {delayMs: 0, durationMs: 250},
  {delayMs: 100, durationMs: 300},
];

beforeEach(() => {
  Platform.OS = 'ios';
});

it('stops the previous cue before it plays the next', () => {
  const sound = createSoundAdapter();
  sound.playSound('preview');
  sound.playSound('program');

  const getPath = ([playerKey]) =>
    RNSound.prepare.mock.calls.find(call => call[1] === playerKey)[0];
  expect(RNSound.setCategory).toHaveBeenCalledWith('Playback', true);
  expect(RNSound.stop.mock.calls.map(getPath)).toEqual(['/TallyCue.app/sounds/cue_preview.wav']);
  expect(getPath(RNSound.play.mock.lastCall)).toBe('/TallyCue.app/sounds/cue_program.wav');
});

describe('vibration', () => {
  it('passes pauses and pulses to the Android module', () => {
    Platform.OS = 'android';
    createVibrationAdapter().playVibration(TWO_PULSES);

    expect(TallyCueModule.playVibration).toHaveBeenCalledWith([0, 250, 100, 300]);
  });

  it('keeps the pause after the fixed iOS pulse, and replaces a running pattern', () => {
    const startMs = Date.now();
    const pulseTimesMs = [];
    Vibration.vibrate.mockImplementation(() => pulseTimesMs.push(Date.now() - startMs));
    const vibration = createVibrationAdapter();
    vibration.playVibration(TWO_PULSES);
    jest.advanceTimersByTime(200);
    vibration.playVibration(TWO_PULSES);
    jest.runAllTimers();

    expect(pulseTimesMs).toEqual([0, 200, 700]);
  });
});

describe('Live Activity', () => {
  it('sends only the newest of 20 pending updates, and repeats it after 1 s', async () => {
    const liveActivity = createLiveActivityAdapter();
    for (let index = 1; index <= 20; index++) {
      liveActivity.updateActivity({inputName: `Camera ${index}`});
    }
    await flushPromises();
    expect(TallyCueModule.updateActivity.mock.calls).toEqual([[{inputName: 'Camera 20'}]]);

    await jest.advanceTimersByTimeAsync(1000);
    expect(TallyCueModule.updateActivity).toHaveBeenCalledTimes(2);
    expect(TallyCueModule.updateActivity).toHaveBeenLastCalledWith({inputName: 'Camera 20'});
  });

  it('does not repeat an end after a new start', async () => {
    const liveActivity = createLiveActivityAdapter();
    await liveActivity.endActivity();
    await liveActivity.startActivity({inputName: 'Camera 1'});
    await jest.advanceTimersByTimeAsync(1000);

    expect(TallyCueModule.endActivity).toHaveBeenCalledTimes(1);
  });
});

describe('background task', () => {
  const DESCRIPTION = {title: 'Tally is on', body: 'Camera 1'};

  it('uses background audio on iOS', async () => {
    const backgroundTask = createBackgroundTaskAdapter();
    await backgroundTask.startTask(DESCRIPTION);
    await backgroundTask.stopTask();

    expect(TallyCueModule.startBackgroundAudio.mock.calls).toEqual([[]]);
    expect(TallyCueModule.stopBackgroundAudio.mock.calls).toEqual([[]]);
    expect(RNBackgroundActions.start).not.toHaveBeenCalled();
  });

  it('runs a connectedDevice service on Android, and stops it only after it has started', async () => {
    Platform.OS = 'android';
    const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
    const backgroundTask = createBackgroundTaskAdapter();
    backgroundTask.startTask(DESCRIPTION);
    const stopping = backgroundTask.stopTask();
    await flushPromises();
    expect(RNBackgroundActions.start.mock.lastCall[0]).toMatchObject({
      taskTitle: 'Tally is on',
      foregroundServiceType: ['connectedDevice'],
    });
    RNBackgroundActions.stop.mockClear();

    const [, getHeadlessTask] = registerTask.mock.lastCall;
    await Promise.all([getHeadlessTask()(), stopping]);
    expect(RNBackgroundActions.stop).toHaveBeenCalledTimes(1);
    expect(TallyCueModule.setWifiLock.mock.calls.slice(-2)).toEqual([[true], [false]]);
  });

  it('rejects when Android never runs the service', async () => {
    Platform.OS = 'android';
    const handleError = jest.fn();
    createBackgroundTaskAdapter().startTask(DESCRIPTION).catch(handleError);
    await jest.advanceTimersByTimeAsync(5000);

    expect(handleError).toHaveBeenCalledWith(expect.objectContaining({code: 'timeout'}));
    expect(TallyCueModule.setWifiLock).not.toHaveBeenCalledWith(true);
  });
});
