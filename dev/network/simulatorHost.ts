import type {Endpoint, HttpResponse, StreamHandlers, StreamSocket} from '../../types/transport';
import type {NetworkLink} from './networkLink';

export interface DatagramPeer extends Endpoint {
  sendDatagram(bytes: Uint8Array): void;
}

export interface ServerRequest {
  method: string;
  /** Path and query string. */
  path: string;
  /** Names are lower case. */
  headers: Record<string, string>;
  body: string;
  remoteHost: string;
}

interface ServerStreamHandlers<Data> extends StreamHandlers<Data> {
  /** Precedes `onClose` when the client resets the connection. In memory only. */
  onReset?(): void;
}

export type AcceptStream<Data> = (socket: StreamSocket<Data>) => ServerStreamHandlers<Data>;

/** What a simulator serves on one port. `acceptTcpSocket` excludes HTTP and WebSockets. */
export interface SimulatorHandlers {
  handleDatagram?(bytes: Uint8Array, peer: DatagramPeer): void;
  acceptTcpSocket?: AcceptStream<Uint8Array>;
  handleHttpRequest?(request: ServerRequest): HttpResponse | Promise<HttpResponse>;
  acceptWebSocket?: AcceptStream<string>;
}

export interface MountOptions {
  /** On loopback, another port is used when this one is busy. */
  preferredPort: number;
  /** In memory only; loopback always uses 127.0.0.1. */
  host?: string;
  /** Shared by the ports of one device. Omitted: a new, lossless link. */
  link?: NetworkLink;
}

export interface MountedSimulator extends Endpoint {
  link: NetworkLink;
  unmountSimulator(): void;
}

/** Serves simulators on loopback sockets or in memory. */
export interface SimulatorHost {
  mountSimulator(handlers: SimulatorHandlers, options: MountOptions): Promise<MountedSimulator>;
}
