import type {ErrorCode} from '../../../types/errors';
import type {Switcher} from '../../../types/records';
import type {ReadonlyStore} from '../../../types/store';
import type {StreamSettings, SwitcherConnection} from '../../../types/switcher';
import {AppError} from '../../Helpers/appError';
import {isEncoderRunning} from '../../Helpers/switcherSnapshot';
import {throwIfAborted, waitForState} from '../../Helpers/timing';
import type {ActiveDevice} from '../devices/activeDevice';
import {sendConfirmedCommand} from '../devices/confirmedCommand';

export interface UsableEncoder {
  switcher: Switcher;
  connection: SwitcherConnection;
}

/** Returns why `device` cannot take a key or stream now, or `null`. */
export function getEncoderErrorCode({switcher, snapshot}: ActiveDevice): ErrorCode | null {
  if (!switcher) {
    return 'noDevice';
  }
  if (snapshot.connectionState !== 'connected') {
    return 'deviceNotConnected';
  }
  return snapshot.stream ? null : 'noEncoder';
}

export function requireEncoder(device: ActiveDevice): UsableEncoder {
  const {switcher, connection, snapshot} = device;
  const errorCode = getEncoderErrorCode(device);
  if (errorCode || !switcher || !connection) {
    throw new AppError(
      errorCode ?? 'deviceNotConnected',
      `encoder is unusable; connectionState is ${snapshot.connectionState}`,
    );
  }
  return {switcher, connection};
}

/** Sends no start command until the device reports `settings`, and none after `signal` aborts. */
export async function startEncoder(
  {connection}: UsableEncoder,
  settings: StreamSettings,
  signal: AbortSignal,
): Promise<void> {
  throwIfAborted(signal);
  if (!connection.hasStreamSettings(settings)) {
    await connection.sendStreamSettings(settings);
    throwIfAborted(signal);
  }
  if (!isEncoderRunning(connection.store.getState())) {
    await sendConfirmedCommand(connection, {type: 'startStreaming'});
  }
}

/** Keeps waiting while the link is lost, since the device connects to its server by itself. */
export async function waitUntilStreaming(
  activeEncoder: ReadonlyStore<ActiveDevice>,
  switcherId: string,
  signal: AbortSignal,
): Promise<void> {
  const {switcher, snapshot} = await waitForState(
    activeEncoder,
    device =>
      device.switcher?.id !== switcherId ||
      device.snapshot.stream?.state === 'streaming' ||
      device.snapshot.stream?.state === 'idle',
    signal,
  );
  if (switcher?.id !== switcherId) {
    throw new AppError('cancelled', `switcherId ${switcherId} is no longer the encoder`);
  }
  if (!isEncoderRunning(snapshot)) {
    throw new AppError('streamNotStarted', 'the encoder returned to idle before it streamed');
  }
}
