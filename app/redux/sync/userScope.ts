import {createApi, type Api, type SignedIn, type Transport} from '@midmar/core';
import type {UnknownAction} from '@reduxjs/toolkit';
import pLimit, {type LimitFunction} from 'p-limit';
import {failureOf, refusal} from '../../models/failure';
import type {RecordUpdate} from '../../models/records';
import type {Services} from '../../services';
import {selectLanguage} from '../selectors/session';
import {recordsReceived} from '../slices/recordSlices';
import {signedOut, signInExpired} from '../slices/sessionSlice';
import type {UserStorage} from '../storage/phoneStorage';
import type {RootState} from '../store/state';
import type {AppThunk} from '../store/thunk';
import {createFreshness, type Freshness} from './freshness';
import {transportWith} from './transport';

export interface Follower {
  watchers: number;
  nudge: () => void;
  stop: () => void;
}

/**
 * All that work for one sign-in may touch. Once that sign-in is over, calls and
 * `getState` fail and `dispatch` does nothing, so late work reaches no other user.
 */
export interface UserScope {
  userId: string;
  token: string;
  services: Services;
  storage: UserStorage;
  transport: Transport;
  api: Api;
  isCurrent: () => boolean;
  getState: () => RootState;
  dispatch: (action: UnknownAction) => void;
  /** Returns to Sign-in, leaving the queue and the cache on the phone. */
  close: (options: {revoke: boolean}) => void;
  /** Closes because the server has ended the sign-in, and has Sign-in say so. */
  expire: () => void;
  /** Erasing the account ends the sign-in too, which is then no news. */
  isErasing: boolean;
  /** Throws the error on. */
  closeIfUnauthorized: (error: unknown) => never;
  freshness: Freshness;
  /** Edits join the queue one at a time, in the order in which they were made. */
  inEditOrder: LimitFunction;
  inDownloadSlot: LimitFunction;
  /** Sends and downloads under way, which a second caller joins. */
  running: Map<string, Promise<void>>;
  /** By round. */
  followers: Map<string, Follower>;
}

export const openScope =
  ({token, user}: SignedIn, storage: UserStorage): AppThunk<void> =>
  (dispatch, getState, context) => {
    const isCurrent = () => context.scope === scope;
    const whileCurrent = <T>(value: T) => {
      if (!isCurrent()) {
        throw refusal('unauthorized');
      }
      return value;
    };
    const send = dispatch(transportWith(token, isCurrent));
    const closeIfUnauthorized = (error: unknown) => {
      if (failureOf(error).code === 'unauthorized') {
        scope.expire();
      }
      throw whileCurrent(error);
    };
    const transport: Transport = async request =>
      send(whileCurrent(request)).then(whileCurrent, closeIfUnauthorized);

    const scope: UserScope = {
      userId: user.id,
      token,
      services: context.services,
      storage,
      transport,
      api: createApi(transport),
      isCurrent,
      getState: () => whileCurrent(getState()),
      dispatch: action => {
        if (isCurrent()) {
          dispatch(action);
        }
      },
      close: ({revoke}) => {
        if (isCurrent()) {
          context.scope = null;
          context.inbox.handTo(null);
          dispatch(signedOut({revoke, language: selectLanguage(getState())}));
        }
      },
      expire: () => {
        if (!scope.isErasing) {
          scope.dispatch(signInExpired());
        }
        scope.close({revoke: false});
      },
      isErasing: false,
      closeIfUnauthorized,
      freshness: createFreshness(),
      inEditOrder: pLimit(1),
      inDownloadSlot: pLimit(4),
      running: new Map(),
      followers: new Map(),
    };
    context.scope = scope;
  };

/** A thunk that works for whoever is signed in when it is dispatched. */
export const asUser =
  <T>(work: (scope: UserScope) => Promise<T>): AppThunk<Promise<T>> =>
  async (_dispatch, _getState, {scope}) => {
    if (!scope) {
      throw refusal('unauthorized');
    }
    return work(scope);
  };

/** Starts the work, unless it is already under way. */
export const runOnce = (
  {running}: UserScope,
  key: string,
  work: () => Promise<void>,
): Promise<void> => {
  const run = running.get(key) ?? work().finally(() => running.delete(key));
  running.set(key, run);
  return run;
};

/** Call it before asking the server. It gives the function that takes the answer into the cache. */
export const beginRead = ({freshness, dispatch}: UserScope) => {
  const asOf = freshness.now();
  return (update: RecordUpdate, editId?: string) =>
    dispatch(recordsReceived({...freshness.newsIn(update, asOf), editId}));
};

/** Takes the reply to a write into the cache, and the edit that it answers off the queue. */
export const acceptWrite = (
  scope: UserScope,
  update: RecordUpdate,
  editId?: string,
) => beginRead(scope)(update, editId);
