import {readsApi} from '../slices/readsApi';
import type {AppThunk} from '../store/thunk';
import {loadLiveRaces, loadRecentResults} from '../sync/loadRaces';
import {loadRecentNotes, loadUser} from '../sync/loadStable';
import {syncPhotoFiles} from '../sync/photoFiles';
import {asUser} from '../sync/userScope';

const ONCE = {subscribe: false, forceRefetch: true};

/** Brings all that should be readable offline. A list that a screen is already loading is not asked for twice. */
export const refreshAll = (): AppThunk => dispatch =>
  dispatch(
    asUser(async scope => {
      const {camels, races} = readsApi.endpoints;
      await Promise.all([
        loadUser(scope),
        loadRecentNotes(scope),
        dispatch(camels.initiate(undefined, ONCE))
          .unwrap()
          .then(() => syncPhotoFiles(scope)),
        dispatch(races.initiate(undefined, ONCE))
          .unwrap()
          .then(() => loadLiveRaces(scope))
          .then(() => loadRecentResults(scope)),
      ]);
    }),
  );
