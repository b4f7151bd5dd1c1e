import {Injectable, type BeforeApplicationShutdown} from '@nestjs/common';
import {readFix, type DeviceReport, type ReportReply} from '@midmar/core';
import {DataSource} from 'typeorm';
import {FixPartitions} from '../fix-log/fix-partitions.ts';
import {Clock} from '../platform/clock.ts';
import {digestOf} from '../platform/secrets.ts';
import {Announcer} from '../push/announcer.ts';
import {GroupCommit, type GroupLimits, type Outcome} from './group-commit.ts';
import {takeReports, type Arrival} from './take-reports.ts';

/** Weights count fixes and acks. An open request holds about as much memory as this many. */
const REQUEST_WEIGHT = 20;
const LIMITS: GroupLimits = {
  queueWeight: 200_000,
  batchWeight: 10_000,
  patienceMs: 10_000,
};

// The timeouts free the locks of a batch that was given up, or whose process froze.
const BATCH_SETTINGS = `
  SET LOCAL statement_timeout = ${LIMITS.patienceMs};
  SET LOCAL idle_in_transaction_session_timeout = ${3 * LIMITS.patienceMs}`;

@Injectable()
export class IngestService implements BeforeApplicationShutdown {
  private readonly batches = new GroupCommit<Arrival, ReportReply>(
    arrivals => this.commit(arrivals),
    LIMITS,
  );

  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    private readonly partitions: FixPartitions,
    private readonly announcer: Announcer,
  ) {}

  /** Resolves once the report is committed. */
  submit(
    secret: string,
    {fixes, batteryPct, acks}: DeviceReport,
  ): Promise<ReportReply> {
    const now = this.clock.now();
    const readings = fixes.map(raw => readFix(raw, now));
    return this.batches.submit(
      {digest: digestOf(secret), readings, batteryPct, acks},
      REQUEST_WEIGHT + fixes.length + acks.length,
    );
  }

  beforeApplicationShutdown(): Promise<void> {
    return this.batches.drain();
  }

  private async commit(arrivals: Arrival[]): Promise<Outcome<ReportReply>[]> {
    await this.partitions.cover(
      arrivals
        .flatMap(({readings}) => readings)
        .filter(reading => typeof reading !== 'string'),
    );
    return this.database.transaction(async manager => {
      await manager.query(BATCH_SETTINGS);
      const taken = await takeReports(manager, arrivals, this.clock.now());
      await this.announcer.announce(manager, taken.events);
      return taken.outcomes;
    });
  }
}
