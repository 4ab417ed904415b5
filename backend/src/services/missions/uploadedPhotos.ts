import type { UploadedPhoto } from '@latvus/domain/api/missions.ts';
import type { FlightMission } from '@latvus/domain/records/flightMission.ts';

import type { ServerContext } from '../serverContext.ts';
import { runTeamTransaction } from '../teamTransaction.ts';
import type { MissionKey } from './missionJobTypes.ts';
import { assertNotProcessing, getMission, updatePhotoCount } from './missionStates.ts';

export async function listUploadedPhotos({ repositories }: ServerContext, key: MissionKey): Promise<UploadedPhoto[]> {
  const mission = await getMission(repositories, key);
  return (await repositories.missions.listPhotos(key.teamId, mission.id)).map(({ metadata, ...photo }) => ({
    key: photo.key,
    fileName: photo.fileName,
    position: [metadata.longitude, metadata.latitude],
    takenAt: metadata.takenAt,
  }));
}

/** Ignores `photoKeys` that are not the mission's, so a client can retry it safely. The mission keeps its layer. */
export async function removeUploadedPhotos(
  context: ServerContext,
  { teamId, missionId }: MissionKey,
  photoKeys: readonly string[],
): Promise<FlightMission> {
  const { mission, removedPhotos } = await runTeamTransaction(context, teamId, async (transaction) => {
    const { repositories } = transaction;
    const stored = await getMission(repositories, { teamId, missionId });
    assertNotProcessing(stored);
    const photos = await repositories.missions.listPhotos(teamId, missionId);
    const matches = photos.filter(({ key }) => photoKeys.includes(key));
    if (matches.length === 0) return { mission: stored, removedPhotos: [] };
    await repositories.media.deleteByKeys(
      teamId,
      matches.map(({ key }) => key),
    );
    return {
      mission: await updatePhotoCount(transaction, stored, photos.length - matches.length),
      removedPhotos: matches,
    };
  });
  for (const { fileId } of removedPhotos) await context.mediaStore.deleteFile({ teamId, fileId });
  return mission;
}
