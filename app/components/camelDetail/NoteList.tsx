import type {Camel} from '@midmar/core';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Star from 'lucide-react-native/icons/star';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormat} from '../../context/FormatContext';
import {useCamelNotes} from '../../redux/hooks';
import EmptyState from '../shared/EmptyState';
import Icon from '../shared/Icon';
import ListBody from '../shared/ListBody';
import Row from '../shared/Row';
import Txt from '../shared/Txt';
import Unloaded from '../shared/Unloaded';
import NoteCard from './NoteCard';

interface NoteListProps {
  camel: Camel;
}

const NoteList = ({camel: {id, averageRating, noteCount}}: NoteListProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {
    data: notes,
    loading,
    failure,
    refetch,
    refreshing,
  } = useCamelNotes(id);
  return (
    <ListBody
      data={notes}
      renderItem={({item}) => <NoteCard note={item} />}
      refreshing={refreshing}
      onRefresh={refetch}
      ListHeaderComponent={
        averageRating === null ? null : (
          <Row accessible wrap gap="md">
            <Icon icon={Star} color="gold" size={32} filled />
            <Txt variant="display" maxFontSizeMultiplier={1}>
              {format.tenths(averageRating)}
            </Txt>
            <View>
              <Txt weight="semiBold">{t('camels.detail.averageRating')}</Txt>
              <Txt variant="detail" color="muted">
                {t('notes.count', {count: noteCount})}
              </Txt>
            </View>
          </Row>
        )
      }
      ListEmptyComponent={
        <Unloaded
          loading={loading && noteCount > 0}
          failure={noteCount > 0 ? failure : null}
          onRetry={refetch}>
          <EmptyState
            icon={NotebookPen}
            title={t('notes.none')}
            body={t('notes.noneBody')}
          />
        </Unloaded>
      }
    />
  );
};

export default NoteList;
