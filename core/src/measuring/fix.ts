import {distance} from '@turf/distance';

export interface Place {
  lat: number;
  lng: number;
}

export interface Fix extends Place {
  /** Epoch milliseconds. */
  t: number;
  /** The device's own. Its unit cannot be trusted, so it only tells standing from moving. */
  speedMs?: number;
}

/** The log gives them so, and looking is much quicker than sorting. */
const isInTimeOrder = (fixes: readonly Fix[]) =>
  fixes.every(
    (fix, index) => index === 0 || (fixes[index - 1] as Fix).t < fix.t,
  );

/** Oldest first, one fix for each moment. Which one does not depend on the order given. */
export const inTimeOrder = (fixes: readonly Fix[]): Fix[] => {
  if (isInTimeOrder(fixes)) {
    return [...fixes];
  }
  return [...fixes]
    .sort(
      (a, b) =>
        a.t - b.t ||
        a.lat - b.lat ||
        a.lng - b.lng ||
        (b.speedMs ?? -1) - (a.speedMs ?? -1),
    )
    .filter((fix, index, sorted) => fix.t !== sorted[index - 1]?.t);
};

export const isSamePlace = (a: Place, b: Place): boolean =>
  a.lat === b.lat && a.lng === b.lng;

const IN_METRES = {units: 'meters'} as const;

export const metresBetween = (a: Place, b: Place): number =>
  distance([a.lng, a.lat], [b.lng, b.lat], IN_METRES);

/** The change of heading at `via`, by the law of cosines. NaN if it is one of the ends. */
export const turnDegOf = (from: Place, via: Place, to: Place): number => {
  const inM = metresBetween(from, via);
  const outM = metresBetween(via, to);
  const cosine =
    (metresBetween(from, to) ** 2 - inM ** 2 - outM ** 2) / (2 * inM * outM);
  return (Math.acos(Math.max(-1, Math.min(cosine, 1))) * 180) / Math.PI;
};

export const secondsBetween = (from: number, to: number): number =>
  (to - from) / 1000;

export const speedBetween = (from: Fix, to: Fix): number =>
  metresBetween(from, to) / secondsBetween(from.t, to.t);

/** The way to a fix from the one before. Measured once, since haversines are most of measuring's cost. */
export interface Stride {
  from: Fix;
  lengthM: number;
  speedMs: number;
}

export const strideOf = (from: Fix, to: Fix): Stride => {
  const lengthM = metresBetween(from, to);
  return {from, lengthM, speedMs: lengthM / secondsBetween(from.t, to.t)};
};

export const between = (from: number, to: number, share: number): number =>
  from + (to - from) * share;

const wrapped = (lng: number) =>
  Math.abs(lng) > 180 ? lng - Math.sign(lng) * 360 : lng;

/** The short way round, also across the antimeridian. */
export const placeBetween = (from: Place, to: Place, share: number): Place => ({
  lat: between(from.lat, to.lat, share),
  lng: wrapped(from.lng + wrapped(to.lng - from.lng) * share),
});

/** Each item with the one after it. */
export const pairsOf = <T>(items: readonly T[]): [T, T][] =>
  items.slice(1).map((item, index) => [items[index] as T, item]);
