import {
  FEED_GAP_MS,
  SOCKET_HEARTBEAT_MS,
  type Nudge,
  type SocketMessage,
} from '@midmar/core';
import type {WebSocket} from 'ws';

const MAX_UNREAD_BYTES = 256 * 1024;

/** The sending side of one phone's socket. */
export class PhoneLink {
  private readonly heldNudges = new Map<string, Nudge>();
  private nudgeGap?: NodeJS.Timeout;
  private answersPings = true;

  constructor(private readonly socket: WebSocket) {
    const heartbeat = setInterval(() => this.beat(), SOCKET_HEARTBEAT_MS);
    socket.on('pong', () => (this.answersPings = true));
    socket.once('close', () => {
      clearInterval(heartbeat);
      clearTimeout(this.nudgeGap);
    });
  }

  /** A phone that has stopped reading is dropped. It loses nothing, since it resumes from its cursor. */
  send(message: SocketMessage): void {
    if (this.socket.bufferedAmount > MAX_UNREAD_BYTES) {
      this.socket.terminate();
    } else {
      this.socket.send(JSON.stringify(message));
    }
  }

  /** The first goes at once. Those that follow closely go together, each subject once, as often as a phone would ask. */
  nudge(nudge: Nudge): void {
    this.heldNudges.set(nudge.subject + nudge.id, nudge);
    if (!this.nudgeGap) {
      this.releaseNudges();
    }
  }

  private releaseNudges(): void {
    this.nudgeGap =
      this.heldNudges.size > 0
        ? setTimeout(() => this.releaseNudges(), FEED_GAP_MS)
        : undefined;
    this.heldNudges.forEach(data => this.send({event: 'nudge', data}));
    this.heldNudges.clear();
  }

  /** The ping shows the server a dead link. The app cannot see pings, so it gets a message too. */
  private beat(): void {
    if (!this.answersPings) {
      this.socket.terminate();
      return;
    }
    this.answersPings = false;
    this.socket.ping();
    this.send({event: 'heartbeat'});
  }
}
