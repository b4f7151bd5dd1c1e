import type {Camel} from '@midmar/core';
import SearchX from 'lucide-react-native/icons/search-x';
import {memo, useImperativeHandle, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import type {ListRenderItem} from 'react-native';
import {useCamelSearch} from '../../utils/useCamelSearch';
import Button from '../shared/Button';
import EmptyState from '../shared/EmptyState';
import CamelRow from './CamelRow';
import SearchableCamels from './SearchableCamels';

export interface StableListHandle {
  clearSearch: () => void;
}

interface StableListProps {
  ref: Ref<StableListHandle>;
  camels: readonly Camel[];
  refreshing: boolean;
  onRefresh: () => void;
}

const renderCamel: ListRenderItem<Camel> = ({item}) => (
  <CamelRow camel={item} />
);

/** Holds the search itself, so that a keystroke redraws nothing else of the screen. */
const StableList = ({ref, camels, ...refresh}: StableListProps) => {
  const {t} = useTranslation();
  const search = useCamelSearch(camels);
  useImperativeHandle(ref, () => ({clearSearch: search.clear}));
  return (
    <SearchableCamels
      {...refresh}
      search={search}
      renderItem={renderCamel}
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          title={t('camels.noMatch.title')}
          body={t('camels.noMatch.body')}>
          <Button
            kind="outline"
            title={t('camels.noMatch.action')}
            onPress={search.clear}
          />
        </EmptyState>
      }
    />
  );
};

export default memo(StableList);
