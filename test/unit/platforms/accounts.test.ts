import {DATABASE_FILE_NAME, PREFERENCES_FILE_NAME} from '../../../dev/phone/nodeStorage';
import {createJsonResponse} from '../../../dev/simulators/http';
import {FAULTS, ROUTES} from '../../support/fakePlatformApi';
import {installFakeTimers, runUntilSettled} from '../../support/fakeTimers';
import {startConnectedApp, startPlatformApp} from '../../support/platformApp';

installFakeTimers();

function expectNothingStored(app) {
  expect(app.getRecords()).toMatchObject({accounts: [], destinations: [], broadcasts: []});
  expect(app.getSecrets()).toEqual([]);
}

describe.each([
  ['youtube', 'Sample Channel', 'rtmp://youtube.example.test/live2', 'test-0000-1111-2222-yt01'],
  ['twitch', 'SampleStreamer', 'rtmp://twitch.example.test/app', 'live_1000001_TestKeyTestKeytw01'],
])('connecting %s', (platform, channelName, serverUrl, streamKey) => {
  it('creates the account and its destination, with secrets only in the keychain', async () => {
    const app = await startConnectedApp(platform);

    expect(app.getRecords()).toMatchObject({
      accounts: [{platform, channelName, status: 'connected'}],
      destinations: [{kind: 'platform', label: channelName, serverUrl, accountId: app.accountId}],
    });
    expect(await app.getDestinationKey()).toBe(streamKey);
    expect(app.services.preferences.store.getState().activeDestinationId).toBe(app.destinationId);
    for (const secretPart of [streamKey, `${platform}-access`, `${platform}-refresh`]) {
      expect(app.getSecrets().join()).toContain(secretPart);
      expect(Buffer.from(app.files.get(DATABASE_FILE_NAME)).includes(secretPart)).toBe(false);
      expect(Buffer.from(app.files.get(PREFERENCES_FILE_NAME)).includes(secretPart)).toBe(false);
    }
  });

  it('creates nothing after a refusal', async () => {
    const app = await startPlatformApp();

    await expect(app.connectAccount(platform, 'deny')).rejects.toMatchObject({
      code: 'accessNotGranted',
    });

    expectNothingStored(app);
  });

  it('updates the account when the same channel is connected again', async () => {
    const firstApp = await startConnectedApp(platform);
    firstApp[platform].issuer.revokeGrants();
    const app = await firstApp.restartApp();
    expect(app.getRecords().accounts[0].status).toBe('needsReauth');

    await app.connectAccount(platform);

    expect(app.getRecords()).toMatchObject({
      accounts: [{id: firstApp.accountId, status: 'connected'}],
      destinations: [{id: firstApp.destinationId}],
    });
    expect(await app.getDestinationKey()).toBe(streamKey);
    expect(app.getSecrets()).toHaveLength(2);
  });

  it('sends no request in a build without a client id', async () => {
    const app = await startPlatformApp();
    app.services.config[platform].clientId = null;

    await expect(app.connectAccount(platform)).rejects.toMatchObject({code: 'clientIdMissing'});

    expect(app.simulation.platforms.requestLog).toEqual([]);
  });
});

it.each([
  ['youtube', {hasChannel: false}, 'noChannel'],
  ['youtube', {isLiveStreamingEnabled: false}, 'liveStreamingNotEnabled'],
  ['youtube', {isQuotaExceeded: true}, 'quotaExceeded'],
  ['twitch', {isSetupComplete: false}, 'twitchSetupIncomplete'],
])('names the refusal of %s with %j and creates nothing', async (platform, conditions, code) => {
  const app = await startPlatformApp();
  Object.assign(app[platform].conditions, conditions);

  await expect(app.connectAccount(platform)).rejects.toMatchObject({code});

  expectNothingStored(app);
});

it('finds its own YouTube stream on a later page, among streams of other types', async () => {
  const app = await startPlatformApp();
  for (let index = 0; index < 60; index++) {
    app.youtube.addStream(`Studio ${index}`).ingestionType = index % 2 ? 'hls' : 'rtmp';
  }
  const {streamKey} = app.youtube.addStream('TallyCue');

  await app.connectAccount('youtube');

  expect(await app.getDestinationKey()).toBe(streamKey);
  expect(app.youtube.streams).toHaveLength(61);
});

it('inserts one stream when the insert’s response is lost', async () => {
  const app = await startPlatformApp();
  app.api.injectFault(ROUTES.insertStream, FAULTS.lostResponse, 1);

  await runUntilSettled(app.services.accounts.connectAccount('youtube'));

  expect(app.youtube.streams).toHaveLength(1);
});

it('rejects a key with a line break, which would be a device command', async () => {
  const app = await startPlatformApp();
  app.twitch.conditions.streamKey = 'live_1\nAction: Start';

  await expect(app.connectAccount('twitch')).rejects.toMatchObject({
    code: 'platformUnavailable',
    message: expect.not.stringContaining('live_1'),
  });

  expectNothingStored(app);
});

describe('the device code flow', () => {
  it('keeps polling through failed requests', async () => {
    const app = await startPlatformApp();
    app.api.injectFault(ROUTES.twitchToken, FAULTS.unavailable, 8);

    await app.connectAccount('twitch');

    expect(app.getRecords().accounts).toHaveLength(1);
  });

  it('opens the page, slows down on request, and stops polling when cancelled', async () => {
    const app = await startPlatformApp();
    const controller = new AbortController();
    app.api.injectFault(
      ROUTES.twitchToken,
      () => createJsonResponse({status: 400, message: 'slow_down'}, 400),
      1,
    );

    const connection = app.services.accounts.connectAccount('twitch', {signal: controller.signal});
    await jest.advanceTimersByTimeAsync(12000);
    controller.abort();

    await expect(connection).rejects.toMatchObject({code: 'cancelled'});
    await jest.advanceTimersByTimeAsync(12000);
    expect(app.api.countRequests(ROUTES.twitchToken)).toBe(2);
    expect(app.phone.store.getState().feedbackEvents).toEqual([
      {type: 'link', text: expect.stringContaining('/activate?')},
    ]);
  });

  it('reports an expired code', async () => {
    const app = await startPlatformApp();
    const onUserCode = () => jest.setSystemTime(Date.now() + 1799500);

    await expect(
      runUntilSettled(app.services.accounts.connectAccount('twitch', {onUserCode})),
    ).rejects.toMatchObject({code: 'userCodeExpired'});
  });
});

it('removes everything of an account at Sign out, and keeps another phone signed in', async () => {
  const app = await startConnectedApp('youtube');
  const secondApp = await startConnectedApp('youtube', {environment: app.environment});
  await app.createBroadcast();
  const requestCount = app.simulation.platforms.requestLog.length;

  await app.services.accounts.signOutAccount(app.accountId);

  expect(app.simulation.platforms.requestLog).toHaveLength(requestCount);
  expectNothingStored(app);
  expect(app.services.preferences.store.getState().activeDestinationId).toBeNull();
  expect(await secondApp.listBroadcasts()).toHaveLength(1);
});
