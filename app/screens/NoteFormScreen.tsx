import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import NoteTextField from '../components/noteForm/NoteTextField';
import RaceField from '../components/noteForm/RaceField';
import RatingField from '../components/noteForm/RatingField';
import {useNoteEditor} from '../components/noteForm/useNoteEditor';
import Button from '../components/shared/Button';
import ConfirmSheet from '../components/shared/ConfirmSheet';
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
  // As it was when the form opened, so that only the user's own changes are sent.
  const [note] = useState(
    useAppSelector(state => selectNote(state, params.noteId)),
  );
  const [deleting, setDeleting] = useState(false);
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
          <Button
            kind="quietDanger"
            icon={Trash}
            title={t('notes.remove.action')}
            onPress={() => setDeleting(true)}
          />
        )}
      </ScrollBody>
      <PinnedFooter>
        <SubmitButton title={t('common.save')} action={submit} />
      </PinnedFooter>
      {note && deleting && (
        <ConfirmSheet
          danger
          title={t('notes.remove.title')}
          body={t('notes.remove.body')}
          confirmTitle={t('common.delete')}
          onConfirm={async () => {
            await dispatch(deleteNote(note.id));
            navigation.goBack();
          }}
          onClose={() => setDeleting(false)}
        />
      )}
      <DiscardGuard
        active={form.formState.isDirty && !submit.pending && !deleting}
      />
    </Screen>
  );
};

export default NoteFormScreen;
