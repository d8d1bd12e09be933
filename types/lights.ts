import type {Endpoint} from './transport';

export const DEFAULT_CALL_PORT = 9921;

export type SocketType = 'udp' | 'tcp';

export type LightProtocolOptions =
  | {protocol: 'tallyCue'; socketType: SocketType}
  | {protocol: 'wled'}
  | {protocol: 'http'; callPath: string; endPath?: string; passwordRef?: string}
  | {protocol: 'tallyArbiter'; deviceId: string; username?: string; passwordRef?: string}
  | {protocol: 'tsl'; version: '3.1' | '5.0'; socketType: SocketType; displayAddress: number};

export type LightProtocol = LightProtocolOptions['protocol'];

export type TallyLight = Endpoint &
  LightProtocolOptions & {
    id: string;
    name: string;
    /** Id of the assigned switcher input; `null` for a light without one, such as a director's. */
    input: number | null;
    /** Stable id from the light's mDNS announcement. */
    uniqueId?: string | null;
  };

export type UnreachableCause = 'noAnswer' | 'refused' | 'wrongLogin' | 'wrongProtocol';

export type CallResult =
  | {status: 'confirmed'}
  | {status: 'unconfirmed'}
  | {status: 'unreachable'; cause: UnreachableCause};

/** `seen` and `notSeen` follow `confirmed` when the light is a phone. */
export type CallProgress = CallResult | {status: 'calling' | 'seen' | 'notSeen'};

/** `unverifiable`: the protocol never answers. */
export type Reachability = 'checking' | 'reachable' | 'unreachable' | 'unverifiable';

export interface IncomingCall {
  callId: string;
  callerName: string | null;
}
