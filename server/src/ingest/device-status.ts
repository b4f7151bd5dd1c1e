import {
  isBatteryLow,
  LOW_BATTERY_PCT,
  MAX_REPORT_BURST,
  MAX_REPORTS_PER_S,
  type Fix,
} from '@midmar/core';
import type {EntityManager} from 'typeorm';
import {queryPrepared} from '../database/query-prepared.ts';
import {timestampOf} from '../fix-log/epoch-sql.ts';
import type {Announcement} from '../push/announcer.ts';

/** A reading swings with heat and load, but not this far without a charger. */
const RECHARGED_PCT = LOW_BATTERY_PCT + 15;

/** What reports change of a locked device. Times are epoch milliseconds. */
export interface DeviceStatus {
  id: string;
  ownerId: string;
  batteryPct: number | null;
  lowBatteryTold: boolean;
  burstSpent: number;
  lastSeenAt: number | null;
  lastFixAt: number | null;
  lastLat: number | null;
  lastLng: number | null;
  unscannedFrom: number | null;
}

/** Counts a report against the device's limit, as a leaky bucket. False if it is over. */
export const admitReport = (device: DeviceStatus, now: number): boolean => {
  const restedMs = Math.max(0, now - (device.lastSeenAt ?? now));
  const regained = (restedMs * MAX_REPORTS_PER_S) / 1000;
  const spent = Math.max(0, device.burstSpent - regained) + 1;
  if (spent > MAX_REPORT_BURST) {
    return false;
  }
  device.burstSpent = spent;
  device.lastSeenAt = now;
  return true;
};

export const notePosition = (device: DeviceStatus, fixes: Fix[]): void => {
  for (const {t, lat, lng} of fixes) {
    device.unscannedFrom = Math.min(t, device.unscannedFrom ?? t);
    if (t > (device.lastFixAt ?? -Infinity)) {
      device.lastFixAt = t;
      device.lastLat = lat;
      device.lastLng = lng;
    }
  }
};

/** Gives what to announce: a low battery, once for each discharge. */
export const noteBattery = (
  device: DeviceStatus,
  reading: number,
): Announcement[] => {
  const {id, ownerId, lowBatteryTold: told} = device;
  const batteryPct = Math.round(reading);
  const low = isBatteryLow(batteryPct);
  device.batteryPct = batteryPct;
  device.lowBatteryTold = low || (told && batteryPct < RECHARGED_PCT);
  return low && !told
    ? [{kind: 'batteryLow', device: {id, ownerId, batteryPct}}]
    : [];
};

const SAVE = `
  UPDATE devices SET
    "batteryPct" = status."batteryPct", "lowBatteryTold" = status."lowBatteryTold",
    "burstSpent" = status."burstSpent", "lastSeenAt" = ${timestampOf('status."lastSeenAt"')},
    "lastFixAt" = ${timestampOf('status."lastFixAt"')},
    "unscannedFrom" = ${timestampOf('status."unscannedFrom"')},
    "lastLat" = status."lastLat", "lastLng" = status."lastLng"
  FROM json_to_recordset($1) AS status (
    id uuid, "batteryPct" smallint, "lowBatteryTold" boolean, "burstSpent" real,
    "lastSeenAt" float8, "lastFixAt" float8, "lastLat" float8, "lastLng" float8, "unscannedFrom" float8
  )
  WHERE devices.id = status.id`;

export const saveStatuses = async (
  manager: EntityManager,
  devices: DeviceStatus[],
): Promise<void> => {
  if (devices.length > 0) {
    await queryPrepared(manager, SAVE, [JSON.stringify(devices)]);
  }
};
