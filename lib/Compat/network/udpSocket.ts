import dgram from 'react-native-udp';
import type {UdpSocket, UdpSocketOptions} from '../../../types/transport';
import {AppError} from '../../Helpers/appError';
import {createSendTracker} from './sendTracker';

export async function openUdpSocket({
  localPort = 0,
  onDatagram,
  onError,
}: UdpSocketOptions): Promise<UdpSocket> {
  const socket = dgram.createSocket({type: 'udp4'});
  const sendTracker = createSendTracker(() => socket.close());
  let isOpen = true;

  socket.on('message', (bytes: Uint8Array, sender: {address: string; port: number}) => {
    if (isOpen) {
      // Copied, because the library's `Buffer` has a `slice` that shares memory.
      onDatagram(new Uint8Array(bytes), {host: sender.address, port: sender.port});
    }
  });

  try {
    await new Promise((resolve, reject) => {
      // Stays attached: an `error` event without a listener throws.
      socket.on('error', reject);
      socket.once('listening', resolve);
      socket.bind(localPort);
    });
  } catch {
    socket.close();
    throw new AppError('networkFailure', `UDP bind to localPort ${localPort} failed`);
  }

  return {
    sendDatagram(bytes, {host, port}) {
      if (!isOpen) {
        return;
      }
      const completeSend = sendTracker.trackSend();
      socket.send(bytes, undefined, undefined, port, host, error => {
        completeSend();
        if (error && isOpen) {
          onError(new AppError('networkFailure', `UDP send failed: ${error.message}`));
        }
      });
    },
    closeSocket() {
      if (isOpen) {
        isOpen = false;
        sendTracker.closeAfterSends();
      }
    },
  };
}
