import {MAX_PAGE_SIZE} from '@midmar/core';
import {failureOf} from '../../models/failure';
import type {Table, TableUpdate} from '../../models/records';

/** Puts the listed rows, and drops the held ones that the list covers but lacks. */
export const replacing = <Row extends {id: string}>(
  held: Table<Row>,
  listed: Row[],
  isCovered: (row: Row) => boolean = () => true,
): Required<TableUpdate<Row>> => {
  const listedIds = new Set(listed.map(row => row.id));
  return {
    put: listed,
    drop: Object.values(held)
      .filter(row => !listedIds.has(row.id) && isCovered(row))
      .map(row => row.id),
  };
};

export const everyPage = async <Row>(
  list: (page: {limit: number; offset: number}) => Promise<Row[]>,
): Promise<Row[]> => {
  const rows: Row[] = [];
  let page: Row[];
  do {
    page = await list({limit: MAX_PAGE_SIZE, offset: rows.length});
    rows.push(...page);
  } while (page.length === MAX_PAGE_SIZE);
  return rows;
};

export const isGone = (error: unknown): boolean =>
  ['not_found', 'device_not_found'].includes(failureOf(error).code);

/** For a delete, where a record that is already gone is the wanted result. */
export const unlessGone = (error: unknown): undefined => {
  if (!isGone(error)) {
    throw error;
  }
};
