import type { Polygon } from 'geojson';

import { createFlightPlane, type PlanePoint } from '../flightPlane.ts';

export const testPlane = createFlightPlane([25, 61, 25, 61]);

/** Takes open rings in metres. */
export function createPolygon(...rings: number[][][]): Polygon {
  return {
    type: 'Polygon',
    coordinates: rings.map((ring) => [...ring, ring[0]].map((point) => testPlane.unproject(point as PlanePoint))),
  };
}

export function createRectangleRing(widthM: number, lengthM: number, headingDeg = 0, eastM = 0) {
  const [sine, cosine] = [Math.sin, Math.cos].map((evaluate) => evaluate((headingDeg * Math.PI) / 180));
  return [0, 1, 2, 3].map((cornerIndex) => {
    const x = (cornerIndex === 1 || cornerIndex === 2 ? widthM : -widthM) / 2;
    const y = (cornerIndex >= 2 ? lengthM : -lengthM) / 2;
    return [eastM + x * cosine + y * sine, y * cosine - x * sine];
  });
}

export function createSquare(areaHa: number, headingDeg = 0) {
  const edgeM = Math.sqrt(areaHa * 10_000);
  return createPolygon(createRectangleRing(edgeM, edgeM, headingDeg));
}

export const TYPICAL_SETTINGS = { altitudeM: 80, frontOverlapPct: 75, sideOverlapPct: 65 };
export const DENSEST_SETTINGS = { altitudeM: 30, frontOverlapPct: 90, sideOverlapPct: 85 };
