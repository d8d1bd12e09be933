import {nativeModules} from './support/nativeModules';
import {createAuthBrowserAdapter} from '../../lib/Compat/system/authBrowser';

const {RNAppAuth} = nativeModules;

const REQUEST = {
  authorizationUrl: 'https://example.test/authorize',
  tokenUrl: 'https://example.test/token',
  clientId: 'test-client',
  redirectUrl: 'app.tallycue:/oauth2redirect',
  scopes: ['video'],
};

it('runs the flow with PKCE and without a secret or a discovery request', async () => {
  RNAppAuth.authorize.mockResolvedValue({
    accessToken: 'test-access',
    refreshToken: 'test-refresh',
    accessTokenExpirationDate: '2030-01-01T00:00:00Z',
    scopes: ['video'],
  });

  expect(await createAuthBrowserAdapter().authorizeClient(REQUEST)).toEqual({
    accessToken: 'test-access',
    refreshToken: 'test-refresh',
    expiresAt: Date.UTC(2030, 0, 1),
    scopes: ['video'],
  });
  const {
    0: issuer,
    3: clientSecret,
    6: endpoints,
    11: usesPkce,
  } = RNAppAuth.authorize.mock.lastCall;
  expect({issuer, clientSecret, endpoints, usesPkce}).toEqual({
    endpoints: {authorizationEndpoint: REQUEST.authorizationUrl, tokenEndpoint: REQUEST.tokenUrl},
    usesPkce: true,
  });
});

it.each([
  ['access_denied', 'access_denied', 'accessNotGranted'],
  ['authentication_error', 'User cancelled flow', 'accessNotGranted'],
  ['authentication_failed', '(org.openid.appauth.general-Fehler -3.)', 'accessNotGranted'],
  ['authentication_failed', 'Connection error making token request', 'networkFailure'],
  ['authentication_failed', 'Non-200 HTTP response (503) making token request', 'networkFailure'],
  ['token_exchange_failed', 'Network error', 'networkFailure'],
  ['browser_not_found', 'No browser', 'unexpected'],
])('maps %s "%s" to %s, without the message', async (code, message, expectedCode) => {
  RNAppAuth.authorize.mockRejectedValue({code, message: `${message} test-token`});

  await expect(createAuthBrowserAdapter().authorizeClient(REQUEST)).rejects.toMatchObject({
    code: expectedCode,
    message: expect.not.stringContaining('test-token'),
  });
});
