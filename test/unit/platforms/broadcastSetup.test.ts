import {FAULTS, ROUTES} from '../../support/fakePlatformApi';
import {installFakeTimers, runUntilSettled} from '../../support/fakeTimers';
import {DAY_MS, startConnectedApp} from '../../support/platformApp';

installFakeTimers();

let app;
beforeEach(async () => {
  app = await startConnectedApp('youtube');
});

function expectOneReadyBroadcast() {
  expect(app.youtube.getBroadcasts()).toMatchObject([
    {lifeCycleStatus: 'ready', boundStreamId: 'stream-01'},
  ]);
  const [{id}] = app.youtube.getBroadcasts();
  expect(app.getRecords().broadcasts).toMatchObject([
    {
      state: 'ready',
      remoteStreamId: 'stream-01',
      viewerUrl: `${app.services.config.youtube.watchUrl}?v=${id}`,
    },
  ]);
}

describe('createBroadcast', () => {
  it('creates and binds a broadcast, and remembers the form’s values', async () => {
    await app.services.preferences.updatePreferences({activeDestinationId: null});

    await app.createBroadcast({title: ' Q&A "live" {date}\n', visibility: 'private'});

    expectOneReadyBroadcast();
    expect(app.youtube.getBroadcasts()[0]).toMatchObject({
      title: 'Q&A "live" 3 Mar 2030',
      privacyStatus: 'private',
      enableMonitorStream: false,
    });
    expect(app.services.preferences.store.getState()).toMatchObject({
      activeDestinationId: app.destinationId,
      lastBroadcastTitle: 'Q&A "live" {date}',
      lastBroadcastVisibility: 'private',
    });
  });

  it('expands {date} to the scheduled day', async () => {
    const scheduledAt = new Date(2030, 2, 10, 23, 30);

    await app.createBroadcast({scheduledAt});

    expect(app.youtube.getBroadcasts()).toMatchObject([
      {title: 'Sunday 10 Mar 2030', scheduledStartTime: scheduledAt.toISOString()},
    ]);
  });

  it.each([
    [{title: `${'x'.repeat(93)} {date}`}, 'titleTooLong'],
    [{scheduledAt: new Date(2030, 2, 3, 8)}, 'startTimeInPast'],
  ])('sends nothing for %j', async (values, code) => {
    await expect(app.createBroadcast(values)).rejects.toMatchObject({code});

    expect(app.api.countRequests(ROUTES.insertBroadcast)).toBe(0);
  });

  it('creates one broadcast despite a lost insert response, a second tap and a 503 on bind', async () => {
    app.api.injectFault(ROUTES.insertBroadcast, FAULTS.lostResponse, 1);
    app.api.injectFault(ROUTES.bindBroadcast, FAULTS.unavailable, 1);

    await runUntilSettled(Promise.all([app.createBroadcast(), app.createBroadcast()]));

    expectOneReadyBroadcast();
  });

  it('does not count a broadcast as ready while bind reports no stream', async () => {
    app.api.injectFault(ROUTES.bindBroadcast, async handleRequest => {
      const response = await handleRequest();
      return {...response, body: response.body.replace('boundStreamId', 'otherField')};
    });

    await expect(runUntilSettled(app.createBroadcast())).rejects.toMatchObject({
      code: 'platformUnavailable',
    });

    expect(app.getRecords().broadcasts).toMatchObject([{state: 'created', remoteStreamId: null}]);
  });

  it.each([false, true])(
    'adopts the broadcast of an unanswered insert (restart: %s)',
    async restarts => {
      const controller = new AbortController();
      app.api.injectFault(ROUTES.insertBroadcast, FAULTS.lostResponse, 1);
      setTimeout(() => controller.abort(), 5000);
      await expect(
        runUntilSettled(app.createBroadcast({}, controller.signal)),
      ).rejects.toMatchObject({code: 'cancelled'});
      app = restarts ? await app.restartApp() : app;

      await app.createBroadcast();

      expectOneReadyBroadcast();
    },
  );

  it('adopts an unbound broadcast after a restart', async () => {
    app.api.injectFault(ROUTES.bindBroadcast, FAULTS.unavailable);
    await expect(runUntilSettled(app.createBroadcast())).rejects.toMatchObject({
      code: 'platformUnavailable',
    });
    expect(app.getRecords().broadcasts).toMatchObject([{state: 'created'}]);
    app.api.clearFaults();
    app = await app.restartApp();

    await app.createBroadcast();

    expectOneReadyBroadcast();
  });

  it('does not adopt another broadcast with the same title', async () => {
    await app.createBroadcast({title: 'Service', scheduledAt: new Date(Date.now() + 7 * DAY_MS)});
    app.api.injectFault(ROUTES.insertBroadcast, FAULTS.unavailable, 1);

    await runUntilSettled(app.createBroadcast({title: 'Service'}));

    expect(app.getRecords().broadcasts).toMatchObject([
      {remoteBroadcastId: app.youtube.getBroadcasts()[1].id},
    ]);
  });
});

describe('existing broadcasts', () => {
  const scheduleBroadcast = dayCount =>
    app.youtube.scheduleStudioBroadcast(
      `Day ${dayCount}`,
      new Date(Date.now() + dayCount * DAY_MS),
    );

  it('lists all pages, live ones first and then by start time, without ended ones', async () => {
    const scheduled = Array.from({length: 60}, (_, index) => scheduleBroadcast(index));
    scheduled[0].lifeCycleStatus = 'complete';
    scheduled[1].scheduledStartTime = '1970-01-01T00:00:00Z';
    scheduled[59].lifeCycleStatus = 'live';

    const summaries = await app.listBroadcasts();

    const expected = [scheduled[59], ...scheduled.slice(2, 59), scheduled[1]];
    expect(summaries.map(({title}) => title)).toEqual(expected.map(({title}) => title));
  });

  it('binds the app’s stream to a chosen broadcast that has none', async () => {
    await app.chooseBroadcast(
      app.youtube.addBroadcast({
        title: 'Unbound',
        privacyStatus: 'public',
        enableMonitorStream: true,
      }),
    );

    expectOneReadyBroadcast();
  });

  it('keeps the chosen broadcast’s key when the user signs in again', async () => {
    await app.chooseBroadcast(scheduleBroadcast(0));

    await app.connectAccount('youtube');

    expect(await app.getDestinationKey()).toBe(app.youtube.streams[1].streamKey);
  });

  it.each([
    ['broadcastClosed', broadcast => app.youtube.deleteBroadcast(broadcast.id)],
    ['broadcastClosed', broadcast => (broadcast.lifeCycleStatus = 'complete')],
    ['streamNotRtmp', () => (app.youtube.streams[1].ingestionType = 'hls')],
  ])('refuses a broadcast with %s (%#)', async (code, changeInStudio) => {
    const broadcast = scheduleBroadcast(0);
    changeInStudio(broadcast);

    await expect(app.chooseBroadcast(broadcast)).rejects.toMatchObject({code});

    expect(app.getRecords().broadcasts).toEqual([]);
  });
});
