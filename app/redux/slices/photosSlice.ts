import {
  createSlice,
  prepareAutoBatched,
  type PayloadAction,
} from '@reduxjs/toolkit';

interface FoundPhoto {
  name: string;
  uri: string;
}

/** The URIs of the photo files that screens have asked for, by file name. */
const initialState: Record<string, string | undefined> = {};

export const photosSlice = createSlice({
  name: 'photos',
  initialState,
  reducers: {
    photoFound: {
      // A list's photos turn up together, and are drawn in one pass.
      prepare: prepareAutoBatched<FoundPhoto>(),
      reducer: (state, {payload}: PayloadAction<FoundPhoto>) => {
        state[payload.name] = payload.uri;
      },
    },
    photoRemoved: (state, {payload: name}: PayloadAction<string>) => {
      state[name] = undefined;
    },
  },
});

export const {photoFound, photoRemoved} = photosSlice.actions;
