import {v4 as createUuid} from 'uuid';
import {createStore} from 'zustand/vanilla';
import type {NetworkAdapters} from '../../../types/adapters/network';
import type {IncomingCall} from '../../../types/lights';
import type {ReadonlyStore, Unsubscribe} from '../../../types/store';
import type {Endpoint} from '../../../types/transport';
import {
  DISMISSAL_TIMEOUT_MS,
  RESEND_INTERVAL_MS,
  type CallMessage,
} from '../../Apis/lights/callMessages';
import {ignoreError} from '../../Helpers/appError';
import {combineUnsubscribes, observeValue} from '../../Helpers/subscriptions';
import {waitForDelay} from '../../Helpers/timing';
import {truncateUtf8} from '../../Helpers/utf8';
import type {CoreServices} from '../coreServices';
import {startCallListener, type CallListener} from './callListener';

const MAX_REMEMBERED_CALLS = 128;
const MAX_CALLER_NAME_COUNT = 3;
const DISMISSED_COPY_COUNT = 3;
const MAX_INSTANCE_NAME_BYTES = 63;
const DEFAULT_INSTANCE_NAME = 'TallyCue';

interface CallReceiverState {
  /** `failed`: the port cannot be opened. The receiver keeps trying. */
  status: 'off' | 'listening' | 'failed';
  /** The latest call, until it is dismissed. Each new `callId` gives a new object. */
  incomingCall: IncomingCall | null;
}

export interface CallReceiverService {
  store: ReadonlyStore<CallReceiverState>;
  /** Clears `incomingCall` and sends `DISMISSED` to each of its callers that is still waiting. */
  dismissCall(): void;
}

interface ReceivedCall {
  sender: Endpoint;
  callerName: string | null;
  /** Epoch milliseconds until which the sender waits for `DISMISSED`; 0 once that was sent. */
  dismissalDeadline: number;
}

export function createCallReceiverService({
  transport,
  mdns,
  config,
  preferences,
  lifecycle,
  phoneStatus,
}: Pick<NetworkAdapters, 'transport' | 'mdns'> &
  Pick<CoreServices, 'config' | 'preferences' | 'lifecycle' | 'phoneStatus'>): CallReceiverService {
  const store = createStore<CallReceiverState>(() => ({status: 'off', incomingCall: null}));
  const callsById = new Map<string, ReceivedCall>();
  let listener: CallListener | null = null;

  const getCallerNames = (): string[] => store.getState().incomingCall?.callerNames ?? [];

  function recordCall(callId: string, callerName: string | null, sender: Endpoint): void {
    const dismissalDeadline = Date.now() + DISMISSAL_TIMEOUT_MS;
    callsById.set(callId, {sender, callerName, dismissalDeadline});
    if (callsById.size > MAX_REMEMBERED_CALLS) {
      const [oldestCallId] = callsById.keys();
      callsById.delete(oldestCallId);
    }
    const names = new Set(callerName ? [callerName, ...getCallerNames()] : getCallerNames());
    const callerNames = [...names].slice(0, MAX_CALLER_NAME_COUNT);
    store.setState({incomingCall: {callId, callerNames}});
  }

  function handleMessage(message: CallMessage, sender: Endpoint): void {
    const {type, callId} = message;
    // Without the background task, Android still delivers datagrams but stops the alerts' timers.
    if (
      !phoneStatus.store.getState().isForeground &&
      !preferences.store.getState().isLockedTallyEnabled
    ) {
      return;
    }
    if (type === 'CALL' && !callsById.has(callId)) {
      recordCall(callId, message.callerName, sender);
    }
    if (type === 'CALL' || type === 'PING') {
      listener?.sendMessage({type: 'ACK', callId}, sender);
    }
  }

  async function sendDismissals(): Promise<void> {
    const waitingCalls = [...callsById].filter(
      ([, {callerName, dismissalDeadline}]) =>
        dismissalDeadline > Date.now() && (!callerName || getCallerNames().includes(callerName)),
    );
    for (let copyIndex = 0; copyIndex < DISMISSED_COPY_COUNT; copyIndex++) {
      for (const [callId, call] of waitingCalls) {
        call.dismissalDeadline = 0;
        listener?.sendMessage({type: 'DISMISSED', callId}, call.sender);
      }
      await waitForDelay(RESEND_INTERVAL_MS);
    }
  }

  function announcePhone(): Unsubscribe {
    const phoneId = preferences.store.getState().phoneId ?? createUuid();
    if (phoneId !== preferences.store.getState().phoneId) {
      // After a failed write, the id is valid until receiving stops.
      preferences.updatePreferences({phoneId}).catch(ignoreError);
    }
    return observeValue(
      [store, preferences.store],
      () => ({
        isListening: store.getState().status === 'listening',
        name: preferences.store.getState().phoneName || DEFAULT_INSTANCE_NAME,
        id: preferences.store.getState().phoneId ?? phoneId,
      }),
      ({isListening, name, id}) =>
        isListening
          ? mdns.publishService({
              serviceType: '_tallycue._udp',
              instanceName: truncateUtf8(name, MAX_INSTANCE_NAME_BYTES),
              port: config.callPort,
              txt: {id, dismiss: '1'},
            })
          : undefined,
    );
  }

  function startReceiving(): Unsubscribe {
    listener = startCallListener({
      transport,
      localPort: config.callPort,
      onMessage: handleMessage,
      onStatus: status => store.setState({status}),
    });
    let stopAnnouncing = announcePhone();
    return combineUnsubscribes([
      // A suspension or a denied permission ends the socket and the announcement without an event.
      phoneStatus.subscribeToNetworkResume(() => {
        listener?.reopenSocket();
        stopAnnouncing();
        stopAnnouncing = announcePhone();
      }),
      () => stopAnnouncing(),
      listener.closeSocket,
      () => callsById.clear(),
      () => store.setState({status: 'off', incomingCall: null}),
    ]);
  }

  lifecycle.registerTask(() =>
    observeValue(
      [preferences.store],
      () => preferences.store.getState().isReceivingCalls,
      isReceivingCalls => (isReceivingCalls ? startReceiving() : undefined),
    ),
  );

  return {
    store,
    dismissCall() {
      sendDismissals();
      store.setState({incomingCall: null});
    },
  };
}
