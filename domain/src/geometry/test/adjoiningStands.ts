import type { Compartment } from '../../records/compartment.ts';
import { calculateAreaM2, calculateRingAreaM2 } from '../area.ts';
import { calculateBounds } from '../bounds.ts';
import { clipGeometries } from '../clipping.ts';
import { calculateDistanceM, calculateLengthM } from '../distance.ts';
import { searchFeatures } from '../features.ts';
import { catchGeometryError } from '../GeometryError.ts';
import { calculateIntersectionAreaM2 } from '../intersectionArea.ts';
import { findConnectingAreas, mergeGeometries } from '../merge.ts';
import { getRings } from '../polygons.ts';
import { findSlivers } from '../slivers.ts';
import { sumAreasM2 } from './shapes.ts';

const SEARCH_MARGIN_DEG = 1e-5;

export function listAdjoiningPairs(stands: Compartment[]): Compartment[][] {
  return stands.flatMap((stand) => {
    const bounds = calculateBounds(stand.geometry).map(
      (value, index) => value + (index < 2 ? -1 : 1) * SEARCH_MARGIN_DEG,
    );
    return searchFeatures(stands, bounds)
      .filter(
        (other) => Number(stand.number) < Number(other.number) && findConnectingAreas(stand.geometry, other.geometry),
      )
      .map((other) => [stand, other]);
  });
}

/** An upper bound for the area of the slivers in and between `geometries`. */
export function estimateSliverAreaM2(geometries): number {
  return findSlivers(geometries.flatMap(getRings)).reduce((sumM2, { start, end }) => {
    const widthM = Math.max(calculateDistanceM(...start.positions), calculateDistanceM(...end.positions));
    return sumM2 + widthM * calculateDistanceM(start.positions[0], end.positions[0]);
  }, 0);
}

/** The enclosed gaps whose mean width is under 0.25 m. */
function sumNarrowHoleAreasM2(geometries): number {
  return clipGeometries('union', geometries)
    .flatMap((rings) => rings.slice(1))
    .filter((hole) => (2 * calculateRingAreaM2(hole)) / calculateLengthM(hole) < 0.25)
    .reduce((sumM2, hole) => sumM2 + calculateRingAreaM2(hole), 0);
}

/** Null when `pair` merges into a boundary without slivers whose area differs by its slivers' at most. */
export function findMergeFault(pair: Compartment[]): string | null {
  const geometries = pair.map(({ geometry }) => geometry);
  const describeFault = (fault: string) => `${pair[0].number} + ${pair[1].number}: ${fault}`;
  const merged = catchGeometryError(() => mergeGeometries(geometries));
  if (!merged) return describeFault('refused');
  if (findSlivers(getRings(merged)).length > 0) return describeFault('has a sliver');
  // A stand whose own neck is a sliver falls into parts there.
  const hasOwnSliver = geometries.some((geometry) => findSlivers(getRings(geometry)).length > 0);
  if (merged.type !== 'Polygon' && !hasOwnSliver) return describeFault('has several parts');
  const changeM2 =
    calculateAreaM2(merged) -
    pair[0].areaM2 -
    pair[1].areaM2 -
    sumAreasM2(findConnectingAreas(...geometries)) +
    calculateIntersectionAreaM2(...geometries);
  const excessM2 = Math.abs(changeM2) - estimateSliverAreaM2(geometries) - 1;
  return excessM2 > 0 && excessM2 > sumNarrowHoleAreasM2(geometries)
    ? describeFault(`area changed by ${changeM2} m²`)
    : null;
}
