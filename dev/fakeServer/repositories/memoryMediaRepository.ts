import type { MediaFile, MediaRepository } from '@latvus/backend/repositories/mediaRepository.ts';

import type { MemoryTable } from './MemoryTable.ts';

export function createMemoryMediaRepository(media: MemoryTable<MediaFile>): MediaRepository {
  return {
    findByKey: async (teamId, key) => media.findRow({ teamId, key }),
    findByContent: async ({ teamId, recordId, fileName, sha256 }) =>
      media.findRow({ teamId, recordId, fileName, sha256 }),
    listByTeam: async (teamId) => media.listRows({ teamId }),
    sumBytes: async (teamId, recordIds) =>
      media
        .listRows({ teamId })
        .filter(({ recordId }) => recordIds?.includes(recordId) ?? true)
        .reduce((sum, { byteCount }) => sum + byteCount, 0),
    insert: async (file) => media.insertRows([file]),
    async markReferenced(teamId, keys, referencedAt) {
      const files = media.listRows({ teamId }).filter(({ key }) => keys.includes(key));
      media.updateRows(files, { referencedAt });
    },
    deleteByRecord: async (teamId, recordId) =>
      void media.deleteRows((file) => file.teamId === teamId && file.recordId === recordId),
    deleteByKeys: async (teamId, keys) =>
      void media.deleteRows((file) => file.teamId === teamId && keys.includes(file.key)),
  };
}
