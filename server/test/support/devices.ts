import type {HardwareType} from '@midmar/core';
import type {DataSource} from 'typeorm';
import {provisionUnit} from '../../src/devices/inventory.ts';

/** Puts one unclaimed unit in the inventory. */
export const provisionDevice = (
  database: DataSource,
  type: HardwareType = 'trackerB',
) => provisionUnit(database.manager, type, new Date());
