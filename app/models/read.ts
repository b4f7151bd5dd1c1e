import type {Failure} from './failure';

/** What a screen shows, and how loading it is going. */
export interface Read<T> {
  data: T;
  /** There is nothing to show yet, and the first request is under way. */
  loading: boolean;
  /** Of the last request. `data` stays, so show this only in place of an empty screen. */
  failure: Failure | null;
  /** For pull to refresh and Retry. */
  refetch: () => void;
  /** True while a `refetch` runs. Polls and refreshes on focus do not set it. */
  refreshing: boolean;
}

export interface PagedRead<T> extends Read<T[]> {
  hasMore: boolean;
  loadingMore: boolean;
  /** Safe to call at any time, as `onEndReached` does. */
  loadMore: () => void;
}
