import type {PastRun, RunsQuery} from '@midmar/core';
import type {EntityManager} from 'typeorm';
import {
  NEW_BEST_SQL,
  toRoundStat,
  type JudgedResult,
} from '../results/result.mapper.ts';

type PastRunRow = JudgedResult &
  Pick<PastRun, 'raceId' | 'raceName' | 'raceKind' | 'roundName'>;

const NEWEST_FIRST = 'result."startedAt" DESC, result."roundId", result.rank';

const PAST_RUNS = `
  SELECT result.*, ${NEW_BEST_SQL},
    races.id AS "raceId", races.name AS "raceName", races.kind AS "raceKind", rounds.name AS "roundName"
  FROM (
    SELECT * FROM results result
    WHERE "ownerId" = $1
      AND ($2::uuid IS NULL OR "camelId" = $2)
      AND ($3::uuid IS NULL OR "roundId" = $3)
      AND ($4::integer IS NULL OR "roundDistanceM" = $4)
    ORDER BY ${NEWEST_FIRST} LIMIT $5 OFFSET $6
  ) result
  JOIN rounds ON rounds.id = result."roundId"
  JOIN races ON races.id = rounds."raceId"
  ORDER BY ${NEWEST_FIRST}`;

export const listPastRuns = async (
  manager: EntityManager,
  ownerId: string,
  {camelId, roundId, distanceM, limit, offset}: RunsQuery,
): Promise<PastRun[]> => {
  const rows = await manager.query<PastRunRow[]>(PAST_RUNS, [
    ownerId,
    camelId,
    roundId,
    distanceM,
    limit,
    offset,
  ]);
  return rows.map(row => ({
    ...toRoundStat(row),
    raceId: row.raceId,
    raceName: row.raceName,
    raceKind: row.raceKind,
    roundName: row.roundName,
    roundDistanceM: row.roundDistanceM,
    startedAt: row.startedAt.toISOString(),
  }));
};
