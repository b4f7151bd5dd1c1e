import type {RunSummary} from '../contract/results.ts';
import {pairsOf, secondsBetween} from './fix.ts';
import {GAP_MS} from './plausibility.ts';
import {isTouchedBy, type TimeSpan} from './round.ts';
import {averageSpeedMs} from './standing.ts';
import {
  LINE_TOLERANCE_M,
  movingTimeS,
  passedAt,
  type TrailPoint,
} from './trail.ts';

/** A hair under 5 s, so that rounding cannot cost an exact window. */
const TOP_SPEED_WINDOW_S = 4.999;
const CURVE_POINTS = 60;
const LAST_KM_M = 1000;

const stepsOf = (trail: readonly TrailPoint[], unsure: readonly TimeSpan[]) =>
  pairsOf(trail).map(([from, to]) => {
    const timeS = movingTimeS(from, to);
    return {
      lengthM: to.distanceM - from.distanceM,
      timeS,
      sinceLastS: secondsBetween(from.t, to.t),
      endM: to.distanceM,
      isUnsure: isTouchedBy(unsure, to.t - Math.round(timeS * 1000), to.t),
    };
  });
type Steps = ReturnType<typeof stepsOf>;

const windowFrom = (steps: Steps, first: number) => {
  const window = {lengthM: 0, timeS: 0};
  for (let index = first; window.timeS < TOP_SPEED_WINDOW_S; index++) {
    const step = steps[index];
    if (!step || step.isUnsure || step.timeS * 1000 > GAP_MS) {
      return 0;
    }
    window.lengthM += step.lengthM;
    // Standing counts against the speed, unless it came before the window.
    window.timeS +=
      index === first ? step.timeS : Math.max(step.timeS, step.sinceLastS);
  }
  return averageSpeedMs(window.lengthM, window.timeS);
};

/** The best over at least 5 s clear of gaps and of the `unsure` spans. Zero if the trail has no such window. */
export const topSpeedOf = (
  trail: readonly TrailPoint[],
  unsure: readonly TimeSpan[],
): number =>
  stepsOf(trail, unsure).reduce(
    (best, _, first, steps) => Math.max(best, windowFrom(steps, first)),
    0,
  );

const totalOf = (steps: Steps, figure: 'lengthM' | 'timeS') =>
  steps.reduce((total, step) => total + step[figure], 0);

const isBrief = (steps: Steps) => totalOf(steps, 'timeS') < TOP_SPEED_WINDOW_S;

/** Of about equal length, and none briefer than a top speed, which the curve would then exceed. */
const stretchesOf = (steps: Steps): Steps[] => {
  const totalM = steps.at(-1)?.endM ?? 0;
  const slotOf = (endM = 0) => Math.ceil((endM / totalM) * CURVE_POINTS);
  const stretches: Steps[] = [];
  for (const step of steps) {
    const open = stretches.at(-1);
    if (
      open &&
      (slotOf(open.at(-1)?.endM) === slotOf(step.endM) || isBrief(open))
    ) {
      open.push(step);
    } else {
      stretches.push([step]);
    }
  }
  const last = stretches.at(-1);
  return last && isBrief(last)
    ? [...stretches.slice(0, -2), stretches.slice(-2).flat()]
    : stretches;
};

const hundredths = (speedMs: number) => Math.round(speedMs * 100) / 100;

/** Each point is the speed over the stretch that ends there. Only an estimate exceeds `topSpeedMs`. */
export const curveOf = (
  trail: readonly TrailPoint[],
  unsure: readonly TimeSpan[],
  topSpeedMs: number,
): RunSummary['curve'] =>
  stretchesOf(stepsOf(trail, unsure).filter(({lengthM}) => lengthM > 0)).map(
    steps => {
      const endM = Math.round(steps.at(-1)?.endM ?? 0);
      const speedMs = averageSpeedMs(
        totalOf(steps, 'lengthM'),
        totalOf(steps, 'timeS'),
      );
      return steps.some(step => step.isUnsure)
        ? [endM, hundredths(speedMs), true]
        : [endM, hundredths(Math.min(speedMs, topSpeedMs))];
    },
  );

export const lastKmSpeedOf = (trail: readonly TrailPoint[]): number | null => {
  const end = trail.at(-1);
  if (!end || end.distanceM < LAST_KM_M - LINE_TOLERANCE_M) {
    return null;
  }
  const since = passedAt(trail, end.distanceM - LAST_KM_M);
  return averageSpeedMs(LAST_KM_M, secondsBetween(since, end.t));
};
