import type {AsyncStorage} from '@react-native-async-storage/async-storage';

/** Each kind of entry has a version of its own, so that a new cache format costs no queue. */
export const KEYS = {
  session: 'session/v1',
  queue: (userId: string) => `queue/v1/${userId}/`,
  pushCursor: (userId: string) => `push/v1/${userId}/cursor`,
  cache: (userId: string) => `cache/v1/${userId}/`,
  everyCache: 'cache/',
};

export const keysUnder = async (storage: AsyncStorage, prefix: string) =>
  (await storage.getAllKeys()).filter(key => key.startsWith(prefix));

/** Null if the entry is missing or unreadable. Entries are read one by one, so that a bad one costs no other. */
export const readEntry = async (
  storage: AsyncStorage,
  key: string,
): Promise<unknown> => {
  try {
    return JSON.parse((await storage.getItem(key)) ?? 'null');
  } catch {
    return null;
  }
};

export const hasFields = (entry: unknown, ...fields: string[]): boolean =>
  typeof entry === 'object' &&
  entry !== null &&
  fields.every(field => field in entry);
