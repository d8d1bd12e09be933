import {isIPv4} from 'node:net';
import {AppError} from '../../lib/Helpers/appError';
import type {ClosableSocket, StreamSocket, UdpSocket} from '../../types/transport';
import {LOOPBACK_ADDRESS} from '../network/loopbackHost';
import type {MdnsRegistry} from '../network/mdnsRegistry';
import {createNodeTransport} from '../nodeTransport';
import type {NetworkFunctions, PageFunctions} from './bridgeProtocol';

type BridgedSocket = ClosableSocket & Partial<UdpSocket & StreamSocket<Uint8Array | string>>;

interface Handle {
  controller: AbortController;
  socket?: BridgedSocket;
}

/** Returns the error for a target that the bridge refuses, or `null`. */
export function getTargetError(host: string, allowsLan: boolean): AppError | null {
  return allowsLan || host === 'localhost' || (isIPv4(host) && host.startsWith('127.'))
    ? null
    : new AppError('networkFailure', `host ${host} is outside loopback, and --lan is not set`);
}

/** Opens Node sockets on behalf of one page. */
export function createNetworkFunctions(
  mdns: MdnsRegistry,
  allowsLan: boolean,
  callHandler: PageFunctions['callHandler'],
): {functions: NetworkFunctions; releaseAllHandles(): void} {
  const transport = createNodeTransport(allowsLan ? undefined : LOOPBACK_ADDRESS);
  const handles = new Map<number, Handle>();

  function checkTarget(host: string): void {
    const error = getTargetError(host, allowsLan);
    if (error) {
      throw error;
    }
  }

  function createHandle(handleId: number): Handle {
    const handle = {controller: new AbortController()};
    handles.set(handleId, handle);
    return handle;
  }

  function releaseHandle(handleId: number): void {
    handles.get(handleId)?.controller.abort();
    handles.get(handleId)?.socket?.closeSocket();
    handles.delete(handleId);
  }

  function forwardHandlers<Name extends string>(handleId: number, ...handlerNames: Name[]) {
    return Object.fromEntries(
      handlerNames.map(name => [name, (...args: unknown[]) => callHandler(handleId, name, args)]),
    ) as Record<Name, (...args: unknown[]) => void>;
  }

  async function openSocket(
    handleId: number,
    open: (signal: AbortSignal) => Promise<BridgedSocket>,
  ): Promise<void> {
    const handle = createHandle(handleId);
    handle.socket = await open(handle.controller.signal);
    if (handle.controller.signal.aborted) {
      handle.socket.closeSocket();
    }
  }

  return {
    releaseAllHandles: () => [...handles.keys()].forEach(releaseHandle),
    functions: {
      releaseHandle,
      openUdpSocket: (handleId, localPort) =>
        openSocket(handleId, () =>
          transport.openUdpSocket({
            localPort,
            ...forwardHandlers(handleId, 'onDatagram', 'onError'),
          }),
        ),
      sendDatagram(handleId, bytes, target) {
        const error = getTargetError(target.host, allowsLan);
        if (error) {
          callHandler(handleId, 'onError', [error]);
        } else {
          handles.get(handleId)?.socket?.sendDatagram?.(bytes, target);
        }
      },
      openTcpSocket(handleId, target, resetsOnClose) {
        checkTarget(target.host);
        const handlers = forwardHandlers(handleId, 'onData', 'onClose');
        return openSocket(handleId, signal =>
          transport.openTcpSocket(target, {signal, resetsOnClose, ...handlers}),
        );
      },
      openWebSocket(handleId, url) {
        checkTarget(new URL(url).hostname);
        const handlers = forwardHandlers(handleId, 'onData', 'onClose');
        return openSocket(handleId, signal => transport.openWebSocket(url, {signal, ...handlers}));
      },
      sendData: (handleId, data) => handles.get(handleId)?.socket?.sendData?.(data),
      sendHttpRequest(handleId, request) {
        checkTarget(new URL(request.url).hostname);
        const {signal} = createHandle(handleId).controller;
        return transport.sendHttpRequest({...request, signal});
      },
      browseServices(handleId, serviceType) {
        const handlers = forwardHandlers(handleId, 'onResolved', 'onRemoved');
        createHandle(handleId).socket = {closeSocket: mdns.browseServices(serviceType, handlers)};
      },
      announceService(handleId, service) {
        createHandle(handleId).socket = {closeSocket: mdns.announceService(service)};
      },
    },
  };
}
