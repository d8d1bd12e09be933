import type {LiveActivityAdapter} from '../../../types/adapters/feedback';
import {ignoreError} from '../../Helpers/appError';
import {createSerialQueue} from '../../Helpers/serialQueue';
import {tallyCueModule} from '../tallyCueModule';

const REPEAT_DELAY_MS = 1000;

/**
 * iOS silently drops a change from a process that runs only for background audio. The native module
 * holds a background task for 2 s from each call, but that task is granted asynchronously, so each
 * change is sent a second time.
 */
export function createLiveActivityAdapter(): LiveActivityAdapter {
  const enqueueTask = createSerialQueue();
  let latestChange: (() => Promise<void>) | null = null;

  function sendChange(change: () => Promise<void>): Promise<void> {
    latestChange = change;
    const sendIfLatest = (): Promise<void> =>
      enqueueTask(async () => (change === latestChange ? change() : undefined));
    setTimeout(() => sendIfLatest().catch(ignoreError), REPEAT_DELAY_MS);
    return sendIfLatest();
  }

  return {
    startActivity(content) {
      latestChange = null;
      return enqueueTask(() => tallyCueModule.startActivity(content));
    },
    updateActivity: content => sendChange(() => tallyCueModule.updateActivity(content)),
    endActivity: () => sendChange(() => tallyCueModule.endActivity()),
  };
}
