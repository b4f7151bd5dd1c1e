import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** The URIs of the photo files that screens have asked for, by file name. */
const initialState: Record<string, string> = {};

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
  },
});

export const {photoFound} = photosSlice.actions;
