import type { Role, User } from '@latvus/domain/api/accounts.ts';
import { createMessage } from '@latvus/domain/i18n/messages.ts';

import { HttpError } from '../../platform/HttpError.ts';
import { deleteTeamFilesJob } from '../maintenanceJobTypes.ts';
import type { TeamTransaction } from '../teamTransaction.ts';
import { announceInvitation } from './announceInvitation.ts';

export class AlreadyInTeamError extends HttpError {
  constructor() {
    super(409, 'alreadyInTeam', createMessage('server:alreadyInTeam'));
  }
}

async function loadMembers(
  { repositories, teamId }: TeamTransaction,
  userId: string,
): Promise<{ member: User; colleagues: User[] }> {
  const members = await repositories.users.listByTeam(teamId);
  const member = members.find(({ id }) => id === userId);
  if (!member) throw new HttpError(404, 'notFound', createMessage('server:notInTeam'));
  return { member, colleagues: members.filter(({ id }) => id !== userId) };
}

function assertAdminRemains(colleagues: User[]): void {
  if (colleagues.some(({ role }) => role === 'admin')) return;
  throw new HttpError(409, 'lastAdmin', createMessage('server:lastAdmin'));
}

/** Throws AlreadyInTeamError unless `user` has no team. */
export async function startMembership(
  { repositories, eventBus, teamId }: TeamTransaction,
  user: User,
  role: Role,
): Promise<User> {
  const isUpdated = await repositories.users.updateMembership({ ...user, teamId: null }, { teamId, role });
  if (!isUpdated) throw new AlreadyInTeamError();
  await eventBus.publish({ type: 'teamChanged', teamId });
  return { ...user, teamId, role };
}

export async function changeRole(transaction: TeamTransaction, userId: string, role: Role): Promise<User> {
  const { repositories, eventBus, teamId } = transaction;
  const { member, colleagues } = await loadMembers(transaction, userId);
  if (role !== 'admin') assertAdminRemains(colleagues);
  await repositories.users.updateMembership(member, { teamId, role });
  await eventBus.publish({ type: 'teamChanged', teamId });
  return { ...member, role };
}

/** Deletes the team with its last member, which requires `canDeleteData` if the team has properties. */
export async function endMembership(
  transaction: TeamTransaction,
  userId: string,
  { canDeleteData = false } = {},
): Promise<void> {
  const { repositories, eventBus, jobQueue, teamId, now } = transaction;
  const { member, colleagues } = await loadMembers(transaction, userId);
  if (colleagues.length > 0) {
    assertAdminRemains(colleagues);
  } else if (!canDeleteData && (await repositories.records.listByEntity(teamId, 'property')).length > 0) {
    const message = createMessage('server:teamNotEmpty');
    throw new HttpError(409, 'teamNotEmpty', message);
  }
  await repositories.users.updateMembership(member, { teamId: null, role: null });
  // An admin could otherwise return through an invitation to a second address.
  for (const { id, email } of await repositories.invitations.listOpen({ teamId, invitedBy: userId }, now)) {
    await repositories.invitations.deleteById(teamId, id);
    await announceInvitation(transaction, email);
  }
  await eventBus.publish({ type: 'teamChanged', teamId });
  if (colleagues.length > 0) return;
  await repositories.teams.deleteById(teamId);
  await jobQueue.enqueue(deleteTeamFilesJob, { teamId });
}
