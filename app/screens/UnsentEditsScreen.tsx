import CloudCheck from 'lucide-react-native/icons/cloud-check';
import {useTranslation} from 'react-i18next';
import EmptyState from '../components/shared/EmptyState';
import ListBody from '../components/shared/ListBody';
import Notice from '../components/shared/Notice';
import Screen from '../components/shared/Screen';
import SectionTitle from '../components/shared/SectionTitle';
import EditCard from '../components/unsentEdits/EditCard';
import type {QueuedEdit} from '../models/edit';
import {useAppSelector} from '../redux/hooks';
import {selectRefusedEdits, selectUnsentEdits} from '../redux/selectors';

const section = (title: string, edits: readonly QueuedEdit[]) =>
  edits.length > 0 ? [title, ...edits] : [];

const UnsentEditsScreen = () => {
  const {t} = useTranslation();
  const refused = useAppSelector(selectRefusedEdits);
  const waiting = useAppSelector(selectUnsentEdits);

  return (
    <Screen title={t('edits.title')} banner={null}>
      <ListBody
        // It may hold no control, and a keyboard must still scroll it.
        tabIndex={0}
        data={[
          ...section(t('edits.refused'), refused),
          ...section(t('edits.waiting'), waiting),
        ]}
        keyExtractor={item => (typeof item === 'string' ? item : item.editId)}
        renderItem={({item}) =>
          typeof item === 'string' ? (
            <SectionTitle title={item} />
          ) : (
            <EditCard edit={item} />
          )
        }
        ListFooterComponent={
          waiting.length > 0 ? <Notice text={t('edits.waitingBody')} /> : null
        }
        ListEmptyComponent={
          <EmptyState
            icon={CloudCheck}
            title={t('edits.none')}
            body={t('edits.noneBody')}
          />
        }
      />
    </Screen>
  );
};

export default UnsentEditsScreen;
