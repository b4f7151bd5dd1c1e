import {createApi, EDITED_AT_HEADER, type Api} from '@midmar/core';
import type {QueuedEdit} from '../../models/edit';
import type {RecordUpdate} from '../../models/records';
import {asDeleted, unlinked} from '../selectors/overlay';
import {readsApi} from '../slices/readsApi';
import {storageFailed} from '../storage/phoneStorage';
import {ignore} from './background';
import {replacing, unlessGone} from './listing';
import {findPhoto, photoPath} from './photoFiles';
import type {UserScope} from './userScope';

const stampedApi = ({transport}: UserScope, editedAt: number) =>
  createApi(request =>
    transport({
      ...request,
      headers: {
        ...request.headers,
        [EDITED_AT_HEADER]: new Date(editedAt).toISOString(),
      },
    }),
  );

const put = <Row>(row: Row | undefined) => ({put: row ? [row] : []});

const dropped = async (from: Pick<Api['notes'], 'remove'>, id: string) => {
  await from.remove(id).catch(unlessGone);
  return {drop: [id]};
};

const withoutRace = (scope: UserScope, raceId: string): RecordUpdate => {
  const {rounds, notes} = scope.getState().records;
  return {
    rounds: replacing(rounds, [], round => round.raceId === raceId),
    notes: {put: unlinked(Object.values(notes), raceId)},
  };
};

/** Sends one edit, and gives all that it changed on the server. */
export const requestEdit = async (
  scope: UserScope,
  edit: QueuedEdit,
): Promise<RecordUpdate> => {
  const api = stampedApi(scope, edit.editedAt);
  const {id} = edit;
  const withRatings = async (
    camelId: string,
    notes: RecordUpdate['notes'],
  ) => ({
    notes,
    camels: put(await scope.api.camels.get(camelId).catch(unlessGone)),
  });

  switch (edit.kind) {
    case 'createCamel':
      return {camels: put(await api.camels.create({...edit.content, id}))};
    case 'updateCamel':
      return {camels: put(await api.camels.update(id, edit.content))};
    case 'deleteCamel': {
      const gone = await dropped(api.camels, id);
      const camel = scope.getState().records.camels[id];
      return {camels: camel ? put(asDeleted(camel)) : gone};
    }
    case 'setPhoto': {
      // The camel's deletion may have passed its photo in the queue.
      if (scope.getState().records.camels[id]?.deleted) {
        return {};
      }
      const jpeg = await scope.services.files
        .read(photoPath(scope, edit.photoUrl))
        .catch(storageFailed);
      const camel = await api.camels.setPhoto(id, jpeg);
      if (camel.photoUrl) {
        // Fetched first, so that the camel is never shown without a photo.
        await findPhoto(scope, camel.photoUrl, 'thumbnail').catch(ignore);
      }
      return {camels: put(camel)};
    }
    case 'removePhoto':
      return {camels: put(await api.camels.removePhoto(id).catch(unlessGone))};
    case 'createNote':
      return withRatings(
        edit.camelId,
        put(await api.notes.create({...edit.content, id})),
      );
    case 'updateNote':
      return withRatings(
        edit.camelId,
        put(await api.notes.update(id, edit.content)),
      );
    case 'deleteNote':
      return withRatings(edit.camelId, await dropped(api.notes, id));
    case 'createRace':
      return {races: put(await api.races.create({...edit.content, id}))};
    case 'updateRace':
      return {races: put(await api.races.update(id, edit.content))};
    case 'deleteRace':
      return {races: await dropped(api.races, id), ...withoutRace(scope, id)};
    case 'createRound':
      return {rounds: put(await api.rounds.create({...edit.content, id}))};
    case 'updateRound':
      return {rounds: put(await api.rounds.update(id, edit.content))};
    case 'deleteRound':
      return {rounds: await dropped(api.rounds, id)};
    case 'updateDevice': {
      const device = await api.devices.update(id, edit.content);
      if (edit.content.settings) {
        // New settings make a command.
        scope.dispatch(readsApi.util.invalidateTags(['devices']));
      }
      // An assignment may have taken another device off the camel.
      return edit.content.camelId
        ? {devices: {put: await scope.api.devices.list()}}
        : {devices: put(device)};
    }
    case 'updatePreferences':
      return {user: await api.me.update(edit.content)};
    case 'sendSupportMessage':
      await api.support.create({...edit.content, id});
      return {};
  }
};
