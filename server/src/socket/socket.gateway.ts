import {Logger} from '@nestjs/common';
import {WebSocketGateway, type OnGatewayConnection} from '@nestjs/websockets';
import {
  SOCKET_PATH,
  SOCKET_UNAUTHORIZED,
  socketHelloSchema,
  type SocketHello,
} from '@midmar/core';
import {attempt} from 'es-toolkit';
import type {WebSocket} from 'ws';
import * as z from 'zod';
import {SessionsService} from '../auth/sessions.service.ts';
import {Wakeups} from '../platform/wakeups.ts';
import {PushFeed} from '../push/push-feed.ts';
import {PhoneLink} from './phone-link.ts';

const HELLO_WITHIN_MS = 5000;
const MAX_MESSAGE_BYTES = 1024;
export const MAX_SOCKETS_PER_ACCOUNT = 100;

// Close codes of the WebSocket standard. Unlike SOCKET_UNAUTHORIZED, they do not sign the phone out.
const POLICY_VIOLATION = 1008;
const TRY_AGAIN_LATER = 1013;

const helloMessageSchema = z.object({
  event: z.literal('hello'),
  data: socketHelloSchema,
});

const helloIn = (message: Buffer): SocketHello | undefined => {
  const [, json] = attempt((): unknown => JSON.parse(message.toString()));
  return helloMessageSchema.safeParse(json).data?.data;
};

@WebSocketGateway({path: SOCKET_PATH, maxPayload: MAX_MESSAGE_BYTES})
export class SocketGateway implements OnGatewayConnection<WebSocket> {
  private readonly logger = new Logger(SocketGateway.name);

  constructor(
    private readonly sessions: SessionsService,
    private readonly feed: PushFeed,
    private readonly wakeups: Wakeups,
  ) {}

  handleConnection(socket: WebSocket): void {
    const silence = setTimeout(
      () => socket.close(POLICY_VIOLATION),
      HELLO_WITHIN_MS,
    );
    socket.once('close', () => clearTimeout(silence));
    socket.once('message', (message: Buffer) => {
      clearTimeout(silence);
      void this.orClose(socket, this.serve(socket, helloIn(message)));
    });
  }

  private async serve(socket: WebSocket, hello?: SocketHello): Promise<void> {
    const caller = hello && (await this.sessions.callerOf(hello.token));
    if (!caller) {
      socket.close(SOCKET_UNAUTHORIZED);
      return;
    }
    let afterSeq = await this.feed.resumeAfter(caller, hello.afterSeq);
    if (socket.readyState !== socket.OPEN) {
      return;
    }
    if (
      this.wakeups.subscriberCount(caller.ownerId) >= MAX_SOCKETS_PER_ACCOUNT
    ) {
      socket.close(TRY_AGAIN_LATER, 'Too many sockets for this account');
      return;
    }
    const link = new PhoneLink(socket);
    const catchUp = async () => {
      const messages = await this.feed.read(caller.ownerId, afterSeq);
      // Checked after the read, so that nothing sent since a revocation gets out.
      if (!(await this.sessions.callerOf(hello.token))) {
        socket.close(SOCKET_UNAUTHORIZED);
        return;
      }
      for (const message of messages) {
        link.send({event: 'push', data: message});
        afterSeq = message.seq;
      }
    };
    // One at a time, or two would send the same messages.
    let turn = Promise.resolve();
    const catchUpInTurn = () => {
      turn = this.orClose(socket, turn.then(catchUp));
    };
    const unsubscribe = this.wakeups.subscribe(caller.ownerId, nudge =>
      nudge ? link.nudge(nudge) : catchUpInTurn(),
    );
    socket.once('close', unsubscribe);
    link.send({event: 'ready'});
    catchUpInTurn();
  }

  /** After a failure the phone reconnects, and resumes from its cursor. */
  private orClose(socket: WebSocket, work: Promise<void>): Promise<void> {
    return work.catch((err: unknown) => {
      this.logger.warn({msg: 'Closed a socket that could not be served', err});
      socket.close(TRY_AGAIN_LATER);
    });
  }
}
