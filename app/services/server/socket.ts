import {
  SOCKET_HEARTBEAT_MS,
  SOCKET_PATH,
  SOCKET_UNAUTHORIZED,
  type SocketHello,
  type SocketMessage,
} from '@midmar/core';
import ReconnectingWebSocket from 'reconnecting-websocket';
import type {ServerLink} from '..';

/** A mobile link often dies without closing. Only the missing heartbeat shows it. */
const DEAD_AFTER_MS = SOCKET_HEARTBEAT_MS * 1.5;

interface SocketHandlers {
  hello: () => SocketHello;
  onMessage: (message: SocketMessage) => void;
  onUnauthorized: () => void;
}

/** Keeps a socket to the server open until it is closed. */
export const openSocket = (server: ServerLink, handlers: SocketHandlers) => {
  const socket = new ReconnectingWebSocket(
    server.url.replace(/^http/, 'ws') + SOCKET_PATH,
    undefined,
    {
      WebSocket: server.WebSocket,
      connectionTimeout: 15_000,
      // Spread, so that a restarted server does not meet every phone at once.
      minReconnectionDelay: 500 + Math.random() * 1500,
    },
  );
  let watchdog: ReturnType<typeof setTimeout> | undefined;
  const expectHeartbeat = () => {
    clearTimeout(watchdog);
    watchdog = setTimeout(() => socket.reconnect(), DEAD_AFTER_MS);
  };

  socket.onopen = () => {
    socket.send(JSON.stringify({event: 'hello', data: handlers.hello()}));
    expectHeartbeat();
  };
  socket.onmessage = ({data}: {data: string}) => {
    expectHeartbeat();
    handlers.onMessage(JSON.parse(data) as SocketMessage);
  };
  socket.onclose = ({code}) => {
    clearTimeout(watchdog);
    if (code === SOCKET_UNAUTHORIZED) {
      handlers.onUnauthorized();
    }
  };

  return {
    /** For a change of network, which leaves the old link dead. */
    reconnect: () => socket.reconnect(),
    close: () => {
      clearTimeout(watchdog);
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    },
  };
};
