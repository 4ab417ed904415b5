import type { PhotoMetadata } from '@latvus/backend/processing/orthophoto/photos/photoMetadata.ts';
import type { MediaFile } from '@latvus/backend/repositories/mediaRepository.ts';
import type { MissionRepository } from '@latvus/backend/repositories/missionRepository.ts';

import type { MemoryTable } from './MemoryTable.ts';

export function createMemoryMissionRepository(media: MemoryTable<MediaFile>): MissionRepository {
  const metadataByFileId = new Map<string, PhotoMetadata>();
  return {
    async insertPhoto({ fileId }, metadata) {
      metadataByFileId.set(fileId, metadata);
    },
    listPhotos: async (teamId, recordId) =>
      media.listRows({ teamId, recordId }).flatMap(({ key, fileId, fileName }) => {
        const metadata = metadataByFileId.get(fileId);
        return metadata ? { key, fileId, fileName, metadata } : [];
      }),
  };
}
