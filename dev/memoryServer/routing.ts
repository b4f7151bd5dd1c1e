import {checkInput, Refusal, type EditTime} from '@midmar/core';
import type {Account} from './account.ts';

export interface Call {
  /** The id in the path. */
  id: string;
  /** The body, or else the query. */
  input: unknown;
  token: string;
  now: number;
  time: EditTime;
}

/** By method and path, as in `PUT /camels/:id`. */
export type Routes = Record<string, (account: Account, call: Call) => unknown>;

export const read = <T>(
  schema: Parameters<typeof checkInput<T>>[0],
  input: unknown,
): T => {
  const result = checkInput(schema, input);
  if (!result.ok) {
    throw new Refusal('invalid_input', {fields: result.fields});
  }
  return result.value;
};

export const pageOf = <Row>(
  rows: Row[],
  {limit, offset}: {limit: number; offset: number},
) => rows.slice(offset, offset + limit);

export const iso = (time: number) => new Date(time).toISOString();

/** The greatest key first, and among equals the last made. */
export const latestFirst = <Row>(rows: Row[], keyOf: (row: Row) => string) =>
  rows.toSorted((a, b) => keyOf(a).localeCompare(keyOf(b))).reverse();
