import type {LucideIcon} from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import Map from 'lucide-react-native/icons/map';
import Radio from 'lucide-react-native/icons/radio';
import Settings from 'lucide-react-native/icons/settings';
import CamelIcon from '../assets/svgs/CamelIcon';
import type {TabRoutes} from './routes';

/** Each shows in the tab bar and in its screen's header. */
export const TAB_ICONS: Record<keyof TabRoutes, LucideIcon> = {
  Camels: CamelIcon,
  Races: Flag,
  Map,
  Devices: Radio,
  Settings,
};
