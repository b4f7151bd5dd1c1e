import {between, type Place, placeBetween} from './fix.ts';

/** Exact steps add up to a hair under their sum, so a line this near counts as reached. */
export const LINE_TOLERANCE_M = 0.01;

export interface TrailPoint extends Place {
  /** Epoch milliseconds. */
  t: number;
  /** By position, over the step that led here. */
  speedMs: number;
  distanceM: number;
  trailIndex: number;
}

/** Standing leaves no points, so the time spent moving follows from a step's length and speed. */
export const movingTimeS = (from: TrailPoint, to: TrailPoint): number =>
  to.speedMs > 0 ? (to.distanceM - from.distanceM) / to.speedMs : 0;

const setOffAt = (from: TrailPoint, to: TrailPoint) =>
  Math.max(from.t, to.t - movingTimeS(from, to) * 1000);

const partOfStep = (
  from: TrailPoint,
  to: TrailPoint,
  share: number,
): TrailPoint => ({
  ...to,
  ...placeBetween(from, to, share),
  t: Math.round(between(setOffAt(from, to), to.t, share)),
  distanceM: between(from.distanceM, to.distanceM, share),
});

export const stepAtDistance = (
  from: TrailPoint,
  to: TrailPoint,
  distanceM: number,
): TrailPoint => {
  const share = (distanceM - from.distanceM) / (to.distanceM - from.distanceM);
  return {...partOfStep(from, to, Math.min(share, 1)), distanceM};
};

export const stepAtTime = (
  from: TrailPoint,
  to: TrailPoint,
  t: number,
): TrailPoint => {
  const since = setOffAt(from, to);
  const share = t > since ? (t - since) / (to.t - since) : 0;
  return {...partOfStep(from, to, share), t};
};

/** The last point that is not yet `reached` and the first that is, by bisection. */
export const stepWhere = (
  trail: readonly TrailPoint[],
  reached: (point: TrailPoint) => boolean,
): [TrailPoint | undefined, TrailPoint | undefined] => {
  let low = 0;
  let high = trail.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (reached(trail[middle] as TrailPoint)) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return [trail[low - 1], trail[low]];
};

/** When the trail passed a distance, or when it ended short of it. */
export const passedAt = (
  trail: readonly TrailPoint[],
  distanceM: number,
): number => {
  const [from, to] = stepWhere(
    trail,
    point => point.distanceM >= distanceM - LINE_TOLERANCE_M,
  );
  return from && to
    ? stepAtDistance(from, to, distanceM).t
    : ((from ?? to)?.t ?? 0);
};
