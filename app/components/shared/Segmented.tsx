import {StyleSheet, View} from 'react-native';
import {palette, radius, space} from '../../assets/theme';
import type {ChoiceProps} from '../../models/choice';
import {useIsCramped} from '../../utils/useIsCramped';
import Options from './Options';

/** A few short choices that share one line. */
const Segmented = <Value,>({label, ...options}: ChoiceProps<Value>) => {
  const cramped = useIsCramped();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      <Options
        {...options}
        style={[styles.segment, !cramped && styles.equal]}
      />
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
