import type {ErrorCode} from '../../../types/errors';
import type {SwitcherCommand, SwitcherConnection, SwitcherSnapshot} from '../../../types/switcher';
import {AppError, ignoreError} from '../../Helpers/appError';
import {isEncoderRunning} from '../../Helpers/switcherSnapshot';
import {runWithTimeout, waitForState} from '../../Helpers/timing';

/** Longer than the 2 s after which silence counts as a lost link, which is no refusal. */
const EFFECT_TIMEOUT_MS = 2500;

interface ExpectedEffect {
  hasEffect(snapshot: SwitcherSnapshot): boolean;
  refusalCode: ErrorCode;
}

/** A device acknowledges these commands even when it does not carry them out. */
function getExpectedEffect(command: SwitcherCommand): ExpectedEffect | null {
  switch (command.type) {
    case 'setTransitionStyle':
      return {
        hasEffect: ({transition}) => transition?.style === command.style,
        refusalCode: 'styleUnavailable',
      };
    case 'startRecording':
      return {
        hasEffect: ({recording}) => recording?.state === 'recording',
        refusalCode: 'recordingNotStarted',
      };
    case 'startStreaming':
      return {hasEffect: isEncoderRunning, refusalCode: 'streamNotStarted'};
    case 'stopStreaming':
      return {
        hasEffect: ({stream}) => stream?.state === 'idle' || stream?.state === 'stopping',
        refusalCode: 'streamNotStopped',
      };
    default:
      return null;
  }
}

/** Sends `command` and, where the device can refuse it, waits until the device reports its effect. */
export async function sendConfirmedCommand(
  connection: SwitcherConnection | null,
  command: SwitcherCommand,
): Promise<void> {
  if (!connection) {
    throw new AppError('deviceNotConnected', `command ${command.type} has no connection`);
  }
  await connection.sendCommand(command);
  const expected = getExpectedEffect(command);
  if (!expected) {
    return;
  }
  const snapshot = await runWithTimeout(EFFECT_TIMEOUT_MS, signal =>
    waitForState(
      connection.store,
      state => expected.hasEffect(state) || state.connectionState !== 'connected',
      signal,
    ),
  ).catch(ignoreError);
  if (!snapshot || !expected.hasEffect(snapshot)) {
    throw new AppError(
      snapshot ? 'notConfirmed' : expected.refusalCode,
      `the device did not report the effect of command ${command.type}`,
    );
  }
}
