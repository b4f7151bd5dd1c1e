import * as z from 'zod';
import {calendarDay, id, instant} from '../input/fields.ts';
import {
  MAX_CAMELS_PER_ROUND,
  roundDistance,
  roundPlanSchema,
} from './rounds.ts';

/** A training round comes with a race of its own, of the same name. `id` is the round's. */
const trainingRoundSchema = z.object({
  id: id.optional(),
  name: roundPlanSchema.shape.name,
  date: calendarDay,
});

export const quickRunSchema = trainingRoundSchema.extend({
  distanceM: roundDistance,
  camelIds: roundPlanSchema.shape.camelIds.min(1),
});
export type QuickRun = z.infer<typeof quickRunSchema>;

const runBreakSchema = z.object({camelId: id, brokeAt: instant});

const loggedRunSchema = runBreakSchema.extend({
  endedAt: instant,
  distanceM: z.number(),
  avgSpeedMs: z.number(),
});

/** A run in the fix log that no round fully holds. */
export const foundRunSchema = loggedRunSchema.extend({
  /** The unsaved runs of other camels that broke with it. */
  companions: z.array(loggedRunSchema),
});
export type FoundRun = z.infer<typeof foundRunSchema>;

export const runRecoverySchema = trainingRoundSchema.extend({
  runs: z.array(runBreakSchema).min(1).max(MAX_CAMELS_PER_ROUND),
  /** Absent: `recoveredDistanceM` of the runs. */
  distanceM: roundDistance.optional(),
});
export type RunRecovery = z.infer<typeof runRecoverySchema>;
