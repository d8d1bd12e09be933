import {z} from 'zod';
import type {ArbiterDevice, LightOf} from '../../../types/lights';
import type {Endpoint} from '../../../types/transport';
import {trackFlashing} from './flashing';
import {readPassword, UnreachableError, type DriverContext, type LightDriver} from './lightDriver';
import {runSocketIoSession, type SocketIoSession} from './socketIo';

type ArbiterLight = LightOf<'tallyArbiter'>;

export const DEFAULT_ARBITER_USERNAME = 'producer';

/** The M5StickC firmware blocks for this long, and would run a second flash afterwards. */
const FLASH_DURATION_MS = 2500;

const loginSchema = z.object({loginOk: z.boolean(), accessToken: z.string().default('')});
const devicesSchema = z.array(z.object({id: z.string(), name: z.string()}));
/** A listener is a connected light. The server stores whatever values that light registered with. */
const listenersSchema = z.array(
  z.object({
    id: z.string(),
    deviceId: z.string().catch(''),
    canBeFlashed: z.coerce.boolean().catch(false),
    inactive: z.boolean().catch(false),
  }),
);

/** Listener ids change when the server restarts, so each call resolves them again. */
async function requestListenerIds(
  session: SocketIoSession,
  eventName: 'companion' | 'listener_clients',
  deviceId: string,
): Promise<string[]> {
  const listeners = await session.requestEvent([eventName], 'listener_clients', listenersSchema);
  const listenerIds = listeners
    .filter(
      listener => listener.deviceId === deviceId && listener.canBeFlashed && !listener.inactive,
    )
    .map(listener => listener.id);
  if (listenerIds.length === 0) {
    throw new UnreachableError('notConnected', `deviceId ${deviceId} has no flashable listener`);
  }
  return listenerIds;
}

async function authenticateSession(
  session: SocketIoSession,
  username: string,
  password: string,
): Promise<void> {
  const login = await session.requestEvent(
    ['login', username, password],
    'login_response',
    loginSchema,
  );
  if (!login.loginOk) {
    throw new UnreachableError('wrongLogin', 'login_response has loginOk false');
  }
  session.emitEvent('access_token', login.accessToken);
}

/** Needs no login. */
export function listArbiterDevices(
  server: Endpoint,
  context: DriverContext,
): Promise<ArbiterDevice[]> {
  return runSocketIoSession(server, context, session =>
    session.requestEvent(['devices'], 'devices', devicesSchema),
  );
}

/** Does not log in, because the server counts failed logins towards its rate limit. */
async function probeLight(light: ArbiterLight, context: DriverContext): Promise<'reachable'> {
  await runSocketIoSession(light, context, session =>
    requestListenerIds(session, 'listener_clients', light.deviceId),
  );
  return 'reachable';
}

export const tallyArbiterDriver: LightDriver<ArbiterLight> = {
  probeLight,

  async callLight(light, context) {
    await runSocketIoSession(light, context, async session => {
      const password = await readPassword(light, context);
      if (password !== null) {
        await authenticateSession(session, light.username || DEFAULT_ARBITER_USERNAME, password);
      }
      const listenerIds = await requestListenerIds(session, 'companion', light.deviceId);
      listenerIds.forEach(listenerId => session.emitEvent('flash', listenerId));
      // `flash` has no reply. `companion` passes the same role check after it, and has one.
      await session.requestEvent(['companion'], 'listener_clients', listenersSchema);
    });
    return {
      status: 'unconfirmed',
      runningCall: {
        flashing: trackFlashing(FLASH_DURATION_MS),
        verifyCall: callContext => probeLight(light, callContext),
      },
    };
  },
};
