import { randomUUID } from 'node:crypto';
import type { z } from 'zod';

import {
  DEFAULT_CURRENCY,
  type Team,
  type TeamResponse,
  type teamSchema,
  type User,
} from '@latvus/domain/api/accounts.ts';

import { handleTeamCreation } from '../layers/layerHooks.ts';
import type { StorageContext } from '../serverContext.ts';
import { runWithTeamLock, type TeamTransaction } from '../teamTransaction.ts';
import { AlreadyInTeamError, startMembership } from './membership.ts';

type TeamFields = z.output<typeof teamSchema>;

export async function getTeamOverview({ repositories, clock }: StorageContext, user: User): Promise<TeamResponse> {
  const { teamId, email, role } = user;
  const now = clock.now().toISOString();
  const isInvited = (await repositories.invitations.listOpen({ email }, now)).length > 0;
  if (!teamId) return { team: null, members: [], invitations: [], user, isInvited };
  return {
    team: (await repositories.teams.findById(teamId)) ?? null,
    members: await repositories.users.listByTeam(teamId),
    invitations: role === 'admin' ? await repositories.invitations.listOpen({ teamId }, now) : [],
    user,
    isInvited,
  };
}

export async function createTeam(
  { runTransaction, clock }: StorageContext,
  user: User,
  { name, currency = DEFAULT_CURRENCY }: TeamFields,
): Promise<{ team: Team; user: User }> {
  if (user.teamId) throw new AlreadyInTeamError();
  const team = { id: randomUUID(), name, currency, createdAt: clock.now().toISOString() };
  return runTransaction(async (transaction) => {
    await transaction.repositories.teams.insert({ ...team, serverUpdatedAt: team.createdAt });
    return runWithTeamLock(transaction, { clock, teamId: team.id }, async (teamTransaction) => {
      const admin = await startMembership(teamTransaction, user, 'admin');
      await handleTeamCreation(teamTransaction);
      return { team, user: admin };
    });
  });
}

/** The transaction's lock guarantees that the team exists. */
export async function getLockedTeam({ repositories, teamId }: TeamTransaction): Promise<Team> {
  return (await repositories.teams.findById(teamId)) as Team;
}

export async function updateTeam(transaction: TeamTransaction, fields: Partial<TeamFields>): Promise<Team> {
  const { repositories, eventBus, teamId } = transaction;
  const team = await getLockedTeam(transaction);
  const { name = team.name, currency = team.currency } = fields;
  await repositories.teams.update(teamId, { name, currency });
  await eventBus.publish({ type: 'teamChanged', teamId });
  return { ...team, name, currency };
}
