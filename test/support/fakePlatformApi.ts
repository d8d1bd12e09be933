import {createJsonResponse} from '../../dev/simulators/http';
import {
  NETWORK_FAULTS,
  type Interceptor,
  type PlatformSimulator,
} from '../../dev/simulators/platforms/platformSimulator';
import {createApiError} from '../../dev/simulators/platforms/youtubeResponses';
import {waitForDelay} from '../../lib/Helpers/timing';

export const ROUTES = {
  googleToken: 'POST /token',
  listChannels: 'GET /youtube/v3/channels',
  listStreams: 'GET /youtube/v3/liveStreams',
  insertStream: 'POST /youtube/v3/liveStreams',
  listBroadcasts: 'GET /youtube/v3/liveBroadcasts',
  insertBroadcast: 'POST /youtube/v3/liveBroadcasts',
  bindBroadcast: 'POST /youtube/v3/liveBroadcasts/bind',
  transitionBroadcast: 'POST /youtube/v3/liveBroadcasts/transition',
  twitchToken: 'POST /oauth2/token',
  twitchValidate: 'GET /oauth2/validate',
  twitchKey: 'GET /helix/streams/key',
};

export const FAULTS = {
  ...NETWORK_FAULTS,
  /** The request takes effect, and its response never arrives. */
  lostResponse(handleRequest) {
    handleRequest();
    return NETWORK_FAULTS.timeout();
  },
  rateLimited: () => createApiError(429, 'rateLimitExceeded'),
  invalidGrant: (_handleRequest, route) =>
    createJsonResponse(
      route === ROUTES.twitchToken
        ? {status: 400, message: 'Invalid refresh token'}
        : {error: 'invalid_grant'},
      400,
    ),
} satisfies Record<string, Interceptor>;

/** The request takes effect at once. */
export function delayResponse(delayMs: number): Interceptor {
  return async handleRequest => {
    const response = handleRequest();
    await waitForDelay(delayMs);
    return response;
  };
}

/** Controls what the app's `PlatformApi` clients receive from the simulator. */
export function createFakePlatformApi({network, requestLog}: PlatformSimulator) {
  const faultByRoute = new Map();
  network.interceptor = (handleRequest, route) => {
    const entry = faultByRoute.get(route);
    return entry && entry.requestCount-- > 0 ? entry.fault(handleRequest, route) : handleRequest();
  };
  return {
    injectFault: (route: string, fault: Interceptor, requestCount = Infinity) =>
      faultByRoute.set(route, {fault, requestCount}),
    clearFaults: () => faultByRoute.clear(),
    countRequests: (route: string) => requestLog.filter(entry => entry === route).length,
  };
}
