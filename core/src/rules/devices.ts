import type {CommandKind} from '../contract/commands.ts';
import type {DeviceSettings, DeviceType} from '../contract/devices.ts';

const ONLINE_WITHIN_MS = 30_000;
export const LOW_BATTERY_PCT = 20;

/** The keys are the only settings that a type takes. */
export const DEFAULT_SETTINGS: Record<DeviceType, DeviceSettings> = {
  trackerB: {reportIntervalS: 2},
  trackerBPlus: {reportIntervalS: 2},
  robot: {whipLevel: 0, whipIntervalS: 10, voiceOn: false, volume: 5},
  phone: {},
};

export const COMMANDS_BY_TYPE: Record<DeviceType, readonly CommandKind[]> = {
  trackerB: ['start', 'stop', 'applySettings'],
  trackerBPlus: ['start', 'stop', 'applySettings'],
  robot: ['start', 'stop', 'applySettings', 'trigger'],
  phone: [],
};

export const isOnline = (lastSeenAt: number | null, now: number): boolean =>
  lastSeenAt !== null && now - lastSeenAt <= ONLINE_WITHIN_MS;

export const isBatteryLow = (batteryPct: number | null): boolean =>
  batteryPct !== null && batteryPct <= LOW_BATTERY_PCT;
