import type {RankedCamel, RankingQuery} from '@midmar/core';
import type {EntityManager} from 'typeorm';
import {isoOf} from '../database/iso-sql.ts';
import {TIME_COLUMNS} from './camel-form.ts';

interface RankingRow {
  camelId: string;
  runCount: number;
  bestRoundId: string;
  bestAt: string;
  bestS: number;
  latestRoundId: string;
  latestAt: string;
  latestS: number;
  lastKmSpeedMs: number | null;
  lastRunAt: string;
}

const rankingSql = (time: string) => `
  WITH run AS (
    SELECT "camelId", "roundId", "startedAt", "lastKmSpeedMs", "${time}" AS "timeS"
    FROM results
    WHERE "ownerId" = $1 AND "roundDistanceM" = $2 AND timed AND "${time}" IS NOT NULL
  ), ranked AS (
    SELECT DISTINCT ON ("camelId") "camelId",
      "roundId" AS "bestRoundId", "startedAt" AS "bestAt", "timeS" AS "bestS",
      last_value("roundId") OVER camel AS "latestRoundId",
      last_value("startedAt") OVER camel AS "latestAt",
      last_value("timeS") OVER camel AS "latestS",
      last_value("lastKmSpeedMs") OVER camel AS "lastKmSpeedMs",
      (count(*) OVER camel)::integer AS "runCount"
    FROM run
    WINDOW camel AS (
      PARTITION BY "camelId" ORDER BY "startedAt" ROWS BETWEEN UNBOUNDED PRECEDING AND UNBOUNDED FOLLOWING
    )
    ORDER BY "camelId", "timeS", "startedAt"
  )
  SELECT "camelId", "runCount", "bestRoundId", "bestS", "latestRoundId", "latestS", "lastKmSpeedMs",
    ${isoOf('"bestAt"')} AS "bestAt", ${isoOf('"latestAt"')} AS "latestAt",
    (SELECT ${isoOf('max("startedAt")')} FROM results WHERE "camelId" = ranked."camelId" AND "distanceM" > 0) AS "lastRunAt"
  FROM ranked JOIN camels ON camels.id = "camelId" AND NOT deleted
  ORDER BY "bestS", ranked."bestAt"`;

export const rankStable = async (
  manager: EntityManager,
  ownerId: string,
  {distanceM, basis}: RankingQuery,
): Promise<RankedCamel[]> => {
  const rows = await manager.query<RankingRow[]>(
    rankingSql(TIME_COLUMNS[basis]),
    [ownerId, distanceM],
  );
  return rows.map(row => ({
    camelId: row.camelId,
    best: {
      roundId: row.bestRoundId,
      startedAt: row.bestAt,
      timeS: row.bestS,
    },
    latest: {
      roundId: row.latestRoundId,
      startedAt: row.latestAt,
      timeS: row.latestS,
    },
    lastKmSpeedMs: row.lastKmSpeedMs,
    runCount: row.runCount,
    lastRunAt: row.lastRunAt,
  }));
};
