import type { Position } from 'geojson';

import { mergeBounds } from './bounds.ts';
import { calculateLocalScale } from './ellipsoid.ts';
import type { AreaFeature, FeatureSearch } from './features.ts';
import { calculateLocalDistanceM, calculatePaddedBounds, findEdgesInBounds } from './localPlane.ts';
import { createAreaGeometry, dropDegenerateRings, getPolygons, getRings, mapRings } from './polygons.ts';
import { listAdjacentNodes, matchVertices, type NodedVertex, SHARED_BOUNDARY_TOLERANCE_M } from './topology.ts';

/** A junction joins the selection only within this fraction of the radius, where it looks like the same point. */
const JUNCTION_RADIUS_RATIO = 0.25;

/** An open ring with null in place of the selected vertex. */
type RingTemplate = (Position | null)[];

/** One boundary point, in every feature that has it. */
interface SharedVertex {
  /** `ringTemplates` is in getRings order, with null for a ring that lacks the vertex. */
  members: { feature: AreaFeature; ringTemplates: (RingTemplate | null)[] }[];
  /** The fixed ends of the edges that meet at the vertex. More than two make it a junction. */
  anchors: Position[];
}

function selectNodes(
  origin: Position,
  rings: readonly NodedVertex[][],
  radiusM: number,
): { selected: Set<Position>; anchors: Set<Position> } {
  const scale = calculateLocalScale(origin[1]);
  const adjacency = listAdjacentNodes(rings.map((ring) => ring.map(({ node }) => node)));
  const selected = new Set([origin]);
  const anchors = new Set<Position>();
  for (const node of selected) {
    for (const neighbour of adjacency.get(node) ?? []) {
      const maxDistanceM = new Set(adjacency.get(neighbour)).size === 2 ? radiusM : radiusM * JUNCTION_RADIUS_RATIO;
      (calculateLocalDistanceM(origin, neighbour, scale) <= maxDistanceM ? selected : anchors).add(neighbour);
    }
  }
  const isRingCollapsed = (ring: NodedVertex[]): boolean =>
    ring.slice(1).filter(({ node }) => !selected.has(node)).length < 2;
  return radiusM > 0 && rings.some(isRingCollapsed) ? selectNodes(origin, rings, 0) : { selected, anchors };
}

function createRingTemplate(
  ring: readonly NodedVertex[],
  selected: Set<Position>,
  anchors: Set<Position>,
): RingTemplate | null {
  const template: RingTemplate = [];
  for (const { node, original } of ring.slice(0, -1)) {
    if (!selected.has(node)) {
      // Every feature takes the same anchors, so that the moved edges coincide exactly.
      if (anchors.has(node)) template.push(node);
      else if (original) template.push(original);
    } else if (template.at(-1) !== null) {
      template.push(null);
    }
  }
  if (template[0] === null && template.at(-1) === null) template.pop();
  return template.includes(null) ? template : null;
}

/** The features that touch any edge within `radiusM` of `position`, since each can put a T-junction on that edge. */
function findNearbyFeatures(position: Position, searchFeatures: FeatureSearch, radiusM: number): AreaFeature[] {
  const scale = calculateLocalScale(position[1]);
  const bounds = calculatePaddedBounds(position, position, radiusM + SHARED_BOUNDARY_TOLERANCE_M, scale);
  const edges = findEdgesInBounds(
    searchFeatures(bounds).flatMap(({ geometry }) => getRings(geometry)),
    bounds,
  );
  const edgeBounds = edges.map(([start, end]) => calculatePaddedBounds(start, end, SHARED_BOUNDARY_TOLERANCE_M, scale));
  return searchFeatures(mergeBounds(edgeBounds) ?? bounds);
}

/**
 * Selects the boundary point at `position` in every feature that has a vertex or an edge there. Connected vertices
 * within `radiusM` count as the same point: on a densely digitised boundary, moving one alone would draw a spike.
 */
export function findSharedVertex(position: Position, searchFeatures: FeatureSearch, radiusM = 0): SharedVertex {
  const features = findNearbyFeatures(position, searchFeatures, radiusM);
  const [, ...rings] = matchVertices(
    [[position], ...features.flatMap(({ geometry }) => getRings(geometry))],
    SHARED_BOUNDARY_TOLERANCE_M,
  );
  const { selected, anchors } = selectNodes(position, rings, radiusM);
  let ringIndex = 0;
  const members = features
    .map((feature) => ({
      feature,
      ringTemplates: getRings(feature.geometry).map(() => createRingTemplate(rings[ringIndex++], selected, anchors)),
    }))
    .filter(({ ringTemplates }) => ringTemplates.some(Boolean));
  return { members, anchors: [...anchors] };
}

function fillTemplates({ members }: SharedVertex, fillTemplate: (template: RingTemplate) => Position[]): AreaFeature[] {
  return members.map(({ feature, ringTemplates }) => ({
    id: feature.id,
    geometry: mapRings(feature.geometry, (ring, ringIndex) => {
      const template = ringTemplates[ringIndex];
      if (!template) return ring;
      const positions = fillTemplate(template);
      positions.push(positions[0]);
      return positions;
    }),
  }));
}

/** Returns the changed features. */
export function moveSharedVertex(vertex: SharedVertex, position: Position): AreaFeature[] {
  return fillTemplates(vertex, (template) => template.map((fixedPosition) => fixedPosition ?? position));
}

/** Returns the changed features. A hole or a part that is left with fewer than 3 vertices is dropped. */
export function removeSharedVertex(vertex: SharedVertex): AreaFeature[] {
  return fillTemplates(vertex, (template) => template.filter((position) => position !== null)).map(
    ({ id, geometry }) => ({
      id,
      geometry: createAreaGeometry(dropDegenerateRings(getPolygons(geometry))),
    }),
  );
}
