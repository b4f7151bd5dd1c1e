import type {PushMessage, PushReceiver} from '@midmar/core';

interface Reader {
  /** The `seq` of the last message taken in. */
  afterSeq: number | undefined;
  onDelivered: (seq: number) => void;
}

/** The receiving end of the server's push feed: each message once, held until someone listens. */
export const createPushInbox = () => {
  const listeners = new Set<(message: PushMessage) => void>();
  let reader: Reader | null = null;
  let held: PushMessage[] = [];

  const deliver = () => {
    if (listeners.size === 0) {
      return;
    }
    for (const message of held.splice(0)) {
      reader?.onDelivered(message.seq);
      listeners.forEach(listener => listener(message));
    }
  };

  const onMessage: PushReceiver['onMessage'] = listener => {
    listeners.add(listener);
    deliver();
    return () => listeners.delete(listener);
  };

  return {
    onMessage,
    afterSeq: () => reader?.afterSeq,
    /** What was held for the last user is never shown to the next. */
    handTo: (next: Reader | null) => {
      reader = next;
      held = [];
    },
    accept: (message: PushMessage) => {
      if (reader && message.seq > (reader.afterSeq ?? -1)) {
        reader.afterSeq = message.seq;
        held.push(message);
        deliver();
      }
    },
  };
};

export type PushInbox = ReturnType<typeof createPushInbox>;
