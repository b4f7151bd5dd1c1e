import {StyleSheet, View} from 'react-native';
import {palette, radius, space} from '../../assets/theme';
import type {ChoiceProps} from '../../models/choice';
import Options from './Options';

/** A few short choices that share one line. */
const Segmented = <Value,>({label, ...options}: ChoiceProps<Value>) => (
  <View role="radiogroup" aria-label={label} style={styles.track}>
    <Options {...options} style={styles.segment} />
  </View>
);

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: radius.control,
    backgroundColor: palette.well,
  },
  segment: {
    flex: 1,
    minWidth: 0,
    padding: space.xs,
    borderRadius: radius.control,
  },
});

export default Segmented;
