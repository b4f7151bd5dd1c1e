import {checkInput} from '@midmar/core';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';
import type {ZodType} from 'zod';
import {refusal} from '../../models/failure';

/** Holds input to the server's own rules, so that it fails now and not hours later. */
export const checked = <T>(schema: ZodType<T>, input: unknown): T => {
  const result = checkInput(schema, input);
  if (!result.ok) {
    throw refusal('invalid_input', {fields: result.fields});
  }
  // As it will be stored and sent, without the fields that are undefined.
  return JSON.parse(JSON.stringify(result.value)) as T;
};

export const existing = <T>(record: T | undefined): T => {
  if (!record) {
    throw refusal('not_found');
  }
  return record;
};

/** A field that is saved unchanged must not overwrite another phone's edit of it. */
export const changedFrom = <T extends object>(
  record: Partial<Record<keyof T, unknown>>,
  changes: T,
) =>
  Object.fromEntries(
    Object.entries(changes).filter(([field, value]) => {
      const held = record[field as keyof T];
      return copyWithStructuralSharing(held, value) !== held;
    }),
  ) as Partial<T>;
