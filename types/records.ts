import type {TallyLight} from './lights';
import type {Broadcast, PlatformAccount, TitleTemplate} from './platforms';
import type {SwitcherProtocol} from './switcher';
import type {Endpoint} from './transport';

export interface Switcher extends Endpoint {
  id: string;
  name: string;
  protocol: SwitcherProtocol;
  /** Empty after another switcher has taken the address, until this one is found again. */
  host: string;
  /** The product name that the device reported last. */
  model: string | null;
  /** The id that the device reported in its last session. */
  hardwareId: string | null;
  /** Stable id from the device's mDNS announcement. */
  uniqueId: string | null;
  /** False for a device that connected automatically. It receives no key until this is true. */
  isConfirmed: boolean;
  /** ISO 8601. */
  lastSeen: string | null;
}

export type DestinationKind = 'platform' | 'fixed' | 'perSession';

export interface Destination {
  id: string;
  label: string;
  kind: DestinationKind;
  accountId: string | null;
  /** Empty, with a `null` `keyRef`, for a per-session destination before its first capture. */
  serverUrl: string;
  keyRef: string | null;
  /** Result of `maskStreamKey`, so that the list needs no keychain reads. */
  maskedKey: string | null;
  /** True once a per-session key has been streamed with. */
  isKeyUsed: boolean;
  captureUrl: string | null;
  order: number;
}

/** The content of the database. Arrays are in insertion order. */
export interface StoredRecords {
  switchers: Switcher[];
  accounts: PlatformAccount[];
  destinations: Destination[];
  broadcasts: Broadcast[];
  templates: TitleTemplate[];
  lights: TallyLight[];
}
