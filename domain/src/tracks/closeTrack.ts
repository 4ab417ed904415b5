import type { Position } from 'geojson';

import { calculateRingAreaM2 } from '../geometry/area.ts';
import { calculateLocalScale, type LocalScale } from '../geometry/ellipsoid.ts';
import { GeometryError } from '../geometry/GeometryError.ts';
import { calculateLocalDistanceM } from '../geometry/localPlane.ts';
import {
  addReverseEdges,
  type DirectedEdge,
  getEdges,
  insertContacts,
  traceFaceBoundaries,
} from '../geometry/planarGraph.ts';
import { calculateSignedArea, createAreaGeometry, type Ring } from '../geometry/polygons.ts';
import { alignPaths, ROUNDING_TOLERANCE_M } from '../geometry/topology.ts';
import { MIN_AREA_M2, requireValidGeometry } from '../geometry/validation.ts';
import type { AreaGeometry } from '../geometry/geometrySchemas.ts';
import { createMessage } from '../i18n/messages.ts';

function sumSignedAreas(rings: readonly Ring[]): number {
  return rings.reduce((sum, ring) => sum + calculateSignedArea(ring), 0);
}

/** The edges of `paths`, once each in either direction, without those that are shorter than a rounding error. */
function listDistinctEdges(paths: readonly Position[][], scale: LocalScale): DirectedEdge[] {
  const edges = paths
    .flatMap(getEdges)
    .filter(([from, to]) => calculateLocalDistanceM(from, to, scale) > ROUNDING_TOLERANCE_M);
  return [...new Map(edges.map((edge) => [edge.map(String).sort().join(), edge])).values()];
}

/**
 * Cuts a closed track into edges that meet only at their ends. Coordinates with few decimals often put a vertex on an
 * edge, or three edges through a point, only to within rounding, so the edges are aligned before and after.
 */
function createPlanarEdges(positions: readonly Position[]): DirectedEdge[] {
  const scale = calculateLocalScale(positions[0]?.[1] ?? 0);
  const alignEdges = (edges: DirectedEdge[]): DirectedEdge[] =>
    listDistinctEdges(alignPaths(edges, ROUNDING_TOLERANCE_M), scale);
  const trackEdges = listDistinctEdges([[...positions, positions[0]]], scale);
  return trackEdges.length === 0 ? [] : alignEdges(listDistinctEdges(insertContacts(alignEdges(trackEdges)), scale));
}

/** The rings of the unbounded face, whose signed area is the lowest of all faces. */
function traceOutline(positions: readonly Position[]): Ring[] {
  const [outline] = traceFaceBoundaries(addReverseEdges(createPlanarEdges(positions)))
    .map((rings) => ({ rings, signedArea: sumSignedAreas(rings) }))
    .sort((first, second) => first.signedArea - second.signedArea);
  return outline?.rings ?? [];
}

/**
 * Joins the ends of a track and returns all that it encloses as a valid area. Where the track crosses itself, each
 * loop of at least 0.01 ha becomes a part. Throws GeometryError when there is no such loop.
 */
export function closeTrack(positions: readonly Position[]): AreaGeometry {
  const loops = traceOutline(positions).filter((ring) => calculateRingAreaM2(ring) >= MIN_AREA_M2);
  if (loops.length === 0) {
    throw new GeometryError('areaTooSmall', createMessage('fieldRules:trackEnclosesTooLittle'));
  }
  return requireValidGeometry(createAreaGeometry(loops.map((ring) => [ring])));
}
