import type {EntityManager} from 'typeorm';

export interface WornDevice {
  camelId: string;
  deviceId: string;
  from: Date;
  /** Not included. Null while it is still worn. */
  until: Date | null;
}

/** Which devices the owner's camels have worn since a time. Oldest first. */
export const findWornDevices = (
  manager: EntityManager,
  ownerId: string,
  since: Date,
): Promise<WornDevice[]> =>
  // Putting a device on the camel that wears it must not cut a run in two, so touching spans are joined.
  manager.query(
    `SELECT "camelId", "deviceId", lower(span) AS "from", upper(span) AS until
     FROM (
       SELECT "camelId", "deviceId", unnest(range_agg(tstzrange(at, until))) AS span
       FROM fittings
       WHERE "ownerId" = $1 AND (until IS NULL OR until > $2)
       GROUP BY "camelId", "deviceId"
     ) spans
     ORDER BY "from", "camelId"`,
    [ownerId, since],
  );
