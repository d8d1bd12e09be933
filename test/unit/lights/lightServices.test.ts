import {runUntilSettled} from '../../support/fakeTimers';
import {createUnreachableResult, recordLampColors} from '../../support/lightFixtures';
import {startTestApp} from '../../support/testApp';

const PROTOCOLS = ['tallyCue', 'wled', 'http', 'tallyArbiter', 'tsl'];

let app, simulators;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await startTestApp();
  simulators = PROTOCOLS.map(protocol => app.simulation.lights[protocol]);
  await app.services.records.updateRecords(() => ({
    lights: simulators.map(({light}) => ({...light, input: 2})),
  }));
  await jest.advanceTimersByTimeAsync(5000);
});

const callLight = ({light}) => runUntilSettled(app.services.lightCalls.callLight(light.id));
const getProgress = ({light}) =>
  app.services.lightCalls.store.getState().progressByLightId[light.id];

function listReachabilities() {
  const {reachabilityByLightId} = app.services.lightReachability.store.getState();
  return simulators.map(({light}) => reachabilityByLightId[light.id]);
}

describe('a green light that is called', () => {
  it('ends green', async () => {
    const {tsl} = app.simulation.lights;

    await callLight(tsl);

    expect((await recordLampColors(tsl, 3500)).slice(-3)).toEqual(['amber', 'off', 'green']);
  });

  it('ends red when its input goes to program during the call', async () => {
    const {tsl} = app.simulation.lights;
    await callLight(tsl);

    await app.services.activeSwitcher.getState().connection.sendCommand({type: 'cut'});

    expect((await recordLampColors(tsl, 3500)).slice(-3)).toEqual(['amber', 'off', 'red']);
  });

  it('stops flashing by its own timeout when the app is terminated during the call', async () => {
    const {wled} = app.simulation.lights;
    wled.settings.ownColor = 'green';
    await callLight(wled);

    // Like a terminated app, it sends nothing further.
    app.phone.store.setState({hasWifi: false});

    expect(await recordLampColors(wled, 1100)).toEqual(['white', 'green']);
  });
});

describe('progress', () => {
  it('confirms a call while the switcher is lost', async () => {
    app.simulation.switchers.atem.setPlugged(false);
    await jest.advanceTimersByTimeAsync(3000);

    expect(app.services.activeSwitcher.getState().snapshot.connectionState).toBe('lost');
    expect(await callLight(app.simulation.lights.wled)).toEqual({status: 'confirmed'});
  });

  it('clears the result of a home-made light, and never reports it as not seen', async () => {
    const {tallyCue} = app.simulation.lights;
    const socketCount = app.network.getOpenSocketCount();
    const statuses = [];
    app.services.lightCalls.store.subscribe(() => statuses.push(getProgress(tallyCue)?.status));

    await callLight(tallyCue);
    await jest.advanceTimersByTimeAsync(31000);

    expect(statuses).toEqual(['calling', 'confirmed', undefined]);
    expect(app.network.getOpenSocketCount()).toBe(socketCount);
  });

  it('reports the dismissal of a call that was pressed twice', async () => {
    const {tallyCue} = app.simulation.lights;
    app.services.lightCalls.callLight(tallyCue.light.id);
    await callLight(tallyCue);
    await jest.advanceTimersByTimeAsync(10000);

    tallyCue.dismissCall();
    await jest.advanceTimersByTimeAsync(0);

    expect(getProgress(tallyCue)).toEqual({status: 'seen'});
    expect(tallyCue.getCallCount()).toBe(1);
  });

  it('does not let the timer of an earlier result clear a later failure', async () => {
    const {tallyCue} = app.simulation.lights;
    await callLight(tallyCue);
    tallyCue.link.setState({isPlugged: false});

    await callLight(tallyCue);
    await jest.advanceTimersByTimeAsync(10000);

    expect(getProgress(tallyCue)).toEqual(createUnreachableResult('noAnswer'));
  });

  it('leaves no socket and no progress after the app stops during calls and probes', async () => {
    app.services.lightReachability.startProbing();
    simulators.forEach(({light}) => app.services.lightCalls.callLight(light.id));

    app.services.lifecycle.stopApp();
    await jest.advanceTimersByTimeAsync(4000);

    expect(app.network.getOpenSocketCount()).toBe(0);
    expect(app.services.lightCalls.store.getState().progressByLightId).toEqual({});
  });
});

describe('reachability', () => {
  const createExpectedList = reachability => [...Array(4).fill(reachability), 'unverifiable'];

  it('follows each light without flashing it', async () => {
    app.services.lightReachability.startProbing();
    expect(listReachabilities()).toEqual(Array(5).fill('checking'));

    for (const isPlugged of [true, false, true]) {
      simulators.forEach(({link}) => link.setState({isPlugged}));
      await jest.advanceTimersByTimeAsync(5000);
      expect(listReachabilities()).toEqual(
        createExpectedList(isPlugged ? 'reachable' : 'unreachable'),
      );
    }

    expect(simulators.map(simulator => simulator.getCallCount())).toEqual([0, 0, 0, 0, 0]);
    expect(app.simulation.lights.tsl.getLabel()).toBe('');
  });

  it('probes only in the foreground, and while a subscriber remains', async () => {
    const shouldDropDatagram = jest.fn(() => false);
    app.simulation.lights.tallyCue.link.setState({shouldDropDatagram});
    async function isProbing() {
      shouldDropDatagram.mockClear();
      await jest.advanceTimersByTimeAsync(4000);
      return shouldDropDatagram.mock.calls.length > 0;
    }
    const [stopFirst, stopSecond] = [1, 2].map(app.services.lightReachability.startProbing);

    stopFirst();
    expect(await isProbing()).toBe(true);
    app.phone.store.setState({isLocked: true, isBackgroundTaskRunning: true});
    expect(await isProbing()).toBe(false);
    app.phone.store.setState({isLocked: false});
    expect(await isProbing()).toBe(true);
    stopSecond();
    expect(await isProbing()).toBe(false);
    expect(listReachabilities()).toEqual(Array(5).fill(undefined));
  });

  it('opens no second TCP connection to a TSL receiver during a call', async () => {
    const {tsl} = app.simulation.lights;
    await app.services.records.updateRecords(() => ({lights: [{...tsl.light, socketType: 'tcp'}]}));
    app.services.lightReachability.startProbing();
    await jest.advanceTimersByTimeAsync(2000);
    const openSpy = jest.spyOn(app.adapters.network.transport, 'openTcpSocket');

    await callLight(tsl);
    await jest.advanceTimersByTimeAsync(3500);

    expect(openSpy.mock.calls.filter(([target]) => target.host === tsl.host)).toHaveLength(1);
  });

  it('takes the result of a call before the next probe', async () => {
    const {tallyCue} = app.simulation.lights;
    tallyCue.link.setState({isPlugged: false});
    app.services.lightReachability.startProbing();
    await jest.advanceTimersByTimeAsync(2000);
    expect(listReachabilities()[0]).toBe('unreachable');
    tallyCue.link.setState({isPlugged: true});

    await callLight(tallyCue);

    expect(listReachabilities()[0]).toBe('reachable');
  });
});
