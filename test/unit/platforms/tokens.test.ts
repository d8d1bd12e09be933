import {createJsonResponse, createPageResponse} from '../../../dev/simulators/http';
import {delayResponse, FAULTS, ROUTES} from '../../support/fakePlatformApi';
import {installFakeTimers, runUntilSettled} from '../../support/fakeTimers';
import {startConnectedApp} from '../../support/platformApp';

installFakeTimers();

const getAccountStatus = app => app.getRecords().accounts[0].status;

describe.each([
  ['youtube', ROUTES.googleToken],
  ['twitch', ROUTES.twitchToken],
])('a %s refresh at launch', (platform, tokenRoute) => {
  async function restartWithFault(fault) {
    const app = await startConnectedApp(platform);
    const previous = {secrets: app.getSecrets(), requestCount: app.api.countRequests(tokenRoute)};
    app[platform].issuer.expireAccessTokens();
    app.api.injectFault(tokenRoute, fault);
    return {app: await app.restartApp(), previous};
  }

  it.each([
    ['a timeout', FAULTS.timeout],
    ['503', FAULTS.unavailable],
    ['429', FAULTS.rateLimited],
    ['a captive portal’s page with 200', FAULTS.captivePortal],
    ['a proxy’s page with 401', () => createPageResponse('invalid_grant', '', 401)],
    ['JSON without tokens', () => createJsonResponse({})],
    [
      'another OAuth error',
      () =>
        createJsonResponse({error: 'invalid_client', status: 400, message: 'invalid client'}, 400),
    ],
  ])('keeps the account and its tokens after %s', async (_name, fault) => {
    const {app, previous} = await restartWithFault(fault);

    await jest.advanceTimersByTimeAsync(90000);

    expect(app.api.countRequests(tokenRoute)).toBeGreaterThan(previous.requestCount);
    expect(getAccountStatus(app)).toBe('connected');
    expect(app.getSecrets()).toEqual(previous.secrets);
  });

  it('gives needsReauth after invalid_grant, and keeps the destination', async () => {
    const {app} = await restartWithFault(FAULTS.invalidGrant);

    expect(getAccountStatus(app)).toBe('needsReauth');
    expect(await app.getDestinationKey()).toMatch(/01$/);
  });

  it('does not restore the tokens after Sign out', async () => {
    const {app} = await restartWithFault(delayResponse(5000));

    await app.services.accounts.signOutAccount(app.getRecords().accounts[0].id);
    await jest.advanceTimersByTimeAsync(10000);

    expect(app.getRecords().accounts).toEqual([]);
    expect(app.getSecrets()).toEqual([]);
  });

  it('does not let a late invalid_grant end a newer sign-in', async () => {
    const {app} = await restartWithFault((handleRequest, route) =>
      delayResponse(10000)(() => FAULTS.invalidGrant(handleRequest, route), route),
    );
    app.api.clearFaults();

    await app.connectAccount(platform);
    await jest.advanceTimersByTimeAsync(10000);

    expect(getAccountStatus(app)).toBe('connected');
  });
});

it('times out after 15 s, retries with backoff, and stops when cancelled', async () => {
  const app = await startConnectedApp('youtube');
  const controller = new AbortController();
  app.api.injectFault(ROUTES.insertBroadcast, FAULTS.timeout);

  const creation = app.createBroadcast({}, controller.signal);
  const requestCounts = [];
  for (const stepMs of [15490, 20, 15980, 20]) {
    await jest.advanceTimersByTimeAsync(stepMs);
    requestCounts.push(app.api.countRequests(ROUTES.insertBroadcast));
  }
  controller.abort();

  await expect(creation).rejects.toMatchObject({code: 'cancelled'});
  await jest.advanceTimersByTimeAsync(30000);
  expect(requestCounts).toEqual([1, 2, 2, 3]);
  expect(app.api.countRequests(ROUTES.insertBroadcast)).toBe(3);
});

it('fails with noInternet, without retries, on an offline phone', async () => {
  const app = await startConnectedApp('youtube');
  app.phone.store.setState({hasInternet: false});

  await expect(app.listBroadcasts()).rejects.toMatchObject({code: 'noInternet'});
});

it.each([
  ['expired', () => jest.setSystemTime(Date.now() + 3600000)],
  ['rejected', app => app.youtube.issuer.expireAccessTokens()],
])('refreshes an %s access token once for concurrent calls', async (_name, invalidateToken) => {
  const app = await startConnectedApp('youtube');
  const requestCount = app.api.countRequests(ROUTES.googleToken);
  app.api.injectFault(ROUTES.googleToken, delayResponse(1000));
  invalidateToken(app);

  await runUntilSettled(Promise.all([app.listBroadcasts(), app.listBroadcasts()]));

  expect(app.api.countRequests(ROUTES.googleToken)).toBe(requestCount + 1);
});

it('asks to sign in again when the tokens are missing from the keychain', async () => {
  const app = await startConnectedApp('youtube');
  await app.adapters.storage.keychain.deleteSecret(app.getRecords().accounts[0].tokenRef);

  expect(getAccountStatus(await app.restartApp())).toBe('needsReauth');
});

it('validates a Twitch token at start and in every hour', async () => {
  const firstApp = await startConnectedApp('twitch');
  const requestCount = firstApp.api.countRequests(ROUTES.twitchValidate);
  const app = await firstApp.restartApp();

  for (const expectedCount of [1, 2, 3]) {
    expect(app.api.countRequests(ROUTES.twitchValidate) - requestCount).toBe(expectedCount);
    await jest.advanceTimersByTimeAsync(3600000);
  }
});

describe('a rotated Twitch refresh token', () => {
  async function restartDuringRefresh(responseDelayMs) {
    const app = await startConnectedApp('twitch');
    app.twitch.issuer.expireAccessTokens();
    app.api.injectFault(ROUTES.twitchToken, delayResponse(responseDelayMs), 1);
    return app.restartApp();
  }

  async function expectNextRefreshToSucceed(app) {
    const secrets = app.getSecrets();
    app.twitch.issuer.expireAccessTokens();
    const nextApp = await app.restartApp();
    expect(getAccountStatus(nextApp)).toBe('connected');
    expect(nextApp.getSecrets()).not.toEqual(secrets);
  }

  it('is saved after its caller has timed out', async () => {
    const app = await restartDuringRefresh(40000);

    await jest.advanceTimersByTimeAsync(41000);

    await expectNextRefreshToSucceed(app);
  });

  it('is saved after its caller has been cancelled', async () => {
    const app = await restartDuringRefresh(2000);

    app.services.lifecycle.stopApp();
    await jest.advanceTimersByTimeAsync(3000);

    await expectNextRefreshToSucceed(app);
  });

  it('is saved by the next call after a failed keychain write', async () => {
    const app = await restartDuringRefresh(2000);
    jest
      .spyOn(app.adapters.storage.keychain, 'setSecret')
      .mockRejectedValueOnce(new Error('locked'));

    await jest.advanceTimersByTimeAsync(3600000);

    await expectNextRefreshToSucceed(app);
  });
});
