import type {Camel} from '@midmar/core';
import {memo, useImperativeHandle, type Ref} from 'react';
import {useCamelSearch} from '../../utils/useCamelSearch';
import CamelRow from './CamelRow';
import NoMatch from './NoMatch';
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

/** Holds the search itself, so that a keystroke redraws nothing else of the screen. */
const StableList = ({ref, camels, ...refresh}: StableListProps) => {
  const search = useCamelSearch(camels);
  useImperativeHandle(ref, () => ({clearSearch: search.clear}));
  return (
    <SearchableCamels
      {...refresh}
      search={search}
      renderRow={camel => <CamelRow camel={camel} />}
      ListEmptyComponent={<NoMatch onClear={search.clear} />}
    />
  );
};

export default memo(StableList);
