import type {Standing} from '../contract/feed.ts';
import {byPlace} from '../rules/races.ts';
import {averageSpeedMs} from './standing.ts';
import {stepAtTime, stepWhere, type TrailPoint} from './trail.ts';

/** A tracker that reports more slowly, or has missed a report, would hold the others back. */
const LONGEST_STEP_MS = 2500;
const OLDEST_POINT_MS = 4000;

const promptPointOf = (trail: readonly TrailPoint[], now: number) => {
  const [before, last] = trail.slice(-2);
  return before &&
    last &&
    last.t - before.t <= LONGEST_STEP_MS &&
    now - last.t <= OLDEST_POINT_MS
    ? last
    : undefined;
};

/**
 * Trackers report in turn, so whichever spoke last would seem to gain a report's worth of metres.
 * This reads the running camels at the latest moment that all of them have reported, leader first.
 */
export const levelStandings = (
  standings: readonly Standing[],
  latestPointsOf: (camelId: string) => readonly TrailPoint[],
  now: number,
): Standing[] => {
  const field = standings.map(standing => {
    const trail = standing.finished ? [] : latestPointsOf(standing.camelId);
    const last = promptPointOf(trail, now);
    const isLoaded = last?.trailIndex === standing.trailLength - 1;
    return {standing, trail, knownUntil: last && isLoaded ? last.t : null};
  });
  const t = Math.min(...field.map(({knownUntil}) => knownUntil ?? Infinity));
  return field
    .map(({standing, trail, knownUntil}) => {
      const [from, to] = stepWhere(trail, point => point.t > t);
      if (knownUntil === null || !from || !to) {
        return standing;
      }
      const {distanceM} = stepAtTime(from, to, t);
      const avgSpeedMs = averageSpeedMs(distanceM, standing.elapsedS);
      return {...standing, distanceM, avgSpeedMs};
    })
    .sort(byPlace);
};
