import {PortalProvider} from '@gorhom/portal';
import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {palette} from '../assets/theme';
import Notifier from '../components/root/Notifier';
import {useFormat} from '../context/FormatContext';
import {useAppSelector} from '../redux/hooks';
import {selectIsRestored, selectUser} from '../redux/selectors';
import AddDeviceScreen from '../screens/AddDeviceScreen';
import CamelDetailScreen from '../screens/CamelDetailScreen';
import CamelFormScreen from '../screens/CamelFormScreen';
import ChangePasswordScreen from '../screens/ChangePasswordScreen';
import CompareScreen from '../screens/CompareScreen';
import DeleteAccountScreen from '../screens/DeleteAccountScreen';
import DeviceDetailScreen from '../screens/DeviceDetailScreen';
import FitDeviceScreen from '../screens/FitDeviceScreen';
import LaunchScreen from '../screens/LaunchScreen';
import LiveRaceScreen from '../screens/LiveRaceScreen';
import NoteFormScreen from '../screens/NoteFormScreen';
import PhoneSetupScreen from '../screens/PhoneSetupScreen';
import QuickRunScreen from '../screens/QuickRunScreen';
import RaceBuilderScreen from '../screens/RaceBuilderScreen';
import RaceScreen from '../screens/RaceScreen';
import RankingScreen from '../screens/RankingScreen';
import RaceResultsScreen from '../screens/RaceResultsScreen';
import RegisterScreen from '../screens/RegisterScreen';
import ReplayScreen from '../screens/ReplayScreen';
import ResetPasswordScreen from '../screens/ResetPasswordScreen';
import RoundFormScreen from '../screens/RoundFormScreen';
import RunPickerScreen from '../screens/RunPickerScreen';
import SignInScreen from '../screens/SignInScreen';
import SupportScreen from '../screens/SupportScreen';
import UnsentEditsScreen from '../screens/UnsentEditsScreen';
import {rootNavigator, Stack} from './routes';
import TabNavigator from './TabNavigator';

const theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: palette.teal,
    background: palette.ground,
    border: palette.divider,
  },
};

const RootNavigator = () => {
  const {direction} = useFormat();
  const restored = useAppSelector(selectIsRestored);
  const signedIn = useAppSelector(state => selectUser(state) !== null);

  if (!restored) {
    return <LaunchScreen />;
  }
  return (
    <NavigationContainer
      ref={rootNavigator}
      direction={direction}
      theme={theme}
      documentTitle={{enabled: false}}>
      <PortalProvider>
        <Stack.Navigator screenOptions={{headerShown: false}}>
          {signedIn ? (
            <>
              <Stack.Screen name="Tabs" component={TabNavigator} />
              <Stack.Screen name="CamelDetail" component={CamelDetailScreen} />
              <Stack.Screen name="CamelForm" component={CamelFormScreen} />
              <Stack.Screen name="NoteForm" component={NoteFormScreen} />
              <Stack.Screen name="Ranking" component={RankingScreen} />
              <Stack.Screen name="AddDevice" component={AddDeviceScreen} />
              <Stack.Screen
                name="DeviceDetail"
                component={DeviceDetailScreen}
              />
              <Stack.Screen name="FitDevice" component={FitDeviceScreen} />
              <Stack.Screen name="PhoneSetup" component={PhoneSetupScreen} />
              <Stack.Screen name="Race" component={RaceScreen} />
              <Stack.Screen name="RaceBuilder" component={RaceBuilderScreen} />
              <Stack.Screen name="RoundForm" component={RoundFormScreen} />
              <Stack.Screen name="QuickRun" component={QuickRunScreen} />
              <Stack.Screen name="LiveRace" component={LiveRaceScreen} />
              <Stack.Screen name="RaceResults" component={RaceResultsScreen} />
              <Stack.Screen name="Compare" component={CompareScreen} />
              <Stack.Screen name="RunPicker" component={RunPickerScreen} />
              <Stack.Screen name="Replay" component={ReplayScreen} />
              <Stack.Screen
                name="ChangePassword"
                component={ChangePasswordScreen}
              />
              <Stack.Screen
                name="DeleteAccount"
                component={DeleteAccountScreen}
              />
              <Stack.Screen name="Support" component={SupportScreen} />
              <Stack.Screen name="UnsentEdits" component={UnsentEditsScreen} />
            </>
          ) : (
            <>
              <Stack.Screen name="SignIn" component={SignInScreen} />
              <Stack.Screen name="Register" component={RegisterScreen} />
              <Stack.Screen
                name="ResetPassword"
                component={ResetPasswordScreen}
              />
            </>
          )}
        </Stack.Navigator>
        {signedIn && <Notifier />}
      </PortalProvider>
    </NavigationContainer>
  );
};

export default RootNavigator;
