import type {Ref} from 'react';
import {FlatList, type FlatListProps} from 'react-native';
import {useBodyStyle} from '../../utils/useBodyStyle';

/** A screen's body for a list of any length: it draws only the rows near the view. */
const ListBody = <Item,>({
  contentContainerStyle,
  ...list
}: FlatListProps<Item> & {ref?: Ref<FlatList<Item>>}) => (
  <FlatList
    keyboardShouldPersistTaps="handled"
    initialNumToRender={8}
    windowSize={5}
    contentContainerStyle={[useBodyStyle(), contentContainerStyle]}
    {...list}
  />
);

export default ListBody;
