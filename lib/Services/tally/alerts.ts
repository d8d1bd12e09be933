import {createStore} from 'zustand/vanilla';
import type {CueName, FeedbackAdapters, HapticName} from '../../../types/adapters/feedback';
import type {CallResult} from '../../../types/lights';
import type {ReadonlyStore, Unsubscribe} from '../../../types/store';
import {createMonotonicClock} from '../../Helpers/monotonicClock';
import {combineUnsubscribes} from '../../Helpers/subscriptions';
import {waitForDelay} from '../../Helpers/timing';
import type {CoreServices} from '../coreServices';
import type {LightServices} from '../lights/lightServices';
import type {TallyStatus} from './tallyStatus';
import {PULSES_BY_CUE} from './vibrationPatterns';

/** After opening the app or choosing an input, the user is assumed to watch for this long. */
const FIRST_REPORT_WINDOW_MS = 3000;
const MIN_CALL_CUE_INTERVAL_MS = 2000;
/** Length of the program cue on iOS. A call cue that started earlier would cut it off. */
const TALLY_CUE_DURATION_MS = 1000;
/** A light can answer within milliseconds, and haptics that close together are felt as one. */
const MIN_HAPTIC_INTERVAL_MS = 200;

const HAPTIC_BY_CALL_STATUS: Record<CallResult['status'], HapticName> = {
  confirmed: 'success',
  unconfirmed: 'warning',
  unreachable: 'error',
};

/** The only source of sound and vibration, with the screen on or locked. */
export interface AlertService {
  /** Counts the rate-limited call alerts, also while sound and vibration are off. */
  callAlertCount: ReadonlyStore<number>;
  /** Respects the sound and vibration preferences. */
  playCue(cueName: CueName): void;
  /** Plays a tick now, and the haptic of the result when `pendingResult` resolves. */
  playCallHaptics(pendingResult: Promise<CallResult>): Promise<void>;
}

/** An adapter's exception must reach neither the other adapter nor the socket's receive handler. */
function runIsolated(playFeedback: () => void): void {
  try {
    playFeedback();
  } catch {}
}

function hasSameSource(status: TallyStatus, previous: TallyStatus): boolean {
  return (['switcherId', 'inputId', 'isPaused'] as const).every(
    name => status[name] === previous[name],
  );
}

export function createAlertService({
  sound,
  vibration,
  callReceiver,
  lifecycle,
  phoneStatus,
  preferences,
  tallyStatus,
}: Pick<FeedbackAdapters, 'sound' | 'vibration'> &
  Pick<
    CoreServices & LightServices,
    'callReceiver' | 'lifecycle' | 'phoneStatus' | 'preferences'
  > & {
    tallyStatus: ReadonlyStore<TallyStatus>;
  }): AlertService {
  const getTimeMs = createMonotonicClock();
  const callAlertCount = createStore<number>(() => 0);
  let tallyCueEndMs = 0;

  function playCue(cueName: CueName): void {
    const {isSoundEnabled, isVibrationEnabled} = preferences.store.getState();
    if (isVibrationEnabled) {
      runIsolated(() => vibration.playVibration(PULSES_BY_CUE[cueName]));
    }
    if (isSoundEnabled) {
      runIsolated(() => sound.playSound(cueName));
    }
  }

  /** The first report of a source is no transition. It alerts only if nobody is watching. */
  function startTallyAlerts(): Unsubscribe {
    let silenceEndMs = getTimeMs() + FIRST_REPORT_WINDOW_MS;
    return tallyStatus.subscribe((status, previous) => {
      const {tallyState} = status;
      if (!hasSameSource(status, previous)) {
        silenceEndMs = tallyState === 'unknown' ? getTimeMs() + FIRST_REPORT_WINDOW_MS : 0;
      } else if (tallyState !== previous.tallyState) {
        if (getTimeMs() >= silenceEndMs || !phoneStatus.store.getState().isForeground) {
          tallyCueEndMs = getTimeMs() + TALLY_CUE_DURATION_MS;
          playCue(tallyState === 'unknown' ? 'lost' : tallyState);
        }
        silenceEndMs = 0;
      }
    });
  }

  function startCallAlerts(): Unsubscribe {
    // Set while a cue is deferred, and during the minimum interval after it.
    let timer: ReturnType<typeof setTimeout> | undefined;

    function playCallCue(): void {
      const remainingMs = tallyCueEndMs - getTimeMs();
      if (remainingMs > 0) {
        timer = setTimeout(playCallCue, remainingMs);
      } else if (callReceiver.store.getState().incomingCall) {
        timer = setTimeout(() => (timer = undefined), MIN_CALL_CUE_INTERVAL_MS);
        playCue('call');
        callAlertCount.setState(count => count + 1);
      } else {
        timer = undefined;
      }
    }

    const unsubscribe = callReceiver.store.subscribe(({incomingCall}, previous) => {
      if (!timer && incomingCall && incomingCall.callId !== previous.incomingCall?.callId) {
        playCallCue();
      }
    });
    return combineUnsubscribes([unsubscribe, () => clearTimeout(timer)]);
  }

  lifecycle.registerTask(() => combineUnsubscribes([startTallyAlerts(), startCallAlerts()]));

  return {
    callAlertCount,
    playCue,
    async playCallHaptics(pendingResult) {
      runIsolated(() => vibration.playHaptic('tick'));
      const [{status}] = await Promise.all([pendingResult, waitForDelay(MIN_HAPTIC_INTERVAL_MS)]);
      runIsolated(() => vibration.playHaptic(HAPTIC_BY_CALL_STATUS[status]));
    },
  };
}
