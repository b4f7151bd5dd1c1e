import {Refusal, type EditTime} from '@midmar/core';
import type {EntityManager} from 'typeorm';
import {applyEdit} from '../records/apply-edit.ts';
import {findOwned} from '../records/ownership.ts';
import {CamelEntity} from './camel.entity.ts';

/** A camel that can still be changed. A deleted one is not found. */
export const findStabledCamel = async (
  manager: EntityManager,
  ownerId: string,
  id: string,
): Promise<CamelEntity> => {
  const camel = await findOwned(manager, CamelEntity, ownerId, id);
  if (camel.deleted) {
    throw new Refusal('not_found');
  }
  return camel;
};

/** Applies an edit, and tells whether any of it was new enough to win. */
export const editCamel = async (
  manager: EntityManager,
  camel: CamelEntity,
  changes: Partial<CamelEntity>,
  time: EditTime,
): Promise<boolean> => {
  const winning = await applyEdit(manager, camel, changes, time);
  const won = Object.keys(winning).length > 0;
  if (won && time.at > camel.updatedAt.getTime()) {
    await manager.update(CamelEntity, camel.id, {updatedAt: new Date(time.at)});
  }
  return won;
};
