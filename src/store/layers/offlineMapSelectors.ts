import { weakMapMemoize } from '@reduxjs/toolkit';

import { calculateBounds } from '@latvus/domain/geometry/bounds.ts';
import {
  isRegionStored,
  OFFLINE_MARGIN_M,
  type OfflineRegion,
  planOfflineRegion,
} from '@latvus/domain/layers/offlineRegion.ts';
import { createTileCoverage, padBounds, type TileCoverage } from '@latvus/domain/layers/tileCoverage.ts';
import type { AreaGeometry, DamageGeometry } from '@latvus/domain/geometry/geometrySchemas.ts';
import type { MapLayer } from '@latvus/domain/records/mapLayer.ts';

import { selectPropertyLayers } from './layerSettings.ts';
import { selectRecord, selectRecordGeometries } from '../records/recordSelectors.ts';
import { selectAccountDirectory } from '../core/sessionSelectors.ts';
import { defineStoredValue, defineTransientValue, selectStoredValue, type StoredValue } from '../core/storedValues.ts';
import type { RootState } from '../core/storeTypes.ts';

interface OfflineMap {
  /** Only completely downloaded regions, at most one for each layer. */
  regions: OfflineRegion[];
  /** Null until a download has finished. */
  completedAt: string | null;
}

export type MapDownload =
  { isRunning: true; finishedCount: number; totalCount: number } | { isRunning: false; errorMessage: string | null };

export type OfflineMapStatus = 'none' | 'downloading' | 'paused' | 'outdated' | 'ready';

const EMPTY_MAP: OfflineMap = { regions: [], completedAt: null };
export const IDLE_DOWNLOAD: MapDownload = { isRunning: false, errorMessage: null };

/** The properties whose download has been started and not deleted. */
export const offlinePropertyIdsValue = defineStoredValue<readonly string[]>('offlinePropertyIds', []);

export function defineOfflineMap(propertyId: string): StoredValue<OfflineMap> {
  return defineStoredValue(`offlineMap/${propertyId}`, EMPTY_MAP);
}

export function defineMapDownload(propertyId: string): StoredValue<MapDownload> {
  return defineTransientValue(`mapDownload/${propertyId}`, IDLE_DOWNLOAD);
}

/** The FileStore directory of one property's tiles or, without `propertyId`, of all properties. */
export function selectTileDirectory(state: RootState, propertyId?: string): string {
  return `${selectAccountDirectory(state)}/tiles${propertyId ? `/${propertyId}` : ''}`;
}

export function getVersionPath(propertyDirectory: string, { id, dataVersion }: MapLayer): string {
  return `${propertyDirectory}/${id}/${dataVersion}`;
}

export function getTilePathTemplate(propertyDirectory: string, layer: MapLayer): string {
  return `${getVersionPath(propertyDirectory, layer)}/{z}/{x}/{y}`;
}

const createPropertyCoverage = weakMapMemoize(
  (boundary: AreaGeometry | null, geometries: readonly DamageGeometry[]): TileCoverage =>
    createTileCoverage(
      geometries.concat(boundary ?? []).map((geometry) => padBounds(calculateBounds(geometry), OFFLINE_MARGIN_M)),
    ),
);

const planRegions = weakMapMemoize((layers: readonly MapLayer[], coverage: TileCoverage): OfflineRegion[] =>
  layers.flatMap((layer) => planOfflineRegion(layer, coverage) ?? []),
);

const listMissingRegions = weakMapMemoize(
  (planned: readonly OfflineRegion[], stored: readonly OfflineRegion[]): OfflineRegion[] =>
    planned.filter((region) => !isRegionStored(region, stored)),
);

/** The regions that a complete offline map of the property has now. */
export function selectPlannedRegions(state: RootState, propertyId: string): readonly OfflineRegion[] {
  const coverage = createPropertyCoverage(
    selectRecord(state, 'property', propertyId)?.boundary ?? null,
    selectRecordGeometries(state, propertyId),
  );
  return planRegions(selectPropertyLayers(state, propertyId), coverage);
}

export function selectOfflineMap(state: RootState, propertyId: string): OfflineMap {
  return selectStoredValue(state, defineOfflineMap(propertyId));
}

export function selectMissingRegions(state: RootState, propertyId: string): readonly OfflineRegion[] {
  return listMissingRegions(selectPlannedRegions(state, propertyId), selectOfflineMap(state, propertyId).regions);
}

export function selectOfflineMapStatus(state: RootState, propertyId: string): OfflineMapStatus {
  if (selectStoredValue(state, defineMapDownload(propertyId)).isRunning) return 'downloading';
  if (!selectStoredValue(state, offlinePropertyIdsValue).includes(propertyId)) return 'none';
  const { regions, completedAt } = selectOfflineMap(state, propertyId);
  if (!completedAt) return 'paused';
  if (selectMissingRegions(state, propertyId).length > 0) return 'outdated';
  return regions.some(({ layer }) => selectRecord(state, 'mapLayer', layer.id)) ? 'ready' : 'none';
}
