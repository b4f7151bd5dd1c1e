import {levelStandings} from '@midmar/core';
import {useEffect, useMemo} from 'react';
import type {LiveFeed} from '../../models/feed';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectRound} from '../../redux/selectors';
import {nudgeRound} from '../../redux/sync/followRound';
import {latestPointsOf} from './drawing';
import {clockOf, msToNextSilence, type Moment} from './runners';

/** The round as of the last reply. It asks again just as a tracker's silence runs out, so "signal lost" waits for no poll. */
export const useMoment = (roundId: string, feed: LiveFeed): Moment | null => {
  const dispatch = useAppDispatch();
  const {startedAt, endedAt, standings, trails, lastUpdateAt: at} = feed;
  const roundDistanceM = useAppSelector(
    state => selectRound(state, roundId)?.distanceM,
  );
  const moment = useMemo(() => {
    if (startedAt === null || at === null || !roundDistanceM) {
      return null;
    }
    const lastStepOf = (camelId: string) =>
      latestPointsOf(trails[camelId] ?? [], 2);
    return {
      ...clockOf(startedAt, endedAt),
      at,
      standings: endedAt
        ? standings
        : levelStandings({standings, lastStepOf, roundDistanceM, now: at}),
    };
  }, [startedAt, endedAt, at, standings, trails, roundDistanceM]);

  useEffect(() => {
    const waitMs = moment ? msToNextSilence(moment) : undefined;
    if (waitMs === undefined) {
      return undefined;
    }
    const timer = setTimeout(() => dispatch(nudgeRound(roundId)), waitMs + 1);
    return () => clearTimeout(timer);
  }, [dispatch, roundId, moment]);

  return moment;
};
