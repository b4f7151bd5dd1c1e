import {destination} from '@turf/destination';
import {
  advanceRun,
  remeasureRun,
  standingOf,
  startRun,
} from '../../src/index.ts';

export const START = Date.UTC(2027, 0, 7, 3);

export const at = seconds => START + Math.round(seconds * 1000);

export const roundOf = (distanceM, endedS?) => ({
  startedAt: START,
  distanceM,
  endedAt: endedS === undefined ? undefined : at(endedS),
});

/** An exact fix, `seconds` after Start, `northM` and `eastM` from the start line. */
export const fixAt = (seconds, northM, {eastM = 0, ...rest} = {}) => {
  const units = {units: 'meters'} as const;
  const north = destination([55.47, 24.985], northM, 0, units);
  const [lng, lat] = destination(north, eastM, 90, units).geometry.coordinates;
  return {t: at(seconds), lat, lng, ...rest};
};

export const fixesOf = (fromS, toS, stepS, metresAt, rest = {}) =>
  Array.from({length: Math.floor((toS - fromS) / stepS) + 1}, (_, index) => {
    const seconds = fromS + index * stepS;
    return fixAt(seconds, metresAt(seconds), rest);
  });

export const steady = seconds => seconds * 10;

/** Stands, speeds up evenly to 10 m/s in 4 s, and stops dead after `lengthM`. */
export const breakingAt =
  (brokeS, lengthM = Infinity) =>
  seconds => {
    const runS = Math.max(0, seconds - brokeS);
    return Math.min(lengthM, runS < 4 ? 1.25 * runS ** 2 : 10 * runS - 20);
  };

/** Keeps a camel as the server does: a log, a stored trail, and a state that is stored as JSON. */
export const follow = (round, loggedAtStart = []) => {
  const log = [...loggedAtStart];
  const trail = [];
  let stored = '';
  const store = ({state, points, trailLength}) => {
    stored = JSON.stringify(state);
    points.forEach(point => (trail[point.trailIndex] = point));
    trail.length = trailLength;
    return points;
  };
  store(startRun(log, round));
  return {
    trail,
    state: () => JSON.parse(stored),
    standing: seconds => standingOf(JSON.parse(stored), round, at(seconds)),
    hear: (...fixes) => {
      const state = JSON.parse(stored);
      const update = advanceRun(state, fixes, round);
      log.push(...fixes);
      return store(
        update === 'late' ? remeasureRun(state, fixes, round, log) : update,
      );
    },
  };
};
