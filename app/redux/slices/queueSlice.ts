import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {QueuedEdit, RefusedEdit} from '../../models/edit';
import {recordsReceived} from './recordSlices';

export interface QueueState {
  /** Oldest first. */
  unsent: QueuedEdit[];
  refused: RefusedEdit[];
}

const initialState: QueueState = {unsent: [], refused: []};

const takeOut = (state: QueueState, editId: string) => {
  for (const edits of [state.unsent, state.refused]) {
    const index = edits.findIndex(edit => edit.editId === editId);
    if (index >= 0) {
      edits.splice(index, 1);
    }
  }
};

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    queueRestored: (_, {payload}: PayloadAction<QueueState>) => payload,
    editQueued: (state, {payload}: PayloadAction<QueuedEdit>) => {
      takeOut(state, payload.editId);
      state.unsent.push(payload);
    },
    editRefused: (state, {payload}: PayloadAction<RefusedEdit>) => {
      takeOut(state, payload.editId);
      state.refused.push(payload);
    },
    editDiscarded: (state, {payload}: PayloadAction<string>) =>
      takeOut(state, payload),
  },
  extraReducers: builder =>
    builder.addCase(recordsReceived, (state, {payload: {editId}}) => {
      if (editId) {
        takeOut(state, editId);
      }
    }),
});

export const {queueRestored, editQueued, editRefused, editDiscarded} =
  queueSlice.actions;
