import type { Position } from 'geojson';

import { normalizePositions } from './normalization.ts';
import type { Ring } from './polygons.ts';
import { visitContacts } from './segments.ts';

export type DirectedEdge = [from: Position, to: Position];

interface GraphNode {
  position: Position;
  outgoingEdges: GraphEdge[];
}

interface GraphEdge {
  from: GraphNode;
  to: GraphNode;
  isVisited: boolean;
}

/** Inserts a vertex into both segments wherever two segments of `paths` meet. */
export function insertContacts(paths: readonly Position[][]): Position[][] {
  const contactsBySegment = paths.map((): (Position[] | undefined)[] => []);
  visitContacts(paths, ({ positions }, ...segments) => {
    for (const { pathIndex, index } of segments) (contactsBySegment[pathIndex][index] ??= []).push(...positions);
  });
  return paths.map((path, pathIndex) =>
    normalizePositions(
      path.flatMap((start, index) => {
        const calculateOffset = (position: Position): number =>
          Math.hypot(position[0] - start[0], position[1] - start[1]);
        const contacts = contactsBySegment[pathIndex][index] ?? [];
        return [start, ...contacts.sort((first, second) => calculateOffset(first) - calculateOffset(second))];
      }),
    ),
  );
}

export function getEdges(path: readonly Position[]): DirectedEdge[] {
  return path.slice(1).map((to, index) => [path[index], to]);
}

export function addReverseEdges(edges: readonly DirectedEdge[]): DirectedEdge[] {
  return [...edges, ...edges.map(([from, to]): DirectedEdge => [to, from])];
}

function createGraph(edges: readonly DirectedEdge[]): GraphEdge[] {
  const nodesByKey = new Map<string, GraphNode>();
  const getNode = (position: Position): GraphNode => {
    const key = position.join();
    const node = nodesByKey.get(key) ?? { position, outgoingEdges: [] };
    nodesByKey.set(key, node);
    return node;
  };
  for (const edge of edges) {
    const [from, to] = edge.map(getNode);
    if (!from.outgoingEdges.some((other) => other.to === to)) from.outgoingEdges.push({ from, to, isVisited: false });
  }
  return [...nodesByKey.values()].flatMap(({ outgoingEdges }) => outgoingEdges);
}

function calculateAngle(from: GraphNode, to: GraphNode): number {
  return Math.atan2(to.position[1] - from.position[1], to.position[0] - from.position[0]);
}

/** The sharpest left turn after the edge; its own reverse only at a dead end. */
function findNextEdge({ from, to }: GraphEdge): GraphEdge {
  const calculateClockwiseAngle = (edge: GraphEdge): number => {
    const angle = calculateAngle(to, from) - calculateAngle(to, edge.to);
    return angle > 0 ? angle : angle + 2 * Math.PI;
  };
  return to.outgoingEdges.reduce((best, edge) =>
    calculateClockwiseAngle(edge) < calculateClockwiseAngle(best) ? edge : best,
  );
}

/** Cuts the walk into simple rings at repeated nodes, which drops dead ends and bridges. */
function traceBoundary(firstEdge: GraphEdge): Ring[] {
  const rings: Ring[] = [];
  const stack = [firstEdge.from];
  const stackIndices = new Map([[firstEdge.from, 0]]);
  for (let edge = firstEdge; !edge.isVisited; edge = findNextEdge(edge)) {
    edge.isVisited = true;
    const loopNodes = stack.splice(stackIndices.get(edge.to) ?? stack.length);
    for (const node of loopNodes) stackIndices.delete(node);
    if (loopNodes.length >= 3) rings.push([...loopNodes, edge.to].map(({ position }) => position));
    stackIndices.set(edge.to, stack.length);
    stack.push(edge.to);
  }
  return rings;
}

/**
 * Walks around the face on the left of every edge, and returns the rings of each walk: counterclockwise around the
 * face, clockwise around what the face encloses. `edges` must meet only at their ends and form closed walks.
 */
export function traceFaceBoundaries(edges: readonly DirectedEdge[]): Ring[][] {
  return createGraph(edges).flatMap((edge) => (edge.isVisited ? [] : [traceBoundary(edge)]));
}
