import type {StreamSocket, StreamSocketOptions} from '../../../types/transport';
import {AppError} from '../../Helpers/appError';
import {waitForEvent} from '../../Helpers/timing';

interface StreamEvents<Data> {
  onOpen(): void;
  onData(data: Data): void;
  /** The peer closed the connection, or it failed. Repeated calls are ignored. */
  onEnd(error?: AppError): void;
}

/** Gives a library's socket the contract of `StreamSocket`. `connectSocket` starts connecting. */
export async function openStreamSocket<Data>(
  {signal, onData, onClose}: StreamSocketOptions<Data>,
  connectSocket: (events: StreamEvents<Data>) => StreamSocket<Data>,
): Promise<StreamSocket<Data>> {
  let state: 'connecting' | 'open' | 'closed' = 'connecting';
  let rawSocket: StreamSocket<Data> | undefined;

  function closeSocket(): void {
    if (state !== 'closed') {
      state = 'closed';
      rawSocket?.closeSocket();
    }
  }

  try {
    await waitForEvent<void>((resolve, reject) => {
      rawSocket = connectSocket({
        onOpen() {
          if (state === 'closed') {
            // Android ignores the closing of a WebSocket that is still connecting.
            rawSocket?.closeSocket();
          } else {
            state = 'open';
            resolve();
          }
        },
        onData: data => state !== 'closed' && onData(data),
        onEnd(error) {
          const wasOpen = state === 'open';
          state = 'closed';
          if (wasOpen) {
            onClose();
          } else {
            reject(error ?? new AppError('networkFailure', 'socket closed before it connected'));
          }
        },
      });
      return () => {};
    }, signal);
  } catch (error) {
    closeSocket();
    throw error;
  }

  return {sendData: data => state === 'open' && rawSocket?.sendData(data), closeSocket};
}
