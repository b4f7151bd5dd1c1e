import {Refusal, type DeviceType} from '@midmar/core';
import type {EntityManager} from 'typeorm';
import {digestOf} from '../platform/secrets.ts';
import {newSecret, newSerial} from './codes.ts';
import {HardwareEntity} from './hardware.entity.ts';

export interface ProvisionedUnit {
  serial: string;
  type: DeviceType;
  /** Only its digest is stored. */
  secret: string;
}

/** How many serials to generate, or the serials themselves as `foldCode` gives them. */
export type Batch = {type: DeviceType} & (
  {count: number} | {serials: string[]}
);

/** Adds units to the inventory: all of them, or none if a serial is already there. */
export const provisionUnits = async (
  manager: EntityManager,
  batch: Batch,
  now: Date,
): Promise<ProvisionedUnit[]> => {
  const {type} = batch;
  const serials =
    'serials' in batch
      ? batch.serials
      : Array.from({length: batch.count}, newSerial);
  const units = serials.map(serial => ({
    serial,
    type,
    secret: newSecret(type),
  }));
  await manager.query(
    `INSERT INTO hardware (serial, "secretDigest", type, "createdAt")
     SELECT *, $3, $4::timestamptz FROM unnest($1::text[], $2::text[])`,
    [serials, units.map(unit => digestOf(unit.secret)), type, now],
  );
  return units;
};

export const provisionUnit = async (
  manager: EntityManager,
  type: DeviceType,
  now: Date,
): Promise<ProvisionedUnit> => {
  const [unit] = await provisionUnits(manager, {type, count: 1}, now);
  return unit as ProvisionedUnit;
};

/** Locked, so that two claims of one unit take turns. */
export const lockUnit = async (
  manager: EntityManager,
  serial: string,
): Promise<HardwareEntity> => {
  const unit = await manager.findOne(HardwareEntity, {
    where: {serial},
    lock: {mode: 'for_no_key_update'},
  });
  if (!unit) {
    throw new Refusal('device_not_found');
  }
  return unit;
};

/** The old secret stops working as the transaction commits. */
export const rotateSecret = async (
  manager: EntityManager,
  serial: string,
): Promise<ProvisionedUnit> => {
  const {type} = await lockUnit(manager, serial);
  const secret = newSecret(type);
  await manager.update(HardwareEntity, serial, {
    secretDigest: digestOf(secret),
  });
  return {serial, type, secret};
};
