import {createStore} from 'zustand/vanilla';
import type {Destination} from '../../../types/records';
import type {ReadonlyStore, Unsubscribe} from '../../../types/store';
import {ignoreError} from '../../Helpers/appError';
import {combineUnsubscribes, observeValue} from '../../Helpers/subscriptions';
import {isEncoderRunning} from '../../Helpers/switcherSnapshot';
import type {CoreServices} from '../coreServices';
import type {DeviceServices} from '../devices/deviceServices';
import type {DestinationService} from './destinations';

const CONNECTING_TIMEOUT_MS = 20000;

/** The cache is empty while the uplink keeps up, apart from short bursts. */
export const CACHE_WARNING_PERCENT = 20;

export interface EncoderMonitorState {
  /** The destinations whose full URL and key the encoder reports; `null` during the comparison. */
  heldDestinationIds: string[] | null;
  /** The result of the last comparison with this encoder connected. */
  lastHeldDestinationIds: string[];
  hasConnectingTimedOut: boolean;
}

/** Derives its state from the device alone, so it also covers the hardware button and other phones. */
export function createEncoderMonitor(
  {
    records,
    lifecycle,
    activeEncoder,
  }: Pick<CoreServices & DeviceServices, 'records' | 'lifecycle' | 'activeEncoder'>,
  destinations: DestinationService,
): ReadonlyStore<EncoderMonitorState> {
  const store = createStore<EncoderMonitorState>(() => ({
    heldDestinationIds: [],
    lastHeldDestinationIds: [],
    hasConnectingTimedOut: false,
  }));

  /** The masked key narrows the search, so that a long list costs few keychain reads. */
  function listCandidates(): Destination[] {
    const maskedKey = activeEncoder.getState().snapshot.stream?.maskedKey;
    return maskedKey
      ? records.store.getState().destinations.filter(row => row.maskedKey === maskedKey)
      : [];
  }

  function getComparisonInputs(): unknown[] {
    const {connection, snapshot} = activeEncoder.getState();
    const candidateFields = listCandidates().flatMap(({keyRef, serverUrl}) => [keyRef, serverUrl]);
    return [connection, snapshot.stream?.settingsRevision, ...candidateFields];
  }

  function startComparison(): Unsubscribe {
    const {connection, snapshot} = activeEncoder.getState();
    let isCurrent = true;
    store.setState({heldDestinationIds: null});
    Promise.all(
      listCandidates().map(async destination => {
        const settings = await destinations.readStreamSettings(destination).catch(ignoreError);
        return settings && connection?.hasStreamSettings(settings) ? [destination.id] : [];
      }),
    ).then(results => {
      const ids = results.flat();
      if (isCurrent) {
        store.setState({
          heldDestinationIds: ids,
          ...(snapshot.stream && {lastHeldDestinationIds: ids}),
        });
      }
    });
    return () => {
      isCurrent = false;
    };
  }

  function listStreamingDestinations(): Destination[] {
    return isEncoderRunning(activeEncoder.getState().snapshot)
      ? listCandidates().filter(({id}) => store.getState().heldDestinationIds?.includes(id))
      : [];
  }

  function startConnectingTimer(): Unsubscribe {
    const timer = setTimeout(
      () => store.setState({hasConnectingTimedOut: true}),
      CONNECTING_TIMEOUT_MS,
    );
    return () => {
      clearTimeout(timer);
      store.setState({hasConnectingTimedOut: false});
    };
  }

  lifecycle.registerTask(() =>
    combineUnsubscribes([
      observeValue(
        [activeEncoder],
        () => activeEncoder.getState().switcher?.id,
        () => store.setState({lastHeldDestinationIds: []}),
      ),
      observeValue([activeEncoder, records.store], getComparisonInputs, startComparison),
      observeValue([activeEncoder, store], listStreamingDestinations, rows =>
        rows.forEach(row => destinations.markKeyUsed(row).catch(ignoreError)),
      ),
      observeValue(
        [activeEncoder],
        () => activeEncoder.getState().snapshot.stream?.state === 'connecting',
        isConnecting => (isConnecting ? startConnectingTimer() : undefined),
      ),
    ]),
  );

  return store;
}
