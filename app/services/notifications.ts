import type {PushMessage, PushTarget} from '@midmar/core';

export interface OngoingNotice {
  title: string;
  body: string;
  target: PushTarget;
}

/** `channelName` is what Android's settings call that kind of notification. */
export interface NotificationService {
  show: (message: PushMessage, channelName: string) => Promise<void>;
  /** Reports each tap once, the one that started the app included. Returns the function that stops it. */
  onTap: (callback: (target: PushTarget) => void) => () => void;
  /** Keeps the app running in the background, under an ongoing notice. Android only. */
  startFollowing: (notice: OngoingNotice, channelName: string) => Promise<void>;
  stopFollowing: () => Promise<void>;
  /** Takes down all that is shown, so that the next user of the phone sees none of it. */
  clear: () => Promise<void>;
}
