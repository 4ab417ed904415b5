import { calculateAreaM2 } from '../geometry/area.ts';
import { calculateBounds } from '../geometry/bounds.ts';
import { type AreaFeature, createFeatureSearch, searchFeatures } from '../geometry/features.ts';
import { calculateIntersectionAreaM2 } from '../geometry/intersectionArea.ts';
import { MIN_AREA_M2 } from '../geometry/validation.ts';
import type { Bounds } from '../geometry/geometrySchemas.ts';
import { memoizePair } from './memoizePair.ts';

const MAX_OVERLAP_RATIO = 0.01;

/** Aligning boundaries within the topology tolerance changes an overlap by less than this. */
const OVERLAP_GROWTH_TOLERANCE_M2 = 0.5;

export interface OverlappingPair<Feature extends AreaFeature = AreaFeature> {
  first: Feature;
  second: Feature;
  areaM2: number;
  /** Fraction of the smaller feature's area. */
  ratio: number;
}

export const getOverlapAreaM2 = memoizePair(calculateIntersectionAreaM2);

function findExcessOverlap<Feature extends AreaFeature>(
  first: Feature,
  second: Feature,
): OverlappingPair<Feature> | null {
  const areaM2 = getOverlapAreaM2(first.geometry, second.geometry);
  // Spares the two ellipsoidal areas for neighbours that only touch.
  if (areaM2 <= MIN_AREA_M2 * MAX_OVERLAP_RATIO) return null;
  const ratio = areaM2 / Math.min(calculateAreaM2(first.geometry), calculateAreaM2(second.geometry));
  return ratio > MAX_OVERLAP_RATIO ? { first, second, areaM2, ratio } : null;
}

function collectPairs<Feature extends AreaFeature>(
  subjects: readonly Feature[],
  searchNeighbours: (bounds: Bounds) => Feature[],
): OverlappingPair<Feature>[] {
  const visitedIds = new Set<string>();
  return subjects.flatMap((subject) => {
    visitedIds.add(subject.id);
    return searchNeighbours(calculateBounds(subject.geometry))
      .map((neighbour) => (visitedIds.has(neighbour.id) ? null : findExcessOverlap(subject, neighbour)))
      .filter((pair) => pair !== null);
  });
}

/**
 * Finds the pairs of one property's `compartments` that overlap by more than 1% of the smaller one, each pair once.
 * `first` is always among `subjects`. The result for each pair of geometries is cached.
 */
export function findOverlappingPairs<Feature extends AreaFeature>(
  compartments: readonly Feature[],
  subjects: readonly Feature[] = compartments,
): OverlappingPair<Feature>[] {
  return collectPairs(subjects, (bounds) => searchFeatures(compartments, bounds));
}

/** Finds the overlaps beyond 1% that `changes` (new or edited valid geometries) would create or increase. */
export function findBlockingOverlaps(
  compartments: readonly AreaFeature[],
  changes: readonly AreaFeature[],
): OverlappingPair[] {
  return collectPairs(changes, createFeatureSearch(compartments, changes)).filter((pair) => {
    const savedFirst = compartments.find(({ id }) => id === pair.first.id);
    const savedSecond = compartments.find(({ id }) => id === pair.second.id);
    const savedPair = savedFirst && savedSecond && findExcessOverlap(savedFirst, savedSecond);
    return !savedPair || pair.areaM2 > savedPair.areaM2 + OVERLAP_GROWTH_TOLERANCE_M2;
  });
}
