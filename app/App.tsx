import {useEffect, useState} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import CrashNotice from './components/root/CrashNotice';
import Localised from './components/root/Localised';
import {ServicesContext} from './context/ServicesContext';
import RootNavigator from './navigation/RootNavigator';
import {createStore} from './redux/store';
import {startStore} from './redux/store/startStore';
import type {Services} from './services';

interface AppProps {
  services: Services;
}

const App = ({services}: AppProps) => {
  const [store] = useState(() => createStore(services));

  useEffect(() => startStore(store), [store]);

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <StatusBar barStyle="light-content" />
            <Localised>
              <ErrorBoundary FallbackComponent={CrashNotice}>
                <RootNavigator />
              </ErrorBoundary>
            </Localised>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  );
};

export default App;
