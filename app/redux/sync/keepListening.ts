import type {Nudge, SocketMessage} from '@midmar/core';
import type {PushInbox} from '../../services/server/pushInbox';
import {openSocket} from '../../services/server/socket';
import {readsApi} from '../slices/readsApi';
import {ignore} from './background';
import {loadLiveRounds, loadRound} from './loadRaces';
import type {UserScope} from './userScope';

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

/** Opens the user's socket, and acts on what comes over it. */
export const keepListening = (scope: UserScope, inbox: PushInbox) =>
  openSocket(scope.services.server, {
    hello: () => ({token: scope.token, afterSeq: inbox.afterSeq()}),
    onUnauthorized: scope.expire,
    onMessage: (message: SocketMessage) => {
      if (message.event === 'nudge') {
        followNudge(scope, message.data);
      } else if (message.event === 'push') {
        inbox.accept(message.data);
      } else if (message.event === 'ready') {
        // Nudges are not kept for a phone that was away.
        loadLiveRounds(scope).catch(ignore);
      }
    },
  });
