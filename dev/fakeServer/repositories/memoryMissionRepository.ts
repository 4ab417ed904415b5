import type { PhotoMetadata } from '@latvus/backend/processing/orthophoto/photos/photoMetadata.ts';
import type { MediaFile } from '@latvus/backend/repositories/mediaRepository.ts';
import type { MissionRepository } from '@latvus/backend/repositories/missionRepository.ts';

export function createMemoryMissionRepository(): MissionRepository {
  const photos: { media: MediaFile; metadata: PhotoMetadata }[] = [];
  return {
    async insertPhoto(media, metadata) {
      photos.push({ media, metadata });
    },
    listPhotos: async (teamId, missionId) =>
      photos
        .filter(({ media }) => media.teamId === teamId && media.recordId === missionId)
        .map(({ media, metadata }) => ({ fileId: media.fileId, fileName: media.fileName, metadata })),
  };
}
