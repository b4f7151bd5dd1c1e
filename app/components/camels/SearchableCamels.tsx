import type {Camel} from '@midmar/core';
import {useDeferredValue, useEffect, useRef, useState} from 'react';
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

interface SearchableCamelsProps extends Omit<FlatListProps<Camel>, 'data'> {
  search: CamelSearch;
  withSex?: boolean;
}

/** By position, so that a keystroke refills the rows instead of building new ones. */
const slotOf = (_: Camel, index: number) => String(index);

const ROWS_IN_VIEW = 6;

/** The rows in view change first, and those below them a moment later. */
const useTopFirst = (camels: Camel[]) => {
  const earlier = useDeferredValue(camels);
  return earlier === camels
    ? camels
    : camels
        .slice(0, ROWS_IN_VIEW)
        .concat(earlier.slice(ROWS_IN_VIEW, camels.length));
};

/** The camels that match, under a search field and filters that stay in view. */
const SearchableCamels = ({
  search,
  withSex,
  ...list
}: SearchableCamelsProps) => {
  const {t} = useTranslation();
  const scroller = useRef<FlatList<Camel>>(null);
  const isScrolled = useRef(false);
  const {query, filters} = search;
  const [isTyping, setIsTyping] = useState(false);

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

  const onScroll: FlatListProps<Camel>['onScroll'] = ({nativeEvent}) => {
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
        data={useTopFirst(search.matches)}
        keyExtractor={slotOf}
        // Each keystroke refills every row that is drawn, so those out of view wait for a scroll.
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
