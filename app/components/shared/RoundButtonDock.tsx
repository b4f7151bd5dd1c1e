import type {ComponentProps, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {space} from '../../assets/theme';
import RoundButton from './RoundButton';

interface RoundButtonDockProps extends ComponentProps<typeof RoundButton> {
  /** Puts the words beside the button, which leaves more of the screen above. */
  beside?: boolean;
  /** What the button will do, or why it cannot. */
  children: ReactNode;
}

/** Holds the big button in one place at the foot of a screen. */
const RoundButtonDock = ({
  beside,
  children,
  ...button
}: RoundButtonDockProps) => {
  const {bottom} = useSafeAreaInsets();
  return (
    <View style={[beside && styles.line, {paddingBottom: bottom}]}>
      <View style={styles.seat}>
        <RoundButton {...button} />
      </View>
      <View style={beside ? styles.beside : styles.below}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  line: {flexDirection: 'row-reverse'},
  seat: {justifyContent: 'flex-end'},
  beside: {
    flex: 1,
    justifyContent: 'center',
    gap: space.xs,
    marginEnd: -space.sm,
    paddingStart: space.lg,
    paddingVertical: space.sm,
  },
  // Tall enough for three lines, so that the button stays put as the words change.
  below: {minHeight: 78, paddingHorizontal: space.lg, paddingBottom: space.sm},
});

export default RoundButtonDock;
