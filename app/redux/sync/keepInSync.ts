import type {PushInbox} from '../../services/server/pushInbox';
import {revokeOldTokens} from '../actions/session';
import {readsApi} from '../slices/readsApi';
import type {AppStore, RootState} from '../store';
import {ignore, isOnlineAndOpen, observe} from './background';
import {keepListening} from './keepListening';
import {keepRefreshing} from './keepRefreshing';
import {keepSending} from './keepSending';
import type {UserScope} from './userScope';

const workFor = (store: AppStore, scope: UserScope, inbox: PushInbox) => {
  const sender = keepSending(scope);
  const refresher = keepRefreshing(store, scope);
  const socket = keepListening(scope, inbox);
  const when = (isSo: (state: RootState) => unknown, act: () => void) =>
    observe(store, isSo, value => {
      if (value && scope.isCurrent()) {
        act();
      }
    });

  const stops = [
    when(state => state.queue.unsent.at(-1), sender.wake),
    when(state => state.connection.hasNetwork, sender.wake),
    when(state => state.connection.inForeground, sender.wake),
    when(state => state.connection.serverAnswers, sender.hurry),
    when(isOnlineAndOpen, refresher.wake),
    when(state => state.connection.hasNetwork, socket.reconnect),
    sender.stop,
    refresher.stop,
    socket.close,
  ];
  sender.wake();
  refresher.wake();
  return () => stops.forEach(stop => stop());
};

/** Runs the queue, the refresh and the socket for whoever is signed in. */
export const keepInSync = (store: AppStore) => {
  const context = store.dispatch((_dispatch, _getState, extra) => extra);
  const begin = () =>
    context.scope && workFor(store, context.scope, context.inbox);
  const revoke = () => void store.dispatch(revokeOldTokens()).catch(ignore);

  let stopWork = begin();
  revoke();
  const stops = [
    observe(
      store,
      state => state.session.account?.token,
      token => {
        stopWork?.();
        store.dispatch(readsApi.util.resetApiState());
        stopWork = begin();
        if (!token) {
          context.services.notifications.clear().catch(ignore);
        }
        revoke();
      },
    ),
    observe(store, isOnlineAndOpen, isSo => {
      if (isSo) {
        revoke();
      }
    }),
    () => stopWork?.(),
  ];
  return () => stops.forEach(stop => stop());
};
