import type {EventEmitter} from 'node:events';
import type {Socket} from 'node:net';
import type WebSocket from 'ws';
import {ignoreError} from '../../lib/Helpers/appError';
import type {StreamSocket} from '../../types/transport';
import type {AcceptStream} from './simulatorHost';

function wrapStream<Data>(
  emitter: EventEmitter,
  dataEvent: string,
  decodeData: (bytes: Buffer) => Data,
  rawSocket: StreamSocket<Data>,
  acceptStream: AcceptStream<Data>,
): StreamSocket<Data> {
  let isOpen = true;
  const closeOnce = (onClosed: () => void): void => {
    if (isOpen) {
      isOpen = false;
      onClosed();
    }
  };
  const socket: StreamSocket<Data> = {
    sendData: data => isOpen && rawSocket.sendData(data),
    closeSocket: () => closeOnce(rawSocket.closeSocket),
  };
  const handlers = acceptStream(socket);
  emitter.on(dataEvent, (bytes: Buffer) => isOpen && handlers.onData(decodeData(bytes)));
  // Node emits `close` after every `error`.
  emitter.on('error', ignoreError);
  emitter.on('close', () => closeOnce(() => handlers.onClose()));
  return socket;
}

export function wrapTcpSocket(
  socket: Socket,
  acceptStream: AcceptStream<Uint8Array>,
  resetsOnClose = false,
): StreamSocket<Uint8Array> {
  return wrapStream<Uint8Array>(
    socket,
    'data',
    bytes => bytes,
    {
      sendData: data => socket.write(data),
      closeSocket: () => (resetsOnClose ? socket.resetAndDestroy() : socket.destroySoon()),
    },
    acceptStream,
  );
}

export function wrapWebSocket(
  socket: WebSocket,
  acceptStream: AcceptStream<string>,
): StreamSocket<string> {
  const closeSocket = (): void => {
    socket.close();
    // `close` alone would wait 30 s for the close frame of a peer that no longer answers.
    setImmediate(() => socket.terminate());
  };
  return wrapStream(
    socket,
    'message',
    String,
    {sendData: data => socket.send(data), closeSocket},
    acceptStream,
  );
}
