import {
  type Fix,
  inTimeOrder,
  metresBetween,
  pairsOf,
  speedBetween,
  turnDegOf,
} from './fix.ts';
import type {Gallop} from './gallops.ts';
import {ROAD_SPEED_MS} from './jumps.ts';
import {RUNNING_SPEED_MS} from './plausibility.ts';
import {isWithin, type TimeSpan} from './round.ts';

const ROAD_SPELL_MS = 30_000;
/** No camel is loaded or unloaded this fast, so a gallop so near a drive is the lorry's. */
const LOADING_MS = 3 * 60_000;
/** Town traffic gives itself away at least this often. A camel in interval training does not. */
const TRAFFIC_SIGN_EVERY_MS = 135_000;
/** Signs this close are one turn. */
const MANOEUVRE_MS = 12_000;
/** Over a leg this long, noise is neither a turn nor a change of speed. */
const LEG_MS = 4500;
const STREET_CORNER_DEG = 75;
/** Between shorter legs noise, and between longer ones a small track's bend, can look like a corner. */
const CORNER_LEG_M = {min: 15, max: 70};

/** The moments at which the tracker had been at road speed for a spell. */
const roadTimesOf = (fixes: readonly Fix[]) => {
  const times: number[] = [];
  let spell: Fix[] = [];
  for (const [from, to] of pairsOf(fixes)) {
    spell = speedBetween(from, to) > ROAD_SPEED_MS ? [...spell, from] : [];
    const [start] = spell;
    // One wild fix makes two fast steps, however long they take.
    if (start && spell.length > 2 && to.t - start.t >= ROAD_SPELL_MS) {
      if (speedBetween(start, to) > ROAD_SPEED_MS) {
        times.push(start.t, to.t);
      }
      spell.shift();
    }
  }
  return times;
};

/** Each fix with the ones that come a leg and two legs after it. */
const legsOf = (fixes: readonly Fix[]) => {
  const legEnds = new Map<Fix | undefined, Fix | undefined>();
  let end = 0;
  for (const fix of fixes) {
    while ((fixes[end]?.t ?? Infinity) - fix.t < LEG_MS) {
      end++;
    }
    legEnds.set(fix, fixes[end]);
  }
  return fixes.flatMap(from => {
    const via = legEnds.get(from);
    const to = legEnds.get(via);
    return via && to ? {from, via, to} : [];
  });
};

const isStreetCorner = (from: Fix, via: Fix, to: Fix) =>
  turnDegOf(from, via, to) > STREET_CORNER_DEG &&
  [metresBetween(from, via), metresBetween(via, to)].every(
    legM => legM >= CORNER_LEG_M.min && legM <= CORNER_LEG_M.max,
  );

/** The moments at which a gallop took a street corner, doubled a speed that it had halved, or touched road speed. */
const trafficSignsOf = ({fixes}: Gallop) => {
  const times: number[] = [];
  let [peakMs, troughMs] = [0, 0];
  for (const {from, via, to} of legsOf(fixes)) {
    const speedMs = speedBetween(via, to);
    troughMs = Math.min(troughMs, speedMs);
    if (speedMs < RUNNING_SPEED_MS) {
      continue;
    }
    const pullsAway = Math.min(peakMs, speedMs) > 2 * troughMs;
    const speeds = speedMs > ROAD_SPEED_MS && peakMs <= ROAD_SPEED_MS;
    const isNew = via.t - (times.at(-1) ?? -Infinity) > MANOEUVRE_MS;
    if (isNew && (pullsAway || speeds || isStreetCorner(from, via, to))) {
      times.push(via.t);
    }
    if (pullsAway || speedMs > peakMs) {
      [peakMs, troughMs] = [speedMs, speedMs];
    }
  }
  return times;
};

const isTraffic = (signs: number, {from, to}: TimeSpan) =>
  signs * TRAFFIC_SIGN_EVERY_MS >= to - from;

/** Leaves out the gallops that were a ride on the road or through a town. */
export const onFootOf = (
  gallops: readonly Gallop[],
  fixes: readonly Fix[],
): Gallop[] => {
  const roadTimes = roadTimesOf(inTimeOrder(fixes));
  const signTimes = gallops.flatMap(trafficSignsOf);
  const haltTimes = gallops.map(({endedAt}) => endedAt);
  const countOf = (times: number[], span: TimeSpan) =>
    times.filter(t => isWithin(span, t)).length;
  return gallops.filter(({brokeAt, endedAt}) => {
    const own = {from: brokeAt, to: endedAt};
    const around = {from: brokeAt - LOADING_MS, to: endedAt + LOADING_MS};
    // A camel halts too, so a halt says half as much.
    const signsAround =
      countOf(signTimes, around) + countOf(haltTimes, around) / 2;
    const inTown =
      isTraffic(countOf(signTimes, own), own) && isTraffic(signsAround, around);
    return countOf(roadTimes, around) === 0 && !inTown;
  });
};
