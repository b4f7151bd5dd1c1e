import type {Standing} from '../contract/feed.ts';
import {secondsBetween} from './fix.ts';
import {MAX_SPEED_MS} from './plausibility.ts';
import type {MeasuredRound} from './round.ts';
import type {RunState} from './runState.ts';
import {trailLengthOf} from './trace.ts';

const SIGNAL_LOST_AFTER_S = 10;
const DELIVERY_SLACK_S = 0.9;

type RoundClock = Pick<MeasuredRound, 'startedAt' | 'endedAt'>;
type Timed = Pick<
  Standing,
  'distanceM' | 'elapsedS' | 'avgSpeedMs' | 'finished'
>;
export type StandingFigures = Omit<Standing, 'camelId' | 'signalLostAfterS'>;

export const averageSpeedMs = (distanceM: number, timeS: number): number =>
  timeS > 0 ? Math.min(distanceM / timeS, MAX_SPEED_MS) : 0;

/** Carries the elapsed time and the average forward to `now`, on the server's clock. */
export const standingAt = <S extends Timed>(
  standing: S,
  {startedAt, endedAt}: RoundClock,
  now: number,
): S => {
  if (standing.finished) {
    return standing;
  }
  const elapsedS = Math.min(
    Math.max(standing.elapsedS, secondsBetween(startedAt, now)),
    secondsBetween(startedAt, endedAt ?? Infinity),
  );
  const avgSpeedMs = averageSpeedMs(standing.distanceM, elapsedS);
  return {...standing, elapsedS, avgSpeedMs};
};

export const standingOf = (
  {measure, lastHeardAt}: RunState,
  round: RoundClock,
  now: number,
): StandingFigures => {
  const {counted, speedMs, stoppedBy} = measure.progress;
  const place = counted ?? measure.screening?.last;
  const distanceM = counted?.distanceM ?? 0;
  const elapsedS = counted ? secondsBetween(round.startedAt, counted.t) : 0;
  return standingAt(
    {
      distanceM,
      speedMs,
      avgSpeedMs: averageSpeedMs(distanceM, elapsedS),
      elapsedS,
      lastHeardAt:
        lastHeardAt === null ? null : new Date(lastHeardAt).toISOString(),
      finished: stoppedBy === 'finish',
      trailLength: trailLengthOf(measure),
      lat: place?.lat ?? null,
      lng: place?.lng ?? null,
    },
    round,
    now,
  );
};

/** A device that reports every 10 s gets a moment for its report to arrive. */
export const signalLostAfterS = (reportIntervalS?: number | null): number =>
  Math.max(SIGNAL_LOST_AFTER_S, (reportIntervalS ?? 0) + DELIVERY_SLACK_S);

export const isSignalLost = (
  standing: Pick<Standing, 'finished' | 'lastHeardAt' | 'signalLostAfterS'>,
  {startedAt}: RoundClock,
  now: number,
): boolean => {
  const {finished, lastHeardAt} = standing;
  const silentSince = lastHeardAt ? Date.parse(lastHeardAt) : startedAt;
  return (
    !finished && secondsBetween(silentSince, now) > standing.signalLostAfterS
  );
};
