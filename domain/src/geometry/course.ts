import type { Position } from 'geojson';

import { containsPosition } from './containment.ts';
import { calculateAzimuthDeg, calculateDistanceM } from './distance.ts';
import { calculateLocalScale } from './ellipsoid.ts';
import type { DamageGeometry } from './geometrySchemas.ts';
import { findNearestOnSegment } from './localPlane.ts';
import { getEdges } from './planarGraph.ts';
import { getRings } from './polygons.ts';

const COMPASS_POINTS = ['north', 'northEast', 'east', 'southEast', 'south', 'southWest', 'west', 'northWest'] as const;

/** The straight line to the nearest point of a geometry. */
export interface Course {
  destination: Position;
  /** 0 inside an area. */
  distanceM: number;
  /** Clockwise from true north, in [0, 360). */
  azimuthDeg: number;
  compassPoint: (typeof COMPASS_POINTS)[number];
}

function findNearestPosition(origin: Position, geometry: DamageGeometry): Position {
  if (geometry.type === 'Point') return geometry.coordinates;
  if (geometry.type !== 'LineString' && containsPosition(geometry, origin)) return origin;
  const scale = calculateLocalScale(origin[1]);
  return (geometry.type === 'LineString' ? [geometry.coordinates] : getRings(geometry))
    .flatMap(getEdges)
    .map(([start, end]) => findNearestOnSegment(origin, start, end, scale))
    .reduce((nearest, candidate) => (candidate.distanceM < nearest.distanceM ? candidate : nearest)).position;
}

export function calculateCourse(origin: Position, geometry: DamageGeometry): Course {
  const destination = findNearestPosition(origin, geometry);
  const azimuthDeg = calculateAzimuthDeg(origin, destination);
  const compassPoint = COMPASS_POINTS[Math.round(azimuthDeg / 45) % COMPASS_POINTS.length];
  return { destination, distanceM: calculateDistanceM(origin, destination), azimuthDeg, compassPoint };
}
