import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import {group} from 'd3-array';
import type {RecordUpdate, TableName, Tables} from '../../models/records';
import {TABLE_NAMES} from '../slices/recordSlices';
import {ROWS_TO_KEEP} from './cacheBudget';
import {hasFields, KEYS, keysUnder, readEntries} from './entries';

type Chunk = {id: string}[];

/** A row's chunk is the last digit of its id, so that a change to one row rewrites one chunk. */
const CHUNK_DIGITS = '0123456789abcdef'.split('');

const isChunk = (entry: unknown): entry is Chunk =>
  Array.isArray(entry) && entry.every(row => hasFields(row, 'id'));

const holdSameRows = (a: Chunk, b: Chunk) =>
  a.length === b.length && new Set([...a, ...b]).size === a.length;

/** One user's records on the phone. */
export const createCache = (storage: AsyncStorage, userId: string) => {
  const folder = KEYS.cache(userId);
  const keyOf = (name: TableName, digit: string) => `${folder}${name}/${digit}`;
  const keysOf = (name: TableName) =>
    CHUNK_DIGITS.map(digit => keyOf(name, digit));
  const storedChunks = new Map<string, Chunk>();
  const storedRows = new Map<TableName, Chunk>();

  const saveTable = async (name: TableName, rows: Chunk) => {
    const byDigit = group(rows, row => row.id.slice(-1));
    const changed = CHUNK_DIGITS.map(
      digit => [keyOf(name, digit), byDigit.get(digit) ?? []] as const,
    ).filter(
      ([key, chunk]) => !holdSameRows(chunk, storedChunks.get(key) ?? []),
    );
    if (changed.length > 0) {
      await storage.setMany(
        Object.fromEntries(
          changed.map(([key, chunk]) => [key, JSON.stringify(chunk)]),
        ),
      );
    }
    changed.forEach(([key, chunk]) => storedChunks.set(key, chunk));
    storedRows.set(name, rows);
  };

  return {
    /** The caches of other users and versions make way, since the budget is for one. */
    read: async (names: TableName[]): Promise<RecordUpdate> => {
      const keys = await keysUnder(storage, KEYS.everyCache);
      const wanted = names.flatMap(keysOf).filter(key => keys.includes(key));
      const entries = await readEntries(storage, wanted);
      wanted.forEach((key, index) => {
        const entry = entries[index];
        if (isChunk(entry)) {
          storedChunks.set(key, entry);
        }
      });
      const unusable = [
        ...keys.filter(key => !key.startsWith(folder)),
        ...wanted.filter(key => !storedChunks.has(key)),
      ];
      if (unusable.length > 0) {
        await storage.removeMany(unusable);
      }
      const rowsOf = (name: TableName) =>
        keysOf(name).flatMap(key => storedChunks.get(key) ?? []);
      return Object.fromEntries(names.map(name => [name, {put: rowsOf(name)}]));
    },
    save: async (tables: Tables) => {
      for (const name of TABLE_NAMES) {
        const rows = ROWS_TO_KEEP[name](tables);
        if (rows !== storedRows.get(name)) {
          await saveTable(name, rows);
        }
      }
    },
    evict: async () => {
      storedChunks.clear();
      storedRows.clear();
      await storage.removeMany(await keysUnder(storage, KEYS.everyCache));
    },
  };
};
