import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet, View} from 'react-native';
import {tones, type Tone} from '../../assets/theme';
import Icon from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

/** The square thumbnail of something that has no photo. */
const IconTile = ({icon, tone = 'good', size = 56}: IconTileProps) => (
  <View
    style={[
      styles.tile,
      {
        width: size,
        height: size,
        borderRadius: size / 6,
        backgroundColor: tones[tone].ground,
      },
    ]}>
    <Icon icon={icon} color={tones[tone].text} size={size / 2} />
  </View>
);

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});

export default IconTile;
