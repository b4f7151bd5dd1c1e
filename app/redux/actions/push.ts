import type {PushReceiver} from '@midmar/core';
import type {AppThunk} from '../store/thunk';
import {asUser} from '../sync/userScope';

const registerToken = asUser(async ({api, getState}) => {
  const token = getState().session.pushToken;
  await api.me.registerPushToken({token});
  return token;
});

/**
 * The receiver in use: `useEffect(() => dispatch(getPushReceiver()).onMessage(show))`.
 * The store registers its token after each sign-in.
 */
export const getPushReceiver =
  (): AppThunk<PushReceiver> =>
  (dispatch, _getState, {services, inbox}) =>
    services.server.push ?? {
      registerToken: () => dispatch(registerToken),
      onMessage: inbox.onMessage,
    };
