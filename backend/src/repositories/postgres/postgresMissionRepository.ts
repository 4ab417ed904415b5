import type { Database } from '../../platform/database/databaseSchema.ts';
import type { MissionRepository } from '../missionRepository.ts';

export function createPostgresMissionRepository(database: Database): MissionRepository {
  return {
    async insertPhoto({ teamId, key }, metadata) {
      await database
        .insertInto('missionPhotos')
        .values({ teamId, key, metadata: JSON.stringify(metadata) })
        .execute();
    },
    listPhotos: (teamId, missionId) =>
      database
        .selectFrom('media')
        .innerJoin('missionPhotos', (join) =>
          join.onRef('missionPhotos.teamId', '=', 'media.teamId').onRef('missionPhotos.key', '=', 'media.key'),
        )
        .select(['media.key', 'fileId', 'fileName', 'metadata'])
        .where('media.teamId', '=', teamId)
        .where('recordId', '=', missionId)
        .execute(),
  };
}
