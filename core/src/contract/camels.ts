import * as z from 'zod';
import {
  asTyped,
  clearableLine,
  flag,
  id,
  instant,
  line,
} from '../input/fields.ts';

export const PHOTO_SIDE_PX = 1024;
export const MAX_PHOTO_BYTES = 2 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 25_000_000;

export const sexSchema = z.enum(['male', 'female']);
export type Sex = z.infer<typeof sexSchema>;

export const camelSchema = z.object({
  id,
  ownerId: id,
  name: z.string(),
  /** A path on the server, which changes whenever the photo does. */
  photoUrl: z.string().nullable(),
  sex: sexSchema,
  birthYear: z.int().nullable(),
  breed: z.string().nullable(),
  registrationNo: z.string().nullable(),
  microchipNo: z.string().nullable(),
  ownerLabel: z.string().nullable(),
  deviceId: id.nullable(),
  latestRating: z.int().nullable(),
  averageRating: z.number().nullable(),
  noteCount: z.int(),
  deleted: z.boolean(),
  createdAt: instant,
  updatedAt: instant,
});
export type Camel = z.infer<typeof camelSchema>;

export const camelProfileSchema = z.object({
  name: line(40).min(1),
  sex: sexSchema,
  /** `birthYearProblem` holds the upper bound, which needs a clock. */
  birthYear: asTyped(z.int().min(1970).nullable()).optional(),
  breed: clearableLine(60).optional(),
  registrationNo: clearableLine(40).optional(),
  microchipNo: clearableLine(40).optional(),
  ownerLabel: clearableLine(80).optional(),
});
export type CamelProfile = z.infer<typeof camelProfileSchema>;

export const newCamelSchema = camelProfileSchema.extend({id: id.optional()});
export type NewCamel = z.infer<typeof newCamelSchema>;

export const camelChangesSchema = camelProfileSchema.partial();
export type CamelChanges = z.infer<typeof camelChangesSchema>;

export const camelsQuerySchema = z.object({includeDeleted: flag});
export type CamelsQuery = z.infer<typeof camelsQuerySchema>;

export const photoQuerySchema = z.object({
  size: z.enum(['full', 'thumbnail']).default('full'),
  /** As in `photoUrl`. With the current version, the reply may be cached for good. */
  v: z.string().optional(),
});
export type PhotoQuery = z.infer<typeof photoQuerySchema>;
