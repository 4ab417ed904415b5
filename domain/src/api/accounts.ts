import { z } from 'zod';

import type { Message } from '../i18n/messages.ts';
import { createRequiredTextSchema, createTextSchema } from '../records/fieldSchemas.ts';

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

const emailSchema = createRequiredTextSchema('E-mail', 254)
  .toLowerCase()
  .regex(z.regexes.unicodeEmail, 'E-mail must look like name@example.com.');

const currentPasswordSchema = z
  .string('Password is required.')
  .min(1, 'Password is required.')
  .max(1024, 'Password can have at most 1,024 characters.');
const newPasswordSchema = currentPasswordSchema.min(8, 'Password must have at least 8 characters.');

const currencySchema = z
  .string('Currency must be text.')
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'Currency must be a three-letter code, such as EUR.');

export const signupSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  displayName: createTextSchema('Name').trim().optional(),
});
export const loginSchema = z.object({ email: emailSchema, password: currentPasswordSchema });
export const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});
export const accountDeletionSchema = z.object({ password: currentPasswordSchema });
export const teamSchema = z.object({
  name: createRequiredTextSchema('Team name'),
  currency: currencySchema.optional(),
});
export const invitationSchema = z.object({ email: emailSchema });
export const joinTeamSchema = z.object({ invitationCode: createRequiredTextSchema('Invitation code', 40) });
export const roleChangeSchema = z.object({ role: z.enum(['admin', 'member'], 'Role must be admin or member.') });
