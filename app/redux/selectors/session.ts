import type {Language, SpeedUnit, User} from '@midmar/core';
import {createSelector} from '@reduxjs/toolkit';
import type {RootState} from '../store/state';
import {createStableSelector} from './stable';

/** False until the phone's storage has been read. */
export const selectIsRestored = (state: RootState) => state.session.isRestored;

/** Oldest first. */
export const selectUnsentEdits = (state: RootState) => state.queue.unsent;

export const selectUser = createStableSelector(
  [(state: RootState) => state.session.account?.user, selectUnsentEdits],
  (user, edits): User | null =>
    user
      ? edits.reduce<User>(
          (edited, edit) =>
            edit.kind === 'updatePreferences'
              ? {...edited, ...edit.content}
              : edited,
          user,
        )
      : null,
);

export const selectLanguage = (state: RootState): Language =>
  selectUser(state)?.language ??
  state.session.chosenLanguage ??
  state.session.phoneLanguage;

export const selectSpeedUnit = (state: RootState): SpeedUnit =>
  selectUser(state)?.speedUnit ?? 'kmh';

/** The phone has no connection, or the server did not answer. */
export const selectIsOffline = ({connection}: RootState) =>
  !connection.hasNetwork || !connection.serverAnswers;

/** The server's clock minus the phone's. */
export const selectClockOffsetMs = (state: RootState) => state.clock.offsetMs;

export const selectUnsentCount = (state: RootState) =>
  state.queue.unsent.length;

/** Each stays until `retryEdit` or `discardEdit`. */
export const selectRefusedEdits = (state: RootState) => state.queue.refused;

const selectUnsentIds = createSelector(
  [selectUnsentEdits, (state: RootState) => state.records.rounds],
  (edits, rounds) =>
    new Set(
      edits.flatMap(edit => [
        edit.id,
        edit.kind === 'createRound'
          ? edit.content.raceId
          : rounds[edit.id]?.raceId,
      ]),
    ),
);

/** Whether the record with this id has an unsent edit. A race has when one of its rounds has. */
export const selectIsUnsent = (state: RootState, id: string) =>
  selectUnsentIds(state).has(id);
