import type {Language, SignedIn} from '@midmar/core';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {recordsReceived} from './recordSlices';

export interface SessionState {
  isRestored: boolean;
  account: SignedIn | null;
  /** Of the user whose sign-in the server has just ended. */
  expiredEmail: string | null;
  phoneLanguage: Language;
  chosenLanguage: Language | null;
  /** Names this install to the server. */
  pushToken: string;
  /** Of sign-outs that the server has not heard of yet. */
  tokensToRevoke: string[];
}

const initialState: SessionState = {
  isRestored: false,
  account: null,
  expiredEmail: null,
  phoneLanguage: 'en',
  chosenLanguage: null,
  pushToken: '',
  tokensToRevoke: [],
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionRestored: (
      state,
      {payload}: PayloadAction<Partial<SessionState>>,
    ) => ({...state, ...payload, isRestored: true}),
    languageChosen: (state, {payload}: PayloadAction<Language>) => {
      state.chosenLanguage = payload;
    },
    signedIn: (state, {payload}: PayloadAction<SignedIn>) => {
      state.account = payload;
      state.expiredEmail = null;
    },
    signInExpired: state => {
      state.expiredEmail = state.account?.user.email ?? null;
    },
    /** Sign-in goes on in the language that the user had. */
    signedOut: (
      state,
      {payload}: PayloadAction<{language: Language; revoke: boolean}>,
    ) => {
      if (state.account && payload.revoke) {
        state.tokensToRevoke.push(state.account.token);
      }
      state.chosenLanguage = payload.language;
      state.account = null;
    },
    tokenRevoked: (state, {payload}: PayloadAction<string>) => {
      state.tokensToRevoke = state.tokensToRevoke.filter(
        token => token !== payload,
      );
    },
  },
  extraReducers: builder =>
    builder.addCase(recordsReceived, (state, {payload: {user}}) => {
      if (state.account && user) {
        state.account.user = user;
      }
    }),
});

export const {
  sessionRestored,
  languageChosen,
  signedIn,
  signInExpired,
  signedOut,
  tokenRevoked,
} = sessionSlice.actions;
