import {randomUUID} from 'node:crypto';
import {
  mergeEdit,
  Refusal,
  type Camel,
  type Device,
  type DeviceCommand,
  type EditStamps,
  type EditTime,
  type ErrorCode,
  type FeedPoint,
  type Fix,
  type Note,
  type PushMessage,
  type Race,
  type Round,
  type SocketMessage,
  type SupportMessage,
  type Swap,
  type User,
} from '@midmar/core';

const stampsOf = new WeakMap<object, EditStamps>();

export const applyEdit = <T extends object>(
  record: T,
  changes: Partial<T>,
  time: EditTime,
): T => {
  const merged = mergeEdit(stampsOf.get(record) ?? {}, changes, time);
  stampsOf.set(record, merged.stamps);
  return Object.assign(record, merged.winning);
};

/** One owner's records of one kind. `usedIds` is everyone's, deleted ones included. */
const createShelf = <Row extends {id: string}>(usedIds: Set<string>) => {
  const rows = new Map<string, Row>();
  const get = (id: string) => {
    const row = rows.get(id);
    if (!row) {
      throw new Refusal('not_found');
    }
    return row;
  };
  return {
    get,
    all: () => [...rows.values()],
    /** A repeat gives the record as it stands. */
    create: (given: {id?: string}, make: () => Omit<Row, 'id'>) => {
      const id = given.id ?? randomUUID();
      if (!usedIds.has(id)) {
        rows.set(id, {...make(), id} as Row);
        usedIds.add(id);
      }
      return get(id);
    },
    remove: ({id}: Row) => {
      rows.delete(id);
    },
  };
};

interface Tracking {
  fixes: Map<string, Fix[]>;
  /** A point's `seq` is its index plus one. */
  points: FeedPoint[];
  /** The version at which each camel last changed. */
  changedAt: Map<string, number>;
  version: number;
}

export const createAccount = (
  user: User,
  password: string,
  usedIds: Set<string>,
) => ({
  user,
  password,
  camels: createShelf<Camel>(usedIds),
  notes: createShelf<Note>(usedIds),
  devices: createShelf<Device>(usedIds),
  commands: createShelf<DeviceCommand>(usedIds),
  races: createShelf<Race>(usedIds),
  rounds: createShelf<Round>(usedIds),
  supportMessages: createShelf<SupportMessage>(usedIds),
  photos: new Map<string, ArrayBuffer>(),
  swaps: [] as Swap[],
  tracking: new Map<string, Tracking>(),
  pushMessages: [] as PushMessage[],
  sockets: new Set<(message: SocketMessage) => void>(),
});

export type Account = ReturnType<typeof createAccount>;

export const tell = ({sockets}: Account, message: SocketMessage) =>
  sockets.forEach(send => send(message));

export const liveRoundOf = ({rounds}: Account) =>
  rounds.all().find(round => round.status === 'live');

export const refuseIfRacing = (
  account: Account,
  camelId: string | null,
  code: ErrorCode,
) => {
  if (camelId && liveRoundOf(account)?.camelIds.includes(camelId)) {
    throw new Refusal(code);
  }
};

export const stabledCamel = ({camels}: Account, id: string) => {
  const camel = camels.get(id);
  if (camel.deleted) {
    throw new Refusal('not_found');
  }
  return camel;
};
