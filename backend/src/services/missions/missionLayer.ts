import type { FlightMission } from '@latvus/domain/records/flightMission.ts';
import { APPROXIMATE_MOSAIC_LABEL } from '@latvus/domain/records/processingReport.ts';

import { saveMapLayer } from '../serverWrites.ts';
import type { TeamTransaction } from '../teamTransaction.ts';

/** An approximate layer has a fixed name, so that no flight name can make it look like an orthophoto. */
export function getLayerName({ name, processingReport }: FlightMission): string {
  if (processingReport?.quality !== 'aligned') return APPROXIMATE_MOSAIC_LABEL;
  return name ? `Orthophoto: ${name}` : 'Orthophoto';
}

/** Renames, deletes and restores each layer with its mission. The tiles stay, because a deletion can be undone. */
export async function updateMissionLayers(transaction: TeamTransaction, missions: FlightMission[]): Promise<void> {
  for (const mission of missions) {
    const { orthophotoKey, deleted } = mission;
    const layer =
      orthophotoKey && (await transaction.repositories.records.findById(transaction.teamId, 'mapLayer', orthophotoKey));
    const name = getLayerName(mission);
    if (layer && (layer.name !== name || layer.deleted !== deleted))
      await saveMapLayer(transaction, { ...layer, name, deleted });
  }
}
