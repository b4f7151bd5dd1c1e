/** The screen that a tap on the notification opens. */
export type PushTarget =
  | {screen: 'liveRace' | 'raceResults'; raceId: string; roundId: string}
  | {screen: 'device'; deviceId: string};

export interface PushMessage {
  /** Rises by one with each message to a user. */
  seq: number;
  title: string;
  body: string;
  target: PushTarget;
  sentAt: string;
}

export interface PushService {
  /** Registers this phone for the signed-in user and gives its push token. */
  registerToken(): Promise<string>;
  /** Calls back once for each message. Returns the function that stops it. */
  onMessage(callback: (message: PushMessage) => void): () => void;
  send(
    userId: string,
    title: string,
    body: string,
    target: PushTarget,
  ): Promise<void>;
}

/** The phone's half. */
export type PushReceiver = Pick<PushService, 'registerToken' | 'onMessage'>;

/** The server's half. */
export type PushSender = Pick<PushService, 'send'>;
