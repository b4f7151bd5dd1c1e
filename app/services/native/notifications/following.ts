import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
} from '@notifee/react-native';
import pLimit from 'p-limit';
import {AppState, type NativeEventSubscription, Platform} from 'react-native';
import type {OngoingNotice} from '../../notifications';
import {toNotification} from './notice';

export const FOLLOWING_ID = 'following';

const inTurn = pLimit(1);
let isFollowing = false;
let endTask: (() => void) | undefined;
let awaitingReturn: NativeEventSubscription | undefined;

/** The service's task. React Native runs timers in the background only while it is pending. */
export const runWhileFollowing = () =>
  new Promise<void>(resolve => {
    endTask?.();
    endTask = resolve;
    if (!isFollowing) {
      resolve();
    }
  });

const showNotice = async (notice: OngoingNotice, channelName: string) => {
  const channelId = await notifee.createChannel({
    id: FOLLOWING_ID,
    name: channelName,
    importance: AndroidImportance.LOW,
    badge: false,
  });
  isFollowing = true;
  await notifee.displayNotification(
    toNotification(FOLLOWING_ID, notice, {
      channelId,
      ongoing: true,
      autoCancel: false,
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_DATA_SYNC,
      ],
    }),
  );
};

const onAndroid = async (job: () => Promise<void>) => {
  if (Platform.OS === 'android') {
    await inTurn(job);
  }
};

export const startFollowing = (notice: OngoingNotice, channelName: string) =>
  onAndroid(async () => {
    awaitingReturn?.remove();
    if (isFollowing || AppState.currentState === 'active') {
      await showNotice(notice, channelName);
      return;
    }
    // Android refuses to start a service for an app that is not on screen.
    awaitingReturn = AppState.addEventListener(
      'change',
      () => void startFollowing(notice, channelName),
    );
  });

export const stopFollowing = () =>
  onAndroid(async () => {
    awaitingReturn?.remove();
    isFollowing = false;
    endTask?.();
    await notifee.stopForegroundService();
  });
