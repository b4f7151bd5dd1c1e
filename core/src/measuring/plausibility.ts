import {type Fix, pairsOf, speedBetween} from './fix.ts';

export const MAX_SPEED_MS = 25;
export const GAP_MS = 15_000;

/** What it takes to judge whether the next fix is plausible. */
export interface Screening {
  /** The newest plausible fix, jitter included. */
  last: Fix;
  /** It is the first, or the first after a gap, and no successor has confirmed it. */
  doubtful: boolean;
  /** The newest fix that disagrees with a doubtful one. */
  rival: Fix | null;
}

type Screened =
  | {verdict: 'plausible' | 'too_fast'; screening: Screening}
  /** The doubtful fix was wrong: forget it, and screen `rival` and this fix again. */
  | {verdict: 'outvoted'; rival: Fix};

const agree = (from: Fix, to: Fix) => speedBetween(from, to) <= MAX_SPEED_MS;

export const screenFix = (screening: Screening | null, fix: Fix): Screened => {
  if (!screening || agree(screening.last, fix)) {
    const doubtful = !screening || fix.t - screening.last.t > GAP_MS;
    return {
      verdict: 'plausible',
      screening: {last: fix, doubtful, rival: null},
    };
  }
  if (screening.rival && agree(screening.rival, fix)) {
    return {verdict: 'outvoted', rival: screening.rival};
  }
  return {
    verdict: 'too_fast',
    screening: screening.doubtful ? {...screening, rival: fix} : screening,
  };
};

/** The silences that last longer than `GAP_MS`, counted from `since` at the earliest. */
export const gapsIn = (plausible: readonly Pick<Fix, 't'>[], since: number) =>
  pairsOf(plausible)
    .map(([from, to]) => ({from: Math.max(from.t, since), to: to.t}))
    .filter(({from, to}) => to - from > GAP_MS);
