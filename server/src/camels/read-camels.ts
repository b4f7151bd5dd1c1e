import {Refusal, type Camel} from '@midmar/core';
import type {EntityManager} from 'typeorm';
import {isoOf} from '../database/iso-sql.ts';

// Lateral, because a join with grouped notes turns quadratic when the planner's statistics are stale.
// The notes come in order from their index, where an ordered aggregate would sort them.
const CAMELS_WITH_DEVICE_AND_RATINGS = `
  SELECT camel.id, camel."ownerId", camel.name, camel.sex, camel."birthYear",
    camel.breed, camel."registrationNo", camel."microchipNo", camel."ownerLabel",
    '/camels/' || camel.id || '/photo?v=' || camel."photoVersion" AS "photoUrl", camel.deleted,
    ${isoOf('camel."createdAt"')} AS "createdAt", ${isoOf('camel."updatedAt"')} AS "updatedAt",
    device.id AS "deviceId", rated.*
  FROM camels camel
  LEFT JOIN devices device ON device."camelId" = camel.id
  CROSS JOIN LATERAL (
    SELECT count(*)::int AS "noteCount", sum(rating)::float8 / count(*) AS "averageRating",
      (array_agg(rating))[1] AS "latestRating"
    FROM (SELECT rating FROM notes WHERE "camelId" = camel.id ORDER BY "createdAt" DESC, arrival DESC) newest_first
  ) rated
  WHERE camel."ownerId" = $1`;

export const readCamels = (
  manager: EntityManager,
  ownerId: string,
  includeDeleted: boolean,
): Promise<Camel[]> =>
  manager.query(
    `${CAMELS_WITH_DEVICE_AND_RATINGS} AND ($2 OR NOT camel.deleted) ORDER BY camel."createdAt", camel.id`,
    [ownerId, includeDeleted],
  );

/** Finds a deleted camel too, because results still name it. */
export const readCamel = async (
  manager: EntityManager,
  ownerId: string,
  id: string,
): Promise<Camel> => {
  const [camel] = await manager.query<Camel[]>(
    `${CAMELS_WITH_DEVICE_AND_RATINGS} AND camel.id = $2`,
    [ownerId, id],
  );
  if (!camel) {
    throw new Refusal('not_found');
  }
  return camel;
};
