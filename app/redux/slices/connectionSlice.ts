import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

const initialState = {
  hasNetwork: true,
  serverAnswers: true,
  inForeground: true,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectionChanged: (
      state,
      {payload}: PayloadAction<Partial<typeof initialState>>,
    ) => {
      Object.assign(state, payload);
    },
  },
});

export const {connectionChanged} = connectionSlice.actions;
