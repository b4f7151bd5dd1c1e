import {type Fix, placeBetween, speedBetween} from './fix.ts';
import {MIN_SPEED_MS, reportsStanding} from './jitter.ts';
import {MAX_SPEED_MS} from './plausibility.ts';
import type {TrailPoint} from './trail.ts';

const ABOVE_A_WALK_MS = 2.5;
/** Clocks differ by this much, so a lone fix so near Start is the fix at Start. */
const CLOCK_SLACK_MS = 2000;

/** The last plausible fix before Start. */
export interface Approach {
  fix: Fix;
  /** By position. Null if it is the only fix. */
  speedMs: number | null;
}

export const wasStanding = ({fix, speedMs}: Approach): boolean =>
  reportsStanding(fix) || (speedMs ?? Infinity) < MIN_SPEED_MS;

const wasRunning = ({fix, speedMs}: Approach, startedAt: number) => {
  if (reportsStanding(fix)) {
    return false;
  }
  return speedMs === null
    ? fix.speedMs != null && startedAt - fix.t > CLOCK_SLACK_MS
    : speedMs >= ABOVE_A_WALK_MS;
};

const placeAtStart = (approach: Approach, next: Fix, startedAt: number) => {
  const {fix} = approach;
  const stillThere =
    !wasRunning(approach, startedAt) &&
    speedBetween({...fix, t: startedAt}, next) <= MAX_SPEED_MS;
  return placeBetween(
    fix,
    next,
    stillThere ? 0 : (startedAt - fix.t) / (next.t - fix.t),
  );
};

/** The trail's first point, given the first plausible fix from Start on. */
export const originOf = (
  approach: Approach | null,
  fix: Fix,
  startedAt: number,
): TrailPoint => ({
  ...(approach && fix.t > startedAt
    ? {t: startedAt, ...placeAtStart(approach, fix, startedAt)}
    : {t: fix.t, lat: fix.lat, lng: fix.lng}),
  speedMs: 0,
  distanceM: 0,
  trailIndex: 0,
});
