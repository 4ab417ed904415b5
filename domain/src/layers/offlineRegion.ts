import type { MapLayer } from '../records/mapLayer.ts';
import { countTiles, iterateTiles, type TileAddress } from './tileAddress.ts';
import {
  clipCoverage,
  containsCoverage,
  createTileCoverage,
  listCoveredRanges,
  type TileCoverage,
} from './tileCoverage.ts';

/** The part of one layer version that a phone stores for one property. */
export interface OfflineRegion {
  layer: MapLayer;
  coverage: TileCoverage;
  maxZoom: number;
  tileCount: number;
}

export const OFFLINE_MARGIN_M = 300;

/** A region omits the zooms that would exceed this count. */
const MAX_REGION_TILE_COUNT = 20_000;

/** Returns null when `layer` does not reach `propertyCoverage`. An orthophoto is stored whole. */
export function planOfflineRegion(layer: MapLayer, propertyCoverage: TileCoverage): OfflineRegion | null {
  const { kind, bounds, minZoom } = layer;
  const coverage = kind === 'orthophoto' ? createTileCoverage([bounds]) : clipCoverage(propertyCoverage, bounds);
  if (coverage.cells.length === 0) return null;
  const region = { layer, coverage, maxZoom: minZoom, tileCount: 0 };
  for (let zoom = minZoom; zoom <= layer.maxZoom; zoom++) {
    const ranges = listCoveredRanges(coverage, bounds, zoom);
    const tileCount = ranges.reduce((total, range) => total + countTiles(range), region.tileCount);
    if (zoom > minZoom && tileCount > MAX_REGION_TILE_COUNT) break;
    Object.assign(region, { maxZoom: zoom, tileCount });
  }
  return region;
}

export function* iterateRegionTiles({ layer, coverage, maxZoom }: OfflineRegion): Generator<TileAddress> {
  for (let zoom = layer.minZoom; zoom <= maxZoom; zoom++) {
    for (const range of listCoveredRanges(coverage, layer.bounds, zoom)) yield* iterateTiles(range, zoom);
  }
}

export function estimateDownloadBytes(regions: readonly OfflineRegion[]): number {
  return regions.reduce((total, { layer, tileCount }) => total + tileCount * layer.meanTileBytes, 0);
}

export function isRegionStored({ layer, coverage }: OfflineRegion, storedRegions: readonly OfflineRegion[]): boolean {
  return storedRegions.some((stored) => stored.layer.url === layer.url && containsCoverage(stored.coverage, coverage));
}
