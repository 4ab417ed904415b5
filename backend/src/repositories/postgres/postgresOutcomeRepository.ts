import type { Database } from '../../platform/database/databaseSchema.ts';
import type { OutcomeRepository } from '../outcomeRepository.ts';
import { matchAny } from './sqlExpressions.ts';

export function createPostgresOutcomeRepository(database: Database): OutcomeRepository {
  return {
    listByChangeIds: (teamId, changeIds) =>
      database
        .selectFrom('changeOutcomes')
        .select(['changeId', 'recordId', 'status', 'message', 'detail', 'noticeId'])
        .where('teamId', '=', teamId)
        .where('changeId', '=', matchAny(changeIds))
        .execute(),
    async insert(teamId, outcomes, expiresAt) {
      if (outcomes.length === 0) return;
      await database
        .insertInto('changeOutcomes')
        .values(outcomes.map((outcome) => ({ ...outcome, teamId, expiresAt })))
        .execute();
    },
    async deleteExpired(now) {
      await database.deleteFrom('changeOutcomes').where('expiresAt', '<=', now).execute();
    },
  };
}
