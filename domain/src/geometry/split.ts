import type { Position } from 'geojson';

import { createMessage } from '../i18n/messages.ts';
import type { AreaGeometry } from './geometrySchemas.ts';
import { calculateAreaM2 } from './area.ts';
import { locatePosition } from './containment.ts';
import { calculateDistanceM } from './distance.ts';
import { GeometryError } from './GeometryError.ts';
import { findLabelPosition } from './labelPosition.ts';
import { normalizeAreaGeometry, normalizePositions } from './normalization.ts';
import { addReverseEdges, getEdges, insertContacts, traceFaceBoundaries } from './planarGraph.ts';
import { calculateSignedArea, createAreaGeometry, getPolygons, type PolygonRings, type Ring } from './polygons.ts';
import { containsRing } from './ringNesting.ts';
import { interpolatePosition } from './segments.ts';
import { findSelfIntersections } from './selfIntersections.ts';
import { removeSlivers } from './slivers.ts';
import { findSnapPosition } from './snapping.ts';
import { alignPaths, ROUNDING_TOLERANCE_M, SHARED_BOUNDARY_TOLERANCE_M } from './topology.ts';

const INCOMPLETE_SPLIT_MESSAGE = createMessage('geometry:incompleteSplit');

function assemblePolygons(rings: readonly Ring[]): PolygonRings[] {
  const polygons = rings
    .filter((ring) => calculateSignedArea(ring) > 0)
    .sort((first, second) => calculateSignedArea(first) - calculateSignedArea(second))
    .map((outerRing) => [outerRing]);
  for (const hole of rings.filter((ring) => calculateSignedArea(ring) < 0)) {
    polygons.find(([outerRing]) => containsRing(outerRing, hole))?.push(hole);
  }
  return polygons;
}

/** Routes `line` through the vertices that it passes within the tolerance, so that it cuts off no sliver. */
function alignLine(polygon: PolygonRings, line: Position[]): Position[] {
  const routedLine = alignPaths([...polygon, line], SHARED_BOUNDARY_TOLERANCE_M)[polygon.length];
  // Each detour can bring the line near another vertex.
  return routedLine.length > line.length ? alignLine(polygon, routedLine) : routedLine;
}

function splitPolygon(polygon: PolygonRings, line: readonly Position[]): PolygonRings[] {
  const snapTargets = [{ id: 'polygon', geometry: createAreaGeometry([polygon]) }];
  const snappedLine = line.map(
    (position) => findSnapPosition(position, () => snapTargets, SHARED_BOUNDARY_TOLERANCE_M) ?? position,
  );

  const paths = insertContacts(alignPaths([...polygon, alignLine(polygon, snappedLine)], ROUNDING_TOLERANCE_M));
  const rings = paths.slice(0, -1);
  const cutPath = paths[rings.length];
  const isInterior = (position: Position): boolean =>
    locatePosition(rings, position) === 'inside' &&
    !findSnapPosition(position, () => snapTargets, ROUNDING_TOLERANCE_M);
  const interiorEnds = [cutPath[0], cutPath[cutPath.length - 1]].filter(isInterior);
  if (interiorEnds.length > 0) throw new GeometryError('incompleteSplit', INCOMPLETE_SPLIT_MESSAGE, interiorEnds);
  const cutEdges = getEdges(cutPath).filter(([from, to]) => isInterior(interpolatePosition(from, to, 0.5)));
  const pieces = assemblePolygons(
    traceFaceBoundaries([...rings.flatMap(getEdges), ...addReverseEdges(cutEdges)]).flat(),
  );
  return pieces.length > 1 ? pieces : [polygon];
}

function calculateSeparationM(first: PolygonRings, second: PolygonRings): number {
  return calculateDistanceM(
    findLabelPosition(createAreaGeometry([first])),
    findLabelPosition(createAreaGeometry([second])),
  );
}

/**
 * Cuts `geometry` along `line` into parts that share the crossing vertices, largest first. A polygon of a MultiPolygon
 * that the line misses stays with the nearest part. Throws GeometryError unless the line crosses fully.
 */
export function splitGeometry(geometry: AreaGeometry, line: Position[]): AreaGeometry[] {
  if (line.length < 2) throw new GeometryError('incompleteSplit', INCOMPLETE_SPLIT_MESSAGE, line);
  const crossings = findSelfIntersections([normalizePositions(line)]);
  if (crossings.length > 0)
    throw new GeometryError('selfIntersection', createMessage('geometry:splitLineIntersection'), crossings);
  const piecesByPolygon = removeSlivers(getPolygons(normalizeAreaGeometry(geometry))).map((polygon) =>
    splitPolygon(polygon, line),
  );
  const parts = piecesByPolygon.flatMap((pieces) => (pieces.length > 1 ? pieces.map((piece) => [piece]) : []));
  if (parts.length === 0) throw new GeometryError('incompleteSplit', INCOMPLETE_SPLIT_MESSAGE);
  for (const [polygon] of piecesByPolygon.filter((pieces) => pieces.length === 1)) {
    const separationsM = parts.map(([piece]) => calculateSeparationM(piece, polygon));
    parts[separationsM.indexOf(Math.min(...separationsM))].push(polygon);
  }
  return parts.map(createAreaGeometry).sort((first, second) => calculateAreaM2(second) - calculateAreaM2(first));
}
