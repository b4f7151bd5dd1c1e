import {faultOf, type Fix, inTimeOrder} from './fix.ts';
import {screenFix, type Screening} from './plausibility.ts';
import {type Move, moveTo, NO_PROGRESS, type Progress} from './progress.ts';
import {isWithin, type MeasuredRound, measuredSpanOf} from './round.ts';
import type {TrailPoint} from './trail.ts';

interface Checkpoint {
  screening: Screening | null;
  progress: Progress;
}

/** All that measuring remembers from one fix to the next. */
export interface Measure extends Checkpoint {
  /** How things stood before the doubtful fix, in case it is outvoted. */
  beforeDoubt: Checkpoint | null;
  /** The time of the newest fix that was judged. One from before it comes late. */
  judgedUntil: number | null;
}

export const NO_MEASURE: Measure = {
  screening: null,
  progress: NO_PROGRESS,
  beforeDoubt: null,
  judgedUntil: null,
};

/** What became of a batch of fixes. */
export interface Trace {
  measure: Measure;
  points: TrailPoint[];
  /** The fixes that passed screening, jitter included. */
  plausible: Fix[];
}

export const trailLengthOf = ({progress}: Checkpoint): number =>
  progress.counted ? progress.counted.trailIndex + 1 : 0;

const record = (trace: Trace, {progress, points}: Move) => {
  trace.measure.progress = progress;
  trace.points.push(...points);
};

/** A doubtful fix that would finish the camel was held back. Confirmed, it does. */
const confirmDoubtful = (trace: Trace, round: MeasuredRound) => {
  const {beforeDoubt, screening} = trace.measure;
  if (beforeDoubt && screening) {
    const previous = beforeDoubt.screening?.last;
    const move = moveTo(beforeDoubt.progress, previous, screening.last, round);
    if (move.progress.stoppedBy === 'finish') {
      record(trace, move);
    }
    trace.measure.screening = {...screening, doubtful: false, rival: null};
    trace.measure.beforeDoubt = null;
  }
};

const forgetDoubtful = (trace: Trace) => {
  const {beforeDoubt, screening} = trace.measure;
  if (beforeDoubt && screening) {
    const kept = trailLengthOf(beforeDoubt);
    trace.measure = {...trace.measure, ...beforeDoubt, beforeDoubt: null};
    trace.points = trace.points.filter(point => point.trailIndex < kept);
    trace.plausible.pop();
  }
};

const accept = (trace: Trace, screening: Screening, round: MeasuredRound) => {
  const {measure} = trace;
  const {last: fix, doubtful} = screening;
  const move = moveTo(measure.progress, measure.screening?.last, fix, round);
  if (doubtful) {
    measure.beforeDoubt = {
      screening: measure.screening,
      progress: measure.progress,
    };
  }
  measure.screening = screening;
  trace.plausible.push(fix);
  if (!doubtful || move.progress.stoppedBy !== 'finish') {
    record(trace, move);
  }
};

const judge = (trace: Trace, fix: Fix, round: MeasuredRound) => {
  const screened = screenFix(trace.measure.screening, fix);
  switch (screened.verdict) {
    case 'too_fast':
      trace.measure.screening = screened.screening;
      break;
    case 'outvoted':
      forgetDoubtful(trace);
      judge(trace, screened.rival, round);
      judge(trace, fix, round);
      break;
    case 'plausible':
      confirmDoubtful(trace, round);
      if (!trace.measure.progress.stoppedBy) {
        accept(trace, screened.screening, round);
      }
  }
};

const judgeAll = (
  fixes: readonly Fix[],
  round: MeasuredRound,
  from: Measure,
) => {
  const trace: Trace = {measure: {...from}, points: [], plausible: []};
  for (const fix of inTimeOrder(fixes.filter(each => !faultOf(each)))) {
    if (trace.measure.progress.stoppedBy && !trace.measure.beforeDoubt) {
      break;
    }
    judge(trace, fix, round);
    trace.measure.judgedUntil = fix.t;
  }
  return trace;
};

/**
 * The one measuring logic. Each fix is, in time order, screened for plausibility,
 * placed against Start, tested for jitter, and counted up to the finish or End.
 */
export const traceRun = (
  fixes: readonly Fix[],
  round: MeasuredRound,
  from = NO_MEASURE,
): Trace => {
  const span = measuredSpanOf(round);
  const within = fixes.filter(({t}) => isWithin(span, t));
  return judgeAll(within, round, from);
};

const NEVER_STARTED = {startedAt: Infinity, distanceM: Infinity};

/** The fixes that pass screening, oldest first, with nothing counted. */
export const plausibleOf = (fixes: readonly Fix[]): Fix[] =>
  judgeAll(fixes, NEVER_STARTED, NO_MEASURE).plausible;
