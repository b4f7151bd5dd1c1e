import {MAX_NOTE_LENGTH} from '@midmar/core';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {space} from '../../assets/theme';
import {useFormat} from '../../context/FormatContext';
import Card from '../shared/Card';
import FormField from '../shared/FormField';
import Txt from '../shared/Txt';
import type {NoteFieldProps} from './useNoteEditor';

/** Counts past the limit rather than cutting off what was pasted. */
const NoteTextField = ({control}: NoteFieldProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  // In code points, as the limit is.
  const {length} = Array.from(useWatch({control, name: 'text'}) ?? '');
  return (
    <Card style={styles.card}>
      <FormField
        control={control}
        name="text"
        label={t('notes.text')}
        multiline
      />
      <Txt
        variant="caption"
        color={length > MAX_NOTE_LENGTH ? 'red' : 'muted'}
        style={styles.count}>
        {t('notes.length', {
          used: format.number(length),
          limit: format.number(MAX_NOTE_LENGTH),
        })}
      </Txt>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: space.xs},
  count: {alignSelf: 'flex-end'},
});

export default NoteTextField;
