import {useStore} from 'zustand';
import {findRow} from '../../../lib/Helpers/rows';
import type {Destination} from '../../../types/records';
import type {EncoderState} from '../../../types/switcher';
import {useActiveEncoder, usePreference, useRecords, useServices} from '../../App/servicesContext';
import {useBroadcastMismatch, useBroadcastStatuses} from './useBroadcastStatus';

export type StreamDisplayState = EncoderState | 'noDevice' | 'unknown' | 'noEncoder' | 'notLive';

export function useStreamDisplayState(): StreamDisplayState {
  const isNotLive = useBroadcastMismatch('notLive', 'unconfirmed') !== null;
  const hasYouTubeAccount = useBroadcastStatuses().length > 0;
  const isComparingKey = useHeldDestination() === undefined;
  const state = useActiveEncoder(({switcher, snapshot}) => {
    if (snapshot.connectionState !== 'connected') {
      return switcher ? 'unknown' : 'noDevice';
    }
    return snapshot.stream?.state ?? 'noEncoder';
  });
  if (state === 'streaming' && hasYouTubeAccount && isComparingKey) {
    return 'unknown';
  }
  return isNotLive ? 'notLive' : state;
}

/** The destination whose key the encoder holds: `null` for an unknown one, `undefined` while checking. */
export function useHeldDestination(): Destination | null | undefined {
  const heldIds = useStore(useServices().encoderMonitor, state => state.heldDestinationIds);
  const activeId = usePreference('activeDestinationId');
  const heldId = heldIds?.find(id => id === activeId) ?? heldIds?.[0];
  return useRecords(records => (heldIds ? findRow(records.destinations, heldId) : undefined));
}
