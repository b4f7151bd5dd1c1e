import * as z from 'zod';
import {calendarDay, id, instant, line} from '../input/fields.ts';
import {pageQuerySchema} from './paging.ts';

export const statusSchema = z.enum(['draft', 'live', 'finished']);
export type Status = z.infer<typeof statusSchema>;

export const raceKindSchema = z.enum(['race', 'training']);
export type RaceKind = z.infer<typeof raceKindSchema>;

export const raceSchema = z.object({
  id,
  ownerId: id,
  name: z.string(),
  date: calendarDay,
  track: z.string(),
  kind: raceKindSchema,
  status: statusSchema,
  roundCount: z.int(),
  finishedRoundCount: z.int(),
  createdAt: instant,
});
export type Race = z.infer<typeof raceSchema>;

export const raceDetailsSchema = z.object({
  name: line(80).min(1),
  date: calendarDay,
  track: line(80).optional(),
  kind: raceKindSchema.optional(),
});

export const newRaceSchema = raceDetailsSchema.extend({id: id.optional()});
export type NewRace = z.infer<typeof newRaceSchema>;

export const raceChangesSchema = raceDetailsSchema.partial();
export type RaceChanges = z.infer<typeof raceChangesSchema>;

export const racesQuerySchema = pageQuerySchema.extend({
  kind: raceKindSchema.optional(),
});
export type RacesQuery = z.infer<typeof racesQuerySchema>;
