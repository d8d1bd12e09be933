import {createStore} from 'zustand/vanilla';
import type {ErrorCode} from '../../../types/errors';
import type {Destination, Switcher} from '../../../types/records';
import type {ReadonlyStore} from '../../../types/store';
import {getErrorCode} from '../../Helpers/appError';
import {throwIfAborted} from '../../Helpers/timing';
import type {CoreServices} from '../coreServices';
import {sendConfirmedCommand} from '../devices/confirmedCommand';
import type {DeviceServices} from '../devices/deviceServices';
import type {DestinationService} from './destinations';
import {requireEncoder, startEncoder, waitUntilStreaming} from './encoderSteps';

/** What the user must settle before Go Live can continue. */
export type GoLiveQuestion =
  | {type: 'chooseDestination'}
  | {type: 'captureKey'; destination: Destination}
  | {type: 'reuseKey'; destination: Destination}
  | {type: 'confirmDevice'; destination: Destination; switcher: Switcher};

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
   */
  startStream(consents?: GoLiveConsent[]): Promise<GoLiveQuestion | null>;
  /** Also cancels a start in progress. */
  stopStream(): Promise<void>;
  dismissError(): void;
}

export function createStreamControlService(
  {
    lifecycle,
    activeEncoder,
    switchers,
  }: Pick<CoreServices & DeviceServices, 'lifecycle' | 'activeEncoder' | 'switchers'>,
  destinations: DestinationService,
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
    if (!switcher.isConfirmed && !consents.includes('confirmDevice')) {
      return {type: 'confirmDevice', destination, switcher};
    }

    await switchers.confirmSwitcher(switcher.id);
    await startEncoder(encoder, await destinations.readStreamSettings(destination), signal);
    await waitUntilStreaming(activeEncoder, switcher.id, signal);
    return null;
  }

  lifecycle.registerTask(() => () => {
    controller.abort();
    store.setState(store.getInitialState());
  });

  return {
    store,
    async sendDestination(destination, signal) {
      const {switcher, connection} = requireEncoder(activeEncoder.getState());
      const settings = await destinations.readStreamSettings(destination);
      await switchers.confirmSwitcher(switcher.id);
      throwIfAborted(signal);
      await connection.sendStreamSettings(settings);
      await destinations.selectDestination(destination.id);
    },
    startStream: async (consents = []) =>
      store.getState().operation
        ? null
        : runOperation('starting', signal => runStartSteps(consents, signal)),
    async stopStream() {
      await runOperation('stopping', () =>
        sendConfirmedCommand(activeEncoder.getState().connection, {type: 'stopStreaming'}),
      );
    },
    dismissError: () => store.setState({errorCode: null}),
  };
}
