import type {ComponentProps} from 'react';
import {StyleSheet} from 'react-native';
import {palette, radius, shadows} from '../../assets/theme';
import Icon from './Icon';
import Touchable from './Touchable';

interface IconButtonProps extends ComponentProps<typeof Icon> {
  label: string;
  onPress: () => void;
  disabled?: boolean;
  /** On a white disc, for use over a map. */
  floating?: boolean;
}

const IconButton = ({
  label,
  onPress,
  disabled,
  floating,
  ...icon
}: IconButtonProps) => (
  <Touchable
    aria-label={label}
    disabled={disabled}
    onPress={onPress}
    style={[styles.button, floating && styles.floating]}>
    <Icon size={24} {...icon} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center'},
  floating: {
    backgroundColor: palette.white,
    borderRadius: radius.round,
    boxShadow: shadows.raised,
  },
});

export default IconButton;
