import {isBatteryLow, type Device} from '@midmar/core';

/** How often a screen that shows "seen 2 s ago" asks for the devices. */
export const DEVICE_POLL_MS = 3000;

export type Concern = 'stopped' | 'offline' | 'lowBattery';

/** The gravest thing that would keep a device from timing a round, as the server last told it. */
export const concernOf = (device: Device): Concern | null => {
  // First, since a stopped device may fall silent too, and Start reporting is the cure.
  if (!device.reporting) {
    return 'stopped';
  }
  if (!device.online) {
    return 'offline';
  }
  return isBatteryLow(device.batteryPct) ? 'lowBattery' : null;
};
