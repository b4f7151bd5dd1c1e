import {Injectable} from '@nestjs/common';
import type {
  CamelForm,
  PastRun,
  RacedDistance,
  RankedCamel,
  RankingQuery,
  RunsQuery,
} from '@midmar/core';
import {DataSource, MoreThan, type EntityManager} from 'typeorm';
import {CamelEntity} from '../camels/camel.entity.ts';
import {RoundDeadlines} from '../live/round-deadlines.ts';
import {findOwned} from '../records/ownership.ts';
import {ResultEntity} from '../results/result.entity.ts';
import {RoundEntity} from '../rounds/round.entity.ts';
import {camelFormOf, FORM_COLUMNS} from './camel-form.ts';
import {listPastRuns} from './past-runs.ts';
import {rankStable} from './ranking.ts';

@Injectable()
export class FormService {
  constructor(
    private readonly database: DataSource,
    private readonly deadlines: RoundDeadlines,
  ) {}

  async formOf(ownerId: string, camelId: string): Promise<CamelForm> {
    const manager = await this.settled(ownerId);
    await findOwned(manager, CamelEntity, ownerId, camelId);
    const runs = await manager.find(ResultEntity, {
      select: FORM_COLUMNS,
      where: {camelId, distanceM: MoreThan(0)},
      order: {startedAt: 'ASC'},
    });
    return camelFormOf(camelId, runs);
  }

  async runs(ownerId: string, query: RunsQuery): Promise<PastRun[]> {
    const manager = await this.settled(ownerId);
    if (query.camelId) {
      await findOwned(manager, CamelEntity, ownerId, query.camelId);
    }
    if (query.roundId) {
      await findOwned(manager, RoundEntity, ownerId, query.roundId);
    }
    return listPastRuns(manager, ownerId, query);
  }

  async ranking(ownerId: string, query: RankingQuery): Promise<RankedCamel[]> {
    return rankStable(await this.settled(ownerId), ownerId, query);
  }

  async distances(ownerId: string): Promise<RacedDistance[]> {
    const manager = await this.settled(ownerId);
    return manager.query(
      `SELECT "roundDistanceM" AS "distanceM", count(*)::integer AS "runCount"
       FROM results WHERE "ownerId" = $1 AND timed GROUP BY 1 ORDER BY 1`,
      [ownerId],
    );
  }

  /** An overdue round's results count as soon as its deadline has passed. */
  private async settled(ownerId: string): Promise<EntityManager> {
    await this.deadlines.settle(ownerId);
    return this.database.manager;
  }
}
