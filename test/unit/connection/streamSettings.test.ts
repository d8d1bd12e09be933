import {getOutcome} from '../../support/fakeTimers';
import {
  advanceUntil,
  createConnectedSwitcher,
  dropDatagrams,
  setUpSwitcherTests,
  STREAM_SETTINGS,
  waitForOutcome,
} from '../../support/switcherFixture';

const {serverUrl, streamKey} = STREAM_SETTINGS;
const SIMILAR_SETTINGS = {...STREAM_SETTINGS, streamKey: 'wxyz-wxyz-1a2b'};

setUpSwitcherTests();

describe.each([
  ['ATEM', 'atem', () => {}],
  [
    'ATEM without an echo of unchanged values',
    'atem',
    atem => atem.configureDevice({echoesUnchangedSettings: false}),
  ],
  ['Web Presenter', 'webPresenter', () => {}],
  ['Web Presenter before 3.3', 'webPresenter', presenter => presenter.setFirmware('legacy')],
])('%s', (_, protocol, prepareDevice) => {
  const connectDevice = () => createConnectedSwitcher(protocol, prepareDevice);

  it('receives pasted values without their padding, and streams to them', async () => {
    const {connection, getEncoderOutputs, getSnapshot} = await connectDevice();
    const pasted = {
      serviceName: '',
      serverUrl: ' RTMP://example.test/live\u00a0',
      streamKey: `\u200b${streamKey}\n`,
    };
    expect(getSnapshot().stream.maskedKey).toBeNull();

    await connection.sendStreamSettings(pasted);
    await connection.sendCommand({type: 'startStreaming'});
    expect(getEncoderOutputs()).toEqual([]);
    await jest.advanceTimersByTimeAsync(1000);

    expect(getEncoderOutputs()).toEqual([{serverUrl, streamKey}]);
    expect(getSnapshot().stream.maskedKey).toBe('••••1a2b');
    const otherUrl = {...STREAM_SETTINGS, serverUrl: `${serverUrl}2`};
    expect(
      [pasted, STREAM_SETTINGS, SIMILAR_SETTINGS, otherUrl].map(connection.hasStreamSettings),
    ).toEqual([true, true, false, false]);
  });

  it('replaces earlier values with markup characters and a key of 512 bytes', async () => {
    const {connection, device} = await connectDevice();
    const target = {
      serverUrl: 'rtmps://example.test:443/a?b=</url>&amp;c="ü",\\',
      streamKey: 'ü:;,'.repeat(102) + '<&',
    };
    await connection.sendStreamSettings(STREAM_SETTINGS);

    await connection.sendStreamSettings({serviceName: 'a\n\nSTREAM STATE:', ...target});

    expect(device.getState()).toMatchObject(target);
  });

  it('confirms values that it already holds', async () => {
    const {connection} = await connectDevice();
    await connection.sendStreamSettings(STREAM_SETTINGS);

    expect(await getOutcome(connection.sendStreamSettings(STREAM_SETTINGS))).toBe('resolved');
  });

  it('is not confirmed when it keeps a key with the same last 4 characters', async () => {
    const {connection, device, getSnapshot} = await connectDevice();
    await connection.sendStreamSettings(SIMILAR_SETTINGS);
    device.configureDevice({ignoresStreamSettings: true});

    const confirmation = connection.sendStreamSettings(STREAM_SETTINGS);

    expect(await waitForOutcome(confirmation)).toBe('settingsNotAccepted');
    const error = await confirmation.catch(reason => reason);
    expect(JSON.stringify([error, error.stack, getSnapshot()])).not.toMatch(/efgh|wxyz/);
  });

  it('is not confirmed when it shortens the key', async () => {
    const {connection, device} = await connectDevice();
    device.configureDevice(protocol === 'atem' ? {maxKeyBytes: 13} : {maxKeyLength: 13});

    expect(await waitForOutcome(connection.sendStreamSettings(STREAM_SETTINGS))).toBe(
      'settingsNotAccepted',
    );
  });

  it('is not confirmed from cached values when the cable is pulled', async () => {
    const {connection, device} = await connectDevice();
    await connection.sendStreamSettings(STREAM_SETTINGS);
    device.setPlugged(false);

    expect(await waitForOutcome(connection.sendStreamSettings(STREAM_SETTINGS))).toBe(
      protocol === 'atem' ? 'notConfirmed' : 'deviceNotConnected',
    );
    expect(connection.hasStreamSettings(STREAM_SETTINGS)).toBe(false);
    expect(await getOutcome(connection.sendStreamSettings(STREAM_SETTINGS))).toBe(
      'deviceNotConnected',
    );
  });

  it.each([
    ['another client changes the key', false],
    ['it restarts with a previous key', true],
  ])('loses the confirmation when %s', async (_cause, restartsDevice) => {
    const {connection, device, getSnapshot} = await connectDevice();
    await connection.sendStreamSettings(STREAM_SETTINGS);
    const {settingsRevision} = getSnapshot().stream;

    device.setPower(!restartsDevice);
    device.configureDevice({streamKey: SIMILAR_SETTINGS.streamKey});
    device.setPower(true);
    await jest.advanceTimersByTimeAsync(3000);

    expect(getSnapshot().stream.settingsRevision).not.toBe(settingsRevision);
    expect([STREAM_SETTINGS, SIMILAR_SETTINGS].map(connection.hasStreamSettings)).toEqual([
      false,
      true,
    ]);
  });

  it('keeps its values while it streams', async () => {
    const {connection, device} = await connectDevice();
    device.pressOnAir();
    await jest.advanceTimersByTimeAsync(0);

    expect(await getOutcome(connection.sendStreamSettings(STREAM_SETTINGS))).toBe(
      'alreadyStreaming',
    );
    expect(device.getState().streamKey).toBe('');
  });

  it('is sent nothing when a value is invalid', async () => {
    const {connection, device} = await connectDevice();
    const previousState = device.getState();

    for (const [changes, code] of [
      [{streamKey: 'ab\ncd'}, 'streamKeyCharacters'],
      [{streamKey: 'ü'.repeat(257)}, 'streamKeyTooLong'],
      [{serverUrl: serverUrl.padEnd(513, 'a')}, 'serverUrlTooLong'],
      [{serverUrl: 'http://x'}, 'serverUrlScheme'],
    ]) {
      const settings = {...STREAM_SETTINGS, ...changes};
      expect(await waitForOutcome(connection.sendStreamSettings(settings))).toBe(code);
      expect(connection.hasStreamSettings(settings)).toBe(false);
    }
    expect(device.getState()).toEqual(previousState);
  });
});

describe('ATEM only', () => {
  it('keeps the bitrates and cuts the service name at a character boundary', async () => {
    const {connection, atem} = await createConnectedSwitcher();

    await connection.sendStreamSettings({...STREAM_SETTINGS, serviceName: '🎥'.repeat(40)});

    expect(atem.getState()).toMatchObject({
      serviceName: '🎥'.repeat(15),
      bitrates: [6_000_000, 9_000_000],
    });
  });

  it('names a model without an encoder', async () => {
    const {connection, atem} = await createConnectedSwitcher('atem', device =>
      device.configureDevice({hasEncoder: false}),
    );

    expect(await waitForOutcome(connection.sendStreamSettings(STREAM_SETTINGS))).toBe('noEncoder');
    expect(atem.getCommandCount('CRSS')).toBe(0);
  });

  it('waits for the echo when only the ack has arrived', async () => {
    const {connection, atem} = await createConnectedSwitcher();
    dropDatagrams(atem.link, 'toPhone', 5, bytes => bytes.includes('SRSU'));
    const handleConfirmation = jest.fn();

    connection.sendStreamSettings(STREAM_SETTINGS).then(handleConfirmation);

    expect(await advanceUntil(() => handleConfirmation.mock.calls.length > 0)).toBe(300);
  });

  it('is not confirmed when the session ends between the ack and the echo', async () => {
    const {connection, atem} = await createConnectedSwitcher();
    atem.configureDevice({ignoresStreamSettings: true});
    setTimeout(atem.closeSessions, 100);

    expect(await waitForOutcome(connection.sendStreamSettings(STREAM_SETTINGS))).toBe(
      'notConfirmed',
    );
  });

  it('is not confirmed from cached values while a newer report is known to be missing', async () => {
    const {connection, atem} = await createConnectedSwitcher();
    await connection.sendStreamSettings(STREAM_SETTINGS);
    dropDatagrams(atem.link, 'toPhone', 1);
    atem.configureDevice({streamKey: SIMILAR_SETTINGS.streamKey, ignoresStreamSettings: true});

    expect(await waitForOutcome(connection.sendStreamSettings(STREAM_SETTINGS))).toBe(
      'settingsNotAccepted',
    );
  });
});
