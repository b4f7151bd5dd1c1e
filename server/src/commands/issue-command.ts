import {randomUUID} from 'node:crypto';
import {
  commandLifeMs,
  COMMANDS_BY_TYPE,
  DEFAULT_SETTINGS,
  mergeEdit,
  Refusal,
  strikeOf,
  type DeviceSettings,
  type EditTime,
  type NewCommand,
} from '@midmar/core';
import {isEqual} from 'es-toolkit';
import type {EntityManager} from 'typeorm';
import {DeviceEntity} from '../devices/device.entity.ts';
import {wake} from '../platform/wakeups.ts';
import {asOf, contradicts, failed} from './command-life.ts';
import {CommandEntity, type CommandRow} from './command.entity.ts';
import {saveCommands} from './save-commands.ts';
import {holdToWhipInterval, softenedTriggers} from './trigger.ts';

const findPending = async (
  manager: EntityManager,
  deviceId: string,
  now: number,
) => {
  const stored = await manager.findBy(CommandEntity, {
    deviceId,
    status: 'pending',
  });
  return stored.filter(command => asOf(command, now).status === 'pending');
};

const enqueue = async (
  manager: EntityManager,
  device: DeviceEntity,
  {id = randomUUID(), kind, payload = {}}: NewCommand,
  now: number,
) => {
  const {id: deviceId, ownerId} = device;
  const lastSeq = await manager.maximum(CommandEntity, 'seq', {deviceId});
  const expiresAt = new Date(now + commandLifeMs(kind));
  const command: CommandRow = {
    id,
    ownerId,
    deviceId,
    seq: (lastSeq ?? 0) + 1,
    kind,
    payload,
    status: 'pending',
    failure: null,
    createdAt: new Date(now),
    expiresAt,
    deadlineAt: expiresAt,
    deliveredAt: null,
    answeredAt: null,
    carriedOut: false,
  };
  const pending = await findPending(manager, deviceId, now);
  await saveCommands(manager, [
    ...pending
      .filter(older => contradicts(command, older))
      .map(older => failed(older, 'superseded')),
    ...softenedTriggers(pending, device),
  ]);
  await manager.insert(CommandEntity, command);
  await wake(manager, [{to: device.serial}]);
  return command;
};

const refuseForeignSettings = (
  {type}: DeviceEntity,
  settings: DeviceSettings,
  path: string,
) => {
  const fields = Object.keys(settings)
    .filter(key => !(key in DEFAULT_SETTINGS[type]))
    .map(key => ({field: `${path}.${key}`, problem: 'invalid' as const}));
  if (fields.length > 0) {
    throw new Refusal('not_for_this_device', {fields});
  }
};

/** Merges into what was asked for, key by key. Says whether any key was the last write. */
const askFor = async (
  manager: EntityManager,
  device: DeviceEntity,
  settings: DeviceSettings,
  time: EditTime,
) => {
  const {winning, stamps} = mergeEdit(device.editStamps, settings, time);
  const asked = {
    settings: {...device.settings, ...winning},
    editStamps: stamps,
  };
  await manager.update(DeviceEntity, device.id, asked);
  Object.assign(device, asked);
  return Object.keys(winning).length > 0;
};

/** An edit of a locked device's settings. It is sent all of them, which makes up for any change that it missed. */
export const changeSettings = async (
  manager: EntityManager,
  device: DeviceEntity,
  settings: DeviceSettings,
  time: EditTime,
  now: number,
): Promise<void> => {
  refuseForeignSettings(device, settings, 'settings');
  if (!(await askFor(manager, device, settings, time))) {
    return;
  }
  const pending = await findPending(manager, device.id, now);
  if (!pending.some(({payload}) => isEqual(payload, device.settings))) {
    await enqueue(
      manager,
      device,
      {kind: 'applySettings', payload: device.settings},
      now,
    );
  }
};

/** A command that the owner sent to a locked device. */
export const issueCommand = async (
  manager: EntityManager,
  device: DeviceEntity,
  {id, kind, payload = {}}: NewCommand,
  now: number,
): Promise<CommandEntity> => {
  if (!COMMANDS_BY_TYPE[device.type].includes(kind)) {
    throw new Refusal('not_for_this_device', {
      fields: [{field: 'kind', problem: 'invalid'}],
    });
  }
  refuseForeignSettings(device, payload, 'payload');
  const send = (carried: DeviceSettings) =>
    enqueue(manager, device, {id, kind, payload: carried}, now);
  switch (kind) {
    case 'trigger':
      await holdToWhipInterval(manager, device, now);
      return send(strikeOf(device, payload));
    case 'applySettings':
      await askFor(manager, device, payload, {at: now, onArrival: true});
      return send(device.settings);
    default:
      return send({});
  }
};
