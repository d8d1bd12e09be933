import {join, resolve} from 'node:path';
import {parseArgs} from 'node:util';
import {parsePort} from '../lib/Helpers/hostAddress';
import {attachBridge} from './bridge/bridgeServer';
import {VITE_CONFIG_FILE} from './buildPreview';
import {createLoopbackHost} from './network/loopbackHost';
import {startSimulation} from './simulation/startSimulation';

/** Everything runs in this one process, so Ctrl-C ends all of it. */
async function startDevServer(): Promise<void> {
  const {values} = parseArgs({
    options: {
      port: {type: 'string', default: '5173'},
      'data-dir': {type: 'string', default: join(__dirname, '../.data')},
      lan: {type: 'boolean', default: false},
    },
  });
  const port = values.port === '0' ? 0 : parsePort(values.port);

  const {createServer} = await import('vite');
  const vite = await createServer({configFile: VITE_CONFIG_FILE, server: {port}});
  attachBridge(vite.httpServer!, {
    simulation: await startSimulation(createLoopbackHost(true)),
    dataDirectory: resolve(values['data-dir']),
    allowsLan: values.lan,
    usesPreferredPorts: true,
  });
  await vite.listen();
  console.log(`TallyCue preview: ${vite.resolvedUrls?.local[0]}`);
}

startDevServer().catch((error: Error) => {
  console.error(`${error.message}\nUsage: npm run dev -- [--port N] [--data-dir DIR] [--lan]`);
  process.exit(1);
});
