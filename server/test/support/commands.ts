import type {CommandKind, DeviceSettings, HardwareType} from '@midmar/core';
import type {DataSource} from 'typeorm';
import {clientOf, signUpAt} from './client.ts';
import {provisionDevice} from './devices.ts';

/** A new owner with one device, and both ends of its commands. */
export const commandedDevice = async (
  {url, database}: {url: string; database: DataSource},
  type: HardwareType,
) => {
  const owner = await signUpAt(url);
  const {commands, devices} = owner.api;
  const {serial, secret} = await provisionDevice(database, type);
  const {id} = await devices.create({serial});
  const {report} = clientOf(url, secret).api.deviceLink;
  return {
    ...owner,
    id,
    serial,
    secret,
    read: () => devices.get(id),
    set: (settings: DeviceSettings) => devices.update(id, {settings}),
    send: (kind: CommandKind, payload?: DeviceSettings) =>
      commands.create(id, {kind, payload}),
    list: () => commands.list(id),
    /** Why the command failed, or else its status. */
    fateOf: async (commandId: string) => {
      const {failure, status} = await commands.get(commandId);
      return failure ?? status;
    },
    collect: async () => (await report({})).commands,
    answer: (commandId: string, ok = true) =>
      report({acks: [{id: commandId, ok}]}),
  };
};
