import {decode, encode, ExtensionCodec} from '@msgpack/msgpack';
import {AppError} from '../../lib/Helpers/appError';
import type {MdnsService, MdnsServiceType} from '../../types/adapters/network';
import type {KeychainAdapter, PreferencesAdapter, SqlDatabase} from '../../types/adapters/storage';
import type {AppConfig} from '../../types/config';
import type {ErrorCode} from '../../types/errors';
import type {Endpoint, HttpRequest, HttpResponse} from '../../types/transport';

export const BRIDGE_PATH = '/bridge';

/** The page chooses each `handleId`. `releaseHandle` closes or aborts what it names. */
export interface NetworkFunctions {
  openUdpSocket(handleId: number, localPort: number): Promise<void>;
  sendDatagram(handleId: number, bytes: Uint8Array, target: Endpoint): void;
  openTcpSocket(handleId: number, target: Endpoint, resetsOnClose?: boolean): Promise<void>;
  openWebSocket(handleId: number, url: string): Promise<void>;
  sendData(handleId: number, data: Uint8Array | string): void;
  sendHttpRequest(handleId: number, request: Omit<HttpRequest, 'signal'>): Promise<HttpResponse>;
  browseServices(handleId: number, serviceType: MdnsServiceType): void;
  announceService(handleId: number, service: MdnsService): void;
  releaseHandle(handleId: number): void;
}

export interface ServerFunctions
  extends NetworkFunctions,
    SqlDatabase,
    KeychainAdapter,
    PreferencesAdapter {
  getConfig(): Promise<AppConfig>;
  runPanelControl(cardTitle: string, controlLabel: string): void;
}

export interface PageFunctions {
  callHandler(handleId: number, handlerName: string, handlerArguments: unknown[]): void;
  setPanelCards(cardsJson: string): void;
}

const extensionCodec = new ExtensionCodec();
extensionCodec.register({
  type: 0,
  encode: value =>
    value instanceof Error
      ? encode([value.message, value instanceof AppError ? value.code : null])
      : null,
  decode(bytes) {
    const [message, code] = decode(bytes) as [string, ErrorCode | null];
    return code ? new AppError(code, message) : new Error(message);
  },
});

export const BRIDGE_CODEC = {
  serialize: (message: unknown): Uint8Array =>
    encode(message, {extensionCodec, ignoreUndefined: true}),
  deserialize: (bytes: ArrayBuffer): unknown => decode(bytes, {extensionCodec}),
};
