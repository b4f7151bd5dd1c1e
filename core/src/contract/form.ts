import * as z from 'zod';
import {id, instant} from '../input/fields.ts';
import {pageQuerySchema} from './paging.ts';
import {raceKindSchema} from './races.ts';
import {roundStatSchema, timeBasisSchema} from './results.ts';
import {roundDistance} from './rounds.ts';

/** A result with the round and race that it comes from. */
export const pastRunSchema = roundStatSchema.extend({
  raceId: id,
  raceName: z.string(),
  raceKind: raceKindSchema,
  roundName: z.string(),
  roundDistanceM: z.int(),
  startedAt: instant,
});
export type PastRun = z.infer<typeof pastRunSchema>;

export const runsQuerySchema = pageQuerySchema.extend({
  camelId: id.optional(),
  roundId: id.optional(),
  distanceM: roundDistance.optional(),
});
export type RunsQuery = z.infer<typeof runsQuerySchema>;

/** A finished, unmarked run. */
const timedRunSchema = z.object({
  roundId: id,
  startedAt: instant,
  timeS: z.number(),
});
export type TimedRun = z.infer<typeof timedRunSchema>;

const timesSchema = z.object({
  best: timedRunSchema.nullable(),
  /** The latest timed runs, oldest first. */
  trend: z.array(timedRunSchema),
});

const distanceFormSchema = z.object({
  distanceM: z.int(),
  runCount: z.int(),
  lastRunAt: instant,
  /** Of the latest timed run. */
  lastKmSpeedMs: z.number().nullable(),
  running: timesSchema,
  elapsed: timesSchema,
});
export type DistanceForm = z.infer<typeof distanceFormSchema>;

export const camelFormSchema = z.object({
  camelId: id,
  topSpeedMs: z.number().nullable(),
  lastRunAt: instant.nullable(),
  /** Shortest first. */
  distances: z.array(distanceFormSchema),
});
export type CamelForm = z.infer<typeof camelFormSchema>;

export const rankingQuerySchema = z.object({
  distanceM: roundDistance,
  basis: timeBasisSchema.default('running'),
});
export type RankingQuery = z.infer<typeof rankingQuerySchema>;

export const rankedCamelSchema = z.object({
  camelId: id,
  best: timedRunSchema,
  latest: timedRunSchema,
  lastKmSpeedMs: z.number().nullable(),
  runCount: z.int(),
  /** At any distance. */
  lastRunAt: instant,
});
export type RankedCamel = z.infer<typeof rankedCamelSchema>;

export const racedDistanceSchema = z.object({
  distanceM: z.int(),
  runCount: z.int(),
});
export type RacedDistance = z.infer<typeof racedDistanceSchema>;
