import {z} from 'zod';
import type {HttpPreset, LightOf} from '../../../types/lights';
import {parseJson} from '../../Helpers/json';
import {parseReply, UnreachableError} from './lightDriver';

type HttpPaths = Pick<LightOf<'http'>, 'callPath' | 'endPath'>;

/** Resolves with the body of a 2xx response. */
export type RequestPath = (path: string) => Promise<string>;

/** How a call that has started ends: by the light's own timer, or by a request from the phone. */
type CallEnding = {durationMs: number} | {endPath: string} | null;

/** What one kind of HTTP light needs beyond a 2xx status. */
interface HttpDialect {
  /** Omitted when the light has no known read-only request. */
  readState?(paths: HttpPaths, requestPath: RequestPath): Promise<unknown>;
  startCall(paths: HttpPaths, requestPath: RequestPath): Promise<CallEnding>;
}

export const TASMOTA_PATH_PREFIX = '/cm?';

export const PRESET_PATHS: Record<HttpPreset, Required<HttpPaths>> = {
  tallyMa: {callPath: '/OPCOLOR?HEX=ffffff', endPath: '/OPCOLOR?HEX=000000'},
  tasmota: {callPath: '/cm?cmnd=TimedPower1%204000%2Cblink', endPath: ''},
  shelly: {callPath: '/rpc/Switch.Set?id=0&on=true&toggle_after=2', endPath: ''},
  custom: {callPath: '', endPath: ''},
};

/** Both patterns capture the relay index and the duration. */
const TASMOTA_CALL = /^\/cm\?(?:.*&)?cmnd=TimedPower(\d*)%20(\d{1,5})(?:%2C|,)blink(?:&|$)/i;
const SHELLY_CALL = /^\/rpc\/Switch\.Set\?id=(\d+)&on=true&toggle_after=(\d{1,2}(?:\.\d+)?)$/;

const tasmotaErrorSchema = z.object({
  Command: z.string().optional(),
  WARNING: z.string().optional(),
});
const shellyStatusSchema = z.object({output: z.boolean(), timer_duration: z.number().optional()});

/** A light stores only its paths, so they also identify the preset. */
export function detectHttpPreset({callPath, endPath}: HttpPaths): HttpPreset {
  if (endPath) {
    return callPath.startsWith('/OPCOLOR?') ? 'tallyMa' : 'custom';
  }
  if (TASMOTA_CALL.test(callPath)) {
    return 'tasmota';
  }
  return SHELLY_CALL.test(callPath) ? 'shelly' : 'custom';
}

/** Tasmota reports an unknown command, and in old versions a wrong login, with status 200. */
function checkTasmotaReply(body: string): void {
  const {Command, WARNING} = parseReply(body, tasmotaErrorSchema);
  if (Command || WARNING) {
    throw new UnreachableError(WARNING ? 'wrongLogin' : 'wrongProtocol', 'Tasmota rejected cmnd');
  }
}

/** The key is `POWER` on a device with one relay. */
function parseTasmotaPower(body: string, relayIndex: string): unknown {
  checkTasmotaReply(body);
  const reply = parseReply(body, z.record(z.string(), z.unknown()));
  const power = reply[`POWER${relayIndex || 1}`] ?? reply.POWER;
  if (power === undefined) {
    throw new UnreachableError('wrongProtocol', `reply has no POWER${relayIndex} key`);
  }
  return power;
}

const tasmotaDialect: HttpDialect = {
  async readState({callPath}, requestPath) {
    const [, relayIndex] = TASMOTA_CALL.exec(callPath)!;
    return parseTasmotaPower(await requestPath(`/cm?cmnd=Power${relayIndex}`), relayIndex);
  },
  async startCall({callPath}, requestPath) {
    const [, relayIndex, duration] = TASMOTA_CALL.exec(callPath)!;
    const timedBody = await requestPath(callPath);
    // `TimedPower` exists from 13.4. `Power 3` starts a 20 s blink; `Power 4` ends and restores it.
    const isTimed = parseJson(timedBody, tasmotaErrorSchema)?.Command !== 'Unknown';
    const body = isTimed ? timedBody : await requestPath(`/cm?cmnd=Power${relayIndex}%203`);
    if (parseTasmotaPower(body, relayIndex) !== 'Blink ON') {
      throw new UnreachableError('notShown', `POWER${relayIndex} is not "Blink ON"`);
    }
    return isTimed ? {durationMs: Number(duration)} : {endPath: `/cm?cmnd=Power${relayIndex}%204`};
  },
};

async function readShellyStatus(
  {callPath}: HttpPaths,
  requestPath: RequestPath,
): Promise<z.infer<typeof shellyStatusSchema>> {
  const [, switchId] = SHELLY_CALL.exec(callPath)!;
  return parseReply(await requestPath(`/rpc/Switch.GetStatus?id=${switchId}`), shellyStatusSchema);
}

const shellyDialect: HttpDialect = {
  readState: readShellyStatus,
  async startCall(paths, requestPath) {
    const durationSeconds = Number(SHELLY_CALL.exec(paths.callPath)![2]);
    const status = await readShellyStatus(paths, requestPath);
    // The timer inverts the commanded state, so the opposite of the resting state is commanded.
    // During another phone's pulse, `output` already is that opposite.
    const isOn = status.timer_duration === durationSeconds ? status.output : !status.output;
    const body = await requestPath(paths.callPath.replace('on=true', `on=${isOn}`));
    parseReply(body, z.object({was_on: z.boolean()}));
    return {durationMs: durationSeconds * 1000};
  },
};

const plainDialect: HttpDialect = {
  async startCall({callPath, endPath}, requestPath) {
    const body = await requestPath(callPath);
    if (callPath.startsWith(TASMOTA_PATH_PREFIX)) {
      checkTasmotaReply(body);
    }
    return endPath ? {endPath} : null;
  },
};

export const HTTP_DIALECTS: Record<HttpPreset, HttpDialect> = {
  tallyMa: plainDialect,
  tasmota: tasmotaDialect,
  shelly: shellyDialect,
  custom: plainDialect,
};
