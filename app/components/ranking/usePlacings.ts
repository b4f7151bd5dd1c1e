import type {TimeBasis} from '@midmar/core';
import {useMemo} from 'react';
import {useAppSelector} from '../../redux/hooks';
import {selectCamels} from '../../redux/selectors';
import {useCamelSearch} from '../../utils/useCamelSearch';
import {placingsOf} from './placings';
import {useRankingAt} from './useRankingAt';

/** The ranking of the camels that match the filters. */
export const usePlacings = (
  distanceM: number,
  chosen: TimeBasis | undefined,
) => {
  const search = useCamelSearch(useAppSelector(selectCamels));
  const {basis, read, fromStart} = useRankingAt(distanceM, chosen);

  const placings = useMemo(
    () => placingsOf(read.data ?? [], search.matches),
    [read.data, search.matches],
  );
  const timedCount = useMemo(
    () => placingsOf(fromStart ?? [], search.matches).length,
    [fromStart, search.matches],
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
