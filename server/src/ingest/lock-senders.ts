import type {EntityManager} from 'typeorm';
import {hasPendingCommandsSql} from '../commands/exchange-commands.ts';
import {queryPrepared} from '../database/query-prepared.ts';
import {epochMsOf} from '../fix-log/epoch-sql.ts';
import type {Runner} from '../live/advance-rounds.ts';
import type {Entry} from '../live/entries.ts';
import {
  STARTED_ROUND_COLUMNS,
  type StartedRound,
} from '../live/started-round.ts';
import type {DeviceStatus} from './device-status.ts';

interface LockedDevice extends DeviceStatus {
  takesFixesFrom: number | null;
}

/** A claimed device, locked along with its live round. */
export interface Sender {
  device: LockedDevice;
  sourceId: number | null;
  hasCommands: boolean;
  runner?: Runner;
}

/** `busy`: another transaction holds the device or its round. */
export type Recognition = Sender | 'unclaimed' | 'busy';

interface UnitRow {
  digest: string;
  claimed: boolean;
  device: LockedDevice | null;
}

const LOCK_DEVICES = `
  SELECT unit."secretDigest" AS digest, to_json(device) AS device,
    device.id IS NOT NULL OR (SELECT true FROM devices WHERE serial = unit.serial) IS TRUE AS claimed
  FROM hardware unit LEFT JOIN LATERAL (
    SELECT id, "ownerId", "batteryPct", "lowBatteryTold", "burstSpent", "lastLat", "lastLng",
      ${epochMsOf('"lastSeenAt"')} AS "lastSeenAt",
      ${epochMsOf('"lastFixAt"')} AS "lastFixAt",
      ${epochMsOf('"unscannedFrom"')} AS "unscannedFrom",
      ${epochMsOf('"takesFixesFrom"')} AS "takesFixesFrom"
    FROM devices WHERE serial = unit.serial FOR NO KEY UPDATE SKIP LOCKED
  ) device ON true
  WHERE unit."secretDigest" = ANY($1)`;

interface Surroundings {
  rounds: StartedRound[] | null;
  /** In the order given. `entry` is there even if its round was skipped. */
  senders: {
    sourceId: number | null;
    hasCommands: boolean;
    entry: (Entry & {roundId: string}) | null;
  }[];
}

const LOCK_ROUNDS = `
  WITH sender AS (
    SELECT position, entry."roundId", to_json(entry) AS entry,
      (SELECT id FROM fix_sources WHERE "deviceId" = device.id) AS "sourceId",
      ${hasPendingCommandsSql('device.id')} AS "hasCommands"
    FROM unnest($1::uuid[], $2::uuid[]) WITH ORDINALITY AS device (id, "ownerId", position)
    LEFT JOIN LATERAL (
      SELECT "roundId", "camelId", "deviceId", lane, state FROM round_entries
      WHERE "deviceId" = device.id
        AND "roundId" = (SELECT id FROM rounds WHERE "ownerId" = device."ownerId" AND status = 'live')
      LIMIT 1
    ) entry ON true
  ), round AS (
    SELECT ${STARTED_ROUND_COLUMNS} FROM rounds
    WHERE id = ANY(ARRAY(SELECT "roundId" FROM sender)) AND "deadlineAt" IS NOT NULL
    FOR NO KEY UPDATE SKIP LOCKED
  )
  SELECT (SELECT json_agg(round) FROM round) AS rounds,
    (SELECT json_agg(sender ORDER BY position) FROM sender) AS senders`;

// A statement of its own, so that it sees all that was committed before the devices were locked.
const lockRounds = async (manager: EntityManager, devices: LockedDevice[]) => {
  const [{rounds, senders}] = (await queryPrepared(manager, LOCK_ROUNDS, [
    devices.map(({id}) => id),
    devices.map(({ownerId}) => ownerId),
  ])) as [Surroundings];
  const locked = new Map(rounds?.map(round => [round.id, round]));
  return senders.map(({sourceId, hasCommands, entry}, index): Recognition => {
    const device = devices[index] as LockedDevice;
    if (!entry) {
      return {device, sourceId, hasCommands};
    }
    const round = locked.get(entry.roundId);
    return round
      ? {device, sourceId, hasCommands, runner: {round, entry}}
      : 'busy';
  });
};

/** Recognises secrets by their digests, and leaves out the unknown ones. It never waits for a lock. */
export const lockSenders = async (
  manager: EntityManager,
  digests: string[],
): Promise<Map<string, Recognition>> => {
  const units = await queryPrepared<UnitRow>(manager, LOCK_DEVICES, [digests]);
  const devices = units.flatMap(({device}) => device ?? []);
  const senders = devices.length > 0 ? await lockRounds(manager, devices) : [];
  const byDevice = new Map(
    devices.map((each, index) => [each, senders[index]]),
  );
  return new Map(
    units.map(({digest, claimed, device}) => [
      digest,
      (device && byDevice.get(device)) ?? (claimed ? 'busy' : 'unclaimed'),
    ]),
  );
};
