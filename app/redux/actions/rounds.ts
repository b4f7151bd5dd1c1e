import type {
  ExportQuery,
  quickRunSchema,
  Round,
  runRecoverySchema,
} from '@midmar/core';
import uuid from 'react-native-uuid';
import type {input} from 'zod';
import type {Edit} from '../../models/edit';
import {selectRound} from '../selectors';
import {readsApi} from '../slices/readsApi';
import {ignore} from '../sync/background';
import {sendFirst} from '../sync/editQueue';
import {loadAround} from '../sync/loadRaces';
import {acceptWrite, asUser, type UserScope} from '../sync/userScope';

// All of these need the network. Those that resolve with a round have put it, its race and any results into the store.

const LINE_UP_EDITS: Edit['kind'][] = [
  'createCamel',
  'updateCamel',
  'deleteCamel',
  'updateDevice',
  'createRace',
  'updateRace',
  'createRound',
  'updateRound',
];

/** Sends what a round is made of, leaving photos and notes for later. It must not run otherwise than the user saw it. */
const sendLineUp = (scope: UserScope, camelIds: string[], round?: Round) => {
  const {devices} = scope.getState().records;
  const isRunning = (camelId?: string | null) =>
    camelIds.some(id => id === camelId);
  const isVital = (edit: Edit) => {
    switch (edit.kind) {
      case 'createCamel':
        return isRunning(edit.id);
      case 'updateDevice':
        return (
          edit.content.camelId !== undefined &&
          [edit.content.camelId, devices[edit.id]?.camelId].some(isRunning)
        );
      case 'createRace':
        return edit.id === round?.raceId;
      default:
        return edit.id === round?.id;
    }
  };
  return sendFirst(scope, edit => LINE_UP_EDITS.includes(edit.kind), isVital);
};

const accepted = async (scope: UserScope, round: Round) => {
  acceptWrite(scope, {rounds: {put: [round]}});
  scope.dispatch(readsApi.util.invalidateTags(['results']));
  const {races} = scope.getState().records;
  if (round.status === 'finished' || !(round.raceId in races)) {
    await loadAround(scope, round).catch(ignore);
  }
  return round;
};

/** First sends the edits that the round depends on, and rejects if one of them is refused. */
export const startRound = (roundId: string) =>
  asUser(async scope => {
    const round = selectRound(scope.getState(), roundId);
    await sendLineUp(scope, round?.camelIds ?? [], round);
    return accepted(scope, await scope.api.rounds.start(roundId));
  });

/** With `wait`, the clock stops and the round stays live for the trackers' backlogs. */
export const endRound = (roundId: string, {wait = false} = {}) =>
  asUser(async scope =>
    accepted(scope, await scope.api.rounds.end(roundId, {wait})),
  );

/** Pass the same `id` when trying again, so that a lost reply makes no second round. */
export const quickRun = (run: input<typeof quickRunSchema>) =>
  asUser(async scope => {
    await sendLineUp(scope, run.camelIds);
    const body = {id: uuid.v4(), ...run};
    return accepted(scope, await scope.api.training.quickRun(body));
  });

/** Saves found runs as one finished training round. */
export const recoverRuns = (recovery: input<typeof runRecoverySchema>) =>
  asUser(async scope => {
    await sendLineUp(scope, []);
    const body = {id: uuid.v4(), ...recovery};
    return accepted(scope, await scope.api.training.recover(body));
  });

/** Resolves with the file's bytes. */
export const exportRound = (roundId: string, format: ExportQuery['format']) =>
  asUser(({api}) => api.rounds.export(roundId, {format}));
