import 'reflect-metadata';
import {Any, type DataSource} from 'typeorm';
import {openDatabase} from '../database/open-database.ts';
import {DeviceEntity} from '../devices/device.entity.ts';
import {HardwareEntity} from '../devices/hardware.entity.ts';
import {
  lockUnit,
  provisionUnits,
  rotateSecret,
  type Batch,
} from '../devices/inventory.ts';
import {releaseDevice} from '../devices/release.ts';
import {Clock} from '../platform/clock.ts';
import type {Settings} from '../platform/settings.ts';
import {writeAsOwner} from '../records/ownership.ts';
import type {SupportMessageEntity} from '../support/support-message.entity.ts';

type SupportRow = Omit<SupportMessageEntity, 'ownerId'> & {
  userId: string;
  email: string;
};

const operatorOf = (database: DataSource, clock: Clock) => ({
  async provision(batch: Batch) {
    const known = await database.manager.findBy(HardwareEntity, {
      serial: Any('serials' in batch ? batch.serials : []),
    });
    if (known.length > 0) {
      throw new Error(
        `Nothing was added. Already in the inventory: ${known.map(unit => unit.serial).join(', ')}`,
      );
    }
    return provisionUnits(database.manager, batch, clock.date());
  },

  rotateSecret: (serial: string) =>
    database.transaction(manager => rotateSecret(manager, serial)),

  /** False if the unit had no owner. */
  async release(serial: string) {
    const device = await database.transaction(async manager => {
      await lockUnit(manager, serial);
      return manager.findOneBy(DeviceEntity, {serial});
    });
    if (device) {
      await writeAsOwner(database, device.ownerId, manager =>
        releaseDevice(manager, device.ownerId, device.id, clock.now()),
      );
    }
    return device !== null;
  },

  supportMessages: (limit: number) =>
    database.query<SupportRow[]>(
      `SELECT message.id, users.id AS "userId", email, "appVersion", text, message."createdAt"
       FROM support_messages message JOIN users ON users.id = message."ownerId"
       ORDER BY message."createdAt" DESC, message.id LIMIT $1`,
      [limit],
    ),
});

export type Operator = ReturnType<typeof operatorOf>;

/** Migrates the database, does the work and disconnects. */
export const asOperator = async <T>(
  settings: Settings,
  work: (operator: Operator) => Promise<T>,
): Promise<T> => {
  const database = await openDatabase(settings);
  try {
    return await work(operatorOf(database, new Clock()));
  } finally {
    await database.destroy();
  }
};
