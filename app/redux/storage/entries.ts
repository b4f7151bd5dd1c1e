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

const parsed = (text: string | null | undefined): unknown => {
  try {
    return JSON.parse(text ?? 'null');
  } catch {
    return null;
  }
};

/** Null if the entry is missing or unreadable. */
export const readEntry = (storage: AsyncStorage, key: string) =>
  storage.getItem(key).then(parsed, () => null);

/** One unreadable entry fails a batch, and must cost no other. */
export const readEntries = (storage: AsyncStorage, keys: string[]) =>
  storage.getMany(keys).then(
    texts => keys.map(key => parsed(texts[key])),
    () => Promise.all(keys.map(key => readEntry(storage, key))),
  );

export const hasFields = (entry: unknown, ...fields: string[]): boolean =>
  typeof entry === 'object' &&
  entry !== null &&
  fields.every(field => field in entry);
