import type {Standing} from '../contract/feed.ts';
import {byPlace} from '../rules/races.ts';
import {secondsBetween} from './fix.ts';
import type {MeasuredRound} from './round.ts';
import {averageSpeedMs, signalLostAfterS} from './standing.ts';
import {
  LINE_TOLERANCE_M,
  stepAtTime,
  stepWhere,
  type TrailPoint,
} from './trail.ts';

/** Rounded speeds make a steady camel seem to pause at each point for less than this. */
const SHORTEST_PAUSE_MS = 500;

const momentOf = (trail: readonly TrailPoint[], t: number) => {
  const [from, to] = stepWhere(trail, point => point.t > t);
  const trailLength = from ? from.trailIndex + 1 : 0;
  if (!from || !to) {
    return {point: from ?? to, moving: from?.t === t, trailLength};
  }
  const soon = stepAtTime(from, to, t + SHORTEST_PAUSE_MS);
  const moving = soon.distanceM > from.distanceM;
  return {point: stepAtTime(from, to, t), moving, trailLength};
};

/** The leaderboard as it stood at `t`, leader first, from each camel's stored trail. */
export const standingsAt = (
  trailsByCamel: Readonly<Record<string, readonly TrailPoint[]>>,
  round: MeasuredRound,
  t: number,
): Standing[] => {
  const now = Math.min(Math.max(t, round.startedAt), round.endedAt ?? Infinity);
  const lastHeardAt = new Date(now).toISOString();
  return Object.entries(trailsByCamel)
    .map(([camelId, trail]) => {
      const {point, moving, trailLength} = momentOf(trail, now);
      const {distanceM = 0, speedMs = 0, t: reachedAt = now} = point ?? {};
      const finished = distanceM >= round.distanceM - LINE_TOLERANCE_M;
      const elapsedS = secondsBetween(
        round.startedAt,
        finished ? reachedAt : now,
      );
      return {
        camelId,
        distanceM,
        speedMs: moving || finished ? speedMs : 0,
        avgSpeedMs: averageSpeedMs(distanceM, elapsedS),
        elapsedS,
        lastHeardAt,
        finished,
        signalLostAfterS: signalLostAfterS(),
        trailLength,
        lat: point?.lat ?? null,
        lng: point?.lng ?? null,
      };
    })
    .sort(byPlace);
};
