import {v4 as createUuid} from 'uuid';
import {createStore} from 'zustand/vanilla';
import type {LightOf} from '../../../types/lights';
import {AppError} from '../../Helpers/appError';
import {waitForState} from '../../Helpers/timing';
import {
  createCallMessageReader,
  decodeCallMessage,
  encodeCallMessage,
  RESEND_INTERVAL_MS,
  type CallMessage,
} from './callMessages';
import {CALL_DURATION_MS} from './flashing';
import {MAX_REPLY_BYTES, type DriverContext, type LightDriver} from './lightDriver';
import {openLightSocket} from './lightSocket';

type TallyCueLight = LightOf<'tallyCue'>;

/** Opens a socket and records the light's replies to `callId`. */
async function openExchange(light: TallyCueLight, callId: string, context: DriverContext) {
  const replies = createStore(() => ({isAcknowledged: false, isDismissed: false, isEnded: false}));
  const isTcp = light.socketType === 'tcp';
  let receivedByteCount = 0;

  function handleMessage(message: CallMessage | null): void {
    if (!message) {
      context.setLikelyCause('wrongProtocol');
    } else if (message.callId === callId && message.type === 'ACK') {
      replies.setState({isAcknowledged: true});
    } else if (message.callId === callId && message.type === 'DISMISSED') {
      replies.setState({isDismissed: true});
    }
  }

  const readChunk = createCallMessageReader(handleMessage);
  const socket = await openLightSocket(light, context, {
    onData(bytes) {
      receivedByteCount += bytes.length;
      if (receivedByteCount > MAX_REPLY_BYTES) {
        context.setLikelyCause('wrongProtocol');
        replies.setState({isEnded: true});
      } else if (isTcp) {
        readChunk(bytes);
      } else {
        handleMessage(decodeCallMessage(bytes));
      }
    },
    // A failed UDP send is repeated like a lost one.
    onFailure: () => isTcp && replies.setState({isEnded: true}),
  });
  return {socket, replies};
}

/** Resolves on `ACK` and leaves the socket open. Closes it before rejecting. */
async function deliverMessage(light: TallyCueLight, message: CallMessage, context: DriverContext) {
  const {socket, replies} = await openExchange(light, message.callId, context);
  const sendMessage = (): void => socket.sendData(encodeCallMessage(message));
  sendMessage();
  const resendTimer =
    light.socketType === 'udp' ? setInterval(sendMessage, RESEND_INTERVAL_MS) : undefined;
  try {
    const {isAcknowledged} = await waitForState(
      replies,
      state => state.isAcknowledged || state.isEnded,
      context.signal,
    );
    if (!isAcknowledged) {
      throw new AppError('networkFailure', `exchange ended before the ACK of ${message.type}`);
    }
    return {socket, replies};
  } catch (error) {
    socket.closeSocket();
    throw error;
  } finally {
    clearInterval(resendTimer);
  }
}

export const tallyCueDriver: LightDriver<TallyCueLight> = {
  async probeLight(light, context) {
    const {socket} = await deliverMessage(light, {type: 'PING', callId: createUuid()}, context);
    socket.closeSocket();
    return 'reachable';
  },

  async callLight(light, context) {
    const {dismissal, callerName = null} = context;
    const {socket, replies} = await deliverMessage(
      light,
      {type: 'CALL', callId: createUuid(), durationMs: CALL_DURATION_MS, callerName},
      context,
    );
    const closeSocket = (): void => socket.closeSocket();
    if (dismissal) {
      waitForState(replies, state => state.isDismissed || state.isEnded, dismissal.signal)
        .then(({isDismissed}) => isDismissed && dismissal.onDismissed())
        .then(closeSocket, closeSocket);
    } else {
      closeSocket();
    }
    return {status: 'confirmed'};
  },
};
