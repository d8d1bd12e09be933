import {Buffer} from 'buffer';
import type {LightOf} from '../../../types/lights';
import {ignoreError} from '../../Helpers/appError';
import {runWithTimeout, waitForDelay} from '../../Helpers/timing';
import {startFlashing, trackFlashing} from './flashing';
import {
  detectHttpPreset,
  HTTP_DIALECTS,
  TASMOTA_PATH_PREFIX,
  type RequestPath,
} from './httpPresets';
import {readPassword, type DriverContext, type LightDriver} from './lightDriver';
import {getSuccessBody, sendGetRequest} from './lightHttp';

type HttpLight = LightOf<'http'>;

/** Stands for the light's password in a stored path. */
export const PASSWORD_PLACEHOLDER = '{password}';
export const DEFAULT_HTTP_USERNAME = 'admin';

/** Every browser requests it, so no light treats it as a command. Any status proves an answer. */
const PROBE_PATH = '/favicon.ico';
const FOLLOW_UP_TIMEOUT_MS = 1000;
const END_ATTEMPT_COUNT = 3;
const END_RETRY_DELAY_MS = 250;

/** Puts `password` into the query where the light expects it there, else into a Basic header. */
function addCredentials(
  {username = DEFAULT_HTTP_USERNAME}: HttpLight,
  path: string,
  password: string | null,
): {path: string; headers?: Record<string, string>} {
  if (password === null) {
    return {path};
  }
  const encodedPassword = encodeURIComponent(password);
  if (path.includes(PASSWORD_PLACEHOLDER)) {
    return {path: path.split(PASSWORD_PLACEHOLDER).join(encodedPassword)};
  }
  if (path.startsWith(TASMOTA_PATH_PREFIX)) {
    return {path: `${path}&user=${encodeURIComponent(username)}&password=${encodedPassword}`};
  }
  const credentials = Buffer.from(`${username}:${password}`).toString('base64');
  return {path, headers: {authorization: `Basic ${credentials}`}};
}

/** `requestFollowUp` has its own timeout, because it runs after `context.signal` has aborted. */
async function createRequesters(
  light: HttpLight,
  context: DriverContext,
): Promise<Record<'requestPath' | 'requestFollowUp', RequestPath>> {
  const password = await readPassword(light, context);
  async function sendRequest(storedPath: string, signal: AbortSignal): Promise<string> {
    const {path, headers} = addCredentials(light, storedPath, password);
    return getSuccessBody(await sendGetRequest(light, path, {...context, signal}, headers));
  }
  return {
    requestPath: path => sendRequest(path, context.signal),
    requestFollowUp: path =>
      runWithTimeout(FOLLOW_UP_TIMEOUT_MS, signal => sendRequest(path, signal)),
  };
}

/** Repeats the request, since the light stays lit without it. */
async function requestEndPath(endPath: string, requestPath: RequestPath): Promise<void> {
  for (let attemptIndex = 0; attemptIndex < END_ATTEMPT_COUNT; attemptIndex++) {
    try {
      await requestPath(endPath);
      return;
    } catch {
      await waitForDelay(END_RETRY_DELAY_MS);
    }
  }
}

async function probeLight(light: HttpLight, context: DriverContext): Promise<'reachable'> {
  const {readState} = HTTP_DIALECTS[detectHttpPreset(light)];
  if (readState) {
    await readState(light, (await createRequesters(light, context)).requestPath);
  } else {
    await sendGetRequest(light, PROBE_PATH, context);
  }
  return 'reachable';
}

export const httpDriver: LightDriver<HttpLight> = {
  probeLight,

  async callLight(light, context) {
    const preset = detectHttpPreset(light);
    const {requestPath, requestFollowUp} = await createRequesters(light, context);
    const ending = await HTTP_DIALECTS[preset].startCall(light, requestPath).catch(error => {
      // The request may have switched the light on whatever its response, a redirect for example.
      if (light.endPath) {
        requestFollowUp(light.endPath).catch(ignoreError);
      }
      throw error;
    });
    if (!ending) {
      return {status: 'confirmed'};
    }
    const flashing =
      'durationMs' in ending
        ? trackFlashing(ending.durationMs)
        : startFlashing({
            // A custom path may toggle or start its own effect, so it is requested only once.
            showPhase:
              preset === 'tallyMa'
                ? isLit => requestFollowUp(isLit ? light.callPath : ending.endPath)
                : undefined,
            restoreLight: () => requestEndPath(ending.endPath, requestFollowUp),
          });
    return {
      status: 'confirmed',
      runningCall: {flashing, verifyCall: callContext => probeLight(light, callContext)},
    };
  },
};
