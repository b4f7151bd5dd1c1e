import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import CamelsScreen from '../screens/CamelsScreen';
import DevicesScreen from '../screens/DevicesScreen';
import MapScreen from '../screens/MapScreen';
import RacesScreen from '../screens/RacesScreen';
import SettingsScreen from '../screens/SettingsScreen';
import type {TabRoutes} from './routes';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

const TabNavigator = () => (
  <Tab.Navigator
    tabBar={bar => <TabBar {...bar} />}
    screenOptions={{headerShown: false}}>
    <Tab.Screen name="Camels" component={CamelsScreen} />
    <Tab.Screen name="Races" component={RacesScreen} />
    <Tab.Screen name="Map" component={MapScreen} />
    <Tab.Screen name="Devices" component={DevicesScreen} />
    <Tab.Screen name="Settings" component={SettingsScreen} />
  </Tab.Navigator>
);

export default TabNavigator;
