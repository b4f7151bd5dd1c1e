import {PortalProvider} from '@gorhom/portal';
import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {palette} from '../assets/theme';
import Notifier from '../components/root/Notifier';
import {useFormat} from '../context/FormatContext';
import {useAppSelector} from '../redux/hooks';
import {selectIsRestored, selectUser} from '../redux/selectors';
import LaunchScreen from '../screens/LaunchScreen';
import {rootNavigator, Stack} from './routes';
import * as screens from './screens';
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
              <Stack.Screen
                name="CamelDetail"
                component={screens.CamelDetail}
              />
              <Stack.Screen name="CamelForm" component={screens.CamelForm} />
              <Stack.Screen name="NoteForm" component={screens.NoteForm} />
              <Stack.Screen name="Ranking" component={screens.Ranking} />
              <Stack.Screen name="AddDevice" component={screens.AddDevice} />
              <Stack.Screen
                name="DeviceDetail"
                component={screens.DeviceDetail}
              />
              <Stack.Screen name="FitDevice" component={screens.FitDevice} />
              <Stack.Screen name="PhoneSetup" component={screens.PhoneSetup} />
              <Stack.Screen name="Race" component={screens.Race} />
              <Stack.Screen
                name="RaceBuilder"
                component={screens.RaceBuilder}
              />
              <Stack.Screen name="RoundForm" component={screens.RoundForm} />
              <Stack.Screen name="QuickRun" component={screens.QuickRun} />
              <Stack.Screen name="LiveRace" component={screens.LiveRace} />
              <Stack.Screen
                name="RaceResults"
                component={screens.RaceResults}
              />
              <Stack.Screen name="Compare" component={screens.Compare} />
              <Stack.Screen name="RunPicker" component={screens.RunPicker} />
              <Stack.Screen name="Replay" component={screens.Replay} />
              <Stack.Screen
                name="ChangePassword"
                component={screens.ChangePassword}
              />
              <Stack.Screen
                name="DeleteAccount"
                component={screens.DeleteAccount}
              />
              <Stack.Screen name="Support" component={screens.Support} />
              <Stack.Screen
                name="UnsentEdits"
                component={screens.UnsentEdits}
              />
            </>
          ) : (
            <>
              <Stack.Screen name="SignIn" component={screens.SignIn} />
              <Stack.Screen name="Register" component={screens.Register} />
              <Stack.Screen
                name="ResetPassword"
                component={screens.ResetPassword}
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
