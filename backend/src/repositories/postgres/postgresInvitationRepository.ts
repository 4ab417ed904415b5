import type { Database } from '../../platform/database/databaseSchema.ts';
import type { InvitationRepository } from '../invitationRepository.ts';

export function createPostgresInvitationRepository(database: Database): InvitationRepository {
  return {
    listOpen: (filter, now) =>
      database
        .selectFrom('invitations')
        .selectAll()
        .where(({ and }) => and(filter))
        .where('expiresAt', '>', now)
        .orderBy('expiresAt')
        .execute(),
    async insert(invitation) {
      await database.insertInto('invitations').values(invitation).execute();
    },
    async deleteById(teamId, id) {
      const { numDeletedRows } = await database
        .deleteFrom('invitations')
        .where(({ and }) => and({ teamId, id }))
        .executeTakeFirstOrThrow();
      return numDeletedRows === 1n;
    },
    async deleteExpired(now) {
      await database.deleteFrom('invitations').where('expiresAt', '<=', now).execute();
    },
  };
}
