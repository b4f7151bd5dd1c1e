import * as z from 'zod';
import {calendarDay, id, instant} from '../input/fields.ts';
import {failsAs} from '../input/problems.ts';
import {BROKE_TOGETHER_MS} from '../measuring/findRuns.ts';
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

const runBreakSchema = z.object({
  camelId: id,
  // The search around a break must stay within years of four digits.
  brokeAt: instant.refine(
    at => at >= '1970' && at < '9999',
    failsAs('not_a_date'),
  ),
});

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

type RunBreak = z.infer<typeof runBreakSchema>;

const areOfDistinctCamels = (runs: RunBreak[]) =>
  new Set(runs.map(run => run.camelId)).size === runs.length;

/** A run's companions may have broken on either side of it. */
const areOfOneBreak = (runs: RunBreak[]) => {
  const times = runs.map(run => Date.parse(run.brokeAt));
  return Math.max(...times) - Math.min(...times) <= 2 * BROKE_TOGETHER_MS;
};

export const runRecoverySchema = trainingRoundSchema.extend({
  runs: z
    .array(runBreakSchema)
    .min(1)
    .max(MAX_CAMELS_PER_ROUND)
    .refine(areOfDistinctCamels, failsAs('repeated'))
    .refine(areOfOneBreak),
  /** Absent: `recoveredDistanceM` of the runs. */
  distanceM: roundDistance.optional(),
});
export type RunRecovery = z.infer<typeof runRecoverySchema>;
