import {createStore} from 'zustand/vanilla';
import type {ErrorCode} from '../../../types/errors';
import type {Destination, Switcher} from '../../../types/records';
import type {ReadonlyStore} from '../../../types/store';
import type {StreamSettings} from '../../../types/switcher';
import {AppError, getErrorCode} from '../../Helpers/appError';
import {isEncoderRunning} from '../../Helpers/switcherSnapshot';
import {runWithTimeout, throwIfAborted} from '../../Helpers/timing';
import type {CoreServices} from '../coreServices';
import type {DeviceServices} from '../devices/deviceServices';
import type {PlatformServices} from '../platforms/platformServices';
import type {BroadcastEndingService} from './broadcastEnding';
import type {BroadcastQuestion, BroadcastSteps} from './broadcastSteps';
import type {DestinationService} from './destinations';
import {
  rejectWhenEncoderChanges,
  requireEncoder,
  startEncoder,
  stopEncoder,
  waitUntilStreaming,
} from './encoderSteps';

/** Keeps a phone that was suspended during Go Live from continuing it much later. */
const START_TIMEOUT_MS = 5 * 60000;

/** What the user must settle before Go Live can continue. */
export type GoLiveQuestion =
  | {type: 'chooseDestination'}
  | {type: 'captureKey'; destination: Destination}
  | {type: 'reuseKey'; destination: Destination}
  | {type: 'confirmDevice'; destination: Destination; switcher: Switcher}
  | BroadcastQuestion;

export type GoLiveConsent = GoLiveQuestion['type'];

export interface StreamControlState {
  operation: 'starting' | 'stopping' | null;
  /** The failure of the last operation. */
  errorCode: ErrorCode | null;
}

export interface StreamControlService {
  store: ReadonlyStore<StreamControlState>;
  /** Resolves once the active encoder reports the destination's full URL and key. */
  sendDestination(destination: Destination, signal: AbortSignal): Promise<void>;
  /**
   * Resolves with an open question, having changed nothing on the device, or with `null` when the
   * attempt has ended. `consents` lists the questions that the user has answered with yes.
   * `destinationId` becomes the active destination first.
   */
  startStream(consents?: GoLiveConsent[], destinationId?: string): Promise<GoLiveQuestion | null>;
  /** Cancels a start in progress, stops the encoder, then ends its YouTube broadcast. */
  stopStream(): Promise<void>;
  dismissError(): void;
}

export function createStreamControlService(
  {
    lifecycle,
    activeEncoder,
    switchers,
    platformKeys,
  }: Pick<
    CoreServices & DeviceServices & PlatformServices,
    'lifecycle' | 'activeEncoder' | 'switchers' | 'platformKeys'
  >,
  destinations: DestinationService,
  broadcastSteps: BroadcastSteps,
  broadcastEnding: BroadcastEndingService,
): StreamControlService {
  const store = createStore<StreamControlState>(() => ({operation: null, errorCode: null}));
  let controller = new AbortController();

  /** Replaces the running operation, and reports a failure through `store`. */
  async function runOperation<Result>(
    operation: StreamControlState['operation'],
    runSteps: (signal: AbortSignal) => Promise<Result>,
  ): Promise<Result | null> {
    controller.abort();
    controller = new AbortController();
    const {signal} = controller;
    let errorCode: ErrorCode | null = null;
    store.setState({operation, errorCode});
    try {
      return await runSteps(signal);
    } catch (error) {
      errorCode = getErrorCode(error);
      return null;
    } finally {
      if (!signal.aborted) {
        store.setState({operation: null, errorCode: errorCode === 'cancelled' ? null : errorCode});
      }
    }
  }

  async function fetchStreamSettings(
    destination: Destination,
    signal: AbortSignal,
  ): Promise<StreamSettings> {
    return destinations.readStreamSettings(await platformKeys.refreshKey(destination, signal));
  }

  async function runStartSteps(
    consents: GoLiveConsent[],
    signal: AbortSignal,
  ): Promise<GoLiveQuestion | null> {
    const destination = destinations.getActiveDestination();
    if (!destination) {
      return {type: 'chooseDestination'};
    }
    const encoder = requireEncoder(activeEncoder.getState());
    const {switcher} = encoder;
    if (destination.kind === 'perSession' && !destination.keyRef) {
      return {type: 'captureKey', destination};
    }
    if (
      destination.kind === 'perSession' &&
      destination.isKeyUsed &&
      !consents.includes('reuseKey')
    ) {
      return {type: 'reuseKey', destination};
    }
    const broadcastQuestion = broadcastSteps.getQuestion(destination);
    if (broadcastQuestion && !consents.includes(broadcastQuestion.type)) {
      return broadcastQuestion;
    }
    if (!switcher.isConfirmed && !consents.includes('confirmDevice')) {
      return {type: 'confirmDevice', destination, switcher};
    }

    broadcastEnding.cancelEnding();
    await switchers.prepareForKey(switcher);
    const settings = await fetchStreamSettings(destination, signal);
    const broadcast = await broadcastSteps.prepareBroadcast(destination, signal);
    await startEncoder(encoder, settings, signal);
    await waitUntilStreaming(activeEncoder, signal);
    if (broadcast) {
      await broadcastSteps.startBroadcast(broadcast, signal);
    }
    return null;
  }

  lifecycle.registerTask(() => () => {
    controller.abort();
    store.setState(store.getInitialState());
  });

  lifecycle.registerTask(() =>
    activeEncoder.subscribe(({snapshot}) => {
      if (snapshot.stream?.state === 'idle' && store.getState().errorCode === 'stopNotSent') {
        store.setState({errorCode: null});
      }
    }),
  );

  return {
    store,
    async sendDestination(destination, signal) {
      const {switcher, connection} = requireEncoder(activeEncoder.getState());
      if (isEncoderRunning(connection.store.getState())) {
        throw new AppError('alreadyStreaming', `switcher ${switcher.id} is streaming`);
      }
      const settings = await fetchStreamSettings(destination, signal);
      await switchers.prepareForKey(switcher);
      throwIfAborted(signal);
      await connection.sendStreamSettings(settings);
      await destinations.selectDestination(destination.id);
    },
    startStream: async (consents = [], destinationId) =>
      store.getState().operation
        ? null
        : runOperation('starting', async signal => {
            if (destinationId) {
              await destinations.selectDestination(destinationId);
              throwIfAborted(signal);
            }
            return runWithTimeout(
              START_TIMEOUT_MS,
              stepSignal =>
                Promise.race([
                  runStartSteps(consents, stepSignal),
                  rejectWhenEncoderChanges(activeEncoder, stepSignal),
                ]),
              signal,
            );
          }),
    stopStream: () =>
      broadcastEnding.endEncoderBroadcast(
        runOperation('stopping', () => stopEncoder(activeEncoder.getState())),
      ),
    dismissError: () => store.setState({errorCode: null}),
  };
}
