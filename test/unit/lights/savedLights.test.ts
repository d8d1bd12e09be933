import {
  DATABASE_FILE_NAME,
  PREFERENCES_FILE_NAME,
  SECRETS_FILE_NAME,
} from '../../../dev/phone/nodeStorage';
import {mountWledLight} from '../../../dev/simulation/lightSimulation';
import {createWledSimulator} from '../../../dev/simulators/lights/wledSimulator';
import {listAddableLights} from '../../../lib/Services/lights/lightDiscovery';
import {lightFormSchema} from '../../../lib/Services/lights/lightFormSchema';
import {selectLightForInput} from '../../../lib/Services/lights/lightSelection';
import {runUntilSettled} from '../../support/fakeTimers';
import {createUnreachableResult} from '../../support/lightFixtures';
import {readFileText} from '../../support/screenActions';
import {startTestApp} from '../../support/testApp';

let app;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await startTestApp();
  await jest.advanceTimersByTimeAsync(0);
});

const readFile = fileName => readFileText(app.files, fileName);
const getLights = () => app.services.records.store.getState().lights;
const callLight = lightId => runUntilSettled(app.services.lightCalls.callLight(lightId));

function selectLightId(inputId) {
  const {lightIdByInput} = app.services.preferences.store.getState();
  return selectLightForInput(getLights(), lightIdByInput, inputId)?.id;
}

async function submitForm(source, changes = {}) {
  const draft = await app.services.lights.loadDraft(source);
  await app.services.lights.saveLight(draft, lightFormSchema.parse({...draft.values, ...changes}));
  return draft.lightId;
}

async function restartApp() {
  app.services.lifecycle.stopApp();
  app = await startTestApp(app);
  await jest.advanceTimersByTimeAsync(0);
}

it.each([
  {protocol: 'tallyCue', socketType: 'tcp'},
  {protocol: 'wled'},
  {protocol: 'http', callPath: '/on', endPath: '/off', username: 'crew', password: 'abc'},
  {protocol: 'tallyArbiter', deviceId: 'cam2', username: 'admin', password: 'abc'},
  {protocol: 'tsl', version: '3.1', displayAddress: '0', programTally: 2},
  {protocol: 'tsl', version: '5.0', displayAddress: '300', socketType: 'tcp'},
])('shows the saved values of %j after a restart', async options => {
  const values = {
    name: "Cam'); DROP TABLE lights;--",
    host: '192.0.2.77',
    port: '81',
    input: 3,
    ...options,
  };
  const lightId = await submitForm({}, values);

  await restartApp();

  expect((await app.services.lights.loadDraft({lightId})).values).toMatchObject(values);
});

it('keeps a pasted password in the keychain only, through an edit, until the light is deleted', async () => {
  const {host, port, light, settings} = app.simulation.lights.http;
  settings.password = 'hunter-7c3d';
  const callPath = `http://${host}:${port}${light.callPath}&user=admin&password=hunter-7c3d`;

  const lightId = await submitForm({}, {protocol: 'http', name: 'Plug', callPath});
  await submitForm({lightId}, {name: 'Renamed'});

  expect(await callLight(lightId)).toEqual({status: 'confirmed'});
  expect(readFile(DATABASE_FILE_NAME) + readFile(PREFERENCES_FILE_NAME)).not.toContain('hunter');
  expect(Object.values(JSON.parse(readFile(SECRETS_FILE_NAME)))).toEqual(['hunter-7c3d']);
  await app.services.lights.deleteLight(lightId);
  expect(readFile(SECRETS_FILE_NAME)).toBe('{}');
});

it('selects the chosen light for an input, and the assigned one after that is deleted', async () => {
  const cameraId = await submitForm({inputId: 2}, {name: 'Camera', host: '192.0.2.71'});
  const directorId = await submitForm(
    {inputId: 3},
    {name: 'Director', host: '192.0.2.72', input: null},
  );
  expect([1, 2, 3, null].map(selectLightId)).toEqual([undefined, cameraId, directorId, directorId]);

  await app.services.lights.chooseLight(2, directorId);
  await app.services.lights.chooseLight(null, cameraId);
  expect([2, null].map(selectLightId)).toEqual([directorId, cameraId]);

  await app.services.lights.deleteLight(directorId);
  expect([2, 3].map(selectLightId)).toEqual([cameraId, undefined]);
});

it('follows the assigned input of lights that were added from the Tally screen', async () => {
  const cameraId = await submitForm({inputId: 2}, {name: 'Camera', host: '192.0.2.71'});
  expect(selectLightId(null)).toBe(cameraId);
  await submitForm({inputId: 2}, {name: 'Director', host: '192.0.2.72', input: null});
  expect(selectLightId(2)).toBe(cameraId);

  await submitForm({lightId: cameraId}, {input: 3});
  const replacementId = await submitForm({}, {name: 'Spare', host: '192.0.2.73', input: 2});

  expect([2, 3].map(selectLightId)).toEqual([replacementId, cameraId]);
});

it('offers neither this phone nor a saved light, but a Tally Arbiter server again', async () => {
  const {preferences, discovery} = app.services;
  await preferences.updatePreferences({isReceivingCalls: true, phoneName: 'Director'});
  await submitForm({announcementId: 'Tally Arbiter._tally-arbiter._tcp'}, {deviceId: 'cam1'});
  await submitForm({announcementId: 'WLED light._wled._tcp'});
  await jest.advanceTimersByTimeAsync(0);

  const {announcements} = discovery.store.getState();
  const listNames = phoneId =>
    listAddableLights(announcements, getLights(), phoneId).map(light => light.name);

  expect(listNames(preferences.store.getState().phoneId)).toEqual(['Tally Arbiter']);
  expect(listNames('another-phone')).toEqual(['Tally Arbiter', 'Director']);
});

describe('address changes', () => {
  /** A non-MAC id keeps the driver's own identity check out of these tests. */
  async function announceWledLight(name, host) {
    const wled = await mountWledLight(app.network, createWledSimulator(), host);
    const service = {
      serviceType: '_wled._tcp',
      instanceName: name,
      host,
      port: wled.port,
      txt: {mac: name},
    };
    const stopAnnouncing = app.simulation.mdns.announceService(service);
    await jest.advanceTimersByTimeAsync(0);
    return {...wled, stopAnnouncing};
  }

  let leftId;

  beforeEach(async () => {
    const lights = [
      await announceWledLight('left', '192.0.2.61'),
      await announceWledLight('right', '192.0.2.62'),
    ];
    leftId = await submitForm({announcementId: 'left._wled._tcp'});
    await submitForm({announcementId: 'right._wled._tcp'});
    lights.forEach(light => light.stopAnnouncing());
  });

  it('calls the chosen light after two lights swapped addresses overnight', async () => {
    app.services.lifecycle.stopApp();
    const left = await announceWledLight('left', '192.0.2.62');
    const right = await announceWledLight('right', '192.0.2.61');
    await restartApp();

    expect(await callLight(leftId)).toEqual({status: 'confirmed'});

    expect([left.getCallCount(), right.getCallCount()]).toEqual([1, 0]);
    expect(getLights().map(light => light.host)).toEqual(['192.0.2.62', '192.0.2.61']);
  });

  it('does not call the light that took the address of one that is off', async () => {
    const right = await announceWledLight('right', '192.0.2.61');
    await submitForm({lightId: leftId}, {name: 'Renamed'});

    expect(await callLight(leftId)).toEqual(createUnreachableResult('addressReassigned'));
    expect(right.getCallCount()).toBe(0);
  });

  it('does not trust the announcement of a light that lost power and its address', async () => {
    await announceWledLight('left', '192.0.2.61');
    const right = await announceWledLight('right', '192.0.2.61');

    expect(await callLight(leftId)).toEqual(createUnreachableResult('addressReassigned'));
    expect(right.getCallCount()).toBe(0);
  });

  it('calls the saved address while mDNS is silent', async () => {
    expect(await callLight(leftId)).toEqual({status: 'confirmed'});
  });

  it('takes the id of whichever light announces a typed address', async () => {
    await announceWledLight('spare', '192.0.2.63');

    await submitForm({lightId: leftId}, {host: '192.0.2.63'});
    expect(getLights()[0].uniqueId).toBe('spare');

    await submitForm({lightId: leftId}, {host: '192.0.2.64'});
    expect(getLights()[0].uniqueId).toBeNull();
  });
});
