import {randomUUID} from 'node:crypto';
import type {NewRound} from '@midmar/core';
import type {EntityManager} from 'typeorm';
import {RaceEntity} from '../races/race.entity.ts';
import {findOwned, findRepeat} from '../records/ownership.ts';
import {lineUp} from './line-up.ts';
import {RoundEntity} from './round.entity.ts';

const nextOrderIn = async (manager: EntityManager, raceId: string) =>
  ((await manager.maximum(RoundEntity, 'order', {raceId})) ?? -1) + 1;

/** Makes a draft. Needs the owner's lock. A repeated create gives the round as it stands. */
export const createRound = async (
  manager: EntityManager,
  ownerId: string,
  {id, raceId, name, distanceM, camelIds, order}: NewRound,
  createdAt: Date,
): Promise<RoundEntity> => {
  const repeat = await findRepeat(manager, RoundEntity, ownerId, id);
  if (repeat) {
    return repeat;
  }
  await findOwned(manager, RaceEntity, ownerId, raceId);
  const round = manager.create(RoundEntity, {
    id: id ?? randomUUID(),
    ownerId,
    raceId,
    name,
    distanceM,
    camelIds: await lineUp(manager, ownerId, camelIds),
    order: order ?? (await nextOrderIn(manager, raceId)),
    status: 'draft',
    startedAt: null,
    endedAt: null,
    deadlineAt: null,
    createdAt,
  });
  await manager.insert(RoundEntity, round);
  return round;
};
