import TcpSockets from 'react-native-tcp-socket';
import type {Endpoint, StreamSocket, TcpSocketOptions} from '../../../types/transport';
import {AppError} from '../../Helpers/appError';
import {createSendTracker} from './sendTracker';
import {openStreamSocket} from './streamSocket';

/** Frees Android's connecting thread if `signal` never aborts. iOS takes whole seconds. */
const CONNECT_TIMEOUT_MS = 10000;

/** The library's errors have no code; both systems put the POSIX error text in the message. */
function toTransportError({message}: Error): AppError {
  const isRefused = /ECONNREFUSED|Connection refused/.test(message);
  return new AppError(isRefused ? 'connectionRefused' : 'networkFailure', 'TCP socket failed');
}

export function openTcpSocket(
  {host, port}: Endpoint,
  {resetsOnClose = false, ...options}: TcpSocketOptions,
): Promise<StreamSocket<Uint8Array>> {
  const connectOptions = {host, port, resetsOnClose, connectTimeout: CONNECT_TIMEOUT_MS};
  return openStreamSocket(options, ({onOpen, onData, onEnd}) => {
    const socket = TcpSockets.connect(connectOptions, () => {
      // On Android, a call for a destroyed socket throws in Java and ends the process.
      if (!socket.destroyed) {
        socket.setNoDelay(true);
        onOpen();
      }
    });
    socket.on('data', bytes => onData(new Uint8Array(bytes as Uint8Array)));
    // The library releases the native socket itself on each of these events.
    socket.on('error', error => onEnd(toTransportError(error)));
    socket.on('end', () => onEnd());
    socket.on('close', () => onEnd());

    const sendTracker = createSendTracker(() => socket.destroy());
    return {
      sendData: bytes => socket.write(bytes, undefined, sendTracker.trackSend()),
      closeSocket: sendTracker.closeAfterSends,
    };
  });
}
