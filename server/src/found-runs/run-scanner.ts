import {Injectable} from '@nestjs/common';
import {FIX_LOG_DAYS} from '@midmar/core';
import {DataSource, LessThan} from 'typeorm';
import type {FixSourceEntity} from '../fix-log/fix-source.entity.ts';
import {
  inScanScopeSql,
  markUnscanned,
  type ScanScope,
} from '../fix-log/mark-unscanned.ts';
import {Clock} from '../platform/clock.ts';
import {Sweeper} from '../platform/sweeper.ts';
import {LoggedRunEntity} from './logged-run.entity.ts';
import {scanStep} from './scan-step.ts';

/** Each scan reads a margin again, so fixes gather this long unless someone asks for them. */
const GATHER_MS = 15 * 60_000;
const MARK_EVERY_MS = 10_000;
const SCAN_EVERY_MS = 1000;
const CLEAR_EVERY_MS = 60 * 60_000;
/** What a sweep or a request does at most. The sweeps work off a longer backlog. */
const STEPS_AT_ONCE = 48;

/** Keeps `logged_runs` in step with the fix log, so that no request has to read a month of fixes. */
@Injectable()
export class RunScanner {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    sweeper: Sweeper,
  ) {
    const {manager} = database;
    sweeper.every(MARK_EVERY_MS, 'gather fixes to scan', () =>
      markUnscanned(manager, {before: new Date(clock.now() - GATHER_MS)}),
    );
    sweeper.every(SCAN_EVERY_MS, 'scan fixes for runs', () => this.scan({}));
    sweeper.every(CLEAR_EVERY_MS, 'clear old runs', () =>
      manager.delete(LoggedRunEntity, {brokeAt: LessThan(this.logStart())}),
    );
  }

  /** A run that broke before this can no longer be measured. */
  logStart(): Date {
    return new Date(this.clock.now() - FIX_LOG_DAYS * 86_400_000);
  }

  /** Call it outside a transaction. */
  async catchUp(scope: ScanScope): Promise<void> {
    await markUnscanned(this.database.manager, scope);
    await this.scan(scope);
  }

  private async scan(scope: ScanScope): Promise<void> {
    let steps = 0;
    while (steps < STEPS_AT_ONCE && (await this.scanNext(scope))) {
      steps++;
    }
  }

  private scanNext({deviceIds, before}: ScanScope): Promise<boolean> {
    return this.database.transaction(async manager => {
      const [source] = await manager.query<FixSourceEntity[]>(
        `SELECT * FROM fix_sources WHERE id = (
           SELECT id FROM fix_sources WHERE ${inScanScopeSql('"deviceId"')}
           ORDER BY random() LIMIT 1 ${deviceIds ? '' : 'FOR NO KEY UPDATE SKIP LOCKED'}
         ) FOR NO KEY UPDATE`,
        [deviceIds, before],
      );
      // Another process may have scanned it while this one waited for the lock.
      if (source?.unscannedFrom) {
        await scanStep(manager, source, source.unscannedFrom.getTime());
      }
      return source !== undefined;
    });
  }
}
