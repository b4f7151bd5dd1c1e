import * as z from 'zod';
import {
  asTyped,
  code,
  id,
  instant,
  line,
  wholeNumber,
} from '../input/fields.ts';

export const REPORT_INTERVALS_S = [1, 2, 5, 10] as const;
export const SETTING_RANGES = {
  whipLevel: [0, 5],
  whipIntervalS: [1, 60],
  volume: [0, 10],
} as const;

export const hardwareTypeSchema = z.enum(['trackerB', 'trackerBPlus', 'robot']);
export type HardwareType = z.infer<typeof hardwareTypeSchema>;

export const deviceTypeSchema = z.enum([
  ...hardwareTypeSchema.options,
  'phone',
]);
export type DeviceType = z.infer<typeof deviceTypeSchema>;

/** A device holds only the settings of its type: see `DEFAULT_SETTINGS`. */
export const deviceSettingsSchema = z
  .strictObject({
    reportIntervalS: asTyped(z.literal(REPORT_INTERVALS_S)),
    whipLevel: wholeNumber(...SETTING_RANGES.whipLevel),
    whipIntervalS: wholeNumber(...SETTING_RANGES.whipIntervalS),
    voiceOn: z.boolean(),
    volume: wholeNumber(...SETTING_RANGES.volume),
  })
  .partial();
export type DeviceSettings = z.infer<typeof deviceSettingsSchema>;

export const deviceSchema = z.object({
  id,
  serial: z.string(),
  ownerId: id,
  type: deviceTypeSchema,
  displayName: z.string(),
  camelId: id.nullable(),
  /** Null until the device has reported it. */
  batteryPct: z.int().nullable(),
  /** When the last report arrived. */
  lastSeenAt: instant.nullable(),
  /** The time of the newest fix, which `lastLat` and `lastLng` come from. */
  lastFixAt: instant.nullable(),
  lastLat: z.number().nullable(),
  lastLng: z.number().nullable(),
  /** What the owner asked for. */
  settings: deviceSettingsSchema,
  /** What the device has acknowledged. */
  confirmedSettings: deviceSettingsSchema,
  /** False from an acknowledged Stop until an acknowledged Start. */
  reporting: z.boolean(),
  online: z.boolean(),
});
export type Device = z.infer<typeof deviceSchema>;

const displayName = line(40).min(1);

export const deviceClaimSchema = z.object({
  serial: code,
  displayName: displayName.optional(),
});
export type DeviceClaim = z.infer<typeof deviceClaimSchema>;

export const deviceChangesSchema = z
  .object({displayName, camelId: id.nullable(), settings: deviceSettingsSchema})
  .partial();
export type DeviceChanges = z.infer<typeof deviceChangesSchema>;

export const newPhoneTrackerSchema = z.object({
  id: id.optional(),
  displayName: displayName.optional(),
});
export type NewPhoneTracker = z.infer<typeof newPhoneTrackerSchema>;

/** The secret is stored hashed, so this reply is the only place where it shows. */
export const phoneTrackerSchema = z.object({
  device: deviceSchema,
  secret: z.string(),
});
export type PhoneTracker = z.infer<typeof phoneTrackerSchema>;
