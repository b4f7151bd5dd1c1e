import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** The URIs of the photo files that screens have asked for, by file name. */
const initialState: Record<string, string | undefined> = {};

export const photosSlice = createSlice({
  name: 'photos',
  initialState,
  reducers: {
    photoFound: (
      state,
      {payload}: PayloadAction<{name: string; uri: string}>,
    ) => {
      state[payload.name] = payload.uri;
    },
    photoRemoved: (state, {payload: name}: PayloadAction<string>) => {
      state[name] = undefined;
    },
  },
});

export const {photoFound, photoRemoved} = photosSlice.actions;
