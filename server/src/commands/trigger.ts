import {Refusal, strikeOf, whipWaitS} from '@midmar/core';
import type {EntityManager} from 'typeorm';
import type {DeviceEntity} from '../devices/device.entity.ts';
import {asOf} from './command-life.ts';
import {CommandEntity, type CommandRow} from './command.entity.ts';

/** The uncollected triggers, held to an intensity that was lowered after the tap. */
export const softenedTriggers = (
  pending: CommandRow[],
  device: DeviceEntity,
): CommandRow[] =>
  pending
    .filter(({kind, deliveredAt}) => kind === 'trigger' && !deliveredAt)
    .map(trigger => ({...trigger, payload: strikeOf(device, trigger.payload)}));

export const holdToWhipInterval = async (
  manager: EntityManager,
  {id, settings}: DeviceEntity,
  now: number,
): Promise<void> => {
  const last = await manager.findOne(CommandEntity, {
    where: {deviceId: id, kind: 'trigger'},
    order: {seq: 'DESC'},
  });
  const waitS = whipWaitS(
    last && {...asOf(last, now), ackAt: last.answeredAt},
    settings,
    now,
  );
  if (waitS > 0) {
    throw new Refusal('trigger_too_soon', {retryAfterS: waitS});
  }
};
