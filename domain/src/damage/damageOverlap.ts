import type { LineString, Point, Position } from 'geojson';

import { sampleTrack } from '../compartments/compartmentLink.ts';
import { calculateBounds, doBoundsIntersect } from '../geometry/bounds.ts';
import { containsPosition } from '../geometry/containment.ts';
import type { AreaGeometry, DamageGeometry } from '../geometry/geometrySchemas.ts';
import type { DamageRecord } from '../records/damageRecord.ts';
import { partitionGeometry } from '../timber/partitionGeometry.ts';

/** Areas that are drawn side by side overlap by less than this share. */
const MIN_REPORTED_OVERLAP_RATIO = 0.05;

export type AreaDamage = Omit<DamageRecord, 'geometry'> & { geometry: AreaGeometry };

export function isAreaGeometry(geometry: DamageGeometry): geometry is AreaGeometry {
  return geometry.type === 'Polygon' || geometry.type === 'MultiPolygon';
}

export function isAreaDamage(record: DamageRecord): record is AreaDamage {
  return isAreaGeometry(record.geometry);
}

export function listAreas(records: readonly { geometry: DamageGeometry }[]): AreaGeometry[] {
  return records.map(({ geometry }) => geometry).filter(isAreaGeometry);
}

export function filterByBounds(geometry: DamageGeometry, areas: readonly AreaGeometry[]): AreaGeometry[] {
  return areas.filter((area) => doBoundsIntersect(calculateBounds(geometry), calculateBounds(area)));
}

/** The rest of `geometry` outside `areas`, and its share of the whole. */
export function subtractAreas(
  geometry: AreaGeometry,
  areas: readonly AreaGeometry[],
): { rest: AreaGeometry | null; restRatio: number } {
  let rest: AreaGeometry | null = geometry;
  let restRatio = 1;
  for (const area of filterByBounds(geometry, areas)) {
    if (!rest) break;
    restRatio *= 1 - partitionGeometry(rest, area).insideRatio;
    rest = partitionGeometry(rest, area).outside;
  }
  return { rest, restRatio };
}

/** Evenly spaced positions of `geometry` outside `areas`, and their share of the whole. */
export function sampleOutsideAreas(
  geometry: Point | LineString,
  areas: readonly AreaGeometry[],
): { positions: Position[]; restRatio: number } {
  const nearbyAreas = filterByBounds(geometry, areas);
  const samples = geometry.type === 'Point' ? [geometry.coordinates] : sampleTrack(geometry.coordinates);
  const positions = samples.filter((sample) => !nearbyAreas.some((area) => containsPosition(area, sample)));
  return { positions, restRatio: positions.length / samples.length };
}

/** The share of the area or length of `geometry` that lies in `areas`; 0 or 1 for a point. */
export function calculateCoveredRatio(geometry: DamageGeometry, areas: readonly AreaGeometry[]): number {
  if (filterByBounds(geometry, areas).length === 0) return 0;
  return (
    1 - (isAreaGeometry(geometry) ? subtractAreas(geometry, areas) : sampleOutsideAreas(geometry, areas)).restRatio
  );
}

/** The other `records` of the same type that share ground with `record`. */
export function findOverlappingRecords(record: DamageRecord, records: readonly DamageRecord[]): DamageRecord[] {
  const isCovered = (first: DamageRecord, second: DamageRecord): boolean =>
    calculateCoveredRatio(first.geometry, listAreas([second])) >= MIN_REPORTED_OVERLAP_RATIO;
  return records.filter(
    (other) =>
      other.id !== record.id && other.type === record.type && (isCovered(record, other) || isCovered(other, record)),
  );
}
