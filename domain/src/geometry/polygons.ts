import type { Position } from 'geojson';

import type { AreaGeometry } from './geometrySchemas.ts';

/** A closed ring: the last position repeats the first. */
export type Ring = Position[];

/** The outer ring, then the holes. */
export type PolygonRings = Ring[];

export function getPolygons(geometry: AreaGeometry): PolygonRings[] {
  return geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
}

export function getRings(geometry: AreaGeometry): Ring[] {
  return geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat();
}

export function createAreaGeometry(polygons: PolygonRings[]): AreaGeometry {
  return polygons.length === 1
    ? { type: 'Polygon', coordinates: polygons[0] }
    : { type: 'MultiPolygon', coordinates: polygons };
}

/** `ringIndex` counts across polygons, as in getRings. Returns `geometry` itself when no ring is replaced. */
export function mapRings(
  geometry: AreaGeometry,
  mapRing: (ring: Ring, ringIndex: number, isHole: boolean) => Ring,
): AreaGeometry {
  let ringIndex = 0;
  let isChanged = false;
  const polygons = getPolygons(geometry).map((rings) =>
    rings.map((ring, indexInPolygon) => {
      const mappedRing = mapRing(ring, ringIndex++, indexInPolygon > 0);
      isChanged ||= mappedRing !== ring;
      return mappedRing;
    }),
  );
  return isChanged ? createAreaGeometry(polygons) : geometry;
}

export function arePositionsEqual(first: Position, second: Position): boolean {
  return first[0] === second[0] && first[1] === second[1];
}

export function areGeometriesEqual(first: AreaGeometry, second: AreaGeometry): boolean {
  if (first === second) return true;
  const [firstRings, secondRings] = [getRings(first), getRings(second)];
  return (
    firstRings.length === secondRings.length &&
    firstRings.every(
      (ring, ringIndex) =>
        ring.length === secondRings[ringIndex].length &&
        ring.every((position, index) => arePositionsEqual(position, secondRings[ringIndex][index])),
    )
  );
}

/** Planar area in square degrees; positive for a counterclockwise ring. */
export function calculateSignedArea(ring: Ring): number {
  let doubledArea = 0;
  for (let index = 1; index < ring.length; index++) {
    const start = ring[index - 1];
    const end = ring[index];
    doubledArea += (start[0] - end[0]) * (start[1] - ring[0][1] + (end[1] - ring[0][1]));
  }
  return doubledArea / 2;
}

/** Drops the holes and the parts that have fewer than 3 vertices. */
export function dropDegenerateRings(polygons: readonly PolygonRings[]): PolygonRings[] {
  const hasArea = (ring: Ring = []): boolean => ring.length >= 4;
  return polygons.flatMap((rings) => (hasArea(rings[0]) ? [rings.filter(hasArea)] : []));
}
