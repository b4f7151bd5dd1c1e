import {randomUUID} from 'node:crypto';
import * as core from '@midmar/core';
import {
  applyEdit,
  refuseIfRacing,
  stabledCamel,
  type Account,
} from './account.ts';
import {swap} from './devices.ts';
import {iso, latestFirst, pageOf, read, type Routes} from './routing.ts';

const notesOf = ({notes}: Account, camelId?: string) =>
  latestFirst(
    notes.all().filter(note => note.camelId === (camelId ?? note.camelId)),
    note => note.createdAt,
  );

const derivedFields = (account: Account, id: string) => {
  const ratings = notesOf(account, id).map(note => note.rating);
  const stars = ratings.reduce((sum, rating) => sum + rating, 0);
  return {
    deviceId:
      account.devices.all().find(({camelId}) => camelId === id)?.id ?? null,
    latestRating: ratings[0] ?? null,
    averageRating: ratings.length > 0 ? stars / ratings.length : null,
    noteCount: ratings.length,
  };
};

const present = (account: Account, camel: core.Camel): core.Camel => ({
  ...camel,
  ...derivedFields(account, camel.id),
});

/** A race that has been deleted costs the link, and not the note. */
const linked = <T extends {raceId?: string | null}>(
  {races}: Account,
  note: T,
): T =>
  note.raceId && !races.all().some(race => race.id === note.raceId)
    ? {...note, raceId: null}
    : note;

export const stableRoutes: Routes = {
  'GET /camels': (account, {input}) => {
    const {includeDeleted} = read(core.camelsQuerySchema, input);
    return account.camels
      .all()
      .filter(camel => includeDeleted || !camel.deleted)
      .map(camel => present(account, camel));
  },
  'GET /camels/:id': (account, {id}) =>
    present(account, account.camels.get(id)),
  'POST /camels': (account, {input, time}) => {
    const profile = read(core.newCamelSchema, input);
    const {id} = account.camels.create(profile, () => ({
      birthYear: null,
      breed: null,
      registrationNo: null,
      microchipNo: null,
      ownerLabel: null,
      ...profile,
      ...derivedFields(account, ''),
      ownerId: account.user.id,
      photoUrl: null,
      deleted: false,
      createdAt: iso(time.at),
      updatedAt: iso(time.at),
    }));
    return present(account, stabledCamel(account, id));
  },
  'PUT /camels/:id': (account, {id, input, time}) => {
    const changes = read(core.camelChangesSchema, input);
    const camel = applyEdit(stabledCamel(account, id), changes, time);
    return present(account, applyEdit(camel, {updatedAt: iso(time.at)}, time));
  },
  'DELETE /camels/:id': (account, {id, now}) => {
    refuseIfRacing(account, id, 'camel_in_live_round');
    Object.assign(account.camels.get(id), {deleted: true, photoUrl: null});
    notesOf(account, id).forEach(account.notes.remove);
    swap(account, {deviceId: null, camelId: id}, {at: now, onArrival: true});
    for (const round of account.rounds.all()) {
      if (round.status === 'draft') {
        round.camelIds = round.camelIds.filter(camelId => camelId !== id);
      }
    }
  },
  'GET /camels/:id/photo': (account, {id}) => {
    const photo = account.photos.get(account.camels.get(id).photoUrl ?? '');
    if (!photo) {
      throw new core.Refusal('not_found');
    }
    return photo;
  },
  'PUT /camels/:id/photo': (account, {id, input, time}) => {
    const camel = stabledCamel(account, id);
    const [first, second] = new Uint8Array(input as ArrayBuffer);
    if (first !== 0xff || second !== 0xd8) {
      throw new core.Refusal('not_an_image');
    }
    const photoUrl = `/camels/${id}/photo?v=${randomUUID()}`;
    account.photos.set(photoUrl, input as ArrayBuffer);
    return present(account, applyEdit(camel, {photoUrl}, time));
  },
  'DELETE /camels/:id/photo': (account, {id, time}) =>
    present(
      account,
      applyEdit(stabledCamel(account, id), {photoUrl: null}, time),
    ),

  'GET /notes': (account, {input}) => {
    const query = read(core.notesQuerySchema, input);
    return pageOf(notesOf(account, query.camelId), query);
  },
  'POST /notes': (account, {input, time}) => {
    const note = linked(account, read(core.newNoteSchema, input));
    return account.notes.create(note, () => ({
      text: '',
      raceId: null,
      ...note,
      ownerId: stabledCamel(account, note.camelId).ownerId,
      createdAt: iso(time.at),
    }));
  },
  'PUT /notes/:id': (account, {id, input, time}) => {
    const changes = linked(account, read(core.noteChangesSchema, input));
    return applyEdit(account.notes.get(id), changes, time);
  },
  'DELETE /notes/:id': ({notes}, {id}) => notes.remove(notes.get(id)),
};
