import {createStore} from 'zustand/vanilla';
import type {ErrorCode} from '../../../types/errors';
import type {Broadcast} from '../../../types/platforms';
import type {ReadonlyStore} from '../../../types/store';
import type {EncoderState} from '../../../types/switcher';
import {AppError, getErrorCode, ignoreError} from '../../Helpers/appError';
import {combineUnsubscribes, observeValue} from '../../Helpers/subscriptions';
import {runWithTimeout, waitForState} from '../../Helpers/timing';
import type {CoreServices} from '../coreServices';
import type {DeviceServices} from '../devices/deviceServices';
import type {PlatformServices} from '../platforms/platformServices';
import {createKeyMatcher, listBroadcastStatuses, needsBroadcastLookup} from './broadcastStatus';
import type {EncoderMonitorState} from './encoderMonitor';

/** Keeps a phone that was suspended during Stop from ending a show that has resumed since. */
const END_TIMEOUT_MS = 3 * 60000;

interface BroadcastEndingState {
  isEnding: boolean;
  /** The failure of the last attempt. */
  errorCode: ErrorCode | null;
}

/** The YouTube half of Stop. A failed attempt is repeated only on request, since the show may have resumed. */
export interface BroadcastEndingService {
  store: ReadonlyStore<BroadcastEndingState>;
  /** Once `encoderStop` resolves, ends the live broadcast whose key the encoder holds. */
  endEncoderBroadcast(encoderStop: Promise<unknown>): Promise<void>;
  endBroadcast(broadcast: Broadcast): Promise<void>;
  /** Also clears `errorCode`. */
  cancelEnding(): void;
}

export function createBroadcastEndingService(
  {
    records,
    lifecycle,
    activeEncoder,
    broadcasts,
  }: Pick<
    CoreServices & DeviceServices & PlatformServices,
    'records' | 'lifecycle' | 'activeEncoder' | 'broadcasts'
  >,
  encoderMonitor: ReadonlyStore<EncoderMonitorState>,
): BroadcastEndingService {
  const store = createStore<BroadcastEndingState>(() => ({isEnding: false, errorCode: null}));
  let controller = new AbortController();

  function cancelEnding(): void {
    controller.abort();
    store.setState(store.getInitialState());
  }

  async function waitForEncoderRestart(signal: AbortSignal): Promise<void> {
    const waitForEncoderState = (...states: EncoderState[]): Promise<unknown> =>
      waitForState(
        activeEncoder,
        ({snapshot: {stream}}) => !!stream && states.includes(stream.state),
        signal,
      );
    await waitForEncoderState('stopping', 'idle');
    await waitForEncoderState('connecting', 'streaming');
  }

  /** Gives up when the encoder restarts after `encoderStop`, as by its hardware button. */
  async function runEnding(
    runSteps: (signal: AbortSignal) => Promise<void>,
    encoderStop: Promise<unknown> = Promise.resolve(),
  ): Promise<void> {
    controller.abort();
    controller = new AbortController();
    const {signal} = controller;
    store.setState({isEnding: true, errorCode: null});
    const errorCode = await runWithTimeout(
      END_TIMEOUT_MS,
      stepSignal =>
        Promise.race([
          runSteps(stepSignal),
          encoderStop.then(() => waitForEncoderRestart(stepSignal)),
        ]),
      signal,
    ).then(() => null, getErrorCode);
    if (!signal.aborted) {
      store.setState({isEnding: false, errorCode});
    }
  }

  async function runStopSteps(encoderStop: Promise<unknown>, signal: AbortSignal): Promise<void> {
    const isEncoderKey = createKeyMatcher(activeEncoder.getState());
    const monitorState = await waitForState(
      encoderMonitor,
      state => !!state.heldDestinationIds,
      signal,
    );
    const statuses = listBroadcastStatuses(records.store.getState(), monitorState);
    await encoderStop;
    const lookupErrorCodes: ErrorCode[] = [];
    for (const status of statuses) {
      if (status.isKeyHeld && status.broadcast) {
        await broadcasts.completeBroadcast(status.broadcast, signal);
      }
      if (isEncoderKey && needsBroadcastLookup(status)) {
        const adopted = await broadcasts
          .adoptLiveBroadcast(status.account.id, isEncoderKey, signal)
          .catch(error => {
            lookupErrorCodes.push(getErrorCode(error));
          });
        if (adopted) {
          return broadcasts.completeBroadcast(adopted, signal);
        }
      }
    }
    if (lookupErrorCodes.length > 0) {
      throw new AppError('broadcastLookupFailed', `lookups failed with codes ${lookupErrorCodes}`);
    }
  }

  /** A broadcast that receives video again ends only through Stop, which asks first. */
  function findResumedBroadcastId(): string | undefined {
    const monitorState = encoderMonitor.getState();
    const isStreaming = activeEncoder.getState().snapshot.stream?.state === 'streaming';
    return isStreaming && !store.getState().isEnding
      ? listBroadcastStatuses(records.store.getState(), monitorState).find(
          ({broadcast, destination}) =>
            broadcast?.isEndPending && monitorState.heldDestinationIds?.includes(destination.id),
        )?.broadcast?.id
      : undefined;
  }

  lifecycle.registerTask(() =>
    combineUnsubscribes([
      observeValue(
        [records.store, activeEncoder, encoderMonitor, store],
        findResumedBroadcastId,
        id => {
          if (id) {
            broadcasts.clearEndPending(id).catch(ignoreError);
          }
        },
      ),
      cancelEnding,
    ]),
  );

  return {
    store,
    endEncoderBroadcast: encoderStop =>
      runEnding(signal => runStopSteps(encoderStop, signal), encoderStop),
    endBroadcast: broadcast => runEnding(signal => broadcasts.completeBroadcast(broadcast, signal)),
    cancelEnding,
  };
}
