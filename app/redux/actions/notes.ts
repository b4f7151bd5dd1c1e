import {newNoteSchema, noteChangesSchema} from '@midmar/core';
import uuid from 'react-native-uuid';
import type {input} from 'zod';
import {selectCamel, selectNote} from '../selectors';
import type {RootState} from '../store/state';
import {changedFrom, checked, existing} from '../sync/editInput';
import {queueEdit} from '../sync/editQueue';

// All of these are queued: they work offline, and resolve with the note's id once stored on the phone.

const about = (state: RootState, {camelId}: {camelId: string}) => ({
  camelId,
  label: selectCamel(state, camelId)?.name ?? '',
});

export const createNote = (note: input<typeof newNoteSchema>) =>
  queueEdit(state => {
    const {id = uuid.v4(), ...content} = checked(newNoteSchema, note);
    return {kind: 'createNote', id, content, ...about(state, content)};
  });

/** Sends only the fields that differ from the note as it is shown. */
export const updateNote = (
  id: string,
  changes: input<typeof noteChangesSchema>,
) =>
  queueEdit(state => {
    const note = existing(selectNote(state, id));
    const content = changedFrom(note, checked(noteChangesSchema, changes));
    return {kind: 'updateNote', id, content, ...about(state, note)};
  });

export const deleteNote = (id: string) =>
  queueEdit(state => {
    const note = existing(selectNote(state, id));
    return {kind: 'deleteNote', id, ...about(state, note)};
  });
