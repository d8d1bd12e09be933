import {createApiError} from '../../../dev/simulators/platforms/youtubeResponses';
import {FAULTS, ROUTES} from '../../support/fakePlatformApi';
import {installFakeTimers} from '../../support/fakeTimers';
import {DAY_MS, startStreamingApp} from '../../support/platformApp';

installFakeTimers();

let app;
beforeEach(async () => {
  app = await startStreamingApp('youtube');
});

function expectOnAir() {
  expect(app.getStreamErrorCode()).toBeNull();
  expect(app.atem.getState().streamState).toBe('streaming');
  expect(app.getRemoteStatuses()).toEqual(['live']);
  expect(app.getRecords().broadcasts).toMatchObject([{state: 'live'}]);
  expect(app.getMismatch()).toBeNull();
}

it('goes through testing with one call, and is live only when YouTube reports it', async () => {
  Object.assign(app.youtube.conditions, {activationDelayMs: 8000, transitionDelayMs: 3000});
  await app.chooseBroadcast(app.youtube.scheduleStudioBroadcast('Today', new Date()));
  const statePairs = new Set();

  app.services.streamControl.startStream();
  while (app.services.streamControl.store.getState().operation) {
    await jest.advanceTimersByTimeAsync(250);
    statePairs.add(`${app.getRemoteStatuses()[0]}/${app.getRecords().broadcasts[0].state}`);
  }

  expectOnAir();
  expect(statePairs).toContain('testStarting/ready');
  expect(statePairs).toContain('liveStarting/ready');
  expect([...statePairs].filter(pair => pair.endsWith('/live'))).toEqual(['live/live']);
});

it('goes live with a broadcast that starts by itself', async () => {
  const broadcast = app.youtube.scheduleStudioBroadcast('Today', new Date());
  broadcast.enableAutoStart = true;
  await app.chooseBroadcast(broadcast);

  await app.goLive();

  expectOnAir();
  expect(app.api.countRequests(ROUTES.transitionBroadcast)).toBe(0);
});

it('does not repeat a transition whose response was lost', async () => {
  await app.createBroadcast();
  app.api.injectFault(ROUTES.transitionBroadcast, FAULTS.lostResponse, 1);

  await app.goLive();

  expectOnAir();
  expect(app.api.countRequests(ROUTES.transitionBroadcast)).toBe(1);
});

it('requests a refused transition only three times', async () => {
  await app.createBroadcast();
  app.api.injectFault(ROUTES.transitionBroadcast, () => createApiError(403, 'invalidTransition'));

  await app.goLive();

  expect(app.getStreamErrorCode()).toBe('transitionRefused');
  expect(app.api.countRequests(ROUTES.transitionBroadcast)).toBe(3);
});

it('reports that YouTube receives no video, and leaves the encoder running', async () => {
  await app.createBroadcast();
  app.youtube.conditions.activationDelayMs = Infinity;

  await app.goLive();

  expect(app.getStreamErrorCode()).toBe('streamInactive');
  expect(app.getMismatch()).toBe('notLive');
});

it('gives up when the encoder stops before the broadcast is live', async () => {
  await app.createBroadcast();
  app.youtube.conditions.activationDelayMs = 8000;
  setTimeout(() => app.atem.pressOff(), 3000);

  await app.goLive();

  expect(app.getStreamErrorCode()).toBe('encoderStoppedEarly');
});

describe('starts no encoder', () => {
  afterEach(() => expect(app.atem.getCommandCount('StrR')).toBe(0));

  it('without an open broadcast', async () => {
    expect(await app.goLive()).toEqual({type: 'createBroadcast', accountId: app.accountId});
  });

  it('without internet', async () => {
    await app.createBroadcast();
    app.phone.store.setState({hasInternet: false});

    await app.goLive();

    expect(app.getStreamErrorCode()).toBe('noInternet');
  });

  it('after the grant has been revoked', async () => {
    await app.createBroadcast();
    app.youtube.issuer.revokeGrants();

    await app.goLive();

    expect(app.getStreamErrorCode()).toBe('needsReauth');
    expect(await app.goLive()).toEqual({type: 'signIn'});
  });

  it('while another phone’s broadcast is still live on the same stream', async () => {
    await app.createBroadcast({visibility: 'private'});
    const boundStreamId = app.youtube.streams[0].id;
    const settings = {title: 'Morning', privacyStatus: 'public', enableMonitorStream: false};
    app.youtube.addBroadcast({...settings, boundStreamId}).lifeCycleStatus = 'live';

    await app.goLive();

    expect(app.getStreamErrorCode()).toBe('otherBroadcastLive');
  });

  it('for a broadcast that was deleted in YouTube Studio', async () => {
    await app.createBroadcast();
    app.youtube.deleteBroadcast(app.youtube.getBroadcasts()[0].id);

    await app.goLive();

    expect(app.getStreamErrorCode()).toBe('broadcastClosed');
  });
});

it.each([
  ['last week', -7],
  ['next week', 7],
])('asks before it starts the broadcast of %s', async (title, dayCount) => {
  const startTime = new Date(Date.now() - (Date.now() % 1000) + dayCount * DAY_MS);
  await app.chooseBroadcast(app.youtube.scheduleStudioBroadcast(title, startTime));

  expect(await app.goLive()).toMatchObject({
    type: 'confirmBroadcast',
    broadcast: {title, scheduledAt: startTime.toISOString(), visibility: 'public'},
  });
  expect(app.atem.getCommandCount('StrR')).toBe(0);

  await app.goLive(['confirmBroadcast']);
  expectOnAir();
});

it('leaves the broadcast ready after the hardware button, until Go Live', async () => {
  await app.createBroadcast();
  await app.sendKey();

  app.atem.pressOnAir();
  await jest.advanceTimersByTimeAsync(10000);
  expect(app.getMismatch()).toBe('notLive');
  expect(app.getRemoteStatuses()).toEqual(['ready']);

  await app.goLive();
  expectOnAir();
  expect(app.atem.getCommandCount('StrR')).toBe(0);
});

it.each([
  ['its hardware button', () => app.atem.pressOff()],
  ['a restart that loses the key', () => app.atem.restartDevice({streamKey: 'previous-key'})],
])(
  'warns and resumes the same broadcast after the encoder stops by %s',
  async (_name, stopEncoder) => {
    await app.createBroadcast();
    await app.goLive();
    const [{viewerUrl}] = app.getRecords().broadcasts;

    stopEncoder();
    await jest.advanceTimersByTimeAsync(10000);
    expect(app.getMismatch()).toBe('encoderStopped');

    await app.goLive();
    expectOnAir();
    expect(app.getRecords().broadcasts[0].viewerUrl).toBe(viewerUrl);
  },
);

it('warns while the encoder of a live broadcast has lost its server', async () => {
  await app.createBroadcast();
  await app.goLive();

  app.atem.configureDevice({canReachServer: false});
  await jest.advanceTimersByTimeAsync(2000);

  expect(app.getMismatch()).toBe('noVideo');
});

it('notices a broadcast that was ended in YouTube Studio', async () => {
  await app.createBroadcast();
  await app.goLive();

  app.youtube.startTransition(app.youtube.getBroadcasts()[0], 'complete');
  await jest.advanceTimersByTimeAsync(181000);

  expect(app.getRecords().broadcasts).toMatchObject([{state: 'complete'}]);
  expect(app.getMismatch()).toBe('notLive');
});
