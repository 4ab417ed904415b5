import type { Database } from '../../platform/database/databaseSchema.ts';
import type { MediaRepository } from '../mediaRepository.ts';
import { matchAny } from './sqlExpressions.ts';

export function createPostgresMediaRepository(database: Database): MediaRepository {
  const mediaQuery = database.selectFrom('media').selectAll();
  return {
    findByKey: (teamId, key) => mediaQuery.where(({ and }) => and({ teamId, key })).executeTakeFirst(),
    findByContent: ({ teamId, recordId, fileName, sha256 }) =>
      mediaQuery.where(({ and }) => and({ teamId, recordId, fileName, sha256 })).executeTakeFirst(),
    listByTeam: (teamId) => mediaQuery.where('teamId', '=', teamId).execute(),
    async sumBytes(teamId, recordIds) {
      const query = database
        .selectFrom('media')
        .select(({ fn }) => fn.sum<number | null>('byteCount').as('byteCount'))
        .where('teamId', '=', teamId);
      const [{ byteCount }] = await (recordIds ? query.where('recordId', '=', matchAny(recordIds)) : query).execute();
      return byteCount ?? 0;
    },
    async insert(media) {
      await database.insertInto('media').values(media).execute();
    },
    async markReferenced(teamId, keys, referencedAt) {
      await database
        .updateTable('media')
        .set({ referencedAt })
        .where('teamId', '=', teamId)
        .where('key', '=', matchAny(keys))
        .execute();
    },
    async deleteByRecord(teamId, recordId) {
      await database.deleteFrom('media').where('teamId', '=', teamId).where('recordId', '=', recordId).execute();
    },
    async deleteByKeys(teamId, keys) {
      await database.deleteFrom('media').where('teamId', '=', teamId).where('key', '=', matchAny(keys)).execute();
    },
  };
}
