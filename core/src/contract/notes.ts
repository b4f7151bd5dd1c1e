import * as z from 'zod';
import {id, instant, paragraph, wholeNumber} from '../input/fields.ts';
import {pageQuerySchema} from './paging.ts';

export const MAX_NOTE_LENGTH = 1000;
export const MAX_RATING = 5;

export const noteSchema = z.object({
  id,
  camelId: id,
  ownerId: id,
  raceId: id.nullable(),
  rating: z.int(),
  text: z.string(),
  /** When it was written, which for an offline note is before it arrived. */
  createdAt: instant,
});
export type Note = z.infer<typeof noteSchema>;

export const noteContentSchema = z.object({
  rating: wholeNumber(1, MAX_RATING),
  text: paragraph(MAX_NOTE_LENGTH).optional(),
  raceId: id.nullable().optional(),
});

export const newNoteSchema = noteContentSchema.extend({
  id: id.optional(),
  camelId: id,
});
export type NewNote = z.infer<typeof newNoteSchema>;

export const noteChangesSchema = noteContentSchema.partial();
export type NoteChanges = z.infer<typeof noteChangesSchema>;

export const notesQuerySchema = pageQuerySchema.extend({
  camelId: id.optional(),
});
export type NotesQuery = z.infer<typeof notesQuerySchema>;
