import {
  BACKLOG_WAIT_MS,
  isSignalLost,
  ROUND_TIME_LIMIT_MS,
  type Standing,
} from '@midmar/core';
import {min} from 'd3-array';
import {secondsBehind} from '../runs/run';

/** Epoch milliseconds, on the server's clock. */
export interface RoundClock {
  startedAt: number;
  endedAt: number | null;
}

/** The standings at one moment of a round. */
export interface Moment extends RoundClock {
  at: number;
  standings: Standing[];
}

/** One camel as the screen shows it. Plain values only, so that a row is redrawn only when one changes. */
export interface Runner {
  camelId: string;
  name: string;
  lane: number;
  place: number;
  lat: number | null;
  lng: number | null;
  distanceM: number;
  /** Null when there is no current speed to tell. */
  speedMs: number | null;
  finishS: number | null;
  /** Behind the leader. */
  behindM: number;
  /** Behind the winner, once it has finished. */
  behindS: number;
  signalLost: boolean;
  /** The clock has stopped, and its tracker has not reported that far. */
  awaited: boolean;
}

export const clockOf = (
  startedAt: string,
  endedAt: string | null,
): RoundClock => ({
  startedAt: Date.parse(startedAt),
  endedAt: endedAt === null ? null : Date.parse(endedAt),
});

export const elapsedSAt = (
  {startedAt, endedAt}: RoundClock,
  now: number,
): number => {
  const stopsAt = endedAt ?? startedAt + ROUND_TIME_LIMIT_MS;
  return Math.max(0, Math.min(now, stopsAt) - startedAt) / 1000;
};

/** When the round finishes at the latest. */
export const deadlineOf = ({startedAt, endedAt}: RoundClock): number =>
  Math.min(
    (endedAt ?? Infinity) + BACKLOG_WAIT_MS,
    startedAt + ROUND_TIME_LIMIT_MS,
  );

const heardAt = ({lastHeardAt}: Standing) =>
  lastHeardAt === null ? null : Date.parse(lastHeardAt);

/** Silence is judged as of the server's reply. Any that came after it may be the phone's own. */
export const runnersOf = (
  {standings, at, ...clock}: Moment,
  camelIds: string[],
  nameOf: (camelId: string) => string,
): Runner[] =>
  standings.map((standing, index) => {
    const {camelId, lat, lng, distanceM, elapsedS, finished} = standing;
    const [leader = standing] = standings;
    const {endedAt} = clock;
    const heard = heardAt(standing);
    const signalLost = isSignalLost(standing, clock, at);
    const hasSpeed =
      heard !== null && !signalLost && at < (endedAt ?? Infinity);
    return {
      camelId,
      name: nameOf(camelId),
      lane: camelIds.indexOf(camelId),
      place: index + 1,
      lat,
      lng,
      distanceM,
      speedMs: hasSpeed ? standing.speedMs : null,
      finishS: finished ? elapsedS : null,
      behindM: Math.round(leader.distanceM) - Math.round(distanceM),
      behindS: finished ? secondsBehind(elapsedS, leader.elapsedS) : 0,
      signalLost,
      awaited: endedAt !== null && !finished && (heard ?? 0) < endedAt,
    };
  });

/** How long after this moment the next tracker counts as lost, unless it reports. */
export const msToNextSilence = ({
  standings,
  at,
  ...clock
}: Moment): number | undefined =>
  min(
    standings.filter(each => !each.finished && !isSignalLost(each, clock, at)),
    each =>
      (heardAt(each) ?? clock.startedAt) + each.signalLostAfterS * 1000 - at,
  );
