import {levelStandings} from '@midmar/core';
import {useEffect, useMemo} from 'react';
import type {LiveFeed} from '../../models/feed';
import {useAppDispatch} from '../../redux/hooks';
import {nudgeRound} from '../../redux/sync/followRound';
import {latestPointsOf} from './drawing';
import {clockOf, msToNextSilence, type Moment} from './runners';

/** At one fix a second, more than levelling ever looks back. */
const LEVELLING_POINTS = 8;

/** The round as of the last reply. It asks again just as a tracker's silence runs out, so "signal lost" waits for no poll. */
export const useMoment = (roundId: string, feed: LiveFeed): Moment | null => {
  const dispatch = useAppDispatch();
  const {startedAt, endedAt, standings, trails, lastUpdateAt: at} = feed;
  const moment = useMemo(
    () =>
      startedAt === null || at === null
        ? null
        : {
            ...clockOf(startedAt, endedAt),
            at,
            standings: levelStandings(
              standings,
              camelId =>
                latestPointsOf(trails[camelId] ?? [], LEVELLING_POINTS),
              at,
            ),
          },
    [startedAt, endedAt, at, standings, trails],
  );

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
