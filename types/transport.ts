export interface Endpoint {
  host: string;
  port: number;
}

export interface UdpSocketOptions {
  /** Omitted: an ephemeral port. */
  localPort?: number;
  onDatagram(bytes: Uint8Array, sender: Endpoint): void;
  /** A send failed or the socket broke. The socket stays open until `closeSocket`. */
  onError(error: Error): void;
}

/**
 * Contract of every socket: no method throws, `closeSocket` is idempotent and flushes earlier
 * sends, a send after closing is dropped, and no handler runs after `closeSocket`.
 */
export interface ClosableSocket {
  closeSocket(): void;
}

export interface UdpSocket extends ClosableSocket {
  /** `target.host` is an IPv4 literal. */
  sendDatagram(bytes: Uint8Array, target: Endpoint): void;
}

/** A TCP connection (`Uint8Array` chunks) or a WebSocket (`string` frames). */
export interface StreamSocket<Data> extends ClosableSocket {
  sendData(data: Data): void;
}

/** Handlers can run before the caller has received the socket from the opening promise. */
export interface StreamHandlers<Data> {
  onData(data: Data): void;
  /** Runs once, when the peer closes the connection or it fails. */
  onClose(): void;
}

export interface StreamSocketOptions<Data> extends StreamHandlers<Data> {
  /** Aborts a pending connect and releases its socket. It has no effect on an open socket. */
  signal: AbortSignal;
}

export interface TcpSocketOptions extends StreamSocketOptions<Uint8Array> {
  /**
   * `closeSocket` discards unacknowledged data and resets the connection. Otherwise the system
   * retransmits that data after the close, and delivers it whenever the link returns.
   */
  resetsOnClose?: boolean;
}

export interface HttpRequest {
  method: 'GET' | 'POST' | 'DELETE';
  url: string;
  headers?: Record<string, string>;
  body?: string;
  /** A longer body rejects with `responseTooLarge`. */
  maxResponseBytes: number;
  signal: AbortSignal;
}

export interface HttpResponse {
  status: number;
  /** Names are lower case. */
  headers: Record<string, string>;
  body: string;
}

export interface HttpClient {
  /** Resolves for every HTTP status. */
  sendHttpRequest(request: HttpRequest): Promise<HttpResponse>;
}

/**
 * Transport promises reject with an `AppError`: `connectionRefused` where the system reports it,
 * `cancelled` after `signal` aborts, otherwise `networkFailure`. Messages hold no URL or payload.
 */
export interface SwitcherTransport {
  openUdpSocket(options: UdpSocketOptions): Promise<UdpSocket>;
  openTcpSocket(target: Endpoint, options: TcpSocketOptions): Promise<StreamSocket<Uint8Array>>;
}

export interface LightTransport extends SwitcherTransport, HttpClient {
  openWebSocket(url: string, options: StreamSocketOptions<string>): Promise<StreamSocket<string>>;
}
