import {FAULTS, ROUTES} from '../../support/fakePlatformApi';
import {installFakeTimers, runForDuration} from '../../support/fakeTimers';
import {DAY_MS, startStreamingApp} from '../../support/platformApp';

installFakeTimers();

const getFallbackId = app => app.services.platformKeys.store.getState().fallbackDestinationId;

it.each(['sendKey', 'goLive'])('%s fetches a Twitch key that has been reset', async action => {
  const app = await startStreamingApp('twitch');
  app.twitch.resetStreamKey();

  await app[action]();

  expect(app.atem.getState().streamKey).toBe(app.twitch.conditions.streamKey);
  expect(await app.getDestinationKey()).toBe(app.twitch.conditions.streamKey);
  expect(getFallbackId(app)).toBeNull();
});

it.each([
  ['no internet', app => app.phone.store.setState({hasInternet: false})],
  ['a timeout', app => app.api.injectFault(ROUTES.twitchKey, FAULTS.timeout)],
  ['503', app => app.api.injectFault(ROUTES.twitchKey, FAULTS.unavailable)],
  ['a revoked grant', app => app.twitch.issuer.revokeGrants()],
])('sends the stored key after %s, and reports that', async (_name, injectFault) => {
  const app = await startStreamingApp('twitch');
  const storedKey = app.twitch.conditions.streamKey;
  app.twitch.resetStreamKey();
  injectFault(app);

  await app.sendKey();

  expect(app.atem.getState().streamKey).toBe(storedKey);
  expect(getFallbackId(app)).toBe(app.destinationId);
});

it('refuses a streaming device within 3 s although the platform does not answer', async () => {
  const app = await startStreamingApp('twitch');
  await app.goLive();
  app.api.injectFault(ROUTES.twitchKey, FAULTS.timeout);

  const sending = app.services.streamControl.sendDestination(
    app.getRecords().destinations[0],
    new AbortController().signal,
  );

  expect(await runForDuration(sending, 3000)).toBe('alreadyStreaming');
});

it('names the cause when the key can be neither fetched nor read', async () => {
  const app = await startStreamingApp('twitch');
  await app.adapters.storage.keychain.deleteSecret(app.getRecords().destinations[0].keyRef);
  app.phone.store.setState({hasInternet: false});

  await expect(app.sendKey()).rejects.toMatchObject({code: 'noInternet'});
});

it('sends the own key of a broadcast from YouTube Studio, and inserts nothing', async () => {
  const app = await startStreamingApp('youtube');
  const today = app.youtube.scheduleStudioBroadcast('Today', new Date(Date.now() + 3600000));
  app.youtube.scheduleStudioBroadcast('Next week', new Date(Date.now() + 7 * DAY_MS));
  const {requestLog} = app.simulation.platforms;
  requestLog.length = 0;

  expect(await app.listBroadcasts()).toMatchObject([{title: 'Today'}, {title: 'Next week'}]);
  await app.chooseBroadcast(today);
  await app.sendKey();

  expect(app.atem.getState().streamKey).toBe(app.youtube.streams[1].streamKey);
  expect(requestLog.filter(route => route.startsWith('POST'))).toEqual([]);
  expect(app.getRecords().broadcasts[0].viewerUrl).toBe(
    `${app.services.config.youtube.watchUrl}?v=${today.id}`,
  );
});

it('sends the app’s own key once the chosen broadcast has been deleted', async () => {
  const app = await startStreamingApp('youtube');
  const broadcast = app.youtube.scheduleStudioBroadcast('Today', new Date());
  await app.chooseBroadcast(broadcast);
  app.youtube.deleteBroadcast(broadcast.id);

  await app.sendKey();

  expect(app.atem.getState().streamKey).toBe(app.youtube.streams[0].streamKey);
  expect(app.getRecords().broadcasts).toMatchObject([{state: 'failed'}]);
});
