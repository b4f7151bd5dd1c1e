import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {palette, radius, shadows, space} from '../../assets/theme';
import Touchable from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button, which must then hold no other. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

const Card = ({children, onPress, style}: CardProps) =>
  onPress ? (
    <Touchable onPress={onPress} style={[styles.card, style]}>
      {children}
    </Touchable>
  ) : (
    <View style={[styles.card, style]}>{children}</View>
  );

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: palette.white,
    boxShadow: shadows.card,
  },
});

export default Card;
