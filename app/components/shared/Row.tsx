import {StyleSheet, View, type ViewProps} from 'react-native';
import {space} from '../../assets/theme';
import {stylesFrom} from '../../utils/stylesFrom';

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
      gaps[gap],
      spread && styles.spread,
      wrap && styles.wrap,
      style,
    ]}
    {...view}
  />
);

const gaps = stylesFrom(space, columnGap => ({columnGap}));

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  spread: {justifyContent: 'space-between'},
  wrap: {flexWrap: 'wrap', rowGap: space.xs},
});

export default Row;
