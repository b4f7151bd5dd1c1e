import notifee, {AndroidImportance} from '@notifee/react-native';
import type {NotificationService} from '../../notifications';
import {startFollowing, stopFollowing} from './following';
import {toNotification} from './notice';
import {forgetUnheardTap, onTap} from './taps';

export const notifications: NotificationService = {
  show: async (message, channelName) => {
    const channelId = await notifee.createChannel({
      id: message.target.screen === 'device' ? 'devices' : 'rounds',
      name: channelName,
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    const timestamp = Date.parse(message.sentAt);
    await notifee.displayNotification(
      toNotification(`${message.seq}-${timestamp}`, message, {
        channelId,
        timestamp,
        showTimestamp: true,
      }),
    );
  },
  onTap,
  startFollowing,
  stopFollowing,
  clear: async () => {
    forgetUnheardTap();
    await Promise.all([stopFollowing(), notifee.cancelAllNotifications()]);
  },
};
