import type {Fix} from './fix.ts';
import {isWithin, type MeasuredRound, measuredSpanOf} from './round.ts';
import {type Measure, NO_MEASURE, traceRun, trailLengthOf} from './trace.ts';
import type {TrailPoint} from './trail.ts';

/** One camel in a live round: plain JSON that does not grow. */
export interface RunState {
  measure: Measure;
  /** The time of the newest fix, counted or not, also after the finish and `endedAt`. */
  lastHeardAt: number | null;
}

export interface RunUpdate {
  state: RunState;
  /** New points, and points that retake their `trailIndex`. */
  points: TrailPoint[];
  /** Stored points from this `trailIndex` on no longer belong to the trail. */
  trailLength: number;
}

const updateOf = (
  {lastHeardAt}: RunState,
  heard: readonly Fix[],
  {measure, points}: {measure: Measure; points: TrailPoint[]},
): RunUpdate => ({
  state: {
    measure,
    lastHeardAt: heard.reduce(
      (newest, {t}) => Math.max(newest ?? t, t),
      lastHeardAt,
    ),
  },
  points,
  trailLength: trailLengthOf(measure),
});

/** The state at Start, or of a whole run at once, from the fixes in `fixWindowOf(round)`. */
export const startRun = (
  loggedFixes: readonly Fix[],
  round: MeasuredRound,
): RunUpdate =>
  updateOf(
    {measure: NO_MEASURE, lastHeardAt: null},
    loggedFixes,
    traceRun(loggedFixes, round),
  );

/** Takes new fixes in any order. `'late'` asks for `remeasureRun` with the same arguments. */
export const advanceRun = (
  state: RunState,
  newFixes: readonly Fix[],
  round: MeasuredRound,
): RunUpdate | 'late' => {
  const {judgedUntil, progress} = state.measure;
  const judged = {...measuredSpanOf(round), to: judgedUntil ?? -Infinity};
  // A device whose clock runs ahead can be counted past an End that came later.
  const pastEnd = (progress.counted?.t ?? 0) > (round.endedAt ?? Infinity);
  return pastEnd || newFixes.some(({t}) => isWithin(judged, t))
    ? 'late'
    : updateOf(state, newFixes, traceRun(newFixes, round, state.measure));
};

/**
 * Measures again from the fixes in `fixWindowOf(round)`, which may or may not
 * hold `newFixes`. Leaves out the points that the new fixes cannot have changed.
 */
export const remeasureRun = (
  state: RunState,
  newFixes: readonly Fix[],
  round: MeasuredRound,
  loggedFixes: readonly Fix[],
): RunUpdate => {
  const since = newFixes.reduce(
    (oldest, {t}) => Math.min(oldest, t),
    round.endedAt ?? Infinity,
  );
  const earlier = traceRun(
    loggedFixes.filter(({t}) => t < since),
    round,
  );
  const {measure, points} = traceRun(
    [...loggedFixes.filter(({t}) => t >= since), ...newFixes],
    round,
    earlier.measure,
  );
  // A later fix may have taken earlier points out of the stored trail.
  const retracted = (state.measure.retractedAt ?? -Infinity) >= since;
  const settled = retracted ? 0 : trailLengthOf(earlier.measure);
  return updateOf(state, newFixes, {
    measure,
    points: [
      ...earlier.points.slice(
        settled,
        points[0]?.trailIndex ?? trailLengthOf(measure),
      ),
      ...points,
    ],
  });
};

/** By the device's clock, so a round that ends because all have finished ends no earlier. */
export const finishedAtOf = ({
  measure: {progress},
}: Pick<RunState, 'measure'>): number | null =>
  progress.stoppedBy === 'finish' && progress.counted
    ? progress.counted.t
    : null;
