import notifee from '@notifee/react-native';
import {AppRegistry} from 'react-native';
import App from './App';
import {name} from './app.json';
import {
  createNativeServices,
  onNotificationEvent,
  runWhileFollowing,
} from './services/native';

// Outside React, because a tap can arrive before any screen is mounted.
notifee.onForegroundEvent(onNotificationEvent);
notifee.onBackgroundEvent(async event => onNotificationEvent(event));
notifee.registerForegroundService(runWhileFollowing);

const services = createNativeServices();
const Midmar = () => <App services={services} />;

AppRegistry.registerComponent(name, () => Midmar);
