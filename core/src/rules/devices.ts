import {
  COMMAND_TIMEOUT_MS,
  type CommandFailure,
  type CommandKind,
  TRIGGER_LIFE_MS,
} from '../contract/commands.ts';
import {
  SETTING_RANGES,
  type DeviceSettings,
  type DeviceType,
} from '../contract/devices.ts';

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

/** How long after its creation a command may still be carried out. */
export const commandLifeMs = (kind: CommandKind): number =>
  kind === 'trigger' ? TRIGGER_LIFE_MS : COMMAND_TIMEOUT_MS;

/** The intensity last asked for. A level that came with the trigger can lower it, and never raise it. */
export const strikeOf = (
  {settings}: {settings: DeviceSettings},
  {whipLevel = Infinity}: DeviceSettings = {},
): DeviceSettings => ({
  whipLevel: Math.min(settings.whipLevel ?? 0, whipLevel),
});

interface Trigger {
  createdAt: Date | string;
  expiresAt: Date | string;
  ackAt: Date | string | null;
  failure: CommandFailure | null;
}

const msOf = (when: Date | string) => new Date(when).getTime();

/**
 * Whole seconds until another trigger is allowed. The interval runs from the last
 * moment at which this one can have struck, or from its creation if it never left.
 */
export const whipWaitS = (
  last: Trigger | null | undefined,
  {whipIntervalS = SETTING_RANGES.whipIntervalS[1]}: DeviceSettings,
  now: number,
): number => {
  if (!last) {
    return 0;
  }
  const {failure, createdAt, expiresAt, ackAt} = last;
  const restsFrom =
    failure === 'not_delivered'
      ? msOf(createdAt)
      : Math.min(msOf(ackAt ?? expiresAt), msOf(expiresAt));
  return Math.max(0, Math.ceil((restsFrom - now) / 1000 + whipIntervalS));
};
