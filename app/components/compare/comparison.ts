import type {PastRun, TimeBasis} from '@midmar/core';
import {greatest, sort, sum, transpose} from 'd3-array';
import {secondsBehind, stretchesOf, type Stretch} from '../runs/run';

export const MIN_COMPARED_RUNS = 2;
export const MAX_COMPARED_RUNS = 4;

type Span = Pick<Stretch, 'fromM' | 'lengthM'>;
type Timing = Pick<Stretch, 'timeS' | 'estimated'>;

interface ComparedTime extends Timing {
  /** Zero for the fastest. Null where no winner can be named. */
  behindS: number | null;
}

export interface ComparedStretch extends Span {
  /** One for each run. */
  times: ComparedTime[];
}

/** `winner` and `runnerUp` are indexes of runs. */
export interface Verdict {
  winner: number;
  runnerUp: number;
  marginS: number;
  /** Where the winner took most from the runner-up. */
  gain: (Span & {timeS: number}) | undefined;
}

export interface Comparison {
  /** Running time gives way to time from Start if any run lacks it. */
  basis: TimeBasis;
  /** Those that every run covered. */
  stretches: ComparedStretch[];
  /** Some run went further than `stretches`. */
  trimmed: boolean;
  /** The first split says more about Start than about the camels, so it is not judged. */
  skipsFirst: boolean;
  /** The sum of the judged stretches. Null if there are none. */
  outcome: {total: ComparedStretch; verdict: Verdict} | null;
}

/** An early or late Start changes only the first split, so the whole difference comes out of that one. */
const fromBreak = (run: PastRun): Stretch[] | null => {
  const [first, ...rest] = stretchesOf(run);
  if (!first || !run.finished || run.runningTimeS === null) {
    return null;
  }
  const timeS = first.timeS + run.runningTimeS - run.totalTimeS;
  return timeS > 0 ? [{...first, timeS}, ...rest] : null;
};

const sharedBy = (runs: Stretch[][]): ComparedStretch[] =>
  transpose<Stretch>(runs).flatMap(across => {
    const [{fromM, lengthM}] = across as [Stretch];
    const times = across.map(({timeS, estimated}) => ({
      timeS,
      estimated,
      behindS: null,
    }));
    return across.every(stretch => stretch.lengthM === lengthM)
      ? {fromM, lengthM, times}
      : [];
  });

const ranked = (times: Timing[]): ComparedTime[] => {
  const leadS = Math.min(...times.map(time => time.timeS));
  return times.map(time => ({
    ...time,
    behindS: secondsBehind(time.timeS, leadS),
  }));
};

const judged = (stretch: ComparedStretch): ComparedStretch =>
  stretch.times.some(time => time.estimated)
    ? stretch
    : {...stretch, times: ranked(stretch.times)};

const gainOf = (
  stretches: ComparedStretch[],
  winner: number,
  runnerUp: number,
) => {
  const gains = stretches.flatMap(({times, ...span}) => {
    const [won, lost] = [times[winner], times[runnerUp]];
    return won && lost && !won.estimated && !lost.estimated
      ? {...span, timeS: secondsBehind(lost.timeS, won.timeS)}
      : [];
  });
  return greatest(
    gains.filter(gain => gain.timeS > 0),
    gain => gain.timeS,
  );
};

const outcomeOf = (stretches: ComparedStretch[]): Comparison['outcome'] => {
  const totals = transpose<Timing>(stretches.map(({times}) => times)).map(
    (times, index) => ({
      index,
      timeS: sum(times, time => time.timeS),
      estimated: times.some(time => time.estimated),
    }),
  );
  const [first, second] = sort(totals, total => total.timeS);
  if (!stretches[0] || !first || !second) {
    return null;
  }
  return {
    total: {
      fromM: stretches[0].fromM,
      lengthM: sum(stretches, stretch => stretch.lengthM),
      times: ranked(totals.map(({index, ...time}) => time)),
    },
    verdict: {
      winner: first.index,
      runnerUp: second.index,
      marginS: secondsBehind(second.timeS, first.timeS),
      gain:
        stretches.length > 1
          ? gainOf(stretches, first.index, second.index)
          : undefined,
    },
  };
};

const shareOneStart = (runs: PastRun[]) =>
  runs.every(
    ({roundId, marks}) =>
      roundId === runs[0]?.roundId && !marks.includes('no_fix_at_start'),
  );

export const compareRuns = (runs: PastRun[], wanted: TimeBasis): Comparison => {
  const running = runs.map(fromBreak).filter(run => run !== null);
  const basis = running.length === runs.length ? wanted : 'elapsed';
  const timed = basis === 'running' ? running : runs.map(stretchesOf);
  const skipsFirst = basis === 'elapsed' && !shareOneStart(runs);
  const shared = sharedBy(timed);
  const skipped = shared.slice(0, skipsFirst ? 1 : 0);
  const counted = shared.slice(skipped.length).map(judged);
  return {
    basis,
    stretches: [...skipped, ...counted],
    trimmed: timed.some(stretches => stretches.length > shared.length),
    skipsFirst,
    outcome: outcomeOf(counted),
  };
};

/** A curve up to its first point at or beyond this distance, so that a long run does not squeeze the short ones. */
export const curveUpTo = (curve: PastRun['curve'], distanceM: number) =>
  curve.filter((_, index) => (curve[index - 1]?.[0] ?? 0) < distanceM);
