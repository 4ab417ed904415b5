import type { Database } from '../../platform/database/databaseSchema.ts';
import type { UserRepository } from '../userRepository.ts';

export const USER_COLUMNS = ['users.id', 'email', 'displayName', 'teamId', 'role'] as const;

export function createPostgresUserRepository(database: Database): UserRepository {
  const userQuery = database.selectFrom('users').select(USER_COLUMNS);
  return {
    findById: (id) => userQuery.where('id', '=', id).executeTakeFirst(),
    async findAccountByEmail(email) {
      const row = await userQuery.select('passwordHash').where('email', '=', email).executeTakeFirst();
      if (!row) return undefined;
      const { passwordHash, ...user } = row;
      return { user, passwordHash };
    },
    listByTeam: (teamId) => userQuery.where('teamId', '=', teamId).orderBy('createdAt').execute(),
    async insert({ user, passwordHash }) {
      const { numInsertedOrUpdatedRows } = await database
        .insertInto('users')
        .values({ ...user, passwordHash })
        .onConflict((conflict) => conflict.column('email').doNothing())
        .executeTakeFirstOrThrow();
      return numInsertedOrUpdatedRows === 1n;
    },
    async updatePasswordHash(id, passwordHash) {
      await database.updateTable('users').set({ passwordHash }).where('id', '=', id).execute();
    },
    async updateMembership(user, membership) {
      const { numUpdatedRows } = await database
        .updateTable('users')
        .set(membership)
        .where('id', '=', user.id)
        .where('teamId', 'is not distinct from', user.teamId)
        .executeTakeFirstOrThrow();
      return numUpdatedRows === 1n;
    },
    async deleteById(id) {
      await database.deleteFrom('users').where('id', '=', id).execute();
    },
  };
}
