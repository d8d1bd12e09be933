import type {StreamHandlers, StreamSocket} from '../../../types/transport';
import {createBlinker, type LightSimulator} from './lightSimulator';

export const ARBITER_LOGIN = {username: 'producer', password: 'sample-password'};
export const ARBITER_DEVICES = [
  {id: 'a1b2c3d4', name: 'Stage left'},
  {id: 'e5f6a7b8', name: 'Stage right'},
];

const ACCESS_TOKEN = 'sample-token';
const LISTENER_ID = 'c9d0e1f2';
const FLASH_DURATION_MS = 2500;

export interface TallyArbiterSimulator extends LightSimulator {
  /** `requiresLogin` is false up to version 3.2. */
  settings: {isListenerConnected: boolean; requiresLogin: boolean};
}

/** The server, with one light that listens to the first device. */
export function createTallyArbiterSimulator(): TallyArbiterSimulator {
  const settings = {isListenerConnected: true, requiresLogin: true};
  const blinker = createBlinker('white');
  const getListeners = (): unknown => [
    {
      id: LISTENER_ID,
      deviceId: ARBITER_DEVICES[0].id,
      listenerType: 'm5StickC',
      canBeFlashed: true,
      inactive: !settings.isListenerConnected,
    },
  ];

  function acceptWebSocket(socket: StreamSocket<string>): StreamHandlers<string> {
    let accessToken = '';
    const emitEvent = (...event: unknown[]): void => socket.sendData(`42${JSON.stringify(event)}`);

    function handleEvent([name, ...args]: string[]): void {
      const isAuthorized = !settings.requiresLogin || accessToken === ACCESS_TOKEN;
      if (name === 'login') {
        const loginOk = args[0] === ARBITER_LOGIN.username && args[1] === ARBITER_LOGIN.password;
        emitEvent('login_response', {loginOk, accessToken: loginOk ? ACCESS_TOKEN : undefined});
      } else if (name === 'access_token') {
        [accessToken] = args;
      } else if (name === 'devices') {
        emitEvent('devices', ARBITER_DEVICES);
      } else if (name === 'listener_clients') {
        emitEvent('listener_clients', getListeners());
      } else if (!isAuthorized) {
        emitEvent('error', 'Access token required.');
      } else if (name === 'companion') {
        emitEvent('devices', ARBITER_DEVICES);
        emitEvent('listener_clients', getListeners());
        emitEvent('tsl_clients', []);
      } else if (name === 'flash' && args[0] === LISTENER_ID && settings.isListenerConnected) {
        blinker.startBlinking(FLASH_DURATION_MS);
      }
    }

    socket.sendData('0{"sid":"engine-session","pingInterval":25000,"pingTimeout":20000}');
    return {
      onData(frame) {
        if (frame === '40') {
          socket.sendData('40{"sid":"socket-session"}');
        } else if (frame.startsWith('42')) {
          handleEvent(JSON.parse(frame.slice(2)));
        }
      },
      onClose() {},
    };
  }

  return {
    settings,
    handlers: {acceptWebSocket},
    getLampColor: () => blinker.getBlinkColor() ?? 'off',
    getCallCount: blinker.getCallCount,
  };
}
