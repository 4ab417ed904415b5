import fc from 'fast-check';
import type { Polygon, Position } from 'geojson';

import type { AreaGeometry } from '../geometrySchemas.ts';
import { calculateAreaM2 } from '../area.ts';
import { calculateLocalScale } from '../ellipsoid.ts';

export const PROPERTY_OPTIONS = { seed: 20_270_107, numRuns: 200 };

const ORIGIN = [24.5, 60];
const SCALE = calculateLocalScale(ORIGIN[1]);

/** Converts metres east and north of an origin at 60°N. */
export function createPosition(eastM: number, northM: number): Position {
  return [ORIGIN[0] + eastM / SCALE.x, ORIGIN[1] + northM / SCALE.y];
}

/** Parses "east,north east,north …" in metres. */
export function parsePath(text: string): Position[] {
  return text.split(' ').map((pair) => createPosition(...(pair.split(',').map(Number) as [number, number])));
}

export function createPolygon(...paths: Position[][]): Polygon {
  return { type: 'Polygon', coordinates: paths.map((path) => [...path, path[0]]) };
}

export function parsePolygon(...ringTexts: string[]): Polygon {
  return createPolygon(...ringTexts.map(parsePath));
}

export function createRectangle(west: number, south: number, east: number, north: number): Polygon {
  return parsePolygon(`${west},${south} ${east},${south} ${east},${north} ${west},${north}`);
}

export function combinePolygons(...polygons: Polygon[]): AreaGeometry {
  return { type: 'MultiPolygon', coordinates: polygons.map(({ coordinates }) => coordinates) };
}

/** A polygon with one vertex at each of `radiiM`, at equal angles around the origin. */
export function createStar(radiiM: number[], eastM = 0): Polygon {
  return createPolygon(
    radiiM.map((radiusM, index) => {
      const angle = (2 * Math.PI * index) / radiiM.length;
      return createPosition(eastM + radiusM * Math.cos(angle), radiusM * Math.sin(angle));
    }),
  );
}

const createRadiiArbitrary = (min: number, max: number) =>
  fc.array(fc.integer({ min, max }), { minLength: 5, maxLength: 30, size: 'max' });

/** Concave polygons within 250 m of the origin, half of them with a hole. */
export const polygonArbitrary = fc
  .tuple(
    createRadiiArbitrary(60, 200),
    fc.option(createRadiiArbitrary(10, 40), { freq: 2 }),
    fc.integer({ min: -40, max: 40 }),
  )
  .map(([outerRadiiM, holeRadiiM, eastM]): Polygon => ({
    type: 'Polygon',
    coordinates: [outerRadiiM, holeRadiiM].flatMap((radiiM) => (radiiM ? createStar(radiiM, eastM).coordinates : [])),
  }));

/** Paths on a grid that doubles represent exactly, so that collinear edges and touching vertices are common. */
export const createGridPathArbitrary = (maxLength: number) =>
  fc
    .array(fc.tuple(fc.nat(5), fc.nat(5)), { minLength: 3, maxLength, size: 'max' })
    .map((cells) => cells.map(([column, row]) => [ORIGIN[0] + column / 512, ORIGIN[1] + row / 1024]));

export function sumAreasM2(geometries: AreaGeometry[]): number {
  return geometries.reduce((sumM2, geometry) => sumM2 + calculateAreaM2(geometry), 0);
}

/** Rounded to 10 m², which hides the meridians' convergence over a test shape. */
export function roundAreaM2(geometry: AreaGeometry): number {
  return Math.round(calculateAreaM2(geometry) / 10) * 10;
}
