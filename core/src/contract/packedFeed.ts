import type {PositionPoint, RoundFeed, Standing} from './feed.ts';

type PackedPoint = [
  lane: number,
  trailIndex: number,
  ageMs: number,
  lat: number,
  lng: number,
  speedMs: number,
  distanceM: number,
];

type PackedStanding = [
  lane: number,
  distanceM: number,
  speedMs: number,
  avgSpeedMs: number,
  elapsedS: number,
  silenceMs: number | null,
  finished: boolean,
  signalLostAfterS: number,
  trailLength: number,
  lat: number | null,
  lng: number | null,
];

type FeedOf<P, S> = Omit<RoundFeed, 'points' | 'standings'> & {
  points: P[];
  standings: S[];
};

/** The feed for a thin connection: lanes for ids, ages for times, rows for objects. */
export type PackedFeed = FeedOf<PackedPoint, PackedStanding>;

/** A point as the app holds it, with `t` in epoch milliseconds. */
export type FeedPoint = Pick<
  PositionPoint,
  'camelId' | 'trailIndex' | 'lat' | 'lng' | 'speedMs' | 'distanceM'
> & {t: number};
export type UnpackedFeed = FeedOf<FeedPoint, Standing>;

const hundredths = (value: number) => Math.round(value * 100) / 100;
const degrees = (value: number) => Math.round(value * 1e6) / 1e6;

export const packFeed = (
  feed: UnpackedFeed,
  camelIds: readonly string[],
): PackedFeed => {
  const now = Date.parse(feed.serverTime);
  return {
    ...feed,
    points: feed.points.map(point => [
      camelIds.indexOf(point.camelId),
      point.trailIndex,
      Math.round(now - point.t),
      degrees(point.lat),
      degrees(point.lng),
      hundredths(point.speedMs),
      hundredths(point.distanceM),
    ]),
    standings: feed.standings.map(standing => [
      camelIds.indexOf(standing.camelId),
      hundredths(standing.distanceM),
      hundredths(standing.speedMs),
      hundredths(standing.avgSpeedMs),
      // Rounded here and again on screen, a finish could differ from its result.
      standing.finished ? standing.elapsedS : hundredths(standing.elapsedS),
      standing.lastHeardAt === null
        ? null
        : now - Date.parse(standing.lastHeardAt),
      standing.finished,
      standing.signalLostAfterS,
      standing.trailLength,
      standing.lat === null ? null : degrees(standing.lat),
      standing.lng === null ? null : degrees(standing.lng),
    ]),
  };
};

/** `camelIds` are the started round's, which never change. */
export const unpackFeed = (
  feed: PackedFeed,
  camelIds: readonly string[],
): UnpackedFeed => {
  const now = Date.parse(feed.serverTime);
  const camelIn = (lane: number) => {
    const camelId = camelIds[lane];
    if (camelId === undefined) {
      throw new RangeError(`The round has no lane ${lane}`);
    }
    return camelId;
  };
  return {
    ...feed,
    points: feed.points.map(
      ([lane, trailIndex, ageMs, lat, lng, speedMs, distanceM]) => ({
        camelId: camelIn(lane),
        trailIndex,
        t: now - ageMs,
        lat,
        lng,
        speedMs,
        distanceM,
      }),
    ),
    standings: feed.standings.map(
      ([
        lane,
        distanceM,
        speedMs,
        avgSpeedMs,
        elapsedS,
        silenceMs,
        finished,
        signalLostAfterS,
        trailLength,
        lat,
        lng,
      ]) => ({
        camelId: camelIn(lane),
        distanceM,
        speedMs,
        avgSpeedMs,
        elapsedS,
        lastHeardAt:
          silenceMs === null ? null : new Date(now - silenceMs).toISOString(),
        finished,
        signalLostAfterS,
        trailLength,
        lat,
        lng,
      }),
    ),
  };
};
