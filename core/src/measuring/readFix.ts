import type {FixRejection} from '../contract/deviceLink.ts';
import {instant} from '../input/fields.ts';
import type {Fix, Place} from './fix.ts';

export const FIX_LOG_DAYS = 30;
export const FIX_LOG_MS = FIX_LOG_DAYS * 86_400_000;
const CLOCK_AHEAD_MS = 30_000;
const ABSURD_SPEED_MS = 100;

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
