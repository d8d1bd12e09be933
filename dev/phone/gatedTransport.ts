import {AppError} from '../../lib/Helpers/appError';
import type {LightTransport, StreamSocket, StreamSocketOptions} from '../../types/transport';
import type {PhoneState, PhoneStore} from './phoneState';

/** A locked phone suspends an app that has no background task. */
export function canReachLocalNetwork(state: PhoneState): boolean {
  const isSuspended = state.isLocked && !state.isBackgroundTaskRunning;
  return state.hasWifi && state.allowsLocalNetwork && !isSuspended;
}

/** Applies the phone's conditions to `transport`. URLs under `internetOrigin` need the internet. */
export function createGatedTransport(
  transport: LightTransport,
  store: PhoneStore,
  internetOrigin: string,
): LightTransport {
  const isLocalNetworkUp = (): boolean => canReachLocalNetwork(store.getState());

  function checkRoute(isReachable: boolean): void {
    if (!isReachable) {
      throw new AppError('networkFailure', 'the simulated phone has no route to the target');
    }
  }

  async function openStream<Data>(
    options: StreamSocketOptions<Data>,
    openSocket: (gatedOptions: StreamSocketOptions<Data>) => Promise<StreamSocket<Data>>,
  ): Promise<StreamSocket<Data>> {
    checkRoute(isLocalNetworkUp());
    // A stream that has lost data never recovers.
    let isIntact = true;
    const canPassData = (): boolean => (isIntact &&= isLocalNetworkUp());
    const socket = await openSocket({
      ...options,
      onData: data => canPassData() && options.onData(data),
    });
    return {...socket, sendData: data => canPassData() && socket.sendData(data)};
  }

  return {
    async openUdpSocket(options) {
      const socket = await transport.openUdpSocket({
        ...options,
        onDatagram: (bytes, sender) => isLocalNetworkUp() && options.onDatagram(bytes, sender),
      });
      return {
        ...socket,
        sendDatagram: (bytes, target) => isLocalNetworkUp() && socket.sendDatagram(bytes, target),
      };
    },
    openTcpSocket: (target, options) =>
      openStream(options, gatedOptions => transport.openTcpSocket(target, gatedOptions)),
    openWebSocket: (url, options) =>
      openStream(options, gatedOptions => transport.openWebSocket(url, gatedOptions)),
    async sendHttpRequest(request) {
      const isInternetUrl = new URL(request.url).origin === internetOrigin;
      checkRoute(isInternetUrl ? store.getState().hasInternet : isLocalNetworkUp());
      return transport.sendHttpRequest(request);
    },
  };
}
