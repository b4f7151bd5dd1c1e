import {type Fix, type Place, turnDegOf} from './fix.ts';
import type {TrailPoint} from './trail.ts';

export const MIN_SPEED_MS = 0.5;
export const MIN_STEP_M = 2;
/** A camel that moves at all is counted again within this. */
export const SLOWEST_STEP_MS = (MIN_STEP_M / MIN_SPEED_MS) * 1000;
/** No standing receiver strays this far, so beyond it the camel has moved. */
const MAX_STRAY_M = 50;
const DOUBLING_BACK_DEG = 120;

type Jitter = 'standing' | 'under_2_m' | 'scatter';

export const reportsStanding = ({speedMs}: Fix): boolean =>
  (speedMs ?? Infinity) < MIN_SPEED_MS;

export interface Footing {
  /** The trail's last point. */
  counted: TrailPoint;
  countedBefore: Place | null;
  /** The distance at which the camel last stood. */
  stoodAtM: number;
  /** The fixes doubled back, and have not yet left the last counted point behind. */
  scattering: boolean;
  /** The last counted fix claimed to stand, so the device's own speed says nothing. */
  speedStuck: boolean;
}

/** A camel under way may turn round. One that has hardly set off and does so never left. */
const beginsScatter = ({counted, countedBefore, stoodAtM}: Footing, fix: Fix) =>
  countedBefore !== null &&
  counted.distanceM - stoodAtM <= MAX_STRAY_M &&
  turnDegOf(countedBefore, counted, fix) > DOUBLING_BACK_DEG;

/** Why a plausible fix, `movedM` from the trail's end, adds no distance. Null if it does. */
export const jitterOf = (
  footing: Footing,
  fix: Fix,
  movedM: number,
  standsByPosition: boolean,
): Jitter | null => {
  if (standsByPosition) {
    return 'standing';
  }
  if (movedM > MAX_STRAY_M) {
    return null;
  }
  if (reportsStanding(fix) && !footing.speedStuck) {
    return 'standing';
  }
  if (footing.scattering) {
    return 'scatter';
  }
  if (movedM < MIN_STEP_M) {
    return 'under_2_m';
  }
  return beginsScatter(footing, fix) ? 'scatter' : null;
};
