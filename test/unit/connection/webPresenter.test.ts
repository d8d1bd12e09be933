import {waitForDelay} from '../../../lib/Helpers/timing';
import {getOutcome} from '../../support/fakeTimers';
import {
  advanceUntil,
  createConnectedSwitcher,
  createSwitcherFixture,
  setUpSwitcherTests,
  STREAM_SETTINGS,
  waitForOutcome,
} from '../../support/switcherFixture';

const START = {type: 'startStreaming'};

const connectPresenter = prepareDevice => createConnectedSwitcher('webPresenter', prepareDevice);

/** The device receives `rewriteRequest(text)` in place of each request. */
async function connectWithRewrite(rewriteRequest, firmware = 'current') {
  const {transport, network, openConnection, webPresenter} = await createSwitcherFixture();
  webPresenter.setFirmware(firmware);
  transport.openTcpSocket = async (target, options) => {
    const socket = await network.transport.openTcpSocket(target, options);
    return {
      ...socket,
      sendData: bytes => socket.sendData(Buffer.from(rewriteRequest(String(bytes)))),
    };
  };
  const opened = openConnection('webPresenter');
  await jest.advanceTimersByTimeAsync(0);
  return {...opened, device: webPresenter};
}

setUpSwitcherTests();

it('reports an encoder without switching, tally or recording', async () => {
  const {connection, getSnapshot} = await connectPresenter();

  expect(getSnapshot()).toMatchObject({
    productName: 'Blackmagic Web Presenter HD',
    inputs: [],
    transition: null,
    recording: null,
    stream: {state: 'idle'},
  });
  expect(await getOutcome(connection.sendCommand({type: 'cut'}))).toBe('commandUnsupported');
});

it('follows a stream through its states, polling duration, bitrate and cache', async () => {
  const {connection, device, getSnapshot} = await connectPresenter();

  await waitForOutcome(connection.sendCommand(START));
  expect(getSnapshot().stream.state).toBe('connecting');
  device.configureDevice({cachePercent: 35, streamSeconds: 90_060});
  await jest.advanceTimersByTimeAsync(3000);
  expect(getSnapshot().stream).toMatchObject({
    state: 'streaming',
    durationSeconds: 90_062,
    bitsPerSecond: 5_980_000,
    cachePercent: 35,
  });

  device.configureDevice({canReachServer: false});
  await jest.advanceTimersByTimeAsync(1000);
  expect(getSnapshot().stream.state).toBe('interrupted');
  await waitForOutcome(connection.sendCommand({type: 'stopStreaming'}));
  expect([device.getState().status, getSnapshot().stream.state]).toEqual(['Idle', 'idle']);
});

describe.each(['current', 'legacy'])('%s firmware', firmware => {
  it('keeps the quality level, with every byte in a chunk of its own', async () => {
    const {connection, device} = await connectPresenter(presenter => {
      presenter.setFirmware(firmware);
      presenter.configureDevice({qualityLevel: 'Streaming Low', maxChunkBytes: 1});
    });

    await connection.sendStreamSettings({...STREAM_SETTINGS, streamKey: 'schlüssel-🎥'});

    expect(device.getState()).toMatchObject({
      qualityLevel: 'Streaming Low',
      streamKey: 'schlüssel-🎥',
    });
    expect(device.getCommandCount('STREAM XML')).toBe(firmware === 'legacy' ? 1 : 0);
  });

  it('loses the confirmation when another platform is selected at the device', async () => {
    const {connection, device} = await connectPresenter(presenter =>
      presenter.setFirmware(firmware),
    );
    await connection.sendStreamSettings(STREAM_SETTINGS);

    device.configureDevice({platformName: 'Twitch'});
    await jest.advanceTimersByTimeAsync(0);

    expect(connection.hasStreamSettings(STREAM_SETTINGS)).toBe(false);
  });
});

describe('XML upload', () => {
  it('keeps other files and a quality level with a custom name', async () => {
    const platform = {name: 'Hall, left', urlByServer: {}, qualityLevels: ['R&D <1>']};
    const {connection, device} = await connectPresenter(presenter => {
      presenter.setFirmware('legacy');
      presenter.configureDevice({
        platformByFileName: {'Hall.xml': platform},
        qualityLevel: 'R&D <1>',
      });
    });

    await connection.sendStreamSettings({...STREAM_SETTINGS, serverUrl: 'rtmp://other.test/app'});
    await connection.sendStreamSettings(STREAM_SETTINGS);

    expect(Object.keys(device.getState().platformByFileName)).toEqual(['Hall.xml', 'TallyCue.xml']);
    expect(device.getState().qualityLevel).toBe('R&D <1>');
  });

  it('sends no key when the echo has another URL', async () => {
    const {connection, device} = await connectWithRewrite(
      text => text.replace('/live<', '/li<'),
      'legacy',
    );

    expect(await waitForOutcome(connection.sendStreamSettings(STREAM_SETTINGS))).toBe(
      'settingsNotAccepted',
    );
    expect(device.getState()).toMatchObject({platformName: 'YouTube', streamKey: ''});
  });

  it('waits for a device that loads the file after acknowledging it', async () => {
    let uploadText;
    const {connection, device} = await connectWithRewrite(text => {
      uploadText = text.includes('<?xml') ? text : uploadText;
      return text === uploadText ? 'STREAM XML:\n\n' : text;
    }, 'legacy');
    const confirmation = connection.sendStreamSettings(STREAM_SETTINGS);
    await jest.advanceTimersByTimeAsync(450);

    const name = /<name>(.*?)</.exec(uploadText)[1];
    const platform = {
      name,
      urlByServer: {Primary: STREAM_SETTINGS.serverUrl},
      qualityLevels: ['Streaming High'],
    };
    device.broadcastText(uploadText);
    device.configureDevice({platformByFileName: {'TallyCue.xml': platform}});

    expect(await waitForOutcome(confirmation)).toBe('resolved');
    expect(device.getState().serverUrl).toBe(STREAM_SETTINGS.serverUrl);
  });

  it('loses the confirmation when the file is removed', async () => {
    const {connection, device} = await connectPresenter(presenter =>
      presenter.setFirmware('legacy'),
    );
    await connection.sendStreamSettings(STREAM_SETTINGS);

    device.configureDevice({platformByFileName: {}});
    await jest.advanceTimersByTimeAsync(0);

    expect(connection.hasStreamSettings(STREAM_SETTINGS)).toBe(false);
  });
});

describe('faults', () => {
  it('reads a state that arrives before the transport has handed over the socket', async () => {
    const {transport, network, openConnection} = await createSwitcherFixture();
    transport.openTcpSocket = (target, options) =>
      network.transport.openTcpSocket(target, options).finally(() => waitForDelay(10));

    const {states} = openConnection('webPresenter');

    expect(await advanceUntil(() => states.at(-1) === 'connected')).toBe(10);
  });

  it('writes no Start into a dead connection, where TCP would deliver it late', async () => {
    const {connection, device, states} = await connectPresenter();
    device.setPlugged(false);

    expect(await waitForOutcome(connection.sendCommand(START))).toBe('deviceNotConnected');
    device.setPlugged(true);
    await advanceUntil(() => states.at(-1) === 'connected');

    expect(device.getCommandCount('Start')).toBe(0);
  });

  it('does not deliver a rejected Start when the link failed between the poll and the write', async () => {
    const {connection, device, states} = await connectWithRewrite(text => {
      if (text.includes('Action: Start')) {
        device.setPlugged(false);
      }
      return text;
    });

    expect(await waitForOutcome(connection.sendCommand(START))).toBe('notConfirmed');
    device.setPlugged(true);
    await advanceUntil(() => states.at(-1) === 'connected');

    expect(device.getCommandCount('Start')).toBe(0);
  });

  it('writes no settings when a stream has started just before', async () => {
    const {connection, device} = await connectPresenter();

    device.pressOnAir();

    expect(await waitForOutcome(connection.sendStreamSettings(STREAM_SETTINGS))).toBe(
      'alreadyStreaming',
    );
    expect(device.getCommandCount('STREAM SETTINGS')).toBe(0);
  });

  it('reconnects when a request gets no reply although other blocks arrive', async () => {
    const {connection, device, states} = await connectWithRewrite(text =>
      text.includes('Action') ? '' : text,
    );
    setTimeout(() => device.broadcastText('IDENTITY:\nLabel: Hall\n\n'), 1500);

    expect(await waitForOutcome(connection.sendCommand(START))).toBe('notConfirmed');
    await jest.advanceTimersByTimeAsync(500);

    expect(states).toEqual(['connecting', 'connected', 'lost', 'connected']);
  });

  it('reports NACK and stays connected', async () => {
    const {connection, states} = await connectWithRewrite(text => text.replaceAll(': ', ' '));

    expect(await getOutcome(connection.sendStreamSettings(STREAM_SETTINGS))).toBe(
      'settingsNotAccepted',
    );
    expect(await getOutcome(connection.sendCommand(START))).toBe('commandUnsupported');
    await jest.advanceTimersByTimeAsync(3000);

    expect(states).toEqual(['connecting', 'connected']);
  });

  it('ignores unknown blocks, unknown keys and unrequested replies', async () => {
    const {connection, device} = await connectPresenter();
    const listener = jest.fn();
    connection.store.subscribe(listener);

    device.broadcastText(
      '\n\nACK\n\nFUTURE:\nStatus: Streaming\n\nSTREAM STATE:\nno colon\nNew: 1\n\n',
    );
    await jest.advanceTimersByTimeAsync(3000);

    expect(listener).not.toHaveBeenCalled();
  });

  it.each([
    ['Flushing', 'stopping'],
    ['Future', 'interrupted'],
  ])('shows the status %s as %s', async (status, expectedState) => {
    const {device, getSnapshot} = await connectPresenter();

    device.broadcastText(`STREAM STATE:\r\nStatus: ${status}\r\n\r\n`);
    await jest.advanceTimersByTimeAsync(0);

    expect(getSnapshot().stream.state).toBe(expectedState);
  });

  it('reconnects after a block of over 1 MB and applies none of it', async () => {
    const {connection, device} = await connectPresenter();
    const streamStates = [];
    connection.store.subscribe(({stream}) => streamStates.push(stream?.state));

    device.broadcastText(`STREAM STATE:\nStatus: Streaming\nNew: ${'x'.repeat(2 ** 20)}\n\n`);
    await jest.advanceTimersByTimeAsync(500);

    expect(streamStates).toEqual([undefined, 'idle']);
  });
});
