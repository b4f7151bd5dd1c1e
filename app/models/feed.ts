import type {FeedPoint, Standing, Status} from '@midmar/core';
import type {Failure} from './failure';

/**
 * A camel's points in order, cut into stretches: `trail.flat()` is the whole.
 * A stretch keeps its identity until one of its points changes, so work on it,
 * such as thinning, can be remembered in a WeakMap.
 */
export type Trail = readonly (readonly FeedPoint[])[];

export interface LiveFeed {
  /** Null until the first reply. */
  status: Status | null;
  startedAt: string | null;
  /** When the clock stopped. A live round that has it is waiting for backlogs. */
  endedAt: string | null;
  /** Leader first, as they stood at `lastUpdateAt`. */
  standings: Standing[];
  /** By camel. A camel with no point yet has none. */
  trails: Readonly<Record<string, Trail>>;
  /** Of the last reply, in epoch milliseconds on the server's clock. */
  lastUpdateAt: number | null;
  /** Of the last request. The figures above stay. */
  failure: Failure | null;
}
