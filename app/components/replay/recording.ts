import {standingsAt, type Round} from '@midmar/core';
import {greatest, max} from 'd3-array';
import type {LiveFeed, Trail} from '../../models/feed';
import {cutTo} from '../../redux/slices/trail';
import type {LatLng} from '../../services/map';
import {pathOf} from '../liveRace/drawing';
import {clockOf, type Moment} from '../liveRace/runners';

interface Frame extends Moment {
  /** By camel: the way that it has come. */
  paths: Record<string, LatLng[]>;
}

export interface Recording {
  /** Up to the last movement, so that a round left running has no long, still tail. Zero if nothing moved. */
  durationS: number;
  /** The longest trail. */
  course: LatLng[];
  frameAt: (elapsedS: number) => Frame;
}

const endOf = (trail?: Trail) => trail?.at(-1)?.at(-1);

/** A long round comes in several replies. */
const isWhole = ({standings, trails}: LiveFeed) =>
  standings.every(
    ({camelId, trailLength}) =>
      (endOf(trails[camelId])?.trailIndex ?? -1) + 1 >= trailLength,
  );

/** Null until all of a finished round has loaded. */
export const recordingOf = (
  {camelIds, distanceM}: Pick<Round, 'camelIds' | 'distanceM'>,
  feed: LiveFeed,
): Recording | null => {
  const {status, startedAt, endedAt, trails} = feed;
  if (status !== 'finished' || startedAt === null || !isWhole(feed)) {
    return null;
  }
  const clock = clockOf(startedAt, endedAt);
  const points = Object.fromEntries(
    camelIds.map(camelId => [camelId, trails[camelId]?.flat() ?? []]),
  );
  const moved = Object.values(trails).filter(trail => endOf(trail)?.distanceM);
  const lastMoveAt = max(moved, trail => endOf(trail)?.t) ?? clock.startedAt;

  return {
    durationS: Math.ceil((lastMoveAt - clock.startedAt) / 1000),
    course: pathOf(greatest(moved, trail => endOf(trail)?.distanceM) ?? []),
    frameAt: elapsedS => {
      const at = clock.startedAt + Math.round(elapsedS * 1000);
      const standings = standingsAt(points, {...clock, distanceM}, at);
      const paths = standings.map(({camelId, trailLength, lat, lng}) => {
        const passed = pathOf(cutTo(trails[camelId] ?? [], trailLength));
        const here = lat === null || lng === null ? [] : [{lat, lng}];
        return [camelId, passed.concat(here)] as const;
      });
      return {...clock, at, standings, paths: Object.fromEntries(paths)};
    },
  };
};
