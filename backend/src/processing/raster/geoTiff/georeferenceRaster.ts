import type { Position } from 'geojson';

import { calculateBounds } from '@latvus/domain/geometry/bounds.ts';
import { projectToWorld, TILE_SIZE_PX, unprojectFromWorld } from '@latvus/domain/geometry/webMercator.ts';
import type { Bounds } from '@latvus/domain/geometry/geometrySchemas.ts';

import { reprojectPositions, WGS84 } from '../../gis/reprojection.ts';
import { createLayerFileError } from '../layerFileError.ts';
import type { RasterSize } from '../pixelFile.ts';
import type { PixelGrid } from '../pixelGrid.ts';
import type { RasterPosition } from './gdalInfo.ts';

export interface Georeference {
  bounds: Bounds;
  grid: PixelGrid;
  maxZoom: number;
}

interface RasterCrs {
  wkt: string;
  geoTransform: number[];
}

const EDGE_POINT_COUNT = 32;
/** Cells of this width (150 m at the equator) keep the interpolation error of a national grid under 1 mm. */
const CELLS_PER_WORLD = 2 ** 18;
const MAX_CELL_COUNT = 256;
/** The top zoom is the first whose pixel is at most this many source pixels wide. The next has 4 times the tiles. */
const MAX_PIXEL_SIZE_RATIO = 1.2;
const MAX_ZOOM = 24;

export function createCrsError(
  code: Parameters<typeof createLayerFileError>[0],
  [originX, , , originY]: number[],
): Error {
  return createLayerFileError(code, {}, { field: 'crs', suggestion: null, position: [originX, originY] });
}

export async function convertPixelsToWgs84({ wkt, geoTransform }: RasterCrs, pixels: Position[]): Promise<Position[]> {
  const [originX, xPerColumn, xPerRow, originY, yPerColumn, yPerRow] = geoTransform;
  const positions = pixels.map(([column, row]) => [
    originX + column * xPerColumn + row * xPerRow,
    originY + column * yPerColumn + row * yPerRow,
  ]);
  await reprojectPositions(positions, wkt, WGS84).catch(() => {
    throw createCrsError('unknownCoordinateSystem', geoTransform);
  });
  // The margin admits world maps whose outer pixels are centred on ±180° and ±90°.
  if (!positions.every(([longitude, latitude]) => Math.abs(longitude) < 181 && Math.abs(latitude) < 91)) {
    throw createCrsError('coordinateMismatch', geoTransform);
  }
  return positions;
}

async function convertWgs84ToPixels({ wkt, geoTransform }: RasterCrs, positions: Position[]): Promise<number[]> {
  const [originX, xPerColumn, xPerRow, originY, yPerColumn, yPerRow] = geoTransform;
  const determinant = xPerColumn * yPerRow - xPerRow * yPerColumn;
  await reprojectPositions(positions, WGS84, wkt);
  return positions.flatMap(([x, y]) => [
    ((x - originX) * yPerRow - (y - originY) * xPerRow) / determinant,
    ((y - originY) * xPerColumn - (x - originX) * yPerColumn) / determinant,
  ]);
}

async function calculateRasterBounds(crs: RasterCrs, { widthPx, heightPx }: RasterSize): Promise<Bounds> {
  const fractions = Array.from({ length: EDGE_POINT_COUNT }, (_, index) => index / EDGE_POINT_COUNT);
  const outline = await convertPixelsToWgs84(crs, [
    ...fractions.map((fraction) => [fraction * widthPx, 0]),
    ...fractions.map((fraction) => [widthPx, fraction * heightPx]),
    ...fractions.map((fraction) => [(1 - fraction) * widthPx, heightPx]),
    ...fractions.map((fraction) => [0, (1 - fraction) * heightPx]),
  ]);
  if (outline.some(([longitude], index) => Math.abs(longitude - outline[(index + 1) % outline.length][0]) > 180)) {
    throw createLayerFileError('antimeridian');
  }
  const [west, south, east, north] = calculateBounds({ type: 'LineString', coordinates: outline });
  return [Math.max(-180, west), Math.max(-90, south), Math.min(180, east), Math.min(90, north)];
}

async function createPixelGrid(crs: RasterCrs, [west, south, east, north]: Bounds): Promise<PixelGrid> {
  const [left, top] = projectToWorld([west, north]);
  const [right, bottom] = projectToWorld([east, south]);
  const cellCount = Math.min(MAX_CELL_COUNT, Math.ceil(Math.max(right - left, bottom - top) * CELLS_PER_WORLD));
  const [cellWidth, cellHeight] = [(right - left) / cellCount, (bottom - top) / cellCount];
  const rowLength = cellCount + 1;
  const positions = Array.from({ length: rowLength ** 2 }, (_, index) =>
    unprojectFromWorld(left + (index % rowLength) * cellWidth, top + Math.floor(index / rowLength) * cellHeight),
  );
  const nodes = await convertWgs84ToPixels(crs, positions);
  if (!(cellWidth * cellHeight > 0) || !nodes.every(Number.isFinite))
    throw createCrsError('coordinateMismatch', crs.geoTransform);
  return { left, top, cellWidth, cellHeight, cellCount, nodes };
}

async function calculateMaxZoom(crs: RasterCrs, { widthPx, heightPx }: RasterSize): Promise<number> {
  const [column, row] = [(widthPx - 1) / 2, (heightPx - 1) / 2];
  const corners = await convertPixelsToWgs84(crs, [
    [column, row],
    [column + 1, row],
    [column, row + 1],
  ]);
  const [origin, ...neighbours] = corners.map(projectToWorld);
  const [pixelWidth, pixelHeight] = neighbours.map(([x, y]) => Math.hypot(x - origin[0], y - origin[1]));
  const tileSize = Math.sqrt(pixelWidth * pixelHeight) * MAX_PIXEL_SIZE_RATIO * TILE_SIZE_PX;
  const zoom = Math.max(0, Math.ceil(-Math.log2(tileSize)));
  if (zoom <= MAX_ZOOM) return zoom;
  throw createLayerFileError('pixelsTooSmall');
}

export async function georeferenceRaster(
  { coordinateSystem, geoTransform }: RasterPosition,
  size: RasterSize,
): Promise<Georeference> {
  if (!geoTransform) throw createLayerFileError('notGeoreferenced');
  if (!coordinateSystem?.wkt) throw createCrsError('missingCoordinateSystem', geoTransform);
  const crs = { wkt: coordinateSystem.wkt, geoTransform };
  const bounds = await calculateRasterBounds(crs, size);
  return { bounds, maxZoom: await calculateMaxZoom(crs, size), grid: await createPixelGrid(crs, bounds) };
}
