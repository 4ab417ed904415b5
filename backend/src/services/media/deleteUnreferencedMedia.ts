import { getPhotoKeys, PHOTO_ENTITIES } from '@latvus/domain/records/entityAccess.ts';

import type { MediaFile } from '../../repositories/mediaRepository.ts';
import type { ServerContext } from '../serverContext.ts';
import { runTeamTransaction, type TeamTransaction } from '../teamTransaction.ts';

/** Soft-deleted records and overwrite notices count as references, because either can be restored. */
async function createReferenceCheck({ repositories, teamId }: TeamTransaction): Promise<(file: MediaFile) => boolean> {
  const { records, notices } = repositories;
  const missions = await records.listByEntity(teamId, 'flightMission', { includeDeleted: true });
  const keys = new Set(await notices.listPhotoKeys(teamId));
  for (const entity of PHOTO_ENTITIES) {
    const owners = await records.listByEntity(teamId, entity, { includeDeleted: true });
    for (const key of owners.flatMap(getPhotoKeys)) keys.add(key);
  }
  const missionIds = new Set(missions.map(({ id }) => id));
  return (file) => keys.has(file.key) || missionIds.has(file.recordId);
}

/** Deletes photos that have had no reference since `cutoff`, and equally old files that have no row. */
export async function deleteUnreferencedMedia(context: ServerContext, teamId: string, cutoff: string): Promise<void> {
  const getKeys = (files: MediaFile[]): string[] => files.map(({ key }) => key);

  const oldFileIds = await context.mediaStore.listFileIds(teamId, cutoff);
  if (oldFileIds.length === 0 && (await context.repositories.media.listByTeam(teamId)).length === 0) return;

  const retainedFileIds = await runTeamTransaction(context, teamId, async (transaction) => {
    const { media } = transaction.repositories;
    const isReferenced = await createReferenceCheck(transaction);
    const isRetained = (file: MediaFile): boolean => isReferenced(file) || file.referencedAt >= cutoff;
    const files = await media.listByTeam(teamId);
    await media.markReferenced(teamId, getKeys(files.filter(isReferenced)), transaction.now);
    await media.deleteByKeys(teamId, getKeys(files.filter((file) => !isRetained(file))));
    return new Set(files.filter(isRetained).map(({ fileId }) => fileId));
  });

  for (const fileId of oldFileIds) {
    if (!retainedFileIds.has(fileId)) await context.mediaStore.deleteFile({ teamId, fileId });
  }
}
