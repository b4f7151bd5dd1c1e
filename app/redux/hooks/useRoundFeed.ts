import {useEffect} from 'react';
import type {LiveFeed} from '../../models/feed';
import {NO_FEED} from '../slices/feedsSlice';
import {followRound} from '../sync/followRound';
import {useAppDispatch, useAppSelector} from './store';
import {useIsWatched} from './useIsWatched';

/** A round's standings and trails, kept current while the screen is watched. It loads the round and its race too. */
export const useRoundFeed = (roundId: string): LiveFeed => {
  const dispatch = useAppDispatch();
  const isWatched = useIsWatched();

  useEffect(
    () => (isWatched ? dispatch(followRound(roundId)) : undefined),
    [dispatch, roundId, isWatched],
  );

  return useAppSelector(state => state.feeds[roundId] ?? NO_FEED);
};
