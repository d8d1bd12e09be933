import type {z} from 'zod';
import type {CallContext, UnreachableCause} from '../../../types/lights';
import {parseJson} from '../../Helpers/json';
import type {Flashing} from './flashing';

export const MAX_REPLY_BYTES = 256 * 1024;

export interface DriverContext extends CallContext {
  /** Aborts when the call or probe has its result, a timeout included. */
  signal: AbortSignal;
  /** Replaces `noAnswer` as the cause of a later timeout or network failure. */
  setLikelyCause(cause: UnreachableCause): void;
}

/** A delivered call that a second one would disturb. */
interface RunningCall {
  flashing: Flashing;
  /** Rejects unless the light is still reachable. Starts no flash. */
  verifyCall(context: DriverContext): Promise<unknown>;
}

export interface DeliveredCall {
  status: 'confirmed' | 'unconfirmed';
  /** Omitted when the light itself handles overlapping calls. */
  runningCall?: RunningCall;
}

/** Both methods reject when the light is unreachable, and release whatever they opened. */
export interface LightDriver<Light> {
  /** Changes nothing on the light. */
  probeLight(light: Light, context: DriverContext): Promise<'reachable' | 'unverifiable'>;
  callLight(light: Light, context: DriverContext): Promise<DeliveredCall>;
}

export class UnreachableError extends Error {
  readonly unreachableCause: UnreachableCause;

  constructor(unreachableCause: UnreachableCause, message: string) {
    super(message);
    this.name = 'UnreachableError';
    this.unreachableCause = unreachableCause;
  }
}

export function parseReply<Value>(json: string, schema: z.ZodType<Value>): Value {
  const value = parseJson(json, schema);
  if (value === null) {
    throw new UnreachableError('wrongProtocol', 'reply is not JSON that matches the schema');
  }
  return value;
}

/** Returns `null` for a light without a password. */
export async function readPassword(
  {passwordRef}: {passwordRef?: string},
  context: CallContext,
): Promise<string | null> {
  const password = passwordRef ? await context.getSecret(passwordRef) : null;
  if (passwordRef && password === null) {
    throw new UnreachableError('wrongLogin', 'keychain has no entry for passwordRef');
  }
  return password;
}
