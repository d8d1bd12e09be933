import {createJsonResponse} from '../http';
import {createBlinker, type LightSimulator} from './lightSimulator';

const LEGACY_BLINK_DURATION_MS = 20000;

export interface TasmotaSimulator extends LightSimulator {
  /** `hasTimedPower` is false before firmware 13.4. */
  settings: {isOn: boolean; hasTimedPower: boolean; password: string | null};
}

function parsePath(path: string): URL {
  return new URL(path, 'http://localhost');
}

/** A Tasmota plug with one relay. */
export function createTasmotaSimulator(): TasmotaSimulator {
  const settings: TasmotaSimulator['settings'] = {isOn: false, hasTimedPower: true, password: null};
  const blinker = createBlinker('white');

  function runCommand(command: string): Record<string, string> {
    const [, duration] = /^timedpower1? (\d+),blink$/.exec(command) ?? [];
    const [isPowerCommand, action] = /^power1?(?: ([34]))?$/.exec(command) ?? [];
    if ((duration && settings.hasTimedPower) || action === '3') {
      blinker.startBlinking(duration ? Number(duration) : LEGACY_BLINK_DURATION_MS);
      return {POWER: 'Blink ON'};
    }
    if (action === '4') {
      blinker.stopBlinking();
      return {POWER: 'Blink OFF'};
    }
    return isPowerCommand ? {POWER: settings.isOn ? 'ON' : 'OFF'} : {Command: 'Unknown'};
  }

  return {
    settings,
    handlers: {
      handleHttpRequest({path}) {
        const {pathname, searchParams: query} = parsePath(path);
        if (pathname !== '/cm') {
          return createJsonResponse({}, 404);
        }
        const isLoggedIn =
          query.get('user') === 'admin' && query.get('password') === settings.password;
        return settings.password === null || isLoggedIn
          ? createJsonResponse(runCommand(query.get('cmnd')?.toLowerCase() ?? ''))
          : createJsonResponse({WARNING: 'Need user=<username>&password=<password>'}, 401);
      },
    },
    getLampColor: () => blinker.getBlinkColor() ?? (settings.isOn ? 'white' : 'off'),
    getCallCount: blinker.getCallCount,
  };
}

/** A Shelly Gen2 relay. `toggle_after` inverts the commanded state, not the prior one. */
export function createShellySimulator(isInitiallyOn: boolean): LightSimulator {
  let command = {isOn: isInitiallyOn, durationSeconds: 0, toggleTime: Infinity};
  let callCount = 0;
  const hasToggled = (): boolean => Date.now() >= command.toggleTime;
  const isOn = (): boolean => command.isOn !== hasToggled();

  return {
    handlers: {
      handleHttpRequest({path}) {
        const {pathname, searchParams: query} = parsePath(path);
        const output = isOn();
        if (pathname === '/rpc/Switch.GetStatus') {
          const timerDuration = hasToggled() ? 0 : command.durationSeconds;
          return createJsonResponse({id: 0, output, timer_duration: timerDuration || undefined});
        }
        if (pathname !== '/rpc/Switch.Set') {
          return createJsonResponse({}, 404);
        }
        const durationSeconds = Number(query.get('toggle_after'));
        const toggleTime = Date.now() + (durationSeconds * 1000 || Infinity);
        command = {isOn: query.get('on') === 'true', durationSeconds, toggleTime};
        callCount++;
        return createJsonResponse({was_on: output});
      },
    },
    getLampColor: () => (isOn() ? 'white' : 'off'),
    getCallCount: () => callCount,
  };
}
