import type { PhotoMetadata } from '../processing/orthophoto/photos/photoMetadata.ts';
import type { MediaFile } from './mediaRepository.ts';

export interface MissionRepository {
  /** `media.recordId` is the mission's id. */
  insertPhoto: (media: MediaFile, metadata: PhotoMetadata) => Promise<void>;
  listPhotos: (
    teamId: string,
    missionId: string,
  ) => Promise<(Pick<MediaFile, 'key' | 'fileId' | 'fileName'> & { metadata: PhotoMetadata })[]>;
}
