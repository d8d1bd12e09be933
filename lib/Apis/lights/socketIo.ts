import {Buffer} from 'buffer';
import {z} from 'zod';
import {createStore} from 'zustand/vanilla';
import type {Endpoint} from '../../../types/transport';
import {AppError} from '../../Helpers/appError';
import {waitForState} from '../../Helpers/timing';
import {MAX_REPLY_BYTES, parseReply, UnreachableError, type DriverContext} from './lightDriver';

const OPEN_FRAME = '0';
const CONNECT_FRAME = '40';
const EVENT_FRAME = '42';

export interface SocketIoSession {
  emitEvent(...event: string[]): void;
  /** Emits `event`, and resolves with the argument of the next event named `replyName`. */
  requestEvent<Reply>(event: string[], replyName: string, schema: z.ZodType<Reply>): Promise<Reply>;
}

function getFrameError(frame: string): Error | null {
  if (!/^[0-6]/.test(frame) || Buffer.byteLength(frame) > MAX_REPLY_BYTES) {
    return new UnreachableError('wrongProtocol', 'frame is oversized or not an Engine.IO packet');
  }
  // Tally Arbiter emits `error` when a role check fails.
  return frame.startsWith(`${EVENT_FRAME}["error"`)
    ? new UnreachableError('wrongLogin', 'server emitted an error event')
    : null;
}

/**
 * Runs `operation` on a Socket.IO 4 connection and closes it. The session ends long before the
 * server's first ping, so it sends no pong.
 */
export async function runSocketIoSession<Result>(
  {host, port}: Endpoint,
  {transport, signal}: DriverContext,
  operation: (session: SocketIoSession) => Promise<Result>,
): Promise<Result> {
  const received = createStore<{frame: string; error: Error | null}>(() => ({
    frame: '',
    error: null,
  }));
  const recordFrame = (frame: string, error: Error | null): void =>
    received.setState(previous => (previous.error ? previous : {frame, error}));
  const socket = await transport.openWebSocket(
    `ws://${host}:${port}/socket.io/?EIO=4&transport=websocket`,
    {
      signal,
      onData: frame => recordFrame(frame, getFrameError(frame)),
      onClose: () => recordFrame('', new AppError('networkFailure', 'server closed the WebSocket')),
    },
  );

  async function waitForFrame(prefix: string): Promise<string> {
    const {frame, error} = await waitForState(
      received,
      state => state.error !== null || state.frame.startsWith(prefix),
      signal,
    );
    if (error) {
      throw error;
    }
    return frame;
  }

  const emitEvent = (...event: string[]): void =>
    socket.sendData(EVENT_FRAME + JSON.stringify(event));

  try {
    await waitForFrame(OPEN_FRAME);
    socket.sendData(CONNECT_FRAME);
    await waitForFrame(CONNECT_FRAME);
    return await operation({
      emitEvent,
      async requestEvent(event, replyName, schema) {
        received.setState({frame: ''});
        emitEvent(...event);
        const frame = await waitForFrame(`${EVENT_FRAME}["${replyName}"`);
        return parseReply(frame.slice(EVENT_FRAME.length), z.tuple([z.string(), schema]))[1];
      },
    });
  } finally {
    socket.closeSocket();
  }
}
