import { randomInt, randomUUID } from 'node:crypto';

import type { Invitation, Team, User } from '@latvus/domain/api/accounts.ts';
import { createMessage } from '@latvus/domain/i18n/messages.ts';
import { idSchema } from '@latvus/domain/records/fieldSchemas.ts';

import { addDays } from '../../platform/durations.ts';
import { HttpError } from '../../platform/HttpError.ts';
import type { StorageContext } from '../serverContext.ts';
import { runWithTeamLock, type TeamTransaction } from '../teamTransaction.ts';
import { announceInvitation } from './announceInvitation.ts';
import { AlreadyInTeamError, endMembership, startMembership } from './membership.ts';
import { getLockedTeam } from './teams.ts';

// Omits 0, 1, I, L and O, which are easily confused.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 8;
const INVITATION_LIFETIME_DAYS = 14;

function generateInvitationCode(): string {
  return Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

/** Returns the open invitation for `email`, if the team has one. */
export async function createInvitation(
  transaction: TeamTransaction,
  email: string,
  invitedBy: string,
): Promise<Invitation> {
  const { repositories, eventBus, teamId, now } = transaction;
  const account = await repositories.users.findAccountByEmail(email);
  if (account?.user.teamId === teamId)
    throw new HttpError(409, 'alreadyMember', createMessage('server:alreadyMember', { email }));
  const openInvitation = (await repositories.invitations.listOpen({ teamId, email }, now)).at(0);
  if (openInvitation) return openInvitation;
  const expiresAt = addDays(now, INVITATION_LIFETIME_DAYS);
  const invitation = {
    id: randomUUID(),
    teamId,
    email,
    invitedBy,
    invitationCode: generateInvitationCode(),
    expiresAt,
  };
  await repositories.invitations.insert(invitation);
  await announceInvitation(transaction, email);
  await eventBus.publish({ type: 'teamChanged', teamId });
  return invitation;
}

export async function deleteInvitation(transaction: TeamTransaction, id: string): Promise<void> {
  const { repositories, eventBus, teamId, now } = transaction;
  const openInvitation = (await repositories.invitations.listOpen({ teamId }, now)).find((open) => open.id === id);
  const isDeleted = idSchema.safeParse(id).success && (await repositories.invitations.deleteById(teamId, id));
  if (!isDeleted) throw new HttpError(404, 'notFound', createMessage('server:invitationClosed'));
  if (openInvitation) await announceInvitation(transaction, openInvitation.email);
  await eventBus.publish({ type: 'teamChanged', teamId });
}

async function leaveEmptyTeam(transaction: TeamTransaction, user: User): Promise<void> {
  if ((await transaction.repositories.users.listByTeam(transaction.teamId)).length > 1) throw new AlreadyInTeamError();
  await endMembership(transaction, user.id);
}

/** Addresses are unverified, so the invitation must match both `user.email` and `typedCode`. */
export function acceptInvitation(
  { runTransaction, clock }: StorageContext,
  user: User,
  typedCode: string,
): Promise<{ team: Team; user: User }> {
  const code = typedCode.toUpperCase().replace(/[\s-]/g, '');
  return runTransaction(async (transaction) => {
    const { invitations, teams } = transaction.repositories;
    const openInvitations = await invitations.listOpen({ email: user.email }, clock.now().toISOString());
    const invitation = openInvitations.find(({ invitationCode }) => invitationCode === code);
    if (!invitation) {
      const message = createMessage('server:invalidInvitation', { email: user.email });
      throw new HttpError(404, 'invalidInvitation', message);
    }
    if (user.teamId) {
      // A fixed lock order prevents a deadlock between two users who join each other's teams.
      for (const teamId of [user.teamId, invitation.teamId].sort()) await teams.lockCursor(teamId);
      await runWithTeamLock(transaction, { clock, teamId: user.teamId }, (oldTeam) => leaveEmptyTeam(oldTeam, user));
    }
    return runWithTeamLock(transaction, { clock, teamId: invitation.teamId }, async (newTeam) => {
      await deleteInvitation(newTeam, invitation.id);
      return { team: await getLockedTeam(newTeam), user: await startMembership(newTeam, user, 'member') };
    });
  });
}
