import {Injectable} from '@nestjs/common';
import {
  brokeTogether,
  recoveredDistanceM,
  Refusal,
  type QuickRun,
  type Round,
  type RunRecovery,
} from '@midmar/core';
import {DataSource, type EntityManager} from 'typeorm';
import {FoundRunsService} from '../found-runs/found-runs.service.ts';
import type {CamelRun} from '../found-runs/logged-runs.ts';
import {RoundDeadlines} from '../live/round-deadlines.ts';
import {startRound, storePastRound} from '../live/start-round.ts';
import {Clock} from '../platform/clock.ts';
import {Announcer} from '../push/announcer.ts';
import {createRace} from '../races/create-race.ts';
import {findOwned, findRepeat, writeAsOwner} from '../records/ownership.ts';
import {createRound} from '../rounds/create-round.ts';
import {RoundEntity} from '../rounds/round.entity.ts';
import {toRound} from '../rounds/round.mapper.ts';

const unsavedRunAmong = (
  logged: CamelRun[],
  {camelId, brokeAt}: RunRecovery['runs'][number],
) => {
  // Fixes that arrived since the run was listed may have moved its break a little.
  const run = logged.find(
    each =>
      each.camelId === camelId &&
      brokeTogether(each, {brokeAt: Date.parse(brokeAt)}),
  );
  if (!run || run.held) {
    throw new Refusal(run ? 'run_already_saved' : 'not_found');
  }
  return run;
};

@Injectable()
export class TrainingService {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    private readonly deadlines: RoundDeadlines,
    private readonly announcer: Announcer,
    private readonly foundRuns: FoundRunsService,
  ) {}

  /** A refused start leaves no race or round behind. */
  quickRun(ownerId: string, plan: QuickRun): Promise<Round> {
    return this.createOnce(ownerId, plan.id, async manager => {
      const draft = await this.draft(manager, ownerId, plan);
      await this.announcer.announce(
        manager,
        await startRound(manager, draft, this.clock.now()),
      );
      return draft;
    });
  }

  async recover(
    ownerId: string,
    {runs: asked, ...plan}: RunRecovery,
  ): Promise<Round> {
    const camelIds = asked.map(({camelId}) => camelId);
    const worn = await this.foundRuns.scannedWear(ownerId, camelIds);
    return this.createOnce(ownerId, plan.id, async manager => {
      const logged = await this.foundRuns.brokenAround(
        manager,
        worn,
        asked.map(({brokeAt}) => Date.parse(brokeAt)),
      );
      const runs = asked.map(each => unsavedRunAmong(logged, each));
      const distanceM = plan.distanceM ?? recoveredDistanceM(runs);
      const draft = await this.draft(manager, ownerId, {
        ...plan,
        distanceM,
        camelIds,
      });
      await storePastRound(manager, draft, runs, {
        startedAt: Math.min(...runs.map(({brokeAt}) => brokeAt)),
        endedAt: Math.max(...runs.map(({endedAt}) => endedAt)),
      });
      return draft;
    });
  }

  private async createOnce(
    ownerId: string,
    id: string | undefined,
    create: (manager: EntityManager) => Promise<RoundEntity>,
  ): Promise<Round> {
    await this.deadlines.settle(ownerId);
    return writeAsOwner(this.database, ownerId, async manager => {
      const round =
        (await findRepeat(manager, RoundEntity, ownerId, id)) ??
        (await create(manager));
      return toRound(await findOwned(manager, RoundEntity, ownerId, round.id));
    });
  }

  private async draft(
    manager: EntityManager,
    ownerId: string,
    {date, ...round}: QuickRun,
  ): Promise<RoundEntity> {
    const now = this.clock.date();
    const race = await createRace(
      manager,
      ownerId,
      {name: round.name, date, kind: 'training'},
      now,
    );
    return createRound(manager, ownerId, {...round, raceId: race.id}, now);
  }
}
