import {createAction, type Reducer} from '@reduxjs/toolkit';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';
import type {
  RecordUpdate,
  Rows,
  Table,
  TableName,
  TableUpdate,
} from '../../models/records';
import {createDraft} from './draft';

/** With `editId`, it also takes that edit off the queue, so that no screen sees a moment between the two. */
export const recordsReceived = createAction<RecordUpdate & {editId?: string}>(
  'records/received',
);

/** A row that comes back unchanged keeps its identity, and so does a table of such rows. */
const updated = <Row extends {id: string}>(
  table: Table<Row>,
  {put = [], drop = []}: TableUpdate<Row>,
): Table<Row> => {
  const rows = createDraft(table);
  for (const row of put) {
    rows.set(row.id, copyWithStructuralSharing(table[row.id], row));
  }
  drop.forEach(id => rows.set(id, undefined));
  return rows.table();
};

const tableSlice =
  <Name extends TableName>(name: Name): Reducer<Table<Rows[Name]>> =>
  (table = {}, action) => {
    const update = recordsReceived.match(action) && action.payload[name];
    return update ? updated(table, update as TableUpdate<Rows[Name]>) : table;
  };

/** One slice for each subject, as the server last gave it. The selectors lay unsent edits over them. */
export const recordSlices = {
  camels: tableSlice('camels'),
  devices: tableSlice('devices'),
  races: tableSlice('races'),
  rounds: tableSlice('rounds'),
  notes: tableSlice('notes'),
  results: tableSlice('results'),
  forms: tableSlice('forms'),
  latestRuns: tableSlice('latestRuns'),
} satisfies Record<TableName, unknown>;

export const TABLE_NAMES = Object.keys(recordSlices) as TableName[];
