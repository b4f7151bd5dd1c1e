import {skipToken} from '@reduxjs/toolkit/query';
import {useMemo} from 'react';
import type {MaybeId} from '../../models/records';
import {distinctRuns, selectCachedRuns} from '../selectors/records';
import {
  readsApi,
  type RankingFilter,
  type RunsFilter,
} from '../slices/readsApi';
import {useAppSelector} from './store';
import {usePagedRead, useRead} from './useRead';
import {useServerId} from './useServerId';

// What the server works out from the results. Each is read again when a round finishes.
// With null for its argument, nothing is asked for.

/** Bests and trends. Once seen, it stays readable offline. */
export const useCamelForm = (camelId: MaybeId) =>
  useRead(
    readsApi.useCamelFormQuery(useServerId(camelId)),
    useAppSelector(state => state.records.forms[camelId ?? '']?.form),
  );

/** Newest first. Until the server answers, and offline, the runs that the phone holds. */
export const usePastRuns = (filter: RunsFilter | null) => {
  const {camelId, roundId, distanceM} = filter ?? {};
  const isNewCamel = useServerId(camelId) === skipToken && Boolean(camelId);
  const isWanted = filter !== null && !isNewCamel;
  const query = readsApi.usePastRunsInfiniteQuery(
    isWanted ? {camelId, roundId, distanceM} : skipToken,
  );
  const pages = query.currentData?.pages;
  const cached = useAppSelector(state =>
    isWanted && !pages ? selectCachedRuns(state) : undefined,
  );
  const runs = useMemo(
    () =>
      cached?.filter(
        run =>
          run.camelId === (camelId ?? run.camelId) &&
          run.roundId === (roundId ?? run.roundId) &&
          run.roundDistanceM === (distanceM ?? run.roundDistanceM),
      ) ?? distinctRuns(pages?.flatMap(page => page.runs) ?? []),
    [pages, cached, camelId, roundId, distanceM],
  );
  return usePagedRead(query, runs);
};

/** Fastest first. */
export const useRanking = (filter: RankingFilter | null) => {
  const query = readsApi.useRankingQuery(filter ?? skipToken);
  return useRead(query, query.currentData);
};

/** Shortest first. */
export const useRacedDistances = () => {
  const query = readsApi.useRacedDistancesQuery(undefined);
  return useRead(query, query.currentData);
};

/** The runs in the fix log that no round holds, newest first. */
export const useFoundRuns = (camelId: MaybeId) => {
  const query = readsApi.useFoundRunsQuery(useServerId(camelId));
  return useRead(query, query.currentData);
};
