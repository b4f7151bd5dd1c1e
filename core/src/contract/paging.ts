import * as z from 'zod';
import {counter, wholeNumber} from '../input/fields.ts';

export const PAGE_SIZE = 100;
export const MAX_PAGE_SIZE = 1000;

/** A page shorter than `limit` is the last one. */
export const pageQuerySchema = z.object({
  limit: wholeNumber(1, MAX_PAGE_SIZE).default(PAGE_SIZE),
  offset: counter.default(0),
});
