import type {Note} from '@midmar/core';
import {useNavigation} from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {space} from '../../assets/theme';
import {useFormat} from '../../context/FormatContext';
import {embedIn} from '../../utils/embedIn';
import {useLinkedRace} from '../noteForm/useLinkedRace';
import Card from '../shared/Card';
import Icon from '../shared/Icon';
import Pill from '../shared/Pill';
import Row from '../shared/Row';
import Stars from '../shared/Stars';
import Txt from '../shared/Txt';
import UnsentMark from '../shared/UnsentMark';

interface NoteCardProps {
  note: Note;
}

const NoteCard = ({
  note: {id, camelId, raceId, rating, text, createdAt},
}: NoteCardProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const race = useLinkedRace(raceId);
  return (
    <Card
      onPress={() => navigation.navigate('NoteForm', {camelId, noteId: id})}
      style={styles.card}>
      <Row spread wrap>
        <Stars rating={rating} />
        <UnsentMark id={id} />
        <Row style={styles.date}>
          <Txt variant="detail" color="muted">
            {format.date(createdAt)}
          </Txt>
          <Icon icon={Pencil} color="muted" size={16} />
        </Row>
      </Row>
      {text !== '' && <Txt>{embedIn(format.language, text)}</Txt>}
      {raceId && (
        <Row>
          <Pill
            tone="good"
            icon={Flag}
            text={race?.name ?? t('notes.race.linked')}
          />
        </Row>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: space.sm},
  date: {marginStart: 'auto'},
});

export default memo(NoteCard);
