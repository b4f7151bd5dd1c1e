import * as z from 'zod';
import {id, wholeNumber} from '../input/fields.ts';
import {deviceCommandSchema} from './commands.ts';

export const MAX_FIXES_PER_REPORT = 1000;
export const MAX_REPORTS_PER_S = 10;
export const MAX_REPORT_BURST = 30;
export const MAX_ACKS_PER_REPORT = 100;
export const MAX_COMMAND_WAIT_S = 50;

/** One entry of a report's `fixes`. */
export interface ReportedFix {
  /** ISO 8601 with its zone. */
  t: string;
  lat: number;
  lng: number;
  speedMs?: number;
}

export const deviceReportSchema = z.object({
  // Each fix is judged on its own, so that a bad one does not cost the rest.
  fixes: z
    .array(z.unknown().describe('{t, lat, lng, speedMs?}'))
    .max(MAX_FIXES_PER_REPORT)
    .default([]),
  // A refusal would be resent for ever, so a bad reading or ack is only left out.
  batteryPct: z.number().min(0).max(100).nullable().catch(null).optional(),
  acks: z
    .array(z.object({id, ok: z.boolean()}).nullable().catch(null))
    .catch([])
    .transform(acks =>
      acks.filter(ack => ack !== null).slice(-MAX_ACKS_PER_REPORT),
    )
    .default([]),
});
export type DeviceReport = z.infer<typeof deviceReportSchema>;

export const fixRejectionSchema = z.enum([
  'malformed',
  'null_island',
  'out_of_range',
  'in_future',
  'too_old',
  'unclaimed',
]);
export type FixRejection = z.infer<typeof fixRejectionSchema>;

export const deliveredCommandSchema = deviceCommandSchema.pick({
  id: true,
  kind: true,
  payload: true,
  expiresAt: true,
});
export type DeliveredCommand = z.infer<typeof deliveredCommandSchema>;

export const commandDeliverySchema = z.object({
  commands: z.array(deliveredCommandSchema),
});
export type CommandDelivery = z.infer<typeof commandDeliverySchema>;

export const reportReplySchema = commandDeliverySchema.extend({
  rejected: z.array(z.object({index: z.int(), reason: fixRejectionSchema})),
});
export type ReportReply = z.infer<typeof reportReplySchema>;

export const commandWaitQuerySchema = z.object({
  waitS: wholeNumber(0, MAX_COMMAND_WAIT_S).default(25),
});
export type CommandWaitQuery = z.infer<typeof commandWaitQuerySchema>;
