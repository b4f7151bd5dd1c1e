import {randomUUID} from 'node:crypto';
import type {NewRace} from '@midmar/core';
import type {EntityManager} from 'typeorm';
import {findRepeat} from '../records/ownership.ts';
import {RaceEntity} from './race.entity.ts';

/** Needs the owner's lock. A repeated create gives the race as it stands. */
export const createRace = async (
  manager: EntityManager,
  ownerId: string,
  {id, name, date, track = '', kind = 'race'}: NewRace,
  createdAt: Date,
): Promise<RaceEntity> => {
  const repeat = await findRepeat(manager, RaceEntity, ownerId, id);
  if (repeat) {
    return repeat;
  }
  const race = manager.create(RaceEntity, {
    id: id ?? randomUUID(),
    ownerId,
    name,
    date,
    track,
    kind,
    createdAt,
  });
  await manager.insert(RaceEntity, race);
  return race;
};
