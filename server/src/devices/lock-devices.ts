import type {EntityManager, FindOptionsWhere} from 'typeorm';
import {DeviceEntity} from './device.entity.ts';

/** Locks in id order, as every transaction must. A device's lock also covers its commands. */
export const lockDevices = (
  manager: EntityManager,
  where: FindOptionsWhere<DeviceEntity> | FindOptionsWhere<DeviceEntity>[],
): Promise<DeviceEntity[]> =>
  manager.find(DeviceEntity, {
    where,
    order: {id: 'ASC'},
    lock: {mode: 'for_no_key_update'},
  });
