import { ClipperOffset, EndType, JoinType, type PolyPath64, PolyTree64 } from 'clipper2-ts';
import type { Position } from 'geojson';

import { calculateAreaM2, calculateRingAreaM2, roundAreaHa } from '../geometry/area.ts';
import { calculateBounds } from '../geometry/bounds.ts';
import { createAreaGeometry, getRings } from '../geometry/polygons.ts';
import { requireValidGeometry } from '../geometry/validation.ts';
import type { AreaGeometry } from '../geometry/geometrySchemas.ts';
import { MAX_FLIGHT_AREA_HA } from '../limits.ts';
import { RuleError } from '../RuleError.ts';
import { createFlightPlane } from './flightPlane.ts';
import { createMessage } from '../i18n/messages.ts';

const UNITS_PER_METRE = 1000;
// Joins neighbours that touch at a point or leave a rounding gap.
const JOIN_MARGIN_M = 0.005;
// Smaller rings are digitising gaps or rounding artefacts: a compartment covers at least 100 m².
const MIN_RING_AREA_M2 = 90;

/** A flight area needs no exact vertices, and integer clipping is many times faster than the exact union of compartments. */
function joinGeometries(geometries: AreaGeometry[]): AreaGeometry {
  const plane = createFlightPlane(calculateBounds(geometries[0]));
  const paths = geometries
    .flatMap((geometry) => getRings(geometry))
    .map((ring) =>
      ring
        .map(plane.project)
        .map(([x, y]) => ({ x: Math.round(x * UNITS_PER_METRE), y: Math.round(y * UNITS_PER_METRE) })),
    );
  const offset = new ClipperOffset();
  const tree = new PolyTree64();
  offset.addPaths(paths, JoinType.Miter, EndType.Polygon);
  offset.execute(JOIN_MARGIN_M * UNITS_PER_METRE, tree);

  const createRing = ({ poly }: PolyPath64): Position[] => {
    const positions = (poly ?? []).map(({ x, y }) => plane.unproject([x / UNITS_PER_METRE, y / UNITS_PER_METRE]));
    return [...positions, positions[0]];
  };
  const listChildren = (node: PolyPath64): PolyPath64[] =>
    Array.from({ length: node.count }, (_, index) => node.child(index)).filter(
      (child) => calculateRingAreaM2(createRing(child)) >= MIN_RING_AREA_M2,
    );
  const listPolygons = (parent: PolyPath64): Position[][][] =>
    listChildren(parent).flatMap((outer) => {
      const holes = listChildren(outer);
      return [[outer, ...holes].map(createRing), ...holes.flatMap(listPolygons)];
    });
  return createAreaGeometry(listPolygons(tree));
}

/** The union of one or more geometries. Throws RuleError when it is not a valid flight area. */
export function createFlightArea(geometries: readonly AreaGeometry[]): AreaGeometry {
  const parts = geometries.map((geometry) => requireValidGeometry(geometry));
  if (roundAreaHa(parts.reduce((sum, part) => sum + calculateAreaM2(part), 0)) > MAX_FLIGHT_AREA_HA) {
    throw new RuleError('areaTooLarge', createMessage('flightRules:areaTooLarge', { maxAreaHa: MAX_FLIGHT_AREA_HA }));
  }
  return parts.length === 1 ? parts[0] : requireValidGeometry(joinGeometries(parts));
}
