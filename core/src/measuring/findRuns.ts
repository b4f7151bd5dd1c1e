import {
  MAX_ROUND_DISTANCE_M,
  MIN_ROUND_DISTANCE_M,
  ROUND_TIME_LIMIT_MS,
} from '../contract/rounds.ts';
import {type Fix, secondsBetween} from './fix.ts';
import {fastSpellsOf, type Gallop, gallopsOf} from './gallops.ts';
import {GAP_MS, gapsIn} from './plausibility.ts';
import {isWithin, type TimeSpan} from './round.ts';
import {averageSpeedMs} from './standing.ts';
import {traceRun} from './trace.ts';
import {LINE_TOLERANCE_M} from './trail.ts';
import {onFootOf} from './vehicles.ts';

/**
 * Only the fixes this near a run bear on it. For the runs that broke from A to B,
 * load from `A - RUN_MARGIN_MS` to `B + LONGEST_RUN_MS + RUN_MARGIN_MS`.
 */
export const RUN_MARGIN_MS = 4 * 60_000;
export const LONGEST_RUN_MS = ROUND_TIME_LIMIT_MS;
export const BROKE_TOGETHER_MS = 20_000;

const SHORTEST_RUN_M = 500;
/** Over a fifth faster than the best races average. */
const FASTEST_RUN_MS = 50 / 3.6;
/** A round that starts before a camel's break finds it a drift away from where it broke. */
const DRIFT_M = 10;

/** Times are epoch milliseconds. */
export interface LoggedRun {
  brokeAt: number;
  endedAt: number;
  distanceM: number;
  avgSpeedMs: number;
  hasGap: boolean;
}

const runOf = (fixes: readonly Fix[], {brokeAt, endedAt}: Gallop) => {
  const round = {startedAt: brokeAt, endedAt, distanceM: Infinity};
  const {points, plausible} = traceRun(fixes, round);
  const distanceM = points.at(-1)?.distanceM ?? 0;
  const timeS = secondsBetween(brokeAt, endedAt);
  return {
    brokeAt,
    endedAt,
    distanceM,
    avgSpeedMs: averageSpeedMs(distanceM, timeS),
    hasGap: gapsIn(plausible, brokeAt).length > 0,
  };
};

/** The runs of over 500 m in one camel's fixes, oldest first. */
export const findRuns = (fixes: readonly Fix[]): LoggedRun[] =>
  onFootOf(gallopsOf(fixes), fixes)
    .filter(({brokeAt, endedAt}) => endedAt - brokeAt <= LONGEST_RUN_MS)
    .map(gallop => runOf(fixes, gallop))
    .filter(
      run => run.distanceM > SHORTEST_RUN_M && run.avgSpeedMs < FASTEST_RUN_MS,
    );

type Break = Pick<LoggedRun, 'brokeAt'>;

export const brokeTogether = (a: Break, b: Break): boolean =>
  Math.abs(a.brokeAt - b.brokeAt) <= BROKE_TOGETHER_MS;

const reachOf = ({brokeAt}: Break, gaps: number): TimeSpan => {
  const reachMs = BROKE_TOGETHER_MS + gaps * GAP_MS;
  return {from: brokeAt - reachMs, to: brokeAt + reachMs};
};

/** The part of the fix log to load for `setsOffWith`. */
export const breakWindowOf = (run: Break): TimeSpan => reachOf(run, 2);

/** A quick look at whether another camel's fixes, oldest first, are worth searching for a run that broke with this one. */
export const setsOffWith = (run: Break, fixes: readonly Fix[]): boolean =>
  fastSpellsOf(fixes).some(({first}) =>
    isWithin(reachOf(run, 1), (fixes[first] as Fix).t),
  );

/** The longest whole hundred of metres that each run finishes, in a round from the first break. */
export const recoveredDistanceM = (
  runs: readonly {brokeAt: number | string; distanceM: number}[],
): number => {
  const oneBreak = new Set(runs.map(run => run.brokeAt)).size === 1;
  const sureM =
    Math.min(...runs.map(run => run.distanceM)) +
    (oneBreak ? LINE_TOLERANCE_M : -DRIFT_M);
  return Math.min(
    Math.max(Math.floor(sureM / 100) * 100, MIN_ROUND_DISTANCE_M),
    MAX_ROUND_DISTANCE_M,
  );
};
