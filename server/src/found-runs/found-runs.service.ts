import {Injectable} from '@nestjs/common';
import {BROKE_TOGETHER_MS, brokeTogether, type FoundRun} from '@midmar/core';
import {partition, uniq} from 'es-toolkit';
import {DataSource, type EntityManager} from 'typeorm';
import {CamelEntity} from '../camels/camel.entity.ts';
import {findWornDevices, type WornDevice} from '../devices/worn-devices.ts';
import {RoundDeadlines} from '../live/round-deadlines.ts';
import {Clock} from '../platform/clock.ts';
import {findOwned} from '../records/ownership.ts';
import {findLoggedRuns, type CamelRun} from './logged-runs.ts';
import {RunScanner} from './run-scanner.ts';

/** A run whose last fast fix is newer than this may still be going on. */
const OVER_AFTER_MS = 12_000;

const devicesOf = (worn: WornDevice[]) =>
  uniq(worn.map(({deviceId}) => deviceId));

const toLoggedRun = ({
  camelId,
  brokeAt,
  endedAt,
  distanceM,
  avgSpeedMs,
}: CamelRun) => ({
  camelId,
  brokeAt: new Date(brokeAt).toISOString(),
  endedAt: new Date(endedAt).toISOString(),
  distanceM,
  avgSpeedMs,
});

@Injectable()
export class FoundRunsService {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    private readonly deadlines: RoundDeadlines,
    private readonly scanner: RunScanner,
  ) {}

  async ofCamel(ownerId: string, camelId: string): Promise<FoundRun[]> {
    const {manager} = this.database;
    await findOwned(manager, CamelEntity, ownerId, camelId);
    await this.deadlines.settle(ownerId);
    const from = this.scanner.logStart();
    const [own, others] = partition(
      await findWornDevices(manager, ownerId, from),
      worn => worn.camelId === camelId,
    );

    await this.scanner.catchUp({deviceIds: devicesOf(own)});
    const logged = await findLoggedRuns(
      manager,
      own,
      [{from: from.getTime(), to: this.clock.now()}],
      this.overBy(),
    );
    const runs = logged.filter(({held}) => !held);
    const beside = await this.unsavedBeside(ownerId, runs, others);
    return runs.map(run => ({
      ...toLoggedRun(run),
      companions: beside
        .filter(other => brokeTogether(other, run))
        .map(toLoggedRun),
    }));
  }

  /** The scanned runs of these camels that broke around any of these times. */
  brokenAround(
    manager: EntityManager,
    worn: WornDevice[],
    times: number[],
  ): Promise<CamelRun[]> {
    const spans = times.map(at => ({
      from: at - BROKE_TOGETHER_MS,
      to: at + BROKE_TOGETHER_MS,
    }));
    return findLoggedRuns(manager, worn, spans, this.overBy());
  }

  /** What these camels have worn, with all its fixes scanned. Call it outside a transaction. */
  async scannedWear(
    ownerId: string,
    camelIds: string[],
  ): Promise<WornDevice[]> {
    const all = await findWornDevices(
      this.database.manager,
      ownerId,
      this.scanner.logStart(),
    );
    const worn = all.filter(({camelId}) => camelIds.includes(camelId));
    await this.scanner.catchUp({deviceIds: devicesOf(worn)});
    return worn;
  }

  private async unsavedBeside(
    ownerId: string,
    runs: CamelRun[],
    others: WornDevice[],
  ): Promise<CamelRun[]> {
    if (runs.length === 0) {
      return [];
    }
    // Newest first, and unscanned fixes seldom reach back past one run.
    for (const run of runs) {
      if (
        !(await this.scanner.catchUpBeside(ownerId, devicesOf(others), run))
      ) {
        break;
      }
    }
    const beside = await this.brokenAround(
      this.database.manager,
      others,
      runs.map(({brokeAt}) => brokeAt),
    );
    return beside.filter(({held}) => !held);
  }

  private overBy(): Date {
    return new Date(this.clock.now() - OVER_AFTER_MS);
  }
}
