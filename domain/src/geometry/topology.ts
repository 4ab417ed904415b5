import Flatbush from 'flatbush';
import type { Position } from 'geojson';

import type { AreaGeometry } from './geometrySchemas.ts';
import { calculateLocalScale } from './ellipsoid.ts';
import { calculatePaddedBounds, projectOntoSegment } from './localPlane.ts';
import { normalizePositions } from './normalization.ts';
import { arePositionsEqual, getRings, mapRings } from './polygons.ts';

/** Boundaries within this distance are one shared boundary. Neighbours in official stand data lie up to 0.1 m apart. */
export const SHARED_BOUNDARY_TOLERANCE_M = 0.25;

/** Vertices move by at most this before clipping, which changes no area noticeably. */
const ALIGNMENT_TOLERANCE_M = 0.01;

/** Well above the rounding error of a position on an edge (about 1e-9 m), and too small to change an area. */
export const ROUNDING_TOLERANCE_M = 1e-5;

export interface NodedVertex {
  /** One object for all vertices that coincide within the tolerance. */
  node: Position;
  /** The path's own vertex; null at a T-junction, where only another path has one. */
  original: Position | null;
}

type Paths = readonly (readonly Position[])[];

/** Returns the vertices within the tolerance of a segment. */
type VertexSearch = (start: Position, end: Position) => { vertex: Position; fraction: number; distanceM: number }[];

function createVertexSearch(vertices: readonly Position[], toleranceM: number): VertexSearch {
  const scale = calculateLocalScale(vertices[0][1]);
  const spatialIndex = new Flatbush(vertices.length, 4);
  for (const vertex of vertices) spatialIndex.add(vertex[0], vertex[1]);
  spatialIndex.finish();
  return (start, end) =>
    spatialIndex
      .search(...calculatePaddedBounds(start, end, toleranceM, scale))
      .map((index) => {
        const { fraction, distanceM } = projectOntoSegment(vertices[index], start, end, scale);
        return { vertex: vertices[index], fraction, distanceM };
      })
      .filter(({ distanceM }) => distanceM <= toleranceM);
}

/** Replaces each vertex with the nearest node of an earlier path. Distinct vertices of one path stay distinct. */
function assignNodes(paths: Paths, searchVertices: VertexSearch): Position[][] {
  const nodes = new Set<Position>();
  return paths.map((path) => {
    const nodeByVertex = new Map<Position, Position>();
    const vertexByNode = new Map<Position, Position>();
    const matches = path.flatMap((vertex) =>
      searchVertices(vertex, vertex).map(({ vertex: node, distanceM }) => ({ vertex, node, distanceM })),
    );
    const existingMatches = matches.filter(({ node }) => nodes.has(node));
    for (const { vertex, node } of existingMatches.sort((first, second) => first.distanceM - second.distanceM)) {
      if (nodeByVertex.has(vertex) || !arePositionsEqual(vertexByNode.get(node) ?? vertex, vertex)) continue;
      nodeByVertex.set(vertex, node);
      vertexByNode.set(node, vertex);
    }
    const pathNodes = path.map((vertex) => nodeByVertex.get(vertex) ?? vertex);
    if (arePositionsEqual(path[0], path[path.length - 1])) pathNodes[path.length - 1] = pathNodes[0];
    for (const node of pathNodes) nodes.add(node);
    return pathNodes;
  });
}

/** For each node, the other end of each of its edges. An edge that two paths share is listed twice. */
export function listAdjacentNodes(nodePaths: Paths): Map<Position, Position[]> {
  const adjacency = new Map(nodePaths.flat().map((node) => [node, [] as Position[]]));
  for (const nodes of nodePaths) {
    for (let index = 1; index < nodes.length; index++) {
      adjacency.get(nodes[index - 1])?.push(nodes[index]);
      adjacency.get(nodes[index])?.push(nodes[index - 1]);
    }
  }
  return adjacency;
}

/** Matches coincident vertices of `paths`, and inserts into each edge the vertices of other paths that lie on it. */
export function matchVertices(paths: Paths, toleranceM: number): NodedVertex[][] {
  const searchVertices = createVertexSearch(paths.flat(), toleranceM);
  const nodePaths = assignNodes(paths, searchVertices);
  const adjacency = listAdjacentNodes(nodePaths);
  const isJunction = (vertex: Position, start: Position, end: Position): boolean => {
    const isSharedEdge = (adjacency.get(start) ?? []).filter((node) => node === end).length > 1;
    // A connected vertex beside an already shared edge is the far side of a sharp corner.
    return isSharedEdge ? adjacency.get(vertex)?.length === 0 : adjacency.has(vertex);
  };
  return nodePaths.map((nodes, pathIndex) => {
    const ownNodes = new Set(nodes);
    return nodes.flatMap((node, index): NodedVertex[] => {
      const junctions = (index === 0 ? [] : searchVertices(nodes[index - 1], node))
        .filter(({ vertex }) => !ownNodes.has(vertex) && isJunction(vertex, nodes[index - 1], node))
        .sort((first, second) => first.fraction - second.fraction)
        .map(({ vertex }) => ({ node: vertex, original: null }));
      for (const junction of junctions) ownNodes.add(junction.node);
      return [...junctions, { node, original: paths[pathIndex][index] }];
    });
  });
}

/** Gives `paths` identical vertices wherever they run together. Vertices of earlier paths stay where they are. */
export function alignPaths(paths: readonly (readonly Position[])[], toleranceM: number): Position[][] {
  return matchVertices(paths, toleranceM).map((path) => normalizePositions(path.map(({ node }) => node)));
}

/** alignPaths for whole geometries. Clipping aligned geometries leaves no slivers along their common boundary. */
export function alignBoundaries(geometries: readonly AreaGeometry[]): AreaGeometry[] {
  const alignedRings = alignPaths(geometries.flatMap(getRings), ALIGNMENT_TOLERANCE_M);
  let ringIndex = 0;
  return geometries.map((geometry) => mapRings(geometry, () => alignedRings[ringIndex++]));
}
