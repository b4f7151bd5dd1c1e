import type {Table} from '../../models/records';

/** A table that is copied at its first real change. Immer would wrap each of 2,000 rows that is only read. */
export const createDraft = <Row>(original: Table<Row>) => {
  let copy: Record<string, Row> | undefined;
  const table = (): Table<Row> => copy ?? original;
  return {
    table,
    get: (id: string) => table()[id],
    /** Undefined removes the row. */
    set: (id: string, row: Row | undefined) => {
      if (row === table()[id]) {
        return;
      }
      copy ??= {...original};
      if (row === undefined) {
        Reflect.deleteProperty(copy, id);
      } else {
        copy[id] = row;
      }
    },
  };
};

export type Draft<Row> = ReturnType<typeof createDraft<Row>>;
