import type {RoundStat, TimeBasis} from '@midmar/core';
import type {ResultEntity} from './result.entity.ts';

export type JudgedResult = ResultEntity & {newBest: TimeBasis[]};

/**
 * The `newBest` column for a row of `results` named `result`. It is judged on
 * read, because a run recovered later can be an earlier one.
 */
export const NEW_BEST_SQL = `(
  SELECT array_remove(ARRAY[
    CASE WHEN result."runningTimeS" < min(earlier."runningTimeS") THEN 'running' END,
    CASE WHEN result."totalTimeS" < min(earlier."totalTimeS") THEN 'elapsed' END
  ], NULL)
  FROM results earlier
  WHERE result.timed AND earlier.timed
    AND earlier."ownerId" = result."ownerId"
    AND earlier."roundDistanceM" = result."roundDistanceM"
    AND earlier."camelId" = result."camelId"
    AND earlier."startedAt" < result."startedAt"
) AS "newBest"`;

export const toRoundStat = (result: JudgedResult): RoundStat => ({
  roundId: result.roundId,
  camelId: result.camelId,
  totalTimeS: result.totalTimeS,
  distanceM: result.distanceM,
  avgSpeedMs: result.avgSpeedMs,
  topSpeedMs: result.topSpeedMs,
  finished: result.finished,
  splits: result.splits,
  gapSplits: result.gapSplits,
  lastStretch: result.lastStretch,
  marks: result.marks,
  runningTimeS: result.runningTimeS,
  lastKmSpeedMs: result.lastKmSpeedMs,
  curve: result.curve,
  path: result.path,
  place: result.finished ? result.rank : null,
  newBest: result.newBest,
});
