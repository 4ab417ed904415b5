import type { JSONColumnType } from 'kysely';

import type { PhotoMetadata } from '../../processing/orthophoto/photos/photoMetadata.ts';

export interface MissionTables {
  missionPhotos: { teamId: string; key: string; metadata: JSONColumnType<PhotoMetadata> };
}
