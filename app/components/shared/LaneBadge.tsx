import {StyleSheet, View} from 'react-native';
import {laneColor, radius} from '../../assets/theme';
import Txt from './Txt';

interface LaneBadgeProps {
  /** The camel's index in the round's `camelIds`. */
  lane: number;
  /** Its place, or an initial. Absent: a plain dot. */
  label?: string | number;
  size?: number;
}

/** A disc in the camel's colour, like its marker on the map. */
const LaneBadge = ({lane, label, size = 32}: LaneBadgeProps) => (
  <View
    style={[
      styles.disc,
      {width: size, height: size, backgroundColor: laneColor(lane)},
    ]}>
    <Txt
      weight="bold"
      color="white"
      maxFontSizeMultiplier={1}
      style={{fontSize: size * 0.46, lineHeight: size * 0.75}}>
      {label}
    </Txt>
  </View>
);

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});

export default LaneBadge;
