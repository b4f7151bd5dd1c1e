import {createApi, type Api, type Transport} from '@midmar/core';
import {clockRead} from '../slices/clockSlice';
import {connectionChanged} from '../slices/connectionSlice';
import type {AppThunk} from '../store/thunk';

/** The client, telling the store what each call shows about the connection and the clock. */
export const transportWith =
  (token?: string, isWanted = () => true): AppThunk<Transport> =>
  (dispatch, getState, {client}) => {
    const report = (serverAnswers: boolean) => {
      if (getState().connection.serverAnswers !== serverAnswers) {
        dispatch(connectionChanged({serverAnswers}));
      }
    };
    return request =>
      client(request, {
        token,
        onAnswer: reading => {
          if (isWanted()) {
            dispatch(clockRead(reading));
            report(true);
          }
        },
        onSilence: () => {
          if (isWanted()) {
            report(false);
          }
        },
      });
  };

/** For the calls that belong to no signed-in user. */
export const apiWith =
  (token?: string): AppThunk<Api> =>
  dispatch =>
    createApi(dispatch(transportWith(token)));
