import {callTallyLight} from '../../../lib/Services/lightCall';
import {runUntilSettled} from '../../support/fakeTimers';
import {
  createLightFixture,
  createUnreachableResult,
  recordLampColors,
} from '../../support/lightFixtures';

const VARIANTS = [
  ['tallyCue', {socketType: 'udp'}, 'confirmed', 'amber'],
  ['tallyCue', {socketType: 'tcp'}, 'confirmed', 'amber'],
  ['wled', {}, 'confirmed', 'white'],
  ['http', {}, 'confirmed', 'white'],
  ['tallyArbiter', {passwordRef: 'valid'}, 'unconfirmed', 'white'],
  ['tsl', {version: '3.1', socketType: 'udp'}, 'unconfirmed', 'amber'],
  ['tsl', {version: '3.1', socketType: 'tcp'}, 'unconfirmed', 'amber'],
  ['tsl', {version: '5.0', socketType: 'udp'}, 'unconfirmed', 'amber'],
  ['tsl', {version: '5.0', socketType: 'tcp'}, 'unconfirmed', 'amber'],
];

describe.each(VARIANTS)('%s %j', (protocol, options, expectedStatus, expectedColor) => {
  // Nothing distinguishes an unplugged TSL receiver on UDP from a working one.
  const expectedUnpluggedResult =
    protocol === 'tsl' && options.socketType === 'udp'
      ? {status: 'unconfirmed'}
      : createUnreachableResult('noAnswer');
  let fixture, simulator, light;

  beforeEach(async () => {
    jest.useFakeTimers();
    fixture = await createLightFixture();
    simulator = fixture[protocol];
    light = {...simulator.light, ...options};
  });

  afterEach(async () => {
    await jest.advanceTimersByTimeAsync(4000);
    expect(fixture.network.getOpenSocketCount()).toBe(0);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('flashes in the call colour only, and ends in the prior state', async () => {
    expect(await fixture.callLight(light)).toEqual({status: expectedStatus});

    const colors = await recordLampColors(simulator, 4500);
    expect(new Set(colors)).toEqual(new Set([expectedColor, 'off']));
    expect(colors.length).toBeGreaterThanOrEqual(4);
    expect(colors.at(-1)).toBe('off');
    expect(simulator.getCallCount()).toBe(1);
  });

  it('does not confirm an unplugged light, and resolves within 2 s', async () => {
    simulator.link.setState({isPlugged: false});
    const startTime = Date.now();

    expect(await fixture.callLight(light)).toEqual(expectedUnpluggedResult);
    expect(Date.now() - startTime).toBeLessThanOrEqual(2000);
  });

  it('reaches the light on a retry after it is plugged in again', async () => {
    simulator.link.setState({isPlugged: false});
    await fixture.callLight(light);
    simulator.link.setState({isPlugged: true});

    expect(await fixture.callLight(light)).toEqual({status: expectedStatus});
    expect(await recordLampColors(simulator, 1000)).toContain(expectedColor);
  });

  it('signals once for simultaneous calls', async () => {
    const calls = [light, {...light, id: 'copy'}].map(entry =>
      callTallyLight(entry, fixture.context),
    );

    const results = await runUntilSettled(Promise.all(calls));

    expect(results).toEqual([{status: expectedStatus}, {status: expectedStatus}]);
    expect(simulator.getCallCount()).toBe(1);
  });

  it.each([100, 1400, 2400, 2950, 3050, 3900])(
    'shows a second call after %d ms at no more than 2 flashes per second, and restores',
    async delayMs => {
      await fixture.callLight(light);
      await jest.advanceTimersByTimeAsync(delayMs);

      expect(await fixture.callLight(light)).toEqual({status: expectedStatus});

      const firstColors = await recordLampColors(simulator, 1000);
      expect(firstColors).toContain(expectedColor);
      expect(firstColors.length).toBeLessThanOrEqual(5);
      await jest.advanceTimersByTimeAsync(3100);
      expect(await recordLampColors(simulator, 500)).toEqual(['off']);
    },
  );

  it('does not confirm a second call after the light was unplugged during the first', async () => {
    await fixture.callLight(light);
    simulator.link.setState({isPlugged: false});

    expect(await fixture.callLight(light)).toEqual(
      protocol === 'tsl' ? {status: 'unconfirmed'} : expectedUnpluggedResult,
    );
  });
});

describe('causes', () => {
  beforeEach(() => jest.useFakeTimers());

  it.each(['tallyCue', 'wled', 'http', 'tallyArbiter', 'tsl'])(
    'reports a closed TCP port of %s as refused',
    async protocol => {
      const fixture = await createLightFixture();

      const result = await fixture.callLight({
        ...fixture[protocol].light,
        socketType: 'tcp',
        port: 9,
      });

      expect(result).toEqual(createUnreachableResult('refused'));
    },
  );

  it('resolves when the transport cannot open a socket', async () => {
    const {tallyCue, callLight} = await createLightFixture();
    const transport = {openUdpSocket: () => Promise.reject(new Error('bind failed'))};

    expect(await callLight(tallyCue.light, {transport})).toEqual(
      createUnreachableResult('noAnswer'),
    );
  });

  it('closes a socket that opens after the timeout, and sends nothing on it', async () => {
    const {tallyCue, network, callLight} = await createLightFixture();
    const openUdpSocket = options =>
      new Promise(resolve => setTimeout(resolve, 2500, network.transport.openUdpSocket(options)));

    await callLight(tallyCue.light, {transport: {openUdpSocket}});
    await jest.advanceTimersByTimeAsync(1000);

    expect(tallyCue.getCallCount()).toBe(0);
    expect(network.getOpenSocketCount()).toBe(0);
  });
});
