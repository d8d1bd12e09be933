import type {AppConfig} from '../../../types/config';
import type {Ingest} from '../../../types/platforms';
import type {HttpResponse} from '../../../types/transport';
import type {SimulatorHandlers} from '../../network/simulatorHost';
import {createGoogleOAuthRoutes, GOOGLE_CLIENT_ID} from './googleOAuth';
import {createPageResponse, type Routes} from '../http';
import {createTokenIssuer, type TokenIssuer} from './tokenIssuer';
import {
  createTwitchSimulator,
  TWITCH_CLIENT_ID,
  TWITCH_INGEST_URL,
  type TwitchSimulator,
} from './twitchSimulator';
import {createYouTubeChannel, type YouTubeChannel} from './youtubeChannel';
import {createApiError} from './youtubeResponses';
import {createYouTubeRoutes} from './youtubeRoutes';

const GOOGLE_TOKEN_LIFETIME_SECONDS = 3599;

/** Answers a request. `handleRequest` runs the route's own handler. */
export type Interceptor = (
  handleRequest: () => HttpResponse,
  route: string,
) => HttpResponse | Promise<HttpResponse>;

export const NETWORK_FAULTS = {
  timeout: () => new Promise(() => {}),
  unavailable: () => createApiError(503, 'backendError'),
  captivePortal: () => createPageResponse('Sign in to the guest Wi-Fi'),
} satisfies Record<string, Interceptor>;

export interface PlatformSimulator {
  youtube: YouTubeChannel & {issuer: TokenIssuer};
  twitch: TwitchSimulator;
  network: {interceptor: Interceptor | null};
  /** The route of every request so far, such as `POST /token`. */
  requestLog: string[];
  handlers: SimulatorHandlers;
}

export function createPlatformConfig(origin: string): Pick<AppConfig, 'youtube' | 'twitch'> {
  return {
    youtube: {
      clientId: GOOGLE_CLIENT_ID,
      redirectUrl: `${origin}/oauth2redirect`,
      authorizationUrl: `${origin}/o/oauth2/v2/auth`,
      tokenUrl: `${origin}/token`,
      apiBaseUrl: `${origin}/youtube/v3`,
      watchUrl: `${origin}/watch`,
    },
    twitch: {
      clientId: TWITCH_CLIENT_ID,
      authBaseUrl: `${origin}/oauth2`,
      apiBaseUrl: `${origin}/helix`,
      ingestUrl: TWITCH_INGEST_URL,
    },
  };
}

/** Serves both platforms from one origin, under their real paths. */
export function createPlatformSimulator(
  isReceiving: (ingest: Ingest) => boolean,
): PlatformSimulator {
  const issuer = createTokenIssuer('youtube', GOOGLE_TOKEN_LIFETIME_SECONDS);
  const youtube = {...createYouTubeChannel(isReceiving), issuer};
  const twitch = createTwitchSimulator();
  const network: PlatformSimulator['network'] = {interceptor: null};
  const requestLog: string[] = [];
  const routes: Routes = {
    ...createGoogleOAuthRoutes(issuer),
    ...createYouTubeRoutes(youtube, issuer),
    ...twitch.routes,
  };

  return {
    youtube,
    twitch,
    network,
    requestLog,
    handlers: {
      handleHttpRequest({method, path, headers, body}) {
        const [pathname, queryString] = path.split('?');
        const route = `${method} ${pathname}`;
        const isForm = headers['content-type']?.startsWith('application/x-www-form-urlencoded');
        const form = new URLSearchParams(isForm ? body : '');
        const handleRequest = (): HttpResponse =>
          routes[route]?.({query: new URLSearchParams(queryString), form, headers, body}) ??
          createPageResponse('Not found', '', 404);
        requestLog.push(route);
        // Pages in the system browser stay reachable, so that a fault shows in the app.
        return network.interceptor && !headers.accept?.includes('text/html')
          ? network.interceptor(handleRequest, route)
          : handleRequest();
      },
    },
  };
}
