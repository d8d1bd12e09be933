import {createSocket} from 'node:dgram';
import {once} from 'node:events';
import {connect} from 'node:net';
import WebSocket from 'ws';
import {AppError} from '../lib/Helpers/appError';
import type {HttpRequest, HttpResponse, LightTransport} from '../types/transport';
import {wrapTcpSocket, wrapWebSocket} from './network/nodeStreams';

function toTransportError(error: unknown, signal?: AbortSignal): AppError {
  if (error instanceof AppError) {
    return error;
  }
  if (signal?.aborted) {
    return new AppError('cancelled', 'signal was aborted');
  }
  const {code, cause} = error as {code?: string; cause?: {code?: string}};
  const systemCode = code ?? cause?.code;
  return new AppError(
    systemCode === 'ECONNREFUSED' ? 'connectionRefused' : 'networkFailure',
    `network operation failed with code ${systemCode}`,
  );
}

async function fetchResponse({url, maxResponseBytes, ...init}: HttpRequest): Promise<HttpResponse> {
  // A redirect could lead to a host that the bridge has not checked.
  const response = await fetch(url, {...init, redirect: 'manual'});
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    if (byteCount > maxResponseBytes) {
      throw new AppError('responseTooLarge', `body exceeds maxResponseBytes ${maxResponseBytes}`);
    }
    chunks.push(chunk);
  }
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    body: Buffer.concat(chunks).toString(),
  };
}

/** `bindAddress` restricts UDP sockets to one interface. */
export function createNodeTransport(bindAddress?: string): LightTransport {
  return {
    async openUdpSocket({localPort = 0, onDatagram, onError}) {
      const socket = createSocket('udp4');
      try {
        await once(socket.bind(localPort, bindAddress), 'listening');
      } catch (error) {
        socket.close();
        throw toTransportError(error);
      }
      let isOpen = true;
      const reportError = (error: unknown): void => {
        if (error && isOpen) {
          onError(toTransportError(error));
        }
      };
      socket.on('error', reportError);
      socket.on('message', (bytes, {address, port}) => onDatagram(bytes, {host: address, port}));
      return {
        sendDatagram(bytes, {host, port}) {
          if (isOpen) {
            socket.send(bytes, port, host, reportError);
          }
        },
        closeSocket() {
          if (isOpen) {
            isOpen = false;
            socket.removeAllListeners('message');
            // `send` hands its datagram to the kernel on the next tick.
            setImmediate(() => socket.close());
          }
        },
      };
    },

    async openTcpSocket({host, port}, {signal, resetsOnClose, ...handlers}) {
      const socket = connect({host, port, noDelay: true});
      try {
        await once(socket, 'connect', {signal});
      } catch (error) {
        socket.destroy();
        throw toTransportError(error, signal);
      }
      return wrapTcpSocket(socket, () => handlers, resetsOnClose);
    },

    async openWebSocket(url, {signal, onData, onClose}) {
      const webSocket = new WebSocket(url);
      let hasOpened = false;
      // Wrapped before it opens, since the first frame can arrive with the upgrade response.
      const socket = wrapWebSocket(webSocket, () => ({
        onData,
        onClose: () => hasOpened && onClose(),
      }));
      try {
        await once(webSocket, 'open', {signal});
      } catch (error) {
        socket.closeSocket();
        throw toTransportError(error, signal);
      }
      hasOpened = true;
      return socket;
    },

    sendHttpRequest: request =>
      fetchResponse(request).catch(error => {
        throw toTransportError(error, request.signal);
      }),
  };
}
