import type { MapLayer } from '../records/mapLayer.ts';
import { getHeightTileName, HEIGHT_TILE_BYTES, HEIGHT_TILE_ZOOM } from './heightTile.ts';
import { LAYER_KINDS } from './layerKinds.ts';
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
  /** Missing in a region that release 1.0.0 downloaded. */
  heightTileCount?: number;
}

export const OFFLINE_MARGIN_M = 300;

/** A region omits the zooms that would exceed this count. */
const MAX_REGION_TILE_COUNT = 20_000;

function listHeightTileNames({ layer, coverage }: Pick<OfflineRegion, 'layer' | 'coverage'>): string[] {
  if (!LAYER_KINDS[layer.kind].hasHeightTiles) return [];
  return listCoveredRanges(coverage, layer.bounds, HEIGHT_TILE_ZOOM).flatMap((range) =>
    Array.from(iterateTiles(range, HEIGHT_TILE_ZOOM), getHeightTileName),
  );
}

/** Returns null when `layer` does not reach `propertyCoverage`. An orthophoto is stored whole. */
export function planOfflineRegion(layer: MapLayer, propertyCoverage: TileCoverage): OfflineRegion | null {
  const { kind, bounds, minZoom } = layer;
  const coverage = kind === 'orthophoto' ? createTileCoverage([bounds]) : clipCoverage(propertyCoverage, bounds);
  if (coverage.cells.length === 0) return null;
  const heightTileCount = listHeightTileNames({ layer, coverage }).length;
  const region = { layer, coverage, maxZoom: minZoom, tileCount: 0, heightTileCount };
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

/** The region's map tiles and height tiles, as arguments of fillTileTemplate. */
export function* iterateTileNames(region: OfflineRegion): Generator<string> {
  for (const { zoom, x, y } of iterateRegionTiles(region)) yield `${zoom}/${x}/${y}`;
  yield* listHeightTileNames(region);
}

export function estimateDownloadBytes(regions: readonly OfflineRegion[]): number {
  return regions.reduce(
    (total, { layer, tileCount, heightTileCount = 0 }) =>
      total + tileCount * layer.meanTileBytes + heightTileCount * HEIGHT_TILE_BYTES,
    0,
  );
}

export function isRegionStored(
  { layer, coverage, heightTileCount = 0 }: OfflineRegion,
  storedRegions: readonly OfflineRegion[],
): boolean {
  return storedRegions.some(
    (stored) =>
      stored.layer.url === layer.url &&
      (stored.heightTileCount ?? 0) >= heightTileCount &&
      containsCoverage(stored.coverage, coverage),
  );
}
