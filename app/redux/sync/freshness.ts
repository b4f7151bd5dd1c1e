import type {RecordUpdate, TableUpdate} from '../../models/records';
import {TABLE_NAMES} from '../slices/recordSlices';

/**
 * Replies overtake each other. A read is as old as its request and a write as
 * new as its reply, and no record is replaced or dropped on older word.
 */
export const createFreshness = () => {
  const heardAt = new Map<string, number>();
  let moment = 0;

  return {
    now: () => ++moment,
    /** The part of an update that nothing newer has overtaken. */
    newsIn: (update: RecordUpdate, asOf: number): RecordUpdate => {
      const isNews = (key: string) => {
        const newest = Math.max(asOf, heardAt.get(key) ?? 0);
        heardAt.set(key, newest);
        return newest === asOf;
      };
      const tables = TABLE_NAMES.filter(name => name in update).map(name => {
        const {put, drop}: TableUpdate<{id: string}> = update[name] ?? {};
        const news = {
          put: put?.filter(({id}) => isNews(name + id)),
          drop: drop?.filter(id => isNews(name + id)),
        };
        return [name, news] as const;
      });
      return {
        ...Object.fromEntries(tables),
        user: update.user && isNews('user') ? update.user : undefined,
      };
    },
  };
};

export type Freshness = ReturnType<typeof createFreshness>;
