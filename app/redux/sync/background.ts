import {selectIsOffline} from '../selectors/session';
import type {RootState} from '../store/state';

const FIRST_RETRY_MS = 1000;

/** For work whose failure needs no telling: it is tried again at the next occasion. */
export const ignore = (): undefined => undefined;

export const isOnlineAndOpen = (state: RootState) =>
  !selectIsOffline(state) && state.connection.inForeground;

interface Observable {
  getState: () => RootState;
  subscribe: (listener: () => void) => () => void;
}

/** Calls back whenever the selected value changes. Returns the function that stops it. */
export const observe = <T>(
  store: Observable,
  select: (state: RootState) => T,
  onChange: (value: T) => void,
) => {
  let last = select(store.getState());
  return store.subscribe(() => {
    const value = select(store.getState());
    if (value !== last) {
      last = value;
      onChange(value);
    }
  });
};

/** A timer whose wait doubles, up to `maxMs`, each time that it is set. */
export const createBackOff = (retry: () => void, maxMs: number) => {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let isStopped = false;
  return {
    schedule: (atLeastMs = 0) => {
      if (isStopped) {
        return;
      }
      const waitMs = Math.min(FIRST_RETRY_MS * 2 ** failures, maxMs);
      failures += 1;
      clearTimeout(timer);
      timer = setTimeout(
        retry,
        Math.max(atLeastMs, waitMs * (0.75 + Math.random() / 4)),
      );
    },
    cancel: () => clearTimeout(timer),
    reset: () => {
      failures = 0;
      clearTimeout(timer);
    },
    /** For good, since work that is under way may still fail. */
    stop: () => {
      isStopped = true;
      clearTimeout(timer);
    },
  };
};
