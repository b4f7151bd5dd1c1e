import type {Standing} from '../contract/feed.ts';
import {byPlace} from '../rules/races.ts';
import {secondsBetween} from './fix.ts';
import type {TrailPoint} from './trail.ts';

/** Over a longer step, the last speed says too little of where the camel is now. */
const LONGEST_STEP_S = 5.5;
const LATEST_REPORT_S = 2;

interface Field {
  standings: readonly Standing[];
  lastStepOf: (camelId: string) => readonly TrailPoint[];
  roundDistanceM: number;
  now: number;
}

/** Since when, and for how long at most, a camel can be taken to have kept its speed. */
const leewayOf = (standing: Standing, {lastStepOf, now}: Field) => {
  const [before, last] = lastStepOf(standing.camelId);
  if (standing.finished || !before || !last) {
    return null;
  }
  const stepS = secondsBetween(before.t, last.t);
  const isCurrent =
    last.trailIndex === standing.trailLength - 1 &&
    secondsBetween(last.t, now) <= standing.signalLostAfterS;
  return isCurrent && stepS <= LONGEST_STEP_S
    ? {since: last.t, mostS: stepS + LATEST_REPORT_S}
    : null;
};

/** Only a fix takes a camel over the line. */
const shortOfLine = (standing: Standing, lineM: number): Standing =>
  standing.finished
    ? standing
    : {...standing, distanceM: Math.min(standing.distanceM, lineM - 1)};

/**
 * Trackers report in turn, so whichever spoke last would seem to gain a report's worth of metres.
 * This carries each running camel on at its speed to the time of the field's newest fix, leader first.
 */
export const levelStandings = (field: Field): Standing[] => {
  const camels = field.standings.map(standing => ({
    standing,
    leeway: leewayOf(standing, field),
  }));
  const newest = Math.max(...camels.map(({leeway}) => leeway?.since ?? 0));
  const until = Math.min(newest, field.now);
  return camels
    .map(({standing, leeway}) => {
      const carriedS = leeway
        ? Math.min(secondsBetween(leeway.since, until), leeway.mostS)
        : 0;
      const carriedM = standing.speedMs * Math.max(0, carriedS);
      return {...standing, distanceM: standing.distanceM + carriedM};
    })
    .sort(byPlace)
    .map(standing => shortOfLine(standing, field.roundDistanceM));
};
