import {waitForDelay} from '../../../lib/Helpers/timing';
import {FAULTS, ROUTES} from '../../support/fakePlatformApi';
import {installFakeTimers, runForDuration} from '../../support/fakeTimers';
import {startStreamingApp} from '../../support/platformApp';
import {createSwitcherRow} from '../../support/sampleRecords';

installFakeTimers();

let app;
beforeEach(async () => {
  app = await startStreamingApp('youtube');
  await app.createBroadcast();
});

async function selectWebPresenter() {
  const {webPresenter} = app.simulation.switchers;
  const row = createSwitcherRow(webPresenter, {id: 'presenter', protocol: 'webPresenter'});
  await app.services.records.updateRecords(({switchers}) => ({switchers: [...switchers, row]}));
  await runForDuration(app.services.switchers.selectEncoder(row.id), 500);
  return webPresenter;
}

it('starts and ends a broadcast through a Web Presenter', async () => {
  const webPresenter = await selectWebPresenter();

  await app.goLive();
  expect(app.getRemoteStatuses()).toEqual(['live']);
  expect(app.getMismatch()).toBeNull();

  await app.stopStream();
  expect(app.getRemoteStatuses()).toEqual(['complete']);
  expect(webPresenter.getState().status).toBe('Idle');
});

describe('Go Live', () => {
  it('does not start an encoder that was replaced while the key was fetched', async () => {
    app.api.injectFault(ROUTES.listBroadcasts, FAULTS.timeout);
    app.services.streamControl.startStream();

    await selectWebPresenter();
    await jest.advanceTimersByTimeAsync(16000);

    expect(app.simulation.switchers.getEncoderOutputs()).toEqual([]);
  });

  it('does not start the broadcast when the encoder connects after 5 minutes', async () => {
    app.atem.configureDevice({canReachServer: false});
    await runForDuration(app.services.streamControl.startStream(), 301000);

    app.atem.configureDevice({canReachServer: true});
    await jest.advanceTimersByTimeAsync(10000);

    expect(app.getRemoteStatuses()).toEqual(['ready']);
    expect(app.getMismatch()).toBe('notLive');
  });

  it('resumes within 5 s when hasInternet is true but no request is answered', async () => {
    await app.goLive();
    app.api.injectFault(ROUTES.listBroadcasts, FAULTS.timeout);
    app.atem.pressOff();
    await jest.advanceTimersByTimeAsync(2000);

    await runForDuration(app.services.streamControl.startStream(), 5000);

    expect(app.atem.getState().streamState).toBe('streaming');
  });
});

describe('Stop', () => {
  it('ends a broadcast whose transition request was still in flight', async () => {
    app.api.injectFault(
      ROUTES.transitionBroadcast,
      handleRequest => {
        // YouTube has accepted the request, but reports `ready` until it responds.
        const response = handleRequest();
        const [broadcast] = app.youtube.getBroadcasts();
        broadcast.lifeCycleStatus = 'ready';
        broadcast.pendingTransition.completesAt = Date.now() + 5000;
        return waitForDelay(5000).then(() => response);
      },
      1,
    );
    await runForDuration(app.services.streamControl.startStream(), 3000);
    expect(app.api.countRequests(ROUTES.transitionBroadcast)).toBe(1);

    await app.stopStream();
    await jest.advanceTimersByTimeAsync(10000);

    expect(app.getRemoteStatuses()).toEqual(['complete']);
  });

  it('is not retried after the hardware button has resumed the show', async () => {
    await app.goLive();
    app.api.injectFault(ROUTES.listBroadcasts, FAULTS.timeout, 1);
    await runForDuration(app.services.streamControl.stopStream(), 3000);

    app.atem.pressOnAir();
    await jest.advanceTimersByTimeAsync(20000);

    expect(app.getRemoteStatuses()).toEqual(['live']);
  });

  it('is not retried after a suspension of 3 minutes', async () => {
    await app.goLive();
    app.api.injectFault(ROUTES.listBroadcasts, FAULTS.timeout, 1);
    await runForDuration(app.services.streamControl.stopStream(), 3000);

    // Synchronous, so that the overdue timers fire in one batch.
    jest.advanceTimersByTime(180000);
    await jest.advanceTimersByTimeAsync(5000);

    expect(app.getRemoteStatuses()).toEqual(['live']);
    expect(app.getRecords().broadcasts).toMatchObject([{isEndPending: true}]);
  });

  it('does not suppress later warnings after it failed and the show resumed', async () => {
    await app.goLive();
    app.youtube.conditions.isQuotaExceeded = true;
    await app.stopStream();
    app.atem.pressOnAir();
    await jest.advanceTimersByTimeAsync(3000);

    app.atem.pressOff();
    await jest.advanceTimersByTimeAsync(3000);

    expect(app.getMismatch()).toBe('encoderStopped');
  });
});

describe('a stored state', () => {
  it('is unconfirmed 4 minutes after YouTube’s last report, until the next one', async () => {
    await app.goLive();
    app.phone.store.setState({hasInternet: false});

    await jest.advanceTimersByTimeAsync(241000);
    expect(app.getMismatch()).toBe('unconfirmed');

    app.phone.store.setState({hasInternet: true});
    await jest.advanceTimersByTimeAsync(1000);
    expect(app.getMismatch()).toBeNull();
  });

  it('does not confirm the Resume of a broadcast that ended while the app was closed', async () => {
    await app.goLive();
    app.api.injectFault(ROUTES.listBroadcasts, FAULTS.timeout);
    app.atem.pressOff();
    app.youtube.startTransition(app.youtube.getBroadcasts()[0], 'complete');
    app = await app.restartApp();
    await jest.advanceTimersByTimeAsync(2000);

    await app.goLive();

    expect(app.getMismatch()).toBe('unconfirmed');
  });
});
