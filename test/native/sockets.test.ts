import {emitNativeEvent, encodeBase64, nativeModules} from './support/nativeModules';
import './support/phoneGlobals';
import {openTcpSocket} from '../../lib/Compat/network/tcpSocket';
import {openUdpSocket} from '../../lib/Compat/network/udpSocket';

const {UdpSockets, TcpSockets} = nativeModules;
const DEVICE = {host: '192.0.2.10', port: 9910};

describe('UDP', () => {
  async function openSocket(bindError = null) {
    UdpSockets.bind.mockImplementation((_id, port, address, _options, callback) =>
      setImmediate(callback, bindError, {address, port}),
    );
    const handlers = {onDatagram: jest.fn(), onError: jest.fn()};
    const socket = await openUdpSocket({localPort: 9921, ...handlers});
    const [socketId] = UdpSockets.bind.mock.lastCall;
    const receiveDatagram = bytes =>
      emitNativeEvent(`udp-${socketId}-data`, {
        data: encodeBase64(bytes),
        address: DEVICE.host,
        port: DEVICE.port,
      });
    return {socket, receiveDatagram, ...handlers};
  }

  const completeSend = (index, error?) => UdpSockets.send.mock.calls[index][4](error);

  it('binds localPort and sends only the bytes of a view', async () => {
    const {socket} = await openSocket();
    socket.sendDatagram(Uint8Array.of(9, 1, 2, 9).subarray(1, 3), DEVICE);

    expect(UdpSockets.bind.mock.lastCall[1]).toBe(9921);
    expect(UdpSockets.send.mock.lastCall.slice(1, 4)).toEqual(['AQI=', DEVICE.port, DEVICE.host]);
  });

  it('delivers a plain Uint8Array with its sender', async () => {
    const {receiveDatagram, onDatagram} = await openSocket();
    receiveDatagram([0, 255]);

    expect(onDatagram.mock.calls).toStrictEqual([[Uint8Array.of(0, 255), DEVICE]]);
  });

  it.each([
    ['iOS', 'Address already in use'],
    ['Android', {key: 'socketAlreadyBoundError', message: 'EADDRINUSE'}],
  ])('reports a failed bind and a failed send in the %s error form', async (_system, error) => {
    await expect(openSocket(error)).rejects.toMatchObject({code: 'networkFailure'});
    expect(UdpSockets.close).toHaveBeenCalledTimes(1);

    const {socket, onError} = await openSocket();
    socket.sendDatagram(Uint8Array.of(1), DEVICE);
    completeSend(0, error);
    expect(onError).toHaveBeenCalledWith(expect.objectContaining({code: 'networkFailure'}));
  });

  it('closes once, after the pending sends, and then calls no handler', async () => {
    const {socket, receiveDatagram, onDatagram, onError} = await openSocket();
    socket.sendDatagram(Uint8Array.of(1), DEVICE);
    socket.sendDatagram(Uint8Array.of(2), DEVICE);
    socket.closeSocket();
    socket.closeSocket();
    socket.sendDatagram(Uint8Array.of(3), DEVICE);
    receiveDatagram([1]);
    completeSend(0);
    expect(UdpSockets.close).not.toHaveBeenCalled();

    completeSend(1, 'No route to host');
    expect(UdpSockets.close).toHaveBeenCalledTimes(1);
    expect(UdpSockets.send).toHaveBeenCalledTimes(2);
    expect(jest.getTimerCount()).toBe(0);
    expect(onDatagram).not.toHaveBeenCalled();
    expect(onError).not.toHaveBeenCalled();
  });

  it('closes after a timeout when a send does not complete', async () => {
    const {socket} = await openSocket();
    socket.sendDatagram(Uint8Array.of(1), DEVICE);
    socket.closeSocket();
    jest.advanceTimersByTime(500);
    expect(UdpSockets.close).toHaveBeenCalledTimes(1);

    completeSend(0);
    expect(UdpSockets.close).toHaveBeenCalledTimes(1);
  });
});

describe('TCP', () => {
  function startConnecting(options = {}) {
    const controller = new AbortController();
    const handlers = {onData: jest.fn(), onClose: jest.fn()};
    const opening = openTcpSocket(DEVICE, {signal: controller.signal, ...handlers, ...options});
    const [id] = TcpSockets.connect.mock.lastCall;
    const emitEvent = (name, fields = {}) => emitNativeEvent(name, {id, connection: {}, ...fields});
    return {controller, opening, emitEvent, ...handlers};
  }

  async function openSocket() {
    const attempt = startConnecting();
    attempt.emitEvent('connect');
    return {...attempt, socket: await attempt.opening};
  }

  it('exchanges bytes with TCP_NODELAY, also after signal aborts', async () => {
    const {socket, controller, emitEvent, onData} = await openSocket();
    controller.abort();
    socket.sendData(Uint8Array.of(1, 2));
    emitEvent('data', {data: encodeBase64([0xc3])});

    expect(TcpSockets.setNoDelay.mock.lastCall[1]).toBe(true);
    expect(TcpSockets.write.mock.lastCall[1]).toBe('AQI=');
    expect(onData.mock.calls).toStrictEqual([[Uint8Array.of(0xc3)]]);
  });

  it.each([
    ['Connection refused', 'connectionRefused'],
    ['isConnected failed: ECONNREFUSED', 'connectionRefused'],
    ['Attempt to connect to host timed out', 'networkFailure'],
  ])('rejects "%s" as %s without calling onClose', async (error, code) => {
    const {opening, emitEvent, onClose} = startConnecting();
    emitEvent('error', {error});
    emitEvent('close');

    await expect(opening).rejects.toMatchObject({code});
    expect(onClose).not.toHaveBeenCalled();
  });

  it.each([
    [true, true],
    [undefined, false],
  ])('passes resetsOnClose %s to the native module as %s', (resetsOnClose, expected) => {
    startConnecting({resetsOnClose});

    expect(TcpSockets.connect.mock.lastCall[3].resetsOnClose).toBe(expected);
  });

  it('releases an aborted connect and makes no native call when it completes late', async () => {
    const {opening, controller, emitEvent, onData} = startConnecting();
    controller.abort();
    await expect(opening).rejects.toMatchObject({code: 'cancelled'});
    emitEvent('connect');
    emitEvent('data', {data: 'AQ=='});

    expect(TcpSockets.destroy).toHaveBeenCalledTimes(1);
    expect(TcpSockets.setNoDelay).not.toHaveBeenCalled();
    expect(onData).not.toHaveBeenCalled();
  });

  it.each(['end', 'error', 'close'])('calls onClose once and drops writes after %s', async name => {
    const {socket, emitEvent, onClose} = await openSocket();
    emitEvent(name);
    socket.sendData(Uint8Array.of(1));
    emitEvent('close');

    expect(onClose).toHaveBeenCalledTimes(1);
    expect(TcpSockets.write).not.toHaveBeenCalled();
  });

  it('closes after the pending write, without calling onClose', async () => {
    const {socket, emitEvent, onClose} = await openSocket();
    socket.sendData(Uint8Array.of(1));
    socket.closeSocket();
    expect(TcpSockets.destroy).not.toHaveBeenCalled();

    emitEvent('written', {msgId: 0});
    emitEvent('close');
    expect(TcpSockets.destroy).toHaveBeenCalledTimes(1);
    expect(onClose).not.toHaveBeenCalled();
  });
});
