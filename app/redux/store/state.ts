import {
  combineReducers,
  type StateFromReducersMapObject,
} from '@reduxjs/toolkit';
import {clockSlice} from '../slices/clockSlice';
import {connectionSlice} from '../slices/connectionSlice';
import {feedsReducer} from '../slices/feedsSlice';
import {photosSlice} from '../slices/photosSlice';
import {queueSlice} from '../slices/queueSlice';
import {recordSlices} from '../slices/recordSlices';
import {sessionSlice} from '../slices/sessionSlice';

export const slices = {
  session: sessionSlice.reducer,
  connection: connectionSlice.reducer,
  clock: clockSlice.reducer,
  records: combineReducers(recordSlices),
  queue: queueSlice.reducer,
  photos: photosSlice.reducer,
  feeds: feedsReducer,
};

/** The reads' own slice is left out: only their hooks look into it. */
export type RootState = StateFromReducersMapObject<typeof slices>;
