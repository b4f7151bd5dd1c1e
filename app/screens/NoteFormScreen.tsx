import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import NoteTextField from '../components/noteForm/NoteTextField';
import RaceField from '../components/noteForm/RaceField';
import RatingField from '../components/noteForm/RatingField';
import {useNoteEditor} from '../components/noteForm/useNoteEditor';
import DangerAction from '../components/shared/DangerAction';
import DiscardGuard from '../components/shared/DiscardGuard';
import PinnedFooter from '../components/shared/PinnedFooter';
import Screen from '../components/shared/Screen';
import ScrollBody from '../components/shared/ScrollBody';
import SubmitButton from '../components/shared/SubmitButton';
import type {ScreenProps} from '../navigation/routes';
import {deleteNote} from '../redux/actions/notes';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {selectNote} from '../redux/selectors';
import {useCamelNames} from '../utils/useCamelWords';

const NoteFormScreen = ({
  navigation,
  route: {params},
}: ScreenProps<'NoteForm'>) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const nameOf = useCamelNames();
  const current = useAppSelector(state => selectNote(state, params.noteId));
  // As it was when the form opened, so that only the user's own changes are sent.
  const [note] = useState(current);
  const isDeleted = note !== undefined && !current;
  const {form, submit} = useNoteEditor(params, note, () => navigation.goBack());

  return (
    <Screen
      title={t(note ? 'notes.editTitle' : 'notes.newTitle')}
      subtitle={nameOf(params.camelId)}>
      <ScrollBody>
        <RatingField control={form.control} />
        <NoteTextField control={form.control} />
        <RaceField control={form.control} />
        {note && (
          <DangerAction
            action={t('notes.remove.action')}
            title={t('notes.remove.title')}
            body={t('notes.remove.body')}
            confirmTitle={t('common.delete')}
            onConfirm={async () => {
              await dispatch(deleteNote(note.id));
              navigation.goBack();
            }}
          />
        )}
      </ScrollBody>
      <PinnedFooter>
        <SubmitButton title={t('common.save')} action={submit} />
      </PinnedFooter>
      <DiscardGuard
        active={form.formState.isDirty && !submit.pending && !isDeleted}
      />
    </Screen>
  );
};

export default NoteFormScreen;
