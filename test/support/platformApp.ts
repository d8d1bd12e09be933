import {SECRETS_FILE_NAME} from '../../dev/phone/nodeStorage';
import {submitConsent} from '../../dev/simulators/platforms/pkceAuthBrowser';
import {waitForState} from '../../lib/Helpers/timing';
import {
  getBroadcastMismatch,
  listBroadcastStatuses,
} from '../../lib/Services/stream/broadcastStatus';
import {createFakePlatformApi} from './fakePlatformApi';
import {runUntilSettled} from './fakeTimers';
import {createTestApp, createTestEnvironment} from './testApp';

export const DAY_MS = 24 * 60 * 60000;

/** A running app with helpers for platform tests. It reaches devices only with `hasWifi`. */
export async function startPlatformApp({hasWifi = false, ...options} = {}) {
  const environment = options.environment ?? (await createTestEnvironment());
  const {platforms} = environment.simulation;
  const api = options.api ?? createFakePlatformApi(platforms);
  const app = await createTestApp({...options, environment});
  const {services, files, network} = app;
  app.phone.store.setState({hasWifi});
  await services.lifecycle.startApp();
  await services.lifecycle.completeOnboarding();
  await jest.advanceTimersByTimeAsync(0);

  const getRecords = services.records.store.getState;
  const getYouTubeAccountId = () =>
    getRecords().accounts.find(({platform}) => platform === 'youtube').id;

  return {
    ...app,
    api,
    youtube: platforms.youtube,
    twitch: platforms.twitch,
    atem: environment.simulation.switchers.atem,
    getRecords,
    getSecrets: () => Object.values(JSON.parse(files.get(SECRETS_FILE_NAME)?.toString() ?? '{}')),
    getDestinationKey: () => services.records.getSecret(getRecords().destinations[0].keyRef),
    connectAccount(platform, decision = 'allow') {
      app.adapters.system.authBrowser.user.decision = decision;
      const onUserCode = prompt =>
        submitConsent(network.transport, prompt.verificationUrl, decision);
      const connection = services.accounts.connectAccount(platform, {onUserCode});
      // The PKCE digest takes real time, during which the fake clock must stand still.
      return (platform === 'twitch' ? runUntilSettled(connection) : connection).finally(() =>
        jest.advanceTimersByTimeAsync(0),
      );
    },
    createBroadcast: (values = {}, signal = undefined) =>
      services.broadcasts.createBroadcast(
        getYouTubeAccountId(),
        {title: 'Sunday {date}', visibility: 'unlisted', scheduledAt: null, ...values},
        signal,
      ),
    chooseBroadcast: ({id}) => services.broadcasts.chooseBroadcast(getYouTubeAccountId(), id),
    listBroadcasts: (signal = undefined) =>
      services.broadcasts.listChannelBroadcasts(getYouTubeAccountId(), signal),
    getRemoteStatuses: () =>
      platforms.youtube.getBroadcasts().map(({lifeCycleStatus}) => lifeCycleStatus),
    getMismatch: () =>
      getBroadcastMismatch(
        listBroadcastStatuses(getRecords(), services.encoderMonitor.getState())[0],
        services.activeEncoder.getState().snapshot.stream?.state ?? null,
        services.broadcastReports.getState(),
      ),
    getStreamErrorCode: () => services.streamControl.store.getState().errorCode,
    sendKey: () =>
      runUntilSettled(
        services.streamControl.sendDestination(
          getRecords().destinations[0],
          new AbortController().signal,
        ),
      ),
    goLive: (consents = []) => runUntilSettled(services.streamControl.startStream(consents)),
    stopStream: () =>
      runUntilSettled(services.streamControl.stopStream()).then(() =>
        jest.advanceTimersByTimeAsync(500),
      ),
    restartApp() {
      services.lifecycle.stopApp();
      return startPlatformApp({...options, hasWifi, environment, files, api});
    },
  };
}

export async function startConnectedApp(platform, options = {}) {
  const app = await startPlatformApp(options);
  return {...app, ...(await app.connectAccount(platform))};
}

/** A connected app whose encoder is the simulated ATEM, which it finds by itself. */
export async function startStreamingApp(platform, options = {}) {
  const app = await startConnectedApp(platform, {...options, hasWifi: true});
  const {activeEncoder, switchers} = app.services;
  await runUntilSettled(waitForState(activeEncoder, ({snapshot}) => snapshot.stream !== null));
  await switchers.selectSwitcher(activeEncoder.getState().switcher.id);
  return app;
}
