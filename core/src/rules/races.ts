import type {Standing} from '../contract/feed.ts';
import type {Race, Status} from '../contract/races.ts';
import type {Round} from '../contract/rounds.ts';

/** Between rounds a race is a draft again. */
export const raceProgressOf = (
  rounds: readonly Status[],
): Pick<Race, 'status' | 'roundCount' | 'finishedRoundCount'> => {
  const roundCount = rounds.length;
  const finishedRoundCount = rounds.filter(
    status => status === 'finished',
  ).length;
  const settled =
    roundCount > 0 && finishedRoundCount === roundCount ? 'finished' : 'draft';
  return {
    status: rounds.includes('live') ? 'live' : settled,
    roundCount,
    finishedRoundCount,
  };
};

type Ordered = Pick<Round, 'order' | 'createdAt'>;

export const byRunningOrder = (a: Ordered, b: Ordered): number =>
  a.order - b.order || Date.parse(a.createdAt) - Date.parse(b.createdAt);

type Placed = Pick<Standing, 'finished' | 'elapsedS' | 'distanceM'>;

/** Finishers by time, then the rest by distance. */
export const byPlace = (a: Placed, b: Placed): number => {
  if (a.finished !== b.finished) {
    return a.finished ? -1 : 1;
  }
  return a.finished ? a.elapsedS - b.elapsedS : b.distanceM - a.distanceM;
};
