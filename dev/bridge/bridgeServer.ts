import type {EventEmitter} from 'node:events';
import type {IncomingMessage} from 'node:http';
import {join} from 'node:path';
import type {Duplex} from 'node:stream';
import {createBirpc} from 'birpc';
import {WebSocketServer, type WebSocket} from 'ws';
import {ignoreError} from '../../lib/Helpers/appError';
import packageJson from '../../package.json';
import {DEFAULT_CALL_PORT} from '../../types/lights';
import type {Unsubscribe} from '../../types/store';
import {createLoopbackHost, LOOPBACK_ADDRESS} from '../network/loopbackHost';
import {createDirectoryFileStore, createNodeStorage} from '../phone/nodeStorage';
import type {Simulation} from '../simulation/startSimulation';
import {
  BRIDGE_CODEC,
  BRIDGE_PATH,
  type PageFunctions,
  type ServerFunctions,
} from './bridgeProtocol';
import {createNetworkFunctions} from './networkFunctions';

const PANEL_INTERVAL_MS = 50;

export interface BridgeOptions {
  simulation: Simulation;
  dataDirectory: string;
  allowsLan: boolean;
  usesPreferredPorts: boolean;
}

export function getPhoneDirectory(dataDirectory: string, phoneNumber: number): string {
  return join(dataDirectory, `phone-${phoneNumber}`);
}

async function findFreeUdpPort(preferredPort: number, isPreferred: boolean): Promise<number> {
  const host = createLoopbackHost(isPreferred);
  const {port} = await host.mountSimulator({handleDatagram: () => {}}, {preferredPort});
  host.closeHost();
  return port;
}

function servePhone(socket: WebSocket, phoneNumber: number, options: BridgeOptions): void {
  const {simulation, dataDirectory, allowsLan, usesPreferredPorts} = options;
  const {sqlite, keychain, preferences} = createNodeStorage(
    createDirectoryFileStore(getPhoneDirectory(dataDirectory, phoneNumber)),
  );
  const database = sqlite.openDatabase();
  const network = createNetworkFunctions(simulation.mdns, allowsLan, (...args) => {
    page.callHandler(...args);
  });

  const page: PageFunctions = createBirpc<PageFunctions, ServerFunctions>(
    {
      ...network.functions,
      ...keychain,
      ...preferences,
      queryRows: async sql => (await database).queryRows(sql),
      executeBatch: async statements => (await database).executeBatch(statements),
      getConfig: async () => ({
        ...simulation.platforms.config,
        appVersion: packageJson.version,
        callPort: await findFreeUdpPort(DEFAULT_CALL_PORT + phoneNumber, usesPreferredPorts),
      }),
      runPanelControl(cardTitle, controlLabel) {
        const card = simulation.getPanelCards().find(({title}) => title === cardTitle);
        const control = card?.controlRows.flat().find(({label}) => label === controlLabel);
        control?.runAction();
      },
    },
    {
      ...BRIDGE_CODEC,
      eventNames: ['callHandler', 'setPanelCards'],
      post: bytes => socket.send(bytes),
      on: listener => socket.on('message', listener),
    },
  );

  let sentCardsJson = '';
  const panelTimer = setInterval(() => {
    const cardsJson = JSON.stringify(simulation.getPanelCards());
    if (cardsJson !== sentCardsJson) {
      sentCardsJson = cardsJson;
      page.setPanelCards(cardsJson);
    }
  }, PANEL_INTERVAL_MS);

  socket.on('error', ignoreError).on('close', () => {
    clearInterval(panelTimer);
    network.releaseAllHandles();
  });
}

/** Gives the pages of `httpServer`, and no other origin, access to sockets, files and simulators. */
export function attachBridge(httpServer: EventEmitter, options: BridgeOptions): Unsubscribe {
  const server = new WebSocketServer({noServer: true});

  function handleUpgrade(request: IncomingMessage, socket: Duplex, head: Buffer): void {
    const [path, query] = (request.url ?? '').split('?');
    if (path !== BRIDGE_PATH) {
      return;
    }
    const phoneText = new URLSearchParams(query).get('phone') ?? '';
    const isOwnOrigin = [LOOPBACK_ADDRESS, 'localhost'].some(
      host => request.headers.origin === `http://${host}:${request.socket.localPort}`,
    );
    if (!isOwnOrigin || !/^[1-9]$/.test(phoneText)) {
      socket.end('HTTP/1.1 403 Forbidden\r\n\r\n');
      return;
    }
    server.handleUpgrade(request, socket, head, webSocket =>
      servePhone(webSocket, Number(phoneText), options),
    );
  }

  httpServer.on('upgrade', handleUpgrade);
  return () => {
    httpServer.off('upgrade', handleUpgrade);
    server.clients.forEach(client => client.terminate());
  };
}
