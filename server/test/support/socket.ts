import {once} from 'node:events';
import {SOCKET_PATH, type SocketHello, type SocketMessage} from '@midmar/core';
import {WebSocket} from 'ws';

/** An open socket that has said nothing yet, and keeps all that it hears. */
export const connectSocket = async (url: string) => {
  const socket = new WebSocket(url.replace(/^http/, 'ws') + SOCKET_PATH);
  const heard: SocketMessage[] = [];
  socket.on('message', (message: Buffer) =>
    heard.push(JSON.parse(message.toString()) as SocketMessage),
  );
  /** Resolves with the close code. */
  const closed = new Promise<number>(resolve => socket.once('close', resolve));
  await once(socket, 'open');
  return {
    socket,
    heard,
    closed,
    pushes: () => heard.flatMap(one => (one.event === 'push' ? one.data : [])),
    nudges: () => heard.flatMap(one => (one.event === 'nudge' ? one.data : [])),
    close: () => {
      socket.close();
      return closed;
    },
  };
};

/** A phone's socket, once the server has answered its hello or closed it. */
export const openSocket = async (url: string, hello: SocketHello) => {
  const phone = await connectSocket(url);
  phone.socket.send(JSON.stringify({event: 'hello', data: hello}));
  await Promise.race([once(phone.socket, 'message'), phone.closed]);
  return phone;
};
