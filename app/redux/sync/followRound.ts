import {
  FEED_GAP_MS,
  FEED_POLL_MS,
  unpackFeed,
  type PackedFeed,
} from '@midmar/core';
import {failureOf} from '../../models/failure';
import {
  feedFailed,
  feedReceived,
  feedsKept,
  NO_FEED,
} from '../slices/feedsSlice';
import {readsApi} from '../slices/readsApi';
import type {AppThunk} from '../store/thunk';
import {ignore} from './background';
import {isGone} from './listing';
import {loadRound} from './loadRaces';
import type {Follower, UserScope} from './userScope';

/** Lanes must be read from the round as it started, and a finish brings its results along. */
const roundAsIn = async (
  scope: UserScope,
  roundId: string,
  {status, endedAt}: PackedFeed,
) => {
  const {rounds, results} = scope.getState().records;
  const held = rounds[roundId];
  const lacksResults = status === 'finished' && !(roundId in results);
  if (held?.status === status && held.endedAt === endedAt && !lacksResults) {
    return held;
  }
  const round = await loadRound(scope, roundId);
  scope.dispatch(readsApi.util.invalidateTags(['results']));
  return round;
};

const createFollower = (scope: UserScope, roundId: string): Follower => {
  let timers: ReturnType<typeof setTimeout>[] = [];
  let isDue = true;
  let isAsking = false;
  let isResting = false;
  let isStopped = false;

  const stop = () => {
    isStopped = true;
    timers.forEach(clearTimeout);
  };

  const ask = async () => {
    const {cursor} = scope.getState().feeds[roundId] ?? NO_FEED;
    const packed = await scope.api.rounds.packedFeed(roundId, cursor);
    const {camelIds} = await roundAsIn(scope, roundId, packed);
    if (isStopped) {
      return;
    }
    scope.dispatch(
      feedReceived({roundId, reply: unpackFeed(packed, camelIds)}),
    );
    if (packed.more) {
      isDue = true;
      isResting = false;
    } else if (packed.status === 'finished') {
      stop();
    }
  };

  const fail = (error: unknown) => {
    if (!isStopped) {
      scope.dispatch(feedFailed({roundId, failure: failureOf(error)}));
    }
    if (isGone(error) || !scope.isCurrent()) {
      stop();
    }
  };

  const askIfDue = () => {
    if (!isDue || isAsking || isResting || isStopped) {
      return;
    }
    isDue = false;
    isAsking = isResting = true;
    timers.forEach(clearTimeout);
    timers = [
      setTimeout(nudge, FEED_POLL_MS),
      setTimeout(() => {
        isResting = false;
        askIfDue();
      }, FEED_GAP_MS),
    ];
    void ask()
      .catch(fail)
      .then(() => {
        isAsking = false;
        askIfDue();
      });
  };

  const nudge = () => {
    isDue = true;
    askIfDue();
  };

  askIfDue();
  return {watchers: 0, nudge, stop};
};

/** Keeps a round's feed current until the returned function is called. All who watch share one poll. */
export const followRound =
  (roundId: string): AppThunk<() => void> =>
  (dispatch, _getState, {scope}) => {
    if (!scope) {
      return ignore;
    }
    const {followers} = scope;
    const follower = followers.get(roundId) ?? createFollower(scope, roundId);
    follower.watchers += 1;
    followers.set(roundId, follower);
    dispatch(feedsKept([...followers.keys()]));
    return () => {
      follower.watchers -= 1;
      if (follower.watchers === 0) {
        follower.stop();
        followers.delete(roundId);
      }
    };
  };

/** Asks for a followed round's feed now rather than at the next poll. */
export const nudgeRound =
  (roundId: string): AppThunk<void> =>
  (_dispatch, _getState, {scope}) =>
    scope?.followers.get(roundId)?.nudge();
