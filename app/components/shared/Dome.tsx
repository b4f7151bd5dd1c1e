import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {palette} from '../../assets/theme';
import {useServices} from '../../context/ServicesContext';

interface DomeProps {
  /** Its `height`, or its `bottom` within its parent. */
  style: StyleProp<ViewStyle>;
}

const CURVE_DP = 40;

/** The teal-to-blue backdrop with a curved foot, behind the top of its parent. */
const Dome = ({style}: DomeProps) => {
  const {Gradient} = useServices();
  return (
    <View aria-hidden style={[styles.dome, style]}>
      <Gradient colors={[palette.teal, palette.blue]} style={styles.sky} />
      <Svg
        width="100%"
        height={CURVE_DP}
        viewBox="0 0 100 40"
        preserveAspectRatio="none">
        <Path d="M0 0H100V1Q50 79 0 1Z" fill={palette.blue} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  dome: {position: 'absolute', top: 0, start: 0, end: 0, pointerEvents: 'none'},
  // The overlap hides a seam where the two meet between pixels.
  sky: {flex: 1, marginBottom: -1},
});

export default Dome;
