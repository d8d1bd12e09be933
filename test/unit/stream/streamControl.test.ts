import {runForDuration} from '../../support/fakeTimers';
import {
  createDestinationRow,
  createSwitcherRow,
  SERVER_URL,
  STREAM_KEY,
} from '../../support/sampleRecords';
import {startShowApp} from '../../support/showApp';
import {startTestApp} from '../../support/testApp';

const EXPECTED_OUTPUT = {serverUrl: SERVER_URL, streamKey: STREAM_KEY};

let app;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await startShowApp();
});
afterEach(() => jest.clearAllTimers());

function sendDestination() {
  return runForDuration(
    app.streamControl.sendDestination(
      app.destinations.getActiveDestination(),
      new AbortController().signal,
    ),
  );
}

async function startStream(consents = []) {
  const question = app.streamControl.startStream(consents);
  await jest.advanceTimersByTimeAsync(3000);
  return question;
}

function getHeldIds() {
  return app.encoderMonitor.getState().heldDestinationIds;
}

describe('Send', () => {
  it('sets server and key and leaves the bitrates', async () => {
    expect(await sendDestination()).toBe('resolved');

    expect(app.atem.getState()).toMatchObject({
      ...EXPECTED_OUTPUT,
      bitrates: [6e6, 9e6],
      streamState: 'idle',
    });
    expect(getHeldIds()).toEqual(['destination']);
  });

  it('confirms values that the device already holds and does not report again', async () => {
    app.atem.configureDevice({echoesUnchangedSettings: false});
    await sendDestination();

    expect(await sendDestination()).toBe('resolved');
  });

  it.each([
    ['deviceNotConnected', atem => atem.setPower(false)],
    ['noEncoder', atem => atem.restartDevice({hasEncoder: false})],
    ['alreadyStreaming', atem => atem.pressOnAir()],
    [
      'settingsNotAccepted',
      atem =>
        atem.configureDevice({
          ignoresStreamSettings: true,
          serverUrl: SERVER_URL,
          streamKey: 'previous-1a2b',
        }),
    ],
  ])('fails within 3 s with %s', async (code, prepareDevice) => {
    prepareDevice(app.atem);
    await jest.advanceTimersByTimeAsync(5000);

    expect(await sendDestination()).toBe(code);
    expect(getHeldIds()).toEqual([]);
  });
});

describe('Go Live', () => {
  it('sends the key and starts once, also on a double tap', async () => {
    await Promise.all([app.streamControl.startStream(), startStream()]);

    expect(app.getEncoderOutputs()).toEqual([EXPECTED_OUTPUT]);
    expect(app.atem.getCommandCount('StrR')).toBe(1);
  });

  it('sends no start command while a restarted switcher keeps a previous key', async () => {
    await sendDestination();
    app.atem.restartDevice({streamKey: 'previous-1a2b', ignoresStreamSettings: true});
    await jest.advanceTimersByTimeAsync(5000);
    expect(getHeldIds()).toEqual([]);

    await startStream();
    expect(app.streamControl.store.getState().errorCode).toBe('settingsNotAccepted');
    expect(app.atem.getCommandCount('StrR')).toBe(0);

    app.atem.configureDevice({ignoresStreamSettings: false});
    await startStream();
    expect(app.getEncoderOutputs()).toEqual([EXPECTED_OUTPUT]);
  });

  it('warns after 20 s of connecting, and Stop still works', async () => {
    app.atem.configureDevice({canReachServer: false});
    await runForDuration(app.streamControl.startStream(), 19000);
    expect(app.encoderMonitor.getState().hasConnectingTimedOut).toBe(false);
    await jest.advanceTimersByTimeAsync(1100);
    expect(app.encoderMonitor.getState().hasConnectingTimedOut).toBe(true);

    await runForDuration(app.streamControl.stopStream());

    expect(app.atem.getState().streamState).toBe('idle');
    expect(app.encoderMonitor.getState().hasConnectingTimedOut).toBe(false);
    expect(app.streamControl.store.getState()).toMatchObject({operation: null, errorCode: null});
  });

  it('does not start after Stop has cancelled it', async () => {
    app.atem.link.setState({delayMs: 100});
    await runForDuration(app.streamControl.startStream(), 50);

    await runForDuration(app.streamControl.stopStream());

    expect(app.atem.getState()).toMatchObject({streamKey: STREAM_KEY, streamState: 'idle'});
  });

  it('sends no key to a switcher that connected by itself until the user confirms it', async () => {
    await app.records.updateRecords(({switchers: [row]}) => ({
      switchers: [{...row, isConfirmed: false}],
    }));

    expect(await startStream()).toMatchObject({type: 'confirmDevice'});
    expect(app.atem.getCommandCount('CRSS')).toBe(0);

    await startStream(['confirmDevice']);
    expect(app.getEncoderOutputs()).toEqual([EXPECTED_OUTPUT]);
    expect(app.activeEncoder.getState().switcher.isConfirmed).toBe(true);
  });

  it('asks before reusing a per-session key, also one streamed with the hardware button', async () => {
    await app.records.updateRecords((_, addSecret) => ({
      destinations: [createDestinationRow(addSecret, {kind: 'perSession'})],
    }));
    await sendDestination();
    app.atem.pressOnAir();
    await jest.advanceTimersByTimeAsync(2000);
    await runForDuration(app.streamControl.stopStream());

    expect(await startStream()).toMatchObject({type: 'reuseKey'});
    expect(app.getEncoderOutputs()).toEqual([]);

    await startStream(['reuseKey']);
    expect(app.getEncoderOutputs()).toEqual([EXPECTED_OUTPUT]);
  });

  it('streams through a Web Presenter while the ATEM cuts', async () => {
    await app.records.updateRecords(({switchers}) => ({
      switchers: [
        ...switchers,
        createSwitcherRow(app.webPresenter, {id: 'presenter', protocol: 'webPresenter'}),
      ],
    }));
    await runForDuration(app.switchers.selectEncoder('presenter'));

    await startStream();
    await runForDuration(app.switcherControl.runCommand({type: 'cut'}));

    expect(app.webPresenter.getState()).toMatchObject({...EXPECTED_OUTPUT, status: 'Streaming'});
    expect(app.atem.getState()).toMatchObject({
      programInputId: 2,
      streamKey: '',
      streamState: 'idle',
    });
  });
});

it('leaves the stream running when the app ends, and recognizes it after a restart', async () => {
  await startStream();
  app.lifecycle.stopApp();

  const {services} = await startTestApp({environment: app.environment, files: app.files});
  await jest.advanceTimersByTimeAsync(1000);

  expect(app.atem.getCommandCount('StrR')).toBe(1);
  expect(services.activeEncoder.getState().snapshot.stream.state).toBe('streaming');
  expect(services.encoderMonitor.getState().heldDestinationIds).toEqual(['destination']);
});
