import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {palette, radius, space} from '../../assets/theme';
import type {ChoiceProps} from '../../models/choice';
import Options from './Options';

/** A few short choices that share one line. */
const Segmented = <Value,>({label, ...options}: ChoiceProps<Value>) => {
  // With large text, a long label needs the room that a short one leaves.
  const equal = useWindowDimensions().fontScale <= 1;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      <Options {...options} style={[styles.segment, equal && styles.equal]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: radius.control,
    backgroundColor: palette.well,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 0,
    padding: space.xs,
    borderRadius: radius.control,
  },
  equal: {flexBasis: 0},
});

export default Segmented;
