import type { FlightMission } from '@latvus/domain/records/flightMission.ts';
import { getMissionLayerName } from '@latvus/domain/layers/missionLayerName.ts';

import { saveLayerRecord } from '../layers/publishLayer.ts';
import type { TeamTransaction } from '../teamTransaction.ts';

/** Renames, deletes and restores each layer with its mission. The tiles stay, because a deletion can be undone. */
export async function updateMissionLayers(transaction: TeamTransaction, missions: FlightMission[]): Promise<void> {
  for (const mission of missions) {
    const { orthophotoKey, deleted } = mission;
    const layer =
      orthophotoKey && (await transaction.repositories.records.findById(transaction.teamId, 'mapLayer', orthophotoKey));
    const name = getMissionLayerName(mission);
    if (layer && (layer.name !== name || layer.deleted !== deleted))
      await saveLayerRecord(transaction, { ...layer, name, deleted });
  }
}
