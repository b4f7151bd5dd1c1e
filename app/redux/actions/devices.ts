import {
  deviceChangesSchema,
  TRIGGER_LIFE_MS,
  type Device,
  type DeviceChanges,
  type DeviceClaim,
  type DeviceSettings,
  type NewCommand,
  type NewPhoneTracker,
} from '@midmar/core';
import uuid from 'react-native-uuid';
import {ApiFailure, refusal} from '../../models/failure';
import {selectDevice, selectLiveRound} from '../selectors';
import {readsApi} from '../slices/readsApi';
import {checked, existing} from '../sync/editInput';
import {queueEdit, sendFirst} from '../sync/editQueue';
import {unlessGone} from '../sync/listing';
import {acceptWrite, asUser, type UserScope} from '../sync/userScope';

const updateDevice = (id: string, changes: DeviceChanges) =>
  queueEdit(state => {
    const device = existing(selectDevice(state, id));
    const content = checked(deviceChangesSchema, changes);
    const {camelId = device.camelId} = content;
    const isRacing = selectLiveRound(state)?.camelIds.some(
      racing => racing === camelId || racing === device.camelId,
    );
    if (camelId !== device.camelId && isRacing) {
      throw refusal('device_in_live_round');
    }
    return {kind: 'updateDevice', id, label: device.displayName, content};
  });

/** Queued. */
export const renameDevice = (id: string, displayName: string) =>
  updateDevice(id, {displayName});

/** Queued. Null unassigns. Any other device comes off that camel. */
export const assignDevice = (id: string, camelId: string | null) =>
  updateDevice(id, {camelId});

/** Queued. Pass only the settings that the user changed. */
export const changeDeviceSettings = (id: string, settings: DeviceSettings) =>
  updateDevice(id, {settings});

// The rest need the network.

const keep = (scope: UserScope, device: Device) =>
  acceptWrite(scope, {devices: {put: [device]}});

export const claimDevice = (claim: DeviceClaim) =>
  asUser(async scope => {
    const device = await scope.api.devices.create(claim);
    keep(scope, device);
    return device;
  });

/** The secret is in the result and nowhere else. */
export const addPhoneTracker = (body: NewPhoneTracker = {}) =>
  asUser(async scope => {
    const tracker = await scope.api.devices.addPhone({id: uuid.v4(), ...body});
    keep(scope, tracker.device);
    return tracker;
  });

export const renewPhoneSecret = (id: string) =>
  asUser(({api}) => api.devices.renewPhoneSecret(id));

export const removeDevice = (id: string) =>
  asUser(async scope => {
    await scope.api.devices.remove(id).catch(unlessGone);
    acceptWrite(scope, {devices: {drop: [id]}});
  });

/** A strike that comes seconds after the tap is not the one that was asked for. */
const inTimeToStrike = (work: Promise<void>) =>
  new Promise<void>((resolve, reject) => {
    const message = 'The settings took too long, so nothing was triggered';
    const timer = setTimeout(
      () => reject(new ApiFailure({code: 'timeout', message})),
      TRIGGER_LIFE_MS,
    );
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });

/**
 * Sent once, never queued or retried. The device's unsent settings go first, so
 * that a trigger never strikes harder than last asked. Follow it with `useCommand`.
 */
export const sendCommand = (deviceId: string, command: NewCommand) =>
  asUser(async scope => {
    const settingsSent = sendFirst(
      scope,
      edit =>
        edit.kind === 'updateDevice' &&
        edit.id === deviceId &&
        'settings' in edit.content,
    );
    await (command.kind === 'trigger'
      ? inTimeToStrike(settingsSent)
      : settingsSent);
    try {
      const body = {id: uuid.v4(), ...command};
      return await scope.api.commands.create(deviceId, body);
    } finally {
      // Also after a lost reply, since the command may have been made.
      scope.dispatch(readsApi.util.invalidateTags(['devices']));
    }
  });
