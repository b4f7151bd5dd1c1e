import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {palette} from '../../assets/theme';

export const FOOT_DP = 48;

/** The dome's rim and the ground under it, drawn over the cards so that they scroll out of sight along the curve. */
const DomeFoot = () => (
  <View aria-hidden style={styles.foot}>
    <Svg
      width="100%"
      height={FOOT_DP}
      viewBox="0 0 100 48"
      preserveAspectRatio="none">
      <Path d="M0 0Q50 78 100 0V9Q50 86 0 9Z" fill={palette.blue} />
      <Path d="M0 7Q50 85 100 7V48H0Z" fill={palette.ground} />
    </Svg>
  </View>
);

const styles = StyleSheet.create({
  foot: {
    position: 'absolute',
    start: 0,
    end: 0,
    // The overlap hides a seam where the edge falls between pixels.
    bottom: -1,
    pointerEvents: 'none',
  },
});

export default DomeFoot;
