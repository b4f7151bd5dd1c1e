import {Refusal, type Camel} from '@midmar/core';
import type {EntityManager} from 'typeorm';
import {toCamel, type CamelRow} from './camel.mapper.ts';

const CAMELS_WITH_DEVICE_AND_RATINGS = `
  SELECT camel.id, camel."ownerId", camel.name, camel.sex, camel."birthYear",
    camel.breed, camel."registrationNo", camel."microchipNo", camel."ownerLabel",
    camel."photoVersion", camel.deleted, camel."createdAt", camel."updatedAt",
    device.id AS "deviceId", rated."latestRating", rated."averageRating",
    coalesce(rated."noteCount", 0) AS "noteCount"
  FROM camels camel
  LEFT JOIN devices device ON device."camelId" = camel.id AND device."ownerId" = $1
  LEFT JOIN (
    SELECT "camelId", count(*)::int AS "noteCount", avg(rating)::float8 AS "averageRating",
      (array_agg(rating ORDER BY "createdAt" DESC, arrival DESC))[1] AS "latestRating"
    FROM notes WHERE "ownerId" = $1 GROUP BY "camelId"
  ) rated ON rated."camelId" = camel.id
  WHERE camel."ownerId" = $1`;

// Sorted here, since a database's collation is whatever it was created with.
const names = new Intl.Collator('en', {numeric: true});

export const readCamels = async (
  manager: EntityManager,
  ownerId: string,
  includeDeleted: boolean,
): Promise<Camel[]> => {
  const rows = await manager.query<CamelRow[]>(
    `${CAMELS_WITH_DEVICE_AND_RATINGS} AND ($2 OR NOT camel.deleted) ORDER BY camel."createdAt", camel.id`,
    [ownerId, includeDeleted],
  );
  return rows.sort((a, b) => names.compare(a.name, b.name)).map(toCamel);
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
