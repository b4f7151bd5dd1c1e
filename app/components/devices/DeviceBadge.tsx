import type {DeviceType} from '@midmar/core';
import type {LucideIcon} from 'lucide-react-native';
import Bot from 'lucide-react-native/icons/bot';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Smartphone from 'lucide-react-native/icons/smartphone';
import {StyleSheet, View} from 'react-native';
import {palette} from '../../assets/theme';
import Icon from '../shared/Icon';

interface DeviceBadgeProps {
  type: DeviceType;
  size?: number;
}

const ICONS: Record<DeviceType, LucideIcon> = {
  trackerB: LocateFixed,
  trackerBPlus: LocateFixed,
  robot: Bot,
  phone: Smartphone,
};

/** A device's square thumbnail. */
const DeviceBadge = ({type, size = 44}: DeviceBadgeProps) => (
  <View
    style={[styles.badge, {width: size, height: size, borderRadius: size / 5}]}>
    <Icon icon={ICONS[type]} size={size * 0.55} />
  </View>
);

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.tealTint,
  },
});

export default DeviceBadge;
