import {
  newRaceSchema,
  newRoundSchema,
  raceChangesSchema,
  roundChangesSchema,
} from '@midmar/core';
import uuid from 'react-native-uuid';
import type {input} from 'zod';
import {refusal} from '../../models/failure';
import {selectRace, selectRound, selectRoundsOfRace} from '../selectors';
import type {RootState} from '../store/state';
import type {AppThunk} from '../store/thunk';
import {changedFrom, checked, existing} from '../sync/editInput';
import {queueEdit} from '../sync/editQueue';

// All of these are queued: they work offline, and resolve with the record's id once stored on the phone.
// An update sends only the fields that differ from the record as it is shown.

const draftRound = (state: RootState, id: string) => {
  const round = existing(selectRound(state, id));
  if (round.status !== 'draft') {
    throw refusal('round_not_draft');
  }
  return round;
};

export const createRace = (race: input<typeof newRaceSchema>) =>
  queueEdit(() => {
    const {id = uuid.v4(), ...content} = checked(newRaceSchema, race);
    return {kind: 'createRace', id, label: content.name, content};
  });

export const updateRace = (
  id: string,
  changes: input<typeof raceChangesSchema>,
) =>
  queueEdit(state => {
    const race = existing(selectRace(state, id));
    const content = changedFrom(race, checked(raceChangesSchema, changes));
    return {kind: 'updateRace', id, label: race.name, content};
  });

export const deleteRace = (id: string) =>
  queueEdit(state => {
    if (selectRoundsOfRace(state, id).some(({status}) => status !== 'draft')) {
      throw refusal('race_has_results');
    }
    const label = existing(selectRace(state, id)).name;
    return {kind: 'deleteRace', id, label};
  });

/** Without `order`, it goes after the race's last round. */
export const createRound = (round: input<typeof newRoundSchema>) =>
  queueEdit(state => {
    const {id = uuid.v4(), ...plan} = checked(newRoundSchema, round);
    const last = selectRoundsOfRace(state, plan.raceId).at(-1);
    const content = {order: last ? last.order + 1 : 0, ...plan};
    return {kind: 'createRound', id, label: content.name, content};
  });

export const updateRound = (
  id: string,
  changes: input<typeof roundChangesSchema>,
) =>
  queueEdit(state => {
    const round = draftRound(state, id);
    const content = changedFrom(round, checked(roundChangesSchema, changes));
    return {kind: 'updateRound', id, label: round.name, content};
  });

export const deleteRound = (id: string) =>
  queueEdit(state => {
    const label = draftRound(state, id).name;
    return {kind: 'deleteRound', id, label};
  });

/** Takes all of a race's round ids in their new order. A round that has started keeps its place. */
export const reorderRounds =
  (roundIds: string[]): AppThunk =>
  async (dispatch, getState) => {
    let order = -1;
    const moves = roundIds.flatMap(id => {
      const round = existing(selectRound(getState(), id));
      const isDraft = round.status === 'draft';
      order = isDraft ? order + 1 : Math.max(order, round.order);
      return isDraft ? [updateRound(id, {order})] : [];
    });
    await Promise.all(moves.map(move => dispatch(move)));
  };
