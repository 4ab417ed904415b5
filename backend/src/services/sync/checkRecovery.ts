import type { RecoveryCheckRequest, RecoveryCheckResponse } from '@latvus/domain/api/sync.ts';

import type { ServerContext } from '../serverContext.ts';

/** Tells a phone what the server lacks of what the phone had received before the database epoch changed. */
export async function checkRecovery(
  { repositories, mediaStore }: Pick<ServerContext, 'repositories' | 'mediaStore'>,
  teamId: string,
  { latestServerUpdatedAt, photoKeys }: RecoveryCheckRequest,
): Promise<RecoveryCheckResponse> {
  const databaseEpoch = await repositories.getDatabaseEpoch();
  const missingKeys = new Set(photoKeys);
  for (const media of photoKeys.length > 0 ? await repositories.media.listByTeam(teamId) : []) {
    if (missingKeys.has(media.key) && (await mediaStore.hasFile(media))) missingKeys.delete(media.key);
  }
  const hasAllRecords = await repositories.histories.hasCommit(teamId, latestServerUpdatedAt);
  return { databaseEpoch, hasAllRecords, missingPhotoKeys: [...missingKeys] };
}
