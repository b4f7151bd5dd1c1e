import type {EntityManager} from 'typeorm';
import {releaseDevicesOf} from '../devices/release.ts';
import {eraseFixesOf} from '../fix-log/fix-log.ts';
import {RoundEntity} from '../rounds/round.entity.ts';
import {UserEntity} from './user.entity.ts';

/** Needs the owner's lock. What is not named here goes by its foreign key. */
export const eraseAccount = async (
  manager: EntityManager,
  ownerId: string,
): Promise<void> => {
  await releaseDevicesOf(manager, ownerId);
  // A deadline may be finishing the live round, and its notification needs the user's row.
  await manager.findOne(RoundEntity, {
    where: {ownerId, status: 'live'},
    lock: {mode: 'pessimistic_write'},
  });
  await eraseFixesOf(manager, ownerId);
  await manager.delete(UserEntity, ownerId);
};
