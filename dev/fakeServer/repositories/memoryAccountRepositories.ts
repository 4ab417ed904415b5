import type { User } from '@latvus/domain/api/accounts.ts';

import type { InvitationRepository, StoredInvitation } from '@latvus/backend/repositories/invitationRepository.ts';
import type { Repositories } from '@latvus/backend/repositories/repositories.ts';
import type { Session } from '@latvus/backend/repositories/sessionRepository.ts';

import { MemoryTable } from './MemoryTable.ts';

export function createMemoryAccountRepositories(): Pick<Repositories, 'users' | 'sessions'> {
  const users = new MemoryTable<User>();
  const sessions = new MemoryTable<Session>();
  const passwordHashesByUserId = new Map<string, string>();
  return {
    users: {
      findById: async (id) => users.findRow({ id }),
      async findAccountByEmail(email) {
        const user = users.findRow({ email });
        return user && { user, passwordHash: passwordHashesByUserId.get(user.id) as string };
      },
      listByTeam: async (teamId) => users.listRows({ teamId }),
      async insert({ user, passwordHash }) {
        if (users.findRow({ email: user.email })) return false;
        users.insertRows([user]);
        passwordHashesByUserId.set(user.id, passwordHash);
        return true;
      },
      updatePasswordHash: async (id, passwordHash) => void passwordHashesByUserId.set(id, passwordHash),
      updateMembership: async ({ id, teamId }, membership) =>
        users.updateRows(users.listRows({ id, teamId }), membership),
      async deleteById(id) {
        users.deleteRows((user) => user.id === id);
        sessions.deleteRows(({ userId }) => userId === id);
      },
    },
    sessions: {
      listUsers: async (sessionIds) =>
        sessions
          .listRows()
          .filter(({ id }) => sessionIds.includes(id))
          .map(({ id, userId }) => ({ sessionId: id, user: users.findRow({ id: userId }) as User })),
      insert: async (session) => sessions.insertRows([session]),
      async renew({ id, ...fields }, now) {
        const isRenewable = (session: Session): boolean =>
          session.generation <= fields.generation && session.expiresAt > now;
        return sessions.updateRows(sessions.listRows({ id }).filter(isRenewable), fields);
      },
      deleteById: async (id) => void sessions.deleteRows((session) => session.id === id),
      deleteByUser: async (userId, retainedSessionId) =>
        void sessions.deleteRows((session) => session.userId === userId && session.id !== retainedSessionId),
      deleteExpired: async (now) => void sessions.deleteRows(({ expiresAt }) => expiresAt <= now),
    },
  };
}

export function createMemoryInvitationRepository(invitations: MemoryTable<StoredInvitation>): InvitationRepository {
  return {
    listOpen: async (filter, now) => invitations.listRows(filter).filter(({ expiresAt }) => expiresAt > now),
    insert: async (invitation) => invitations.insertRows([invitation]),
    deleteById: async (teamId, id) => invitations.deleteRows((row) => row.teamId === teamId && row.id === id),
    deleteExpired: async (now) => void invitations.deleteRows(({ expiresAt }) => expiresAt <= now),
  };
}
