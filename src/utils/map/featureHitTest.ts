import type { Position } from 'geojson';

import { findCompartmentAt } from '@latvus/domain/compartments/findCompartmentAt.ts';
import { containsPosition } from '@latvus/domain/geometry/containment.ts';
import type { DamageGeometry } from '@latvus/domain/geometry/geometrySchemas.ts';
import { findMarkerPosition } from '@latvus/domain/geometry/labelPosition.ts';
import { projectOntoSegment } from '@latvus/domain/geometry/localPlane.ts';
import { getRings } from '@latvus/domain/geometry/polygons.ts';
import type { Action } from '@latvus/domain/records/action.ts';
import type { Compartment } from '@latvus/domain/records/compartment.ts';
import type { RecordEdit } from '@latvus/domain/records/entities.ts';
import { getRecordGeometry } from '@latvus/domain/records/entityAccess.ts';

import { projectToScreen, type Viewport } from './mapProjection.ts';

const MARKER_RADIUS_DP = 22;
const LINE_RADIUS_DP = 10;
/** Makes projectOntoSegment measure in the unit of its coordinates. */
const UNIT_SCALE = { x: 1, y: 1 };

export interface VisibleFeatures {
  compartments: readonly Compartment[];
  /** Records that are drawn with a marker. */
  markedRecords: readonly RecordEdit[];
  outlinedActions: readonly Action[];
}

function measureLineDistanceDp(viewport: Viewport, position: Position, line: Position[]): number {
  const projectVertex = (vertex: Position): Position => {
    const { x, y } = projectToScreen(viewport, vertex);
    return [x, y];
  };
  const point = projectVertex(position);
  return line.map(projectVertex).reduce((minimumDp, end, index, points) => {
    const { distanceM: distanceDp } = projectOntoSegment(point, points[index - 1] ?? end, end, UNIT_SCALE);
    return Math.min(minimumDp, distanceDp);
  }, Infinity);
}

/**
 * Priority: a marker, a compartment's number, a marked track or area, an action's outline, the compartment.
 * The number comes early so that a compartment stays reachable when damage covers it.
 */
export function findFeatureAt(
  viewport: Viewport,
  position: Position,
  { compartments, markedRecords, outlinedActions }: VisibleFeatures,
): RecordEdit | null {
  const measureMarkerDistanceDp = ({ geometry }: { geometry: DamageGeometry }): number =>
    measureLineDistanceDp(viewport, position, [findMarkerPosition(geometry)]);
  const isNearLine = (line: Position[]): boolean => measureLineDistanceDp(viewport, position, line) <= LINE_RADIUS_DP;

  const compartment = findCompartmentAt(compartments, position);
  const shapes = markedRecords.flatMap((marked) => {
    const geometry = getRecordGeometry(marked);
    return geometry ? [{ marked, geometry }] : [];
  });
  const nearestMarker = shapes
    .filter((damage) => measureMarkerDistanceDp(damage) <= MARKER_RADIUS_DP)
    .sort((first, second) => measureMarkerDistanceDp(first) - measureMarkerDistanceDp(second))
    .at(0);
  if (nearestMarker) return nearestMarker.marked;
  if (compartment) {
    const labelPosition = findMarkerPosition(compartment.geometry);
    const isLabelDisplaced = shapes.some(
      ({ geometry }) =>
        measureLineDistanceDp(viewport, labelPosition, [findMarkerPosition(geometry)]) <= MARKER_RADIUS_DP,
    );
    if (measureMarkerDistanceDp(compartment) <= MARKER_RADIUS_DP * (isLabelDisplaced ? 2 : 1))
      return { entity: 'compartment', record: compartment };
  }

  const shape = shapes.find(({ geometry }) =>
    geometry.type === 'LineString'
      ? isNearLine(geometry.coordinates)
      : geometry.type !== 'Point' && containsPosition(geometry, position),
  );
  if (shape) return shape.marked;
  if (!compartment) return null;

  const action = outlinedActions.find(({ compartmentIds }) => compartmentIds.includes(compartment.id));
  const isOnOutline = action && getRings(compartment.geometry).some(isNearLine);
  return isOnOutline ? { entity: 'action', record: action } : { entity: 'compartment', record: compartment };
}
