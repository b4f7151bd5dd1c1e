import type {Note} from '@midmar/core';
import type {NoteEntity} from './note.entity.ts';

export const toNote = (note: NoteEntity): Note => ({
  id: note.id,
  camelId: note.camelId,
  ownerId: note.ownerId,
  raceId: note.raceId,
  rating: note.rating,
  text: note.text,
  createdAt: note.createdAt.toISOString(),
});
