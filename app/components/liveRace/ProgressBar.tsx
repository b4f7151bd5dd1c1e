import {StyleSheet, View} from 'react-native';
import {laneColor, palette, radius} from '../../assets/theme';

interface ProgressBarProps {
  lane: number;
  /** Of the round's distance, from 0 to 1. */
  share: number;
  heightDp?: number;
}

const ProgressBar = ({lane, share, heightDp = 5}: ProgressBarProps) => (
  <View style={styles.track}>
    <View
      style={[
        styles.covered,
        {
          width: `${share * 100}%`,
          height: heightDp,
          backgroundColor: laneColor(lane),
        },
      ]}
    />
  </View>
);

const styles = StyleSheet.create({
  track: {borderRadius: radius.round, backgroundColor: palette.divider},
  covered: {borderRadius: radius.round},
});

export default ProgressBar;
