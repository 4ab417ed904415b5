import type { Bounds } from '@latvus/domain/geometry/geometrySchemas.ts';

import { createGrid, fillGridGaps, type Grid, smoothGrid } from '../math/grid.ts';
import type { Point } from '../math/pointIndex.ts';
import type { TiePoints } from '../tiePoints/triangulation.ts';
import { removeOutliers, type SurfacePoint, thinTiePoints, triangulatePoints } from './surfacePoints.ts';

const MAX_NODE_COUNT = 8e6;
/** Longer triangles are slivers along the hull, or span water. Their area is filled from its surroundings. */
const MAX_TRIANGLE_SIDE_CELLS = 40;
const SMOOTHING_PASS_COUNT = 3;

function rasterizeTriangle(grid: Grid, first: SurfacePoint, second: SurfacePoint, third: SurfacePoint): void {
  const { minX, minY, spacing, columnCount, values } = grid;
  const minColumn = Math.ceil((Math.min(first.x, second.x, third.x) - minX) / spacing);
  const maxColumn = Math.floor((Math.max(first.x, second.x, third.x) - minX) / spacing);
  const minRow = Math.ceil((Math.min(first.y, second.y, third.y) - minY) / spacing);
  const maxRow = Math.floor((Math.max(first.y, second.y, third.y) - minY) / spacing);
  if (Math.max(maxColumn - minColumn, maxRow - minRow) > MAX_TRIANGLE_SIDE_CELLS) return;

  const determinant = (second.x - first.x) * (third.y - first.y) - (second.y - first.y) * (third.x - first.x);
  for (let row = minRow; row <= maxRow; row++) {
    for (let column = minColumn; column <= maxColumn; column++) {
      const x = minX + column * spacing - first.x;
      const y = minY + row * spacing - first.y;
      const secondWeight = (x * (third.y - first.y) - y * (third.x - first.x)) / determinant;
      const thirdWeight = (y * (second.x - first.x) - x * (second.y - first.y)) / determinant;
      if (!(secondWeight >= 0 && thirdWeight >= 0 && secondWeight + thirdWeight <= 1)) continue;
      values[row * columnCount + column] =
        first.z + secondWeight * (second.z - first.z) + thirdWeight * (third.z - first.z);
    }
  }
}

/** Interpolates the z of `tiePoints` over `bounds`. `hull` is the convex hull of the points that were used. */
export function buildSurfaceModel(
  tiePoints: TiePoints,
  bounds: Bounds,
  cellSizeM: number,
): { surface: Grid; hull: Point[] } {
  const areaM2 = (bounds[2] - bounds[0]) * (bounds[3] - bounds[1]);
  const surface = createGrid(bounds, Math.max(cellSizeM, Math.sqrt(areaM2 / MAX_NODE_COUNT)));
  // The second pass removes outliers that supported each other in the first.
  const points = removeOutliers(removeOutliers(thinTiePoints(tiePoints, surface), surface.spacing), surface.spacing);
  const { triangles, hull } = triangulatePoints(points);
  surface.values.fill(NaN);
  for (let edge = 0; edge < triangles.length; edge += 3) {
    rasterizeTriangle(surface, points[triangles[edge]], points[triangles[edge + 1]], points[triangles[edge + 2]]);
  }
  fillGridGaps(surface);
  for (let pass = 0; pass < SMOOTHING_PASS_COUNT; pass++) smoothGrid(surface);
  return { surface, hull: Array.from(hull, (index) => [points[index].x, points[index].y]) };
}
