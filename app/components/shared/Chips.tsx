import {ScrollView, StyleSheet, View} from 'react-native';
import {palette, radius, space} from '../../assets/theme';
import type {ChoiceProps} from '../../models/choice';
import Options from './Options';

interface ChipsProps<Value> extends ChoiceProps<Value> {
  /** Takes more lines instead of scrolling sideways. */
  wrap?: boolean;
}

/** More choices than a `Segmented` has room for. */
const Chips = <Value,>({label, wrap, ...options}: ChipsProps<Value>) => {
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.line, wrap ? styles.wrapped : styles.inset]}>
      <Options {...options} style={styles.chip} />
    </View>
  );
  return wrap ? (
    chips
  ) : (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}>
      {chips}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  // Runs through the margin, so that a cut-off chip shows that there are more.
  scroller: {flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg},
  inset: {paddingHorizontal: space.lg},
  line: {flexDirection: 'row', gap: space.sm},
  wrapped: {flexWrap: 'wrap'},
  chip: {
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
    backgroundColor: palette.well,
  },
});

export default Chips;
