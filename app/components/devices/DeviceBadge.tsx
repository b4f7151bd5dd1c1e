import type {DeviceType} from '@midmar/core';
import type {LucideIcon} from 'lucide-react-native';
import Bot from 'lucide-react-native/icons/bot';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Smartphone from 'lucide-react-native/icons/smartphone';
import IconTile from '../shared/IconTile';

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

const DeviceBadge = ({type, size = 44}: DeviceBadgeProps) => (
  <IconTile icon={ICONS[type]} size={size} />
);

export default DeviceBadge;
