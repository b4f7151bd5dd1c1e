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

const sendSettings = (scope: UserScope, deviceId: string) =>
  sendFirst(
    scope,
    edit =>
      edit.kind === 'updateDevice' &&
      edit.id === deviceId &&
      'settings' in edit.content,
  );

/**
 * Gives the intensity that this phone shows, which the server takes as a ceiling.
 * It gives up soon, since a strike long after the tap is not the one asked for.
 */
const prepareStrike = async (scope: UserScope, deviceId: string) => {
  await new Promise<void>((resolve, reject) => {
    const message = 'The settings took too long, so nothing was triggered';
    const timer = setTimeout(
      () => reject(new ApiFailure({code: 'unavailable', message})),
      TRIGGER_LIFE_MS,
    );
    sendSettings(scope, deviceId)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
  const {settings} = existing(selectDevice(scope.getState(), deviceId));
  return {whipLevel: settings.whipLevel};
};

/**
 * Sent once, never queued or retried. The device's unsent settings go first, so
 * that a trigger never strikes harder than last asked. Follow it with `useCommand`.
 * After `offline` or `timeout`, the command may still have been made.
 */
export const sendCommand = (deviceId: string, command: NewCommand) =>
  asUser(async scope => {
    const body = {id: uuid.v4(), ...command};
    if (command.kind === 'trigger') {
      body.payload = await prepareStrike(scope, deviceId);
    } else {
      await sendSettings(scope, deviceId);
    }
    try {
      return await scope.api.commands.create(deviceId, body);
    } finally {
      scope.dispatch(readsApi.util.invalidateTags(['devices']));
    }
  });
