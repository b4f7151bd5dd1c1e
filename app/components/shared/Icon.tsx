import type {LucideIcon} from 'lucide-react-native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {palette, type ColorName} from '../../assets/theme';
import {useFormat} from '../../context/FormatContext';

interface IconProps {
  /** From `lucide-react-native/icons/<name>`: the package's index would put every icon in the bundle. */
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  filled?: boolean;
  /** Points the other way in Arabic. */
  directional?: boolean;
}

const Icon = ({
  icon: Glyph,
  color = 'teal',
  size = 22,
  filled,
  directional,
}: IconProps) => {
  const {direction} = useFormat();
  return (
    <View
      aria-hidden
      style={directional && direction === 'rtl' && styles.mirrored}>
      <Glyph
        color={palette[color]}
        size={size}
        fill={filled ? palette[color] : 'none'}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  mirrored: {transform: [{scaleX: -1}]},
});

export default memo(Icon);
