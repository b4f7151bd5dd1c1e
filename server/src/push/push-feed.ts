import {Injectable} from '@nestjs/common';
import type {PushMessage, PushSender} from '@midmar/core';
import {DataSource, MoreThan, type EntityManager} from 'typeorm';
import type {Caller} from '../auth/sessions.service.ts';
import {Clock} from '../platform/clock.ts';
import {Sweeper} from '../platform/sweeper.ts';
import {wake} from '../platform/wakeups.ts';
import {PushMessageEntity} from './push-message.entity.ts';

const KEEP_MS = 7 * 24 * 60 * 60_000;
const SWEEP_EVERY_MS = 60 * 60_000;

/** The real push service: a stored feed for each user, which their sockets read from a cursor. */
@Injectable()
export class PushFeed {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    sweeper: Sweeper,
  ) {
    sweeper.every(SWEEP_EVERY_MS, 'drop old push messages', () =>
      database.query(
        `DELETE FROM push_messages WHERE ("ownerId", seq) IN (
           SELECT "ownerId", seq FROM push_messages WHERE "sentAt" < $1 FOR UPDATE SKIP LOCKED)`,
        [new Date(clock.now() - KEEP_MS)],
      ),
    );
  }

  /** Its messages are sent if, and when, the manager's transaction commits. */
  senderIn(manager: EntityManager): PushSender {
    return {
      send: async (userId, title, body, target) => {
        await manager.query(
          `WITH feed AS (
             INSERT INTO push_feeds ("ownerId", "lastSeq") VALUES ($1, 1)
             ON CONFLICT ("ownerId") DO UPDATE SET "lastSeq" = push_feeds."lastSeq" + 1
             RETURNING "ownerId", "lastSeq")
           INSERT INTO push_messages ("ownerId", seq, title, body, target, "sentAt")
           SELECT "ownerId", "lastSeq", $2, $3, $4, $5 FROM feed`,
          [userId, title, body, JSON.stringify(target), this.clock.date()],
        );
        await wake(manager, [{to: userId}]);
      },
    };
  }

  /**
   * Where a phone resumes: its own cursor, or else just before its sign-in. A
   * cursor past the feed's end, as after a restored backup, falls back to the end.
   */
  async resumeAfter(
    {ownerId, tokenDigest}: Caller,
    afterSeq?: number,
  ): Promise<number> {
    const [feed] = await this.database.query<{seq: number}[]>(
      `SELECT LEAST("lastSeq", coalesce($3, (
         SELECT min(seq) - 1 FROM push_messages
         WHERE "ownerId" = $1 AND "sentAt" >= (SELECT "createdAt" FROM sessions WHERE "tokenDigest" = $2)
       ))) AS seq
       FROM push_feeds WHERE "ownerId" = $1`,
      [ownerId, tokenDigest, afterSeq ?? null],
    );
    return feed?.seq ?? 0;
  }

  async read(ownerId: string, afterSeq: number): Promise<PushMessage[]> {
    const messages = await this.database.manager.find(PushMessageEntity, {
      where: {ownerId, seq: MoreThan(afterSeq)},
      order: {seq: 'ASC'},
    });
    return messages.map(({seq, title, body, target, sentAt}) => ({
      seq,
      title,
      body,
      target,
      sentAt: sentAt.toISOString(),
    }));
  }
}
