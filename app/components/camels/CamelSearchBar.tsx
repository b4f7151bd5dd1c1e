import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../assets/theme';
import SearchField from '../shared/SearchField';
import CamelFilters from './CamelFilters';

/** The search field and filters that stay above a list of camels. */
const CamelSearchBar = (filters: ComponentProps<typeof CamelFilters>) => {
  const {t} = useTranslation();
  const {query, setQuery} = filters.search;
  return (
    <View style={styles.bar}>
      <SearchField
        label={t('camels.search')}
        value={query}
        onChange={setQuery}
      />
      <CamelFilters {...filters} />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    gap: space.sm,
    paddingTop: space.md,
    paddingBottom: space.xs,
    paddingHorizontal: space.lg,
  },
});

export default CamelSearchBar;
