import type { Database } from '../../platform/database/databaseSchema.ts';
import type { SessionRepository } from '../sessionRepository.ts';
import { USER_COLUMNS } from './postgresUserRepository.ts';
import { matchAny } from './sqlExpressions.ts';

export function createPostgresSessionRepository(database: Database): SessionRepository {
  return {
    async listUsers(sessionIds) {
      const rows = await database
        .selectFrom('sessions')
        .innerJoin('users', 'users.id', 'sessions.userId')
        .select(['sessions.id as sessionId', ...USER_COLUMNS])
        .where('sessions.id', '=', matchAny(sessionIds))
        .execute();
      return rows.map(({ sessionId, ...user }) => ({ sessionId, user }));
    },
    async insert(session) {
      await database.insertInto('sessions').values(session).execute();
    },
    async renew({ id, generation, expiresAt }, now) {
      const { numUpdatedRows } = await database
        .updateTable('sessions')
        .set({ generation, expiresAt })
        .where('id', '=', id)
        .where('generation', '<=', generation)
        .where('expiresAt', '>', now)
        .executeTakeFirstOrThrow();
      return numUpdatedRows === 1n;
    },
    async deleteById(id) {
      await database.deleteFrom('sessions').where('id', '=', id).execute();
    },
    async deleteByUser(userId, retainedSessionId) {
      await database
        .deleteFrom('sessions')
        .where('userId', '=', userId)
        .where('id', 'is distinct from', retainedSessionId ?? null)
        .execute();
    },
    async deleteExpired(now) {
      await database.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
    },
  };
}
