import type { Position } from 'geojson';

import { calculateAreaM2 } from '../geometry/area.ts';
import { calculateBounds, doBoundsIntersect } from '../geometry/bounds.ts';
import { containsPosition } from '../geometry/containment.ts';
import { calculateLocalScale } from '../geometry/ellipsoid.ts';
import { type AreaFeature, createFeatureSearch, searchFeatures } from '../geometry/features.ts';
import { calculateIntersectionAreaM2 } from '../geometry/intersectionArea.ts';
import { calculateLocalDistanceM } from '../geometry/localPlane.ts';
import { interpolatePosition } from '../geometry/segments.ts';
import type { AreaGeometry, DamageGeometry } from '../geometry/geometrySchemas.ts';
import { getRecordGeometry, type LocatedRecord } from '../records/entityAccess.ts';

const TRACK_SAMPLE_COUNT = 500;

/** Samples at equal distances, since a track's own vertices are densest where the walker was slowest. */
export function sampleTrack(positions: readonly Position[]): Position[] {
  const scale = calculateLocalScale(positions[0][1]);
  const lengthsM = positions.slice(1).map((end, index) => calculateLocalDistanceM(positions[index], end, scale));
  const spacingM = lengthsM.reduce((sumM, lengthM) => sumM + lengthM, 0) / TRACK_SAMPLE_COUNT;
  const samples: Position[] = [];
  let offsetM = spacingM / 2;
  lengthsM.forEach((lengthM, index) => {
    for (; offsetM < lengthM; offsetM += spacingM) {
      samples.push(interpolatePosition(positions[index], positions[index + 1], offsetM / lengthM));
    }
    offsetM -= lengthM;
  });
  return samples;
}

function createCoverageMeasure(geometry: DamageGeometry): (boundary: AreaGeometry) => number {
  if (geometry.type === 'Polygon' || geometry.type === 'MultiPolygon') {
    // Whole square metres, so that an area which only touches the boundary covers 0.
    return (boundary) => Math.round(calculateIntersectionAreaM2(geometry, boundary));
  }
  const samples = geometry.type === 'Point' ? [geometry.coordinates] : sampleTrack(geometry.coordinates);
  return (boundary) => samples.filter((sample) => containsPosition(boundary, sample)).length;
}

/** The compartment that holds a point, or most of a track or an area; the smaller one in a tie; null outside all. */
export function findLinkedCompartmentId(geometry: DamageGeometry, compartments: readonly AreaFeature[]): string | null {
  const candidates = searchFeatures(compartments, calculateBounds(geometry));
  if (candidates.length === 0) return null;
  const measureCoverage = createCoverageMeasure(geometry);
  const [best] = candidates
    .map((compartment) => ({
      id: compartment.id,
      boundary: compartment.geometry,
      coverage: measureCoverage(compartment.geometry),
    }))
    .filter(({ coverage }) => coverage > 0)
    .sort(
      (first, second) =>
        second.coverage - first.coverage || calculateAreaM2(first.boundary) - calculateAreaM2(second.boundary),
    );
  return best?.id ?? null;
}

export function createLinkEdit({ entity, record }: LocatedRecord, compartmentId: string | null): LocatedRecord {
  return { entity, record: { ...record, compartmentId } } as LocatedRecord;
}

/** The edits of the records that lie in another compartment once the boundary `changes` are saved. */
export function relinkRecords(
  locatedRecords: readonly LocatedRecord[],
  compartments: readonly AreaFeature[],
  changes: readonly AreaFeature[],
): LocatedRecord[] {
  const searchCompartments = createFeatureSearch(compartments, changes);
  return locatedRecords.flatMap((located) => {
    const location = getRecordGeometry(located);
    if (!location) return [];
    const linkedId = located.record.compartmentId;
    const bounds = calculateBounds(location);
    const isAffected = changes.some(
      ({ id, geometry }) => id === linkedId || doBoundsIntersect(bounds, calculateBounds(geometry)),
    );
    if (!isAffected) return [];
    const compartmentId = findLinkedCompartmentId(location, searchCompartments(bounds));
    return compartmentId === linkedId ? [] : [createLinkEdit(located, compartmentId)];
  });
}
