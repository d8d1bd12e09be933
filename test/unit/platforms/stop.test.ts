import {
  createListResponse,
  serializeBroadcast,
} from '../../../dev/simulators/platforms/youtubeResponses';
import {delayResponse, FAULTS, ROUTES} from '../../support/fakePlatformApi';
import {installFakeTimers, runUntilSettled} from '../../support/fakeTimers';
import {startStreamingApp} from '../../support/platformApp';
import {createDestinationRow} from '../../support/sampleRecords';

installFakeTimers();

let app;
beforeEach(async () => {
  app = await startStreamingApp('youtube');
});

const getEndErrorCode = ({services}) => services.broadcastEnding.store.getState().errorCode;

const startSecondApp = () =>
  startStreamingApp('youtube', {
    environment: app.environment,
    api: app.api,
    localAddress: '192.0.2.201',
  });

async function startShow() {
  await app.createBroadcast();
  await app.goLive();
}

async function startStudioShow() {
  await app.chooseBroadcast(app.youtube.scheduleStudioBroadcast('This hall', new Date()));
  await app.goLive();
}

function addOtherEncodersBroadcast() {
  return Object.assign(app.youtube.scheduleStudioBroadcast('Other hall', new Date()), {
    lifeCycleStatus: 'live',
  });
}

async function addUnreachableChannel({services}) {
  await services.records.updateRecords(({accounts, destinations}, addSecret) => ({
    accounts: [{...accounts[0], id: 'other', tokenRef: addSecret('{}')}, ...accounts],
    destinations: [
      ...destinations,
      createDestinationRow(addSecret, {
        id: 'other-destination',
        kind: 'platform',
        accountId: 'other',
        serverUrl: destinations[0].serverUrl,
      }),
    ],
  }));
}

async function stopWithoutQuota() {
  await startShow();
  app.youtube.conditions.isQuotaExceeded = true;
  await app.stopStream();
  app.youtube.conditions.isQuotaExceeded = false;
}

it('stops the encoder at once, retries a refresh that returns 503, and completes', async () => {
  await startShow();
  app.youtube.issuer.expireAccessTokens();
  app.api.injectFault(ROUTES.googleToken, FAULTS.unavailable, 1);

  const stopping = app.services.streamControl.stopStream();
  await jest.advanceTimersByTimeAsync(0);
  expect(app.atem.getState().streamState).toBe('stopping');
  expect(app.getRemoteStatuses()).toEqual(['live']);

  await runUntilSettled(stopping);
  expect(app.getRemoteStatuses()).toEqual(['complete']);
  expect(app.getRecords().broadcasts).toMatchObject([{state: 'complete', isEndPending: false}]);
});

it('reports quotaExceeded, keeps the account, and offers the retry after a restart', async () => {
  await stopWithoutQuota();
  expect(app.atem.getState().streamState).toBe('idle');
  expect(getEndErrorCode(app)).toBe('quotaExceeded');

  app = await app.restartApp();
  await jest.advanceTimersByTimeAsync(5000);
  expect(app.getRecords()).toMatchObject({
    accounts: [{status: 'connected'}],
    broadcasts: [{state: 'live', isEndPending: true}],
  });
  expect(app.getRemoteStatuses()).toEqual(['live']);

  await app.services.broadcastEnding.endBroadcast(app.getRecords().broadcasts[0]);
  expect(app.getRemoteStatuses()).toEqual(['complete']);
});

it('ends a broadcast that is still open before the next one gets video on its stream', async () => {
  await stopWithoutQuota();

  await startShow();

  expect(app.getRemoteStatuses()).toEqual(['complete', 'live']);
});

it('does not end a broadcast that was resumed while its end was being retried', async () => {
  await startShow();
  app.api.injectFault(ROUTES.listBroadcasts, FAULTS.timeout, 1);
  app.services.streamControl.stopStream();
  await jest.advanceTimersByTimeAsync(1000);

  await app.goLive();
  await jest.advanceTimersByTimeAsync(20000);

  expect(app.getRemoteStatuses()).toEqual(['live']);
  expect(app.getRecords().broadcasts).toMatchObject([{isEndPending: false}]);
});

it('does not show an ended broadcast as live while YouTube’s list lags', async () => {
  await startShow();
  const staleList = createListResponse(
    'liveBroadcast',
    app.youtube.getBroadcasts().map(serializeBroadcast),
    new URLSearchParams({part: 'snippet,status,contentDetails'}),
  );
  app.api.injectFault(ROUTES.listBroadcasts, () => staleList);

  await app.stopStream();

  expect(app.getRecords().broadcasts).toMatchObject([{state: 'complete'}]);
});

it('ends the broadcast and reports the encoder when its link is lost', async () => {
  await startShow();
  app.atem.setPlugged(false);
  await jest.advanceTimersByTimeAsync(3000);

  await app.stopStream();

  expect(app.getStreamErrorCode()).toBe('stopNotSent');
  expect(app.getRemoteStatuses()).toEqual(['complete']);

  app.atem.setPlugged(true);
  await jest.advanceTimersByTimeAsync(5000);
  expect(app.getStreamErrorCode()).toBe('stopNotSent');

  app.atem.pressOff();
  await jest.advanceTimersByTimeAsync(2000);
  expect(app.getStreamErrorCode()).toBeNull();
});

it.each([
  ['waits for video', {activationDelayMs: 8000}, 'ready'],
  ['is in transition', {transitionDelayMs: 8000}, 'complete'],
])('leaves nothing live after Stop while the broadcast %s', async (_name, conditions, state) => {
  await app.createBroadcast();
  Object.assign(app.youtube.conditions, conditions);
  app.services.streamControl.startStream();
  await jest.advanceTimersByTimeAsync(3000);

  await app.stopStream();
  await jest.advanceTimersByTimeAsync(10000);

  expect(app.getRemoteStatuses()).toEqual([state]);
  expect(app.getRecords().broadcasts).toMatchObject([{state, isEndPending: false}]);
});

describe('a broadcast with another key than the device’s', () => {
  it('stays live although it is the current one', async () => {
    await app.chooseBroadcast(addOtherEncodersBroadcast());
    const {serverUrl, maskedKey} = app.getRecords().destinations[0];
    app.atem.configureDevice({serverUrl, streamKey: `other-${maskedKey.slice(-4)}`});
    app.atem.pressOnAir();
    await jest.advanceTimersByTimeAsync(5000);

    await app.stopStream();

    expect(app.atem.getState().streamState).toBe('idle');
    expect(app.getRemoteStatuses()).toEqual(['live']);
  });

  it('stays live after YouTube Studio has bound it to another stream', async () => {
    await startShow();
    app.youtube.getBroadcasts()[0].boundStreamId = app.youtube.addStream('Other hall').id;

    await app.stopStream();

    expect(app.getRemoteStatuses()).toEqual(['live']);
  });

  it('stays live when its key reaches the device during a slow Stop', async () => {
    addOtherEncodersBroadcast();
    await app.sendKey();
    app.atem.pressOnAir();
    await jest.advanceTimersByTimeAsync(1000);
    app.api.injectFault(ROUTES.listBroadcasts, delayResponse(10000), 1);
    setTimeout(() => app.atem.configureDevice({streamKey: app.youtube.streams[1].streamKey}), 1000);

    await app.stopStream();

    expect(app.getRemoteStatuses()).toEqual(['live']);
  });
});

it('ends the live broadcast whose key is stored only as a custom destination', async () => {
  await startStudioShow();
  addOtherEncodersBroadcast();
  const {serverUrl, streamKey} = app.atem.getState();
  await app.services.lifecycle.deleteAllData();
  await app.services.lifecycle.completeOnboarding();
  await app.services.records.updateRecords((_records, addSecret) => ({
    destinations: [createDestinationRow(addSecret, {serverUrl, streamKey})],
  }));
  await app.connectAccount('youtube');
  await jest.advanceTimersByTimeAsync(3000);

  await app.stopStream();

  expect(app.atem.getState().streamState).toBe('idle');
  expect(app.getRemoteStatuses()).toEqual(['complete', 'live']);
});

it('ends the broadcast although another connected channel cannot be queried', async () => {
  await startShow();
  await addUnreachableChannel(app);

  await app.stopStream();

  expect([app.getRemoteStatuses(), getEndErrorCode(app)]).toEqual([['complete'], null]);
});

describe('a second phone', () => {
  it('shows the live broadcast whose key the device holds, and ends it', async () => {
    await startStudioShow();
    addOtherEncodersBroadcast();

    const secondApp = await startSecondApp();
    await jest.advanceTimersByTimeAsync(0);
    expect(secondApp.getRecords().broadcasts).toMatchObject([{title: 'This hall', state: 'live'}]);
    expect(secondApp.getMismatch()).toBeNull();

    await secondApp.stopStream();
    await jest.advanceTimersByTimeAsync(3000);
    expect(app.getRemoteStatuses()).toEqual(['complete', 'live']);
    expect(app.getRecords().broadcasts).toMatchObject([{state: 'complete'}]);
  });

  it('follows a show that the first phone starts later', async () => {
    const secondApp = await startSecondApp();

    await startStudioShow();
    await jest.advanceTimersByTimeAsync(10000);

    expect(secondApp.getRecords().broadcasts).toMatchObject([{title: 'This hall', state: 'live'}]);
  });

  it.each([
    [false, 'complete', null],
    [true, 'live', 'broadcastLookupFailed'],
  ])(
    'looks up an unknown broadcast at Stop (quota exceeded: %s)',
    async (isQuotaExceeded, status, errorCode) => {
      const secondApp = await startSecondApp();
      await addUnreachableChannel(secondApp);
      secondApp.phone.store.setState({hasInternet: false});
      await startStudioShow();
      app.youtube.conditions.isQuotaExceeded = isQuotaExceeded;
      secondApp.phone.store.setState({hasInternet: true});

      await secondApp.stopStream();

      expect(app.getRemoteStatuses()).toEqual([status]);
      expect(getEndErrorCode(secondApp)).toBe(errorCode);
    },
  );
});
