import type { Position } from 'geojson';

import { RuleError } from '../RuleError.ts';
import { dissolveSpikes } from './dissolveSpikes.ts';
import { calculateLocalScale } from './ellipsoid.ts';
import { type AreaFeature, type FeatureSearch, mergeChanges, overlayChanges } from './features.ts';
import { findDropPosition } from './findDropPosition.ts';
import { calculateLocalDistanceM, projectOntoSegment } from './localPlane.ts';
import { normalizePositions } from './normalization.ts';
import { getEdges } from './planarGraph.ts';
import { getRings } from './polygons.ts';
import { interpolatePosition } from './segments.ts';
import { findSharedVertex, moveSharedVertex, removeSharedVertex } from './sharedVertex.ts';
import { findSnapPosition } from './snapping.ts';
import { describeGeometryProblem } from './validation.ts';

/** Vertex `index` of its path, or the midpoint of the edge that starts there. */
export interface VertexHandle {
  position: Position;
  index: number;
  isMidpoint: boolean;
}

export interface VertexMove<Value> {
  /** The features that the move changes, which are therefore no snap targets. */
  movingIds: string[];
  moveTo: (position: Position) => Value;
  /** Like moveTo, for the end of a drag, which is accurate only to `toleranceM`. */
  dropAt?: (position: Position, toleranceM: number) => Value;
}

/** The edits of one shape. `radiusM` is the distance within which vertices are too close to tell apart on screen. */
export interface VertexOperations<Value> {
  /** Starts the move of a new vertex that is about to be placed near `position`. */
  startInsertion: (position: Position) => VertexMove<Value>;
  startMove: (handle: VertexHandle, radiusM: number) => VertexMove<Value>;
  /** Throws RuleError when the shape needs the vertex. */
  removeVertex: (handle: VertexHandle, radiusM: number) => Value;
}

/** Edits a path that is being drawn: new vertices go to its end. */
export function createPathOperations(positions: readonly Position[]): VertexOperations<Position[]> {
  const startSplice = (startIndex: number, endIndex: number): VertexMove<Position[]> => ({
    movingIds: [],
    moveTo: (position) =>
      normalizePositions([...positions.slice(0, startIndex), position, ...positions.slice(endIndex)]),
  });
  return {
    startInsertion: () => startSplice(positions.length, positions.length),
    startMove: ({ index, isMidpoint }) => startSplice(isMidpoint ? index + 1 : index, index + 1),
    removeVertex: (handle) => positions.filter((_, index) => index !== handle.index),
  };
}

/** Stays off the ends of each edge, so that at a corner the edge that faces `position` wins. */
function findNearestEdgePosition({ geometry }: AreaFeature, position: Position): Position {
  const scale = calculateLocalScale(position[1]);
  return getRings(geometry)
    .flatMap(getEdges)
    .map(([start, end]) =>
      interpolatePosition(start, end, 0.05 + 0.9 * projectOntoSegment(position, start, end, scale).fraction),
    )
    .reduce((nearest, candidate) =>
      calculateLocalDistanceM(position, candidate, scale) < calculateLocalDistanceM(position, nearest, scale)
        ? candidate
        : nearest,
    );
}

/**
 * Edits the closed boundary of `target` together with the features of `searchLinked` (`target` among them) that share
 * it. New vertices go to the nearest edge. `applyChanges` turns the changed features into the editor's next value.
 */
export function createAreaOperations<Value>(
  target: AreaFeature,
  searchLinked: FeatureSearch,
  applyChanges: (changes: AreaFeature[]) => Value,
): VertexOperations<Value> {
  const startSharedMove = (origin: Position, radiusM: number): VertexMove<Value> => {
    const storedVertex = findSharedVertex(origin, searchLinked, radiusM);
    const repairs = dissolveSpikes(
      storedVertex.members.map(({ feature }) => feature),
      [origin, ...storedVertex.anchors],
      searchLinked,
    );
    const vertex =
      repairs.length > 0 ? findSharedVertex(origin, overlayChanges(searchLinked, repairs), radiusM) : storedVertex;
    const moveVertex = (position: Position): AreaFeature[] => mergeChanges(repairs, moveSharedVertex(vertex, position));
    return {
      movingIds: [...repairs, ...vertex.members.map(({ feature }) => feature)].map(({ id }) => id),
      moveTo: (position) => applyChanges(moveVertex(position)),
      dropAt: (position, toleranceM) =>
        applyChanges(moveVertex(findDropPosition(origin, position, toleranceM, moveVertex))),
    };
  };
  return {
    startInsertion: (position) => startSharedMove(findNearestEdgePosition(target, position), 0),
    startMove: ({ position, isMidpoint }, radiusM) => startSharedMove(position, isMidpoint ? 0 : radiusM),
    removeVertex: ({ position }, radiusM) => {
      const vertex = findSharedVertex(position, searchLinked, radiusM);
      // The neighbours still need a junction for their other boundaries.
      const isJunction = vertex.anchors.length > 2;
      const changes = removeSharedVertex(isJunction ? findSharedVertex(position, () => [target], radiusM) : vertex);
      if (changes.some(({ geometry }) => getRings(geometry).length === 0)) {
        throw new RuleError('tooFewVertices', describeGeometryProblem('tooFewVertices'));
      }
      return applyChanges(changes);
    },
  };
}

/** One step of a drag: moves to `position`, or to the stationary boundary within `toleranceM` of it. */
export function moveWithSnapping<Value>(
  { movingIds, moveTo }: VertexMove<Value>,
  position: Position,
  searchTargets: FeatureSearch,
  toleranceM: number,
): Value {
  const searchStationary: FeatureSearch = (bounds) => searchTargets(bounds).filter(({ id }) => !movingIds.includes(id));
  return moveTo(findSnapPosition(position, searchStationary, toleranceM) ?? position);
}
