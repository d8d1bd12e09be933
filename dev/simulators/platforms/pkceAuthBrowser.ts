import {AppError} from '../../../lib/Helpers/appError';
import {
  createFormRequest,
  parseTokenResponse,
  sendPlatformRequest,
} from '../../../lib/Apis/platformHttp';
import type {AuthBrowserAdapter} from '../../../types/adapters/system';
import type {HttpClient} from '../../../types/transport';

async function createCodeChallenge(codeVerifier: string): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(codeVerifier));
  return btoa(String.fromCharCode(...new Uint8Array(digest)))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
}

/** Presses a button on one of the stand-in's consent pages. Resolves with the redirect URL, if any. */
export async function submitConsent(
  httpClient: HttpClient,
  url: string,
  decision: 'allow' | 'deny',
): Promise<string | null> {
  const response = await sendPlatformRequest(httpClient, createFormRequest(url, {decision}));
  return response.headers.location ?? null;
}

/**
 * Stands in for react-native-app-auth in the preview and the tests. `showConsentPage` resolves with
 * the redirect URL, or with `null` when the user closes the browser.
 */
export function createPkceAuthBrowser(
  httpClient: HttpClient,
  showConsentPage: (url: string) => Promise<string | null>,
): AuthBrowserAdapter {
  return {
    async authorizeClient({authorizationUrl, tokenUrl, clientId, redirectUrl, scopes}) {
      const state = crypto.randomUUID();
      const codeVerifier = crypto.randomUUID() + crypto.randomUUID();
      const client = {client_id: clientId, redirect_uri: redirectUrl};
      const query = new URLSearchParams({
        ...client,
        response_type: 'code',
        scope: scopes.join(' '),
        state,
        code_challenge: await createCodeChallenge(codeVerifier),
        code_challenge_method: 'S256',
      });
      const resultUrl = await showConsentPage(`${authorizationUrl}?${query}`);
      const result = new URL(resultUrl ?? redirectUrl).searchParams;
      const code = result.get('code');
      if (!code || result.get('state') !== state) {
        throw new AppError('accessNotGranted', `redirect has error ${result.get('error')}`);
      }
      const fields = {
        ...client,
        grant_type: 'authorization_code',
        code,
        code_verifier: codeVerifier,
      };
      try {
        const response = await sendPlatformRequest(httpClient, createFormRequest(tokenUrl, fields));
        return {...parseTokenResponse(response), scopes: result.get('scope')?.split(' ') ?? []};
      } catch (error) {
        throw new AppError('networkFailure', `code exchange failed: ${error}`);
      }
    },
  };
}
