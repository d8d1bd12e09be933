import {
  DEFAULT_CALL_PORT,
  type LightProtocol,
  type SocketType,
  type TallyLight,
  type TslVersion,
} from '../../../types/lights';
import {DEFAULT_HTTP_USERNAME} from '../../Apis/lights/http';
import {DEFAULT_ARBITER_USERNAME} from '../../Apis/lights/tallyArbiter';

export {detectHttpPreset, PRESET_PATHS} from '../../Apis/lights/httpPresets';

/** The fields of all protocols, so that changing the protocol loses no input. */
export interface LightFormValues {
  protocol: LightProtocol;
  name: string;
  host: string;
  port: string;
  input: number | null;
  socketType: SocketType;
  callPath: string;
  endPath: string;
  deviceId: string;
  username: string;
  password: string;
  version: TslVersion;
  displayAddress: string;
  programTally: 1 | 2;
}

export const DEFAULT_PORTS: Record<LightProtocol, number> = {
  tallyCue: DEFAULT_CALL_PORT,
  wled: 80,
  tallyArbiter: 4455,
  // TSL defines none. This is the default of Bitfocus Companion.
  tsl: 40001,
  http: 80,
};

export const LIGHT_PROTOCOLS = Object.keys(DEFAULT_PORTS) as LightProtocol[];

/** An empty `username` means these. */
export const DEFAULT_USERNAMES = {
  http: DEFAULT_HTTP_USERNAME,
  tallyArbiter: DEFAULT_ARBITER_USERNAME,
};

export const EMPTY_LIGHT_FORM: LightFormValues = {
  protocol: 'tallyCue',
  name: '',
  host: '',
  port: String(DEFAULT_PORTS.tallyCue),
  input: null,
  socketType: 'udp',
  callPath: '',
  endPath: '',
  deviceId: '',
  username: '',
  password: '',
  version: '3.1',
  displayAddress: '1',
  programTally: 1,
};

/** Fields that `light` lacks keep their defaults. */
export function getLightFormValues(light: Partial<TallyLight>): LightFormValues {
  const fields = Object.entries(light).filter(
    ([name, value]) => name in EMPTY_LIGHT_FORM && value !== undefined,
  );
  const values = {...EMPTY_LIGHT_FORM, ...Object.fromEntries(fields)};
  return {...values, port: String(values.port), displayAddress: String(values.displayAddress)};
}
