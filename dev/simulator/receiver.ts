import type {Fix} from '@midmar/core';
import type {Chance} from './chance.ts';
import {shifted} from './oval.ts';

/** What a receiver gives at a time, or null if it has no fix. Ask in time order. */
export type Locator = (t: number) => Fix | null;

// Calibrated on standing receivers.
const WANDER_SIGMA_M = 1.8;
const WANDER_TIME_MS = 60_000;
const SPEED_SIGMA_MS = 0.17;

const rounded = (value: number, digits: number) =>
  Number(value.toFixed(digits));

/** Adds GPS error to a true motion. It wanders: a Gauss-Markov process on each axis. */
export const withGpsNoise = (
  truthAt: (t: number) => Required<Fix>,
  chance: Chance,
): ((t: number) => Required<Fix>) => {
  let error = {t: -Infinity, eastM: 0, northM: 0};
  return t => {
    const kept = Math.exp(-Math.abs(t - error.t) / WANDER_TIME_MS);
    const wander = (errorM: number) =>
      errorM * kept + chance.normal(WANDER_SIGMA_M * Math.sqrt(1 - kept ** 2));
    error = {t, eastM: wander(error.eastM), northM: wander(error.northM)};
    const truth = truthAt(t);
    const {lat, lng} = shifted(truth, error.eastM, error.northM);
    const speedMs = Math.abs(truth.speedMs + chance.normal(SPEED_SIGMA_MS));
    return {
      t,
      lat: rounded(lat, 7),
      lng: rounded(lng, 7),
      speedMs: rounded(speedMs, 2),
    };
  };
};

/** The fixes that a device would take from `from` to `to`, in epoch milliseconds. */
export const sampleFixes = (
  locate: Locator,
  {from, to, intervalS}: {from: number; to: number; intervalS: number},
): Fix[] =>
  Array.from(
    {length: Math.floor((to - from) / (intervalS * 1000)) + 1},
    (_, index) => locate(Math.round(from + index * intervalS * 1000)),
  ).filter(fix => fix !== null);
