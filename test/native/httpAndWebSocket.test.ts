import {emitNativeEvent, nativeModules} from './support/nativeModules';
import './support/phoneGlobals';
import {sendHttpRequest} from '../../lib/Compat/network/httpClient';
import {openWebSocket} from '../../lib/Compat/network/webSocket';

const {Networking, WebSocketModule} = nativeModules;

describe('HTTP', () => {
  const REQUEST_ID = 1;

  function startRequest(fields = {}) {
    Networking.sendRequest.mockImplementation((_query, onCreated) => onCreated(REQUEST_ID));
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

  const receiveHead = (status, headers = {}) =>
    emitNativeEvent('didReceiveNetworkResponse', [REQUEST_ID, status, headers]);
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
