import type {PushMessage, PushTarget} from '@midmar/core';
import {create} from 'zustand';
import type {NotificationService} from '../../../app/services/notifications';
import {records} from './records';
import {usePhoneSettings} from './settings';

const BANNER_MS = 3500;
/** Holds a tap until the app listens, which is after a reload when the tap starts the app. */
const WAITING_TAP_KEY = 'preview/tap';

export const useBanner = create<{message: PushMessage | null}>(() => ({
  message: null,
}));

const listeners = new Set<(target: PushTarget) => void>();
let bannerTimer: number | undefined;

export const dismissBanner = () => useBanner.setState({message: null});

export const holdTap = (target: PushTarget) =>
  sessionStorage.setItem(WAITING_TAP_KEY, JSON.stringify(target));

const deliverTap = () => {
  const waiting = sessionStorage.getItem(WAITING_TAP_KEY);
  if (waiting && listeners.size > 0) {
    sessionStorage.removeItem(WAITING_TAP_KEY);
    listeners.forEach(listener => listener(JSON.parse(waiting) as PushTarget));
  }
};

export const tap = (target: PushTarget) => {
  dismissBanner();
  holdTap(target);
  deliverTap();
};

export const notifications: NotificationService = {
  show: message => {
    if (usePhoneSettings.getState().notifications === 'granted') {
      records.notifications.push(message);
      useBanner.setState({message});
      window.clearTimeout(bannerTimer);
      bannerTimer = window.setTimeout(dismissBanner, BANNER_MS);
    }
    return Promise.resolve();
  },
  onTap: listener => {
    listeners.add(listener);
    setTimeout(deliverTap);
    return () => listeners.delete(listener);
  },
  startFollowing: notice => {
    records.following = notice;
    return Promise.resolve();
  },
  stopFollowing: () => {
    records.following = null;
    return Promise.resolve();
  },
  clear: () => {
    records.notifications = [];
    dismissBanner();
    return Promise.resolve();
  },
};
