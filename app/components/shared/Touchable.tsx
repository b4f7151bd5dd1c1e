import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {TOUCH_DP} from '../../assets/theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: large enough for a thumb, and it shows the press. */
const Touchable = ({onPress, style, ...pressable}: TouchableProps) => (
  <Pressable
    role="button"
    onPress={() => onPress()}
    style={({pressed}) => [
      styles.target,
      style,
      pressed && styles.pressed,
      pressable.disabled && styles.disabled,
    ]}
    {...pressable}
  />
);

const styles = StyleSheet.create({
  target: {minHeight: TOUCH_DP, minWidth: TOUCH_DP},
  pressed: {opacity: 0.7},
  disabled: {opacity: 0.45},
});

export default Touchable;
