import {getPushReceiver} from '../actions/push';
import {readsApi} from '../slices/readsApi';
import type {AppStore} from '../store';
import {createBackOff, ignore, isOnlineAndOpen} from './background';
import {loadRecentForms} from './loadHistory';
import {loadLiveRounds, loadRecentResults} from './loadRaces';
import {loadRecentNotes, loadUser} from './loadStable';
import {syncPhotoFiles} from './photoFiles';
import type {UserScope} from './userScope';

const MAX_RETRY_MS = 60_000;
const ONCE = {subscribe: false, forceRefetch: true};

/** Brings all that should be readable offline. A list that a screen is already loading is not asked for twice. */
const refreshAll = ({dispatch}: AppStore, scope: UserScope) => {
  const {camels, races} = readsApi.endpoints;
  return Promise.all([
    loadUser(scope),
    loadRecentNotes(scope),
    dispatch(camels.initiate(undefined, ONCE))
      .unwrap()
      .then(() => syncPhotoFiles(scope)),
    dispatch(races.initiate(undefined, ONCE))
      .unwrap()
      .then(() => loadLiveRounds(scope))
      .then(() => loadRecentResults(scope))
      .then(() => void loadRecentForms(scope).catch(ignore)),
  ]);
};

/** Refreshes when asked. After a failure it backs off, however often it is asked. */
export const keepRefreshing = (store: AppStore, scope: UserScope) => {
  let isRegistered = false;
  let isFailing = false;

  const register = async () => {
    if (!isRegistered) {
      await store.dispatch(getPushReceiver()).registerToken();
      isRegistered = true;
    }
  };
  const refresh = async () => {
    try {
      await Promise.all([refreshAll(store, scope), register()]);
      isFailing = false;
      backOff.reset();
    } catch {
      isFailing = store.getState().connection.hasNetwork;
      if (isOnlineAndOpen(store.getState())) {
        backOff.schedule();
      }
    }
  };
  const backOff = createBackOff(() => void refresh(), MAX_RETRY_MS);

  return {
    wake: () => (isFailing ? backOff.schedule() : void refresh()),
    stop: backOff.stop,
  };
};
