import { z } from 'zod';

import { createMessage, createSchemaError, type Message } from '../i18n/messages.ts';
import { createRequiredTextSchema, createTextSchema } from '../records/fieldSchemas.ts';
import { CURRENCY_CODES } from '../units/currencies.ts';

export type Role = 'admin' | 'member';

export interface User {
  id: string;
  email: string;
  displayName: string;
  teamId: string | null;
  role: Role | null;
}

export const DEFAULT_CURRENCY = 'EUR';

export interface Team {
  id: string;
  name: string;
  /** ISO 4217 code. */
  currency: string;
  createdAt: string;
}

export interface Invitation {
  id: string;
  email: string;
  invitationCode: string;
  expiresAt: string;
}

export interface TokenPair {
  token: string;
  refreshToken: string;
}

export interface AuthResponse extends TokenPair {
  user: User;
}

export interface TeamResponse {
  team: Team | null;
  members: User[];
  /** Empty unless the caller is an admin. */
  invitations: Invitation[];
  user: User;
  /** True when an open invitation names the caller's address. */
  isInvited: boolean;
}

export interface ErrorResponse {
  code: string;
  message: string;
  detail?: Message;
}

const emailSchema = createRequiredTextSchema(createMessage('records:fields.email'), 254)
  .toLowerCase()
  .regex(z.regexes.unicodeEmail, createSchemaError('records:invalidEmail'));

const currentPasswordSchema = z
  .string(createSchemaError('records:missingPassword'))
  .min(1, createSchemaError('records:missingPassword'))
  .max(1024, createSchemaError('records:passwordTooLong'));
const newPasswordSchema = currentPasswordSchema.min(8, createSchemaError('records:passwordTooShort'));

const currencySchema = z
  .string(createSchemaError('records:currencyNotText'))
  .trim()
  .toUpperCase()
  .refine((code) => CURRENCY_CODES.includes(code), createSchemaError('records:invalidCurrency'));

export const signupSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  displayName: createTextSchema(createMessage('records:fields.name')).trim().optional(),
});
export const loginSchema = z.object({ email: emailSchema, password: currentPasswordSchema });
export const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});
export const accountDeletionSchema = z.object({ password: currentPasswordSchema });
export const teamSchema = z.object({
  name: createRequiredTextSchema(createMessage('records:fields.teamName')),
  currency: currencySchema.optional(),
});
export const invitationSchema = z.object({ email: emailSchema });
export const joinTeamSchema = z.object({
  invitationCode: createRequiredTextSchema(createMessage('records:fields.invitationCode'), 40),
});
export const roleChangeSchema = z.object({
  role: z.enum(['admin', 'member'], createSchemaError('records:invalidRole')),
});
