import type {PushTarget} from '@midmar/core';
import notifee, {
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import {FOLLOWING_ID} from './following';

type Listener = (target: PushTarget) => void;

const listeners = new Set<Listener>();
// The tap that starts the app comes both as an event and as the initial notification.
const tappedIds = new Set<string | undefined>();
let unheard: PushTarget | null = null;

const deliver = () => {
  const target = unheard;
  if (target && listeners.size > 0) {
    unheard = null;
    listeners.forEach(listener => listener(target));
  }
};

const report = ({id, data}: Notification) => {
  // Only the ongoing notice outlasts a tap, so only it can be tapped again.
  const isRepeat = tappedIds.has(id) && id !== FOLLOWING_ID;
  if (typeof data?.target === 'string' && !isRepeat) {
    tappedIds.add(id);
    unheard = JSON.parse(data.target) as PushTarget;
    deliver();
  }
};

export const onNotificationEvent = ({type, detail}: Event) => {
  if (type === EventType.PRESS && detail.notification) {
    report(detail.notification);
  }
};

export const onTap = (listener: Listener) => {
  listeners.add(listener);
  deliver();
  void notifee.getInitialNotification().then(initial => {
    // The ongoing notice shows only while the app runs, so its tap came as an event.
    if (initial && initial.notification.id !== FOLLOWING_ID) {
      report(initial.notification);
    }
  });
  return () => void listeners.delete(listener);
};

export const forgetUnheardTap = () => {
  unheard = null;
};
