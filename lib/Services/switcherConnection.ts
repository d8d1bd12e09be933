import type {
  DeviceIdentity,
  StreamSettings,
  SwitcherConnection,
  SwitcherProtocol,
} from '../../types/switcher';
import type {SwitcherTransport} from '../../types/transport';
import {openAtemSession} from '../Apis/atem/atemSession';
import type {OpenSession, SwitcherSession} from '../Apis/switcherSession';
import {openWebPresenterSession} from '../Apis/webPresenter/webPresenterSession';
import {AppError, getErrorCode} from '../Helpers/appError';
import {validateStreamSettings} from '../Helpers/streamSettings';
import {runWithTimeout, waitForState} from '../Helpers/timing';
import {startSessionSupervisor} from './sessionSupervisor';

const CONFIRMATION_TIMEOUT_MS = 2500;

export const OPEN_SESSION_BY_PROTOCOL: Record<SwitcherProtocol, OpenSession> = {
  atem: openAtemSession,
  webPresenter: openWebPresenterSession,
};

/** Starts connecting at once, and reconnects until `closeConnection`. */
export function createSwitcherConnection(options: {
  protocol: SwitcherProtocol;
  host: string;
  port: number;
  transport: SwitcherTransport;
  /** A device that fails this test is disconnected before its state is published. */
  isExpectedDevice?(identity: DeviceIdentity): boolean;
}): SwitcherConnection {
  const {protocol, host, port, transport, isExpectedDevice = () => true} = options;
  const {store, getConnectedSession, reconnectStaleSession, stopSupervisor} =
    startSessionSupervisor(
      sessionOptions =>
        OPEN_SESSION_BY_PROTOCOL[protocol]({...sessionOptions, target: {host, port}, transport}),
      isExpectedDevice,
    );

  function requireSession(): SwitcherSession {
    const session = getConnectedSession();
    if (!session) {
      const {connectionState} = store.getState();
      throw new AppError('deviceNotConnected', `connectionState is ${connectionState}`);
    }
    return session;
  }

  function requireIdleEncoder(): void {
    const {stream} = store.getState();
    if (!stream) {
      throw new AppError('noEncoder', 'device reports no stream state');
    }
    if (stream.state !== 'idle') {
      throw new AppError('alreadyStreaming', `stream.state is ${stream.state}; expected idle`);
    }
  }

  async function sendStreamSettings(rawSettings: StreamSettings): Promise<void> {
    const settings = validateStreamSettings(rawSettings);
    const session = requireSession();
    requireIdleEncoder();
    const hasEnded = (): boolean => getConnectedSession() !== session;
    let isDelivered = false;
    try {
      await runWithTimeout(CONFIRMATION_TIMEOUT_MS, async signal => {
        await session.writeStreamSettings(settings);
        isDelivered = true;
        await waitForState(store, () => hasEnded() || session.hasStreamSettings(settings), signal);
      });
    } catch (error) {
      if (getErrorCode(error) !== 'timeout') {
        throw error;
      }
    }
    if (hasEnded() || !isDelivered) {
      throw new AppError('notConfirmed', 'device stopped answering before it reported settings');
    }
    if (!session.hasStreamSettings(settings)) {
      requireIdleEncoder();
      throw new AppError('settingsNotAccepted', 'device reports another serverUrl or streamKey');
    }
  }

  function hasStreamSettings(rawSettings: StreamSettings): boolean {
    try {
      return requireSession().hasStreamSettings(validateStreamSettings(rawSettings));
    } catch {
      return false;
    }
  }

  return {
    store,
    sendCommand: async command => requireSession().sendCommand(command),
    sendStreamSettings,
    hasStreamSettings,
    reconnectStaleSession,
    closeConnection: stopSupervisor,
  };
}
