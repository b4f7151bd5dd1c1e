import {
  SOCKET_HEARTBEAT_MS,
  SOCKET_UNAUTHORIZED,
  type SocketHello,
  type SocketMessage,
} from '@midmar/core';
import type {Account} from './account.ts';

/** A WebSocket class whose far end is the memory server. A cut link goes silent without closing, as a mobile one does. */
export const createSocketClass = (
  holderOf: (token: string) => Account,
  link: {online: boolean},
) =>
  class MemorySocket extends EventTarget {
    static readonly OPEN = 1;
    static readonly CLOSING = 2;
    static readonly CLOSED = 3;
    readyState = 0;

    constructor() {
      super();
      void Promise.resolve().then(() => {
        if (!link.online) {
          this.close(1006);
        } else if (this.readyState !== MemorySocket.CLOSED) {
          this.readyState = MemorySocket.OPEN;
          this.dispatchEvent(new Event('open'));
        }
      });
    }

    send(text: string) {
      const {token, afterSeq} = (JSON.parse(text) as {data: SocketHello}).data;
      try {
        this.serve(holderOf(token), afterSeq);
      } catch {
        this.close(SOCKET_UNAUTHORIZED);
      }
    }

    close(code = 1000) {
      this.readyState = MemorySocket.CLOSED;
      this.dispatchEvent(Object.assign(new Event('close'), {code}));
    }

    serve({sockets, pushMessages}: Account, afterSeq = 0) {
      const deliver = (message: SocketMessage) => {
        const data = JSON.stringify(message);
        if (link.online) {
          void Promise.resolve().then(() =>
            this.dispatchEvent(Object.assign(new Event('message'), {data})),
          );
        } else {
          hangUp();
        }
      };
      const heartbeat = setInterval(deliver, SOCKET_HEARTBEAT_MS, {
        event: 'heartbeat',
      });
      const hangUp = () => {
        clearInterval(heartbeat);
        sockets.delete(deliver);
      };
      this.addEventListener('close', hangUp);
      sockets.add(deliver);
      deliver({event: 'ready'});
      for (const data of pushMessages.slice(afterSeq)) {
        deliver({event: 'push', data});
      }
    }
  };
