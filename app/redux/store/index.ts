import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {combineReducers, configureStore} from '@reduxjs/toolkit';
import uuid from 'react-native-uuid';
import type {Services} from '../../services';
import {createClient} from '../../services/server/client';
import {createPushInbox} from '../../services/server/pushInbox';
import {readsApi} from '../slices/readsApi';
import {sessionSlice, signedOut} from '../slices/sessionSlice';
import {createPhoneStorage} from '../storage/phoneStorage';
import {slices} from './state';
import type {StoreContext} from './thunk';

export type {RootState} from './state';
export type {AppDispatch} from './thunk';

const combined = combineReducers({...slices, reads: readsApi.reducer});

/** Signing out empties every slice that is not named here, so a new one cannot leak to the next user. */
const reducer: typeof combined = (state, action) =>
  combined(
    state && signedOut.match(action)
      ? {
          session: state.session,
          connection: state.connection,
          clock: state.clock,
        }
      : state,
    action,
  );

/** An empty store. `startStore` fills it and keeps it current. */
export const createStore = (services: Services) => {
  const context: StoreContext = {
    services,
    client: createClient(services.server),
    storage: createPhoneStorage(
      services.storage ?? createAsyncStorage('midmar'),
    ),
    inbox: createPushInbox(),
    scope: null,
  };
  return configureStore({
    reducer,
    preloadedState: {
      session: {
        ...sessionSlice.getInitialState(),
        phoneLanguage: services.phoneLanguage,
        pushToken: uuid.v4(),
      },
    },
    middleware: defaults =>
      defaults({
        thunk: {extraArgument: context},
        // Both walk the whole state on each action: every camel and trail point.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(readsApi.middleware),
  });
};

export type AppStore = ReturnType<typeof createStore>;
