import type {ErrorCode} from '../../../types/errors';
import type {Switcher} from '../../../types/records';
import type {ReadonlyStore} from '../../../types/store';
import type {StreamSettings, SwitcherConnection} from '../../../types/switcher';
import {AppError} from '../../Helpers/appError';
import {isEncoderRunning} from '../../Helpers/switcherSnapshot';
import {throwIfAborted, waitForState} from '../../Helpers/timing';
import type {ActiveDevice} from '../devices/activeDevice';
import {sendConfirmedCommand} from '../devices/confirmedCommand';
import {recoverFrom} from '../platforms/retries';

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

export function stopEncoder({connection, snapshot}: ActiveDevice): Promise<void> {
  return sendConfirmedCommand(connection, {type: 'stopStreaming'}).catch(
    recoverFrom('deviceNotConnected', () => {
      throw new AppError('stopNotSent', `connectionState is ${snapshot.connectionState}`);
    }),
  );
}

/** Keeps waiting while the link is lost, since the device connects to its server by itself. */
export async function waitUntilStreaming(
  activeEncoder: ReadonlyStore<ActiveDevice>,
  signal: AbortSignal,
): Promise<void> {
  const {snapshot} = await waitForState(
    activeEncoder,
    ({snapshot: {stream}}) => stream?.state === 'streaming' || stream?.state === 'idle',
    signal,
  );
  if (!isEncoderRunning(snapshot)) {
    throw new AppError('streamNotStarted', 'the encoder returned to idle before it streamed');
  }
}

export async function rejectWhenEncoderChanges(
  activeEncoder: ReadonlyStore<ActiveDevice>,
  signal: AbortSignal,
): Promise<never> {
  const switcherId = activeEncoder.getState().switcher?.id;
  await waitForState(activeEncoder, ({switcher}) => switcher?.id !== switcherId, signal);
  throw new AppError('cancelled', `switcherId ${switcherId} is no longer the encoder`);
}
