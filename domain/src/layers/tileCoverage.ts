import { mergeBounds } from '../geometry/bounds.ts';
import { calculateTileRange, calculateWorldWidthM, EQUATOR_LENGTH_M, type TileRange } from '../geometry/webMercator.ts';
import type { Bounds } from '../geometry/geometrySchemas.ts';
import { countTiles, iterateTiles } from './tileAddress.ts';

/** An area as a set of cells, which are the tiles of one zoom. Unlike bounds, it omits the land between parcels. */
export interface TileCoverage {
  zoom: number;
  /** Row-major tile indices, in ascending order. */
  cells: number[];
}

/** A cell is 600 m wide at 60°N. */
const MAX_CELL_ZOOM = 15;
const MAX_CELL_COUNT = 128 ** 2;

export function padBounds([west, south, east, north]: Bounds, marginM: number): Bounds {
  const longitudeMargin = (360 * marginM) / calculateWorldWidthM((south + north) / 2);
  const latitudeMargin = (360 * marginM) / EQUATOR_LENGTH_M;
  return [west - longitudeMargin, south - latitudeMargin, east + longitudeMargin, north + latitudeMargin];
}

/** The sum is the tighter bound for scattered areas, and the merged bounds for adjoining ones. */
function calculateMaxCellCount(areas: readonly Bounds[], zoom: number): number {
  const countCells = (bounds: Bounds | null): number => (bounds ? countTiles(calculateTileRange(bounds, zoom)) : 0);
  const summedCount = areas.reduce((total, area) => total + countCells(area), 0);
  return Math.min(summedCount, countCells(mergeBounds(areas)));
}

/** The cells that touch any of `areas`. */
export function createTileCoverage(areas: readonly Bounds[]): TileCoverage {
  let zoom = MAX_CELL_ZOOM;
  while (calculateMaxCellCount(areas, zoom) > MAX_CELL_COUNT) zoom--;
  const cells = new Set<number>();
  for (const area of areas) {
    for (const { x, y } of iterateTiles(calculateTileRange(area, zoom), zoom)) cells.add(y * 2 ** zoom + x);
  }
  return { zoom, cells: Array.from(cells).sort((first, second) => first - second) };
}

/** Disjoint ranges of the tiles at `zoom` that touch both `coverage` and `bounds`. */
export function listCoveredRanges(coverage: TileCoverage, bounds: Bounds, zoom: number): TileRange[] {
  const limits = calculateTileRange(bounds, zoom);
  const tilesPerCell = 2 ** (zoom - coverage.zoom);
  const rangeByCorner = new Map<number, TileRange>();
  for (const cell of coverage.cells) {
    const [x, y] = [cell % 2 ** coverage.zoom, Math.floor(cell / 2 ** coverage.zoom)];
    const minX = Math.max(limits.minX, Math.floor(x * tilesPerCell));
    const minY = Math.max(limits.minY, Math.floor(y * tilesPerCell));
    const maxX = Math.min(limits.maxX, Math.ceil((x + 1) * tilesPerCell) - 1);
    const maxY = Math.min(limits.maxY, Math.ceil((y + 1) * tilesPerCell) - 1);
    if (minX <= maxX && minY <= maxY) rangeByCorner.set(minY * 2 ** zoom + minX, { minX, minY, maxX, maxY });
  }
  return Array.from(rangeByCorner.values());
}

/** The cells of `coverage` that touch `bounds`. */
export function clipCoverage(coverage: TileCoverage, bounds: Bounds): TileCoverage {
  const { zoom } = coverage;
  return { zoom, cells: listCoveredRanges(coverage, bounds, zoom).map(({ minX, minY }) => minY * 2 ** zoom + minX) };
}

export function containsCoverage(outer: TileCoverage, inner: TileCoverage): boolean {
  const outerCells = new Set(outer.cells);
  return outer.zoom === inner.zoom && inner.cells.every((cell) => outerCells.has(cell));
}
