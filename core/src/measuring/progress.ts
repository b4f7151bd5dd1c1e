import {
  between,
  type Fix,
  isSamePlace,
  metresBetween,
  secondsBetween,
  speedBetween,
  type Stride,
  strideOf,
} from './fix.ts';
import {
  type Footing,
  jitterOf,
  MIN_SPEED_MS,
  reportsStanding,
  SLOWEST_STEP_MS,
} from './jitter.ts';
import {type Approach, originOf, wasStanding} from './origin.ts';
import {GAP_MS} from './plausibility.ts';
import type {MeasuredRound} from './round.ts';
import {
  LINE_TOLERANCE_M,
  stepAtDistance,
  stepAtTime,
  type TrailPoint,
} from './trail.ts';

/** The speed of a single 1 s step flickers too much to read. */
const SPEED_SMOOTHING_MS = 2000;
/** Between fixes this close, rounding and noise swamp the speed. */
const DENSE_FIXES_MS = 750;

/** How far the plausible fixes have brought a camel. */
export interface Progress extends Omit<Footing, 'counted'> {
  /** Kept for one step into the trail, since the next can still move the origin. */
  approach: Approach | null;
  /** Null until a fix from Start on has begun the trail. */
  counted: TrailPoint | null;
  speedMs: number;
  stoppedBy: 'finish' | 'end' | null;
}

const beforeStart = (approach: Approach | null): Progress => ({
  approach,
  counted: null,
  countedBefore: null,
  stoodAtM: 0,
  scattering: false,
  speedStuck: false,
  speedMs: 0,
  stoppedBy: null,
});

export const NO_PROGRESS = beforeStart(null);

export interface Move {
  progress: Progress;
  points: TrailPoint[];
}

/** Cuts a step short at the finish line or the stopped clock, whichever comes first. */
const cutShort = (
  from: TrailPoint,
  to: TrailPoint,
  {distanceM, endedAt}: MeasuredRound,
): [TrailPoint, Progress['stoppedBy']] => {
  const ended = endedAt != null && to.t > endedAt;
  const reached = ended ? stepAtTime(from, to, endedAt) : to;
  return reached.distanceM >= distanceM - LINE_TOLERANCE_M
    ? [stepAtDistance(from, reached, distanceM), 'finish']
    : [reached, ended ? 'end' : null];
};

const step = (
  progress: Progress & Footing,
  stride: Stride,
  fix: Fix,
  round: MeasuredRound,
): Move => {
  const {counted} = progress;
  const previous = stride.from;
  const movedM = isSamePlace(previous, counted)
    ? stride.lengthM
    : metresBetween(counted, fix);
  const isDense =
    fix.t - previous.t < DENSE_FIXES_MS && fix.t - counted.t < SLOWEST_STEP_MS;
  const from = isDense ? counted : previous;
  const stepSpeedMs = isDense
    ? movedM / secondsBetween(counted.t, fix.t)
    : stride.speedMs;
  const stands = !isDense && stepSpeedMs < MIN_SPEED_MS;
  const jitter = jitterOf(progress, fix, movedM, stands);
  if (jitter) {
    return {
      progress: {
        ...progress,
        approach: null,
        stoodAtM: jitter === 'standing' ? counted.distanceM : progress.stoodAtM,
        scattering: progress.scattering || jitter === 'scatter',
        // A walk at 1 s reports is counted every other fix, and keeps its speed between.
        speedMs: jitter === 'under_2_m' ? progress.speedMs : 0,
      },
      points: [],
    };
  }
  const [point, stoppedBy] = cutShort(
    counted,
    {
      t: fix.t,
      lat: fix.lat,
      lng: fix.lng,
      speedMs: stepSpeedMs,
      distanceM: counted.distanceM + movedM,
      trailIndex: counted.trailIndex + 1,
    },
    round,
  );
  if (point.distanceM === counted.distanceM) {
    return {progress: {...progress, stoppedBy}, points: []};
  }
  const weight = Math.min(1, (fix.t - from.t) / SPEED_SMOOTHING_MS);
  return {
    progress: {
      approach: null,
      counted: point,
      countedBefore: {lat: counted.lat, lng: counted.lng},
      stoodAtM: progress.stoodAtM,
      scattering: false,
      speedStuck: reportsStanding(fix),
      speedMs: between(progress.speedMs || stepSpeedMs, stepSpeedMs, weight),
      stoppedBy,
    },
    points: [point],
  };
};

/** Begins the trail at `origin`, and takes it on to the first fix from Start on. */
const begin = (
  approach: Approach | null,
  origin: TrailPoint,
  fix: Fix,
  round: MeasuredRound,
): Move => {
  const begun = {...NO_PROGRESS, counted: origin};
  const {progress, points} =
    approach && fix.t > origin.t
      ? step(begun, strideOf(approach.fix, fix), fix, round)
      : {progress: begun, points: []};
  if (!approach || points.length === 0) {
    return {progress, points: [origin]};
  }
  // The wait before Start is no part of the first speed shown.
  const speedMs = wasStanding(approach)
    ? speedBetween(origin, fix)
    : progress.speedMs;
  return {
    progress: {...progress, approach, speedMs},
    points: [origin, ...points],
  };
};

/** Begins the trail anew if its second step shows that the camel left before Start. */
const beginAgain = (
  {approach, countedBefore}: Progress,
  stride: Stride,
  second: Fix,
  round: MeasuredRound,
): Move | null => {
  const {from: first, speedMs: paceMs} = stride;
  const origin = originOf(approach, first, round.startedAt, paceMs);
  if (
    second.t - first.t > GAP_MS ||
    (countedBefore && isSamePlace(origin, countedBefore))
  ) {
    return null;
  }
  const begun = begin(approach, origin, first, round);
  const move = moveTo(
    {...begun.progress, approach: null},
    stride,
    second,
    round,
  );
  return {...move, points: [...begun.points, ...move.points]};
};

const isUnderWay = (progress: Progress): progress is Progress & Footing =>
  progress.counted !== null;

/** Takes a plausible fix. `stride` leads to it from the plausible fix before. */
export const moveTo = (
  progress: Progress,
  stride: Stride | undefined,
  fix: Fix,
  round: MeasuredRound,
): Move => {
  if (fix.t < round.startedAt) {
    const speedMs = stride?.speedMs ?? null;
    return {progress: beforeStart({fix, speedMs}), points: []};
  }
  if (stride && isUnderWay(progress)) {
    return (
      (progress.approach && beginAgain(progress, stride, fix, round)) ??
      step(progress, stride, fix, round)
    );
  }
  const origin = originOf(progress.approach, fix, round.startedAt);
  return origin.t > (round.endedAt ?? Infinity)
    ? {progress, points: []}
    : begin(progress.approach, origin, fix, round);
};
