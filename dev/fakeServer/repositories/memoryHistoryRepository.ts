import type { HistoryRepository } from '@latvus/backend/repositories/historyRepository.ts';

import type { MemoryTable } from './MemoryTable.ts';

export function createMemoryHistoryRepository(
  histories: MemoryTable<{ teamId: string; recordKey: string; json: string }>,
  reshapes: MemoryTable<{ teamId: string; id: string; propertyId: string; expiresAt: string; json: string }>,
  commits: MemoryTable<{ teamId: string; serverUpdatedAt: string }>,
): HistoryRepository {
  return {
    async listHistories(teamId, recordKeys) {
      const keys = new Set(recordKeys);
      const rows = histories.listRows({ teamId }).filter(({ recordKey }) => keys.has(recordKey));
      return rows.map(({ recordKey, json }) => [recordKey, JSON.parse(json)]);
    },
    async upsertHistories(teamId, entries) {
      const keys = new Set(entries.map(([recordKey]) => recordKey));
      histories.deleteRows((row) => row.teamId === teamId && keys.has(row.recordKey));
      histories.insertRows(
        entries.map(([recordKey, history]) => ({ teamId, recordKey, json: JSON.stringify(history) })),
      );
    },
    listReshapes: async (teamId, propertyId) =>
      reshapes.listRows({ teamId, propertyId }).map(({ json }) => JSON.parse(json)),
    async upsertReshapes(teamId, items, expiresAt) {
      const ids = new Set(items.map(({ id }) => id));
      reshapes.deleteRows(({ id }) => ids.has(id));
      reshapes.insertRows(
        items.map((item) => ({
          teamId,
          id: item.id,
          propertyId: item.propertyId,
          expiresAt,
          json: JSON.stringify(item),
        })),
      );
    },
    insertCommit: async (teamId, serverUpdatedAt) => commits.insertRows([{ teamId, serverUpdatedAt }]),
    hasCommit: async (teamId, serverUpdatedAt) => commits.findRow({ teamId, serverUpdatedAt }) !== undefined,
    async deleteExpired(now, commitCutoff) {
      reshapes.deleteRows(({ expiresAt }) => expiresAt <= now);
      commits.deleteRows(({ serverUpdatedAt }) => serverUpdatedAt < commitCutoff);
    },
  };
}
