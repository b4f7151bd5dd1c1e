import {type Fix, inTimeOrder, type Stride, strideOf} from './fix.ts';
import {isDoubtful, screenFix, type Screening} from './plausibility.ts';
import {type Move, moveTo, NO_PROGRESS, type Progress} from './progress.ts';
import {faultOf} from './readFix.ts';
import {isWithin, type MeasuredRound, measuredSpanOf} from './round.ts';
import type {TrailPoint} from './trail.ts';

/** All that measuring remembers from one fix to the next. */
export interface Measure {
  screening: Screening | null;
  progress: Progress;
  /** How things stood before the last gap, while the fixes since can be outvoted. */
  beforeGap?: {screening: Screening; progress: Progress};
  /** The time of the newest fix that was judged. One from before it comes late. */
  judgedUntil: number | null;
  /** The time of the newest fix that took points back. */
  retractedAt?: number;
}

export const NO_MEASURE: Measure = {
  screening: null,
  progress: NO_PROGRESS,
  judgedUntil: null,
};

/** What became of a batch of fixes. */
export interface Trace {
  measure: Measure;
  points: TrailPoint[];
  /** The fixes that passed screening, jitter included. */
  plausible: Fix[];
}

export const trailLengthOf = ({progress}: Pick<Measure, 'progress'>): number =>
  progress.counted ? progress.counted.trailIndex + 1 : 0;

const cutTrail = (trace: Trace, length: number) => {
  if (length < trailLengthOf(trace.measure)) {
    trace.points = trace.points.filter(point => point.trailIndex < length);
    trace.measure.retractedAt = trace.measure.judgedUntil ?? undefined;
  }
};

const record = (trace: Trace, {progress, points}: Move) => {
  cutTrail(trace, points[0]?.trailIndex ?? Infinity);
  trace.measure.progress = progress;
  trace.points.push(...points);
};

/** A doubtful fix that would finish the camel was held back. Confirmed, it does. */
const confirmDoubtful = (trace: Trace, round: MeasuredRound) => {
  const {beforeGap, screening} = trace.measure;
  if (beforeGap && screening && isDoubtful(screening)) {
    const stride = strideOf(beforeGap.screening.last, screening.last);
    const move = moveTo(beforeGap.progress, stride, screening.last, round);
    if (move.progress.stoppedBy === 'finish') {
      record(trace, move);
    }
    trace.measure.screening = {last: screening.last};
  }
};

const forgetSince = (trace: Trace, wokeAt: number) => {
  const {screening, progress} = trace.measure.beforeGap ?? NO_MEASURE;
  cutTrail(trace, trailLengthOf({progress}));
  Object.assign(trace.measure, {screening, progress, beforeGap: undefined});
  while ((trace.plausible.at(-1)?.t ?? -Infinity) >= wokeAt) {
    trace.plausible.pop();
  }
};

const accept = (
  trace: Trace,
  {screening, stride}: {screening: Screening; stride?: Stride},
  round: MeasuredRound,
) => {
  const {measure} = trace;
  const {progress} = measure;
  const move = moveTo(progress, stride, screening.last, round);
  const doubtful = isDoubtful(screening);
  if (doubtful && stride) {
    measure.beforeGap = {screening: {last: stride.from}, progress};
  } else if (measure.beforeGap && screening.wokeAt === undefined) {
    measure.beforeGap = undefined;
  }
  measure.screening = screening;
  trace.plausible.push(screening.last);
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
      forgetSince(trace, screened.since);
      screened.rivals.forEach(rival => judge(trace, rival, round));
      break;
    case 'plausible':
      confirmDoubtful(trace, round);
      if (!trace.measure.progress.stoppedBy) {
        accept(trace, screened, round);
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
    const {progress, screening} = trace.measure;
    if (progress.stoppedBy && !isDoubtful(screening)) {
      break;
    }
    trace.measure.judgedUntil = fix.t;
    judge(trace, fix, round);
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
