import type {Notification, NotificationAndroid} from '@notifee/react-native';
import {Platform} from 'react-native';
import {palette} from '../../../assets/theme';
import type {OngoingNotice} from '../../notifications';

// On Android Notifee reads text as HTML, and these hold names that users typed.
const plain = (text: string) =>
  Platform.OS === 'android'
    ? text.replace(/[&<>]/g, sign => `&#${sign.charCodeAt(0)};`)
    : text;

export const toNotification = (
  id: string,
  {title, body, target}: OngoingNotice,
  android: NotificationAndroid,
): Notification => ({
  id,
  title: plain(title),
  body: plain(body),
  data: {target: JSON.stringify(target)},
  ios: {sound: 'default'},
  android: {
    smallIcon: 'ic_notification',
    color: palette.teal,
    // Without an action, a tap would not open the app.
    pressAction: {id: 'default'},
    ...android,
  },
});
