import { randomUUID } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import { EQUATOR_LENGTH_M, TILE_SIZE_PX, unprojectFromWorld } from '@latvus/domain/geometry/webMercator.ts';
import type { Bounds } from '@latvus/domain/geometry/geometrySchemas.ts';

import { removeDirectory } from '../../../platform/dataDirectories.ts';
import type { GeoTiffLayout } from '../../raster/geoTiff/geoTiffFields.ts';
import { streamGeoTiff } from '../../raster/geoTiff/geoTiffWriter.ts';
import { buildMissingZooms } from '../../raster/pipeline/buildTilePyramid.ts';
import type { TileSet } from '../../raster/tiles/tileSet.ts';
import { GEOTIFF_FILE_NAME } from '../outputFiles.ts';
import { type Fragment, getWarpedCellBytes } from '../mosaic/fragment.ts';
import { type Batch, planBatches } from '../mosaic/planBatches.ts';
import type { Block, MosaicPlan } from '../mosaic/planMosaic.ts';
import type { Scene } from '../mosaic/scene.ts';
import type { WarpInput } from '../mosaic/warpFragments.ts';
import type { MosaicOutput } from '../mosaic/writeBlockTiles.ts';
import { convertLocalToWorld } from '../photos/localFrame.ts';
import type { Photo } from '../photos/photoMetadata.ts';
import { getOrthophotoPool, type PipelineContext, runStage } from './pipelineContext.ts';

const START_PCT = 70;
const END_PCT = 95;
/** A larger batch keeps more fragments on disk, and a smaller one leaves threads idle more often. */
const BATCH_VIEWS_PER_THREAD = 16;

function createGeoTiffLayout({ zoom, tileBounds: [left, top, right, bottom] }: MosaicPlan): GeoTiffLayout {
  const tileSize = EQUATOR_LENGTH_M / 2 ** zoom;
  return {
    widthPx: (right - left) * TILE_SIZE_PX,
    heightPx: (bottom - top) * TILE_SIZE_PX,
    pixelFormat: 'rgba',
    epsgCode: 3857,
    originX: left * tileSize - EQUATOR_LENGTH_M / 2,
    originY: EQUATOR_LENGTH_M / 2 - top * tileSize,
    pixelSize: tileSize / TILE_SIZE_PX,
  };
}

function calculateGeographicBounds({ frame, extent: [minX, minY, maxX, maxY] }: Scene): Bounds {
  const [west, north] = unprojectFromWorld(...convertLocalToWorld(frame, [minX, minY]));
  const [east, south] = unprojectFromWorld(...convertLocalToWorld(frame, [maxX, maxY]));
  return [west, south, east, north];
}

/** The photos that draw most come first, so that the threads finish together. Those that draw nothing are omitted. */
function listWarpInputs(photos: Photo[], fragments: Fragment[]): WarpInput[] {
  const countBytes = (input: WarpInput): number =>
    input.fragments.reduce((sum, fragment) => sum + fragment.cellCount * getWarpedCellBytes(fragment), 0);
  return photos
    .map(({ id, filePath }) => ({ filePath, fragments: fragments.filter(({ photoId }) => photoId === id) }))
    .filter((input) => input.fragments.length > 0)
    .sort((first, second) => countBytes(second) - countBytes(first));
}

async function renderBlocks(
  context: PipelineContext,
  batches: Batch[],
  fragmentDirectory: string,
  output: MosaicOutput,
): Promise<void> {
  const pool = getOrthophotoPool();
  const fragmentsByBlock = new Map<Block, Fragment[]>();
  const stagePct = (END_PCT - START_PCT) / (3 * batches.length);
  let progressPct = START_PCT;
  const advanceProgress = (): [number, number] => [progressPct, (progressPct += stagePct)];

  for (const { startedBlocks, photos, completedBlocks } of batches) {
    await runStage(context, advanceProgress(), startedBlocks, async (block) => {
      fragmentsByBlock.set(block, await pool.runTask('createFragments', { fragmentDirectory, block }));
    });
    const warpInputs = listWarpInputs(photos, [...fragmentsByBlock.values()].flat());
    await runStage(context, advanceProgress(), warpInputs, (input) => pool.runTask('warpFragments', input));
    await runStage(context, advanceProgress(), completedBlocks, async (block) => {
      await pool.runTask('writeBlockTiles', { output, block, fragments: fragmentsByBlock.get(block) ?? [] });
      fragmentsByBlock.delete(block);
    });
  }
}

/** Writes the tiles of every zoom and the GeoTIFF to `directory`. */
export async function renderMosaic(
  context: PipelineContext,
  scene: Scene,
  plan: MosaicPlan,
  directory: string,
): Promise<TileSet> {
  const batches = planBatches(scene, plan.blocks, BATCH_VIEWS_PER_THREAD * getOrthophotoPool().threadCount);
  // A killed attempt leaves its fragments, and one that timed out may still be appending to them.
  const fragmentRoot = join(context.cacheDirectory, 'fragments');
  const fragmentDirectory = join(fragmentRoot, randomUUID());
  await removeDirectory(fragmentRoot);
  await mkdir(fragmentDirectory, { recursive: true });
  try {
    await streamGeoTiff(join(directory, GEOTIFF_FILE_NAME), createGeoTiffLayout(plan), (geoTiff) =>
      renderBlocks(context, batches, fragmentDirectory, { directory, geoTiff, tileBounds: plan.tileBounds }),
    );
  } finally {
    await removeDirectory(fragmentDirectory);
  }
  return buildMissingZooms(getOrthophotoPool(), directory, {
    bounds: calculateGeographicBounds(scene),
    maxZoom: plan.zoom,
    signal: context.signal,
  });
}
