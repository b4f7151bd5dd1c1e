import {Refusal, type EditTime} from '@midmar/core';
import {ArrayContains, type EntityManager} from 'typeorm';
import {unfitCamel} from '../devices/fitting.ts';
import {NoteEntity} from '../notes/note.entity.ts';
import {PhotoEntity} from '../photos/photo.entity.ts';
import {bury} from '../records/ownership.ts';
import {RoundEntity} from '../rounds/round.entity.ts';
import {CamelEntity} from './camel.entity.ts';

const NO_IDENTITY = {
  name: '',
  birthYear: null,
  breed: null,
  registrationNo: null,
  microchipNo: null,
  ownerLabel: null,
  photoVersion: null,
};

/** Leaves only a blank row, for its results to refer to. Needs the owner's lock. */
export const deleteCamel = async (
  manager: EntityManager,
  {id: camelId, ownerId}: CamelEntity,
  time: EditTime,
): Promise<void> => {
  const isRacing = await manager.existsBy(RoundEntity, {
    ownerId,
    status: 'live',
    camelIds: ArrayContains([camelId]),
  });
  if (isRacing) {
    throw new Refusal('camel_in_live_round');
  }
  await unfitCamel(manager, ownerId, camelId, time);
  await manager.query(
    `UPDATE rounds SET "camelIds" = array_remove("camelIds", $2)
     WHERE "ownerId" = $1 AND status = 'draft' AND $2 = ANY("camelIds")`,
    [ownerId, camelId],
  );
  const notes = await manager.findBy(NoteEntity, {camelId});
  const noteIds = notes.map(note => note.id);
  await bury(manager, ownerId, noteIds);
  await manager.delete(NoteEntity, {camelId});
  await manager.delete(PhotoEntity, {camelId});
  await manager.update(CamelEntity, camelId, {
    ...NO_IDENTITY,
    deleted: true,
    updatedAt: new Date(time.at),
  });
};
