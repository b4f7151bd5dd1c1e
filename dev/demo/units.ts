import {provisionUnits, rotateSecret} from '@midmar/server';
import type {DataSource} from 'typeorm';
import {type DemoDevice, type Runner, RUNNERS, SPARES} from './roster.ts';

export interface DemoUnit extends DemoDevice {
  serial: string;
  secret: string;
  /** Where on the oval's width it runs. */
  lane: number;
  /** Absent for a spare. */
  runner?: Runner;
}

/** Puts the demo's hardware in the inventory. Secrets are stored hashed, so each call issues new ones. */
export const stockUnits = (database: DataSource, serialPrefix: string) =>
  database.transaction(async manager => {
    const units: DemoUnit[] = [];
    const worn = RUNNERS.map(runner => ({...runner.device, runner}));
    for (const [index, device] of [...worn, ...SPARES].entries()) {
      const serial = `${serialPrefix}${101 + index}`;
      if (!(await manager.existsBy('hardware', {serial}))) {
        await provisionUnits(
          manager,
          {type: device.type, serials: [serial]},
          new Date(),
        );
      }
      const {secret} = await rotateSecret(manager, serial);
      units.push({...device, serial, secret, lane: 2 * index});
    }
    return units;
  });
