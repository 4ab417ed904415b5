import { sql } from 'kysely';

import type { Database } from '../../platform/database/databaseSchema.ts';
import type { NoticeRepository } from '../noticeRepository.ts';
import { matchAny } from './sqlExpressions.ts';

export function createPostgresNoticeRepository(database: Database): NoticeRepository {
  const noticeQuery = database.selectFrom('overwriteNotices').select(['teamId', 'userId', 'serverUpdatedAt', 'notice']);
  return {
    listByIds: (teamId, ids) => noticeQuery.where('teamId', '=', teamId).where('id', '=', matchAny(ids)).execute(),
    listByCommit: (teamId, serverUpdatedAt) =>
      noticeQuery.where(({ and }) => and({ teamId, serverUpdatedAt })).execute(),
    listByUser: (teamId, userId, since, until) =>
      noticeQuery
        .where(({ and }) => and({ teamId, userId }))
        .where('serverUpdatedAt', '>', since)
        .where('serverUpdatedAt', '<=', until)
        .orderBy('serverUpdatedAt')
        .execute(),
    async listPhotoKeys(teamId) {
      const rows = await database
        .selectFrom('overwriteNotices')
        .select(sql<string>`json_array_elements_text(notice -> 'overwrittenRecord' -> 'photoKeys')`.as('key'))
        .where('teamId', '=', teamId)
        .execute();
      return rows.map(({ key }) => key);
    },
    async upsert(notices) {
      const rows = notices.map(({ notice, ...columns }) => ({
        ...columns,
        id: notice.id,
        expiresAt: notice.expiresAt,
        notice: JSON.stringify(notice),
      }));
      await database
        .insertInto('overwriteNotices')
        .values(rows)
        .onConflict((conflict) =>
          conflict.column('id').doUpdateSet(({ ref }) => ({
            serverUpdatedAt: ref('excluded.serverUpdatedAt'),
            notice: ref('excluded.notice'),
          })),
        )
        .execute();
    },
    async deleteExpired(now) {
      await database.deleteFrom('overwriteNotices').where('expiresAt', '<=', now).execute();
    },
  };
}
