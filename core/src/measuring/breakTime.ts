import {type Fix, metresBetween, pairsOf, secondsBetween} from './fix.ts';
import {MIN_SPEED_MS} from './jitter.ts';

/** The fixes this long before and after the first fast step show the break. */
const LEAD_MS = 8000;
const FOLLOW_MS = 12_000;
const MOST_FIXES = 30;
const GRID_MS = 100;

/** A camel gathers speed evenly over `timeS`, or eases off with that time constant. */
interface Getaway {
  eases: boolean;
  timeS: number;
}

const GETAWAYS: Getaway[] = [
  ...[0, 0.5, 1, 2, 3, 4, 5, 6, 7, 8, 10, 12].map(timeS => ({
    eases: false,
    timeS,
  })),
  ...[1, 1.5, 2, 2.5, 3, 4, 5].map(timeS => ({eases: true, timeS})),
];

/** Ground gained on a walk, `afterS` from the break, for each m/s that the break adds. */
const gainedBy = ({eases, timeS}: Getaway, afterS: number) => {
  if (eases) {
    return afterS + timeS * Math.expm1(-afterS / timeS);
  }
  return afterS < timeS ? (afterS * afterS) / (2 * timeS) : afterS - timeS / 2;
};

/** Times count from the start of the first fast step. */
interface Step {
  fromS: number;
  toS: number;
  lengthM: number;
}

const speedOver = (steps: readonly Step[]) =>
  steps.reduce((sum, step) => sum + step.lengthM, 0) /
  steps.reduce((sum, step) => sum + step.toS - step.fromS, 0);

/**
 * The squared error that is left at the best-fitting speed. It compares steps,
 * since GPS error wanders, and short steps count most, since they show the break.
 */
const misfitOf = (steps: readonly Step[], brokeS: number, getaway: Getaway) => {
  let seen = 0;
  let shared = 0;
  let modelled = 0;
  let lastM = gainedBy(getaway, Math.max(0, (steps[0]?.fromS ?? 0) - brokeS));
  for (const {toS, lengthM} of steps) {
    const weight = 1 / (1 + Math.abs(lengthM) / 7);
    const modelM = toS > brokeS ? gainedBy(getaway, toS - brokeS) - lastM : 0;
    lastM += modelM;
    seen += weight * lengthM * lengthM;
    shared += weight * lengthM * modelM;
    modelled += weight * modelM * modelM;
  }
  return Math.max(seen - (shared * shared) / modelled, 1e-9);
};

/** The fixes up to and including the first that is `spanMs` away from `t`. */
const nearest = (fixes: readonly Fix[], t: number, spanMs: number) =>
  fixes.filter((_, index) => Math.abs((fixes[index - 1]?.t ?? t) - t) < spanMs);

/** Each step's headway in the direction of the run, beyond the walk that it began from. */
const stepsAround = (before: Fix[], pivot: Fix, after: Fix[]): Step[] => {
  const ahead = after.at(-1) ?? pivot;
  const steps = pairsOf([...before, pivot, ...after]).map(([from, to]) => ({
    fromS: secondsBetween(pivot.t, from.t),
    toS: secondsBetween(pivot.t, to.t),
    lengthM: metresBetween(from, ahead) - metresBetween(to, ahead),
  }));
  const earlyMs = speedOver(steps.slice(0, Math.floor(before.length / 2)));
  const walkMs = earlyMs >= MIN_SPEED_MS ? earlyMs : 0;
  return steps.map(({fromS, toS, lengthM}) => ({
    fromS,
    toS,
    lengthM: lengthM - walkMs * (toS - fromS),
  }));
};

/**
 * When a camel broke, which is mostly between two fixes. `fixes[first]` begins its first fast
 * step. Tries each moment with each getaway, and averages the moments by how well they fit.
 */
export const breakTimeOf = (fixes: readonly Fix[], first: number): number => {
  const [pivot, ...later] = fixes.slice(first, first + MOST_FIXES) as [
    Fix,
    Fix,
  ];
  const earlier = fixes.slice(Math.max(0, first - MOST_FIXES), first).reverse();
  const before = nearest(earlier, pivot.t, LEAD_MS).reverse();
  const steps = stepsAround(before, pivot, nearest(later, pivot.t, FOLLOW_MS));

  let [weights, weightedMs] = [0, 0];
  const latestMs = later[0].t - pivot.t;
  for (
    let ms = before.length > 0 ? -LEAD_MS : 0;
    ms < latestMs;
    ms += GRID_MS
  ) {
    for (const getaway of GETAWAYS) {
      // The likelihood when the size of the noise is not known.
      const weight = misfitOf(steps, ms / 1000, getaway) ** (-steps.length / 2);
      weights += weight;
      weightedMs += weight * ms;
    }
  }
  return pivot.t + (Math.round(weightedMs / weights) || 0);
};
