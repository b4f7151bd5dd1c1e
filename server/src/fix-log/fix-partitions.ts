import {Injectable} from '@nestjs/common';
import {FIX_LOG_DAYS} from '@midmar/core';
import {range} from 'es-toolkit';
import pg from 'pg';
import {DataSource, type EntityManager} from 'typeorm';
import {Clock} from '../platform/clock.ts';
import {Sweeper} from '../platform/sweeper.ts';

const DAY_MS = 86_400_000;
const DAYS_AHEAD = 2;
const UPKEEP_EVERY_MS = 10 * 60_000;
/** Covers a fix that was valid when it arrived, and a process whose clock is behind. */
const DROP_SLACK_MS = 10 * 60_000;
const LOCK_TIMEOUT = `lock_timeout = '2s'`;

const dayOf = (t: number) => Math.floor(t / DAY_MS);
const startOf = (day: number) => new Date(day * DAY_MS).toISOString();
const tableOf = (day: number) =>
  `fixes_${startOf(day).slice(0, 10).replaceAll('-', '')}`;

/** A row that fits no partition violates a check that has no name. */
const isMissingDay = (error: unknown) =>
  error instanceof pg.DatabaseError &&
  error.code === '23514' &&
  !error.constraint;

const dropDaysBefore = async (manager: EntityManager, day: number) => {
  // `detaching` is null for a table that was detached and then not dropped.
  const tables = await manager.query<
    {name: string; detaching: boolean | null}[]
  >(
    `SELECT relname AS name, inhdetachpending AS detaching
     FROM pg_class LEFT JOIN pg_inherits ON inhrelid = oid
     WHERE relname ~ '^fixes_[0-9]{8}$' AND relname < $1 AND pg_table_is_visible(oid)
     ORDER BY detaching DESC`,
    [tableOf(day)],
  );
  for (const {name, detaching} of tables) {
    if (detaching !== null) {
      await manager.query(
        `ALTER TABLE fixes DETACH PARTITION ${name} ${detaching ? 'FINALIZE' : 'CONCURRENTLY'}`,
      );
    }
    await manager.query(`DROP TABLE ${name}`);
  }
};

/** The fix log's day tables. They are attached and detached in the ways that block no insert. */
@Injectable()
export class FixPartitions {
  private readonly knownDays = new Set<number>();

  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    sweeper: Sweeper,
  ) {
    sweeper.every(UPKEEP_EVERY_MS, 'keep the fix log’s days', async () => {
      await this.cover(
        range(DAYS_AHEAD + 1).map(days => clock.now() + days * DAY_MS),
      );
      await this.dropExpired();
    });
  }

  /** Runs a transaction that logs fixes of these times, having made any day that they lack. */
  async withDaysFor<T>(
    times: number[],
    transact: () => Promise<T>,
  ): Promise<T> {
    await this.cover(times);
    return transact().catch(async (error: unknown) => {
      if (!isMissingDay(error)) {
        throw error;
      }
      // A restored backup, or a process with another clock, took a day away.
      this.knownDays.clear();
      await this.cover(times);
      return transact();
    });
  }

  private async cover(times: number[]): Promise<void> {
    for (const t of times) {
      const day = dayOf(t);
      if (!this.knownDays.has(day)) {
        await this.attach(day);
        this.knownDays.add(day);
      }
    }
  }

  private attach(day: number): Promise<void> {
    const table = tableOf(day);
    return this.database.transaction(async manager => {
      await manager.query(
        `SELECT pg_advisory_xact_lock(hashtext('midmar ${table}')); SET LOCAL ${LOCK_TIMEOUT}`,
      );
      const existing = await manager.query<unknown[]>(
        'SELECT 1 FROM pg_tables WHERE schemaname = current_schema AND tablename = $1',
        [table],
      );
      if (existing.length === 0) {
        await manager.query(
          `CREATE TABLE ${table} (LIKE fixes INCLUDING ALL);
           ALTER TABLE fixes ATTACH PARTITION ${table}
             FOR VALUES FROM ('${startOf(day)}') TO ('${startOf(day + 1)}')`,
        );
      }
    });
  }

  // A concurrent detach cannot run in a transaction, so the lock and the timeout are the session's.
  private async dropExpired(): Promise<void> {
    const runner = this.database.createQueryRunner();
    try {
      const [{ours}] = await runner.manager.query<[{ours: boolean}]>(
        `SELECT pg_try_advisory_lock(hashtext('midmar expired fixes')) AS ours`,
      );
      if (ours) {
        await runner.query(`SET ${LOCK_TIMEOUT}`);
        await dropDaysBefore(
          runner.manager,
          dayOf(this.clock.now() - DROP_SLACK_MS) - FIX_LOG_DAYS,
        ).finally(() =>
          runner.query('RESET lock_timeout; SELECT pg_advisory_unlock_all()'),
        );
      }
    } finally {
      await runner.release();
    }
  }
}
