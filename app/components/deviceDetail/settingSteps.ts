import {SETTING_RANGES} from '@midmar/core';
import {range} from 'd3-array';

const every = ([lowest, highest]: readonly [number, number]) =>
  range(lowest, highest + 1);

export const WHIP_LEVELS = every(SETTING_RANGES.whipLevel);
export const VOLUMES = every(SETTING_RANGES.volume);

/** By fives above 15 s, so that a minute is not fifty taps away. */
export const WHIP_INTERVALS_S = every(SETTING_RANGES.whipIntervalS).filter(
  seconds => seconds <= 15 || seconds % 5 === 0,
);
