import type {Fix, TimeSpan} from '@midmar/core';
import type {EntityManager} from 'typeorm';
import {packedRowsSql, unpackRows} from '../database/packed-rows.ts';
import {queryPrepared} from '../database/query-prepared.ts';
import {allowSilence} from '../database/silence.ts';
import {epochMsOf, timestampOf} from './epoch-sql.ts';

export interface DeviceFixes {
  deviceId: string;
  ownerId: string;
  /** Null until the device's first fix. */
  sourceId: number | null;
  /** At most one for each moment. */
  fixes: Fix[];
}

const openSources = async (manager: EntityManager, devices: DeviceFixes[]) => {
  if (devices.length === 0) {
    return new Map<string, number>();
  }
  const sources = await manager.query<{deviceId: string; id: number}[]>(
    `INSERT INTO fix_sources ("deviceId", "ownerId")
     SELECT * FROM unnest($1::uuid[], $2::uuid[])
     RETURNING "deviceId", id`,
    [devices.map(each => each.deviceId), devices.map(each => each.ownerId)],
  );
  return new Map(sources.map(({deviceId, id}) => [deviceId, id]));
};

const APPEND = `
  WITH stored AS (
    INSERT INTO fixes ("sourceId", t, lat, lng, "speedMs")
    SELECT source, ${timestampOf('t')}, lat, lng, speed
    FROM json_to_recordset($1) AS fix (source integer, t float8, lat float8, lng float8, speed real)
    ON CONFLICT DO NOTHING
    RETURNING "sourceId", t
  )
  SELECT "sourceId", json_agg(${epochMsOf('t')}) AS times FROM stored GROUP BY 1`;

/** Gives, by device, the fixes that the log did not hold yet. Call it with the devices locked. */
export const appendFixes = async (
  manager: EntityManager,
  reported: DeviceFixes[],
): Promise<Map<string, Fix[]>> => {
  const devices = reported.filter(({fixes}) => fixes.length > 0);
  const fresh = new Map<string, Fix[]>();
  if (devices.length === 0) {
    return fresh;
  }
  const opened = await openSources(
    manager,
    devices.filter(({sourceId}) => sourceId === null),
  );
  const bySource = new Map(
    devices.map(each => [each.sourceId ?? opened.get(each.deviceId), each]),
  );
  const rows = [...bySource].flatMap(([source, {fixes}]) =>
    fixes.map(({t, lat, lng, speedMs}) => ({
      source,
      t,
      lat,
      lng,
      // PostgreSQL refuses a number too near zero for a real, where this rounds it.
      speed: speedMs && Math.fround(speedMs),
    })),
  );
  const stored = await queryPrepared<{sourceId: number; times: number[]}>(
    manager,
    APPEND,
    [JSON.stringify(rows)],
  );
  for (const {sourceId, times} of stored) {
    const {deviceId, fixes} = bySource.get(sourceId) as DeviceFixes;
    const storedTimes = new Set(times);
    fresh.set(
      deviceId,
      fixes.filter(({t}) => storedTimes.has(t)),
    );
  }
  return fresh;
};

type FixRow = [t: number, lat: number, lng: number, speedMs: number];

const READ = `
  SELECT "deviceId", (
    SELECT ${packedRowsSql([epochMsOf('t'), 'lat', 'lng', `coalesce("speedMs", 'NaN')`])}
    FROM fixes WHERE "sourceId" = source.id AND t BETWEEN $3 AND $4
  ) AS fixes
  FROM fix_sources source WHERE "ownerId" = $1 AND "deviceId" = ANY($2)`;

/** The owner's fixes within a span, by device and oldest first. The devices may since have been removed. */
export const readFixes = async (
  manager: EntityManager,
  ownerId: string,
  deviceIds: string[],
  {from, to}: TimeSpan,
): Promise<Map<string, Fix[]>> => {
  const rows = await manager.query<{deviceId: string; fixes: Buffer}[]>(READ, [
    ownerId,
    deviceIds,
    new Date(from),
    new Date(to),
  ]);
  return new Map(
    rows.map(({deviceId, fixes}) => [
      deviceId,
      unpackRows<FixRow>(fixes, 4).map(([t, lat, lng, speedMs]) =>
        Number.isNaN(speedMs) ? {t, lat, lng} : {t, lat, lng, speedMs},
      ),
    ]),
  );
};

/** Call it with the owner's devices locked, so that no report adds a fix meanwhile. */
export const eraseFixesOf = async (
  manager: EntityManager,
  ownerId: string,
): Promise<void> => {
  await allowSilence(manager);
  await manager.query(
    `WITH erased AS (DELETE FROM fix_sources WHERE "ownerId" = $1 RETURNING id)
     DELETE FROM fixes WHERE "sourceId" = ANY(ARRAY(SELECT id FROM erased))`,
    [ownerId],
  );
};
