import {type Fix, pairsOf, speedBetween, type Stride, strideOf} from './fix.ts';

export const MAX_SPEED_MS = 25;
/** Keeps rounding from putting a step of exactly a limit over it. */
const SPEED_TOLERANCE_MS = 1e-6;
/** 54 km/h, which no camel holds. Races average 36 to 41. */
export const ROAD_SPEED_MS = 15;
/** Well above a walk, and below the slowest training trot. */
export const RUNNING_SPEED_MS = 3.5;
export const GAP_MS = 15_000;
/** How long a receiver may take to find its place after it wakes. */
export const WAKING_MS = 30_000;
/** Keeps the rivals few, however dense the fixes. */
const RIVAL_SPACING_MS = 750;

/** What it takes to judge whether the next fix is plausible. */
export interface Screening {
  /** The newest plausible fix, jitter included. */
  last: Fix;
  /** The time of the first fix, or the first after a gap, while the fixes since can be outvoted. */
  wokeAt?: number;
  /** Later fixes that disagree with `last` and agree with each other. */
  rivals?: Fix[];
}

type Screened =
  | {verdict: 'plausible'; screening: Screening; stride?: Stride}
  | {verdict: 'too_fast'; screening: Screening}
  /** The receiver woke in the wrong place: forget its fixes since, and screen these again. */
  | {verdict: 'outvoted'; since: number; rivals: Fix[]};

/** Whether the receiver has just woken, and no successor has confirmed its fix. */
export const isDoubtful = (screening: Screening | null): boolean =>
  screening !== null && screening.wokeAt === screening.last.t;

const plausibleAfter = (
  {last, wokeAt}: Screening,
  fix: Fix,
  speedMs: number,
): Screening => {
  if (fix.t - last.t > GAP_MS) {
    return {last: fix, wokeAt: fix.t};
  }
  // A receiver can hold a wrong place for any time, but it does not run there.
  const settled =
    wokeAt === undefined ||
    (fix.t - wokeAt >= WAKING_MS && speedMs >= RUNNING_SPEED_MS);
  return settled ? {last: fix} : {last: fix, wokeAt};
};

/** The rivals, if the fix goes on from them. A jump looks half as fast one fix later, and could pass. */
const alliesOf = ({rivals = []}: Screening, fix: Fix, fromLastMs: number) => {
  const rival = rivals.at(-1);
  return rival &&
    fromLastMs > ROAD_SPEED_MS + SPEED_TOLERANCE_MS &&
    speedBetween(rival, fix) <= Math.min(fromLastMs, MAX_SPEED_MS)
    ? rivals
    : [];
};

export const screenFix = (screening: Screening | null, fix: Fix): Screened => {
  if (!screening) {
    return {verdict: 'plausible', screening: {last: fix, wokeAt: fix.t}};
  }
  const {last, wokeAt} = screening;
  const stride = strideOf(last, fix);
  const {speedMs} = stride;
  const allies = alliesOf(screening, fix, speedMs);
  if (wokeAt !== undefined && allies[0]) {
    const outlasts = fix.t - allies[0].t > last.t - wokeAt;
    if (outlasts || fix.t - last.t > GAP_MS) {
      return {verdict: 'outvoted', since: wokeAt, rivals: [...allies, fix]};
    }
  }
  if (speedMs <= MAX_SPEED_MS + SPEED_TOLERANCE_MS) {
    return {
      verdict: 'plausible',
      screening: plausibleAfter(screening, fix, speedMs),
      stride,
    };
  }
  const isDense = allies.some(({t}) => fix.t - t < RIVAL_SPACING_MS);
  return {
    verdict: 'too_fast',
    screening:
      wokeAt === undefined || isDense
        ? screening
        : {...screening, rivals: [...allies, fix]},
  };
};

/** The silences that last longer than `GAP_MS`, counted from `since` at the earliest. */
export const gapsIn = (plausible: readonly Pick<Fix, 't'>[], since: number) =>
  pairsOf(plausible)
    .map(([from, to]) => ({from: Math.max(from.t, since), to: to.t}))
    .filter(({from, to}) => to - from > GAP_MS);
