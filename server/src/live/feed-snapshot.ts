import {
  MAX_POINTS_PER_REPLY,
  Refusal,
  type FeedQuery,
  type RunState,
} from '@midmar/core';
import type {EntityManager} from 'typeorm';
import {packedRowsSql, unpackRows} from '../database/packed-rows.ts';
import {epochMsOf} from '../fix-log/epoch-sql.ts';
import type {RoundEntity} from '../rounds/round.entity.ts';
import type {Pair} from './entries.ts';

export interface Lane extends Pair {
  /** Null if the reader already has it. */
  state: RunState | null;
  /** The longer of what was asked for and what the device has confirmed. */
  reportIntervalS: number | null;
}

type PointRow = [
  seq: number,
  lane: number,
  trailIndex: number,
  t: number,
  lat: number,
  lng: number,
  speedMs: number,
  distanceM: number,
];

export type Snapshot = Pick<
  RoundEntity,
  | 'id'
  | 'status'
  | 'startedAt'
  | 'endedAt'
  | 'deadlineAt'
  | 'lastSeq'
  | 'version'
> & {lanes: Lane[]; points: PointRow[]};

type SnapshotRow = Omit<Snapshot, 'points'> & {points: Buffer};

const SNAPSHOT = `
  SELECT id, status, "startedAt", "endedAt", "deadlineAt", "lastSeq", version, (
    SELECT coalesce(json_agg(json_build_object(
      'camelId', entry."camelId",
      'deviceId', entry."deviceId",
      'state', CASE WHEN entry.version > $4 THEN state END,
      'reportIntervalS', (
        SELECT greatest(settings -> 'reportIntervalS', "confirmedSettings" -> 'reportIntervalS')
        FROM devices WHERE id = entry."deviceId" AND entry.version > $4
      )
    ) ORDER BY lane), '[]')
    FROM round_entries entry WHERE "roundId" = $1
  ) AS lanes, (
    SELECT ${packedRowsSql(['seq', 'lane', '"trailIndex"', epochMsOf('t'), 'lat', 'lng', '"speedMs"', '"distanceM"'])}
    FROM (
      SELECT * FROM round_points WHERE "roundId" = $1 AND seq > $3
      ORDER BY seq LIMIT ${MAX_POINTS_PER_REPLY}
    ) page
  ) AS points
  FROM rounds WHERE id = $1 AND "ownerId" = $2`;

/** One statement, so that the round, its standings and its points are of one moment. */
export const readSnapshot = async (
  manager: EntityManager,
  ownerId: string,
  id: string,
  {afterSeq, afterVersion = 0}: FeedQuery,
): Promise<Snapshot> => {
  const [snapshot] = await manager.query<SnapshotRow[]>(SNAPSHOT, [
    id,
    ownerId,
    afterSeq,
    afterVersion,
  ]);
  if (!snapshot) {
    throw new Refusal('not_found');
  }
  return {...snapshot, points: unpackRows<PointRow>(snapshot.points, 8)};
};
