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

// The index gives each camel's runs oldest first, so picking from arrays needs no sort.
const rankingSql = (time: string) => `
  WITH run AS (
    SELECT "camelId", "roundId", "startedAt", "lastKmSpeedMs", "${time}" AS "timeS"
    FROM results
    WHERE "ownerId" = $1 AND "roundDistanceM" = $2 AND timed AND "${time}" IS NOT NULL
    ORDER BY "camelId", "startedAt"
  ), ranked AS (
    SELECT "camelId", count(*)::integer AS "runCount",
      array_agg("roundId") AS rounds, array_agg("startedAt") AS starts,
      array_agg("timeS") AS times, array_agg("lastKmSpeedMs") AS speeds,
      array_position(array_agg("timeS"), min("timeS")) AS best
    FROM run GROUP BY "camelId"
  )
  SELECT "camelId", "runCount", speeds["runCount"] AS "lastKmSpeedMs",
    rounds[best] AS "bestRoundId", ${isoOf('starts[best]')} AS "bestAt", times[best] AS "bestS",
    rounds["runCount"] AS "latestRoundId", ${isoOf('starts["runCount"]')} AS "latestAt", times["runCount"] AS "latestS",
    (SELECT ${isoOf('max("startedAt")')} FROM results WHERE "camelId" = ranked."camelId" AND "distanceM" > 0) AS "lastRunAt"
  FROM ranked JOIN camels ON camels.id = "camelId" AND NOT deleted
  ORDER BY "bestS", starts[best]`;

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
