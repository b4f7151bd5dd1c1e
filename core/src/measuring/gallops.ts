import {breakTimeOf} from './breakTime.ts';
import {type Fix, metresBetween, pairsOf, speedBetween} from './fix.ts';
import {reportsStanding} from './jitter.ts';
import {GAP_MS, RUNNING_SPEED_MS} from './plausibility.ts';
import {plausibleOf} from './trace.ts';

/** A camel that slows for no longer than this is still on the same run. */
const LONGEST_LULL_MS = 10_000;
/** What a camel did in a longer silence is not known. */
const LONGEST_GAP_MS = 120_000;
/** A standing receiver's scatter can be fast, but it gets nowhere. */
const LEAST_REACH_M = 80;

/** An unbroken spell above a walk. */
export interface Gallop {
  brokeAt: number;
  endedAt: number;
  /** False if the camel was already running when its fixes began or resumed. */
  breakSeen: boolean;
}

/** A device that never reports movement may have its speed stuck at zero. */
const standingTestOf = (fixes: readonly Fix[]): typeof reportsStanding =>
  fixes.every(reportsStanding) ? () => false : reportsStanding;

/** Indexes of the fixes at which each spell begins and ends. */
export const fastSpellsOf = (fixes: readonly Fix[]) => {
  const spells: {first: number; last: number; endedAt: number}[] = [];
  const stands = standingTestOf(fixes);
  pairsOf(fixes).forEach(([from, to], index) => {
    if (
      to.t - from.t > LONGEST_GAP_MS ||
      (stands(from) && stands(to)) ||
      speedBetween(from, to) < RUNNING_SPEED_MS
    ) {
      return;
    }
    const open = spells.at(-1);
    const end = {last: index + 1, endedAt: to.t};
    if (open && from.t - open.endedAt <= LONGEST_LULL_MS) {
      Object.assign(open, end);
    } else {
      spells.push({first: index, ...end});
    }
  });
  return spells;
};

export const gallopsOf = (fixes: readonly Fix[]): Gallop[] => {
  const plausible = plausibleOf(fixes);
  const stands = standingTestOf(plausible);
  return fastSpellsOf(plausible).flatMap(({first, last, endedAt}) => {
    const spell = plausible.slice(first, last + 1);
    const [start, next] = spell as [Fix, Fix];
    if (spell.every(fix => metresBetween(start, fix) < LEAST_REACH_M)) {
      return [];
    }
    const before = plausible[first - 1];
    const seenSlow =
      stands(start) ||
      (before !== undefined && start.t - before.t <= LONGEST_GAP_MS);
    const breakSeen = seenSlow && next.t - start.t <= GAP_MS;
    const brokeAt = seenSlow ? breakTimeOf(plausible, first) : start.t;
    return [{brokeAt, endedAt, breakSeen}];
  });
};
