import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../platform/database/databaseSchema.ts';
import type { NoticeRepository } from '../noticeRepository.ts';
import { serializeCached } from '../recordJson.ts';
import { findPageEnd, matchAny } from './sqlExpressions.ts';

export function createPostgresNoticeRepository(database: Database): NoticeRepository {
  const noticeQuery = database.selectFrom('overwriteNotices').select(['teamId', 'userId', 'serverUpdatedAt', 'notice']);
  const jsonQuery = database
    .selectFrom('overwriteNotices')
    .select(['userId', 'expiresAt', sql<string>`notice::text`.as('json')]);
  return {
    listByIds: (teamId, ids) => noticeQuery.where('teamId', '=', teamId).where('id', '=', matchAny(ids)).execute(),
    listByCommit: (teamId, serverUpdatedAt) => jsonQuery.where(({ and }) => and({ teamId, serverUpdatedAt })).execute(),
    async listPage(teamId, { userId, since, until }, limits) {
      const matchRange = (end: string): RawBuilder<boolean> =>
        sql`team_id = ${teamId} and user_id = ${userId} and server_updated_at > ${since} and server_updated_at <= ${end}`;
      const pageEnd = await findPageEnd(database, 'overwriteNotices', matchRange(until), limits);
      return {
        notices: await jsonQuery
          .where(matchRange(pageEnd ?? until))
          .orderBy('serverUpdatedAt')
          .execute(),
        pageEnd,
      };
    },
    async listPhotoKeys(teamId) {
      const rows = await database
        .selectFrom('overwriteNotices')
        .select(sql<string>`json_array_elements_text(notice -> 'overwrittenRecord' -> 'photoKeys')`.as('key'))
        .where('teamId', '=', teamId)
        .execute();
      return rows.map(({ key }) => key);
    },
    async upsert(notices) {
      const rows = notices.map(({ notice, ...columns }) => {
        const json = serializeCached(notice);
        return {
          ...columns,
          id: notice.id,
          expiresAt: notice.expiresAt,
          byteCount: Buffer.byteLength(json),
          notice: json,
        };
      });
      await database
        .insertInto('overwriteNotices')
        .values(rows)
        .onConflict((conflict) =>
          conflict.column('id').doUpdateSet(({ ref }) => ({
            serverUpdatedAt: ref('excluded.serverUpdatedAt'),
            byteCount: ref('excluded.byteCount'),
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
