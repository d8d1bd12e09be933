import {useStore} from 'zustand';
import {
  getBroadcastMismatch,
  listBroadcastStatuses,
  type BroadcastMismatch,
  type BroadcastStatus,
} from '../../../lib/Services/stream/broadcastStatus';
import {useActiveEncoder, useServices} from '../../App/servicesContext';

export function useBroadcastStatuses(): BroadcastStatus[] {
  const {records, encoderMonitor} = useServices();
  return listBroadcastStatuses(useStore(records.store), useStore(encoderMonitor));
}

/** The first YouTube account that has one of `mismatches`. */
export function useBroadcastMismatch(...mismatches: BroadcastMismatch[]): BroadcastStatus | null {
  const {encoderMonitor, broadcastReports} = useServices();
  const reports = useStore(broadcastReports);
  const isKeyKnown = useStore(encoderMonitor, state => !!state.heldDestinationIds);
  const encoderState = useActiveEncoder(({snapshot}) => snapshot.stream?.state ?? null);
  const hasMismatch = (status: BroadcastStatus) => {
    const mismatch = getBroadcastMismatch(status, isKeyKnown ? encoderState : null, reports);
    return mismatch && mismatches.includes(mismatch);
  };
  return useBroadcastStatuses().find(hasMismatch) ?? null;
}

/** True during Go Live and Stop, which pass through mismatches on their way. */
export function useIsStreamChanging(): boolean {
  const {streamControl, broadcastEnding} = useServices();
  const isEnding = useStore(broadcastEnding.store, state => state.isEnding);
  return useStore(streamControl.store, state => state.operation !== null) || isEnding;
}
