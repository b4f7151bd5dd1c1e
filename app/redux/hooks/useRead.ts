import type {SerializedError} from '@reduxjs/toolkit';
import {useCallback, useEffect, useState} from 'react';
import type {Failure} from '../../models/failure';
import type {PagedRead, Read} from '../../models/read';
import {selectIsOffline} from '../selectors';
import {useAppSelector} from './store';
import {useIsWatched} from './useIsWatched';

interface Query {
  currentData?: unknown;
  error?: Failure | SerializedError;
  isUninitialized: boolean;
  refetch: () => PromiseLike<unknown>;
}

interface PagedQuery extends Query {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => PromiseLike<unknown>;
}

export interface ReadOptions {
  /** Asks again this often while the screen is watched and the phone is online. */
  pollMs?: number;
  /** The data cannot change any more. */
  isFinal?: boolean;
}

const isEmpty = (data: unknown) =>
  data === undefined || (Array.isArray(data) && data.length === 0);

/** Gives a query the shape that screens use, and asks again on focus, on return to the app and on reconnecting. */
export const useRead = <T>(
  {currentData, error, isUninitialized: isSkipped, refetch: ask}: Query,
  data: T,
  {pollMs, isFinal = false}: ReadOptions = {},
): Read<T> => {
  const isOffline = useAppSelector(selectIsOffline);
  const isKeptFresh = useIsWatched() && !isOffline && !isSkipped && !isFinal;
  const [refreshing, setRefreshing] = useState(false);

  useEffect(() => {
    if (isKeptFresh) {
      void ask();
    }
  }, [isKeptFresh, ask]);

  useEffect(() => {
    if (isKeptFresh && pollMs) {
      const timer = setInterval(() => void ask(), pollMs);
      return () => clearInterval(timer);
    }
    return undefined;
  }, [isKeptFresh, pollMs, ask]);

  const refetch = useCallback(() => {
    if (!isSkipped) {
      setRefreshing(true);
      void ask().then(() => setRefreshing(false));
    }
  }, [isSkipped, ask]);

  // Every read turns what it throws into a `Failure`.
  const failure = (error as Failure | undefined) ?? null;
  const isAnswered = isSkipped || currentData !== undefined || failure !== null;
  return {
    data,
    loading: !isAnswered && isEmpty(data),
    failure,
    refetch,
    refreshing,
  };
};

export const usePagedRead = <T>(query: PagedQuery, data: T[]): PagedRead<T> => {
  const {hasNextPage, isFetching, isFetchingNextPage, fetchNextPage, refetch} =
    query;
  const loadMore = useCallback(() => {
    if (hasNextPage && !isFetchingNextPage) {
      // A page asked for during a refresh would be dropped, so it waits for that one.
      void (isFetching ? refetch().then(fetchNextPage) : fetchNextPage());
    }
  }, [hasNextPage, isFetching, isFetchingNextPage, fetchNextPage, refetch]);
  return {
    ...useRead(query, data),
    hasMore: hasNextPage,
    loadingMore: isFetchingNextPage,
    loadMore,
  };
};
