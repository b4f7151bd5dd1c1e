import {randomUUID} from 'node:crypto';
import {fittingsOf, Refusal, type EditTime, type Swap} from '@midmar/core';
import type {EntityManager} from 'typeorm';
import {RoundEntity} from '../rounds/round.entity.ts';
import {DeviceEntity} from './device.entity.ts';
import type {FittingEntity} from './fitting.entity.ts';
import {lockDevices} from './lock-devices.ts';

type Pair = Omit<Swap, 'at'>;

/** Locks the devices that a swap can touch: the one named, and the one that the camel wears. */
export const lockPair = (
  manager: EntityManager,
  ownerId: string,
  {deviceId, camelId}: Pair,
): Promise<DeviceEntity[]> =>
  lockDevices(manager, [
    ...(deviceId ? [{ownerId, id: deviceId}] : []),
    ...(camelId ? [{ownerId, camelId}] : []),
  ]);

/** Writes a swap into the history. Returns what is still worn among the fittings that share a side with it. */
const recordSwap = async (
  manager: EntityManager,
  ownerId: string,
  {deviceId, camelId}: Pair,
  time: EditTime,
): Promise<Pair[]> => {
  const rows = await manager.query<FittingEntity[]>(
    `SELECT * FROM fittings
     WHERE ("deviceId" = $1 OR "camelId" = $2) AND (until IS NULL OR until >= $3)`,
    [deviceId, camelId, new Date(time.at)],
  );
  const known = rows.map(row => ({
    id: row.id,
    deviceId: row.deviceId,
    camelId: row.camelId,
    at: row.at.getTime(),
  }));
  const at = time.onArrival
    ? Math.max(time.at, ...known.map(swap => swap.at + 1))
    : time.at;
  const isRepeat = known.some(
    swap =>
      swap.deviceId === deviceId && swap.camelId === camelId && swap.at === at,
  );
  const fittings = fittingsOf<Swap & {id: string}>(
    isRepeat ? known : [...known, {id: randomUUID(), deviceId, camelId, at}],
  ).map(fitting => ({
    ...fitting,
    at: new Date(fitting.at),
    until: fitting.until === null ? null : new Date(fitting.until),
  }));
  // LEAST, because a swap that shares no side with this one may have ended a fitting sooner.
  const saved = await manager.query<FittingEntity[]>(
    `INSERT INTO fittings (id, "ownerId", "deviceId", "camelId", at, until)
     SELECT id, $1, "deviceId", "camelId", at, until FROM jsonb_populate_recordset(NULL::fittings, $2)
     ON CONFLICT (id) DO UPDATE SET until = LEAST(fittings.until, excluded.until)
     RETURNING *`,
    [ownerId, JSON.stringify(fittings)],
  );
  return saved.filter(fitting => fitting.until === null);
};

/**
 * Makes a swap as of when it was made, which may be before others already known,
 * and brings the devices in line with the history. Needs the owner's lock.
 */
export const applySwap = async (
  manager: EntityManager,
  ownerId: string,
  pair: Pair,
  time: EditTime,
): Promise<void> => {
  const devices = await lockPair(manager, ownerId, pair);
  const worn = await recordSwap(manager, ownerId, pair, time);
  const moves = devices
    .map(({id, camelId}) => ({
      id,
      from: camelId,
      to: worn.find(({deviceId}) => deviceId === id)?.camelId ?? null,
    }))
    .filter(({from, to}) => from !== to)
    // A camel must be freed before it takes another device.
    .sort((a, b) => Number(a.to !== null) - Number(b.to !== null));

  const live = await manager.findOneBy(RoundEntity, {ownerId, status: 'live'});
  const racing = moves.filter(
    ({from}) => from && live?.camelIds.includes(from),
  );
  if (racing.length > 0) {
    throw new Refusal(
      racing.some(({id}) => id === pair.deviceId)
        ? 'device_in_live_round'
        : 'camel_in_live_round',
    );
  }
  for (const {id, to} of moves) {
    await manager.update(DeviceEntity, id, {camelId: to});
  }
};

/** Frees the device of a camel that is being deleted, even one fitted after the deletion was made. */
export const unfitCamel = (
  manager: EntityManager,
  ownerId: string,
  camelId: string,
  {at}: EditTime,
): Promise<void> =>
  applySwap(manager, ownerId, {deviceId: null, camelId}, {at, onArrival: true});
