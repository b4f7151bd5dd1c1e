import {
  type Fix,
  isSamePlace,
  metresBetween,
  pairsOf,
  secondsBetween,
  speedBetween,
} from './fix.ts';
import {CLOCK_SLACK_MS} from './origin.ts';
import {
  GAP_MS,
  ROAD_SPEED_MS,
  RUNNING_SPEED_MS,
  WAKING_MS,
} from './plausibility.ts';
import {isWithin, type TimeSpan} from './round.ts';
import type {Trace} from './trace.ts';
import {movingTimeS, type TrailPoint} from './trail.ts';

/** Noise and a change of pace explain this much of a step. It is about a second of a race. */
const SLACK_M = 10;
/** Too little to spoil a time, but it would add 2 km/h to a top speed. */
const TOP_SPEED_SLACK_M = 3;
/** No camel speeds up and slows down again in less. */
const SHORTEST_SURGE_MS = 8000;

type Stretch = [from: Fix, to: Fix];

const spanOf = ([from, to]: Stretch): TimeSpan => ({from: from.t, to: to.t});

/** The fixes that a receiver took as it woke, at first and after each gap, and the one after them. */
const wakingsOf = (plausible: readonly Fix[]) => {
  const wakings: [Fix, ...Fix[]][] = [];
  let lastAt = -Infinity;
  for (const fix of plausible) {
    const open = wakings.at(-1);
    if (!open || fix.t - lastAt > GAP_MS) {
      wakings.push([fix]);
    } else if (lastAt - open[0].t <= WAKING_MS) {
      open.push(fix);
    }
    lastAt = fix.t;
  }
  return wakings;
};

/** Past fixes that did not count, faster than any camel and than this one then went. */
const catchesUp = (
  [from, to, next]: [TrailPoint, TrailPoint, TrailPoint | undefined],
  log: readonly Fix[],
) => {
  const paceMs = Math.max(ROAD_SPEED_MS, (next ?? from).speedMs);
  return (
    (to.speedMs - paceMs) * movingTimeS(from, to) > SLACK_M &&
    log.some(({t}) => t > from.t && t < to.t)
  );
};

/** Out to a stray fix and back. A real corner is taken no faster than the steps around it. */
const isDetour = (from: TrailPoint, to: TrailPoint, next: TrailPoint) => {
  const paceMs = Math.max(from.speedMs, next.speedMs, RUNNING_SPEED_MS);
  const leastM = to.distanceM - from.distanceM - SLACK_M;
  return (
    leastM > paceMs * secondsBetween(from.t, to.t) &&
    leastM > metresBetween(from, to)
  );
};

const leapsOf = (trail: readonly TrailPoint[], log: readonly Fix[]) => {
  const leaps: Stretch[] = [];
  trail.forEach((from, index) => {
    const via = trail[index + 1];
    const to = trail[index + 2];
    const next = trail[index + 3];
    if (via && catchesUp([from, via, to], log)) {
      leaps.push([from, via]);
    }
    if (to && next && isDetour(from, to, next)) {
      leaps.push([from, to]);
    }
  });
  return leaps;
};

/** A waking receiver's steps that do not fit the pace or the way that the camel then went. */
const lurchesOf = (waking: readonly Fix[], origin: Fix, slackM: number) =>
  waking.flatMap((fix, index): Stretch[] => {
    const before = waking[index - 1];
    const [to, next] = waking.slice(index + 1, index + 3);
    if (!to || to.t <= origin.t) {
      return [];
    }
    const isOrigin =
      origin.t - fix.t < CLOCK_SLACK_MS && isSamePlace(fix, origin);
    const from = fix.t < origin.t && !isOrigin ? origin : fix;
    const speedMs = speedBetween(fix, to);
    const beforeMs = before ? speedBetween(before, fix) : 0;
    const maySurge =
      beforeMs >= RUNNING_SPEED_MS && to.t - fix.t >= SHORTEST_SURGE_MS;
    const paceMs = Math.max(
      beforeMs,
      next ? speedBetween(to, next) : speedMs,
      maySurge ? ROAD_SPEED_MS : 0,
    );
    const mayTurn = before && speedMs < RUNNING_SPEED_MS;
    const headwayM =
      mayTurn || !next
        ? Infinity
        : Math.max(0, metresBetween(from, next) - metresBetween(to, next));
    const runM = Math.min(headwayM, paceMs * secondsBetween(from.t, to.t));
    return metresBetween(from, to) > runM + slackM ? [[from, to]] : [];
  });

/** Whether the receiver was on well before the first fix that measuring looked at. */
const wasAwake = (log: readonly Fix[], first: Fix) => {
  const to = first.t - WAKING_MS;
  return log.some(({t}) => isWithin({from: to - GAP_MS, to}, t));
};

/** The steps of a trace of `log` that passed screening, but that no camel made. Only hindsight shows them. */
export const jumpsIn = (
  {points: trail, plausible}: Trace,
  log: readonly Fix[],
): TimeSpan[] => {
  const [origin] = trail;
  const [first] = plausible;
  if (!origin || !first) {
    return [];
  }
  const wakings = wakingsOf(plausible).slice(wasAwake(log, first) ? 1 : 0);
  return [
    ...leapsOf(trail, log),
    ...wakings.flatMap(waking => lurchesOf(waking, origin, SLACK_M)),
  ].map(spanOf);
};

/** The steps of a waking receiver that are no jumps, but too unsure for a top speed. */
export const doubtfulStepsIn = ({plausible}: Trace): TimeSpan[] =>
  wakingsOf(plausible)
    .flatMap(waking => [
      ...pairsOf(waking.slice(0, 2)),
      ...lurchesOf(waking, waking[0], TOP_SPEED_SLACK_M),
    ])
    .map(spanOf);
