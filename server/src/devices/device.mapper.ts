import {isOnline, type Device} from '@midmar/core';
import type {DeviceEntity} from './device.entity.ts';

export const toDevice = (device: DeviceEntity, now: number): Device => ({
  id: device.id,
  serial: device.serial,
  ownerId: device.ownerId,
  type: device.type,
  displayName: device.displayName,
  camelId: device.camelId,
  batteryPct: device.batteryPct,
  lastSeenAt: device.lastSeenAt?.toISOString() ?? null,
  lastFixAt: device.lastFixAt?.toISOString() ?? null,
  lastLat: device.lastLat,
  lastLng: device.lastLng,
  settings: device.settings,
  confirmedSettings: device.confirmedSettings,
  reporting: device.reporting,
  online: isOnline(device.lastSeenAt?.getTime() ?? null, now),
});
