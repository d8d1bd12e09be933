import {Atem} from 'atem-connection';
import {createLoopbackHost, LOOPBACK_ADDRESS} from '../../../dev/network/loopbackHost';
import {createMdnsRegistry} from '../../../dev/network/mdnsRegistry';
import {createNodeTransport} from '../../../dev/nodeTransport';
import {mountAtemSimulator} from '../../../dev/simulators/atem/atemSimulator';
import {waitForDelay, waitForState} from '../../../lib/Helpers/timing';
import {createSwitcherConnection} from '../../../lib/Services/switcherConnection';
import {STREAM_SETTINGS} from '../../support/switcherFixture';

it('shares the simulator with atem-connection over real UDP', async () => {
  // A dependency of atem-connection logs a notice about exit handlers.
  jest.spyOn(console, 'log').mockImplementationOnce(() => {});
  const signal = AbortSignal.timeout(30_000);
  const {host, port, unmountSimulator} = await mountAtemSimulator(
    createLoopbackHost(),
    createMdnsRegistry(),
  );
  const client = new Atem({disableMultithreaded: true});
  const problems = [];
  client.on('error', message => problems.push(message));
  client.on('debug', message => message.startsWith('Invalid') && problems.push(message));
  const clientConnected = new Promise(resolve => client.once('connected', resolve));
  await client.connect(host, port);
  await clientConnected;
  const transport = createNodeTransport(LOOPBACK_ADDRESS);
  const connection = createSwitcherConnection({protocol: 'atem', host, port, transport});

  try {
    await waitForState(connection.store, state => state.connectionState === 'connected', signal);
    await connection.sendStreamSettings(STREAM_SETTINGS);
    for (const command of [
      {type: 'setProgramInput', inputId: 4},
      {type: 'setPreviewInput', inputId: 3},
      {type: 'cut'},
      {type: 'setTransitionStyle', style: 'wipe'},
      {type: 'setTransitionRate', style: 'wipe', frameCount: 40},
      {type: 'setKeyerOnAir', keyerIndex: 0, isOnAir: true},
      {type: 'startRecording'},
      {type: 'startStreaming'},
    ]) {
      await connection.sendCommand(command);
    }
    while (!client.state.streaming.stats.encodingBitrate) {
      await waitForDelay(20, signal);
    }

    expect(client.state).toMatchObject({
      info: {productIdentifier: 'ATEM Mini Pro'},
      inputs: {2: {longName: 'Close-up', shortName: 'CLS'}},
      streaming: {
        service: {
          url: STREAM_SETTINGS.serverUrl,
          key: STREAM_SETTINGS.streamKey,
          bitrates: [6e6, 9e6],
        },
        status: {state: 4},
      },
      recording: {status: {state: 1, error: 2}},
    });
    expect(client.state.video.mixEffects[0]).toMatchObject({
      programInput: 3,
      previewInput: 4,
      transitionProperties: {nextStyle: 2},
      transitionSettings: {mix: {rate: 25}, wipe: {rate: 40}},
      upstreamKeyers: [{onAir: true}],
    });

    await client.setStreamingService({key: 'from-the-second-client'});
    await client.setDVETransitionSettings({rate: 12});
    await client.changeProgramInput(1000);
    const snapshot = await waitForState(
      connection.store,
      state => state.programInputId === 1000,
      signal,
    );

    expect(snapshot).toMatchObject({
      stream: {maskedKey: '••••ient'},
      transition: {frameCountByStyle: {dve: 12}},
    });
    expect(problems).toEqual([]);
  } finally {
    connection.closeConnection();
    await client.destroy();
    unmountSimulator();
  }
});
