import type {StreamSocket} from '../../../types/transport';
import {AppError} from '../../Helpers/appError';
import {runWithTimeout} from '../../Helpers/timing';
import {COMMAND_TIMEOUT_MS, type SessionOptions} from '../switcherSession';
import {createBlockDecoder, encodeBlock, type Block} from './blockCodec';

const ATTEMPT_TIMEOUT_MS = 2000;

interface PresenterChannelOptions
  extends Pick<SessionOptions, 'target' | 'transport' | 'onActivity' | 'onEnd'> {
  onBlocks(blocks: Block[]): void;
}

export interface PresenterChannel {
  /**
   * Resolves `true` on `ACK` and `false` on `NACK`. Replies carry no request id, so the caller must
   * wait for one request before it sends the next, and a missing reply ends the channel.
   */
  sendRequest(block: Block): Promise<boolean>;
  closeChannel(): void;
}

export function openPresenterChannel(options: PresenterChannelOptions): PresenterChannel {
  const decodeChunk = createBlockDecoder();
  const controller = new AbortController();
  const {signal} = controller;
  const attemptTimer = setTimeout(endChannel, ATTEMPT_TIMEOUT_MS);
  let socket: StreamSocket<Uint8Array> | null = null;
  let resolveRequest: ((isAcknowledged: boolean) => void) | null = null;
  let hasAnswered = false;
  /** Data that arrives before the transport has handed over `socket`. */
  const earlyChunks: Uint8Array[] = [];

  function closeChannel(): void {
    clearTimeout(attemptTimer);
    controller.abort();
    socket?.closeSocket();
  }

  function endChannel(): void {
    if (!signal.aborted) {
      closeChannel();
      options.onEnd({reason: hasAnswered ? 'failed' : 'unanswered'});
    }
  }

  function handleChunk(chunk: Uint8Array): void {
    if (signal.aborted) {
      return;
    }
    hasAnswered = true;
    clearTimeout(attemptTimer);
    const blocks = decodeChunk(chunk);
    if (!blocks) {
      return endChannel();
    }
    const reply = blocks.find(({header}) => header === 'ACK' || header === 'NACK');
    if (reply) {
      resolveRequest?.(reply.header === 'ACK');
    }
    options.onActivity();
    if (!signal.aborted) {
      options.onBlocks(blocks);
    }
  }

  function sendRequest(block: Block): Promise<boolean> {
    const exchangeBlock = (): Promise<boolean> =>
      new Promise(resolve => {
        resolveRequest = resolve;
        socket?.sendData(encodeBlock(block));
      });
    return runWithTimeout(COMMAND_TIMEOUT_MS, exchangeBlock, signal).catch(() => {
      endChannel();
      throw new AppError('notConfirmed', `session ended before the reply to ${block.header}`);
    });
  }

  options.transport
    .openTcpSocket(options.target, {
      signal,
      resetsOnClose: true,
      onData: chunk => (socket ? handleChunk(chunk) : earlyChunks.push(chunk)),
      onClose: endChannel,
    })
    .then(openedSocket => {
      socket = openedSocket;
      signal.aborted ? socket.closeSocket() : earlyChunks.splice(0).forEach(handleChunk);
    }, endChannel);

  return {sendRequest, closeChannel};
}
