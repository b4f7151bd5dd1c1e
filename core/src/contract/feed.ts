import * as z from 'zod';
import {counter, flag, id, instant} from '../input/fields.ts';
import {statusSchema} from './races.ts';

export const MAX_POINTS_PER_REPLY = 5000;
/** A phone on a live round asks this often, nudged or not. */
export const FEED_POLL_MS = 2000;
/** 35 trackers report far more often than a screen is worth redrawing. */
export const FEED_GAP_MS = 300;

export const positionPointSchema = z.object({
  roundId: id,
  deviceId: id,
  camelId: id,
  t: instant,
  lat: z.number(),
  lng: z.number(),
  speedMs: z.number(),
  seq: z.int(),
  /** Distance covered at this point. */
  distanceM: z.number(),
  /** Its place in the camel's trail. After a late fix, a point with a higher `seq` retakes a place. */
  trailIndex: z.int(),
});
export type PositionPoint = z.infer<typeof positionPointSchema>;

export const standingSchema = z.object({
  camelId: id,
  distanceM: z.number(),
  speedMs: z.number(),
  avgSpeedMs: z.number(),
  /** From Start to the camel's finish, to the stopped clock, or else to `serverTime`. */
  elapsedS: z.number(),
  /** The time of the newest fix heard, counted or not. */
  lastHeardAt: instant.nullable(),
  finished: z.boolean(),
  /** The silence after which this camel shows "signal lost". */
  signalLostAfterS: z.number(),
  /** Points from this `trailIndex` on no longer belong to the trail. */
  trailLength: z.int(),
  /** Where to draw the camel, also before it has moved. */
  lat: z.number().nullable(),
  lng: z.number().nullable(),
});
export type Standing = z.infer<typeof standingSchema>;

export const roundFeedSchema = z.object({
  status: statusSchema,
  serverTime: instant,
  startedAt: instant.nullable(),
  endedAt: instant.nullable(),
  /** In `seq` order. */
  points: z.array(positionPointSchema),
  /** Leader first. */
  standings: z.array(standingSchema),
  /** The `afterSeq` of the next request. */
  lastSeq: z.int(),
  /** The `afterVersion` of the next request. */
  version: z.int(),
  /** More points are waiting: ask again at once. */
  more: z.boolean(),
});
export type RoundFeed = z.infer<typeof roundFeedSchema>;

export const feedQuerySchema = z.object({
  afterSeq: z
    .preprocess(
      (seq?: number | string) => (seq === '' ? undefined : seq),
      counter.default(0),
    )
    .default(0),
  /** Leaves out the standings that no fix has changed since this version. */
  afterVersion: counter.optional(),
  /** Answers with a `PackedFeed`. */
  packed: flag,
});
export type FeedQuery = z.infer<typeof feedQuerySchema>;
