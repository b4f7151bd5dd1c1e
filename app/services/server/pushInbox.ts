import type {PushMessage, PushReceiver} from '@midmar/core';

export type PushCursor = Pick<PushMessage, 'seq' | 'sentAt'>;

interface Reader {
  /** The last message taken in. */
  cursor: PushCursor | null;
  onDelivered: (cursor: PushCursor) => void;
}

/** A server restored from a backup uses numbers again, and only the time tells such a message from a repeat. */
const isAfter = (cursor: PushCursor | null, {seq, sentAt}: PushMessage) =>
  !cursor || seq > cursor.seq || sentAt > cursor.sentAt;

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
      reader?.onDelivered({seq: message.seq, sentAt: message.sentAt});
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
    afterSeq: () => reader?.cursor?.seq,
    /** What was held for the last user is never shown to the next. */
    handTo: (next: Reader | null) => {
      reader = next;
      held = [];
    },
    accept: (message: PushMessage) => {
      if (reader && isAfter(reader.cursor, message)) {
        reader.cursor = message;
        held.push(message);
        deliver();
      }
    },
  };
};

export type PushInbox = ReturnType<typeof createPushInbox>;
