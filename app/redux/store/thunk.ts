import type {ThunkAction, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import type {Services} from '../../services';
import type {Client} from '../../services/server/client';
import type {PushInbox} from '../../services/server/pushInbox';
import type {PhoneStorage} from '../storage/phoneStorage';
import type {UserScope} from '../sync/userScope';
import type {RootState} from './state';

/** What every thunk is handed beside the state. */
export interface StoreContext {
  services: Services;
  client: Client;
  storage: PhoneStorage;
  inbox: PushInbox;
  /** Null while signed out. */
  scope: UserScope | null;
}

export type AppDispatch = ThunkDispatch<RootState, StoreContext, UnknownAction>;

export type AppThunk<T = Promise<void>> = ThunkAction<
  T,
  RootState,
  StoreContext,
  UnknownAction
>;
