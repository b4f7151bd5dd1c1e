import {Injectable} from '@nestjs/common';
import {
  breakWindowOf,
  FIX_LOG_MS,
  MAX_CAMELS_PER_ROUND,
  RUN_MARGIN_MS,
  setsOffWith,
} from '@midmar/core';
import {DataSource, LessThan} from 'typeorm';
import {readFixes} from '../fix-log/fix-log.ts';
import type {FixSourceEntity} from '../fix-log/fix-source.entity.ts';
import {
  inScanScopeSql,
  markUnscanned,
  type ScanScope,
} from '../fix-log/mark-unscanned.ts';
import {Clock} from '../platform/clock.ts';
import {Sweeper} from '../platform/sweeper.ts';
import {LoggedRunEntity} from './logged-run.entity.ts';
import {scanStep, type UnscannedSource} from './scan-step.ts';

/** Each scan reads a margin again, so fixes gather this long unless someone asks for them. */
const GATHER_MS = 15 * 60_000;
const MARK_EVERY_MS = 10_000;
const SCAN_EVERY_MS = 1000;
const CLEAR_EVERY_MS = 60 * 60_000;
/** What a sweep or a request does at most. The sweeps work off a longer backlog. */
const STEPS_AT_ONCE = 48;

const UNSCANNED = `SELECT * FROM fix_sources WHERE ${inScanScopeSql('"deviceId"')}`;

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
    return new Date(this.clock.now() - FIX_LOG_MS);
  }

  /** Call it outside a transaction. */
  async catchUp(scope: ScanScope): Promise<void> {
    await markUnscanned(this.database.manager, scope);
    await this.scan(scope);
  }

  /**
   * Scans those of the devices that set off around a run's break, and hands the others to the sweeps.
   * Gives whether any had unscanned fixes that old. Call it outside a transaction.
   */
  async catchUpBeside(
    ownerId: string,
    deviceIds: string[],
    run: {brokeAt: number; endedAt: number},
  ): Promise<boolean> {
    const {manager} = this.database;
    const before = new Date(run.endedAt + RUN_MARGIN_MS);
    await markUnscanned(manager, {deviceIds, before});
    const waiting = await manager.query<FixSourceEntity[]>(UNSCANNED, [
      deviceIds,
      before,
    ]);
    if (waiting.length === 0) {
      return false;
    }
    const log = await readFixes(
      manager,
      ownerId,
      waiting.map(({deviceId}) => deviceId),
      breakWindowOf(run),
    );
    const settingOff = [...log].filter(([, fixes]) => setsOffWith(run, fixes));
    await this.scan({deviceIds: settingOff.map(([id]) => id), before});
    return true;
  }

  private async scan(scope: ScanScope): Promise<void> {
    let steps = 0;
    let taken: number;
    do {
      taken = await this.scanNext(scope);
      steps += taken;
    } while (taken > 0 && steps < STEPS_AT_ONCE);
  }

  /** Takes a step for one source, or for all the devices named. Gives for how many. */
  private scanNext({deviceIds, before}: ScanScope): Promise<number> {
    return this.database.transaction(async manager => {
      const [source] = await manager.query<FixSourceEntity[]>(
        `SELECT * FROM fix_sources WHERE id = (
           SELECT id FROM fix_sources WHERE ${inScanScopeSql('"deviceId"')}
           ORDER BY random() LIMIT 1 ${deviceIds ? '' : 'FOR NO KEY UPDATE SKIP LOCKED'}
         ) FOR NO KEY UPDATE`,
        [deviceIds, before],
      );
      if (!source) {
        return 0;
      }
      // Waiting for a second lock could deadlock. Another process may also have scanned the first meanwhile.
      const sources = await manager.query<UnscannedSource[]>(
        `${UNSCANNED} ORDER BY "unscannedFrom" LIMIT ${MAX_CAMELS_PER_ROUND} FOR NO KEY UPDATE SKIP LOCKED`,
        [deviceIds ?? [source.deviceId], before],
      );
      await scanStep(manager, sources);
      return Math.max(sources.length, 1);
    });
  }
}
