import { rm, writeFile } from 'node:fs/promises';

import { calculateTileRange } from '@latvus/domain/geometry/webMercator.ts';
import { countTiles, iterateTiles } from '@latvus/domain/layers/tileAddress.ts';

import { copyToSharedMemory } from '../copyToSharedMemory.ts';
import { assertCanopyHeights, type HeightSample } from '../heights/heightStatistics.ts';
import { getPixelFilePath, saveHeightRaster } from '../heights/heightRaster.ts';
import { assertFreeSpace, assertTileCount } from '../importLimits.ts';
import { createLayerFileError } from '../layerFileError.ts';
import { BYTES_PER_PIXEL, type PixelWindow, STRIPE_WIDTH_PX } from '../pixelFile.ts';
import { buildMissingZooms } from './buildTilePyramid.ts';
import { listStoredZooms } from '../tiles/tileFiles.ts';
import { createStageControl, type TileSet, type TilingControl } from '../tiles/tileSet.ts';
import { runTilingStage, runWithTilingPool, TILE_TREE_DEPTH } from './tilingPool.ts';
import type { GeoTiffSource } from '../geoTiff/inspectionWorker.ts';
import type { TiffImage } from '../geoTiff/tiffImage.ts';
import { runInspection } from '../geoTiff/runInspection.ts';

const WINDOW_PIXEL_COUNT = 2 ** 19;
const MIN_WINDOW_WIDTH_PX = 2048;
const HEIGHT_SAMPLE_COUNT = 20_000;
const UNPACKED_PROGRESS = 0.2;
const RENDERED_PROGRESS = 0.95;

/** Partitions the image into windows that are aligned with its blocks vertically and with stripes horizontally. */
function listUnpackWindows({ widthPx, heightPx, blockWidthPx, blockHeightPx }: TiffImage): PixelWindow[] {
  const columnStep = Math.ceil(Math.max(blockWidthPx, MIN_WINDOW_WIDTH_PX) / STRIPE_WIDTH_PX) * STRIPE_WIDTH_PX;
  const rowStep = Math.ceil(WINDOW_PIXEL_COUNT / columnStep / blockHeightPx) * blockHeightPx;
  const windows = [];
  for (let top = 0; top < heightPx; top += rowStep) {
    for (let left = 0; left < widthPx; left += columnStep) {
      windows.push({
        left,
        top,
        widthPx: Math.min(columnStep, widthPx - left),
        heightPx: Math.min(rowStep, heightPx - top),
      });
    }
  }
  return windows;
}

/**
 * Writes the tiles of a GeoTIFF into `directory`. The raster is first unpacked to a PixelFile there, because a tile
 * crosses hundreds of strips, which would otherwise be decoded for each tile or held in memory at full width.
 */
export async function tileGeoTiff(source: GeoTiffSource, directory: string, control: TilingControl): Promise<TileSet> {
  const { path, hasHeights } = source;
  const { image, mask, model, bounds, grid, maxZoom } = await runInspection((runTask) =>
    runTask('inspectGeoTiff', source),
  );
  const { widthPx, heightPx } = image;
  const tileCount = countTiles(calculateTileRange(bounds, maxZoom));
  assertTileCount(tileCount);
  assertFreeSpace(directory, (widthPx + STRIPE_WIDTH_PX) * heightPx * BYTES_PER_PIXEL);
  const pixelFile = { path: getPixelFilePath(directory), widthPx, heightPx, hasHeights };
  await writeFile(pixelFile.path, '');

  const tileSet = await runWithTilingPool(async (pool) => {
    const heightSamples: HeightSample[][] = [];
    const sampleStride = Math.ceil((widthPx * heightPx) / HEIGHT_SAMPLE_COUNT);
    const unpackControl = createStageControl(control, 0, UNPACKED_PROGRESS);
    await runTilingStage(pool, listUnpackWindows(image), unpackControl, async (window) => {
      heightSamples.push(
        await pool.runTask('unpackWindow', { path, image, mask, model, window, pixelFile, sampleStride }),
      );
    });
    if (model.type === 'height') {
      const isCanopyConfirmed = source.answers?.surface === 'canopy';
      assertCanopyHeights(heightSamples.flat(), { isUnitKnown: model.isUnitKnown, isCanopyConfirmed });
    }

    const sharedGrid = { ...grid, nodes: copyToSharedMemory(grid.nodes) };
    const rootZoom = Math.max(0, maxZoom - TILE_TREE_DEPTH);
    const roots = [...iterateTiles(calculateTileRange(bounds, rootZoom), rootZoom)];
    await runTilingStage(pool, roots, createStageControl(control, UNPACKED_PROGRESS, RENDERED_PROGRESS), (root) =>
      pool.runTask('renderTileTree', { directory, root, leafZoom: maxZoom, pixelFile, grid: sharedGrid }),
    );
    if (listStoredZooms(directory).length === 0) throw createLayerFileError('emptyRaster');
    return buildMissingZooms(pool, directory, { bounds, maxZoom, signal: control.signal });
  }, tileCount);

  if (hasHeights) await saveHeightRaster(directory, { widthPx, heightPx, grid });
  else await rm(pixelFile.path);
  return tileSet;
}
