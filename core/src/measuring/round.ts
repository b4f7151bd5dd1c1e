import {ROUND_TIME_LIMIT_MS} from '../contract/rounds.ts';
import {GAP_MS} from './plausibility.ts';

const BEFORE_START_MS = 30_000;
/** How late Start may be tapped, or how early End, with the camel's own run still seen. */
const AROUND_ROUND_MS = 5 * 60_000;

/** What measuring needs of a started round. Times are epoch milliseconds. */
export interface MeasuredRound {
  startedAt: number;
  distanceM: number;
  endedAt?: number | null;
}

/** Epoch milliseconds, both ends included. */
export interface TimeSpan {
  from: number;
  to: number;
}

export const isWithin = ({from, to}: TimeSpan, t: number): boolean =>
  t >= from && t <= to;

/** The fixes that can change a figure: those around Start and End place the camel at each. */
export const measuredSpanOf = (round: MeasuredRound): TimeSpan => ({
  from: round.startedAt - BEFORE_START_MS,
  to: (round.endedAt ?? Infinity) + GAP_MS,
});

/** The part of the fix log to load for `startRun`, `remeasureRun` and `measureRun`. */
export const fixWindowOf = (round: MeasuredRound): TimeSpan => ({
  from: round.startedAt - AROUND_ROUND_MS,
  to:
    (round.endedAt ?? round.startedAt + ROUND_TIME_LIMIT_MS) + AROUND_ROUND_MS,
});

export const isTouchedBy = (
  gaps: readonly TimeSpan[],
  from: number,
  to: number,
): boolean => gaps.some(gap => gap.from < to && gap.to > from);
