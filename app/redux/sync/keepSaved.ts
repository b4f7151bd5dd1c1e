import type {AppStore} from '../store';
import type {AppThunk} from '../store/thunk';
import {ignore, observe} from './background';

/** Long enough for the replies of one refresh to share a write. */
const CACHE_DELAY_MS = 200;

const saveSession: AppThunk = (_dispatch, getState, {storage}) =>
  storage.saveSession(getState()).catch(ignore);

const saveCache: AppThunk = async (_dispatch, getState, {scope}) =>
  scope?.storage.saveCache(getState().records).catch(ignore);

/** Writes the session and the cache as they change. The queue writes each edit itself. */
export const keepSaved = (store: AppStore) => {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const onSessionChange = () => void store.dispatch(saveSession);
  const onRecordsChange = () => {
    timer ??= setTimeout(() => {
      timer = undefined;
      void store.dispatch(saveCache);
    }, CACHE_DELAY_MS);
  };
  const stops = [
    observe(store, state => state.session, onSessionChange),
    observe(store, state => state.clock, onSessionChange),
    observe(store, state => state.records, onRecordsChange),
    () => clearTimeout(timer),
  ];
  return () => stops.forEach(stop => stop());
};
