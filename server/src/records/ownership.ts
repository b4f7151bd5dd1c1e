import {Refusal} from '@midmar/core';
import {memoize} from 'es-toolkit';
import type {
  DataSource,
  EntityManager,
  EntityTarget,
  FindOptionsWhere,
} from 'typeorm';
import {Turns} from '../platform/turns.ts';
import {TombstoneEntity} from './tombstone.entity.ts';

interface Owned {
  id: string;
  ownerId: string;
}

/** Writes wait here and not on a connection, or one account could take the whole pool. */
const ownerTurnsIn = memoize<(database: DataSource) => Turns>(
  () => new Turns(),
);

/**
 * A transaction that holds the owner's lock, so that one account's writes take turns.
 * Locks are always taken in this order: owner, devices by id, rounds by id, push feeds by owner.
 */
export const writeAsOwner = <T>(
  database: DataSource,
  ownerId: string,
  write: (manager: EntityManager) => Promise<T>,
): Promise<T> =>
  ownerTurnsIn(database).take(ownerId, () =>
    database.transaction(async manager => {
      const owners = await manager.query<unknown[]>(
        'SELECT 1 FROM users WHERE id = $1 FOR NO KEY UPDATE',
        [ownerId],
      );
      if (owners.length === 0) {
        throw new Refusal('unauthorized');
      }
      return write(manager);
    }),
  );

/** Another owner's record is not found, just as a missing one is. */
export const findOwned = async <T extends Owned>(
  manager: EntityManager,
  entity: EntityTarget<T>,
  ownerId: string,
  id: string,
): Promise<T> => {
  const record = await manager.findOneBy(entity, {
    id,
    ownerId,
  } as FindOptionsWhere<T>);
  if (!record) {
    throw new Refusal('not_found');
  }
  return record;
};

/**
 * For a create that brings its own id: the record if this is a repeat, or null
 * if the id is free. Another owner's id is not found. Nor is one that anyone has
 * deleted, since history such as a removed device's fixes still stands under it.
 */
export const findRepeat = async <T extends Owned>(
  manager: EntityManager,
  entity: EntityTarget<T>,
  ownerId: string,
  id: string | undefined,
): Promise<T | null> => {
  if (id === undefined) {
    return null;
  }
  // Two owners who bring the same id hold different owner locks.
  await manager.query(
    `SELECT pg_advisory_xact_lock(hashtext('new record'), hashtext($1))`,
    [id],
  );
  const record = await manager.findOneBy(entity, {id} as FindOptionsWhere<T>);
  if (
    record
      ? record.ownerId !== ownerId
      : await manager.existsBy(TombstoneEntity, {id})
  ) {
    throw new Refusal('not_found');
  }
  return record;
};

/** As `findOwned`, but null for a record that the owner has deleted. */
export const findUnlessBuried = async <T extends Owned>(
  manager: EntityManager,
  entity: EntityTarget<T>,
  ownerId: string,
  id: string,
): Promise<T | null> =>
  (await manager.existsBy(TombstoneEntity, {ownerId, id}))
    ? null
    : findOwned(manager, entity, ownerId, id);

/** Call it with the ids of the records being deleted. */
export const bury = async (
  manager: EntityManager,
  ownerId: string,
  ids: string[],
): Promise<void> => {
  await manager.query(
    'INSERT INTO tombstones ("ownerId", id) SELECT $1, unnest($2::uuid[]) ON CONFLICT DO NOTHING',
    [ownerId, ids],
  );
};
