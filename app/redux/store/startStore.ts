import type {AppStore} from '.';
import {restoreSession} from '../actions/session';
import {readsApi} from '../slices/readsApi';
import {keepInSync} from '../sync/keepInSync';
import {keepSaved} from '../sync/keepSaved';
import {watchConnection} from '../sync/watchConnection';

/** Restores the store from the phone, then does all background work until the returned function is called. */
export const startStore = (store: AppStore): (() => void) => {
  const stops = [watchConnection(store)];
  let isStopped = false;

  void store.dispatch(restoreSession()).then(() => {
    if (!isStopped) {
      stops.push(keepSaved(store), keepInSync(store));
    }
  });

  return () => {
    isStopped = true;
    stops.forEach(stop => stop());
    store.dispatch(readsApi.util.resetApiState());
  };
};
