import type {ReadonlyStore, Unsubscribe} from '../../../types/store';
import {ignoreError} from '../../Helpers/appError';
import {isBroadcastOpen} from '../../Helpers/broadcasts';
import {observeValue} from '../../Helpers/subscriptions';
import {isEncoderRunning} from '../../Helpers/switcherSnapshot';
import {waitForDelay, waitForState} from '../../Helpers/timing';
import type {CoreServices} from '../coreServices';
import type {DeviceServices} from '../devices/deviceServices';
import {POLL_INTERVAL_MS} from '../platforms/broadcastReports';
import type {PlatformServices} from '../platforms/platformServices';
import type {BroadcastEndingService} from './broadcastEnding';
import {createKeyMatcher, listBroadcastStatuses, needsBroadcastLookup} from './broadcastStatus';
import type {EncoderMonitorState} from './encoderMonitor';
import type {StreamControlService} from './streamControl';

/** While encoder and broadcast disagree, another phone or YouTube Studio may be mid-transition. */
const FOLLOW_UP_DELAYS_MS = [2000, 4000, 8000, 16000, 60000];

type MonitorDependencies = Pick<
  CoreServices & DeviceServices & PlatformServices,
  'records' | 'phoneStatus' | 'activeEncoder' | 'broadcasts'
> & {
  encoderMonitor: ReadonlyStore<EncoderMonitorState>;
  streamControl: StreamControlService;
  broadcastEnding: BroadcastEndingService;
};

/** Keeps the stored broadcasts equal to YouTube's, at launch and whenever the encoder changes. */
export function startBroadcastMonitor({
  records,
  phoneStatus,
  activeEncoder,
  broadcasts,
  encoderMonitor,
  streamControl,
  broadcastEnding,
}: MonitorDependencies): Unsubscribe {
  /** Kept while the link is lost, so that a reconnection costs no request. */
  let lastEncoder = {isRunning: false, maskedKey: null as string | null};

  async function adoptLiveBroadcasts(isRunning: boolean, signal: AbortSignal): Promise<void> {
    const monitorState = await waitForState(
      encoderMonitor,
      state => !!state.heldDestinationIds,
      signal,
    );
    const isEncoderKey = createKeyMatcher(activeEncoder.getState());
    for (const status of listBroadcastStatuses(records.store.getState(), monitorState)) {
      // An idle encoder's key does not override the broadcast that the user chose.
      if (isEncoderKey && needsBroadcastLookup(status) && (isRunning || !status.broadcast)) {
        await broadcasts
          .adoptLiveBroadcast(status.account.id, isEncoderKey, signal)
          .catch(ignoreError);
      }
    }
  }

  async function pollBroadcasts(isRunning: boolean, signal: AbortSignal): Promise<void> {
    for (let pollIndex = 0; ; pollIndex++) {
      for (const row of records.store.getState().broadcasts) {
        if (pollIndex === 0 ? isBroadcastOpen(row) : row.state === 'live') {
          await broadcasts.refreshBroadcast(row, signal).catch(ignoreError);
        }
      }
      if (isRunning && !hasLiveBroadcast()) {
        // After a suspension, the timer fires before the encoder has reconnected.
        await waitForState(activeEncoder, ({snapshot}) => snapshot.stream !== null, signal);
      }
      await adoptLiveBroadcasts(isRunning, signal);
      if (!isRunning && !hasLiveBroadcast()) {
        return;
      }
      const followUpDelayMs =
        isRunning === hasLiveBroadcast() ? null : FOLLOW_UP_DELAYS_MS[pollIndex];
      await waitForDelay(followUpDelayMs ?? POLL_INTERVAL_MS, signal);
    }
  }

  function hasLiveBroadcast(): boolean {
    return records.store.getState().broadcasts.some(row => row.state === 'live');
  }

  return observeValue(
    [records.store, phoneStatus.store, activeEncoder, streamControl.store, broadcastEnding.store],
    () => {
      const {snapshot} = activeEncoder.getState();
      if (snapshot.stream) {
        lastEncoder = {isRunning: isEncoderRunning(snapshot), maskedKey: snapshot.stream.maskedKey};
      }
      const accountCount = records.store
        .getState()
        .accounts.filter(
          ({platform, status}) => platform === 'youtube' && status === 'connected',
        ).length;
      const isBusy =
        streamControl.store.getState().operation || broadcastEnding.store.getState().isEnding;
      const canPoll = accountCount > 0 && phoneStatus.store.getState().hasInternet && !isBusy;
      return {...lastEncoder, accountCount, canPoll, isLive: hasLiveBroadcast()};
    },
    ({canPoll, isRunning}) => {
      if (canPoll) {
        const controller = new AbortController();
        pollBroadcasts(isRunning, controller.signal).catch(ignoreError);
        return () => controller.abort();
      }
    },
  );
}
