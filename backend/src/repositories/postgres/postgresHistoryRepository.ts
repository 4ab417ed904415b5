import type { Database } from '../../platform/database/databaseSchema.ts';
import type { HistoryRepository } from '../historyRepository.ts';
import { matchAny } from './sqlExpressions.ts';

export function createPostgresHistoryRepository(database: Database): HistoryRepository {
  return {
    async listHistories(teamId, recordKeys) {
      const rows = await database
        .selectFrom('recordHistories')
        .select(['recordKey', 'history'])
        .where('teamId', '=', teamId)
        .where('recordKey', '=', matchAny(recordKeys))
        .execute();
      return rows.map(({ recordKey, history }) => [recordKey, history]);
    },
    async upsertHistories(teamId, entries) {
      if (entries.length === 0) return;
      await database
        .insertInto('recordHistories')
        .values(entries.map(([recordKey, history]) => ({ teamId, recordKey, history: JSON.stringify(history) })))
        .onConflict((conflict) =>
          conflict.columns(['teamId', 'recordKey']).doUpdateSet(({ ref }) => ({ history: ref('excluded.history') })),
        )
        .execute();
    },
    async listReshapes(teamId, propertyId) {
      const query = database.selectFrom('reshapes').select('reshape');
      return (await query.where(({ and }) => and({ teamId, propertyId })).execute()).map(({ reshape }) => reshape);
    },
    async upsertReshapes(teamId, reshapes, expiresAt) {
      if (reshapes.length === 0) return;
      const rows = reshapes.map((reshape) => {
        const { id, propertyId } = reshape;
        return { id, teamId, propertyId, expiresAt, reshape: JSON.stringify(reshape) };
      });
      await database
        .insertInto('reshapes')
        .values(rows)
        .onConflict((conflict) =>
          conflict.column('id').doUpdateSet(({ ref }) => ({ expiresAt, reshape: ref('excluded.reshape') })),
        )
        .execute();
    },
    async insertCommit(teamId, serverUpdatedAt) {
      await database.insertInto('teamCommits').values({ teamId, serverUpdatedAt }).execute();
    },
    async hasCommit(teamId, serverUpdatedAt) {
      const query = database.selectFrom('teamCommits').select('teamId');
      return (await query.where(({ and }) => and({ teamId, serverUpdatedAt })).execute()).length > 0;
    },
    async deleteExpired(now, commitCutoff) {
      await database.deleteFrom('reshapes').where('expiresAt', '<=', now).execute();
      await database.deleteFrom('teamCommits').where('serverUpdatedAt', '<', commitCutoff).execute();
    },
  };
}
