import {Injectable} from '@nestjs/common';
import {
  byPlace,
  MAX_POINTS_PER_REPLY,
  packFeed,
  signalLostAfterS,
  standingOf,
  type FeedQuery,
  type PackedFeed,
  type RoundFeed,
} from '@midmar/core';
import {DataSource} from 'typeorm';
import {Clock} from '../platform/clock.ts';
import {readSnapshot, type Lane, type Snapshot} from './feed-snapshot.ts';
import {RoundDeadlines} from './round-deadlines.ts';

const standingsOf = ({lanes, startedAt, endedAt}: Snapshot, now: number) =>
  lanes
    .flatMap(({camelId, state, reportIntervalS}) =>
      state && startedAt
        ? {
            camelId,
            ...standingOf(
              state,
              {startedAt: startedAt.getTime(), endedAt: endedAt?.getTime()},
              now,
            ),
            signalLostAfterS: signalLostAfterS(reportIntervalS),
          }
        : [],
    )
    .sort(byPlace);

const pointsOf = ({id: roundId, lanes, points}: Snapshot) =>
  points.map(([seq, lane, trailIndex, t, lat, lng, speedMs, distanceM]) => {
    const {camelId, deviceId} = lanes[lane] as Lane;
    return {
      roundId,
      deviceId,
      camelId,
      seq,
      t,
      lat,
      lng,
      speedMs,
      distanceM,
      trailIndex,
    };
  });

const feedOf = (snapshot: Snapshot, now: number) => {
  const points = pointsOf(snapshot);
  const lastSeq = points[MAX_POINTS_PER_REPLY - 1]?.seq ?? snapshot.lastSeq;
  return {
    status: snapshot.status,
    serverTime: new Date(now).toISOString(),
    startedAt: snapshot.startedAt?.toISOString() ?? null,
    endedAt: snapshot.endedAt?.toISOString() ?? null,
    points,
    standings: standingsOf(snapshot, now),
    lastSeq,
    version: snapshot.version,
    more: lastSeq < snapshot.lastSeq,
  };
};

@Injectable()
export class FeedService {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    private readonly deadlines: RoundDeadlines,
  ) {}

  async read(
    ownerId: string,
    id: string,
    query: FeedQuery,
  ): Promise<RoundFeed | PackedFeed> {
    const read = () => readSnapshot(this.database.manager, ownerId, id, query);
    let snapshot = await read();
    const now = this.clock.now();
    if (snapshot.deadlineAt && snapshot.deadlineAt.getTime() <= now) {
      await this.deadlines.settle(ownerId);
      snapshot = await read();
    }
    const feed = feedOf(snapshot, now);
    if (query.packed) {
      const camelIds = snapshot.lanes.map(({camelId}) => camelId);
      return packFeed(feed, camelIds);
    }
    return {
      ...feed,
      points: feed.points.map(point => ({
        ...point,
        t: new Date(point.t).toISOString(),
      })),
    };
  }
}
