import type { MapLayer } from '@latvus/domain/records/mapLayer.ts';
import { LAYER_KINDS } from '@latvus/domain/layers/layerKinds.ts';

import type { LayerRecord } from '../../repositories/layerRepository.ts';
import { saveMapLayer } from '../serverWrites.ts';
import type { TeamTransaction } from '../teamTransaction.ts';
import { enqueueCanopyUpdate } from './canopyJob.ts';
import { enqueueHeightRecalculation } from './heightJob.ts';
import type { LayerVersion } from './layerFiles.ts';
import type { TileSet } from '../../processing/raster/tiles/tileSet.ts';

export type LayerContent = TileSet & Pick<MapLayer, 'kind' | 'name' | 'attribution' | 'acquiredAt' | 'propertyId'>;

export function createLayerRecord({ teamId, layerId, dataVersion }: LayerVersion, content: LayerContent): LayerRecord {
  return {
    ...content,
    id: layerId,
    dataVersion,
    url: `/tiles/${layerId}/${dataVersion}/{z}/{x}/{y}`,
    isShared: teamId === null,
    deleted: false,
  };
}

/** Writes the team's record of a new, replaced or removed layer, and schedules the heights that depend on it. */
export async function saveLayerRecord(transaction: TeamTransaction, layer: LayerRecord): Promise<void> {
  const { repositories, jobQueue, teamId } = transaction;
  const { id, kind, bounds, propertyId } = layer;
  const previous = await repositories.records.findById(teamId, 'mapLayer', id);
  await saveMapLayer(transaction, layer);
  if (LAYER_KINDS[kind].hasHeights || kind === 'flightHeight') {
    await enqueueHeightRecalculation(transaction, { changedBounds: previous ? [previous.bounds, bounds] : [bounds] });
  } else if (propertyId) await enqueueCanopyUpdate(jobQueue, { teamId, propertyId });
}

/** Makes `version`, whose tiles must be complete, the current version of its layer. */
export function publishLayer(
  transaction: TeamTransaction,
  version: LayerVersion,
  content: LayerContent,
): Promise<void> {
  return saveLayerRecord(transaction, createLayerRecord(version, content));
}
