import {noteContentSchema, type Note} from '@midmar/core';
import type {StackRoutes} from '../../navigation/routes';
import {createNote, updateNote} from '../../redux/actions/notes';
import {useAppDispatch} from '../../redux/hooks';
import {changedFrom} from '../../redux/sync/editInput';
import {useSchemaForm} from '../../utils/useSchemaForm';

export const useNoteEditor = (
  {camelId, raceId}: StackRoutes['NoteForm'],
  note: Note | undefined,
  onSaved: () => void,
) => {
  const dispatch = useAppDispatch();
  return useSchemaForm(
    noteContentSchema,
    note
      ? {rating: note.rating, text: note.text, raceId: note.raceId}
      : {rating: null, text: '', raceId: raceId ?? null},
    async content => {
      await dispatch(
        note
          ? updateNote(note.id, changedFrom(note, content))
          : createNote({...content, camelId}),
      );
      onSaved();
    },
  );
};

export type NoteFieldProps = Pick<
  ReturnType<typeof useNoteEditor>['form'],
  'control'
>;
