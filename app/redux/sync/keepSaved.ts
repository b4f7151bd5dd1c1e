import type {AppStore} from '../store';
import type {AppThunk} from '../store/thunk';
import {ignore, observe} from './background';

/** Long enough for the replies of one refresh to share a write. */
const CACHE_DELAY_MS = 200;

const saveSession: AppThunk = (_dispatch, getState, {storage}) =>
  storage.saveSession(getState()).catch(ignore);

const saveCache: AppThunk = async (_dispatch, getState, {scope}) =>
  scope?.storage.saveCache(getState().records).catch(ignore);

export const keepSessionSaved = (store: AppStore) => {
  const save = () => void store.dispatch(saveSession);
  const stops = [
    observe(store, state => state.session, save),
    observe(store, state => state.clock, save),
  ];
  return () => stops.forEach(stop => stop());
};

/** The queue is no part of it, and writes each edit itself. */
export const keepCacheSaved = (store: AppStore) => {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const saveSoon = () => {
    timer ??= setTimeout(() => {
      timer = undefined;
      void store.dispatch(saveCache);
    }, CACHE_DELAY_MS);
  };
  // The first screen may have had replies already.
  saveSoon();
  const stopObserving = observe(store, state => state.records, saveSoon);
  return () => {
    stopObserving();
    clearTimeout(timer);
  };
};
