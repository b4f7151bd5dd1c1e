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

interface Stretch {
  lengthM: number;
  timeS: number;
  endM: number;
  estimated: boolean;
}

const stepsOf = (trail: readonly TrailPoint[]) =>
  pairsOf(trail).map(([from, to]) => ({
    lengthM: to.distanceM - from.distanceM,
    timeS: movingTimeS(from, to),
    sinceLastS: secondsBetween(from.t, to.t),
    endM: to.distanceM,
    endAt: to.t,
  }));
type Steps = ReturnType<typeof stepsOf>;

const windowFrom = (steps: Steps, first: number) => {
  const window = {lengthM: 0, timeS: 0};
  for (let index = first; window.timeS < TOP_SPEED_WINDOW_S; index++) {
    const step = steps[index];
    if (!step || step.timeS * 1000 > GAP_MS) {
      return 0;
    }
    window.lengthM += step.lengthM;
    // Standing counts against the speed, unless it came before the window.
    window.timeS +=
      index === first ? step.timeS : Math.max(step.timeS, step.sinceLastS);
  }
  return averageSpeedMs(window.lengthM, window.timeS);
};

/** The best over at least 5 s without a gap. Zero if the trail has no such window. */
export const topSpeedOf = (trail: readonly TrailPoint[]): number =>
  stepsOf(trail).reduce(
    (best, _, first, steps) => Math.max(best, windowFrom(steps, first)),
    0,
  );

/** Each point is the speed over the stretch that ends there. */
export const curveOf = (
  trail: readonly TrailPoint[],
  gaps: readonly TimeSpan[],
): RunSummary['curve'] => {
  const totalM = trail.at(-1)?.distanceM ?? 0;
  const stretches = new Map<number, Stretch>();
  for (const step of stepsOf(trail).filter(({lengthM}) => lengthM > 0)) {
    const slot = Math.ceil((step.endM / totalM) * CURVE_POINTS);
    const {
      lengthM = 0,
      timeS = 0,
      estimated = false,
    } = stretches.get(slot) ?? {};
    stretches.set(slot, {
      lengthM: lengthM + step.lengthM,
      timeS: timeS + step.timeS,
      endM: step.endM,
      estimated:
        estimated ||
        isTouchedBy(
          gaps,
          step.endAt - Math.round(step.timeS * 1000),
          step.endAt,
        ),
    });
  }
  return [...stretches.values()].map(({lengthM, timeS, endM, estimated}) => {
    const distanceM = Math.round(endM);
    const speedMs = Math.round(averageSpeedMs(lengthM, timeS) * 100) / 100;
    return estimated ? [distanceM, speedMs, true] : [distanceM, speedMs];
  });
};

export const lastKmSpeedOf = (trail: readonly TrailPoint[]): number | null => {
  const end = trail.at(-1);
  if (!end || end.distanceM < LAST_KM_M - LINE_TOLERANCE_M) {
    return null;
  }
  const since = passedAt(trail, end.distanceM - LAST_KM_M);
  return averageSpeedMs(LAST_KM_M, secondsBetween(since, end.t));
};
