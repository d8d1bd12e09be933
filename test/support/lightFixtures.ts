import {createMdnsRegistry} from '../../dev/network/mdnsRegistry';
import {createMemoryNetwork} from '../../dev/network/memoryNetwork';
import {startLightSimulation} from '../../dev/simulation/lightSimulation';
import {ARBITER_LOGIN} from '../../dev/simulators/lights/tallyArbiterSimulator';
import {callTallyLight} from '../../lib/Services/lightCall';
import {runUntilSettled} from './fakeTimers';

const STEP_MS = 50;

/** Advances the fake timers, and returns each colour that the lamp changed to. */
export async function recordLampColors(simulator, durationMs) {
  const colors = [simulator.getLampColor()];
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
    await jest.advanceTimersByTimeAsync(STEP_MS);
    colors.push(simulator.getLampColor());
  }
  return colors.filter((color, index) => color !== colors[index - 1]);
}

export function createUnreachableResult(cause) {
  return {status: 'unreachable', cause};
}

/** The simulated lights on an in-memory network, without the app's services. */
export async function createLightFixture() {
  const network = createMemoryNetwork();
  const lights = await startLightSimulation(network, createMdnsRegistry());
  const context = {
    transport: network.transport,
    getTallyState: () => 'off',
    getSecret: async secretRef =>
      ({valid: ARBITER_LOGIN.password, invalid: 'x'}[secretRef] ?? null),
  };
  return {
    ...lights,
    network,
    context,
    callLight: (light, contextChanges = {}) =>
      runUntilSettled(callTallyLight(light, {...context, ...contextChanges})),
    /** Returns a light with `options` whose endpoint is served by `handlers`. */
    async mountLight(options, handlers) {
      const {host, port} = await network.mountSimulator(handlers, {preferredPort: 7000});
      return {id: 'scripted', name: 'Camera 2', input: 2, host, port, ...options};
    },
  };
}
