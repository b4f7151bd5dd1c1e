import {distance} from '@turf/distance';
import type {FixRejection} from '../contract/deviceLink.ts';
import {instant} from '../input/fields.ts';

export const FIX_LOG_DAYS = 30;
export const FIX_LOG_MS = FIX_LOG_DAYS * 86_400_000;
const CLOCK_AHEAD_MS = 30_000;
const ABSURD_SPEED_MS = 100;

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

const isNumber = (value: unknown): value is number => Number.isFinite(value);

/** Why no tracker can be at this place. Null if one can. */
export const faultOf = ({lat, lng}: Place): FixRejection | null => {
  if (Math.abs(lat) <= 90 && Math.abs(lng) <= 180) {
    return lat === 0 && lng === 0 ? 'null_island' : null;
  }
  return 'out_of_range';
};

/** Reads one entry of a device's report, or says why it is unusable. */
export const readFix = (raw: unknown, now: number): Fix | FixRejection => {
  const {t: time, lat, lng, speedMs} = (raw ?? {}) as Record<string, unknown>;
  const t = Date.parse(instant.safeParse(time).data ?? '');
  if (!isNumber(t) || !isNumber(lat) || !isNumber(lng)) {
    return 'malformed';
  }
  const fault = faultOf({lat, lng});
  if (fault) {
    return fault;
  }
  if (t > now + CLOCK_AHEAD_MS) {
    return 'in_future';
  }
  if (t < now - FIX_LOG_MS) {
    return 'too_old';
  }
  return isNumber(speedMs) && speedMs >= 0 && speedMs <= ABSURD_SPEED_MS
    ? {t, lat, lng, speedMs}
    : {t, lat, lng};
};

/** Oldest first, one fix for each moment. Which one does not depend on the order given. */
export const inTimeOrder = (fixes: readonly Fix[]): Fix[] =>
  [...fixes]
    .sort(
      (a, b) =>
        a.t - b.t ||
        a.lat - b.lat ||
        a.lng - b.lng ||
        (b.speedMs ?? -1) - (a.speedMs ?? -1),
    )
    .filter((fix, index, sorted) => fix.t !== sorted[index - 1]?.t);

export const metresBetween = (a: Place, b: Place): number =>
  distance([a.lng, a.lat], [b.lng, b.lat], {units: 'meters'});

export const secondsBetween = (from: number, to: number): number =>
  (to - from) / 1000;

export const speedBetween = (from: Fix, to: Fix): number =>
  metresBetween(from, to) / secondsBetween(from.t, to.t);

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
