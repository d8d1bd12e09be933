import {createSocket} from 'node:dgram';
import {once} from 'node:events';
import {createServer as createHttpServer} from 'node:http';
import {createServer, type AddressInfo, type Server, type Socket} from 'node:net';
import {text} from 'node:stream/consumers';
import {WebSocketServer} from 'ws';
import {combineUnsubscribes} from '../../lib/Helpers/subscriptions';
import type {Unsubscribe} from '../../types/store';
import {createNetworkLink, type NetworkLink} from './networkLink';
import {wrapTcpSocket, wrapWebSocket} from './nodeStreams';
import type {SimulatorHandlers, SimulatorHost} from './simulatorHost';

export const LOOPBACK_ADDRESS = '127.0.0.1';

const MAX_BIND_ATTEMPTS = 5;

interface Listener {
  port: number;
  closeListener: Unsubscribe;
}

export interface LoopbackHost extends SimulatorHost {
  closeHost(): void;
}

async function listenUdp({handleDatagram}: SimulatorHandlers, port: number): Promise<Listener> {
  const socket = createSocket('udp4');
  let isOpen = true;
  const closeListener = (): void => {
    isOpen = false;
    socket.close();
  };
  socket.on('message', (bytes, sender) =>
    handleDatagram?.(bytes, {
      host: sender.address,
      port: sender.port,
      sendDatagram: reply => isOpen && socket.send(reply, sender.port, sender.address),
    }),
  );
  await once(socket.bind(port, LOOPBACK_ADDRESS), 'listening').catch(error => {
    closeListener();
    throw error;
  });
  return {port: socket.address().port, closeListener};
}

function createWebServer({handleHttpRequest, acceptWebSocket}: SimulatorHandlers): Server {
  const server = createHttpServer(async (request, response) => {
    const body = await text(request).catch(() => null);
    if (body !== null) {
      const reply = await handleHttpRequest?.({
        method: request.method ?? 'GET',
        path: request.url ?? '/',
        headers: request.headers as Record<string, string>,
        body,
        remoteHost: LOOPBACK_ADDRESS,
      });
      response.writeHead(reply?.status ?? 404, reply?.headers).end(reply?.body);
    }
  });
  if (acceptWebSocket) {
    const webSocketServer = new WebSocketServer({noServer: true});
    server.on('upgrade', (request, socket, head) =>
      webSocketServer.handleUpgrade(request, socket, head, webSocket =>
        wrapWebSocket(webSocket, acceptWebSocket),
      ),
    );
  }
  return server;
}

async function listenTcp(
  handlers: SimulatorHandlers,
  requestedPort: number,
  link: NetworkLink,
): Promise<Listener> {
  const {acceptTcpSocket} = handlers;
  const server = acceptTcpSocket
    ? createServer({noDelay: true}, socket => wrapTcpSocket(socket, acceptTcpSocket))
    : createWebServer(handlers);
  const sockets = new Set<Socket>();
  server.on('connection', socket => {
    sockets.add(socket.on('close', () => sockets.delete(socket)));
  });
  await once(server.listen(requestedPort, LOOPBACK_ADDRESS), 'listening');
  const {port} = server.address() as AddressInfo;

  // The kernel completes handshakes by itself, so an unplugged device must stop listening.
  const unsubscribe = link.subscribe(({isPlugged}, previous) => {
    if (acceptTcpSocket && isPlugged !== previous.isPlugged) {
      isPlugged ? server.listen(port, LOOPBACK_ADDRESS) : server.close();
    }
  });
  return {
    port,
    closeListener() {
      unsubscribe();
      server.close();
      sockets.forEach(socket => socket.destroy());
    },
  };
}

/** Binds TCP and UDP, as far as `handlers` use them, to the same port. */
async function listenOnPort(
  handlers: SimulatorHandlers,
  requestedPort: number,
  link: NetworkLink,
): Promise<Listener> {
  const listeners: Listener[] = [];
  const closeListener = (): void => listeners.splice(0).forEach(entry => entry.closeListener());
  try {
    if (handlers.acceptTcpSocket || handlers.handleHttpRequest || handlers.acceptWebSocket) {
      listeners.push(await listenTcp(handlers, requestedPort, link));
    }
    if (handlers.handleDatagram) {
      listeners.push(await listenUdp(handlers, listeners[0]?.port ?? requestedPort));
    }
  } catch (error) {
    closeListener();
    throw error;
  }
  return {port: listeners[0].port, closeListener};
}

/** Tests leave `usesPreferredPorts` false, so that parallel runs get separate ephemeral ports. */
export function createLoopbackHost(usesPreferredPorts = false): LoopbackHost {
  const unsubscribes: Unsubscribe[] = [];
  return {
    async mountSimulator(handlers, {preferredPort, link = createNetworkLink()}) {
      for (let attemptCount = 1; ; attemptCount++) {
        try {
          const requestedPort = usesPreferredPorts && attemptCount === 1 ? preferredPort : 0;
          const listener = await listenOnPort(link.applyLink(handlers), requestedPort, link);
          unsubscribes.push(listener.closeListener);
          return {
            host: LOOPBACK_ADDRESS,
            port: listener.port,
            link,
            unmountSimulator: listener.closeListener,
          };
        } catch (error) {
          if (attemptCount === MAX_BIND_ATTEMPTS) {
            throw error;
          }
        }
      }
    },
    closeHost: combineUnsubscribes(unsubscribes),
  };
}
