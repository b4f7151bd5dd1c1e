import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import CamelsScreen from '../screens/CamelsScreen';
import type {TabRoutes} from './routes';
import * as screens from './screens';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

const TabNavigator = () => (
  <Tab.Navigator
    tabBar={bar => <TabBar {...bar} />}
    screenOptions={{headerShown: false}}>
    <Tab.Screen name="Camels" component={CamelsScreen} />
    <Tab.Screen name="Races" component={screens.Races} />
    <Tab.Screen name="Map" component={screens.Map} />
    <Tab.Screen name="Devices" component={screens.Devices} />
    <Tab.Screen name="Settings" component={screens.Settings} />
  </Tab.Navigator>
);

export default TabNavigator;
