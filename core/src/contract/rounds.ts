import * as z from 'zod';
import {
  distinctIds,
  id,
  idList,
  instant,
  line,
  wholeNumber,
} from '../input/fields.ts';
import {PAGE_SIZE, pageQuerySchema} from './paging.ts';
import {statusSchema} from './races.ts';

export const MIN_ROUND_DISTANCE_M = 100;
export const MAX_ROUND_DISTANCE_M = 20_000;
export const MAX_CAMELS_PER_ROUND = 100;
export const ROUND_TIME_LIMIT_MS = 60 * 60_000;
export const BACKLOG_WAIT_MS = 5 * 60_000;

export const roundSchema = z.object({
  id,
  raceId: id,
  /** The sort key within its race. */
  order: z.int(),
  name: z.string(),
  distanceM: z.int(),
  /** A camel's index here is its lane, which gives it its colour. */
  camelIds: z.array(id),
  status: statusSchema,
  startedAt: instant.nullable(),
  /** When the clock stopped. A live round that has it is waiting for backlogs. */
  endedAt: instant.nullable(),
  createdAt: instant,
});
export type Round = z.infer<typeof roundSchema>;

export const roundDistance = wholeNumber(
  MIN_ROUND_DISTANCE_M,
  MAX_ROUND_DISTANCE_M,
);

export const roundPlanSchema = z.object({
  name: line(80).min(1),
  distanceM: roundDistance,
  camelIds: distinctIds(MAX_CAMELS_PER_ROUND),
  /** Absent in a new round: after the race's last one. */
  order: wholeNumber(0, 10_000).optional(),
});

export const newRoundSchema = roundPlanSchema.extend({
  id: id.optional(),
  raceId: id,
});
export type NewRound = z.infer<typeof newRoundSchema>;

export const roundChangesSchema = roundPlanSchema.partial();
export type RoundChanges = z.infer<typeof roundChangesSchema>;

export const roundEndingSchema = z
  .object({wait: z.boolean().default(false)})
  .prefault({});
export type RoundEnding = z.infer<typeof roundEndingSchema>;

export const roundsQuerySchema = pageQuerySchema.extend({
  raceId: idList(PAGE_SIZE).optional(),
  status: statusSchema.optional(),
});
export type RoundsQuery = z.infer<typeof roundsQuerySchema>;
