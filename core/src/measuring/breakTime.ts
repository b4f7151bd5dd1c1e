import {type Fix, metresBetween, pairsOf, secondsBetween} from './fix.ts';

/** The fixes this long before and after the first fast step show the break. */
const LEAD_MS = 8000;
const FOLLOW_MS = 12_000;
const GRID_MS = 100;
const LONGEST_RAMP_S = 14;
const USUAL_RAMP_S = 5;

/** Metres along the way at a time, both counted from the first fast step's start. */
interface Sample {
  atS: number;
  alongM: number;
}

const slopeOf = (from?: Sample, to?: Sample) =>
  from && to && to.atS > from.atS
    ? (to.alongM - from.alongM) / (to.atS - from.atS)
    : 0;

/** Ground gained on a walk, `afterS` from a break that adds 1 m/s evenly over `rampS`. */
const gainedM = (afterS: number, rampS: number) => {
  if (afterS <= 0) {
    return 0;
  }
  return afterS < rampS ? afterS ** 2 / (2 * rampS) : afterS - rampS / 2;
};

/** Compares step by step, since GPS error wanders. Slow steps say most about the break. */
const misfitOf = (
  steps: readonly [Sample, Sample][],
  modelM: (atS: number) => number,
) =>
  steps.reduce((sum, [from, to]) => {
    const stepM = to.alongM - from.alongM;
    const errorM = modelM(to.atS) - modelM(from.atS) - stepM;
    return sum + (errorM / (1 + Math.abs(stepM) / 10)) ** 2;
  }, 0);

/** The fixes up to and including the first that is `spanMs` away from the first. */
const nearest = (fixes: readonly Fix[], t: number, spanMs: number) =>
  fixes.filter((_, index) => Math.abs((fixes[index - 1]?.t ?? t) - t) < spanMs);

/**
 * When a camel broke, which is mostly between two fixes. `fixes[first]` begins its first fast
 * step. Fits "steady, then speeding up evenly, then steady" to the fixes around it.
 */
export const breakTimeOf = (fixes: readonly Fix[], first: number): number => {
  const [pivot, next] = fixes.slice(first, first + 2) as [Fix, Fix];
  const lead = fixes.slice(Math.max(0, first - 30), first).reverse();
  const before = nearest(lead, pivot.t, LEAD_MS).reverse();
  const after = nearest(fixes.slice(first, first + 30), pivot.t, FOLLOW_MS);
  const ahead = after.at(-1) ?? next;
  const samples = [...before, ...after].map(fix => ({
    atS: secondsBetween(pivot.t, fix.t),
    alongM: metresBetween(pivot, ahead) - metresBetween(fix, ahead),
  }));
  const steps = pairsOf(samples);
  const walkMs = slopeOf(samples[0], samples[Math.floor(before.length / 2)]);
  const gainMs = slopeOf(samples.at(-2), samples.at(-1)) - walkMs;

  let best = {t: pivot.t, misfit: Infinity};
  const earliest = before.length > 0 ? pivot.t - LEAD_MS : pivot.t;
  for (let t = earliest; t < next.t; t += GRID_MS) {
    const brokeS = secondsBetween(pivot.t, t);
    for (let rampS = 0; rampS <= LONGEST_RAMP_S; rampS += 1) {
      const misfit =
        misfitOf(
          steps,
          atS => walkMs * atS + gainMs * gainedM(atS - brokeS, rampS),
        ) +
        // Sparse fixes fit many ramps equally well.
        1e-4 * Math.abs(rampS - USUAL_RAMP_S);
      if (misfit < best.misfit) {
        best = {t, misfit};
      }
    }
  }
  return best.t;
};
