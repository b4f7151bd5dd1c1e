import {Refusal, type Camel} from '@midmar/core';
import type {EntityManager} from 'typeorm';
import {isoOf} from '../database/iso-sql.ts';
import {compareNames} from '../records/name-order.ts';
import {toCamel, type CamelRow} from './camel.mapper.ts';

// Lateral, because a join with grouped notes turns quadratic when the planner's statistics are stale.
const CAMELS_WITH_DEVICE_AND_RATINGS = `
  SELECT camel.id, camel."ownerId", camel.name, camel.sex, camel."birthYear",
    camel.breed, camel."registrationNo", camel."microchipNo", camel."ownerLabel",
    camel."photoVersion", camel.deleted,
    ${isoOf('camel."createdAt"')} AS "createdAt", ${isoOf('camel."updatedAt"')} AS "updatedAt",
    device.id AS "deviceId", rated.*
  FROM camels camel
  LEFT JOIN devices device ON device."camelId" = camel.id
  CROSS JOIN LATERAL (
    SELECT count(*)::int AS "noteCount", avg(rating::float8) AS "averageRating",
      (array_agg(rating ORDER BY "createdAt" DESC, arrival DESC))[1] AS "latestRating"
    FROM notes WHERE "camelId" = camel.id
  ) rated
  WHERE camel."ownerId" = $1`;

export const readCamels = async (
  manager: EntityManager,
  ownerId: string,
  includeDeleted: boolean,
): Promise<Camel[]> => {
  const rows = await manager.query<CamelRow[]>(
    `${CAMELS_WITH_DEVICE_AND_RATINGS} AND ($2 OR NOT camel.deleted) ORDER BY camel."createdAt", camel.id`,
    [ownerId, includeDeleted],
  );
  return rows.sort((a, b) => compareNames(a.name, b.name)).map(toCamel);
};

/** Finds a deleted camel too, because results still name it. */
export const readCamel = async (
  manager: EntityManager,
  ownerId: string,
  id: string,
): Promise<Camel> => {
  const [row] = await manager.query<CamelRow[]>(
    `${CAMELS_WITH_DEVICE_AND_RATINGS} AND camel.id = $2`,
    [ownerId, id],
  );
  if (!row) {
    throw new Refusal('not_found');
  }
  return toCamel(row);
};
