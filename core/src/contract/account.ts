import * as z from 'zod';
import {code, email, id, instant, line, paragraph} from '../input/fields.ts';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_DISPLAY_NAME_LENGTH = 60;
export const MAX_SUPPORT_LENGTH = 4000;
export const RESET_CODE_LIFE_MIN = 15;

export const languageSchema = z.enum(['ar', 'en']);
export type Language = z.infer<typeof languageSchema>;

export const speedUnitSchema = z.enum(['kmh', 'ms']);
export type SpeedUnit = z.infer<typeof speedUnitSchema>;

const password = (minLength: number) =>
  z.string().normalize('NFKC').min(minLength).max(256);
const knownPassword = password(1);
const newPassword = password(MIN_PASSWORD_LENGTH);

const preferences = z.object({
  displayName: line(MAX_DISPLAY_NAME_LENGTH).min(1),
  language: languageSchema,
  speedUnit: speedUnitSchema,
  notifyRoundStart: z.boolean(),
  notifyRoundEnd: z.boolean(),
  notifyLowBattery: z.boolean(),
});

export const userSchema = z.object({
  id,
  email: z.string(),
  ...preferences.shape,
  pushTokens: z.array(z.string()),
  createdAt: instant,
});
export type User = z.infer<typeof userSchema>;

export const userChangesSchema = preferences.partial();
export type UserChanges = z.infer<typeof userChangesSchema>;

export const signedInSchema = z.object({token: z.string(), user: userSchema});
export type SignedIn = z.infer<typeof signedInSchema>;

export const registrationSchema = z.object({
  email,
  password: newPassword,
  /** Blank or absent: the part of the e-mail before the @. */
  displayName: line(MAX_DISPLAY_NAME_LENGTH).optional(),
  language: languageSchema.default('en'),
});
export type Registration = z.infer<typeof registrationSchema>;

export const credentialsSchema = z.object({email, password: knownPassword});
export type Credentials = z.infer<typeof credentialsSchema>;

export const resetRequestSchema = z.object({email});
export type ResetRequest = z.infer<typeof resetRequestSchema>;

export const passwordResetSchema = z.object({
  email,
  code,
  password: newPassword,
});
export type PasswordReset = z.infer<typeof passwordResetSchema>;

export const passwordChangeSchema = z.object({
  currentPassword: knownPassword,
  newPassword,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const accountErasureSchema = z.object({password: knownPassword});
export type AccountErasure = z.infer<typeof accountErasureSchema>;

export const pushRegistrationSchema = z.object({token: line(200).min(1)});
export type PushRegistration = z.infer<typeof pushRegistrationSchema>;

export const newSupportMessageSchema = z.object({
  id: id.optional(),
  text: paragraph(MAX_SUPPORT_LENGTH).min(1),
  appVersion: line(80).optional(),
});
export type NewSupportMessage = z.infer<typeof newSupportMessageSchema>;

export const supportMessageSchema = z.object({
  id,
  userId: id,
  text: z.string(),
  createdAt: instant,
});
export type SupportMessage = z.infer<typeof supportMessageSchema>;
