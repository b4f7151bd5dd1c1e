import * as core from '@midmar/core';
import {
  applyEdit,
  refuseIfRacing,
  stabledCamel,
  type Account,
} from './account.ts';
import {iso, pageOf, read, type Routes} from './routing.ts';

export const swap = (
  {swaps, devices}: Account,
  pair: Omit<core.Swap, 'at'>,
  time: core.EditTime,
) => {
  const earlier = time.onArrival ? swaps.map(({at}) => at + 1) : [];
  swaps.push({...pair, at: Math.max(time.at, ...earlier)});
  const worn = core.fittingsOf(swaps).filter(({until}) => until === null);
  for (const device of devices.all()) {
    device.camelId =
      worn.find(({deviceId}) => deviceId === device.id)?.camelId ?? null;
  }
};

export const createDeviceRoutes = (
  inventory: Map<string, core.DeviceType>,
  accounts: Map<string, Account>,
): Routes => ({
  'GET /devices': ({devices}) => devices.all(),
  'GET /devices/:id': ({devices}, {id}) => devices.get(id),
  'POST /devices': ({devices, user}, {input}) => {
    const {serial, displayName = serial} = read(core.deviceClaimSchema, input);
    const type = inventory.get(serial);
    const claimed = [...accounts.values()]
      .flatMap(account => account.devices.all())
      .find(device => device.serial === serial);
    if (!type) {
      throw new core.Refusal('device_not_found');
    }
    if (claimed && claimed.ownerId !== user.id) {
      throw new core.Refusal('device_taken');
    }
    return devices.create(claimed ?? {}, () => ({
      serial,
      type,
      displayName,
      ownerId: user.id,
      camelId: null,
      batteryPct: null,
      lastSeenAt: null,
      lastFixAt: null,
      lastLat: null,
      lastLng: null,
      settings: {...core.DEFAULT_SETTINGS[type]},
      confirmedSettings: {},
      reporting: true,
      online: false,
    }));
  },
  'PUT /devices/:id': (account, {id, input, time}) => {
    const {displayName, camelId, settings} = read(
      core.deviceChangesSchema,
      input,
    );
    const device = account.devices.get(id);
    if (camelId) {
      stabledCamel(account, camelId);
    }
    if (camelId !== undefined) {
      if (camelId !== device.camelId) {
        refuseIfRacing(account, device.camelId, 'device_in_live_round');
        refuseIfRacing(account, camelId, 'camel_in_live_round');
      }
      swap(account, {deviceId: id, camelId}, time);
    }
    applyEdit(device.settings, settings ?? {}, time);
    return applyEdit(device, {displayName}, time);
  },
  'DELETE /devices/:id': (account, {id}) => {
    const device = account.devices.get(id);
    refuseIfRacing(account, device.camelId, 'device_in_live_round');
    account.devices.remove(device);
  },

  'GET /devices/:id/commands': ({commands}, {id, input}) =>
    pageOf(
      commands
        .all()
        .filter(({deviceId}) => deviceId === id)
        .reverse(),
      read(core.pageQuerySchema, input),
    ),
  'GET /commands/:id': ({commands}, {id}) => commands.get(id),
  'POST /devices/:id/commands': ({commands, devices}, {id, input, now}) => {
    const command = read(core.newCommandSchema, input);
    const device = devices.get(id);
    if (!core.COMMANDS_BY_TYPE[device.type].includes(command.kind)) {
      throw new core.Refusal('not_for_this_device');
    }
    return commands.create(command, () => ({
      deviceId: id,
      kind: command.kind,
      payload:
        command.kind === 'trigger'
          ? core.strikeOf(device, command.payload)
          : {},
      status: 'pending',
      failure: null,
      createdAt: iso(now),
      expiresAt: iso(now + core.commandLifeMs(command.kind)),
      ackAt: null,
    }));
  },
});
