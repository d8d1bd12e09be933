import {createMemoryNetwork, PHONE_ADDRESS} from '../../dev/network/memoryNetwork';
import {createNodeStorage, type FileStore} from '../../dev/phone/nodeStorage';
import type {PhoneSystem} from '../../dev/phone/simulatedFeedback';
import {createSimulatedPhone} from '../../dev/phone/simulatedPhone';
import {startSimulation} from '../../dev/simulation/startSimulation';
import {createAppServices} from '../../lib/Services/createAppServices';
import {DEFAULT_CALL_PORT} from '../../types/lights';
import {createAuthBrowser} from './authBrowser';

/** All simulators on an in-memory network. Use it with Jest's fake timers. */
export async function createTestEnvironment() {
  const network = createMemoryNetwork();
  return {network, simulation: await startSimulation(network)};
}

interface TestAppOptions {
  /** Shared by a second phone, or by the same phone after a restart. */
  environment?: Awaited<ReturnType<typeof createTestEnvironment>>;
  /** The files of an earlier app, to restart it. */
  files?: FileStore;
  localAddress?: string;
  system?: PhoneSystem;
  languageTags?: string[];
}

/** The app's services on a simulated phone, before `startApp`. */
export async function createTestApp(options: TestAppOptions = {}) {
  const {files = new Map(), localAddress = PHONE_ADDRESS} = options;
  const environment = options.environment ?? (await createTestEnvironment());
  const {network, simulation} = environment;
  const config = {...simulation.platforms.config, appVersion: '1.0.0', callPort: DEFAULT_CALL_PORT};
  const phone = createSimulatedPhone({
    transport: network.createTransport(localAddress),
    mdns: simulation.mdns,
    storage: createNodeStorage(files),
    config,
    localAddress,
    languageTags: options.languageTags ?? ['en-GB'],
    system: options.system ?? 'ios',
  });
  const adapters = {
    ...phone.adapters,
    system: {
      ...phone.adapters.system,
      authBrowser: createAuthBrowser(phone.adapters.network.transport),
    },
    views: {WebPageView: () => null, DateTimePicker: () => null},
  };
  const services = createAppServices(adapters, config);
  return {environment, network, simulation, files, phone, adapters, services};
}

/** A running app that is past onboarding. */
export async function startTestApp(options: TestAppOptions = {}) {
  const app = await createTestApp(options);
  await app.services.lifecycle.startApp();
  await app.services.lifecycle.completeOnboarding();
  return app;
}
