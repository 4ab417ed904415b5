import { renderTileTree, type RasterTileTree } from '../../raster/pipeline/tilingWorker.ts';
import { encodeSparseHeights, type PixelFile, writePixelWindow } from '../../raster/pixelFile.ts';
import type { LasHeader } from '../las/lasHeader.ts';
import type { PointChunk } from '../las/pointChunks.ts';
import { readPoints } from '../las/readPoints.ts';
import { measureCanopy } from '../surfaces/canopySurface.ts';
import { createExtentMask, dilateValues, expandWindow } from '../surfaces/cellWindow.ts';
import { hasGaps, interpolateGround } from '../surfaces/groundSurface.ts';
import { type PointSummary, storePoints } from '../surfaces/pointBuckets.ts';
import { shadeTerrain } from '../surfaces/shadeTerrain.ts';
import type { ScanBlock } from './scanGrid.ts';

export { downsampleTileTree, renderTileTree } from '../../raster/pipeline/tilingWorker.ts';

interface SortTask {
  bucketDirectory: string;
  path: string;
  header: LasHeader;
  chunks: PointChunk[];
}

interface BlockTask extends ScanBlock {
  bucketDirectory: string;
  metresPerHeightUnit: number;
  canopyFile: PixelFile;
  terrainFile: PixelFile;
}

/** The neighbourhood filters read this far, so a block's own cells do not depend on where the block ends. */
const BORDER_CELL_COUNT = 8;
/** Under a closed canopy at the scan's edge, the ground is continued level for this distance. */
const EXTRAPOLATED_CELL_COUNT = 16;

export function sortPoints({ bucketDirectory, path, header, chunks }: SortTask): Promise<PointSummary> {
  return storePoints(bucketDirectory, async (addPoint) => {
    for (const chunk of chunks) await readPoints(path, header, chunk, addPoint);
  });
}

/** Writes one block of the tree height and terrain rasters. */
export function rasterizeBlock(task: BlockTask): void {
  const { bucketDirectory, pixels, metresPerHeightUnit } = task;
  const window = expandWindow(task.cells, BORDER_CELL_COUNT);
  const mask = createExtentMask(window, task.extents);
  const groundM = interpolateGround(bucketDirectory, window, mask).map((elevation) => elevation * metresPerHeightUnit);
  const extendedGroundM = groundM.slice();
  if (hasGaps(groundM, mask)) dilateValues(extendedGroundM, window, EXTRAPOLATED_CELL_COUNT);
  const heightsM = measureCanopy(bucketDirectory, window, extendedGroundM, metresPerHeightUnit);

  function writeBlock(file: PixelFile, getValueM: (index: number) => number): void {
    const valuesM = new Float32Array(pixels.widthPx * pixels.heightPx);
    for (let row = 0; row < pixels.heightPx; row++) {
      let index = (row + BORDER_CELL_COUNT) * window.cellCount + BORDER_CELL_COUNT;
      for (let column = 0; column < pixels.widthPx; column++, index++)
        valuesM[row * pixels.widthPx + column] = mask[index] ? getValueM(index) : NaN;
    }
    writePixelWindow(file, pixels, encodeSparseHeights(valuesM));
  }
  writeBlock(task.canopyFile, (index) => heightsM[index]);
  writeBlock(task.terrainFile, (index) => (Number.isNaN(heightsM[index]) ? groundM : extendedGroundM)[index]);
}

export function renderHillshadeTree(tree: RasterTileTree & { cellSizeM: number }): Promise<void> {
  return renderTileTree(tree, (readWindow, window) => shadeTerrain(readWindow, window, tree.cellSizeM));
}
