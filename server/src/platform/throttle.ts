import {Injectable} from '@nestjs/common';
import {Refusal} from '@midmar/core';
import {RateLimiterPostgres} from 'rate-limiter-flexible';
import {DataSource, LessThan} from 'typeorm';
import {digestOf} from './secrets.ts';
import {Sweeper} from './sweeper.ts';
import {THROTTLE_TABLE, ThrottleCountEntity} from './throttle-count.entity.ts';

const CLEAR_EVERY_MS = 10 * 60_000;

export interface RateLimit {
  name: string;
  tries: number;
  perS: number;
}

const keyOf = (limit: RateLimit, subject: string) =>
  `${limit.name}:${digestOf(subject)}`;

/**
 * Rate limits that hold across processes. They count on a connection of their
 * own, so call them outside any transaction.
 */
@Injectable()
export class Throttle {
  private readonly counts: RateLimiterPostgres;

  constructor(database: DataSource, sweeper: Sweeper) {
    // Each call brings its own limit and window, so these two are never used.
    const unused = {points: 1, duration: 1};
    this.counts = new RateLimiterPostgres({
      ...unused,
      storeClient: database,
      storeType: 'typeorm',
      tableName: THROTTLE_TABLE,
      tableCreated: true,
      clearExpiredByTimeout: false,
    });
    // The library dates its windows by the system clock.
    sweeper.every(CLEAR_EVERY_MS, 'clear throttle counts', () =>
      database.manager.delete(ThrottleCountEntity, {
        expire: LessThan(String(Date.now())),
      }),
    );
  }

  /** Counts one try, and refuses it if it is past the limit. */
  async spend(limit: RateLimit, subject: string): Promise<void> {
    const count = await this.count(limit, subject);
    if (count.consumedPoints > limit.tries) {
      throw new Refusal('too_many_requests', {
        retryAfterS: Math.ceil(count.msBeforeNext / 1000),
      });
    }
  }

  /** Counts one try, and tells whether it is within the limit. */
  async allows(limit: RateLimit, subject: string): Promise<boolean> {
    return (await this.count(limit, subject)).consumedPoints <= limit.tries;
  }

  async forget(limit: RateLimit, subject: string): Promise<void> {
    await this.counts.delete(keyOf(limit, subject));
  }

  /**
   * Counts an attempt only if it is made and refused. It pays first, so parallel
   * guesses cannot outrun the count, and is paid back if a limit turns it away.
   */
  async countingRefusals<T>(
    limit: RateLimit,
    subject: string,
    attempt: () => Promise<T>,
  ): Promise<T> {
    let refused = false;
    try {
      await this.spend(limit, subject);
      return await attempt();
    } catch (error) {
      refused =
        error instanceof Refusal && error.body.code !== 'too_many_requests';
      throw error;
    } finally {
      if (!refused) {
        await this.counts.reward(keyOf(limit, subject), 1, {
          customDuration: limit.perS,
        });
      }
    }
  }

  private count(limit: RateLimit, subject: string) {
    return this.counts.penalty(keyOf(limit, subject), 1, {
      customDuration: limit.perS,
    });
  }
}
