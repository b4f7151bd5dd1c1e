import {editTimeOf} from '@midmar/core';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {ClockReading} from '../../services/server/client';

/** Server processes differ a little, and every change of the offset redraws screens. */
const TOLERANCE_MS = 250;
/** The floor is stored, so it follows the server's clock in steps and not with every reply. */
const FLOOR_STEP_MS = 60_000;

export interface ClockState {
  /** The server's clock minus the phone's. */
  offsetMs: number;
  /** The next edit is stamped later than this, whatever the phone's clock does. */
  stampFloor: number;
}

const initialState: ClockState = {offsetMs: 0, stampFloor: 0};

export const clockSlice = createSlice({
  name: 'clock',
  initialState,
  reducers: {
    clockRestored: (_, {payload}: PayloadAction<ClockState>) => payload,
    editStamped: (state, {payload}: PayloadAction<number>) => {
      state.stampFloor = payload;
    },
    /** A reply only bounds the offset, so a slow one cannot spoil a good estimate. */
    clockRead: (state, {payload}: PayloadAction<ClockReading>) => {
      const leastMs = payload.serverTime - payload.receivedAt;
      const mostMs = payload.serverTime - payload.sentAt;
      if (
        state.offsetMs < leastMs - TOLERANCE_MS ||
        state.offsetMs > mostMs + TOLERANCE_MS
      ) {
        state.offsetMs = Math.round((leastMs + mostMs) / 2);
      }
      // The server ignored a stamp from the future, so later ones need not pass it.
      const now = payload.receivedAt + state.offsetMs;
      state.stampFloor = editTimeOf(state.stampFloor, now).at;
      if (payload.serverTime > state.stampFloor + FLOOR_STEP_MS) {
        state.stampFloor = payload.serverTime;
      }
    },
  },
});

export const {clockRestored, editStamped, clockRead} = clockSlice.actions;
