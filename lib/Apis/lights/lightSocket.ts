import type {SocketType} from '../../../types/lights';
import type {Endpoint, StreamSocket} from '../../../types/transport';
import {AppError} from '../../Helpers/appError';
import type {DriverContext} from './lightDriver';

interface LightSocketHandlers {
  onData?(bytes: Uint8Array): void;
  /** The TCP connection closed, or a UDP send failed. */
  onFailure?(): void;
}

/** Opens a TCP connection, or a UDP socket that exchanges datagrams with `host` only. */
export async function openLightSocket(
  {host, port, socketType}: Endpoint & {socketType: SocketType},
  {transport, signal}: DriverContext,
  {onData = () => {}, onFailure = () => {}}: LightSocketHandlers = {},
): Promise<StreamSocket<Uint8Array>> {
  async function openDatagramSocket(): Promise<StreamSocket<Uint8Array>> {
    const udpSocket = await transport.openUdpSocket({
      onDatagram: (bytes, sender) => sender.host === host && onData(bytes),
      onError: onFailure,
    });
    return {
      sendData: bytes => udpSocket.sendDatagram(bytes, {host, port}),
      closeSocket: () => udpSocket.closeSocket(),
    };
  }

  const socket = await (socketType === 'udp'
    ? openDatagramSocket()
    : transport.openTcpSocket({host, port}, {signal, onData, onClose: onFailure}));
  if (signal.aborted) {
    socket.closeSocket();
    throw new AppError('cancelled', 'signal was aborted while the socket was opening');
  }
  return socket;
}
