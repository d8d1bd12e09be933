import fc from 'fast-check';
import {ARBITER_DEVICES} from '../../../dev/simulators/lights/tallyArbiterSimulator';
import {createLightFixture, createUnreachableResult} from '../../support/lightFixtures';

let fixture, server;

beforeEach(async () => {
  jest.useFakeTimers();
  fixture = await createLightFixture();
  server = fixture.tallyArbiter;
});

afterEach(() => expect(fixture.network.getOpenSocketCount()).toBe(0));

/** Completes the Socket.IO handshake and answers `companion` with `replyFrame`. */
async function callScriptedServer(replyFrame) {
  const frames = [];
  function acceptWebSocket(socket) {
    socket.sendData('0{}');
    const replies = {'40': '40{}', '42["companion"]': replyFrame};
    return {
      onData: frame => frames.push(frame) && frame in replies && socket.sendData(replies[frame]),
      onClose() {},
    };
  }
  const light = await fixture.mountLight(
    {protocol: 'tallyArbiter', deviceId: 'cam2'},
    {acceptWebSocket},
  );
  return {result: await fixture.callLight(light), frames};
}

it('calls a server before 3.3 without a login', async () => {
  server.settings.requiresLogin = false;

  expect(await fixture.callLight(server.light)).toEqual({status: 'unconfirmed'});
  expect(server.getCallCount()).toBe(1);
});

it.each([
  {},
  {passwordRef: 'invalid'},
  {passwordRef: 'missing'},
  {passwordRef: 'valid', username: 'other'},
])('reports %j as a wrong login', async login => {
  expect(await fixture.callLight({...server.light, ...login})).toEqual(
    createUnreachableResult('wrongLogin'),
  );
});

it('reports a device whose light has disconnected, or that has none', async () => {
  server.settings.isListenerConnected = false;

  for (const {id: deviceId} of ARBITER_DEVICES) {
    expect(await fixture.callLight({...server.light, deviceId, passwordRef: 'valid'})).toEqual(
      createUnreachableResult('notConnected'),
    );
  }
});

it('does not queue a second flash behind a running one', async () => {
  const light = {...server.light, passwordRef: 'valid'};

  await fixture.callLight(light);
  await jest.advanceTimersByTimeAsync(1000);
  await fixture.callLight(light);

  expect(server.getCallCount()).toBe(1);
});

it('flashes every active, flashable listener of the device and no other', async () => {
  const listener = {deviceId: 'cam2', canBeFlashed: true, inactive: false};
  const listeners = [
    {...listener, id: 'front'},
    {...listener, id: 'rear'},
    {...listener, id: 'relay', canBeFlashed: false},
    {...listener, id: 'disconnected', inactive: true},
    {...listener, id: 'other', deviceId: 'cam1'},
    {id: 'unassigned', deviceId: null},
  ];

  const {frames} = await callScriptedServer(`42${JSON.stringify(['listener_clients', listeners])}`);

  expect(frames.filter(frame => frame.includes('flash'))).toEqual([
    '42["flash","front"]',
    '42["flash","rear"]',
  ]);
});

it.each([
  ['truncated JSON', '42["listener_clients",[{'],
  ['another type', '42["listener_clients","none"]'],
  ['no Engine.IO prefix', '{"hello":1}'],
  [
    'over 256 KB',
    `42["listener_clients",[{"id":"${'x'.repeat(
      256 * 1024,
    )}","deviceId":"cam2","canBeFlashed":true}]]`,
  ],
])('rejects a frame with %s', async (_description, frame) => {
  expect((await callScriptedServer(frame)).result).toEqual(
    createUnreachableResult('wrongProtocol'),
  );
});

it('reports any JSON that lists no listener of the device as unreachable', () =>
  fc.assert(
    fc.asyncProperty(fc.json(), async json => {
      const {result} = await callScriptedServer(`42["listener_clients",${json}]`);
      expect(['wrongProtocol', 'notConnected']).toContain(result.cause);
    }),
    {seed: 3, numRuns: 60},
  ));
