import type {
  AccountErasure,
  Credentials,
  Language,
  PasswordChange,
  PasswordReset,
  registrationSchema,
  ResetRequest,
  SignedIn,
} from '@midmar/core';
import type {input} from 'zod';
import {failureOf} from '../../models/failure';
import type {TableName} from '../../models/records';
import {selectIsRestored, selectLanguage} from '../selectors/session';
import {clockRestored} from '../slices/clockSlice';
import {queueRestored} from '../slices/queueSlice';
import {recordsReceived, TABLE_NAMES} from '../slices/recordSlices';
import {
  languageChosen,
  sessionRestored,
  signedIn,
  tokenRevoked,
} from '../slices/sessionSlice';
import {storageFailed} from '../storage/phoneStorage';
import type {AppThunk} from '../store/thunk';
import {ignore} from '../sync/background';
import {apiWith} from '../sync/transport';
import {asUser, openScope, type UserScope} from '../sync/userScope';
import {updatePreferences} from './account';

/** All that the first screen shows. */
const STABLE_TABLES: TableName[] = ['camels', 'devices'];
const HISTORY_TABLES = TABLE_NAMES.filter(
  name => !STABLE_TABLES.includes(name),
);

/** Reads what the phone holds for a user. Resolves with the function that puts it into the store. */
const readAccount =
  (account: SignedIn, tables: TableName[]): AppThunk<Promise<() => void>> =>
  async (dispatch, _getState, context) => {
    const storage = context.storage.ofUser(account.user.id);
    const {queue, records, pushCursor} = await storage.read(tables);
    return () => {
      context.scope?.close({revoke: true});
      dispatch(queueRestored(queue));
      dispatch(recordsReceived(records));
      dispatch(openScope(account, storage));
      context.inbox.handTo({
        cursor: pushCursor,
        onDelivered: cursor =>
          void storage.savePushCursor(cursor).catch(ignore),
      });
    };
  };

const enter =
  (account: SignedIn): AppThunk =>
  async (dispatch, getState, {storage}) => {
    const open = await dispatch(readAccount(account, TABLE_NAMES));
    open();
    dispatch(signedIn(account));
    await storage.saveSession(getState()).catch(ignore);
  };

/** Returns to Sign-in and takes all of the user's data off the phone. */
const leave =
  (scope: UserScope, options: {revoke: boolean}): AppThunk =>
  async (_dispatch, getState, {storage, services}) => {
    scope.close(options);
    await Promise.all([
      scope.storage.erase(),
      storage.saveSession(getState()),
      services.files.remove(scope.userId),
    ]).catch(storageFailed);
  };

/** Opens the app as soon as the stable is read, and leaves years of history to `restoreHistory`. */
export const restoreSession =
  (): AppThunk =>
  async (dispatch, getState, {storage}) => {
    const stored = await storage.readSession();
    const account = stored?.session.account ?? null;
    const open =
      account &&
      (await dispatch(readAccount(account, STABLE_TABLES)).catch(ignore));
    if (selectIsRestored(getState())) {
      return;
    }
    if (stored) {
      dispatch(clockRestored(stored.clock));
    }
    open?.();
    dispatch(
      sessionRestored(
        stored ? {...stored.session, account: open ? account : null} : {},
      ),
    );
  };

/** Adds only the records of which the server has said nothing yet. */
export const restoreHistory =
  (): AppThunk =>
  async (_dispatch, _getState, {scope}) => {
    if (scope) {
      const stored = await scope.storage.readCache(HISTORY_TABLES);
      scope.dispatch(recordsReceived(scope.freshness.newsIn(stored, 0)));
    }
  };

/** Tells the server of the sign-outs that it has not heard of. */
export const revokeOldTokens = (): AppThunk => async (dispatch, getState) => {
  for (const token of getState().session.tokensToRevoke) {
    try {
      await dispatch(apiWith(token)).auth.logout();
    } catch (error) {
      if (failureOf(error).code !== 'unauthorized') {
        throw error;
      }
    }
    dispatch(tokenRevoked(token));
  }
};

/** Signed in, it also changes the account's language. */
export const chooseLanguage =
  (language: Language): AppThunk =>
  async (dispatch, _getState, {scope}) => {
    dispatch(languageChosen(language));
    if (scope) {
      await dispatch(updatePreferences({language}));
    }
  };

export const signIn =
  (body: Credentials): AppThunk =>
  async dispatch =>
    dispatch(enter(await dispatch(apiWith()).auth.login(body)));

/** The account gets the language that Sign-in is shown in, unless `body` names one. */
export const register =
  (body: input<typeof registrationSchema>): AppThunk =>
  async (dispatch, getState) => {
    const language = body.language ?? selectLanguage(getState());
    const {auth} = dispatch(apiWith());
    await dispatch(enter(await auth.register({...body, language})));
  };

export const requestPasswordReset =
  (body: ResetRequest): AppThunk =>
  dispatch =>
    dispatch(apiWith()).auth.forgot(body);

/** Signs in with the new password. */
export const resetPassword =
  (body: PasswordReset): AppThunk =>
  async dispatch =>
    dispatch(enter(await dispatch(apiWith()).auth.reset(body)));

export const changePassword = (body: PasswordChange) =>
  asUser(({api}) => api.me.changePassword(body));

/** Works offline. Unsent and refused edits are lost, so warn of them first. */
export const signOut = (): AppThunk => dispatch =>
  dispatch(asUser(scope => dispatch(leave(scope, {revoke: true}))));

export const eraseAccount =
  (body: AccountErasure): AppThunk =>
  dispatch =>
    dispatch(
      asUser(async scope => {
        scope.isErasing = true;
        // Outside the scope, which a 401 on another call may close before this reply comes.
        await dispatch(apiWith(scope.token))
          .me.erase(body)
          .catch((error: unknown) => {
            scope.isErasing = false;
            scope.closeIfUnauthorized(error);
          });
        await dispatch(leave(scope, {revoke: false}));
      }),
    );
