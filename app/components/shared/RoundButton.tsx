import {StyleSheet, View} from 'react-native';
import {palette, radius, shadows, space} from '../../assets/theme';
import {useReducedMotion} from '../../utils/motion';
import Halo from './Halo';
import Spinner from './Spinner';
import Touchable from './Touchable';
import Txt from './Txt';

interface RoundButtonProps {
  title: string;
  onPress: () => void;
  busy?: boolean;
  disabled?: boolean;
}

const SIZE_DP = 136;

/** A screen's one big action. Only the halo pulses, so the target holds still in a moving car. */
const RoundButton = ({
  title,
  onPress,
  busy = false,
  disabled = false,
}: RoundButtonProps) => {
  const reducedMotion = useReducedMotion();
  const ready = !busy && !disabled;
  return (
    <View style={styles.frame}>
      {ready && !reducedMotion && <Halo style={styles.disc} />}
      <Touchable
        aria-label={title}
        aria-busy={busy}
        disabled={!ready}
        onPress={onPress}
        style={[styles.disc, styles.button]}>
        {busy ? (
          <Spinner color="white" size="large" />
        ) : (
          <Txt
            variant="title"
            color="white"
            centered
            maxFontSizeMultiplier={1.2}>
            {title}
          </Txt>
        )}
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {alignSelf: 'center', margin: space.lg},
  disc: {
    width: SIZE_DP,
    height: SIZE_DP,
    borderRadius: radius.round,
    backgroundColor: palette.blue,
  },
  button: {
    justifyContent: 'center',
    padding: space.md,
    boxShadow: shadows.raised,
  },
});

export default RoundButton;
