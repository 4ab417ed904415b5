import Delaunator from 'delaunator';

import { findNearestNode, type Grid } from '../math/grid.ts';
import type { TiePoints } from '../tiePoints/triangulation.ts';

// Two neighbours support each other when their heights differ by less than a tolerance plus a slope. Lengths are in
// grid cells.
const HEIGHT_TOLERANCE_CELLS = 2;
const MAX_SLOPE = 0.5;
const MAX_HEIGHT_DIFFERENCE_CELLS = 8;
/** A false match along the epipolar line has no reprojection error, so a point with few views needs neighbours. */
const MIN_SUPPORT_AND_VIEW_COUNT = 4;

export interface SurfacePoint {
  x: number;
  y: number;
  z: number;
  viewCount: number;
}

export function triangulatePoints(points: SurfacePoint[]): Delaunator<ArrayLike<number>> {
  const coordinates = new Float64Array(2 * points.length);
  points.forEach(({ x, y }, index) => {
    coordinates[2 * index] = x;
    coordinates[2 * index + 1] = y;
  });
  return new Delaunator(coordinates);
}

/** Keeps, for each node of `grid`, the tie point that most photos see. */
export function thinTiePoints({ tracks, positions }: TiePoints, grid: Grid): SurfacePoint[] {
  const maxX = grid.minX + (grid.columnCount - 1) * grid.spacing;
  const maxY = grid.minY + (grid.rowCount - 1) * grid.spacing;
  const pointsByNode = new Map<number, SurfacePoint>();
  for (let index = 0; 3 * index < positions.length; index++) {
    const x = positions[3 * index];
    const y = positions[3 * index + 1];
    if (!(x >= grid.minX && x <= maxX && y >= grid.minY && y <= maxY)) continue;
    const node = findNearestNode(grid, x, y);
    const viewCount = tracks.offsets[index + 1] - tracks.offsets[index];
    if (viewCount > (pointsByNode.get(node)?.viewCount ?? 0)) {
      pointsByNode.set(node, { x, y, z: positions[3 * index + 2], viewCount });
    }
  }
  return [...pointsByNode.values()];
}

/** Removes spikes and pits: points whose height too few of their Delaunay neighbours share. */
export function removeOutliers(points: SurfacePoint[], cellSizeM: number): SurfacePoint[] {
  const { triangles, halfedges } = triangulatePoints(points);
  const supportCounts = new Uint16Array(points.length);
  for (let edge = 0; edge < triangles.length; edge++) {
    if (edge < halfedges[edge]) continue;
    const startIndex = triangles[edge];
    const endIndex = triangles[edge % 3 === 2 ? edge - 2 : edge + 1];
    const start = points[startIndex];
    const end = points[endIndex];
    const distanceCells = Math.sqrt((end.x - start.x) ** 2 + (end.y - start.y) ** 2) / cellSizeM;
    const toleranceCells = Math.min(HEIGHT_TOLERANCE_CELLS + MAX_SLOPE * distanceCells, MAX_HEIGHT_DIFFERENCE_CELLS);
    if (Math.abs(end.z - start.z) > toleranceCells * cellSizeM) continue;
    supportCounts[startIndex]++;
    supportCounts[endIndex]++;
  }
  return points.filter(({ viewCount }, index) => supportCounts[index] + viewCount >= MIN_SUPPORT_AND_VIEW_COUNT);
}
