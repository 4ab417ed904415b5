import type { NoticeRepository, StoredNotice } from '@latvus/backend/repositories/noticeRepository.ts';
import type { ChangeOutcome, OutcomeRepository } from '@latvus/backend/repositories/outcomeRepository.ts';

import type { MemoryTable } from './MemoryTable.ts';
import { selectPage } from './selectPage.ts';

function serializeNotice(row: StoredNotice): StoredNotice & { expiresAt: string; json: string } {
  return { ...row, expiresAt: row.notice.expiresAt, json: JSON.stringify(row.notice) };
}

export function createMemoryNoticeRepository(notices: MemoryTable<StoredNotice>): NoticeRepository {
  return {
    listByIds: async (teamId, ids) => notices.listRows({ teamId }).filter(({ notice }) => ids.includes(notice.id)),
    listByCommit: async (teamId, serverUpdatedAt) => notices.listRows({ teamId, serverUpdatedAt }).map(serializeNotice),
    async listPage(teamId, { userId, since, until }, limits) {
      const rangeRows = notices
        .listRows({ teamId, userId })
        .filter(({ serverUpdatedAt }) => serverUpdatedAt > since && serverUpdatedAt <= until);
      const { rows, pageEnd } = selectPage(rangeRows.map(serializeNotice), limits);
      return { notices: rows, pageEnd };
    },
    listPhotoKeys: async (teamId) =>
      notices
        .listRows({ teamId })
        .flatMap(({ notice: { overwrittenRecord } }) =>
          'photoKeys' in overwrittenRecord ? overwrittenRecord.photoKeys : [],
        ),
    async upsert(rows) {
      const ids = new Set(rows.map(({ notice }) => notice.id));
      notices.deleteRows(({ notice }) => ids.has(notice.id));
      notices.insertRows(rows);
    },
    deleteExpired: async (now) => void notices.deleteRows(({ notice }) => notice.expiresAt <= now),
  };
}

export function createMemoryOutcomeRepository(
  outcomes: MemoryTable<{ teamId: string; expiresAt: string; outcome: ChangeOutcome }>,
): OutcomeRepository {
  return {
    async listByChangeIds(teamId, changeIds) {
      const changeIdSet = new Set(changeIds);
      return outcomes
        .listRows({ teamId })
        .flatMap(({ outcome }) => (changeIdSet.has(outcome.changeId) ? [outcome] : []));
    },
    insert: async (teamId, rows, expiresAt) =>
      outcomes.insertRows(rows.map((outcome) => ({ teamId, expiresAt, outcome }))),
    deleteExpired: async (now) => void outcomes.deleteRows(({ expiresAt }) => expiresAt <= now),
  };
}
