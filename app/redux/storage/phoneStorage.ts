import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import pLimit, {type LimitFunction} from 'p-limit';
import type {QueuedEdit, RefusedEdit} from '../../models/edit';
import {ApiFailure} from '../../models/failure';
import type {RecordUpdate, TableName, Tables} from '../../models/records';
import type {PushCursor} from '../../services/server/pushInbox';
import type {ClockState} from '../slices/clockSlice';
import type {QueueState} from '../slices/queueSlice';
import type {SessionState} from '../slices/sessionSlice';
import {createCache} from './cache';
import {hasFields, KEYS, keysUnder, readEntries, readEntry} from './entries';

type StoredEdit = QueuedEdit | RefusedEdit;

interface StoredSession {
  session: Omit<SessionState, 'isRestored' | 'expiredEmail' | 'phoneLanguage'>;
  clock: ClockState;
}

export const storageFailed = (error: unknown): never => {
  throw new ApiFailure({code: 'storage_failed', message: String(error)});
};

const isEdit = (entry: unknown): entry is StoredEdit =>
  hasFields(entry, 'editId', 'editedAt', 'kind', 'id');

const isRefused = (edit: StoredEdit): edit is RefusedEdit => 'failure' in edit;

const createUserStorage = (
  storage: AsyncStorage,
  inTurn: LimitFunction,
  userId: string,
) => {
  const cache = createCache(storage, userId);
  const queueFolder = KEYS.queue(userId);
  const cursorKey = KEYS.pushCursor(userId);

  const readQueue = async (): Promise<QueueState> => {
    const keys = await keysUnder(storage, queueFolder);
    const entries = await readEntries(storage, keys);
    const edits = entries
      .filter(isEdit)
      .sort((a, b) => a.editedAt - b.editedAt);
    return {
      unsent: edits.filter(edit => !isRefused(edit)),
      refused: edits.filter(isRefused),
    };
  };

  const readCache = (tables: TableName[]) =>
    cache.read(tables).catch((): RecordUpdate => ({}));

  return {
    read: (tables: TableName[]) =>
      inTurn(async () => {
        const [queue, records, cursor] = await Promise.all([
          readQueue().catch(storageFailed),
          readCache(tables),
          readEntry(storage, cursorKey),
        ]);
        const pushCursor = hasFields(cursor, 'seq', 'sentAt')
          ? (cursor as PushCursor)
          : null;
        return {queue, records, pushCursor};
      }),
    readCache: (tables: TableName[]) => inTurn(readCache, tables),
    /** On a full phone the cache makes way, since the server can give it again. */
    saveEdit: (edit: StoredEdit) => {
      const write = () =>
        storage.setItem(queueFolder + edit.editId, JSON.stringify(edit));
      return inTurn(() =>
        write()
          .catch(() => cache.evict().then(write))
          .catch(storageFailed),
      );
    },
    removeEdit: (editId: string) =>
      inTurn(() =>
        storage.removeItem(queueFolder + editId).catch(storageFailed),
      ),
    saveCache: (tables: Tables) => inTurn(() => cache.save(tables)),
    savePushCursor: (cursor: PushCursor) =>
      inTurn(() => storage.setItem(cursorKey, JSON.stringify(cursor))),
    erase: () =>
      inTurn(async () => {
        const queueKeys = await keysUnder(storage, queueFolder);
        await storage.removeMany([...queueKeys, cursorKey]);
        await cache.evict();
      }),
  };
};

/** All that the app keeps in AsyncStorage. Calls take effect in the order in which they were made. */
export const createPhoneStorage = (storage: AsyncStorage) => {
  const inTurn = pLimit(1);
  return {
    readSession: async () => {
      const entry = await inTurn(() => readEntry(storage, KEYS.session));
      return hasFields(entry, 'session', 'clock')
        ? (entry as StoredSession)
        : null;
    },
    saveSession: (state: {session: SessionState; clock: ClockState}) => {
      const {isRestored, expiredEmail, phoneLanguage, ...session} =
        state.session;
      const entry: StoredSession = {session, clock: state.clock};
      return inTurn(() => storage.setItem(KEYS.session, JSON.stringify(entry)));
    },
    ofUser: (userId: string) => createUserStorage(storage, inTurn, userId),
  };
};

export type PhoneStorage = ReturnType<typeof createPhoneStorage>;
export type UserStorage = ReturnType<typeof createUserStorage>;
