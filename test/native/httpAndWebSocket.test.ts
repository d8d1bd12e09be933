import {emitNativeEvent, flushPromises, nativeModules} from './support/nativeModules';
import './support/phoneGlobals';
import {sendHttpRequest} from '../../lib/Compat/network/httpClient';
import {openWebSocket} from '../../lib/Compat/network/webSocket';
import {callTallyLight} from '../../lib/Services/lightCall';

const {Networking, WebSocketModule} = nativeModules;

describe('HTTP', () => {
  const REQUEST_ID = 1;

  Networking.sendRequest.mockImplementation((_query, onCreated) => onCreated(REQUEST_ID));

  function startRequest(fields = {}) {
    const controller = new AbortController();
    const response = sendHttpRequest({
      method: 'GET',
      url: 'http://192.0.2.20/call?password=test-secret',
      maxResponseBytes: 8,
      signal: controller.signal,
      ...fields,
    });
    return {controller, response};
  }

  const getRequestedUrl = () => Networking.sendRequest.mock.lastCall[0].url;
  const receiveHead = (status, headers = {}, responseUrl = getRequestedUrl()) =>
    emitNativeEvent('didReceiveNetworkResponse', [REQUEST_ID, status, headers, responseUrl]);
  const receiveText = text =>
    emitNativeEvent('didReceiveNetworkIncrementalData', [REQUEST_ID, text, -1, -1]);
  const completeResponse = (error = null, isTimeout = false) =>
    emitNativeEvent('didCompleteNetworkResponse', [REQUEST_ID, error, isTimeout]);

  it('sends no cookies, and resolves an error status with lower-case header names', async () => {
    const headers = {'Content-Type': 'text/plain'};
    const {response} = startRequest({method: 'POST', headers, body: 'a=1'});
    receiveHead(503, {'Retry-After': '2', Link: 'a: b'});
    receiveText('bu');
    receiveText('sy');
    completeResponse();

    await expect(response).resolves.toEqual({
      status: 503,
      headers: {'retry-after': '2', link: 'a: b'},
      body: 'busy',
    });
    expect(Networking.sendRequest.mock.lastCall[0]).toMatchObject({
      method: 'POST',
      headers: {'content-type': 'text/plain'},
      data: {string: 'a=1'},
      withCredentials: false,
      incrementalUpdates: true,
    });
    expect(Networking.abortRequest).not.toHaveBeenCalled();
  });

  it.each([
    ['http://192.0.2.20:80/login', 'Sign in', {status: 'unreachable', cause: 'wrongProtocol'}],
    ['http://192.0.2.1/call', '', {status: 'unreachable', cause: 'wrongProtocol'}],
    ['http://192.0.2.20:80/call', 'OK', {status: 'confirmed'}],
    ['http://192.0.2.20/call', 'OK', {status: 'confirmed'}],
  ])('reports a light call answered with 200 from %s', async (responseUrl, body, expected) => {
    const result = callTallyLight(
      {id: 'light', protocol: 'http', host: '192.0.2.20', port: 80, callPath: '/call'},
      {transport: {sendHttpRequest}},
    );
    await flushPromises();
    receiveHead(200, {}, responseUrl);
    [...body].forEach(receiveText);
    completeResponse();

    await expect(result).resolves.toMatchObject(expected);
  });

  it('percent-encodes the characters that would make iOS encode each % again', async () => {
    const {response} = startRequest({
      url: 'http://192.0.2.20/set?json={%22rgb%22:[1,2]}&mode=a|b&level=50%',
    });
    receiveHead(200);
    completeResponse();

    await expect(response).resolves.toMatchObject({status: 200});
    expect(getRequestedUrl()).toBe(
      'http://192.0.2.20/set?json=%7B%22rgb%22:%5B1,2%5D%7D&mode=a%7Cb&level=50%25',
    );
  });

  it('stops the download when the body passes maxResponseBytes', async () => {
    const {response} = startRequest();
    receiveHead(200);
    receiveText('123456789');

    await expect(response).rejects.toMatchObject({code: 'responseTooLarge'});
    expect(Networking.abortRequest).toHaveBeenCalledWith(REQUEST_ID);
  });

  it('measures the body in UTF-8 bytes', async () => {
    const {response} = startRequest();
    receiveHead(200);
    receiveText('äääää');
    completeResponse();

    await expect(response).rejects.toMatchObject({code: 'responseTooLarge'});
  });

  it.each([false, true])('rejects a failure without the URL (timeout: %s)', async isTimeout => {
    const {response} = startRequest();
    completeResponse('could not load /call?password=test-secret', isTimeout);

    await expect(response).rejects.toMatchObject({
      code: 'networkFailure',
      message: expect.not.stringContaining('test-secret'),
    });
  });

  it('cancels the native request when signal aborts', async () => {
    const {response, controller} = startRequest();
    controller.abort();

    await expect(response).rejects.toMatchObject({code: 'cancelled'});
    expect(Networking.abortRequest).toHaveBeenCalledWith(REQUEST_ID);
  });
});

describe('WebSocket', () => {
  function startConnecting() {
    const controller = new AbortController();
    const handlers = {onData: jest.fn(), onClose: jest.fn()};
    const opening = openWebSocket('ws://192.0.2.20/', {signal: controller.signal, ...handlers});
    const id = WebSocketModule.connect.mock.lastCall[3];
    const emitEvent = (name, fields = {}) => emitNativeEvent(`websocket${name}`, {id, ...fields});
    return {controller, opening, emitEvent, ...handlers};
  }

  it.each(['Closed', 'Failed'])('exchanges text frames until it is %s', async eventName => {
    const {opening, emitEvent, onData, onClose} = startConnecting();
    emitEvent('Open');
    emitEvent('Message', {type: 'text', data: 'first'});
    emitEvent('Message', {type: 'binary', data: 'AQ=='});
    const socket = await opening;
    socket.sendData('reply');
    emitEvent(eventName);
    socket.sendData('late');

    expect(onData.mock.calls).toEqual([['first']]);
    expect(WebSocketModule.send.mock.calls.map(([text]) => text)).toEqual(['reply']);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('rejects a failed upgrade without calling onClose', async () => {
    const {opening, emitEvent, onClose} = startConnecting();
    emitEvent('Failed', {message: 'Expected HTTP 101 response'});

    await expect(opening).rejects.toMatchObject({code: 'networkFailure'});
    expect(onClose).not.toHaveBeenCalled();
  });

  it('closes an aborted connect again when it completes late', async () => {
    const {opening, controller, emitEvent} = startConnecting();
    controller.abort();
    await expect(opening).rejects.toMatchObject({code: 'cancelled'});
    emitEvent('Open');

    expect(WebSocketModule.close).toHaveBeenCalledTimes(2);
  });
});
