import type {Camel} from '@midmar/core';
import {useEffect, useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  StyleSheet,
  View,
  type FlatList,
  type FlatListProps,
} from 'react-native';
import {space} from '../../assets/theme';
import type {CamelSearch} from '../../utils/useCamelSearch';
import ListBody from '../shared/ListBody';
import SearchField from '../shared/SearchField';
import CamelFilters from './CamelFilters';
import RowSlot from './RowSlot';
import {useIsTyping} from './useIsTyping';
import {ROWS_IN_VIEW, useSlots, type Slot} from './useSlots';

interface SearchableCamelsProps extends Omit<
  FlatListProps<Slot>,
  'data' | 'renderItem'
> {
  search: CamelSearch;
  renderRow: (camel: Camel) => ReactNode;
  withSex?: boolean;
}

/** By position, so that a keystroke refills the rows instead of building new ones. */
const keyOf = (_: Slot, index: number) => String(index);

/** The camels that match, under a search field and filters that stay in view. */
const SearchableCamels = ({
  search,
  renderRow,
  withSex,
  ...list
}: SearchableCamelsProps) => {
  const {t} = useTranslation();
  const scroller = useRef<FlatList<Slot>>(null);
  const isScrolled = useRef(false);
  const {query, filters} = search;
  const [isTyping, setIsTyping] = useIsTyping(query);

  useEffect(() => {
    // Even a scroll that moves nothing costs a layout.
    if (isScrolled.current) {
      scroller.current?.scrollToOffset({offset: 0, animated: false});
    }
  }, [query, filters.ageClass, filters.sex]);

  const onType = (text: string) => {
    setIsTyping(true);
    search.setQuery(text);
  };

  const onScroll: FlatListProps<Slot>['onScroll'] = ({nativeEvent}) => {
    isScrolled.current = nativeEvent.contentOffset.y > 0;
    if (isScrolled.current) {
      setIsTyping(false);
    }
  };

  return (
    <>
      <View style={styles.bar}>
        <SearchField
          label={t('camels.search')}
          value={query}
          onChange={onType}
          onFocus={() => setIsTyping(true)}
        />
        <CamelFilters {...filters} withSex={withSex} />
      </View>
      <ListBody
        ref={scroller}
        data={useSlots(search.matches)}
        keyExtractor={keyOf}
        renderItem={({item}) => <RowSlot>{item && renderRow(item)}</RowSlot>}
        // Each keystroke refills every row that is drawn, so those out of view wait for a pause.
        windowSize={isTyping ? 1 : 3}
        initialNumToRender={ROWS_IN_VIEW}
        onScroll={onScroll}
        contentContainerStyle={styles.rows}
        {...list}
      />
    </>
  );
};

const styles = StyleSheet.create({
  bar: {
    gap: space.sm,
    paddingTop: space.md,
    paddingBottom: space.sm,
    paddingHorizontal: space.lg,
  },
  rows: {paddingTop: space.xs},
});

export default SearchableCamels;
