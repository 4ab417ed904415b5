import { doBoundsIntersect, mergeBounds } from '@latvus/domain/geometry/bounds.ts';
import type { TileAddress } from '@latvus/domain/layers/tileAddress.ts';

import { isRasterSizeAllowed } from '../../raster/importLimits.ts';
import { createLayerFileError } from '../../raster/layerFileError.ts';
import { type PixelWindow, type RasterSize, STRIPE_WIDTH_PX } from '../../raster/pixelFile.ts';
import { locatePixel, type PixelGrid } from '../../raster/pixelGrid.ts';
import type { Extent } from '../las/lasHeader.ts';
import { type CellWindow, expandWindow, getWindowExtent } from '../surfaces/cellWindow.ts';
import { BUCKET_SIZE, type BucketSummary, PATCH_COUNT } from '../surfaces/pointBuckets.ts';

export interface ScanSummary {
  pointCount: number;
  /** The extent of each file's points. */
  extents: Extent[];
  buckets: BucketSummary[];
}

export interface ScanBlock {
  cells: CellWindow;
  /** The part of `cells` that lies in the rasters. */
  pixels: PixelWindow;
  /** The extents of the files that reach the block. */
  extents: Extent[];
}

export interface ScanGrid extends RasterSize {
  cellSizeM: number;
  geoTransform: number[];
  /** The blocks near points, by the key `column/row` of each. */
  blockByKey: Map<string, ScanBlock>;
}

export const BLOCK_SIZE_PX = STRIPE_WIDTH_PX;

/** Just under 2, so that a scan of nominally 2 points a square metre gets 1 m cells. */
const MIN_POINTS_PER_CELL = 1.9;
const CELL_SIZE_STEP_M = 0.5;
/** Terrain continues across lakes, which return no points. In coordinate units. */
const MAX_DISTANCE_FROM_POINTS = 4 * BUCKET_SIZE;

function calculateCellSizeM({ pointCount, extents, buckets }: ScanSummary, metresPerUnit: number): number {
  const patchCount = buckets.reduce((total, { occupancy }) => occupancy.reduce((sum, bit) => sum + bit, total), 0);
  // The patches leave out lakes, and the extents are tighter around a small file.
  const area = Math.min(
    patchCount * (BUCKET_SIZE / PATCH_COUNT) ** 2,
    extents.reduce((total, [minX, minY, maxX, maxY]) => total + (maxX - minX) * (maxY - minY), 0),
  );
  const cellSizeM = metresPerUnit * Math.sqrt((MIN_POINTS_PER_CELL * area) / pointCount);
  return Math.max(1, Math.ceil(cellSizeM / CELL_SIZE_STEP_M) * CELL_SIZE_STEP_M);
}

/** The column and row of each block of the raster that the pixel coordinates `columns` and `rows` span. */
function* iterateBlocks(
  { widthPx, heightPx }: RasterSize,
  columns: number[],
  rows: number[],
): Generator<[number, number]> {
  const getRange = (coordinates: number[], pixelCount: number): number[] =>
    [Math.max(0, Math.min(...coordinates)), Math.min(pixelCount - 1, Math.max(...coordinates))].map((coordinate) =>
      Math.floor(coordinate / BLOCK_SIZE_PX),
    );
  const [[firstColumn, lastColumn], [firstRow, lastRow]] = [getRange(columns, widthPx), getRange(rows, heightPx)];
  for (let row = firstRow; row <= lastRow; row++) {
    for (let column = firstColumn; column <= lastColumn; column++) yield [column, row];
  }
}

/** Cell edges lie at multiples of the cell size, so separately imported scans of one density line up. */
export function planScanGrid(summary: ScanSummary, metresPerUnit: number): ScanGrid {
  const cellSizeM = calculateCellSizeM(summary, metresPerUnit);
  const cellSize = cellSizeM / metresPerUnit;
  const [minX, minY, maxX, maxY] = (mergeBounds(summary.extents) ?? []).map((coordinate) =>
    Math.floor(coordinate / cellSize),
  );
  const [west, north] = [minX * cellSize, (maxY + 1) * cellSize];
  const size = { widthPx: maxX - minX + 1, heightPx: maxY - minY + 1 };
  if (!isRasterSizeAllowed(size)) throw createLayerFileError('scanTooWide');

  const blockByKey: ScanGrid['blockByKey'] = new Map();
  const offsets = [-MAX_DISTANCE_FROM_POINTS, BUCKET_SIZE + MAX_DISTANCE_FROM_POINTS];
  for (const { x, y } of summary.buckets) {
    const columns = offsets.map((offset) => (x * BUCKET_SIZE + offset - west) / cellSize);
    const rows = offsets.map((offset) => (north - y * BUCKET_SIZE - offset) / cellSize);
    for (const block of iterateBlocks(size, columns, rows)) {
      if (blockByKey.has(block.join('/'))) continue;
      const [left, top] = block.map((index) => index * BLOCK_SIZE_PX);
      const cells = { west: west + left * cellSize, north: north - top * cellSize, cellSize, cellCount: BLOCK_SIZE_PX };
      const blockExtent = getWindowExtent(expandWindow(cells, 1));
      blockByKey.set(block.join('/'), {
        cells,
        extents: summary.extents.filter((extent) => doBoundsIntersect(extent, blockExtent)),
        pixels: {
          left,
          top,
          widthPx: Math.min(BLOCK_SIZE_PX, size.widthPx - left),
          heightPx: Math.min(BLOCK_SIZE_PX, size.heightPx - top),
        },
      });
    }
  }
  return { ...size, cellSizeM, geoTransform: [west, cellSize, 0, north, 0, -cellSize], blockByKey };
}

export function hasBlockInTile(scanGrid: ScanGrid, pixelGrid: PixelGrid, { zoom, x, y }: TileAddress): boolean {
  const corners = [0, 1, 2, 3].map((corner) => {
    const pixel = new Float64Array(2);
    locatePixel(pixelGrid, (x + (corner & 1)) / 2 ** zoom, (y + (corner >> 1)) / 2 ** zoom, pixel, 0);
    return pixel;
  });
  const [columns, rows] = [0, 1].map((axis) => corners.map((pixel) => pixel[axis]));
  return [...iterateBlocks(scanGrid, columns, rows)].some((block) => scanGrid.blockByKey.has(block.join('/')));
}
