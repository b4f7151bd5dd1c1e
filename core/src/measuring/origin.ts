import {type Fix, metresBetween, placeBetween, secondsBetween} from './fix.ts';
import {MIN_SPEED_MS, MIN_STEP_M, reportsStanding} from './jitter.ts';
import {MAX_SPEED_MS} from './plausibility.ts';
import type {TrailPoint} from './trail.ts';

const ABOVE_A_WALK_MS = 2.5;
/** Clocks differ by this much, so a lone fix so near Start is the fix at Start. */
export const CLOCK_SLACK_MS = 2000;

/** The last plausible fix before Start. */
export interface Approach {
  fix: Fix;
  /** By position. Null if it is the only fix. */
  speedMs: number | null;
}

export const wasStanding = ({fix, speedMs}: Approach): boolean =>
  reportsStanding(fix) || (speedMs ?? Infinity) < MIN_SPEED_MS;

const isAtStart = ({fix, speedMs}: Approach, startedAt: number) =>
  speedMs === null && startedAt - fix.t < CLOCK_SLACK_MS;

const wasRunning = ({fix, speedMs}: Approach) =>
  !reportsStanding(fix) &&
  (speedMs === null ? fix.speedMs != null : speedMs >= ABOVE_A_WALK_MS);

/** How much of the step across Start was covered before it. */
const earlyShareOf = (
  approach: Approach,
  next: Fix,
  startedAt: number,
  paceMs: number,
) => {
  const stepM = metresBetween(approach.fix, next);
  const sinceStartS = secondsBetween(startedAt, next.t);
  const evenShare = (startedAt - approach.fix.t) / (next.t - approach.fix.t);
  if (stepM / sinceStartS > MAX_SPEED_MS) {
    return evenShare;
  }
  if (isAtStart(approach, startedAt)) {
    return 0;
  }
  if (wasRunning(approach)) {
    return evenShare;
  }
  const earlyM = stepM - paceMs * sinceStartS;
  return earlyM > MIN_STEP_M ? Math.min(earlyM / stepM, evenShare) : 0;
};

/**
 * The trail's first point, given the first plausible fix from Start on. The pace of the step
 * after that fix, once known, shows whether a camel that was not seen running had already left.
 */
export const originOf = (
  approach: Approach | null,
  fix: Fix,
  startedAt: number,
  paceMs = Infinity,
): TrailPoint => ({
  ...(approach && fix.t > startedAt
    ? {
        t: startedAt,
        ...placeBetween(
          approach.fix,
          fix,
          earlyShareOf(approach, fix, startedAt, paceMs),
        ),
      }
    : {t: fix.t, lat: fix.lat, lng: fix.lng}),
  speedMs: 0,
  distanceM: 0,
  trailIndex: 0,
});
