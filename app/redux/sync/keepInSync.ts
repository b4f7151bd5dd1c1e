import type {Nudge, SocketMessage} from '@midmar/core';
import type {PushInbox} from '../../services/server/pushInbox';
import {openSocket} from '../../services/server/socket';
import {getPushReceiver} from '../actions/push';
import {refreshAll} from '../actions/refresh';
import {revokeOldTokens} from '../actions/session';
import {selectIsOffline} from '../selectors/session';
import {readsApi} from '../slices/readsApi';
import type {AppStore, RootState} from '../store';
import {createBackOff, ignore, observe} from './background';
import {keepSending} from './keepSending';
import {loadLiveRaces, loadRound} from './loadRaces';
import {loadUser} from './loadStable';
import type {UserScope} from './userScope';

const MAX_REFRESH_RETRY_MS = 5 * 60_000;

const isOnlineAndOpen = (state: RootState) =>
  !selectIsOffline(state) && state.connection.inForeground;

const followNudge = (scope: UserScope, {subject, id}: Nudge) => {
  if (subject === 'device') {
    scope.dispatch(readsApi.util.invalidateTags(['devices']));
    return;
  }
  scope.followers.get(id)?.nudge();
  if (subject === 'round') {
    scope.dispatch(readsApi.util.invalidateTags(['results']));
    loadRound(scope, id).catch(ignore);
  }
};

const listen = (scope: UserScope, inbox: PushInbox) =>
  openSocket(scope.services.server, {
    hello: () => ({token: scope.token, afterSeq: inbox.afterSeq()}),
    // A slow hello is turned away too, so only a 401 signs the user out.
    onUnauthorized: () => void loadUser(scope).catch(ignore),
    onMessage: (message: SocketMessage) => {
      if (message.event === 'nudge') {
        followNudge(scope, message.data);
      } else if (message.event === 'push') {
        inbox.accept(message.data);
      } else if (message.event === 'ready') {
        // Nudges are not kept for a phone that was away.
        loadLiveRaces(scope).catch(ignore);
      }
    },
  });

const workFor = (store: AppStore, scope: UserScope, inbox: PushInbox) => {
  const sender = keepSending(scope);
  const socket = listen(scope, inbox);
  let isRegistered = false;
  let isStopped = false;

  const register = async () => {
    if (!isRegistered) {
      await store.dispatch(getPushReceiver()).registerToken();
      isRegistered = true;
    }
  };
  const refresh = () =>
    void Promise.all([store.dispatch(refreshAll()), register()]).then(
      backOff.reset,
      () => {
        if (!isStopped && isOnlineAndOpen(store.getState())) {
          backOff.schedule();
        }
      },
    );
  const backOff = createBackOff(refresh, MAX_REFRESH_RETRY_MS);
  const catchUp = () => {
    sender.wake();
    refresh();
  };
  const when = (isSo: (state: RootState) => unknown, act: () => void) =>
    observe(store, isSo, value => {
      if (value && scope.isCurrent()) {
        act();
      }
    });

  const stops = [
    when(state => state.queue.unsent.at(-1), sender.wake),
    when(isOnlineAndOpen, catchUp),
    when(state => state.connection.hasNetwork, socket.reconnect),
    sender.stop,
    socket.close,
    backOff.reset,
  ];
  catchUp();
  return () => {
    isStopped = true;
    stops.forEach(stop => stop());
  };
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
        stopWork = begin();
        if (!token) {
          store.dispatch(readsApi.util.resetApiState());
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
