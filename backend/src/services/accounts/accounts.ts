import { randomUUID } from 'node:crypto';
import type { z } from 'zod';

import type { signupSchema, User } from '@latvus/domain/api/accounts.ts';
import { createMessage } from '@latvus/domain/i18n/messages.ts';

import { HttpError } from '../../platform/HttpError.ts';
import type { ServerContext, StorageContext } from '../serverContext.ts';
import { endMembership } from '../teams/membership.ts';
import { runWithTeamLock } from '../teamTransaction.ts';
import { hashPassword } from './passwords.ts';

export async function assertSignupAllowed(
  { repositories, settings, clock }: ServerContext,
  email: string,
): Promise<void> {
  if (settings.isSignupOpen) return;
  const invitations = await repositories.invitations.listOpen({ email }, clock.now().toISOString());
  if (invitations.length === 0) throw new HttpError(403, 'notInvited', createMessage('server:notInvited', { email }));
}

export async function createAccount(
  { repositories }: StorageContext,
  { email, password, displayName }: z.output<typeof signupSchema>,
): Promise<User> {
  const user = { id: randomUUID(), email, displayName: displayName || email.split('@')[0], teamId: null, role: null };
  const isInserted = await repositories.users.insert({ user, passwordHash: await hashPassword(password) });
  if (!isInserted) throw new HttpError(409, 'emailTaken', createMessage('server:emailTaken'));
  return user;
}

/** The user's records stay with the team. A team whose only member is `user` is deleted with all its data. */
export async function deleteAccount({ runTransaction, clock }: StorageContext, user: User): Promise<void> {
  await runTransaction(async (transaction) => {
    if (user.teamId) {
      await runWithTeamLock(transaction, { clock, teamId: user.teamId }, (teamTransaction) =>
        endMembership(teamTransaction, user.id, { canDeleteData: true }),
      );
    }
    await transaction.repositories.users.deleteById(user.id);
  });
}
