import type {AppStore} from '.';
import {restoreHistory, restoreSession} from '../actions/session';
import {readsApi} from '../slices/readsApi';
import {keepInSync} from '../sync/keepInSync';
import {keepCacheSaved, keepSessionSaved} from '../sync/keepSaved';
import {watchConnection} from '../sync/watchConnection';

/** Restores the store from the phone, then does all background work until the returned function is called. */
export const startStore = (store: AppStore): (() => void) => {
  const stops = [watchConnection(store)];
  let isStopped = false;
  const begin = (job: (store: AppStore) => () => void) => {
    if (!isStopped) {
      stops.push(job(store));
    }
  };

  void store.dispatch(restoreSession()).then(async () => {
    begin(keepSessionSaved);
    // A cache saved without its history would lose it.
    await store.dispatch(restoreHistory());
    begin(keepCacheSaved);
    begin(keepInSync);
  });

  return () => {
    isStopped = true;
    stops.forEach(stop => stop());
    store.dispatch(readsApi.util.resetApiState());
  };
};
