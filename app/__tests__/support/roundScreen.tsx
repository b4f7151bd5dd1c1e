import {NavigationContainer} from '@react-navigation/native';
import {render} from '@testing-library/react-native';
import {Provider} from 'react-redux';
import Localised from '../../components/root/Localised';
import {ServicesContext} from '../../context/ServicesContext';
import {Stack} from '../../navigation/routes';
import {settle} from './phone';

export const openRoundScreen = async (component, {phone, round}) => {
  render(
    <ServicesContext value={phone.services}>
      <Provider store={phone.store}>
        <Localised>
          <NavigationContainer>
            <Stack.Navigator screenOptions={{headerShown: false}}>
              <Stack.Screen
                name="Round"
                component={component}
                initialParams={{raceId: round.raceId, roundId: round.id}}
              />
            </Stack.Navigator>
          </NavigationContainer>
        </Localised>
      </Provider>
    </ServicesContext>,
  );
  await settle();
};
