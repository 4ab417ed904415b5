import { isAwaitingPhotos } from '@latvus/domain/records/flightMission.ts';

import { removeLayerFiles } from '../layers/layerFiles.ts';
import { updateMission } from '../missions/missionStates.ts';
import type { ServerContext } from '../serverContext.ts';
import { runTeamTransaction, type TeamTransaction } from '../teamTransaction.ts';

/** Returns the ids of the team's layers that can no longer be restored. */
async function resetExpiredMissions(transaction: TeamTransaction, cutoff: string): Promise<string[]> {
  const { repositories, teamId } = transaction;
  const restorableLayerIds = new Set<string | null>();
  for (const mission of await repositories.records.listByEntity(teamId, 'flightMission', { includeDeleted: true })) {
    // updatedAt is the phone's time, and a deletion may arrive weeks after it.
    if (!mission.deleted || (mission.serverUpdatedAt as string) >= cutoff) {
      restorableLayerIds.add(mission.orthophotoKey);
      continue;
    }
    await repositories.media.deleteByRecord(teamId, mission.id);
    if (isAwaitingPhotos(mission)) continue;
    await updateMission(transaction, mission.id, {
      state: 'planned',
      uploadedPhotoCount: 0,
      progressPct: 0,
      orthophotoKey: null,
      processingReport: null,
      errorMessage: null,
      errorDetail: null,
    });
  }
  const layers = await repositories.records.listByEntity(teamId, 'mapLayer', { includeDeleted: true });
  return layers.filter(({ id, deleted }) => deleted && !restorableLayerIds.has(id)).map(({ id }) => id);
}

/**
 * Reduces each flight that was deleted before the ISO time `cutoff` to its plan, and removes its layer's files.
 * deleteUnreferencedMedia then removes its photos' files.
 */
export async function deleteExpiredFlights(context: ServerContext, teamId: string, cutoff: string): Promise<void> {
  const layerIds = await runTeamTransaction(context, teamId, (transaction) =>
    resetExpiredMissions(transaction, cutoff),
  );
  for (const layerId of layerIds) await removeLayerFiles(context.settings.dataDirectory, { teamId, layerId });
}
