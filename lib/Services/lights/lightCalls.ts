import {createStore} from 'zustand/vanilla';
import type {CallContext, CallProgress, CallResult} from '../../../types/lights';
import type {ReadonlyStore} from '../../../types/store';
import {DISMISSAL_TIMEOUT_MS} from '../../Apis/lights/callMessages';
import {findRow} from '../../Helpers/rows';
import type {DiscoveryService} from '../discovery';
import type {LifecycleService} from '../lifecycle';
import {callTallyLight} from '../lightCall';
import type {RecordService} from '../records';
import {findAnnouncementAt, resolveLight} from './lightDiscovery';
import {sharePendingResult} from './pendingResults';

const SUCCESS_DISPLAY_MS = 6000;
const FAILURE_DISPLAY_MS = 15000;

interface LightCallState {
  /** The last key is that of the latest change. */
  progressByLightId: Record<string, CallProgress>;
}

export interface LightCallService {
  /** A result removes itself after a few seconds. */
  store: ReadonlyStore<LightCallState>;
  /** Never rejects. */
  callLight(lightId: string): Promise<CallResult>;
}

interface TrackedCall {
  /** Aborting ends the wait for `DISMISSED`. */
  controller: AbortController;
  displayTimer?: ReturnType<typeof setTimeout>;
  dismissalTimer?: ReturnType<typeof setTimeout>;
}

export function createLightCallService({
  records,
  discovery,
  lifecycle,
  getCallContext,
}: {
  records: RecordService;
  discovery: DiscoveryService;
  lifecycle: LifecycleService;
  getCallContext(): CallContext;
}): LightCallService {
  const store = createStore<LightCallState>(() => ({progressByLightId: {}}));
  const latestCalls = new Map<string, TrackedCall>();

  function setProgress(lightId: string, progress: CallProgress | null): void {
    const progressByLightId = {...store.getState().progressByLightId};
    delete progressByLightId[lightId];
    if (progress) {
      progressByLightId[lightId] = progress;
    }
    store.setState({progressByLightId});
  }

  function releaseCall(call?: TrackedCall): void {
    call?.controller.abort();
    clearTimeout(call?.displayTimer);
    clearTimeout(call?.dismissalTimer);
  }

  function showOutcome(lightId: string, call: TrackedCall, progress: CallProgress): void {
    const isFailure = progress.status === 'unreachable' || progress.status === 'notSeen';
    call.displayTimer = setTimeout(
      () => setProgress(lightId, null),
      isFailure ? FAILURE_DISPLAY_MS : SUCCESS_DISPLAY_MS,
    );
    setProgress(lightId, progress);
  }

  function finishCall(lightId: string, call: TrackedCall, progress: CallProgress): void {
    releaseCall(call);
    showOutcome(lightId, call, progress);
  }

  async function callLight(lightId: string): Promise<CallResult> {
    const savedLight = findRow(records.store.getState().lights, lightId);
    const {announcements} = discovery.store.getState();
    const light = savedLight && resolveLight(savedLight, announcements);
    const call: TrackedCall = {controller: new AbortController()};
    const {signal} = call.controller;
    releaseCall(latestCalls.get(lightId));
    latestCalls.set(lightId, call);

    const onDismissed = (): void => finishCall(lightId, call, {status: 'seen'});
    // Started before the store changes, so that no subscriber delays the first packet.
    const pendingResult =
      light && callTallyLight(light, {...getCallContext(), dismissal: {signal, onDismissed}});
    setProgress(lightId, {status: 'calling'});
    const result: CallResult = (await pendingResult) ?? {
      status: 'unreachable',
      cause: savedLight ? 'addressReassigned' : 'noAnswer',
    };

    if (signal.aborted) {
      return result;
    }
    if (result.status !== 'confirmed' || light?.protocol !== 'tallyCue') {
      finishCall(lightId, call, result);
    } else if (findAnnouncementAt(light, announcements)?.txt.dismiss === '1') {
      call.dismissalTimer = setTimeout(
        () => finishCall(lightId, call, {status: 'notSeen'}),
        DISMISSAL_TIMEOUT_MS,
      );
      setProgress(lightId, result);
    } else {
      // Any light may send `DISMISSED`, but its absence means nothing unless it was announced.
      call.dismissalTimer = setTimeout(() => releaseCall(call), DISMISSAL_TIMEOUT_MS);
      showOutcome(lightId, call, result);
    }
    return result;
  }

  lifecycle.registerTask(() => () => {
    latestCalls.forEach(call => releaseCall(call));
    latestCalls.clear();
    store.setState({progressByLightId: {}});
  });

  // A second press before the result must not abort the dismissal wait of the call that it joins.
  const pendingResults = new Map<string, Promise<CallResult>>();
  return {
    store,
    callLight: lightId => sharePendingResult(pendingResults, lightId, () => callLight(lightId)),
  };
}
