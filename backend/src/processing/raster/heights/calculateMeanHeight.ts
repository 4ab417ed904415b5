import { calculateBounds, doBoundsIntersect } from '@latvus/domain/geometry/bounds.ts';
import { projectToWorld } from '@latvus/domain/geometry/webMercator.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';
import type { AreaGeometry, Bounds } from '@latvus/domain/geometry/geometrySchemas.ts';
import type { MapLayer } from '@latvus/domain/records/mapLayer.ts';

import { locatePixel, type PixelGrid } from '../pixelGrid.ts';
import { BLOCK_HEIGHT_PX, BLOCK_WIDTH_PX, type HeightRaster } from './heightRaster.ts';
import { scanPolygon } from './scanPolygon.ts';

export interface HeightSheet extends Pick<MapLayer, 'bounds' | 'dataVersion' | 'acquiredAt'> {
  getRaster: () => HeightRaster;
}

export type RasterFields = Pick<Compartment, 'rasterHeightM' | 'rasterDataVersion' | 'rasterAcquiredAt'>;

interface SheetMean {
  sheet: HeightSheet;
  meanHeightM: number;
  /** The share of the compartment that the counted pixels cover. */
  coverage: number;
}

type PixelTest = (column: number, row: number) => boolean;

interface SheetTotals {
  raster: HeightRaster;
  /** One for each newer sheet that has contributed pixels. */
  coverageTests: PixelTest[];
  heightM: number;
  pixelCount: number;
}

const MIN_COVERAGE = 0.5;
/** About 4 m at the equator. */
const WORLD_STEP = 1e-7;

/** The pixel at the centre of `bounds`, and its change for one WORLD_STEP east and south. */
function linearizeGrid(grid: PixelGrid, [west, south, east, north]: Bounds): Float64Array {
  const [x, y] = projectToWorld([(west + east) / 2, (south + north) / 2]);
  const pixels = new Float64Array(6);
  locatePixel(grid, x, y, pixels, 0);
  locatePixel(grid, x + WORLD_STEP, y, pixels, 2);
  locatePixel(grid, x, y + WORLD_STEP, pixels, 4);
  return pixels.map((value, index) => (index < 2 ? value : value - pixels[index % 2]));
}

/** Tests whether `newer` has a height at the centre of a pixel of `older`. Within `bounds`, both grids are affine. */
function createCoverageTest(older: HeightRaster, newer: HeightRaster, bounds: Bounds): PixelTest {
  const source = linearizeGrid(older.grid, bounds);
  const target = linearizeGrid(newer.grid, bounds);
  const determinant = source[2] * source[5] - source[3] * source[4];
  return (olderColumn, olderRow) => {
    const columnOffset = olderColumn + 0.5 - source[0];
    const rowOffset = olderRow + 0.5 - source[1];
    const stepsEast = (columnOffset * source[5] - rowOffset * source[4]) / determinant;
    const stepsSouth = (rowOffset * source[2] - columnOffset * source[3]) / determinant;
    const column = Math.floor(target[0] + stepsEast * target[2] + stepsSouth * target[4]);
    const row = Math.floor(target[1] + stepsEast * target[3] + stepsSouth * target[5]);
    if (column < 0 || row < 0 || column >= newer.widthPx || row >= newer.heightPx) return false;
    return !Number.isNaN(
      newer.getBlock(column, row)[(row % BLOCK_HEIGHT_PX) * BLOCK_WIDTH_PX + (column % BLOCK_WIDTH_PX)],
    );
  };
}

function isCovered(coverageTests: PixelTest[], column: number, row: number): boolean {
  return coverageTests.some((hasHeight) => hasHeight(column, row));
}

function addSpan(totals: SheetTotals, row: number, startColumn: number, endColumn: number): void {
  const { raster, coverageTests } = totals;
  const hasNewerSheets = coverageTests.length > 0;
  let sumM = 0;
  let pixelCount = 0;
  for (let column = startColumn; column < endColumn;) {
    const block = raster.getBlock(column, row);
    const blockLeft = column - (column % BLOCK_WIDTH_PX);
    const rowOffset = (row % BLOCK_HEIGHT_PX) * BLOCK_WIDTH_PX - blockLeft;
    for (const blockEnd = Math.min(endColumn, blockLeft + BLOCK_WIDTH_PX); column < blockEnd; column++) {
      const heightM = block[rowOffset + column];
      if (Number.isNaN(heightM) || (hasNewerSheets && isCovered(coverageTests, column, row))) continue;
      sumM += heightM;
      pixelCount++;
    }
  }
  totals.heightM += sumM;
  totals.pixelCount += pixelCount;
}

function measureSheet(geometry: AreaGeometry, sheet: HeightSheet, newerMeans: SheetMean[]): SheetMean | null {
  const raster = sheet.getRaster();
  const coverageTests = newerMeans.map((newer) =>
    createCoverageTest(raster, newer.sheet.getRaster(), calculateBounds(geometry)),
  );
  const totals = { raster, coverageTests, heightM: 0, pixelCount: 0 };
  const sizePx = scanPolygon(geometry, raster, (row, startColumn, endColumn) =>
    addSpan(totals, row, startColumn, endColumn),
  );
  if (totals.pixelCount === 0) return null;
  return { sheet, meanHeightM: totals.heightM / totals.pixelCount, coverage: totals.pixelCount / sizePx };
}

/**
 * Averages the pixels whose centres lie inside `geometry`, weighted by their area. `sheets` are ordered newest first,
 * and a pixel counts only where no newer sheet has data. The sheet that covers most gives the version and scan date.
 */
export function calculateMeanHeight(geometry: AreaGeometry, sheets: readonly HeightSheet[]): RasterFields {
  const bounds = calculateBounds(geometry);
  const means: SheetMean[] = [];
  let coverage = 0;
  let weightedHeightM = 0;
  for (const sheet of sheets) {
    const mean = coverage < 1 && doBoundsIntersect(bounds, sheet.bounds) && measureSheet(geometry, sheet, means);
    if (!mean) continue;
    means.push(mean);
    coverage += mean.coverage;
    weightedHeightM += mean.coverage * mean.meanHeightM;
  }
  if (coverage < MIN_COVERAGE) return { rasterHeightM: null, rasterDataVersion: null, rasterAcquiredAt: null };
  const { sheet } = means.reduce((largest, mean) => (mean.coverage > largest.coverage ? mean : largest));
  return {
    rasterHeightM: Math.round((100 * weightedHeightM) / coverage) / 100,
    rasterDataVersion: sheet.dataVersion,
    rasterAcquiredAt: sheet.acquiredAt,
  };
}
