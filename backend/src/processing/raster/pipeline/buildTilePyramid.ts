import { statSync } from 'node:fs';

import { projectToWorld, TILE_SIZE_PX } from '@latvus/domain/geometry/webMercator.ts';
import type { TileAddress } from '@latvus/domain/layers/tileAddress.ts';
import type { Bounds } from '@latvus/domain/geometry/geometrySchemas.ts';

import type { WorkerPool } from '../../../platform/threads/createWorkerPool.ts';
import type { downsampleTileTree } from '../tiles/downsampleTileTree.ts';
import { getTilePath, iterateStoredTiles, listStoredZooms } from '../tiles/tileFiles.ts';
import type { TileSet } from '../tiles/tileSet.ts';
import { runTilingStage, runWithTilingPool, TILE_TREE_DEPTH } from './tilingPool.ts';

interface PyramidOptions {
  bounds: Bounds;
  maxZoom: number;
  signal?: AbortSignal;
}

/** The lowest zoom shows the whole layer at about this size. */
const MIN_LAYER_SIZE_PX = 32;
const SAMPLED_TILE_COUNT = 2000;

function calculateMinZoom([west, south, east, north]: Bounds): number {
  const [left, top] = projectToWorld([west, north]);
  const [right, bottom] = projectToWorld([east, south]);
  return Math.max(0, Math.floor(Math.log2(MIN_LAYER_SIZE_PX / TILE_SIZE_PX / Math.max(right - left, bottom - top))));
}

function listAncestorTiles(directory: string, leafZoom: number, zoom: number): TileAddress[] {
  const ancestorByKey = new Map<string, TileAddress>();
  for (const leaf of iterateStoredTiles(directory, leafZoom)) {
    const [x, y] = [leaf.x >> (leafZoom - zoom), leaf.y >> (leafZoom - zoom)];
    ancestorByKey.set(`${x}/${y}`, { zoom, x, y });
  }
  return [...ancestorByKey.values()];
}

function estimateMeanTileBytes(directory: string, zoom: number): number {
  let tileCount = 0;
  let byteCount = 0;
  for (const tile of iterateStoredTiles(directory, zoom)) {
    byteCount += statSync(getTilePath(directory, tile)).size;
    if (++tileCount === SAMPLED_TILE_COUNT) break;
  }
  return Math.round(byteCount / tileCount);
}

/** Builds each zoom below `maxZoom` that `directory` lacks from the next higher one. */
export async function buildMissingZooms(
  pool: WorkerPool<{ downsampleTileTree: typeof downsampleTileTree }>,
  directory: string,
  { bounds, maxZoom, signal }: PyramidOptions,
): Promise<TileSet> {
  const storedZooms = listStoredZooms(directory);
  const minZoom = Math.min(calculateMinZoom(bounds), ...storedZooms);
  const isMissing = (zoom: number): boolean => zoom >= minZoom && !storedZooms.includes(zoom);
  for (let leafZoom = maxZoom; leafZoom > minZoom; leafZoom--) {
    let rootZoom = leafZoom;
    while (leafZoom - rootZoom < TILE_TREE_DEPTH && isMissing(rootZoom - 1)) storedZooms.push(--rootZoom);
    if (rootZoom === leafZoom) continue;
    await runTilingStage(pool, listAncestorTiles(directory, leafZoom, rootZoom), { signal }, (root) =>
      pool.runTask('downsampleTileTree', { directory, root, leafZoom }),
    );
  }
  return { bounds, minZoom, maxZoom, meanTileBytes: estimateMeanTileBytes(directory, maxZoom) };
}

/** Builds the lower zooms of a `directory` that holds at least one tile at `maxZoom`. */
export function buildTilePyramid(directory: string, options: PyramidOptions): Promise<TileSet> {
  return runWithTilingPool((pool) => buildMissingZooms(pool, directory, options));
}
