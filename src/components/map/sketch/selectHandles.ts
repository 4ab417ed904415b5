import type { Position } from 'geojson';

import { calculateLocalScale, type LocalScale } from '@latvus/domain/geometry/ellipsoid.ts';
import { calculateLocalDistanceM, projectOntoSegment } from '@latvus/domain/geometry/localPlane.ts';
import { interpolatePosition } from '@latvus/domain/geometry/segments.ts';
import type { VertexHandle } from '@latvus/domain/geometry/vertexOperations.ts';

import { calculateMetresPerDp, calculateVisibleBounds, type Viewport } from '../../../utils/map/mapProjection.ts';

export const MIN_HANDLE_SPACING_DP = 30;

const MAX_HANDLE_COUNT = 80;

/** For each vertex, the Douglas-Peucker tolerance in metres up to which it would survive simplification. */
function calculateSignificancesM(path: readonly Position[], scale: LocalScale): number[] {
  const significancesM = path.map(() => Infinity);
  const ranges = [[0, path.length - 1]];
  for (const [startIndex, endIndex] of ranges) {
    if (endIndex - startIndex < 2) continue;
    let farthestIndex = (startIndex + endIndex) >> 1;
    let maxDistanceM = 0;
    for (let index = startIndex + 1; index < endIndex; index++) {
      const { distanceM } = projectOntoSegment(path[index], path[startIndex], path[endIndex], scale);
      if (distanceM > maxDistanceM) [farthestIndex, maxDistanceM] = [index, distanceM];
    }
    significancesM[farthestIndex] = Math.min(maxDistanceM, significancesM[startIndex], significancesM[endIndex]);
    ranges.push([startIndex, farthestIndex], [farthestIndex, endIndex]);
  }
  return significancesM;
}

/** Every vertex of `paths`, those that shape the outline most first, then every edge midpoint. */
export function rankHandles(paths: readonly (readonly Position[])[]): VertexHandle[] {
  return paths
    .filter((path) => path.length > 0)
    .flatMap((path) => {
      const significancesM = calculateSignificancesM(path, calculateLocalScale(path[0][1]));
      return [
        ...path.map((position, index) => ({ position, index, isMidpoint: false, rank: significancesM[index] })),
        ...path.slice(1).map((end, index) => ({
          position: interpolatePosition(path[index], end, 0.5),
          index,
          isMidpoint: true,
          rank: -1,
        })),
      ];
    })
    .sort((first, second) => second.rank - first.rank || first.index - second.index);
}

/** The visible ones of `rankedHandles` that are far enough apart for a finger. Zooming in reveals the others. */
export function selectHandles(rankedHandles: readonly VertexHandle[], viewport: Viewport): VertexHandle[] {
  const [west, south, east, north] = calculateVisibleBounds(viewport);
  const scale = calculateLocalScale(viewport.center[1]);
  const minSpacingM = MIN_HANDLE_SPACING_DP * calculateMetresPerDp(viewport);
  const handles: VertexHandle[] = [];
  for (const handle of rankedHandles) {
    const { position } = handle;
    if (position[0] < west || position[0] > east || position[1] < south || position[1] > north) continue;
    if (handles.every((other) => calculateLocalDistanceM(position, other.position, scale) > minSpacingM))
      handles.push(handle);
    if (handles.length === MAX_HANDLE_COUNT) break;
  }
  return handles;
}

export function findNearestHandle(handles: readonly VertexHandle[], position: Position): VertexHandle | undefined {
  const scale = calculateLocalScale(position[1]);
  const distancesM = handles.map((handle) => calculateLocalDistanceM(position, handle.position, scale));
  return handles[distancesM.indexOf(Math.min(...distancesM))];
}
