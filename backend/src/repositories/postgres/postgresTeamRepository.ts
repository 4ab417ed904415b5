import type { Database } from '../../platform/database/databaseSchema.ts';
import type { TeamRepository } from '../teamRepository.ts';

export function createPostgresTeamRepository(database: Database): TeamRepository {
  const teamQuery = database.selectFrom('teams');
  const cursorQuery = teamQuery.select('serverUpdatedAt');
  return {
    findById: (id) => teamQuery.select(['id', 'name', 'currency', 'createdAt']).where('id', '=', id).executeTakeFirst(),
    listIds: async () => (await teamQuery.select('id').execute()).map(({ id }) => id),
    findCursor: async (id) => (await cursorQuery.where('id', '=', id).executeTakeFirst())?.serverUpdatedAt,
    lockCursor: async (id) =>
      (await cursorQuery.where('id', '=', id).forNoKeyUpdate().executeTakeFirst())?.serverUpdatedAt,
    async insert(team) {
      await database.insertInto('teams').values(team).execute();
    },
    async update(id, fields) {
      await database.updateTable('teams').set(fields).where('id', '=', id).execute();
    },
    async deleteById(id) {
      await database.deleteFrom('teams').where('id', '=', id).execute();
    },
  };
}
