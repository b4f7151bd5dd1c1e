import type {ResultMark, RunSummary} from '../contract/results.ts';
import type {Fix} from './fix.ts';
import {doubtfulStepsIn, jumpsIn} from './jumps.ts';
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
  jumps: readonly TimeSpan[],
  round: MeasuredRound,
): ResultMark[] => {
  if (!origin) {
    return ['no_data'];
  }
  const marks = [
    gaps.length > 0 && 'gap',
    jumps.length > 0 && 'jump',
    origin.t - round.startedAt > NEAR_START_MS && 'no_fix_at_start',
  ] as const;
  return marks.filter(mark => mark !== false);
};

/** A camel's result from the fixes in `fixWindowOf(round)`, in any order. */
export const measureRun = (
  fixes: readonly Fix[],
  round: MeasuredRound,
): RunSummary => {
  const trace = traceRun(fixes, round);
  const {measure, points: trail, plausible} = trace;
  const [origin] = trail;
  const clockAt = round.endedAt ?? plausible.at(-1)?.t ?? round.startedAt;
  const standing = standingOf({measure, lastHeardAt: null}, round, clockAt);
  // A tracker that dies leaves a gap that lasts until End.
  const end = standing.finished ? [] : [{t: clockAt}];
  const gaps = gapsIn([...plausible, ...end], round.startedAt);
  const jumps = jumpsIn(trace, fixes);
  const estimated = [...gaps, ...jumps];
  const marks = marksOf(origin, gaps, jumps, round);
  const topSpeedMs =
    topSpeedOf(trail, [...jumps, ...doubtfulStepsIn(trace)]) ||
    standing.avgSpeedMs;
  return {
    totalTimeS: origin ? standing.elapsedS : 0,
    distanceM: standing.distanceM,
    avgSpeedMs: standing.avgSpeedMs,
    topSpeedMs,
    finished: standing.finished,
    ...splitsOf(trail, round.startedAt, estimated),
    marks,
    runningTimeS: runningTimeOf(fixes, round, {...standing, marks}),
    lastKmSpeedMs: lastKmSpeedOf(trail),
    curve: curveOf(trail, estimated, topSpeedMs),
    path: encodePath(trail),
  };
};
