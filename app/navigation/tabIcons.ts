import type {LucideIcon} from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import List from 'lucide-react-native/icons/list';
import Map from 'lucide-react-native/icons/map';
import Radio from 'lucide-react-native/icons/radio';
import Settings from 'lucide-react-native/icons/settings';
import type {TabRoutes} from './routes';

/** Each shows in the tab bar and in its screen's header. */
export const TAB_ICONS: Record<keyof TabRoutes, LucideIcon> = {
  Camels: List,
  Races: Flag,
  Map,
  Devices: Radio,
  Settings,
};
