import type {ResultMark, RunSummary} from '../contract/results.ts';
import type {Fix} from './fix.ts';
import {encodePath} from './path.ts';
import {gapsIn} from './plausibility.ts';
import type {MeasuredRound, TimeSpan} from './round.ts';
import {runningTimeOf} from './runningTime.ts';
import {curveOf, lastKmSpeedOf, topSpeedOf} from './speeds.ts';
import {splitsOf} from './splits.ts';
import {standingOf} from './standing.ts';
import {traceRun} from './trace.ts';
import type {TrailPoint} from './trail.ts';

const NEAR_START_MS = 5000;

const marksOf = (
  origin: TrailPoint | undefined,
  gaps: readonly TimeSpan[],
  round: MeasuredRound,
): ResultMark[] => {
  if (!origin) {
    return ['no_data'];
  }
  const marks: ResultMark[] = gaps.length > 0 ? ['gap'] : [];
  return origin.t - round.startedAt > NEAR_START_MS
    ? [...marks, 'no_fix_at_start']
    : marks;
};

/** A camel's result from the fixes in `fixWindowOf(round)`, in any order. */
export const measureRun = (
  fixes: readonly Fix[],
  round: MeasuredRound,
): RunSummary => {
  const {measure, points: trail, plausible} = traceRun(fixes, round);
  const clockAt = round.endedAt ?? plausible.at(-1)?.t ?? round.startedAt;
  const standing = standingOf({measure, lastHeardAt: null}, round, clockAt);
  // A tracker that dies leaves a gap that lasts until End.
  const end = standing.finished ? [] : [{t: clockAt}];
  const gaps = gapsIn([...plausible, ...end], round.startedAt);
  return {
    totalTimeS: trail.length > 0 ? standing.elapsedS : 0,
    distanceM: standing.distanceM,
    avgSpeedMs: standing.avgSpeedMs,
    topSpeedMs: topSpeedOf(trail) || standing.avgSpeedMs,
    finished: standing.finished,
    ...splitsOf(trail, round.startedAt, gaps),
    marks: marksOf(trail[0], gaps, round),
    runningTimeS: runningTimeOf(fixes, round, {
      ...standing,
      gapMarked: gaps.length > 0,
    }),
    lastKmSpeedMs: lastKmSpeedOf(trail),
    curve: curveOf(trail, gaps),
    path: encodePath(trail),
  };
};
