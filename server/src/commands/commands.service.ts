import {Injectable} from '@nestjs/common';
import {
  Refusal,
  type DeviceCommand,
  type NewCommand,
  type pageQuerySchema,
} from '@midmar/core';
import {DataSource, type EntityManager} from 'typeorm';
import type * as z from 'zod';
import {DeviceEntity} from '../devices/device.entity.ts';
import {lockDevices} from '../devices/lock-devices.ts';
import {Clock} from '../platform/clock.ts';
import {Sweeper} from '../platform/sweeper.ts';
import {findOwned, findRepeat, writeAsOwner} from '../records/ownership.ts';
import {asOf} from './command-life.ts';
import {CommandEntity, type CommandRow} from './command.entity.ts';
import {toCommand} from './command.mapper.ts';
import {issueCommand} from './issue-command.ts';
import {saveCommands} from './save-commands.ts';

const SWEEP_EVERY_MS = 1000;

export type Page = z.infer<typeof pageQuerySchema>;

const failOverdue = async (manager: EntityManager, now: number) => {
  const overdue = await manager.query<CommandRow[]>(
    `SELECT commands.* FROM devices JOIN commands ON commands."deviceId" = devices.id
     WHERE status = 'pending' AND "deadlineAt" <= $1
     FOR NO KEY UPDATE SKIP LOCKED`,
    [new Date(now)],
  );
  await saveCommands(
    manager,
    overdue.map(command => asOf(command, now)),
  );
};

@Injectable()
export class CommandsService {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    sweeper: Sweeper,
  ) {
    sweeper.every(SWEEP_EVERY_MS, 'fail overdue commands', () =>
      database.transaction(manager => failOverdue(manager, clock.now())),
    );
  }

  create(
    ownerId: string,
    deviceId: string,
    body: NewCommand,
  ): Promise<DeviceCommand> {
    // Dated before any wait for a lock, so that a stalled database cannot lengthen a trigger's life.
    const sentAt = this.clock.now();
    return writeAsOwner(this.database, ownerId, async manager => {
      const [device] = await lockDevices(manager, {id: deviceId, ownerId});
      const repeat = await findRepeat(manager, CommandEntity, ownerId, body.id);
      if (!device) {
        throw new Refusal('not_found');
      }
      if (
        repeat &&
        (repeat.deviceId !== deviceId || repeat.kind !== body.kind)
      ) {
        throw new Refusal('invalid_input', {
          fields: [{field: 'id', problem: 'repeated'}],
        });
      }
      return toCommand(
        repeat ?? (await issueCommand(manager, device, body, sentAt)),
        this.clock.now(),
      );
    });
  }

  async get(ownerId: string, id: string): Promise<DeviceCommand> {
    return toCommand(
      await findOwned(this.database.manager, CommandEntity, ownerId, id),
      this.clock.now(),
    );
  }

  async list(
    ownerId: string,
    deviceId: string,
    {limit, offset}: Page,
  ): Promise<DeviceCommand[]> {
    const {manager} = this.database;
    await findOwned(manager, DeviceEntity, ownerId, deviceId);
    const commands = await manager.find(CommandEntity, {
      where: {deviceId},
      order: {seq: 'DESC'},
      take: limit,
      skip: offset,
    });
    return commands.map(command => toCommand(command, this.clock.now()));
  }
}
