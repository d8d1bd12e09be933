import {once} from 'node:events';
import {createServer} from 'node:net';
import {LOOPBACK_ADDRESS} from '../../../dev/network/loopbackHost';
import {createNodeTransport} from '../../../dev/nodeTransport';
import {getOutcome} from '../../support/fakeTimers';

it.each([
  [false, 'resolved'],
  [true, 'ECONNRESET'],
])('closes a TCP socket with resetsOnClose %s', async (resetsOnClose, expectedOutcome) => {
  const server = createServer();
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');
  const [[serverSocket], socket] = await Promise.all([
    once(server, 'connection'),
    createNodeTransport().openTcpSocket(
      {host: LOOPBACK_ADDRESS, port: server.address().port},
      {signal: new AbortController().signal, resetsOnClose, onData() {}, onClose() {}},
    ),
  ]);
  server.close();

  socket.closeSocket();

  expect(await getOutcome(once(serverSocket.resume(), 'end'))).toBe(expectedOutcome);
});
