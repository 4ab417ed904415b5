import Delaunator from 'delaunator';
import { LRUCache } from 'lru-cache';

import { type CellWindow, dilateValues, expandWindow, getWindowExtent } from './cellWindow.ts';
import { BUCKET_SIZE, iterateStoredPoints, listBuckets, PATCH_COUNT } from './pointBuckets.ts';

// A triangle is used only if its circumcircle fits in the margin that was read around the window. It is then a triangle
// of the whole scan, so adjoining windows agree, and the slivers along the scan's outline are left out.
const FINE_MARGIN_CELLS = 32;
/** Lakes and other wide gaps are triangulated from thinned points within this distance, in coordinate units. */
const COARSE_MARGIN = 8 * BUCKET_SIZE;
/** The outermost cell centres lie outside the triangulation. */
const EDGE_CELL_COUNT = 3;

/** The x, y and z of each point. */
type GroundPoints = Float64Array;

const coarsePointsByBucket = new LRUCache<string, GroundPoints>({ max: 1000 });

/** Keeps in `points` the one that is nearest to the centre of each cell. */
function addNearestPoints(
  batch: Float64Array,
  { west, north, cellSize, cellCount }: CellWindow,
  points: GroundPoints,
  squaredDistances: Float32Array,
): void {
  for (let offset = 0; offset < batch.length; offset += 3) {
    const column = (batch[offset] - west) / cellSize;
    const row = (north - batch[offset + 1]) / cellSize;
    const index = (row | 0) * cellCount + (column | 0);
    const offsetX = column - (column | 0) - 0.5;
    const offsetY = row - (row | 0) - 0.5;
    const squaredDistance = offsetX * offsetX + offsetY * offsetY;
    if (squaredDistance >= squaredDistances[index]) continue;
    squaredDistances[index] = squaredDistance;
    for (let axis = 0; axis < 3; axis++) points[3 * index + axis] = batch[offset + axis];
  }
}

function readThinnedPoints(directory: string, window: CellWindow): GroundPoints {
  const points = new Float64Array(3 * window.cellCount ** 2);
  const squaredDistances = new Float32Array(window.cellCount ** 2).fill(Infinity);
  for (const batch of iterateStoredPoints(directory, getWindowExtent(window), 'ground'))
    addNearestPoints(batch, window, points, squaredDistances);
  let length = 0;
  for (let index = 0; index < squaredDistances.length; index++) {
    if (squaredDistances[index] === Infinity) continue;
    for (let axis = 0; axis < 3; axis++) points[length++] = points[3 * index + axis];
  }
  return points.subarray(0, length);
}

function readCoarsePoints(directory: string, window: CellWindow): GroundPoints {
  const parts = listBuckets(getWindowExtent(window)).map((bucket) => {
    const key = `${bucket.x}/${bucket.y}/${directory}`;
    const [west, north] = [bucket.x * BUCKET_SIZE, (bucket.y + 1) * BUCKET_SIZE];
    const patches = { west, north, cellSize: BUCKET_SIZE / PATCH_COUNT, cellCount: PATCH_COUNT };
    const points = coarsePointsByBucket.get(key) ?? readThinnedPoints(directory, patches);
    coarsePointsByBucket.set(key, points);
    return points;
  });
  const points = new Float64Array(parts.reduce((total, { length }) => total + length, 0));
  let offset = 0;
  for (const part of parts) {
    points.set(part, offset);
    offset += part.length;
  }
  return points;
}

/** Fills the NaN cells of `elevations` whose centres lie in a triangle with a circumcircle of at most `maxDiameterCells`. */
function rasterizeTriangles(
  points: GroundPoints,
  { west, north, cellSize, cellCount }: CellWindow,
  maxDiameterCells: number,
  elevations: Float32Array,
): void {
  if (points.length < 9) return;
  // Cell centres have integer coordinates.
  const coordinates = new Float64Array((2 * points.length) / 3);
  for (let index = 0; 3 * index < points.length; index++) {
    coordinates[2 * index] = (points[3 * index] - west) / cellSize - 0.5;
    coordinates[2 * index + 1] = (north - points[3 * index + 1]) / cellSize - 0.5;
  }
  const { triangles } = new Delaunator(coordinates);
  const tolerance = 1e-9;
  for (let index = 0; index < triangles.length; index += 3) {
    const originX = coordinates[2 * triangles[index]];
    const originY = coordinates[2 * triangles[index] + 1];
    const originZ = points[3 * triangles[index] + 2];
    const firstX = coordinates[2 * triangles[index + 1]] - originX;
    const firstY = coordinates[2 * triangles[index + 1] + 1] - originY;
    const firstZ = points[3 * triangles[index + 1] + 2] - originZ;
    const secondX = coordinates[2 * triangles[index + 2]] - originX;
    const secondY = coordinates[2 * triangles[index + 2] + 1] - originY;
    const secondZ = points[3 * triangles[index + 2] + 2] - originZ;
    const determinant = firstX * secondY - firstY * secondX;
    const squaredSideProduct =
      (firstX ** 2 + firstY ** 2) * (secondX ** 2 + secondY ** 2) * ((firstX - secondX) ** 2 + (firstY - secondY) ** 2);
    if (!(squaredSideProduct < (maxDiameterCells * determinant) ** 2)) continue;
    const firstColumn = Math.max(0, Math.ceil(originX + Math.min(0, firstX, secondX)));
    const lastColumn = Math.min(cellCount - 1, originX + Math.max(0, firstX, secondX));
    const lastRow = Math.min(cellCount - 1, originY + Math.max(0, firstY, secondY));
    for (let row = Math.max(0, Math.ceil(originY + Math.min(0, firstY, secondY))); row <= lastRow; row++) {
      for (let column = firstColumn; column <= lastColumn; column++) {
        if (!Number.isNaN(elevations[row * cellCount + column])) continue;
        const firstWeight = ((column - originX) * secondY - (row - originY) * secondX) / determinant;
        const secondWeight = (firstX * (row - originY) - firstY * (column - originX)) / determinant;
        if (firstWeight < -tolerance || secondWeight < -tolerance || firstWeight + secondWeight > 1 + tolerance)
          continue;
        elevations[row * cellCount + column] = originZ + firstWeight * firstZ + secondWeight * secondZ;
      }
    }
  }
}

export function hasGaps(values: Float32Array, mask: Uint8Array): boolean {
  for (let index = 0; index < values.length; index++) if (mask[index] && Number.isNaN(values[index])) return true;
  return false;
}

/** Returns the ground elevation at each cell centre, in the scan's height unit, or NaN. `mask` marks the required cells. */
export function interpolateGround(directory: string, window: CellWindow, mask: Uint8Array): Float32Array {
  const elevations = new Float32Array(window.cellCount ** 2).fill(NaN);
  const finePoints = readThinnedPoints(directory, expandWindow(window, FINE_MARGIN_CELLS));
  rasterizeTriangles(finePoints, window, FINE_MARGIN_CELLS, elevations);
  dilateValues(elevations, window, EDGE_CELL_COUNT);
  if (hasGaps(elevations, mask)) {
    const marginCells = COARSE_MARGIN / window.cellSize;
    rasterizeTriangles(readCoarsePoints(directory, expandWindow(window, marginCells)), window, marginCells, elevations);
  }
  return elevations;
}
