import * as z from 'zod';
import {id, idList} from '../input/fields.ts';

export const MAX_ROUNDS_PER_STATS_QUERY = 10;

/** `elapsed` counts from Start, `running` from the camel's own break. */
export const timeBasisSchema = z.enum(['running', 'elapsed']);
export type TimeBasis = z.infer<typeof timeBasisSchema>;

/** Why a result cannot be trusted as a best time or top speed. */
export const resultMarkSchema = z.enum([
  'no_data',
  'gap',
  'jump',
  'no_fix_at_start',
]);
export type ResultMark = z.infer<typeof resultMarkSchema>;

/** All that is measured of one camel in one round. */
export const runSummarySchema = z.object({
  totalTimeS: z.number(),
  distanceM: z.number(),
  avgSpeedMs: z.number(),
  topSpeedMs: z.number(),
  finished: z.boolean(),
  /** Seconds for each full 500 m. */
  splits: z.array(z.number()),
  /** Indexes of the splits that a gap or a jump touches, whose times are estimates. `splits.length` is the last stretch. */
  gapSplits: z.array(z.int()),
  /** What was covered after the last full split. */
  lastStretch: z.object({distanceM: z.number(), timeS: z.number()}).nullable(),
  marks: z.array(resultMarkSchema),
  /** From the camel's own break over the round's distance. Null if either was not seen. */
  runningTimeS: z.number().nullable(),
  lastKmSpeedMs: z.number().nullable(),
  /** Speed over distance, as `[distanceM, speedMs]`. A third value, true, marks an estimate across a gap or a jump. */
  curve: z.array(z.tuple([z.number(), z.number(), z.literal(true).optional()])),
  /** The thinned trail as an encoded polyline. */
  path: z.string(),
});
export type RunSummary = z.infer<typeof runSummarySchema>;

export const roundStatSchema = z.object({
  roundId: id,
  camelId: id,
  ...runSummarySchema.shape,
  /** Null unless it finished. */
  place: z.int().nullable(),
  /** The times in which it beat all the camel's earlier runs at this distance. */
  newBest: z.array(timeBasisSchema),
});
export type RoundStat = z.infer<typeof roundStatSchema>;

export const statsQuerySchema = z.object({
  roundId: idList(MAX_ROUNDS_PER_STATS_QUERY),
});
export type StatsQuery = z.infer<typeof statsQuerySchema>;

export const exportQuerySchema = z.object({format: z.enum(['csv', 'gpx'])});
export type ExportQuery = z.infer<typeof exportQuerySchema>;
