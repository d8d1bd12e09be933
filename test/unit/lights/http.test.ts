import {createShellySimulator} from '../../../dev/simulators/lights/httpSimulators';
import {PRESET_PATHS} from '../../../lib/Apis/lights/httpPresets';
import {waitForDelay} from '../../../lib/Helpers/timing';
import {
  createLightFixture,
  createUnreachableResult,
  recordLampColors,
} from '../../support/lightFixtures';

const CUSTOM_PATHS = {callPath: '/on', endPath: '/off'};

let fixture;

beforeEach(async () => {
  jest.useFakeTimers();
  fixture = await createLightFixture();
});

afterEach(async () => {
  await jest.advanceTimersByTimeAsync(5000);
  expect([fixture.network.getOpenSocketCount(), jest.getTimerCount()]).toEqual([0, 0]);
});

/** `getResponse` returns what differs from an empty 200 response. */
async function mountHttpLight(options, getResponse = () => ({})) {
  const paths = [];
  async function handleHttpRequest(request) {
    paths.push(request.path);
    return {status: 200, headers: {}, body: '', ...(await getResponse(request))};
  }
  return {
    light: await fixture.mountLight({protocol: 'http', ...options}, {handleHttpRequest}),
    paths,
  };
}

describe('custom paths', () => {
  it('requests each path once, also when called again meanwhile', async () => {
    const {light, paths} = await mountHttpLight(CUSTOM_PATHS);

    expect(await fixture.callLight(light)).toEqual({status: 'confirmed'});
    expect(await fixture.callLight(light)).toEqual({status: 'confirmed'});
    await jest.advanceTimersByTimeAsync(5000);

    expect(paths).toEqual(['/on', '/favicon.ico', '/off']);
  });

  it.each([
    [302, 'wrongProtocol'],
    [401, 'wrongLogin'],
    [404, 'wrongProtocol'],
    [500, 'refused'],
  ])('reports status %d as %s, but ends the call', async (status, cause) => {
    const {light, paths} = await mountHttpLight(CUSTOM_PATHS, () => ({status}));

    expect(await fixture.callLight(light)).toEqual(createUnreachableResult(cause));
    expect(paths).toEqual(['/on', '/off']);
  });

  it.each([
    ['late', () => waitForDelay(2100), 'noAnswer'],
    ['over 256 KB', () => ({body: 'x'.repeat(256 * 1024 + 1)}), 'wrongProtocol'],
  ])(
    'does not confirm a response that is %s, but ends the call',
    async (_description, getResponse, cause) => {
      const {light, paths} = await mountHttpLight(CUSTOM_PATHS, getResponse);

      expect(await fixture.callLight(light)).toEqual(createUnreachableResult(cause));
      expect(paths).toEqual(['/on', '/off']);
    },
  );

  it('repeats endPath until it succeeds', async () => {
    const {light, paths} = await mountHttpLight(CUSTOM_PATHS, () => ({
      status: paths.length === 2 ? 503 : 200,
    }));

    await fixture.callLight(light);
    await jest.advanceTimersByTimeAsync(5000);

    expect(paths).toEqual(['/on', '/off', '/off']);
  });

  it('sends the password as a Basic header', async () => {
    const options = {callPath: '/on', username: 'crew', passwordRef: 'ref'};
    const {light} = await mountHttpLight(options, ({headers}) => ({
      status: headers.authorization === `Basic ${btoa('crew:a b')}` ? 200 : 401,
    }));

    expect(await fixture.callLight(light, {getSecret: async () => 'a b'})).toEqual({
      status: 'confirmed',
    });
  });

  it('puts the encoded password in place of its placeholder', async () => {
    const {light, paths} = await mountHttpLight({
      callPath: '/on?token={password}',
      passwordRef: 'ref',
    });

    await fixture.callLight(light, {getSecret: async () => 'a&b=$&'});

    expect(paths).toEqual(['/on?token=a%26b%3D%24%26']);
  });

  it('sends nothing when the password is missing from the keychain', async () => {
    const {light, paths} = await mountHttpLight({...CUSTOM_PATHS, passwordRef: 'missing'});

    expect(await fixture.callLight(light)).toEqual(createUnreachableResult('wrongLogin'));
    expect(paths).toEqual([]);
  });
});

it('flashes the operator LED of a Tally-MA and clears it last', async () => {
  let color = '';
  const {light} = await mountHttpLight(PRESET_PATHS.tallyMa, ({path}) => {
    color = path.replace('/OPCOLOR?HEX=', '');
  });

  await fixture.callLight(light);

  expect(await recordLampColors({getLampColor: () => color}, 4000)).toEqual(
    Array(6).fill(['ffffff', '000000']).flat(),
  );
});

it('flashes a Tally-MA again for a call that follows an interrupted sequence', async () => {
  let isBusy = false;
  const {light, paths} = await mountHttpLight(PRESET_PATHS.tallyMa, () => ({
    status: isBusy ? 503 : 200,
  }));
  await fixture.callLight(light);
  isBusy = true;
  await jest.advanceTimersByTimeAsync(300);
  isBusy = false;
  paths.length = 0;

  expect(await fixture.callLight(light)).toEqual({status: 'confirmed'});

  expect(paths).toContain(light.callPath);
});

describe.each(['tasmota', 'shelly'])('%s preset', preset => {
  it.each(['<html>Router</html>', '{}', '{"Command":"Unknown"}'])(
    'is not confirmed by status 200 with %s',
    async body => {
      const {light} = await mountHttpLight(PRESET_PATHS[preset], () => ({body}));

      expect(await fixture.callLight(light)).toEqual(createUnreachableResult('wrongProtocol'));
    },
  );
});

describe('Tasmota', () => {
  it('blinks firmware without TimedPower for 3 s, and restores a lamp that was on', async () => {
    Object.assign(fixture.http.settings, {hasTimedPower: false, isOn: true});

    expect(await fixture.callLight(fixture.http.light)).toEqual({status: 'confirmed'});

    expect(await recordLampColors(fixture.http, 3000)).toContain('off');
    expect(await recordLampColors(fixture.http, 1000)).toEqual(['white']);
  });

  it.each([
    ['p&ss wörd', {status: 'confirmed'}],
    ['other', createUnreachableResult('wrongLogin')],
  ])('logs in with the password %j', async (password, expectedResult) => {
    fixture.http.settings.password = 'p&ss wörd';
    const light = {...fixture.http.light, passwordRef: 'ref'};

    expect(await fixture.callLight(light, {getSecret: async () => password})).toEqual(
      expectedResult,
    );
  });

  it('does not confirm a custom command that the device does not know', async () => {
    const light = {...fixture.http.light, callPath: '/cm?cmnd=Powr%20on'};

    expect(await fixture.callLight(light)).toEqual(createUnreachableResult('wrongProtocol'));
  });
});

describe.each([
  [false, ['white', 'off']],
  [true, ['off', 'white']],
])('Shelly with output %s', (isOn, expectedColors) => {
  it.each(['this', 'another'])(
    'pulses once and restores when %s phone calls during the pulse',
    async caller => {
      const shelly = createShellySimulator(isOn);
      const light = await fixture.mountLight(
        {protocol: 'http', ...PRESET_PATHS.shelly},
        shelly.handlers,
      );
      const {transport, createTransport} = fixture.network;

      await fixture.callLight(light);
      await jest.advanceTimersByTimeAsync(500);
      const result = await fixture.callLight(light, {
        transport: caller === 'this' ? transport : createTransport('192.0.2.201'),
      });

      expect(result).toEqual({status: 'confirmed'});
      expect(await recordLampColors(shelly, 3000)).toEqual(expectedColors);
    },
  );
});
