import {createAuthBrowser} from '../../support/authBrowser';
import {emitNativeEvent, encodeBase64, nativeModules} from './nativeModules';

const {UdpSockets, RNZeroconf, Networking, RNAppAuth} = nativeModules;

function connectUdpModule(transport) {
  const sockets = new Map();
  UdpSockets.bind.mockImplementation(async (id, localPort, address, _options, callback) => {
    const onDatagram = (bytes, {host, port}) =>
      emitNativeEvent(`udp-${id}-data`, {data: encodeBase64(bytes), address: host, port});
    sockets.set(id, await transport.openUdpSocket({localPort: localPort || undefined, onDatagram}));
    callback(null, {address, port: localPort});
  });
  UdpSockets.send.mockImplementation((id, data, port, host, callback) => {
    sockets.get(id).sendDatagram(Buffer.from(data, 'base64'), {host, port});
    callback();
  });
  UdpSockets.close.mockImplementation(id => sockets.get(id).closeSocket());
}

function connectZeroconfModule(mdns) {
  RNZeroconf.checkLocalNetworkAccess.mockResolvedValue('granted');
  RNZeroconf.scan.mockImplementation((scanId, type, protocol) =>
    mdns.browseServices(`_${type}._${protocol}`, {
      onResolved: ({instanceName: name, host, port, txt}) =>
        emitNativeEvent('RNZeroconfResolved', {scanId, name, addresses: [host], port, txt}),
      onRemoved: name => emitNativeEvent('RNZeroconfRemove', {scanId, name}),
    }),
  );
}

/** The stand-in serves every platform path from one origin, which replaces the real one. */
function connectPlatformModules(transport, {youtube}) {
  const toSimulatorUrl = url => url.replace(/^https:\/\/[^/]+/, new URL(youtube.tokenUrl).origin);
  let requestCount = 0;

  Networking.sendRequest.mockImplementation(async ({method, url, headers, data}, onCreated) => {
    const id = ++requestCount;
    onCreated(id);
    const {signal} = new AbortController();
    const request = {method, url: toSimulatorUrl(url), headers, body: data.string, signal};
    const response = await transport.sendHttpRequest(request);
    emitNativeEvent('didReceiveNetworkResponse', [id, response.status, response.headers]);
    emitNativeEvent('didReceiveNetworkIncrementalData', [id, response.body, -1, -1]);
    emitNativeEvent('didCompleteNetworkResponse', [id, null, false]);
  });

  RNAppAuth.authorize.mockImplementation(async (...nativeArguments) => {
    const {2: clientId, 4: scopes, 6: endpoints} = nativeArguments;
    const {expiresAt, ...grant} = await createAuthBrowser(transport).authorizeClient({
      clientId,
      scopes,
      redirectUrl: youtube.redirectUrl,
      authorizationUrl: toSimulatorUrl(endpoints.authorizationEndpoint),
      tokenUrl: toSimulatorUrl(endpoints.tokenEndpoint),
    });
    return {...grant, accessTokenExpirationDate: new Date(expiresAt).toISOString()};
  });
}

/** Connects the mocked network modules to the simulators of `createTestEnvironment`. */
export function connectNetworkModules({network, simulation}) {
  connectUdpModule(network.transport);
  connectZeroconfModule(simulation.mdns);
  connectPlatformModules(network.transport, simulation.platforms.config);
}
