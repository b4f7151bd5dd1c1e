import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {space} from '../../assets/theme';
import {useProblemText} from '../../utils/useSchemaForm';
import Card from '../shared/Card';
import Stars from '../shared/Stars';
import Txt from '../shared/Txt';
import type {NoteFieldProps} from './useNoteEditor';

const RatingField = ({control}: NoteFieldProps) => {
  const {t} = useTranslation();
  const {
    field: {value, onChange},
    fieldState,
  } = useController({control, name: 'rating'});
  const problem = useProblemText(t('edits.fields.rating'), fieldState.error);
  const count = Number(value);
  return (
    <Card style={styles.card}>
      <Txt variant="heading">{t('edits.fields.rating')}</Txt>
      <Stars rating={count} size={38} onChange={onChange} />
      <Txt
        variant="detail"
        color={problem ? 'red' : 'muted'}
        role={problem ? 'alert' : undefined}>
        {problem ??
          (count > 0 ? t('notes.stars', {count}) : t('notes.tapToRate'))}
      </Txt>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {alignItems: 'center', gap: space.xs},
});

export default RatingField;
