import type {TimeBasis} from '@midmar/core';
import {useRanking} from '../../redux/hooks';

/** Unless a kind of time is chosen, it ranks by running time where any camel has one. */
export const useRankingAt = (
  distanceM: number | undefined,
  chosen?: TimeBasis,
) => {
  const filterOf = (basis: TimeBasis) =>
    distanceM ? {distanceM, basis} : null;
  const running = useRanking(filterOf('running'));
  const elapsed = useRanking(filterOf('elapsed'));
  const basis = chosen ?? (running.data?.length === 0 ? 'elapsed' : 'running');
  return {basis, read: {running, elapsed}[basis], fromStart: elapsed.data};
};

export type Ranking = ReturnType<typeof useRankingAt>;
