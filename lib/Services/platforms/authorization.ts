import type {AuthBrowserAdapter, LinkAdapter} from '../../../types/adapters/system';
import type {YouTubeConfig} from '../../../types/config';
import type {TokenSet, UserCodePrompt} from '../../../types/platforms';
import {requireClientId} from '../../Apis/platformHttp';
import type {TwitchApi} from '../../Apis/twitch/twitchApi';
import {YOUTUBE_SCOPE} from '../../Apis/youtube/youtubeApi';
import {AppError, ignoreError} from '../../Helpers/appError';
import {waitForDelay, waitForPromise} from '../../Helpers/timing';
import type {PhoneStatusService} from '../phoneStatus';
import {recoverFrom, runWithRetries} from './retries';

/** RFC 8628, section 3.5. */
const SLOW_DOWN_INCREMENT_MS = 5000;

export interface AuthorizationOptions {
  /** Receives the prompt of the device code flow. */
  onUserCode?(prompt: UserCodePrompt): void;
  signal?: AbortSignal;
}

/** Asks the user for consent. Rejects with `accessNotGranted` on refusal. */
export type Authorizer = (options: AuthorizationOptions) => Promise<TokenSet>;

export function createYouTubeAuthorizer(
  authBrowser: AuthBrowserAdapter,
  config: YouTubeConfig,
): Authorizer {
  return async ({signal}) => {
    const {scopes, ...tokens} = await waitForPromise(
      authBrowser.authorizeClient({
        authorizationUrl: config.authorizationUrl,
        tokenUrl: config.tokenUrl,
        redirectUrl: config.redirectUrl,
        clientId: requireClientId(config),
        scopes: [YOUTUBE_SCOPE],
      }),
      signal,
    );
    if (!tokens.refreshToken || (scopes.length > 0 && !scopes.includes(YOUTUBE_SCOPE))) {
      throw new AppError('accessNotGranted', `grant lacks refreshToken or scope ${YOUTUBE_SCOPE}`);
    }
    return tokens;
  };
}

export function createTwitchAuthorizer({
  twitch,
  links,
  phoneStatus,
}: {
  twitch: TwitchApi;
  links: LinkAdapter;
  phoneStatus: PhoneStatusService;
}): Authorizer {
  return async ({onUserCode, signal}) => {
    const {deviceCode, expiresAt, pollIntervalMs, ...prompt} = await runWithRetries(
      phoneStatus,
      () => twitch.startDeviceAuthorization(signal),
      signal,
    );
    onUserCode?.(prompt);
    // Without a browser, the code can be entered on another device.
    links.openUrl(prompt.verificationUrl).catch(ignoreError);

    let delayMs = pollIntervalMs;
    while (Date.now() < expiresAt) {
      await waitForDelay(delayMs, signal);
      const result = await twitch
        .pollDeviceTokens(deviceCode, signal)
        .catch(recoverFrom('platformUnavailable', () => 'authorization_pending' as const));
      if (result === 'slow_down') {
        delayMs += SLOW_DOWN_INCREMENT_MS;
      } else if (result !== 'authorization_pending') {
        return result;
      }
    }
    throw new AppError('userCodeExpired', 'device code expired before it was confirmed');
  };
}
