import * as z from 'zod';
import {id, instant} from '../input/fields.ts';
import {deviceSettingsSchema} from './devices.ts';

export const COMMAND_TIMEOUT_MS = 15_000;
export const TRIGGER_LIFE_MS = 3000;

export const commandKindSchema = z.enum([
  'start',
  'stop',
  'trigger',
  'applySettings',
]);
export type CommandKind = z.infer<typeof commandKindSchema>;

export const commandFailureSchema = z.enum([
  'not_delivered',
  'not_acknowledged',
  'may_have_fired',
  'refused_by_device',
  'superseded',
]);
export type CommandFailure = z.infer<typeof commandFailureSchema>;

export const deviceCommandSchema = z.object({
  id,
  deviceId: id,
  kind: commandKindSchema,
  payload: deviceSettingsSchema,
  status: z.enum(['pending', 'acked', 'failed']),
  failure: commandFailureSchema.nullable(),
  createdAt: instant,
  /** After this the server does not deliver the command and the device does not carry it out. */
  expiresAt: instant,
  ackAt: instant.nullable(),
});
export type DeviceCommand = z.infer<typeof deviceCommandSchema>;

export const newCommandSchema = z.object({
  id: id.optional(),
  kind: commandKindSchema,
  payload: deviceSettingsSchema.optional(),
});
export type NewCommand = z.infer<typeof newCommandSchema>;
