import {createHash, randomUUID} from 'node:crypto';
import type {HttpResponse} from '../../../types/transport';
import {
  createConsentResponse,
  createJsonResponse,
  createPageResponse,
  type RouteHandler,
  type Routes,
} from '../http';
import type {TokenIssuer} from './tokenIssuer';

export const GOOGLE_CLIENT_ID = 'stand-in-youtube-client';

const SCOPE = 'https://www.googleapis.com/auth/youtube';

function createOAuthError(error: string, status = 400): HttpResponse {
  return createJsonResponse({error, error_description: 'Bad Request'}, status);
}

function requireValidAuthorization(handleRequest: RouteHandler): RouteHandler {
  return request => {
    const {query, headers} = request;
    const isValid =
      query.get('client_id') === GOOGLE_CLIENT_ID &&
      query.get('redirect_uri') === `http://${headers.host}/oauth2redirect` &&
      query.get('response_type') === 'code' &&
      query.get('scope') === SCOPE &&
      query.get('code_challenge_method') === 'S256' &&
      query.has('code_challenge');
    return isValid
      ? handleRequest(request)
      : createPageResponse('Error 400: invalid_request', '', 400);
  };
}

/** Google's authorization code flow with PKCE, for an installed app. */
export function createGoogleOAuthRoutes(issuer: TokenIssuer): Routes {
  const authorizationByCode = new Map<string | null, URLSearchParams>();

  function exchangeCode(form: URLSearchParams): object | null {
    const authorization = authorizationByCode.get(form.get('code'));
    authorizationByCode.delete(form.get('code'));
    const verifier = form.get('code_verifier') ?? '';
    const challenge = createHash('sha256').update(verifier).digest('base64url');
    const isValid =
      /^[\w.~-]{43,128}$/.test(verifier) &&
      authorization?.get('code_challenge') === challenge &&
      authorization.get('redirect_uri') === form.get('redirect_uri');
    return isValid ? issuer.issueTokens() : null;
  }

  function refreshAccessToken(form: URLSearchParams): object | null {
    const grantId = issuer.findGrantId('refresh', form.get('refresh_token'));
    return grantId ? {...issuer.issueTokens(grantId), refresh_token: undefined} : null;
  }

  return {
    'GET /o/oauth2/v2/auth': requireValidAuthorization(() =>
      createConsentResponse('Sign in to YouTube', 'TallyCue wants to manage your YouTube account.'),
    ),
    'POST /o/oauth2/v2/auth': requireValidAuthorization(({query, form}) => {
      const result = new URLSearchParams({state: query.get('state') ?? ''});
      if (form.get('decision') === 'allow') {
        result.set('code', randomUUID());
        result.set('scope', SCOPE);
        authorizationByCode.set(result.get('code'), query);
      } else {
        result.set('error', 'access_denied');
      }
      return {status: 302, headers: {location: `${query.get('redirect_uri')}?${result}`}, body: ''};
    }),
    // Stands in for the app's URL scheme: it hands the redirect to the preview's system browser.
    'GET /oauth2redirect': () =>
      createPageResponse(
        'Returning to TallyCue',
        '<script>parent.postMessage(location.href, "*")</script>',
      ),
    'POST /token'({form}) {
      const grantType = form.get('grant_type');
      if (form.get('client_id') !== GOOGLE_CLIENT_ID) {
        return createOAuthError('invalid_client', 401);
      }
      if (grantType !== 'authorization_code' && grantType !== 'refresh_token') {
        return createOAuthError('unsupported_grant_type');
      }
      const tokens = grantType === 'refresh_token' ? refreshAccessToken(form) : exchangeCode(form);
      return tokens
        ? createJsonResponse({...tokens, scope: SCOPE, token_type: 'Bearer'})
        : createOAuthError('invalid_grant');
    },
  };
}
