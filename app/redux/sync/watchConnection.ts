import NetInfo from '@react-native-community/netinfo';
import {AppState, type AppStateStatus} from 'react-native';
import {selectIsOffline} from '../selectors/session';
import {connectionChanged} from '../slices/connectionSlice';
import type {AppStore, RootState} from '../store';
import {createBackOff, observe} from './background';
import {transportWith} from './transport';

const MAX_PROBE_WAIT_MS = 8000;

const needsProbing = (state: RootState) =>
  selectIsOffline(state) && state.connection.inForeground;

/** While offline, asks the server now and then, since nothing else would tell that it is back. */
const keepProbing = (store: AppStore) => {
  const probe = async () => {
    try {
      await store.dispatch(transportWith())({
        method: 'GET',
        url: '/health/live',
      });
      // NetInfo can miss a change, and an answer is better evidence.
      store.dispatch(connectionChanged({hasNetwork: true}));
    } catch {
      if (needsProbing(store.getState())) {
        backOff.schedule();
      }
    }
  };
  const backOff = createBackOff(() => void probe(), MAX_PROBE_WAIT_MS);
  let steadySince = 0;
  const stopObserving = observe(store, needsProbing, isNeeded => {
    if (!isNeeded) {
      steadySince = Date.now();
      backOff.cancel();
      return;
    }
    // Each return sets off a refresh, so a link that keeps failing is asked less and less often.
    if (Date.now() - steadySince > MAX_PROBE_WAIT_MS) {
      backOff.reset();
    }
    backOff.schedule();
  });
  return {
    probeNow: () => {
      if (needsProbing(store.getState())) {
        void probe();
      }
    },
    stop: () => {
      stopObserving();
      backOff.stop();
    },
  };
};

/** Keeps the store told of the network and of whether the app is in the foreground. */
export const watchConnection = (store: AppStore) => {
  const {netInfo = NetInfo, appState = AppState} = store.dispatch(
    (_dispatch, _getState, {services}) => services,
  );
  const probing = keepProbing(store);

  // NetInfo would otherwise ask a third party whether the internet is there.
  netInfo.configure({reachabilityShouldRun: () => false});
  const stopNetInfo = netInfo.addEventListener(({isConnected}) => {
    store.dispatch(connectionChanged({hasNetwork: isConnected !== false}));
    if (isConnected) {
      probing.probeNow();
    }
  });

  const onAppState = (status: AppStateStatus) => {
    store.dispatch(connectionChanged({inForeground: status !== 'background'}));
    if (store.getState().connection.hasNetwork) {
      probing.probeNow();
    }
  };
  onAppState(appState.currentState);
  const subscription = appState.addEventListener('change', onAppState);

  return () => {
    probing.stop();
    stopNetInfo();
    subscription.remove();
  };
};
