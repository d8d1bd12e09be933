import type {StreamSocket, StreamSocketOptions} from '../../../types/transport';
import {openStreamSocket} from './streamSocket';

export function openWebSocket(
  url: string,
  options: StreamSocketOptions<string>,
): Promise<StreamSocket<string>> {
  return openStreamSocket(options, ({onOpen, onData, onEnd}) => {
    const socket = new WebSocket(url);
    socket.onopen = onOpen;
    socket.onmessage = ({data}) => typeof data === 'string' && onData(data);
    // React Native dispatches `close` after every `error`.
    socket.onclose = () => onEnd();
    return {sendData: text => socket.send(text), closeSocket: () => socket.close()};
  });
}
