import { difference, intersect, union } from '@turf/turf';
import type { Feature, FeatureCollection } from 'geojson';

import { createMessage } from '../i18n/messages.ts';
import type { AreaGeometry } from './geometrySchemas.ts';
import { calculatePolygonAreaM2, calculateRingAreaM2 } from './area.ts';
import { GeometryError } from './GeometryError.ts';
import { estimateLengthM } from './localPlane.ts';
import { createAreaGeometry, getPolygons, type PolygonRings, type Ring } from './polygons.ts';
import { alignBoundaries } from './topology.ts';

/** A ring whose mean width is under this is a digitising gap between neighbours, not land. */
const MAX_SLIVER_WIDTH_M = 0.1;

/** Drops the parts and the holes whose mean width is under `minWidthM`. Returns the largest polygon first. */
export function dropNarrowRings(polygons: readonly PolygonRings[], minWidthM: number): PolygonRings[] {
  const isWide = (ring: Ring): boolean => (2 * calculateRingAreaM2(ring)) / estimateLengthM(ring) >= minWidthM;
  return polygons
    .filter(([outerRing]) => isWide(outerRing))
    .map(([outerRing, ...holes]) => [outerRing, ...holes.filter(isWide)])
    .sort((first, second) => calculatePolygonAreaM2(second) - calculatePolygonAreaM2(first));
}

const CLIP_OPERATIONS = { difference, intersect, union };

type ClipOperation = keyof typeof CLIP_OPERATIONS;

function runTurf(operation: ClipOperation, geometries: readonly AreaGeometry[]): PolygonRings[] {
  const clipFeatures: (features: FeatureCollection<AreaGeometry>) => Feature<AreaGeometry> | null =
    CLIP_OPERATIONS[operation];
  try {
    const result = clipFeatures({
      type: 'FeatureCollection',
      features: geometries.map((geometry) => ({ type: 'Feature', properties: {}, geometry })),
    });
    return result ? getPolygons(result.geometry) : [];
  } catch {
    // Turf's sweep throws when rounding leaves a ring that it cannot close.
    throw new GeometryError('clippingFailed', createMessage('geometry:clippingFailed'));
  }
}

/** Applies a Boolean operation to two or more geometries. Returns the polygons, largest first, without slivers. */
export function clipGeometries(operation: ClipOperation, geometries: readonly AreaGeometry[]): PolygonRings[] {
  return dropNarrowRings(runTurf(operation, alignBoundaries(geometries)), MAX_SLIVER_WIDTH_M);
}

/** Simple polygons that cover what the rings of `geometry` enclose, also where they touch or cross. */
export function resolveCrossings(geometry: AreaGeometry): PolygonRings[] {
  // Turf's union requires two operands.
  return runTurf('union', [geometry, createAreaGeometry([])]);
}
