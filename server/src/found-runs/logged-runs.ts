import {ROUND_TIME_LIMIT_MS, type LoggedRun, type TimeSpan} from '@midmar/core';
import type {EntityManager} from 'typeorm';
import type {WornDevice} from '../devices/worn-devices.ts';
import {epochMsOf, timestampOf} from '../fix-log/epoch-sql.ts';

export type CamelRun = Omit<LoggedRun, 'hasGap'> &
  Pick<WornDevice, 'camelId' | 'deviceId'> & {held: boolean};

/** How far a camel may gallop on past the line, or before a late Start, within the same run. */
const RUN_OUT_M = 500;
const MEASURING_SLACK_M = 100;

// An unfinished result is also marked for a silence after its last fix.
const CROSSES_GAP = `('gap' = ANY(result.marks) AND (result.finished OR result."gapSplits" <> '{}'))`;

// A round made after it ended was saved from this run, over whatever distance the owner chose.
const IS_HELD = `EXISTS (
  SELECT FROM rounds round
  LEFT JOIN results result ON result."roundId" = round.id AND result."camelId" = worn."camelId"
  WHERE round."ownerId" = source."ownerId" AND worn."camelId" = ANY(round."camelIds")
    AND round."startedAt" BETWEEN run."brokeAt" - interval '${ROUND_TIME_LIMIT_MS} ms' AND run."endedAt"
    AND coalesce(round."endedAt", 'infinity') > run."brokeAt"
    AND (
      round.status = 'live'
      OR round."createdAt" > round."endedAt"
      OR result."distanceM" >= run."distanceM" - CASE WHEN result.finished THEN ${RUN_OUT_M} ELSE ${MEASURING_SLACK_M} END
        AND (run."hasGap" OR NOT ${CROSSES_GAP})
    )
)`;

const RUNS = `
  SELECT worn."camelId", worn."deviceId", run."distanceM", run."avgSpeedMs", ${IS_HELD} AS held,
    ${epochMsOf('run."brokeAt"')} AS "brokeAt", ${epochMsOf('run."endedAt"')} AS "endedAt"
  FROM json_to_recordset($1) AS worn ("camelId" uuid, "deviceId" uuid, "from" timestamptz, until timestamptz)
  JOIN camels ON camels.id = worn."camelId" AND NOT camels.deleted
  JOIN fix_sources source ON source."deviceId" = worn."deviceId"
  JOIN logged_runs run ON run."sourceId" = source.id AND tstzrange(worn."from", worn.until) @> run."brokeAt"
  WHERE run."endedAt" <= $3 AND run."brokeAt" <@ (
    SELECT range_agg(tstzrange(${timestampOf('span."from"')}, ${timestampOf('span."to"')}, '[]'))
    FROM json_to_recordset($2) AS span ("from" float8, "to" float8)
  )
  ORDER BY run."brokeAt" DESC`;

/** The runs that broke within any of the spans, while those devices were worn. Newest first. */
export const findLoggedRuns = (
  manager: EntityManager,
  worn: WornDevice[],
  spans: TimeSpan[],
  endedBy: Date,
): Promise<CamelRun[]> =>
  manager.query(RUNS, [JSON.stringify(worn), JSON.stringify(spans), endedBy]);
