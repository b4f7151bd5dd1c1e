import type {TimeBasis} from '@midmar/core';
import {useMemo} from 'react';
import {useAppSelector, useRanking} from '../../redux/hooks';
import {selectCamels} from '../../redux/selectors';
import {useCamelSearch} from '../../utils/useCamelSearch';
import {placingsOf} from './placings';

/** Unless a kind of time is chosen, it ranks by running time where any camel has one. */
export const usePlacings = (
  distanceM: number,
  chosen: TimeBasis | undefined,
) => {
  const search = useCamelSearch(useAppSelector(selectCamels));
  const running = useRanking({distanceM, basis: 'running'});
  const elapsed = useRanking({distanceM, basis: 'elapsed'});
  const basis = chosen ?? (running.data?.length === 0 ? 'elapsed' : 'running');
  const read = {running, elapsed}[basis];

  const placings = useMemo(
    () => placingsOf(read.data ?? [], search.matches),
    [read.data, search.matches],
  );
  const timedCount = useMemo(
    () => placingsOf(elapsed.data ?? [], search.matches).length,
    [elapsed.data, search.matches],
  );

  return {
    search,
    basis,
    read,
    placings,
    /** Some camels have only a time from Start. */
    leavesSomeOut: read.data !== undefined && timedCount > placings.length,
  };
};
