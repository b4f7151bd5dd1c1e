import type {Ref} from 'react';
import {FlatList, StyleSheet, View, type FlatListProps} from 'react-native';
import {space} from '../../assets/theme';
import {useBodyStyle} from '../../utils/useBodyStyle';

/** In place of `gap`: a list whose window ends in a gap finds no row there, and draws them all. */
const Separator = () => <View style={styles.separator} />;

/** A screen's body for a list of any length: it draws only the rows near the view. */
const ListBody = <Item,>({
  contentContainerStyle,
  ...list
}: FlatListProps<Item> & {ref?: Ref<FlatList<Item>>}) => (
  <FlatList
    keyboardShouldPersistTaps="handled"
    initialNumToRender={8}
    windowSize={5}
    ItemSeparatorComponent={Separator}
    ListHeaderComponentStyle={styles.header}
    ListFooterComponentStyle={styles.footer}
    contentContainerStyle={[useBodyStyle(), contentContainerStyle]}
    {...list}
  />
);

const styles = StyleSheet.create({
  separator: {height: space.md},
  header: {marginBottom: space.md},
  footer: {marginTop: space.md},
});

export default ListBody;
