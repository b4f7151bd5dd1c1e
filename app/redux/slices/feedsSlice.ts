import {
  byPlace,
  standingAt,
  type Standing,
  type UnpackedFeed,
} from '@midmar/core';
import {createAction, type Reducer} from '@reduxjs/toolkit';
import {group} from 'd3-array';
import type {Failure} from '../../models/failure';
import type {LiveFeed} from '../../models/feed';
import type {Table} from '../../models/records';
import {cutTo, withPoints} from './trail';

interface HeldFeed extends LiveFeed {
  cursor: {afterSeq: number; afterVersion?: number};
}

export const NO_FEED: HeldFeed = {
  status: null,
  startedAt: null,
  endedAt: null,
  standings: [],
  trails: {},
  lastUpdateAt: null,
  failure: null,
  cursor: {afterSeq: 0},
};

export const feedReceived = createAction<{
  roundId: string;
  reply: UnpackedFeed;
}>('feeds/received');
export const feedFailed = createAction<{roundId: string; failure: Failure}>(
  'feeds/failed',
);
/** Frees the trails of all other rounds. */
export const feedsKept = createAction<string[]>('feeds/kept');

/** The server leaves out a standing that no fix has changed, but its clock runs on. */
const runOn = (standing: Standing, reply: UnpackedFeed): Standing => {
  const {startedAt, endedAt, serverTime} = reply;
  const clock = {
    startedAt: Date.parse(startedAt ?? serverTime),
    endedAt: endedAt === null ? null : Date.parse(endedAt),
  };
  return standingAt(standing, clock, Date.parse(serverTime));
};

const withReply = (feed: HeldFeed, reply: UnpackedFeed): HeldFeed => {
  const fresh = new Set(reply.standings.map(standing => standing.camelId));
  const standings = feed.standings
    .filter(standing => !fresh.has(standing.camelId))
    .map(standing => runOn(standing, reply))
    .concat(reply.standings)
    .sort(byPlace);

  const points = group(reply.points, point => point.camelId);
  const changedTrails = standings.flatMap(({camelId, trailLength}) => {
    const held = feed.trails[camelId] ?? [];
    const trail = cutTo(
      withPoints(held, points.get(camelId) ?? []),
      trailLength,
    );
    return trail === held ? [] : [[camelId, trail] as const];
  });

  return {
    status: reply.status,
    startedAt: reply.startedAt,
    endedAt: reply.endedAt,
    standings,
    trails:
      changedTrails.length > 0
        ? {...feed.trails, ...Object.fromEntries(changedTrails)}
        : feed.trails,
    lastUpdateAt: Date.parse(reply.serverTime),
    failure: null,
    cursor: {
      afterSeq: reply.lastSeq,
      // A draft has no standings yet, so none of them may be left out later.
      afterVersion: reply.status === 'draft' ? undefined : reply.version,
    },
  };
};

/** Written without Immer, which would visit and freeze every point. */
export const feedsReducer: Reducer<Table<HeldFeed>> = (feeds = {}, action) => {
  if (feedReceived.match(action)) {
    const {roundId, reply} = action.payload;
    return {...feeds, [roundId]: withReply(feeds[roundId] ?? NO_FEED, reply)};
  }
  if (feedFailed.match(action)) {
    const {roundId, failure} = action.payload;
    return {...feeds, [roundId]: {...(feeds[roundId] ?? NO_FEED), failure}};
  }
  if (feedsKept.match(action)) {
    return Object.fromEntries(
      Object.entries(feeds).filter(([id]) => action.payload.includes(id)),
    );
  }
  return feeds;
};
