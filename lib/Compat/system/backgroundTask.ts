import {Platform} from 'react-native';
import BackgroundService from 'react-native-background-actions';
import {LIGHT_COLORS} from '../../../styles/colors';
import type {BackgroundTaskAdapter} from '../../../types/adapters/system';
import {createSerialQueue} from '../../Helpers/serialQueue';
import {runWithTimeout} from '../../Helpers/timing';
import {tallyCueModule} from '../tallyCueModule';

const START_TIMEOUT_MS = 5000;

/** Resolves when the service runs its task. `start` resolves even if Android refuses the service. */
function startService(taskTitle: string, taskDesc: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const runUntilStopped = (): Promise<void> => {
      resolve();
      return new Promise(() => {});
    };
    BackgroundService.start(runUntilStopped, {
      taskName: 'LockedTally',
      taskTitle,
      taskDesc,
      taskIcon: {name: 'ic_notification', type: 'drawable'},
      color: LIGHT_COLORS.brand,
      foregroundServiceType: ['connectedDevice'],
    }).catch(reject);
  });
}

async function stopService(): Promise<void> {
  tallyCueModule.setWifiLock(false);
  await BackgroundService.stop();
}

function createForegroundService(): BackgroundTaskAdapter {
  // Android ends a process that stops its service before the service has entered the foreground.
  const enqueueTask = createSerialQueue();
  return {
    startTask: ({title, body}) =>
      enqueueTask(async () => {
        // A second `start` would leave the first headless task running for ever.
        await stopService();
        try {
          await runWithTimeout(START_TIMEOUT_MS, () => startService(title, body));
          tallyCueModule.setWifiLock(true);
        } catch (error) {
          await stopService();
          throw error;
        }
      }),
    stopTask: () => enqueueTask(stopService),
  };
}

/** On iOS the library gives only about 30 s, so the `audio` background mode is used instead. */
export function createBackgroundTaskAdapter(): BackgroundTaskAdapter {
  return Platform.OS === 'android'
    ? createForegroundService()
    : {
        startTask: () => tallyCueModule.startBackgroundAudio(),
        stopTask: () => tallyCueModule.stopBackgroundAudio(),
      };
}
