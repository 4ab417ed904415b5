import type { MapLayer } from '@latvus/domain/records/mapLayer.ts';

import { measureImmutableDirectory } from '../../platform/diskUsage.ts';
import type { ServerContext } from '../serverContext.ts';
import { getVersionDirectory } from './layerFiles.ts';

const GIBIBYTE = 2 ** 30;

async function measureLayers({ settings }: ServerContext, teamId: string, layers: MapLayer[]): Promise<number> {
  let byteCount = 0;
  for (const { id: layerId, dataVersion } of layers) {
    const directory = getVersionDirectory(settings.dataDirectory, { teamId, layerId, dataVersion });
    byteCount += await measureImmutableDirectory(directory);
  }
  return byteCount;
}

/**
 * Whether the team's photos and layers, without `replacedLayerId`, leave room for `addedBytes`. Deleted flights, and
 * those of deleted properties, have an allowance as large as the quota: a deletion makes room at once, and the files
 * kept for its restore are bounded.
 */
export async function isWithinQuota(
  context: ServerContext,
  teamId: string,
  addedBytes: number,
  replacedLayerId?: string,
): Promise<boolean> {
  const { records, media } = context.repositories;
  const quotaBytes = context.settings.teamQuotaGibibytes * GIBIBYTE;
  const layers = (await records.listByEntity(teamId, 'mapLayer', { includeDeleted: true })).filter(
    ({ id, isShared, deleted, kind }) => !isShared && id !== replacedLayerId && (!deleted || kind === 'orthophoto'),
  );
  const totalBytes = addedBytes + (await media.sumBytes(teamId)) + (await measureLayers(context, teamId, layers));
  if (totalBytes <= quotaBytes) return true;

  const missions = await records.listByEntity(teamId, 'flightMission', { includeDeleted: true });
  const propertyIds = new Set((await records.listByEntity(teamId, 'property')).map(({ id }) => id));
  const isDeleted = ({ deleted, propertyId }: Pick<MapLayer, 'deleted' | 'propertyId'>): boolean =>
    deleted || (propertyId !== null && !propertyIds.has(propertyId));
  const deletedIds = missions.filter(isDeleted).map(({ id }) => id);
  const deletedLayers = layers.filter(isDeleted);
  const deletedBytes =
    (await media.sumBytes(teamId, deletedIds)) + (await measureLayers(context, teamId, deletedLayers));
  return totalBytes - Math.min(deletedBytes, quotaBytes) <= quotaBytes;
}
