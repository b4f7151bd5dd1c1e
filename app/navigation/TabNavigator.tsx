import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import CamelsScreen from '../screens/CamelsScreen';
import MapScreen from '../screens/MapScreen';
import SettingsScreen from '../screens/SettingsScreen';
import type {TabRoutes} from './routes';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

const TabNavigator = () => (
  <Tab.Navigator
    tabBar={bar => <TabBar {...bar} />}
    screenOptions={{headerShown: false}}>
    <Tab.Screen name="Camels" component={CamelsScreen} />
    <Tab.Screen name="Map" component={MapScreen} />
    <Tab.Screen name="Settings" component={SettingsScreen} />
  </Tab.Navigator>
);

export default TabNavigator;
