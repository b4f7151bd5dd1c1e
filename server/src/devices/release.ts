import {In, type EntityManager} from 'typeorm';
import {markUnscanned} from '../fix-log/mark-unscanned.ts';
import {bury, findUnlessBuried} from '../records/ownership.ts';
import {DeviceEntity} from './device.entity.ts';
import {applySwap} from './fitting.ts';
import {HardwareEntity} from './hardware.entity.ts';
import {lockDevices} from './lock-devices.ts';

/** A unit goes back to the inventory. A phone was never part of it, and goes for good. */
const dropClaims = async (manager: EntityManager, devices: DeviceEntity[]) => {
  const serial = In(devices.map(device => device.serial));
  await manager.delete(DeviceEntity, {serial});
  await manager.delete(HardwareEntity, {serial, type: 'phone'});
};

/** Refused in a live round. Its history stays with the owner, whose lock this needs. */
export const releaseDevice = async (
  manager: EntityManager,
  ownerId: string,
  id: string,
  now: number,
): Promise<void> => {
  const device = await findUnlessBuried(manager, DeviceEntity, ownerId, id);
  if (!device) {
    return;
  }
  await applySwap(
    manager,
    ownerId,
    {deviceId: id, camelId: null},
    {at: now, onArrival: true},
  );
  await markUnscanned(manager, {deviceIds: [id]});
  await dropClaims(manager, [device]);
  await bury(manager, ownerId, [id]);
};

/** For an account that is being erased. */
export const releaseDevicesOf = async (
  manager: EntityManager,
  ownerId: string,
): Promise<void> => dropClaims(manager, await lockDevices(manager, {ownerId}));
