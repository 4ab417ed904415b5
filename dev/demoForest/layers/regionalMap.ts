import type { Feature } from 'geojson';

import { calculateBounds } from '@latvus/domain/geometry/bounds.ts';

import { encodeVectorBasemap } from '../../support/encodePmtiles.ts';
import { convertToPolygon, convertToPosition } from '../scene/coordinates.ts';
import { convertFromLayout } from '../scene/layout.ts';

type MapFeature = Omit<Feature, 'type'>;
/** Layout coordinates for a parameter from 0 to 1. */
type Curve = (fraction: number) => [u: number, v: number];

const RADIUS_M = 8000;
const CURVE_STEP_COUNT = 200;
const VILLAGES = [
  { name: 'Latvala', lakeName: 'Kaitajärvi', u: 3100, lakeV: 1300 },
  { name: 'Korpikylä', lakeName: 'Valkjärvi', u: -3200, lakeV: -1500 },
  { name: 'Honkamäki', lakeName: 'Särkijärvi', u: 5600, lakeV: -2600 },
  { name: 'Rajala', lakeName: 'Iso Ahvenjärvi', u: -5800, lakeV: 2900 },
];

function traceCurve(curve: Curve): number[][] {
  return Array.from({ length: CURVE_STEP_COUNT + 1 }, (_, step) =>
    convertToPosition(convertFromLayout(...curve(step / CURVE_STEP_COUNT))),
  );
}

function createLine(properties: object, curve: Curve): MapFeature {
  return { properties, geometry: { type: 'LineString', coordinates: traceCurve(curve) } };
}

function createArea(kind: string, u: number, v: number, radiusM: number): MapFeature {
  const ring = traceCurve((fraction) => {
    const angle = 2 * Math.PI * (fraction % 1);
    const distanceM = radiusM * (1 + 0.25 * Math.sin(2 * angle + u) + 0.1 * Math.sin(5 * angle + v));
    return [u + distanceM * Math.cos(angle), v + distanceM * Math.sin(angle)];
  });
  return { properties: { kind }, geometry: { type: 'Polygon', coordinates: [ring] } };
}

function createLabel(name: string, u: number, v: number): MapFeature {
  return { properties: { name }, geometry: { type: 'Point', coordinates: convertToPosition(convertFromLayout(u, v)) } };
}

/** A vector PMTiles file of the country around the topographic sheet. */
export function createRegionalMap(): Buffer {
  const geometry = convertToPolygon({ west: -RADIUS_M, south: -RADIUS_M, east: RADIUS_M, north: RADIUS_M });
  return encodeVectorBasemap(calculateBounds(geometry), {
    earth: [{ properties: { kind: 'earth' }, geometry }],
    landuse: [
      { properties: { kind: 'forest' }, geometry },
      ...VILLAGES.flatMap(({ u, lakeV }) => [createArea('farmland', u, 0, 450), createArea('wetland', u, -lakeV, 350)]),
    ],
    water: VILLAGES.flatMap(({ lakeName, u, lakeV }) => [
      createArea('water', u, lakeV, 550),
      createLabel(lakeName, u, lakeV),
      createLine({ kind: 'stream' }, (fraction) => [u + 200 * Math.sin(14 * fraction), lakeV * (2 * fraction - 1)]),
    ]),
    roads: [
      createLine({ kind: 'major_road', name: 'Latvalantie' }, (fraction) => [RADIUS_M * (2 * fraction - 1), 0]),
      createLine({ kind: 'minor_road' }, (fraction) => [0, RADIUS_M * fraction]),
      ...VILLAGES.map(({ u, lakeV }) =>
        createLine({ kind: 'path', kind_detail: 'track' }, (fraction) => [
          u + 900 + 100 * Math.sin(9 * fraction),
          1.5 * lakeV * fraction,
        ]),
      ),
    ],
    places: VILLAGES.map(({ name, u }) => createLabel(name, u, 150)),
  });
}
