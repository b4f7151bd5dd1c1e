import {StyleSheet, View, type ViewProps} from 'react-native';
import {space} from '../../assets/theme';

interface RowProps extends ViewProps {
  gap?: keyof typeof space;
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
  /** Goes on to a new line when the screen is narrow or the text is large. */
  wrap?: boolean;
}

const Row = ({gap = 'sm', spread, wrap, style, ...view}: RowProps) => (
  <View
    style={[
      styles.row,
      {columnGap: space[gap]},
      spread && styles.spread,
      wrap && styles.wrap,
      style,
    ]}
    {...view}
  />
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  spread: {justifyContent: 'space-between'},
  wrap: {flexWrap: 'wrap', rowGap: space.xs},
});

export default Row;
