import type {SpeedUnit} from '../contract/account.ts';

const FACTORS: Record<SpeedUnit, number> = {kmh: 3.6, ms: 1};

export const speedIn = (unit: SpeedUnit, speedMs: number): number =>
  speedMs * FACTORS[unit];
